"""The interface to a store's purchase verification."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

PRODUCT_IDS = {"com.goodstead.app.premium.monthly", "com.goodstead.app.premium.yearly"}
# Well below the app's timeout of 15 seconds, because a sync can make several store requests.
STORE_TIMEOUT_SECONDS = 6


class InvalidReceiptError(Exception):
    """The store did not issue the receipt for this app, or no longer knows the purchase."""


class StoreUnavailableError(Exception):
    """The store gave no verdict, so the purchase's last known state stands."""


@dataclass(frozen=True)
class PurchaseStatus:
    # Identifies the subscription within its store, and stays the same across renewals.
    reference: str
    product_id: str
    # The user id that the app passed to the store. None if the store names no account.
    account_id: str | None
    # Whether the store grants access until expires_at, which includes any grace period.
    active: bool
    # None while the first payment is pending.
    expires_at: datetime | None
    will_renew: bool
    # The end of a pause, which can be more than 60 days after expires_at.
    resumes_at: datetime | None = None
    replaced_reference: str | None = None
    needs_acknowledgement: bool = False

    def is_active_at(self, time: datetime) -> bool:
        return self.active and self.expires_at is not None and self.expires_at > time


class PurchaseVerifier(Protocol):
    """Every method can raise `InvalidReceiptError` or `StoreUnavailableError`."""

    def verify_receipt(self, receipt: str) -> PurchaseStatus:
        """Return the current status of the purchase that the app's `receipt` identifies."""

    def fetch_status(self, reference: str) -> PurchaseStatus:
        """Return the current status of a purchase that `verify_receipt` accepted earlier."""

    def acknowledge_purchase(self, status: PurchaseStatus) -> None:
        """Tell the store that the purchase has been granted."""
