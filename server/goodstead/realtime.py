"""Socket.IO rooms and server-to-client events."""

import uuid
from collections.abc import Iterable
from functools import partial

from goodstead.accounts.models import Role
from goodstead.extensions import socketio
from goodstead.transactions import run_after_commit


def get_user_room(user_id: uuid.UUID) -> str:
    return f"user:{user_id}"


def get_role_room(role: Role) -> str:
    return f"role:{role}"


def get_device_room(device_id: uuid.UUID) -> str:
    return f"device:{device_id}"


def notify_change(topic: str, *rooms: str) -> None:
    """After the commit, tell the clients in `rooms` to refetch their queries under `topic`.

    The event carries no data, so every read passes the authorisation of an HTTP route.
    """
    # python-socketio accepts a list of rooms; the type stubs do not.
    run_after_commit(lambda: socketio.emit("changed", topic, to=list(rooms)))  # type: ignore[arg-type]


def disconnect_devices(device_ids: Iterable[uuid.UUID]) -> None:
    """After the commit, close the sockets of these revoked devices, in every process."""
    for device_id in device_ids:
        run_after_commit(partial(socketio.close_room, get_device_room(device_id)))
