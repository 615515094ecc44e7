"""The statements that load what the pure functions need."""

import uuid
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import Any

from sqlalchemy import Uuid, bindparam, exists, func, select, true

from goodstead.accounts.models import Profile, User
from goodstead.billing.models import Entitlement
from goodstead.clock import get_current_time
from goodstead.content.models import ContentItem
from goodstead.errors import ApiError
from goodstead.programmes.models import PainFlag, PlannedSession, Programme, SessionLog
from goodstead.programmes.plan import PastPick, PlanRow
from goodstead.programmes.progression import Rating
from goodstead.programmes.videos import VIDEO_COLUMNS, VideoIndex
from goodstead.programmes.weeks import WEEK
from goodstead.statements import execute_statement

HISTORY_LENGTH = 52 * WEEK
# More logs than a member records in a week, and than progression needs.
MAX_LOG_COUNT = 100

USER_ID = bindparam("user_id", type_=Uuid())
LATEST_PROGRAMME = (
    select(Programme)
    .where(Programme.user_id == USER_ID)
    .order_by(Programme.week_start.desc())
    .limit(1)
    .subquery()
)
SELECT_PROFILE_WITH_PROGRAMME = (
    select(
        Profile.user_id,
        Profile.birth_year,
        Profile.level,
        Profile.conditions,
        Profile.goals,
        Profile.available_days,
        Profile.session_minutes,
        Profile.time_zone,
        Profile.medical_clearance,
        Profile.level_changed_at,
        exists()
        .where(Entitlement.user_id == USER_ID, Entitlement.is_active_at(bindparam("now")))
        .label("is_subscriber"),
        exists().where(PainFlag.user_id == USER_ID).label("has_flags"),
        select(func.min(Programme.week_start))
        .where(Programme.user_id == USER_ID)
        .label("earliest_week_start"),
        LATEST_PROGRAMME.c.id.label("programme_id"),
        *LATEST_PROGRAMME.c[
            "week_start",
            "version",
            "generated_by",
            "inputs",
            "removed_count",
            "next_level",
            "level_decided_at",
        ],
    )
    .outerjoin_from(Profile, LATEST_PROGRAMME, true())
    .where(Profile.user_id == USER_ID)
)
LOCK_PROFILE = (
    select(Profile.time_zone).where(Profile.user_id == USER_ID).with_for_update(key_share=True)
)
SELECT_FLAGS = (
    select(PainFlag.__table__, User.display_name.label("coach_name"))
    .outerjoin(User, User.id == PainFlag.resolved_by_id)
    .where(PainFlag.user_id == USER_ID)
    .order_by(PainFlag.created_at.desc(), PainFlag.id)
)
SELECT_PLAN_ROWS = (
    select(
        *VIDEO_COLUMNS,
        PlannedSession.id.label("planned_session_id"),
        PlannedSession.status.label("planned_session_status"),
        PlannedSession.source,
        PlannedSession.reasons,
        SessionLog.completed_at,
        SessionLog.effort,
        SessionLog.pain,
    )
    .join_from(PlannedSession, ContentItem)
    .outerjoin(SessionLog, SessionLog.planned_session_id == PlannedSession.id)
    .where(PlannedSession.programme_id == bindparam("programme_id"))
    .order_by(PlannedSession.order)
)
SELECT_LOGS = (
    select(
        SessionLog.completed_at,
        # With a join, PostgreSQL would scan the whole catalogue.
        select(ContentItem.level).where(ContentItem.id == SessionLog.content_id).scalar_subquery(),
        SessionLog.effort,
        SessionLog.pain,
        SessionLog.stopped_early,
    )
    .where(
        SessionLog.user_id == USER_ID,
        SessionLog.completed_at >= bindparam("start_time"),
        SessionLog.completed_at < bindparam("end_time"),
    )
    .order_by(SessionLog.completed_at.desc())
    .limit(MAX_LOG_COUNT)
)
SELECT_HISTORY = (
    select(PlannedSession.week_start, PlannedSession.content_id)
    .where(
        PlannedSession.user_id == USER_ID,
        PlannedSession.week_start.between(
            bindparam("first_week_start"), bindparam("last_week_start")
        ),
    )
    .order_by(PlannedSession.week_start, PlannedSession.order)
)


def create_missing_profile_error(user_id: uuid.UUID) -> ApiError:
    return ApiError(404, "profile_missing", f"user {user_id} has not completed onboarding")


def lock_profile(user_id: uuid.UUID) -> str:
    """Serialise the writes to one member's programme, logs and flags. Return their time zone."""
    time_zone: str | None = execute_statement(LOCK_PROFILE, {"user_id": user_id}).scalar()
    if time_zone is None:
        raise create_missing_profile_error(user_id)
    return time_zone


def load_profile_with_programme(user_id: uuid.UUID) -> Any:
    """Return a row of SELECT_PROFILE_WITH_PROGRAMME. The programme's columns can be NULL."""
    parameters = {"user_id": user_id, "now": get_current_time()}
    row = execute_statement(SELECT_PROFILE_WITH_PROGRAMME, parameters).first()
    if row is None:
        raise create_missing_profile_error(user_id)
    return row


def load_flags(user_id: uuid.UUID) -> Sequence[Any]:
    return execute_statement(SELECT_FLAGS, {"user_id": user_id}).all()


def load_logs(user_id: uuid.UUID, start_time: datetime, end_time: datetime) -> list[Rating]:
    """Return the logs newest first, whether rated or not."""
    parameters = {"user_id": user_id, "start_time": start_time, "end_time": end_time}
    return list(map(Rating._make, execute_statement(SELECT_LOGS, parameters).all()))


def load_plan_rows(programme_id: uuid.UUID) -> list[PlanRow]:
    parameters = {"programme_id": programme_id, "now": get_current_time()}
    rows: Sequence[Any] = execute_statement(SELECT_PLAN_ROWS, parameters).all()
    return [
        PlanRow(
            video=row,
            reasons=row.reasons,
            source=row.source,
            status=row.planned_session_status,
            id=row.planned_session_id,
            completed_at=row.completed_at,
            effort=row.effort,
            pain=row.pain,
        )
        for row in rows
    ]


def load_history(
    user_id: uuid.UUID, week_start: date, videos: VideoIndex, length: timedelta = HISTORY_LENGTH
) -> list[PastPick]:
    """Return the rows of the weeks before `week_start`, oldest first."""
    parameters = {
        "user_id": user_id,
        "first_week_start": week_start - length,
        "last_week_start": week_start - WEEK,
    }
    return [
        PastPick(pick_week_start, video_id, videos.by_id[video_id].discipline_id)
        for pick_week_start, video_id in execute_statement(SELECT_HISTORY, parameters).all()
    ]
