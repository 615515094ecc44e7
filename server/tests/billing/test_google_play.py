import pytest

from tests.billing.api_calls import get_error, is_entitled, sync_play_token
from tests.client import create_client
from tests.factories import create_member


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_paid_state_grants_entitlement(google_play, member, member_client, state):
    sync_play_token(member_client, google_play.create_purchase(member, state=state))

    assert is_entitled(member_client)


@pytest.mark.parametrize(
    ("state", "day_count"),
    [
        ("PENDING", None),
        ("PENDING_PURCHASE_CANCELED", None),
        ("PAUSED", 30),
        ("ON_HOLD", 30),
        ("EXPIRED", 30),
        ("CANCELED", -1),
    ],
)
def test_unpaid_state_is_rejected(google_play, member, member_client, state, day_count):
    token = google_play.create_purchase(member, state=state, day_count=day_count)

    assert get_error(sync_play_token(member_client, token)) == (422, "purchase_inactive")
    assert not is_entitled(member_client)


def test_licence_tester_purchase_grants_entitlement(google_play, member, member_client):
    sync_play_token(member_client, google_play.create_purchase(member, testPurchase={}))

    assert is_entitled(member_client)


def test_unknown_token_is_rejected(member_client):
    assert get_error(sync_play_token(member_client, "unknown")) == (422, "purchase_invalid")


@pytest.mark.parametrize("token", ["..", "a/b", "a?b", "a" * 2001], ids=lambda token: token[:3])
def test_malformed_token_is_not_sent_to_the_store(google_play, member_client, token):
    assert get_error(sync_play_token(member_client, token)) == (422, "purchase_invalid")
    assert google_play.request_count == 0


def test_purchase_of_another_account_is_rejected(google_play, member_client):
    token = google_play.create_purchase(create_member())

    assert get_error(sync_play_token(member_client, token)) == (409, "purchase_owner_mismatch")


def create_resubscription(google_play, user):
    """Return the token of a purchase in the Play Store, after `user`'s subscription expired."""
    context = {"expiredExternalAccountIdentifiers": {"obfuscatedExternalAccountId": str(user.id)}}
    return google_play.create_purchase(None, outOfAppPurchaseContext=context)


def test_resubscription_grants_entitlement_to_previous_account(google_play, member, member_client):
    sync_play_token(member_client, create_resubscription(google_play, member))

    assert is_entitled(member_client)


def test_resubscription_of_another_account_is_rejected(google_play, member_client):
    token = create_resubscription(google_play, create_member())

    assert get_error(sync_play_token(member_client, token)) == (409, "purchase_owner_mismatch")


def test_purchase_is_acknowledged_once(google_play, member, member_client):
    token = google_play.create_purchase(member)

    sync_play_token(member_client, token)
    sync_play_token(member_client, token)

    assert google_play.acknowledged_tokens == [token]


def test_pending_purchase_is_not_acknowledged(google_play, member, member_client):
    token = google_play.create_purchase(member, state="PENDING", day_count=None)

    sync_play_token(member_client, token)

    assert google_play.acknowledged_tokens == []


def test_failed_acknowledgement_still_grants_entitlement(google_play, member, member_client):
    google_play.acknowledgement_status = 500

    assert sync_play_token(member_client, google_play.create_purchase(member)).json["active"]


def test_active_replacement_revokes_linked_purchase(google_play, member, member_client):
    linked_token = google_play.create_purchase(member)
    sync_play_token(member_client, linked_token)
    new_member = create_member()

    token = google_play.create_purchase(new_member, linkedPurchaseToken=linked_token)
    sync_play_token(create_client(new_member), token)

    assert not is_entitled(member_client)


def test_replaced_purchase_stays_revoked(google_play, member, member_client):
    linked_token = google_play.create_purchase(member, day_count=365)
    sync_play_token(member_client, linked_token)
    token = google_play.create_purchase(member, linkedPurchaseToken=linked_token)
    expected_entitlement = sync_play_token(member_client, token).json

    assert sync_play_token(member_client, linked_token).json == expected_entitlement


def test_pending_replacement_keeps_linked_purchase(google_play, member, member_client):
    linked_token = google_play.create_purchase(member)
    sync_play_token(member_client, linked_token)

    token = google_play.create_purchase(
        member, state="PENDING", day_count=None, linkedPurchaseToken=linked_token
    )
    sync_play_token(member_client, token)

    assert is_entitled(member_client)


@pytest.mark.parametrize("status", [403, 429, 503])
def test_outage_keeps_entitlement(google_play, member, member_client, status):
    token = google_play.create_purchase(member)
    sync_play_token(member_client, token)
    google_play.failure_status = status

    assert get_error(sync_play_token(member_client, token)) == (503, "store_unavailable")
    assert is_entitled(member_client)


def test_refused_service_account_is_an_outage(google_play, member, member_client):
    google_play.failure_status = 400

    response = sync_play_token(member_client, google_play.create_purchase(member))

    assert get_error(response) == (503, "store_unavailable")
