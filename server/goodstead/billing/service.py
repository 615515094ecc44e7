import uuid
from dataclasses import asdict, dataclass
from datetime import datetime

from sqlalchemy import bindparam, select

from goodstead.accounts.models import User
from goodstead.billing.models import Entitlement, Purchase, Store
from goodstead.clock import get_current_time
from goodstead.extensions import db
from goodstead.realtime import get_user_room, notify_change
from goodstead.statements import execute_statement

SELECT_ENTITLEMENT = select(
    Entitlement.is_active_at(bindparam("now")),
    Entitlement.product_id,
    Entitlement.expires_at,
    Entitlement.store,
    Entitlement.will_renew,
).where(Entitlement.user_id == bindparam("user_id"))


@dataclass(frozen=True)
class EntitlementState:
    active: bool = False
    product_id: str | None = None
    expires_at: datetime | None = None
    store: Store | None = None
    will_renew: bool = False


def get_entitlement(user_id: uuid.UUID) -> EntitlementState:
    parameters = {"user_id": user_id, "now": get_current_time()}
    row = execute_statement(SELECT_ENTITLEMENT, parameters).first()
    return EntitlementState(*row) if row else EntitlementState()


def has_active_entitlement(user_id: uuid.UUID) -> bool:
    return get_entitlement(user_id).active


def update_entitlement(user_id: uuid.UUID) -> None:
    """Copy the member's active purchase that lasts longest, or else the one that ended last."""
    # Lock the user, so that the later of two concurrent updates reads the other's purchase.
    db.session.execute(select(User.id).filter_by(id=user_id).with_for_update(key_share=True))
    previous_state = get_entitlement(user_id)
    is_active = Purchase.is_active_at(get_current_time()).is_(True).label("active")
    purchase = db.session.execute(
        select(
            is_active, Purchase.product_id, Purchase.expires_at, Purchase.store, Purchase.will_renew
        )
        .where(Purchase.user_id == user_id)
        .order_by(is_active.desc(), Purchase.expires_at.desc().nulls_last())
        .limit(1)
    ).one()
    state = EntitlementState(*purchase)
    db.session.merge(Entitlement(user_id=user_id, **asdict(state)))
    if state != previous_state:
        notify_change("entitlement", get_user_room(user_id))
    if state.active != previous_state.active:
        notify_change("programme", get_user_room(user_id))
