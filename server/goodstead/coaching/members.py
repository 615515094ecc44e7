"""The coaches' member directory."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import bindparam, func, literal, select, tuple_
from sqlalchemy.orm import aliased

from goodstead.accounts.models import Profile, User
from goodstead.coaching.inbox import SELECT_FLAGS
from goodstead.coaching.models import Thread
from goodstead.errors import NotFoundError
from goodstead.extensions import db
from goodstead.pagination import Page
from goodstead.programmes.models import PainFlag, SessionLog
from goodstead.schemas import MAX_PAGE_SIZE
from goodstead.statements import execute_statement

SELECT_MEMBERS = (
    select(
        User.id,
        User.display_name,
        User.email,
        Profile.birth_year,
        Profile.level,
        select(PainFlag.id)
        .where(PainFlag.user_id == User.id, PainFlag.resolved_at.is_(None))
        .exists()
        .label("has_open_flag"),
    )
    .join(Profile)
    .where(User.deleted_at.is_(None))
    .order_by(func.lower(User.display_name), User.id)
)
SELECT_MEMBER = (
    select(
        Profile,
        User,
        Thread.id,
        select(func.count())
        .where(SessionLog.user_id == User.id, ~SessionLog.stopped_early)
        .scalar_subquery(),
    )
    .join(Profile.user)
    .join(Thread, Thread.member_id == User.id)
    .where(User.id == bindparam("member_id"), User.deleted_at.is_(None))
)
SELECT_MEMBER_FLAGS = (
    SELECT_FLAGS.where(PainFlag.user_id == bindparam("member_id"))
    .order_by(PainFlag.resolved_at.desc().nulls_first(), PainFlag.opened_at)
    .limit(MAX_PAGE_SIZE)
)


@dataclass(frozen=True)
class MemberDetail:
    user: User
    profile: Profile
    thread_id: uuid.UUID
    completed_session_count: int
    flags: Sequence[Any]


def search_members(search: str, cursor: uuid.UUID | None, limit: int) -> Page[Any]:
    """List by name the members whose name or e-mail contains every word of `search`.

    `cursor` is the id of the last member of the previous page.
    """
    statement = SELECT_MEMBERS
    for word in search.split():
        statement = statement.where(
            User.display_name.icontains(word, autoescape=True)
            | User.email.contains(word.lower(), autoescape=True)
        )
    if cursor:
        last_user = aliased(User)
        last_name = select(func.lower(last_user.display_name)).where(last_user.id == cursor)
        last_key = tuple_(last_name.scalar_subquery(), literal(cursor))
        statement = statement.where(tuple_(func.lower(User.display_name), User.id) > last_key)
    rows = execute_statement(statement.limit(limit + 1)).all()
    return Page(rows[:limit], str(rows[limit - 1].id) if len(rows) > limit else None)


def get_member(member_id: uuid.UUID) -> MemberDetail:
    row = db.session.execute(SELECT_MEMBER, {"member_id": member_id}).one_or_none()
    if row is None:
        raise NotFoundError("member", member_id)
    profile, user, thread_id, completed_session_count = row
    flags = execute_statement(SELECT_MEMBER_FLAGS, {"member_id": member_id}).all()
    return MemberDetail(user, profile, thread_id, completed_session_count, flags)
