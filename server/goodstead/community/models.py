import enum
import uuid
from datetime import datetime
from typing import Annotated

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from goodstead.database import Base, CreationTime, OwnerId, UuidPrimaryKey

# Purging the user keeps the row, without its link to them.
ContributorId = Annotated[
    uuid.UUID | None, mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
]
AWAITS_REVIEW = text("status IN ('reported', 'hidden')")


class ItemStatus(enum.StrEnum):
    """The moderation state of an item, which is a post or a comment."""

    VISIBLE = "visible"
    # In the moderation queue, and still shown.
    REPORTED = "reported"
    # In the moderation queue, and shown only to its author.
    HIDDEN = "hidden"
    # Rejected by a coach, and shown only to its author.
    REMOVED = "removed"


PUBLIC_STATUSES = (ItemStatus.VISIBLE, ItemStatus.REPORTED)
QUEUED_STATUSES = (ItemStatus.REPORTED, ItemStatus.HIDDEN)


class ReportReason(enum.StrEnum):
    UNKIND = "unkind"
    UNSAFE_ADVICE = "unsafe-advice"
    ADVERTISING = "advertising"
    PERSONAL_DETAILS = "personal-details"
    OTHER = "other"


class Post(Base):
    """Like and comment counts are computed on read, so a cascade cannot make them inexact."""

    __tablename__ = "posts"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "status", postgresql_where=AWAITS_REVIEW),
    )

    id: Mapped[UuidPrimaryKey]
    author_id: Mapped[ContributorId]
    text: Mapped[str]
    image_key: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("media_assets.key", ondelete="SET NULL"), unique=True
    )
    status: Mapped[ItemStatus] = mapped_column(default=ItemStatus.VISIBLE)
    created_at: Mapped[CreationTime]


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (
        Index(None, "post_id", "created_at", "id"),
        Index(None, "status", postgresql_where=AWAITS_REVIEW),
    )

    id: Mapped[UuidPrimaryKey]
    post_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    author_id: Mapped[ContributorId]
    text: Mapped[str]
    status: Mapped[ItemStatus] = mapped_column(default=ItemStatus.VISIBLE)
    created_at: Mapped[CreationTime]


ItemModel = type[Post] | type[Comment]


class Like(Base):
    __tablename__ = "likes"
    __table_args__ = (Index(None, "user_id", "post_id"),)

    post_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("num_nonnulls(post_id, comment_id) = 1", name="one_item"),
        UniqueConstraint("post_id", "reporter_id"),
        UniqueConstraint("comment_id", "reporter_id"),
    )

    id: Mapped[UuidPrimaryKey]
    post_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    comment_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE")
    )
    reporter_id: Mapped[ContributorId]
    reason: Mapped[ReportReason]
    created_at: Mapped[CreationTime]
    # When a coach restored or removed the item. A resolved report no longer counts towards hiding.
    resolved_at: Mapped[datetime | None]


REPORT_ITEM_COLUMNS = {Post: Report.post_id, Comment: Report.comment_id}


class Block(Base):
    """Hides each of the two members' posts and comments from the other."""

    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="different_members"),)

    blocker_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    blocked_id: Mapped[OwnerId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]


class Suspension(Base):
    """While this row exists, the member can neither post nor comment."""

    __tablename__ = "suspensions"

    member_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]
