"""The sockets connect to another process, so every event here passes through Redis."""

from queue import Queue

import pytest
import socketio
from socketio.exceptions import ConnectionError as SocketConnectionError

from goodstead.accounts.authentication import authenticate_token
from goodstead.accounts.models import Role
from goodstead.accounts.tokens import register_device, revoke_device
from goodstead.extensions import db
from goodstead.realtime import disconnect_devices, get_role_room, get_user_room, notify_change
from goodstead.transactions import commit_transaction
from tests.coaching.factories import post_message
from tests.factories import create_member
from tests.processes import TIMEOUT_SECONDS, run_api_server


class SocketClient(socketio.Client):
    """Records the topic of each `changed` event, and "disconnect"."""

    def __init__(self):
        super().__init__(reconnection=False, request_timeout=TIMEOUT_SECONDS, handle_sigint=False)
        self.events = Queue()
        self.on("changed", self.events.put)
        self.on("disconnect", lambda _reason: self.events.put("disconnect"))

    def wait_for_event(self):
        return self.events.get(timeout=TIMEOUT_SECONDS)


@pytest.fixture(scope="module")
def server_url(migrated_app, config):
    with run_api_server(config) as url:
        yield url


@pytest.fixture
def connect_socket(app, server_url):
    clients = []

    def connect_client(auth):
        client = SocketClient()
        clients.append(client)
        client.connect(
            server_url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )
        return client

    yield connect_client
    for client in clients:
        client.disconnect()


def issue_tokens(user):
    tokens = register_device(user)
    db.session.commit()
    return tokens


def create_auth(user):
    return {"token": issue_tokens(user).access_token}


def send_change(topic, room):
    notify_change(topic, room)
    commit_transaction()


def test_socket_receives_change_for_its_user(member, connect_socket):
    socket = connect_socket(create_auth(member))

    send_change("programme", get_user_room(member.id))

    assert socket.wait_for_event() == "programme"


def test_socket_receives_only_changes_for_its_user_and_role(member, connect_socket):
    socket = connect_socket(create_auth(member))

    send_change("programme", get_user_room(create_member().id))
    send_change("inbox", get_role_room(Role.COACH))
    send_change("catalogue", get_role_room(Role.MEMBER))

    assert socket.wait_for_event() == "catalogue"


@pytest.mark.parametrize("auth", [None, {}, {"token": "text"}, {"token": 7}, "text"])
def test_socket_without_valid_token_is_refused(connect_socket, auth):
    with pytest.raises(SocketConnectionError):
        connect_socket(auth)


def test_socket_with_refresh_token_is_refused(member, connect_socket):
    with pytest.raises(SocketConnectionError):
        connect_socket({"token": issue_tokens(member).refresh_token})


def test_socket_of_revoked_device_is_refused(member, connect_socket):
    auth = create_auth(member)
    revoke_device(authenticate_token(auth["token"]).device_id)
    commit_transaction()

    with pytest.raises(SocketConnectionError):
        connect_socket(auth)


def test_disconnect_devices_closes_only_the_given_device(member, connect_socket):
    revoked_auth = create_auth(member)
    revoked_socket = connect_socket(revoked_auth)
    other_socket = connect_socket(create_auth(member))

    disconnect_devices([authenticate_token(revoked_auth["token"]).device_id])
    send_change("programme", get_user_room(member.id))

    assert revoked_socket.wait_for_event() == "disconnect"
    assert other_socket.wait_for_event() == "programme"


def test_message_reaches_its_member_and_the_coaches(member, coach, connect_socket):
    sockets = [connect_socket(create_auth(user)) for user in [member, coach]]

    post_message(member, member)

    assert [socket.wait_for_event() for socket in sockets] == ["chat", "chat"]


@pytest.mark.parametrize("user_fixture", ["member", "editor"])
def test_message_reaches_no_other_member_or_editor(request, user_fixture, coach, connect_socket):
    user = request.getfixturevalue(user_fixture)
    socket = connect_socket(create_auth(user))

    post_message(coach, create_member())
    send_change("profile", get_user_room(user.id))

    assert socket.wait_for_event() == "profile"


def test_server_handles_no_client_event(app):
    assert list(app.extensions["socketio"].server.handlers["/"]) == ["connect"]
