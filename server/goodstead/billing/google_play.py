"""Purchase verification with the Google Play Developer API."""

import re
from datetime import datetime
from typing import Any

import requests
from google.auth.credentials import Credentials
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession

from goodstead.billing.verifier import (
    STORE_TIMEOUT_SECONDS,
    InvalidReceiptError,
    PurchaseStatus,
    StoreUnavailableError,
)

API_URL = "https://androidpublisher.googleapis.com"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# The token becomes a path segment, so it cannot hold a delimiter or start with a dot.
PURCHASE_TOKEN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
# A cancelled subscription stays paid for until its expiry time.
ACTIVE_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}
# Play's answers to a malformed, unknown or long-expired token.
INVALID_TOKEN_STATUSES = {400, 404, 410}


def parse_time(text: str | None) -> datetime | None:
    return datetime.fromisoformat(text) if text else None


def get_account_id(purchase: dict[str, Any]) -> str | None:
    """A resubscription in the Play Store names only the account of the expired subscription."""
    context = purchase.get("outOfAppPurchaseContext", {})
    expired_identifiers = context.get("expiredExternalAccountIdentifiers", {})
    identifiers: dict[str, str] = expired_identifiers | purchase.get(
        "externalAccountIdentifiers", {}
    )
    return identifiers.get("obfuscatedExternalAccountId")


class GooglePlayVerifier:
    """A receipt and a reference are both the purchase token."""

    def __init__(self, package_name: str, credentials: Credentials, api_url: str) -> None:
        self._purchases_url = f"{api_url}/androidpublisher/v3/applications/{package_name}/purchases"
        self._session = AuthorizedSession(credentials)  # type: ignore[no-untyped-call]

    def verify_receipt(self, receipt: str) -> PurchaseStatus:
        if not PURCHASE_TOKEN.fullmatch(receipt):
            raise InvalidReceiptError("receipt is not a Google Play purchase token")
        return self.fetch_status(receipt)

    def fetch_status(self, reference: str) -> PurchaseStatus:
        purchase = self._send_request("GET", f"subscriptionsv2/tokens/{reference}").json()
        # A deferred change of plan adds a second item, which has no expiry time until it starts.
        item = max(purchase["lineItems"], key=lambda item: item.get("expiryTime", ""))
        return PurchaseStatus(
            reference=reference,
            product_id=item["productId"],
            account_id=get_account_id(purchase),
            active=purchase["subscriptionState"] in ACTIVE_STATES,
            expires_at=parse_time(item.get("expiryTime")),
            will_renew=item.get("autoRenewingPlan", {}).get("autoRenewEnabled", False),
            resumes_at=parse_time(purchase.get("pausedStateContext", {}).get("autoResumeTime")),
            replaced_reference=purchase.get("linkedPurchaseToken"),
            needs_acknowledgement=(
                purchase.get("acknowledgementState") == "ACKNOWLEDGEMENT_STATE_PENDING"
            ),
        )

    def acknowledge_purchase(self, status: PurchaseStatus) -> None:
        path = f"subscriptions/{status.product_id}/tokens/{status.reference}:acknowledge"
        self._send_request("POST", path)

    def _send_request(self, method: str, path: str) -> requests.Response:
        try:
            response: requests.Response = self._session.request(  # type: ignore[no-untyped-call]
                method, f"{self._purchases_url}/{path}", timeout=STORE_TIMEOUT_SECONDS
            )
        except (requests.RequestException, GoogleAuthError) as error:
            # The error's text holds the URL, and so the purchase token, which must not be logged.
            message = f"Google Play request failed with {type(error).__name__}"
            raise StoreUnavailableError(message) from None
        message = f"Google Play responded with status {response.status_code}"
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError(message)
        if not response.ok:
            raise StoreUnavailableError(message)
        return response
