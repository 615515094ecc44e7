from functools import partial

import pytest
from sqlalchemy import func, select

from dev.purchase_verifier import create_fake_receipt
from goodstead.billing.models import Purchase, Store
from goodstead.billing.settings import load_purchase_verifiers
from goodstead.config import MissingSettingError
from goodstead.extensions import db
from tests.billing.api_calls import get_error, is_entitled, sync_play_token, sync_receipt
from tests.billing.store_servers import MONTHLY_PRODUCT_ID, add_days
from tests.client import create_client, run_concurrently
from tests.factories import ContentItemFactory, create_member


@pytest.mark.parametrize("store", Store)
def test_production_verifiers_reject_fake_receipt(member, member_client, store):
    receipt = create_fake_receipt(MONTHLY_PRODUCT_ID, member.id, add_days(30))

    assert get_error(sync_receipt(member_client, store, receipt)) == (422, "purchase_invalid")
    assert not is_entitled(member_client)


@pytest.mark.parametrize(
    "variable_name",
    [
        "APP_STORE_ISSUER_ID",
        "APP_STORE_KEY_FILE",
        "APP_STORE_KEY_ID",
        "APP_STORE_ROOT_CERTIFICATE_FILE",
        "GOOGLE_PLAY_KEY_FILE",
    ],
)
def test_store_setting_is_required(monkeypatch, variable_name):
    monkeypatch.delenv(variable_name)

    with pytest.raises(MissingSettingError, match=variable_name):
        load_purchase_verifiers()


def test_unknown_store_is_rejected(member_client):
    assert list(sync_receipt(member_client, "fake", "token").json["fieldErrors"]) == ["store"]


def test_staff_cannot_sync(google_play, coach, coach_client):
    assert sync_play_token(coach_client, google_play.create_purchase(coach)).status_code == 403


def test_purchase_opens_premium_content(google_play, member, member_client):
    path = f"/content/{ContentItemFactory(premium=True).id}"
    status_before = member_client.get(path).status_code

    sync_play_token(member_client, google_play.create_purchase(member))

    assert (status_before, member_client.get(path).status_code) == (403, 200)


def test_concurrent_repeats_record_one_purchase(google_play, member):
    token = google_play.create_purchase(member)

    responses = run_concurrently(
        *(partial(sync_play_token, create_client(member), token) for _ in range(4))
    )

    assert [response.status_code for response in responses] == [200] * 4
    assert db.session.scalar(select(func.count(Purchase.id))) == 1


def test_concurrent_claims_of_one_purchase_entitle_one_account(google_play):
    token = google_play.create_purchase(None)
    clients = [create_client(create_member()) for _ in range(4)]

    responses = run_concurrently(*(partial(sync_play_token, client, token) for client in clients))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert sum(is_entitled(client) for client in clients) == 1


def test_expired_purchase_does_not_cancel_active_one(google_play, member, member_client):
    expected_entitlement = sync_play_token(member_client, google_play.create_purchase(member)).json

    sync_play_token(
        member_client, google_play.create_purchase(member, state="EXPIRED", day_count=-40)
    )

    assert member_client.get("/entitlement").json == expected_entitlement


def test_refund_falls_back_to_other_active_purchase(google_play, member, member_client):
    expected_entitlement = sync_play_token(member_client, google_play.create_purchase(member)).json
    yearly_token = google_play.create_purchase(member, day_count=365)
    sync_play_token(member_client, yearly_token)

    google_play.set_state(yearly_token, "EXPIRED", 365)
    sync_play_token(member_client, yearly_token)

    assert member_client.get("/entitlement").json == expected_entitlement


def test_no_connection_is_held_during_store_calls(google_play, member, member_client):
    token = google_play.create_purchase(member)
    # Release the connection that the fixtures used.
    db.session.commit()
    pool, connection_counts = db.engine.pool, set()
    google_play.on_request = lambda: connection_counts.add(pool.checkedout())

    sync_play_token(member_client, token)

    assert connection_counts == {0}
