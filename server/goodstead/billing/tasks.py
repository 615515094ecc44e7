"""Periodic verification, which finds renewals, cancellations and refunds."""

import logging
from dataclasses import replace
from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from goodstead.billing.models import Purchase, Store
from goodstead.billing.purchases import (
    get_next_verification_time,
    names_other_account,
    record_purchase,
)
from goodstead.billing.verifier import InvalidReceiptError, StoreUnavailableError
from goodstead.clock import get_current_time
from goodstead.context import get_services
from goodstead.extensions import db
from goodstead.transactions import commit_transaction

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=10)


def lock_due_purchase(store: Store) -> Purchase | None:
    return db.session.scalar(
        select(Purchase)
        .where(Purchase.store == store, Purchase.next_verification_at <= get_current_time())
        .order_by(Purchase.next_verification_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def verify_purchase(purchase: Purchase) -> None:
    user_id, store, reference = purchase.user_id, purchase.store, purchase.reference
    # Schedule the retry first, so that the lock is released before the store is called, other
    # workers skip the purchase, and a failure needs no further write.
    purchase.next_verification_at = get_current_time() + RETRY_DELAY
    commit_transaction()
    try:
        status = get_services().purchase_verifiers[store].fetch_status(reference)
    except InvalidReceiptError as error:
        # A refund is reported as a status. A rejection may be a wrong setting, so keep the state.
        logger.warning("%s rejected purchase %s: %s", store, purchase.id, error)
        expires_at = purchase.expires_at
        purchase.next_verification_at = expires_at and get_next_verification_time(expires_at)
    else:
        if names_other_account(status, user_id):
            status = replace(status, active=False)
        record_purchase(user_id, store, status)
    commit_transaction()


@shared_task
def verify_due_purchases() -> None:
    for store in Store:
        try:
            while purchase := lock_due_purchase(store):
                verify_purchase(purchase)
        except StoreUnavailableError as error:
            logger.warning("verification of %s purchases stopped: %s", store, error)
