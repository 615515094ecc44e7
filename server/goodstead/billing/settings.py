"""The production verifiers, configured from the environment."""

from pathlib import Path

import jwt
from cryptography import x509
from google.oauth2 import service_account

from goodstead.billing import app_store, google_play
from goodstead.billing.models import Store
from goodstead.billing.verifier import PurchaseVerifier
from goodstead.config import get_required_variable

# The iOS bundle id and the Android package name.
APPLICATION_ID = "com.goodstead.app"


def read_required_file(variable_name: str) -> bytes:
    return Path(get_required_variable(variable_name)).read_bytes()


def load_app_store_settings() -> app_store.AppStoreSettings:
    return app_store.AppStoreSettings(
        bundle_id=APPLICATION_ID,
        issuer_id=get_required_variable("APP_STORE_ISSUER_ID"),
        key_id=get_required_variable("APP_STORE_KEY_ID"),
        private_key=jwt.Key.load(read_required_file("APP_STORE_KEY_FILE"), "ES256"),
        root_certificate=x509.load_der_x509_certificate(
            read_required_file("APP_STORE_ROOT_CERTIFICATE_FILE")
        ),
    )


def load_purchase_verifiers() -> dict[Store, PurchaseVerifier]:
    app_store_settings = load_app_store_settings()
    credentials = service_account.Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
        get_required_variable("GOOGLE_PLAY_KEY_FILE"), scopes=[google_play.API_SCOPE]
    )
    return {
        Store.APP_STORE: app_store.AppStoreVerifier(app_store_settings, app_store.API_URLS),
        Store.GOOGLE_PLAY: google_play.GooglePlayVerifier(
            APPLICATION_ID, credentials, google_play.API_URL
        ),
    }
