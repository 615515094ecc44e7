"""A coach's view of one member."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import bindparam, func, select

from goodstead.accounts.models import Profile, User
from goodstead.coaching.inbox import SELECT_FLAGS
from goodstead.coaching.models import Thread
from goodstead.errors import NotFoundError
from goodstead.extensions import db
from goodstead.programmes.models import PainFlag, SessionLog
from goodstead.schemas import MAX_PAGE_SIZE
from goodstead.statements import execute_statement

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


def get_member(member_id: uuid.UUID) -> MemberDetail:
    row = db.session.execute(SELECT_MEMBER, {"member_id": member_id}).one_or_none()
    if row is None:
        raise NotFoundError("member", member_id)
    profile, user, thread_id, completed_session_count = row
    flags = execute_statement(SELECT_MEMBER_FLAGS, {"member_id": member_id}).all()
    return MemberDetail(user, profile, thread_id, completed_session_count, flags)
