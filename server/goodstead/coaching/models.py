from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from goodstead.database import Base, OwnerId, UuidPrimaryKey


class Thread(Base):
    """A member's conversation with the coaching team."""

    __tablename__ = "threads"

    id: Mapped[UuidPrimaryKey]
    member_id: Mapped[OwnerId] = mapped_column(unique=True)
    last_message_at: Mapped[datetime | None]
    # The time of the oldest unanswered message, or None if no reply is awaited.
    awaiting_since: Mapped[datetime | None] = mapped_column(index=True)
