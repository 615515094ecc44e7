"""The statements that load what the pure functions need, and that store a week."""

import uuid
from collections.abc import Sequence
from datetime import date, datetime
from typing import Any

from sqlalchemy import Uuid, and_, bindparam, delete, exists, func, select, true
from sqlalchemy.dialects.postgresql import insert

from goodstead.accounts.models import Profile, User
from goodstead.billing.models import Entitlement
from goodstead.clock import get_current_time
from goodstead.content.models import ContentItem, ContentKind
from goodstead.errors import ApiError, NotFoundError
from goodstead.extensions import db
from goodstead.programmes.models import PainFlag, PlannedSession, Programme, SessionLog
from goodstead.programmes.plan import PastPick, PlanRow
from goodstead.programmes.safety import Video
from goodstead.programmes.weeks import WEEK

HISTORY_LENGTH = 52 * WEEK
# More logs than a member records in a week, and than progression needs.
MAX_LOG_COUNT = 100

USER_ID = bindparam("user_id", type_=Uuid())
IS_PUBLISHED_VIDEO = and_(
    ContentItem.kind == ContentKind.VIDEO, ContentItem.is_visible_at(bindparam("now"))
)
# The `Video` protocol, and the metadata that a response needs.
VIDEO_COLUMNS = [
    *(
        attribute.columns[0]
        for attribute in ContentItem.__mapper__.column_attrs
        if not attribute.deferred
    ),
    IS_PUBLISHED_VIDEO.label("is_published"),
]

LATEST_PROGRAMME = (
    select(Programme)
    .where(Programme.user_id == USER_ID)
    .order_by(Programme.week_start.desc())
    .limit(1)
    .subquery()
)
SELECT_PROFILE_WITH_PROGRAMME = (
    select(
        Profile.__table__,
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
    .outerjoin_from(Profile.__table__, LATEST_PROGRAMME, true())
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
        ContentItem.level,
        SessionLog.effort,
        SessionLog.pain,
        SessionLog.stopped_early,
    )
    .join_from(SessionLog, ContentItem)
    .where(
        SessionLog.user_id == USER_ID,
        SessionLog.completed_at >= bindparam("start_time"),
        SessionLog.completed_at < bindparam("end_time"),
    )
    .order_by(SessionLog.completed_at.desc())
    .limit(MAX_LOG_COUNT)
)


def create_missing_profile_error(user_id: uuid.UUID) -> ApiError:
    return ApiError(404, "profile_missing", f"user {user_id} has not completed onboarding")


def lock_profile(user_id: uuid.UUID) -> str:
    """Serialise the writes to one member's programme, logs and flags. Return their time zone."""
    time_zone = db.session.scalar(LOCK_PROFILE, {"user_id": user_id})
    if time_zone is None:
        raise create_missing_profile_error(user_id)
    return time_zone


def load_profile_with_programme(user_id: uuid.UUID) -> Any:
    """Return a row of SELECT_PROFILE_WITH_PROGRAMME. The programme's columns can be NULL."""
    parameters = {"user_id": user_id, "now": get_current_time()}
    row = db.session.execute(SELECT_PROFILE_WITH_PROGRAMME, parameters).first()
    if row is None:
        raise create_missing_profile_error(user_id)
    return row


def load_flags(user_id: uuid.UUID) -> Sequence[Any]:
    return db.session.execute(SELECT_FLAGS, {"user_id": user_id}).all()


def load_logs(user_id: uuid.UUID, start_time: datetime, end_time: datetime) -> Sequence[Any]:
    """Return rows with the fields of `Rating`, newest first, whether rated or not."""
    parameters = {"user_id": user_id, "start_time": start_time, "end_time": end_time}
    return db.session.execute(SELECT_LOGS, parameters).all()


def load_plan_rows(programme_id: uuid.UUID) -> list[PlanRow]:
    parameters = {"programme_id": programme_id, "now": get_current_time()}
    rows: Sequence[Any] = db.session.execute(SELECT_PLAN_ROWS, parameters).all()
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


def load_catalogue() -> Sequence[Video]:
    statement = select(*VIDEO_COLUMNS).where(IS_PUBLISHED_VIDEO).order_by(ContentItem.title)
    videos: Sequence[Any] = db.session.execute(statement, {"now": get_current_time()}).all()
    return videos


def find_video(catalogue: Sequence[Video], content_id: uuid.UUID) -> Video:
    for video in catalogue:
        if video.id == content_id:
            return video
    raise NotFoundError("video", content_id)


def load_history(user_id: uuid.UUID, week_start: date) -> list[PastPick]:
    """Return the rows of the weeks before `week_start`, oldest first."""
    rows = db.session.execute(
        select(Programme.week_start, ContentItem.id, ContentItem.discipline_id)
        .join_from(Programme, PlannedSession)
        .join(ContentItem)
        .where(
            Programme.user_id == user_id,
            Programme.week_start.between(week_start - HISTORY_LENGTH, week_start - WEEK),
        )
        .order_by(Programme.week_start, PlannedSession.order)
    )
    return [PastPick(*row) for row in rows]


def save_plan_rows(programme_id: uuid.UUID, rows: Sequence[PlanRow]) -> None:
    """Make `rows` the programme's sessions. The caller holds the profile's lock."""
    db.session.execute(
        delete(PlannedSession).where(
            PlannedSession.programme_id == programme_id,
            PlannedSession.id.not_in([row.id for row in rows if row.id]),
        )
    )
    if not rows:
        return
    statement = insert(PlannedSession).values(
        [
            {
                "id": row.id or uuid.uuid4(),
                "programme_id": programme_id,
                "content_id": row.video.id,
                "order": order,
                "status": row.status,
                "source": row.source,
                "reasons": row.reasons,
            }
            for order, row in enumerate(rows, start=1)
        ]
    )
    changed_columns = ["content_id", "order", "status", "source", "reasons"]
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[PlannedSession.id],
            set_={name: statement.excluded[name] for name in changed_columns},
        )
    )
