import enum
import uuid
from datetime import datetime

from sqlalchemy import ColumnElement, ForeignKey, Index, UniqueConstraint, and_, false, or_
from sqlalchemy.orm import Mapped, mapped_column

from goodstead.database import Base, OwnerId, UuidPrimaryKey


class Store(enum.StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class Entitlement(Base):
    """A copy of the member's longest-lasting purchase, so that an access check reads one row."""

    __tablename__ = "entitlements"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    active: Mapped[bool]
    product_id: Mapped[str]
    expires_at: Mapped[datetime | None]
    store: Mapped[Store | None]
    will_renew: Mapped[bool] = mapped_column(server_default=false())

    @classmethod
    def is_active_at(cls, time: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
        return and_(cls.active, or_(cls.expires_at.is_(None), cls.expires_at > time))


class Purchase(Base):
    """A store subscription, with all its renewals, as the store last reported it."""

    __tablename__ = "purchases"
    __table_args__ = (
        UniqueConstraint("store", "reference"),
        Index(None, "user_id"),
        Index(None, "store", "next_verification_at"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId]
    store: Mapped[Store]
    reference: Mapped[str]
    product_id: Mapped[str]
    active: Mapped[bool]
    expires_at: Mapped[datetime | None]
    will_renew: Mapped[bool]
    # A later purchase superseded this one, which grants no access whatever the store reports.
    is_replaced: Mapped[bool] = mapped_column(default=False)
    next_verification_at: Mapped[datetime | None]

    @classmethod
    def is_active_at(cls, time: datetime) -> ColumnElement[bool]:
        return and_(cls.active, ~cls.is_replaced, cls.expires_at > time)
