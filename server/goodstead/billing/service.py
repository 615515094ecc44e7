import uuid
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import bindparam, select

from goodstead.billing.models import Entitlement
from goodstead.clock import get_current_time
from goodstead.extensions import db

SELECT_ENTITLEMENT = select(
    Entitlement.is_active_at(bindparam("now")), Entitlement.product_id, Entitlement.expires_at
).where(Entitlement.user_id == bindparam("user_id"))


@dataclass(frozen=True)
class EntitlementState:
    active: bool = False
    product_id: str | None = None
    expires_at: datetime | None = None


def get_entitlement(user_id: uuid.UUID) -> EntitlementState:
    parameters = {"user_id": user_id, "now": get_current_time()}
    row = db.session.execute(SELECT_ENTITLEMENT, parameters).first()
    return EntitlementState(*row) if row else EntitlementState()


def has_active_entitlement(user_id: uuid.UUID) -> bool:
    return get_entitlement(user_id).active
