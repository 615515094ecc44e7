import uuid
from datetime import datetime

from sqlalchemy import ColumnElement, ForeignKey, and_, or_
from sqlalchemy.orm import Mapped, mapped_column

from goodstead.database import Base


class Entitlement(Base):
    __tablename__ = "entitlements"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    active: Mapped[bool]
    product_id: Mapped[str]
    expires_at: Mapped[datetime | None]

    @classmethod
    def is_active_at(cls, time: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
        return and_(cls.active, or_(cls.expires_at.is_(None), cls.expires_at > time))
