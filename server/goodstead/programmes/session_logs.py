"""Recording completed and stopped sessions."""

import uuid
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import bindparam, insert, select, update

from goodstead.clock import get_current_time
from goodstead.content.models import ContentItem, ContentKind
from goodstead.errors import IdConflictError, NotFoundError
from goodstead.extensions import db
from goodstead.programmes import pain_flags, queries
from goodstead.programmes.models import (
    MIN_FLAGGED_PAIN,
    PainArea,
    PlannedSession,
    PlannedSessionStatus,
    SessionLog,
)
from goodstead.programmes.weeks import get_week_start
from goodstead.statements import execute_statement

SELECT_VIDEO_DURATION = select(ContentItem.duration_sec).where(
    ContentItem.id == bindparam("content_id"), ContentItem.kind == ContentKind.VIDEO
)
SELECT_PLANNED_VIDEO_ID = select(PlannedSession.content_id).where(
    PlannedSession.id == bindparam("planned_session_id"),
    PlannedSession.user_id == bindparam("user_id"),
)
IS_NAMED_ROW = PlannedSession.id == bindparam("planned_session_id")
# The row that the app named, else a row of the same video in the week of the completion.
SELECT_ROW_TO_COMPLETE = (
    select(PlannedSession.id)
    .where(
        PlannedSession.user_id == bindparam("member_id"),
        PlannedSession.content_id == bindparam("video_id"),
        PlannedSession.status != PlannedSessionStatus.DONE,
        PlannedSession.week_start >= bindparam("completion_week_start"),
        IS_NAMED_ROW | (PlannedSession.week_start == bindparam("completion_week_start")),
    )
    .order_by(
        IS_NAMED_ROW.desc(),
        PlannedSession.status == PlannedSessionStatus.SKIPPED,
        PlannedSession.order,
    )
    .limit(1)
    .correlate(None)
)
COMPLETE_ROW = (
    update(PlannedSession)
    .where(PlannedSession.id == SELECT_ROW_TO_COMPLETE.scalar_subquery())
    .values(status=PlannedSessionStatus.DONE)
    .returning(PlannedSession.id)
)
SELECT_LOG = select(SessionLog.__table__).where(SessionLog.id == bindparam("log_id"))
INSERT_LOG = insert(SessionLog)
UPDATE_LOG = update(SessionLog).where(SessionLog.id == bindparam("log_id"))


@dataclass(frozen=True)
class SessionReport:
    """What the app sends. It can send the same `id` again, with or without more fields."""

    id: uuid.UUID
    completed_at: datetime
    content_id: uuid.UUID | None = None
    planned_session_id: uuid.UUID | None = None
    stopped_early: bool = False
    active_seconds: int | None = None
    effort: int | None = None
    pain: int | None = None
    pain_area: PainArea | None = None


def record_session(user_id: uuid.UUID, report: SessionReport) -> SessionLog:
    """Upsert the log, complete its planned row and raise its flag, however late it arrives."""
    time_zone = queries.lock_profile(user_id)
    stored_log = execute_statement(SELECT_LOG, {"log_id": report.id}).first()
    if stored_log and stored_log.user_id != user_id:
        raise IdConflictError("session log", report.id)
    was_completed = stored_log is not None and not stored_log.stopped_early
    log = SessionLog(**stored_log._mapping) if stored_log else build_log(user_id, report)

    if not was_completed and not report.stopped_early:
        log.stopped_early = False
        log.planned_session_id = complete_planned_session(log, report.planned_session_id, time_zone)
    log.active_seconds = max(log.active_seconds, report.active_seconds or 0)
    # A repeat of the unrated completion must not erase the rating that followed it.
    log.effort = report.effort or log.effort
    log.pain = log.pain if report.pain is None else report.pain
    log.pain_area = report.pain_area or log.pain_area
    values = {column.key: getattr(log, column.key) for column in SessionLog.__table__.columns}
    if stored_log:
        execute_statement(UPDATE_LOG, {"log_id": log.id, **values})
    else:
        execute_statement(INSERT_LOG, values)

    if log.pain is not None and log.pain >= MIN_FLAGGED_PAIN:
        pain_flags.save_pain_flag(log)
    return log


def build_log(user_id: uuid.UUID, report: SessionReport) -> SessionLog:
    content_id = report.content_id or db.session.scalar(
        SELECT_PLANNED_VIDEO_ID,
        {"planned_session_id": report.planned_session_id, "user_id": user_id},
    )
    if content_id is None:
        raise NotFoundError("planned session", report.planned_session_id)
    video = execute_statement(SELECT_VIDEO_DURATION, {"content_id": content_id}).first()
    if video is None:
        raise NotFoundError("video", content_id)
    default_seconds = 0 if report.stopped_early else video.duration_sec or 0
    return SessionLog(
        id=report.id,
        user_id=user_id,
        content_id=content_id,
        planned_session_id=None,
        # A phone's clock can be ahead.
        completed_at=min(report.completed_at, get_current_time()),
        stopped_early=report.stopped_early,
        active_seconds=default_seconds if report.active_seconds is None else report.active_seconds,
    )


def complete_planned_session(
    log: SessionLog, planned_session_id: uuid.UUID | None, time_zone: str
) -> uuid.UUID | None:
    """Mark the row that `log` completes as done, and return its id."""
    parameters = {
        "member_id": log.user_id,
        "video_id": log.content_id,
        "planned_session_id": planned_session_id,
        "completion_week_start": get_week_start(log.completed_at, time_zone),
    }
    return execute_statement(COMPLETE_ROW, parameters).scalar()
