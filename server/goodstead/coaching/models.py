import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from goodstead.database import Base, CreationTime, OwnerId, UuidPrimaryKey


class EmailKind(enum.StrEnum):
    FLAG_OPENED = "flag-opened"
    FLAG_OVERDUE = "flag-overdue"
    UNREAD_REPLY = "unread-reply"
    INACTIVITY = "inactivity"


class Thread(Base):
    """A member's conversation with the coaching team."""

    __tablename__ = "threads"

    id: Mapped[UuidPrimaryKey]
    member_id: Mapped[OwnerId] = mapped_column(unique=True)
    last_message_at: Mapped[datetime | None]
    # The time of the oldest unanswered message, or None if no reply is awaited.
    awaiting_since: Mapped[datetime | None] = mapped_column(index=True)


class Message(Base):
    """The app generates `id`. Within a thread, `sent_at` is strictly increasing."""

    __tablename__ = "messages"
    __table_args__ = (
        Index(None, "thread_id", "sent_at", "id"),
        Index("ix_messages_unread", "thread_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    thread_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    sender_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    is_from_coach: Mapped[bool]
    text: Mapped[str]
    sent_at: Mapped[datetime]
    # When the member read a coach's message, or any coach read the member's.
    read_at: Mapped[datetime | None]


class EmailPreferences(Base):
    """A member without a row receives the inactivity reminder."""

    __tablename__ = "email_preferences"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    inactivity_reminder: Mapped[bool]


class EmailDelivery(Base):
    """One e-mail to one recipient. The unique constraint makes scheduling idempotent."""

    __tablename__ = "email_deliveries"
    __table_args__ = (UniqueConstraint("recipient_id", "kind", "source_id", "occurred_at"),)

    id: Mapped[UuidPrimaryKey]
    recipient_id: Mapped[OwnerId]
    kind: Mapped[EmailKind]
    # The flag, thread or member that the e-mail is about, and the time of its triggering event.
    source_id: Mapped[uuid.UUID]
    occurred_at: Mapped[datetime]
    created_at: Mapped[CreationTime]
    # None once the e-mail is sent or abandoned.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    sent_at: Mapped[datetime | None]
