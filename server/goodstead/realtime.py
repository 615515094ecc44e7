"""Socket.IO rooms and server-to-client events."""

import uuid

from goodstead.accounts.models import Role
from goodstead.extensions import socketio
from goodstead.transactions import run_after_commit


def get_user_room(user_id: uuid.UUID) -> str:
    return f"user:{user_id}"


def get_role_room(role: Role) -> str:
    return f"role:{role}"


def notify_change(topic: str, *rooms: str) -> None:
    """After the commit, tell the clients in `rooms` to refetch their queries under `topic`.

    The event carries no data, so every read passes the authorisation of an HTTP route.
    """
    # python-socketio accepts a list of rooms; the type stubs do not.
    run_after_commit(lambda: socketio.emit("changed", topic, to=list(rooms)))  # type: ignore[arg-type]
