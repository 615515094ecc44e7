"""Blocks between members, and the suspensions that coaches impose."""

import uuid
from typing import Any

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert

from goodstead.accounts.models import Role, User
from goodstead.community.authors import AUTHOR_COLUMNS, read_author
from goodstead.community.models import Block, Suspension
from goodstead.community.posting import notify_posting_status_change
from goodstead.community.visibility import notify_moderation_change
from goodstead.errors import ApiError, NotFoundError
from goodstead.extensions import db

SELECT_MEMBERS = (
    select(*AUTHOR_COLUMNS)
    .where(User.role == Role.MEMBER, User.deleted_at.is_(None))
    .order_by(User.display_name)
)


def require_member(member_id: uuid.UUID) -> None:
    if db.session.scalar(SELECT_MEMBERS.where(User.id == member_id)) is None:
        raise NotFoundError("member", member_id)


def fetch_member_list(statement: Select[*tuple[Any, ...]]) -> dict[str, Any]:
    return {"items": [read_author(row) for row in db.session.execute(statement)]}


def list_blocked_members(blocker_id: uuid.UUID) -> dict[str, Any]:
    statement = SELECT_MEMBERS.join(Block, Block.blocked_id == User.id)
    return fetch_member_list(statement.where(Block.blocker_id == blocker_id))


def block_member(blocker_id: uuid.UUID, blocked_id: uuid.UUID) -> None:
    if blocker_id == blocked_id:
        raise ApiError(422, "own_account", "member_id must not be the caller's id")
    require_member(blocked_id)
    statement = insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id)
    db.session.execute(statement.on_conflict_do_nothing())


def unblock_member(blocker_id: uuid.UUID, blocked_id: uuid.UUID) -> None:
    db.session.execute(delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))


def list_suspended_members() -> dict[str, Any]:
    return fetch_member_list(SELECT_MEMBERS.join(Suspension))


def suspend_member(member_id: uuid.UUID) -> None:
    require_member(member_id)
    db.session.execute(insert(Suspension).values(member_id=member_id).on_conflict_do_nothing())
    notify_moderation_change()
    notify_posting_status_change(member_id)


def lift_suspension(member_id: uuid.UUID) -> None:
    db.session.execute(delete(Suspension).filter_by(member_id=member_id))
    notify_moderation_change()
    notify_posting_status_change(member_id)
