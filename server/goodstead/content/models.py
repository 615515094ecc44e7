import enum
import uuid
from datetime import datetime
from functools import cached_property

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Computed,
    ForeignKey,
    Index,
    and_,
)
from sqlalchemy.orm import Mapped, mapped_column

from goodstead.database import Base, UpdateTime, UuidPrimaryKey


class Level(enum.StrEnum):
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    ACTIVE = "active"

    @cached_property
    def rank(self) -> int:
        return list(Level).index(self)


class Condition(enum.StrEnum):
    BACK = "back"
    KNEE = "knee"
    HIP = "hip"
    SHOULDER = "shoulder"
    JOINTS = "joints"
    DIABETES = "diabetes"
    PELVIC_FLOOR = "pelvic-floor"
    HEART = "heart"
    NONE = "none"


class DisciplineId(enum.StrEnum):
    CARDIO = "cardio"
    BEGINNER = "beginner"
    CORE = "core"
    STRENGTH = "strength"
    BALANCE = "balance"
    SHOULDER = "shoulder"
    KNEE = "knee"
    HIP = "hip"
    BACK = "back"
    JOINTS = "joints"
    LATIN_DANCE = "latin-dance"
    YOGA = "yoga"
    PILATES = "pilates"
    STRETCHING = "stretching"
    BREATHING = "breathing"
    PELVIC_FLOOR = "pelvic-floor"


class SpaceId(enum.StrEnum):
    NUTRITION = "nutrition"
    THERAPY = "therapy"
    PERSONAL_DEVELOPMENT = "personal-development"
    MEDITATION = "meditation"
    WELLBEING = "wellbeing"
    HEALTH = "health"
    PODCASTS = "podcasts"
    PROGRAMMING = "programming"
    DAILY_ROUTINE = "daily-routine"


class ContentKind(enum.StrEnum):
    VIDEO = "video"
    AUDIO = "audio"
    ARTICLE = "article"
    TOOL = "tool"


class ContentStatus(enum.StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    ARCHIVED = "archived"


class Posture(enum.StrEnum):
    STANDING = "standing"
    SEATED = "seated"
    BOTH = "both"


class Discipline(Base):
    __tablename__ = "disciplines"

    id: Mapped[DisciplineId] = mapped_column(primary_key=True)
    name: Mapped[str]
    order: Mapped[int]


class Space(Base):
    __tablename__ = "spaces"

    id: Mapped[SpaceId] = mapped_column(primary_key=True)
    name: Mapped[str]
    order: Mapped[int]


class CatalogueRevision(Base):
    """One row. A trigger replaces its id when a change to a published item commits."""

    __tablename__ = "catalogue_revision"

    id: Mapped[UuidPrimaryKey]


class ContentItem(Base):
    __tablename__ = "content_items"
    __table_args__ = (
        # The editor's list: its filters, and its search for any part of a word.
        Index(None, "kind", "updated_at", "id"),
        Index(None, "status", "updated_at", "id"),
        Index(
            "ix_content_items_search",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
        CheckConstraint("NOT (premium AND discipline_id = 'beginner')", name="beginner_is_free"),
        CheckConstraint("status <> 'published' OR published_at IS NOT NULL", name="published_at"),
    )

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[ContentKind]
    status: Mapped[ContentStatus] = mapped_column(default=ContentStatus.DRAFT)
    title: Mapped[str]
    # One sentence that is shown in lists and to members without an entitlement.
    summary: Mapped[str] = mapped_column(default="")
    # An article's text: `## ` headings, `- ` and `1. ` lists, and blank-line-separated paragraphs.
    body: Mapped[str | None] = mapped_column(deferred=True, deferred_group="text")
    # WebVTT.
    captions: Mapped[str | None] = mapped_column(deferred=True, deferred_group="text")
    transcript: Mapped[str | None] = mapped_column(deferred=True, deferred_group="text")
    media_key: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("media_assets.key"), index=True)
    # An upload that is processing or has failed. It replaces media_key when it becomes ready.
    pending_media_key: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("media_assets.key"), index=True
    )
    # An uploaded poster, or else media_key, whose asset holds a frame of the video.
    poster_key: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("media_assets.key"), index=True)
    duration_sec: Mapped[int | None]
    page_count: Mapped[int | None]
    discipline_id: Mapped[DisciplineId | None] = mapped_column(ForeignKey("disciplines.id"))
    space_id: Mapped[SpaceId | None] = mapped_column(ForeignKey("spaces.id"))
    level: Mapped[Level] = mapped_column(default=Level.BEGINNER)
    contraindications: Mapped[list[str]] = mapped_column(default=list)
    equipment: Mapped[list[str]] = mapped_column(default=list)
    posture: Mapped[Posture | None]
    floor_work: Mapped[bool] = mapped_column(default=False)
    premium: Mapped[bool] = mapped_column(default=True)
    is_new: Mapped[bool] = mapped_column(default=False)
    published_at: Mapped[datetime | None] = mapped_column(index=True)
    updated_at: Mapped[UpdateTime] = mapped_column(index=True)
    # The title, the length or kind, and the discipline or space, without case and accents.
    search_text: Mapped[str] = mapped_column(
        Computed("get_content_search_text(title, kind, duration_sec, discipline_id, space_id)"),
        deferred=True,
    )
    # Counts editors' saves, so that a save based on an older version can be refused.
    version: Mapped[int] = mapped_column(server_default="1")
    # Identifies the manifest row that created the item, also after the item is renamed.
    import_key: Mapped[str | None] = mapped_column(unique=True)

    @classmethod
    def is_visible_at(cls, time: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
        return and_(cls.status == ContentStatus.PUBLISHED, cls.published_at <= time)
