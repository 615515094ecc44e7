"""Account deletion, and the purge that follows it."""

import uuid

from sqlalchemy import delete, select

from goodstead.accounts.models import DELETION_GRACE_PERIOD, Role, User
from goodstead.accounts.profiles import lock_user
from goodstead.accounts.tokens import revoke_user_devices
from goodstead.clock import get_current_time
from goodstead.extensions import db
from goodstead.media.cleanup import delete_user_photos
from goodstead.realtime import get_role_room, notify_change
from goodstead.transactions import commit_transaction


def delete_account(user_id: uuid.UUID) -> None:
    user = lock_user(user_id)
    user.deleted_at = user.deleted_at or get_current_time()
    revoke_user_devices(user_id)
    for topic in ("inbox", "members"):
        notify_change(topic, get_role_room(Role.COACH))


def purge_user(user_id: uuid.UUID) -> None:
    """Erase the user and their photos. Foreign keys delete or anonymise their other rows."""
    delete_user_photos(user_id)
    db.session.execute(delete(User).where(User.id == user_id))


def purge_due_users() -> None:
    """Purge each user whose grace period has ended, in one transaction per user."""
    select_next_user_id = (
        select(User.id)
        .where(User.deleted_at <= get_current_time() - DELETION_GRACE_PERIOD)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while user_id := db.session.scalar(select_next_user_id):
        purge_user(user_id)
        commit_transaction()
