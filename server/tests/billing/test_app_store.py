from datetime import timedelta

import jwt
import pytest

from goodstead.clock import get_current_time
from tests.billing.api_calls import get_error, is_entitled, sync_receipt
from tests.billing.certificates import (
    Signer,
    convert_to_milliseconds,
    create_intermediate,
    create_leaf,
)
from tests.billing.store_servers import MONTHLY_PRODUCT_ID, add_days
from tests.client import create_client
from tests.factories import create_member

INVALID = (422, "purchase_invalid")
INACTIVE = (422, "purchase_inactive")
OWNER_MISMATCH = (409, "purchase_owner_mismatch")


@pytest.fixture
def transaction(app_store, member):
    return app_store.create_transaction(member)


@pytest.fixture
def sync_transaction(app_store, member_client):
    def sync_transaction(transaction, *, signer=app_store.leaf, chain=None, client=member_client):
        return sync_receipt(client, "app_store", signer.sign_payload(transaction, chain))

    return sync_transaction


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_active_subscription_grants_entitlement(app_store, member, sync_transaction, environment):
    expires_at = add_days(30)
    transaction = app_store.create_transaction(
        member, environment=environment, expiresDate=convert_to_milliseconds(expires_at)
    )

    assert sync_transaction(transaction).json == {
        "active": True,
        "productId": MONTHLY_PRODUCT_ID,
        "expiresAt": expires_at.isoformat(),
        "store": "app_store",
        "willRenew": True,
    }


def test_chain_under_another_root_is_rejected(transaction, sync_transaction):
    signer = create_leaf(create_intermediate(Signer("Root")))

    assert get_error(sync_transaction(transaction, signer=signer)) == INVALID


def test_leaf_from_another_intermediate_is_rejected(app_store, transaction, sync_transaction):
    signer = create_leaf(create_intermediate(Signer("Root")))
    chain = [signer.encode_chain()[0], *app_store.leaf.issuer.encode_chain()]

    assert get_error(sync_transaction(transaction, signer=signer, chain=chain)) == INVALID


def test_signature_by_another_key_is_rejected(app_store, transaction, sync_transaction):
    chain = app_store.leaf.encode_chain()

    assert get_error(sync_transaction(transaction, signer=Signer("Leaf"), chain=chain)) == INVALID


@pytest.mark.parametrize(
    ("intermediate_options", "leaf_options"),
    [
        pytest.param({"oid": None}, {}, id="intermediate without OID"),
        pytest.param({"is_ca": False}, {}, id="intermediate without CA flag"),
        pytest.param({"lifetime": timedelta(days=1)}, {}, id="expired intermediate"),
        pytest.param({}, {"oid": None}, id="leaf without OID"),
        pytest.param({}, {"lifetime": timedelta(days=1)}, id="expired leaf"),
    ],
)
def test_unsuitable_certificate_is_rejected(
    app_store, transaction, sync_transaction, intermediate_options, leaf_options
):
    signer = create_leaf(
        create_intermediate(app_store.root, **intermediate_options), **leaf_options
    )

    assert get_error(sync_transaction(transaction, signer=signer)) == INVALID


def test_receipt_outlasts_its_certificate(app_store, transaction, sync_transaction):
    signer = create_leaf(app_store.leaf.issuer, lifetime=timedelta(days=300))
    transaction["signedDate"] = convert_to_milliseconds(add_days(-100))

    assert sync_transaction(transaction, signer=signer).json["active"]


def test_chain_of_two_certificates_is_rejected(app_store, transaction, sync_transaction):
    chain = app_store.leaf.encode_chain()[:2]

    assert get_error(sync_transaction(transaction, chain=chain)) == INVALID


@pytest.mark.parametrize("chain", [7, "abc", [1, 2, 3], ["YQ==", "YQ==", "YQ=="]])
def test_malformed_chain_is_rejected(transaction, sync_transaction, chain):
    assert get_error(sync_transaction(transaction, chain=chain)) == INVALID


def test_algorithm_other_than_es256_is_rejected(app_store, transaction, member_client):
    transaction["signedDate"] = convert_to_milliseconds(get_current_time())
    headers = {"x5c": app_store.leaf.encode_chain()}
    receipt = jwt.encode(transaction, jwt.Key.load("s" * 32, "HS256"), headers=headers)

    assert get_error(sync_receipt(member_client, "app_store", receipt)) == INVALID


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"productId": "com.goodstead.app.other"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
    ],
    ids=str,
)
def test_transaction_for_another_app_product_or_environment_is_rejected(
    app_store, member, sync_transaction, fields
):
    assert get_error(sync_transaction(app_store.create_transaction(member, **fields))) == INVALID


def test_transaction_without_account_token_is_rejected(transaction, sync_transaction):
    del transaction["appAccountToken"]

    assert get_error(sync_transaction(transaction)) == INVALID


def test_purchase_of_another_account_is_rejected(app_store, member_client, sync_transaction):
    response = sync_transaction(app_store.create_transaction(create_member()))

    assert get_error(response) == OWNER_MISMATCH
    assert not is_entitled(member_client)


@pytest.mark.parametrize("status", [2, 3, 5], ids=["expired", "billing retry", "revoked"])
def test_inactive_status_is_rejected(app_store, transaction, sync_transaction, status):
    app_store.set_status(transaction, status)

    assert get_error(sync_transaction(transaction)) == INACTIVE


def test_past_expiry_is_rejected(app_store, member, sync_transaction):
    expiry = convert_to_milliseconds(add_days(-1))

    response = sync_transaction(app_store.create_transaction(member, expiresDate=expiry))

    assert get_error(response) == INACTIVE


def test_receipt_signed_before_refund_revokes_entitlement(
    app_store, transaction, sync_transaction, member_client
):
    sync_transaction(transaction)
    app_store.set_status({**transaction, "revocationDate": 1}, 1)

    assert get_error(sync_transaction(transaction)) == INACTIVE
    assert not is_entitled(member_client)


def test_grace_period_grants_entitlement_until_its_end(app_store, transaction, sync_transaction):
    grace_period_end = add_days(5)
    transaction["expiresDate"] = convert_to_milliseconds(add_days(-1))
    app_store.set_status(
        transaction, 4, gracePeriodExpiresDate=convert_to_milliseconds(grace_period_end)
    )

    entitlement = sync_transaction(transaction).json

    assert (entitlement["active"], entitlement["expiresAt"]) == (True, grace_period_end.isoformat())


def test_cancelled_subscription_is_active_without_renewal(app_store, transaction, sync_transaction):
    app_store.set_status(transaction, 1, autoRenewStatus=0)

    entitlement = sync_transaction(transaction).json

    assert (entitlement["active"], entitlement["willRenew"]) == (True, False)


def test_lapsed_subscription_can_be_bought_for_a_new_account(
    app_store, transaction, sync_transaction
):
    app_store.set_status(transaction, 2)
    sync_transaction(transaction)
    new_member = create_member()
    transaction["appAccountToken"] = str(new_member.id)
    app_store.set_status(transaction, 1)

    assert sync_transaction(transaction, client=create_client(new_member)).json["active"]


@pytest.mark.parametrize("status", [401, 404, 429, 500])
def test_outage_keeps_entitlement(app_store, transaction, sync_transaction, member_client, status):
    sync_transaction(transaction)
    app_store.failure_status = status

    assert get_error(sync_transaction(transaction)) == (503, "store_unavailable")
    assert is_entitled(member_client)
