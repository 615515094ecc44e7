"""The server side of the app's FakePurchases."""

import uuid
from datetime import UTC, datetime

from goodstead.billing.verifier import InvalidReceiptError, PurchaseStatus


def create_fake_receipt(product_id: str, user_id: uuid.UUID, expires_at: datetime) -> str:
    return f"fake:{product_id}:{user_id}:{int(expires_at.timestamp() * 1000)}"


class FakePurchaseVerifier:
    """Believes a receipt of the form `fake:<product id>:<user id>:<expiry in milliseconds>`."""

    def verify_receipt(self, receipt: str) -> PurchaseStatus:
        return self.fetch_status(receipt)

    def fetch_status(self, reference: str) -> PurchaseStatus:
        try:
            _prefix, product_id, account_id, expiry = reference.split(":")
            expires_at = datetime.fromtimestamp(int(expiry) / 1000, UTC)
        except (ValueError, OverflowError, OSError) as error:
            raise InvalidReceiptError("receipt was not issued by FakePurchases") from error
        return PurchaseStatus(
            reference, product_id, account_id, active=True, expires_at=expires_at, will_renew=True
        )

    def acknowledge_purchase(self, status: PurchaseStatus) -> None:
        """Do nothing: the app finishes a fake purchase."""
