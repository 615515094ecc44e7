"""The Socket.IO server. Clients send no events; they only receive those of `realtime`."""

import time
from typing import Any

from flask import Flask
from flask_socketio import join_room
from gevent import monkey
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from goodstead.accounts.authentication import authenticate_token
from goodstead.config import Config
from goodstead.errors import ApiError
from goodstead.extensions import socketio
from goodstead.realtime import get_device_room, get_role_room, get_user_room

PUBLISH_PAUSE_SECONDS = 5


class DisconnectingRedisManager(RedisManager):  # type: ignore[misc]
    """A manager in which closing a room disconnects its sockets, in every process."""

    publish_resume_time = 0.0

    def _publish(self, data: Any) -> None:
        """Pause after a failure, so that an unresponsive Redis does not delay every write."""
        if time.monotonic() < self.publish_resume_time:
            return
        subscriber_count = super()._publish(data)
        if subscriber_count is None:
            self.publish_resume_time = time.monotonic() + PUBLISH_PAUSE_SECONDS

    def basic_close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)


def authenticate_socket(auth: Any = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        principal = authenticate_token(token if isinstance(token, str) else "")
    except ApiError as error:
        raise SocketRefusedError(error.code) from error
    join_room(get_user_room(principal.user_id))
    join_room(get_role_room(principal.role))
    join_room(get_device_room(principal.device_id))


def init_sockets(app: Flask, config: Config) -> None:
    socketio.init_app(  # type: ignore[call-arg]
        app,
        async_mode="gevent" if monkey.is_module_patched("socket") else "threading",
        client_manager=DisconnectingRedisManager(
            config.redis_url,
            channel=f"{config.redis_namespace}:socketio",
            # A request must not wait for an unreachable Redis.
            redis_options={"socket_connect_timeout": 0.5, "socket_timeout": 0.5},
        ),
        # Without long polling, several workers need no sticky sessions.
        transports=["websocket"],
        # Sockets authenticate with a bearer token, not a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )
    socketio.on_event("connect", authenticate_socket)
