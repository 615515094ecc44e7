"""The sockets connect to another process, so every event here passes through Redis."""

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from goodstead.accounts.authentication import authenticate_token
from goodstead.accounts.models import Role
from goodstead.accounts.tokens import register_device, revoke_device
from goodstead.extensions import db
from goodstead.realtime import disconnect_devices, get_role_room, get_user_room, notify_change
from goodstead.transactions import commit_transaction
from tests.factories import create_member
from tests.sockets import EVENT_TIMEOUT_SECONDS, SocketClient, run_socket_server


@pytest.fixture(scope="module")
def server_url(migrated_app, config):
    with run_socket_server(config) as url:
        yield url


@pytest.fixture
def connect_socket(app, server_url):
    clients = []

    def connect_client(auth):
        client = SocketClient()
        clients.append(client)
        client.connect(
            server_url, auth=auth, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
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
