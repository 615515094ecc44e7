"""Recording of the purchases that a store has verified."""

import logging
import uuid
from datetime import datetime, timedelta

from sqlalchemy import or_, update
from sqlalchemy.dialects.postgresql import insert

from goodstead.billing.models import Purchase, Store
from goodstead.billing.service import EntitlementState, get_entitlement, update_entitlement
from goodstead.billing.verifier import (
    PRODUCT_IDS,
    InvalidReceiptError,
    PurchaseStatus,
    StoreUnavailableError,
)
from goodstead.clock import get_current_time
from goodstead.context import get_services
from goodstead.errors import ApiError, InvalidFieldError
from goodstead.extensions import db
from goodstead.transactions import commit_transaction, run_after_commit

logger = logging.getLogger(__name__)

MIN_VERIFICATION_INTERVAL = timedelta(minutes=2)
MAX_VERIFICATION_INTERVAL = timedelta(days=1)
# Both stores stop retrying a failed renewal within this time.
RENEWAL_RETRY_PERIOD = timedelta(days=60)


class PurchaseOwnerError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "purchase_owner_mismatch", "purchase belongs to another account")


def get_next_verification_time(renews_at: datetime | None) -> datetime | None:
    """Verify daily and at `renews_at`, then at doubling intervals while a renewal can arrive."""
    now = get_current_time()
    if renews_at is None:
        return now + MAX_VERIFICATION_INTERVAL
    if renews_at > now:
        return min(renews_at, now + MAX_VERIFICATION_INTERVAL)
    if now - renews_at > RENEWAL_RETRY_PERIOD:
        return None
    return now + min(max(now - renews_at, MIN_VERIFICATION_INTERVAL), MAX_VERIFICATION_INTERVAL)


def names_other_account(status: PurchaseStatus, user_id: uuid.UUID) -> bool:
    return status.account_id is not None and status.account_id.lower() != str(user_id)


def save_purchase(user_id: uuid.UUID, store: Store, status: PurchaseStatus) -> None:
    """Insert or update the purchase. The unique reference decides between concurrent claims."""
    values = {
        "user_id": user_id,
        "product_id": status.product_id,
        "active": status.active,
        "expires_at": status.expires_at,
        "will_renew": status.will_renew,
        "next_verification_at": get_next_verification_time(status.resumes_at or status.expires_at),
    }
    is_claimable = Purchase.user_id == user_id
    if not names_other_account(status, user_id) and status.account_id is not None:
        # The App Store reuses the reference when a lapsed subscriber buys for a new account.
        is_claimable = or_(is_claimable, ~Purchase.is_active_at(get_current_time()))
    purchase_id = db.session.scalar(
        insert(Purchase)
        .values(store=store, reference=status.reference, **values)
        .on_conflict_do_update(
            index_elements=[Purchase.store, Purchase.reference], set_=values, where=is_claimable
        )
        .returning(Purchase.id)
    )
    if purchase_id is None:
        raise PurchaseOwnerError


def revoke_replaced_purchase(store: Store, reference: str) -> set[uuid.UUID]:
    """Return the id of the purchase's owner, if the purchase is recorded."""
    return set(
        db.session.scalars(
            update(Purchase)
            .filter_by(store=store, reference=reference, is_replaced=False)
            .values(is_replaced=True)
            .returning(Purchase.user_id)
        )
    )


def record_purchase(user_id: uuid.UUID, store: Store, status: PurchaseStatus) -> None:
    """Save `status`, update the entitlements, and acknowledge the purchase after the commit."""
    save_purchase(user_id, store, status)
    is_active = status.is_active_at(get_current_time())
    owner_ids = {user_id}
    if is_active and status.replaced_reference:
        owner_ids |= revoke_replaced_purchase(store, status.replaced_reference)
    for owner_id in sorted(owner_ids):
        update_entitlement(owner_id)
    if is_active and status.needs_acknowledgement:
        verifier = get_services().purchase_verifiers[store]
        run_after_commit(lambda: verifier.acknowledge_purchase(status))


def verify_receipt(store: Store, receipt: str) -> PurchaseStatus:
    try:
        status = get_services().purchase_verifiers[store].verify_receipt(receipt)
    except InvalidReceiptError as error:
        raise InvalidFieldError("receipt", "purchase_invalid", str(error)) from error
    except StoreUnavailableError as error:
        logger.warning("purchase was not verified: %s", error)
        raise ApiError(503, "store_unavailable", f"{store} is unavailable") from error
    if status.product_id not in PRODUCT_IDS:
        message = f"product {status.product_id} is not a Goodstead plan"
        raise InvalidFieldError("receipt", "purchase_invalid", message)
    return status


def sync_purchase(user_id: uuid.UUID, store: Store, receipt: str) -> EntitlementState:
    # Return the connection that authentication used to the pool before waiting for the store.
    commit_transaction()
    status = verify_receipt(store, receipt)
    if names_other_account(status, user_id):
        raise PurchaseOwnerError
    record_purchase(user_id, store, status)
    if not status.is_active_at(get_current_time()):
        # An error response rolls back, and a refund must stay recorded.
        commit_transaction()
        message = "purchase is expired, refunded or unpaid"
        raise InvalidFieldError("receipt", "purchase_inactive", message)
    return get_entitlement(user_id)
