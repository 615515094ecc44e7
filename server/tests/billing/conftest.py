"""Every billing test runs the production verifiers, loaded from settings, on loopback stores."""

import json

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding

from goodstead.billing import app_store as app_store_module
from goodstead.billing import google_play as google_play_module
from goodstead.billing.settings import load_purchase_verifiers
from goodstead.context import get_services
from tests.billing.certificates import serialize_private_key
from tests.billing.store_servers import ISSUER_ID, KEY_ID, AppStoreServer, GooglePlayServer


@pytest.fixture
def app_store(monkeypatch):
    with AppStoreServer().serve() as server:
        api_urls = {name: f"{server.url}/{name}" for name in app_store_module.API_URLS}
        monkeypatch.setattr(app_store_module, "API_URLS", api_urls)
        yield server


@pytest.fixture
def google_play(monkeypatch):
    with GooglePlayServer().serve() as server:
        monkeypatch.setattr(google_play_module, "API_URL", server.url)
        yield server


@pytest.fixture(scope="session")
def service_account_key():
    return serialize_private_key(rsa.generate_private_key(65537, 2048)).decode()


@pytest.fixture(autouse=True)
def production_verifiers(app, app_store, google_play, service_account_key, monkeypatch, tmp_path):
    service_account = {
        "client_email": "billing@example.test",
        "private_key": service_account_key,
        "token_uri": f"{google_play.url}/token",
    }
    files = {
        "APP_STORE_KEY_FILE": serialize_private_key(app_store.api_key),
        "APP_STORE_ROOT_CERTIFICATE_FILE": app_store.root.certificate.public_bytes(Encoding.DER),
        "GOOGLE_PLAY_KEY_FILE": json.dumps(service_account).encode(),
    }
    for variable_name, content in files.items():
        (tmp_path / variable_name).write_bytes(content)
        monkeypatch.setenv(variable_name, str(tmp_path / variable_name))
    monkeypatch.setenv("APP_STORE_ISSUER_ID", ISSUER_ID)
    monkeypatch.setenv("APP_STORE_KEY_ID", KEY_ID)
    for store, verifier in load_purchase_verifiers().items():
        monkeypatch.setitem(get_services().purchase_verifiers, store, verifier)
