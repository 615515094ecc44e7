import enum
import uuid
from datetime import date, datetime
from typing import Any

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from goodstead.content.models import ContentItem, Level
from goodstead.database import Base, CreationTime, OwnerId, UuidPrimaryKey

MIN_FLAGGED_PAIN = 7


class ProgrammeAuthor(enum.StrEnum):
    AUTO = "auto"
    COACH = "coach"


class PlannedSessionStatus(enum.StrEnum):
    PLANNED = "planned"
    DONE = "done"
    SKIPPED = "skipped"


class PlannedSessionSource(enum.StrEnum):
    AUTO = "auto"
    COACH = "coach"
    SWAP = "swap"


class PainArea(enum.StrEnum):
    """Every value but OTHER is also the id of a condition and of a discipline."""

    BACK = "back"
    KNEE = "knee"
    HIP = "hip"
    SHOULDER = "shoulder"
    JOINTS = "joints"
    PELVIC_FLOOR = "pelvic-floor"
    OTHER = "other"


class FollowUpAnswer(enum.StrEnum):
    BETTER = "better"
    SAME = "same"
    WORSE = "worse"


class PainFlagKind(enum.StrEnum):
    PAIN = "pain"
    UNWELL = "unwell"


class Programme(Base):
    __tablename__ = "programmes"
    __table_args__ = (UniqueConstraint("user_id", "week_start"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId]
    # A Monday in the member's time zone.
    week_start: Mapped[date]
    version: Mapped[int] = mapped_column(default=1)
    generated_by: Mapped[ProgrammeAuthor] = mapped_column(default=ProgrammeAuthor.AUTO)
    # The answers, entitlement and flags that the week was generated from.
    inputs: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    # Sessions that a coach removed, which regeneration does not replace.
    removed_count: Mapped[int] = mapped_column(default=0)
    # An accepted step up, which applies when the next week is generated.
    next_level: Mapped[Level | None]
    # When the member last answered a level offer. Each week copies it from the one before.
    level_decided_at: Mapped[datetime | None]

    sessions: Mapped[list["PlannedSession"]] = relationship(
        order_by="PlannedSession.order", cascade="all, delete-orphan", passive_deletes=True
    )


class PlannedSession(Base):
    __tablename__ = "planned_sessions"
    __table_args__ = (
        # A member's rows are spread over the table, so the index holds what is read of them.
        Index(
            "ix_planned_sessions_history",
            "user_id",
            "week_start",
            "order",
            postgresql_include=["id", "content_id", "status", "source", "reasons"],
        ),
    )

    id: Mapped[UuidPrimaryKey]
    programme_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("programmes.id", ondelete="CASCADE"), index=True
    )
    # Copies of the programme's columns, which never change.
    user_id: Mapped[uuid.UUID]
    week_start: Mapped[date]
    content_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("content_items.id"))
    order: Mapped[int]
    status: Mapped[PlannedSessionStatus] = mapped_column(default=PlannedSessionStatus.PLANNED)
    source: Mapped[PlannedSessionSource] = mapped_column(default=PlannedSessionSource.AUTO)
    # Values of reasons.REASON_CODES.
    reasons: Mapped[list[str]] = mapped_column(default=list)

    content: Mapped[ContentItem] = relationship()


class SessionLog(Base):
    """One completed or stopped exercise session. The app generates `id`."""

    __tablename__ = "session_logs"
    __table_args__ = (
        # A member's logs are spread over the table, so the index holds every column.
        Index(
            "ix_session_logs_history",
            "user_id",
            "completed_at",
            "id",
            postgresql_include=[
                "content_id",
                "stopped_early",
                "active_seconds",
                "effort",
                "pain",
                "pain_area",
                "planned_session_id",
            ],
        ),
        CheckConstraint("effort BETWEEN 1 AND 5", name="effort"),
        CheckConstraint("pain BETWEEN 0 AND 10", name="pain"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId]
    content_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("content_items.id"))
    # Set on the one log that completed the planned session.
    planned_session_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("planned_sessions.id", ondelete="SET NULL"), index=True
    )
    completed_at: Mapped[datetime]
    stopped_early: Mapped[bool] = mapped_column(default=False)
    active_seconds: Mapped[int]
    effort: Mapped[int | None]
    pain: Mapped[int | None]
    pain_area: Mapped[PainArea | None]


class PainFlag(Base):
    """A pain rating of 7 or more, or a report of feeling unwell, that a coach must resolve."""

    __tablename__ = "pain_flags"
    __table_args__ = (Index(None, "opened_at", "id", postgresql_where=text("resolved_at IS NULL")),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    kind: Mapped[PainFlagKind]
    content_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("content_items.id"))
    session_log_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("session_logs.id", ondelete="CASCADE"), unique=True
    )
    pain: Mapped[int | None]
    pain_area: Mapped[PainArea | None]
    # When the member felt the pain. A report that was queued offline arrives later.
    created_at: Mapped[CreationTime]
    # When the flag was raised or last reopened. Coaches are e-mailed once per opening.
    opened_at: Mapped[CreationTime]
    follow_up_answer: Mapped[FollowUpAnswer | None]
    follow_up_answered_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None] = mapped_column(index=True)
    resolved_by_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL")
    )
    resolution_note: Mapped[str | None]
    # When the member dismissed the notice that a coach had followed up.
    resolution_seen_at: Mapped[datetime | None]
