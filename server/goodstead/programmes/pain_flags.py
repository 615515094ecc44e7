"""Raising, following up and resolving pain flags."""

import uuid
from datetime import datetime

from sqlalchemy import select, update

from goodstead.accounts.models import Role
from goodstead.clock import get_current_time
from goodstead.content.models import ContentItem
from goodstead.errors import IdConflictError, NotFoundError
from goodstead.extensions import db
from goodstead.programmes import queries
from goodstead.programmes.models import FollowUpAnswer, PainFlag, PainFlagKind, SessionLog
from goodstead.realtime import get_role_room, get_user_room, notify_change


def notify_flag_change(flag: PainFlag) -> None:
    notify_change("inbox", get_role_room(Role.COACH))
    notify_change("members", get_role_room(Role.COACH))
    notify_change("programme", get_user_room(flag.user_id))


def save_pain_flag(log: SessionLog) -> None:
    """Raise the flag of `log`, or update its rating. The caller holds the profile's lock."""
    flag = db.session.scalar(select(PainFlag).where(PainFlag.session_log_id == log.id))
    if flag is None:
        flag = PainFlag(
            user_id=log.user_id,
            kind=PainFlagKind.PAIN,
            content_id=log.content_id,
            session_log_id=log.id,
            created_at=log.completed_at,
        )
        db.session.add(flag)
    if (flag.pain, flag.pain_area) != (log.pain, log.pain_area):
        flag.pain, flag.pain_area = log.pain, log.pain_area
        db.session.flush()
        notify_flag_change(flag)


def report_unwell(
    user_id: uuid.UUID, flag_id: uuid.UUID, content_id: uuid.UUID | None, reported_at: datetime
) -> PainFlag:
    queries.lock_profile(user_id)
    flag = db.session.get(PainFlag, flag_id)
    if flag and flag.user_id != user_id:
        raise IdConflictError("report", flag_id)
    if flag is None:
        flag = PainFlag(
            id=flag_id,
            user_id=user_id,
            kind=PainFlagKind.UNWELL,
            # An unknown video is no reason to refuse the report.
            content_id=db.session.scalar(
                select(ContentItem.id).where(ContentItem.id == content_id)
            ),
            created_at=min(reported_at, get_current_time()),
        )
        db.session.add(flag)
        db.session.flush()
        notify_flag_change(flag)
    return flag


def answer_follow_up(user_id: uuid.UUID, flag_id: uuid.UUID, answer: FollowUpAnswer) -> None:
    """Store the next-day answer. WORSE reopens the flag, so the coaches are e-mailed again."""
    flag = db.session.get(PainFlag, flag_id, with_for_update=True)
    if flag is None or flag.user_id != user_id:
        raise NotFoundError("pain flag", flag_id)
    if flag.follow_up_answer is answer:
        return
    flag.follow_up_answer = answer
    flag.follow_up_answered_at = get_current_time()
    if answer is FollowUpAnswer.WORSE:
        flag.opened_at = flag.follow_up_answered_at
        flag.resolved_at = flag.resolved_by_id = flag.resolution_seen_at = None
    notify_flag_change(flag)


def resolve_pain_flag(flag_id: uuid.UUID, coach_id: uuid.UUID, note: str | None) -> PainFlag:
    """Resolving a resolved flag changes nothing."""
    flag = db.session.get(PainFlag, flag_id, with_for_update=True)
    if flag is None:
        raise NotFoundError("pain flag", flag_id)
    if flag.resolved_at is None:
        flag.resolved_at = get_current_time()
        flag.resolved_by_id = coach_id
        flag.resolution_note = note or flag.resolution_note
        notify_flag_change(flag)
    return flag


def mark_resolutions_seen(user_id: uuid.UUID) -> None:
    db.session.execute(
        update(PainFlag)
        .where(
            PainFlag.user_id == user_id,
            PainFlag.resolved_at.is_not(None),
            PainFlag.resolution_seen_at.is_(None),
        )
        .values(resolution_seen_at=get_current_time())
    )
