"""Purchase verification with the App Store Server API."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

import jwt
import requests
from cryptography import x509

from goodstead.billing.app_store_signatures import decode_signed_data, parse_timestamp
from goodstead.billing.verifier import (
    STORE_TIMEOUT_SECONDS,
    InvalidReceiptError,
    PurchaseStatus,
    StoreUnavailableError,
)
from goodstead.clock import get_current_time

# App Review and TestFlight buy in Sandbox, so a production server accepts both environments.
API_URLS = {
    "Production": "https://api.storekit.apple.com",
    "Sandbox": "https://api.storekit-sandbox.apple.com",
}
API_TOKEN_LIFETIME = timedelta(minutes=5)
STATUS_ACTIVE = 1
STATUS_GRACE_PERIOD = 4


@dataclass(frozen=True)
class AppStoreSettings:
    bundle_id: str
    issuer_id: str
    key_id: str
    private_key: jwt.Key
    root_certificate: x509.Certificate


class AppStoreVerifier:
    """A reference has the form `<environment>:<originalTransactionId>`."""

    def __init__(self, settings: AppStoreSettings, api_urls: Mapping[str, str]) -> None:
        self._settings = settings
        self._api_urls = api_urls

    def verify_receipt(self, receipt: str) -> PurchaseStatus:
        transaction = self._decode(receipt)
        bundle_id, environment = transaction.get("bundleId"), transaction.get("environment")
        if bundle_id != self._settings.bundle_id:
            message = f"bundleId must be {self._settings.bundle_id}; got {bundle_id}"
            raise InvalidReceiptError(message)
        if environment not in self._api_urls:
            message = f"environment must be one of {', '.join(self._api_urls)}; got {environment}"
            raise InvalidReceiptError(message)
        if "appAccountToken" not in transaction:
            raise InvalidReceiptError("transaction has no appAccountToken")
        # A transaction that was signed before a refund still verifies, so ask for its status.
        return self.fetch_status(f"{environment}:{transaction['originalTransactionId']}")

    def fetch_status(self, reference: str) -> PurchaseStatus:
        subscription = self._fetch_subscription(*reference.split(":"))
        transaction = self._decode(subscription["signedTransactionInfo"])
        renewal = self._decode(subscription["signedRenewalInfo"])
        is_in_grace_period = subscription["status"] == STATUS_GRACE_PERIOD
        is_paid = subscription["status"] == STATUS_ACTIVE or is_in_grace_period
        expiry = (
            renewal["gracePeriodExpiresDate"] if is_in_grace_period else transaction["expiresDate"]
        )
        return PurchaseStatus(
            reference=reference,
            product_id=transaction["productId"],
            account_id=transaction.get("appAccountToken"),
            active=is_paid and "revocationDate" not in transaction,
            expires_at=parse_timestamp(expiry),
            will_renew=renewal["autoRenewStatus"] == 1,
        )

    def acknowledge_purchase(self, status: PurchaseStatus) -> None:
        """Do nothing: the app finishes an App Store transaction."""

    def _decode(self, token: str) -> dict[str, Any]:
        return decode_signed_data(token, self._settings.root_certificate)

    def _create_api_token(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self._settings.issuer_id,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.bundle_id,
        }
        headers = {"kid": self._settings.key_id}
        return jwt.encode(claims, self._settings.private_key, headers=headers)

    def _fetch_subscription(self, environment: str, transaction_id: str) -> dict[str, Any]:
        try:
            response = requests.get(
                f"{self._api_urls[environment]}/inApps/v1/subscriptions/{transaction_id}",
                headers={"Authorization": f"Bearer {self._create_api_token()}"},
                timeout=STORE_TIMEOUT_SECONDS,
            )
            # A 404 counts as an outage: the signature proves that the transaction exists.
            response.raise_for_status()
            groups: list[dict[str, list[dict[str, Any]]]] = response.json()["data"]
        except requests.RequestException as error:
            raise StoreUnavailableError(f"App Store request failed: {error}") from error
        for group in groups:
            for subscription in group["lastTransactions"]:
                if subscription["originalTransactionId"] == transaction_id:
                    return subscription
        raise InvalidReceiptError(f"transaction {transaction_id} is not a subscription")
