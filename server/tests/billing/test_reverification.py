from datetime import timedelta

import pytest

from goodstead.billing.service import has_active_entitlement
from goodstead.billing.tasks import verify_due_purchases
from goodstead.clock import get_current_time
from goodstead.extensions import db
from tests.billing.api_calls import sync_play_token, sync_receipt
from tests.billing.store_servers import add_days
from tests.factories import create_member


@pytest.fixture
def token(google_play, member, member_client):
    """A recorded Play purchase that expires in 30 days."""
    token = google_play.create_purchase(member)
    sync_play_token(member_client, token)
    return token


@pytest.fixture
def transaction(app_store, member, member_client):
    transaction = app_store.create_transaction(member)
    sync_receipt(member_client, "app_store", app_store.leaf.sign_payload(transaction))
    return transaction


@pytest.fixture
def run_task_after(time_machine):
    def run_task_after(**duration):
        time_machine.move_to(get_current_time() + timedelta(**duration))
        verify_due_purchases()

    return run_task_after


def test_purchase_is_not_verified_twice_in_a_day(google_play, token, run_task_after):
    google_play.request_count = 0

    run_task_after(hours=23)

    assert google_play.request_count == 0


def test_play_refund_is_found_after_a_day(google_play, member, token, run_task_after):
    google_play.set_state(token, "EXPIRED", 0)

    run_task_after(hours=24)

    assert not has_active_entitlement(member.id)


def test_app_store_refund_is_found_after_a_day(app_store, member, transaction, run_task_after):
    app_store.set_status(transaction, 5)

    run_task_after(hours=24)

    assert not has_active_entitlement(member.id)


def test_renewal_is_found_at_the_expiry(google_play, member, token, run_task_after):
    run_task_after(days=29, hours=23)
    google_play.set_state(token, "ACTIVE", 30)

    run_task_after(hours=1)

    assert has_active_entitlement(member.id)


def test_late_renewal_is_found_within_minutes(google_play, member, token, run_task_after):
    run_task_after(days=30)
    assert not has_active_entitlement(member.id)
    google_play.set_state(token, "ACTIVE", 30)

    run_task_after(minutes=3)

    assert has_active_entitlement(member.id)


def test_verification_ends_60_days_after_the_expiry(google_play, token, run_task_after):
    run_task_after(days=91)
    google_play.request_count = 0

    run_task_after(days=2)

    assert google_play.request_count == 0


def test_resumption_is_found_after_a_pause_of_90_days(
    google_play, member, member_client, run_task_after
):
    context = {"autoResumeTime": add_days(90).isoformat()}
    token = google_play.create_purchase(
        member, state="PAUSED", day_count=0, pausedStateContext=context
    )
    sync_play_token(member_client, token)
    run_task_after(days=89)
    google_play.set_state(token, "ACTIVE", 31)

    run_task_after(days=1)

    assert has_active_entitlement(member.id)


@pytest.mark.parametrize("status", [404, 503])
def test_store_error_keeps_entitlement(app_store, member, transaction, run_task_after, status):
    app_store.failure_status = status

    run_task_after(days=1)

    assert has_active_entitlement(member.id)


def test_rejected_token_keeps_entitlement(google_play, member, token, run_task_after):
    del google_play.purchases[token]

    run_task_after(days=1)

    assert has_active_entitlement(member.id)


def test_verification_is_retried_after_an_outage(app_store, member, transaction, run_task_after):
    app_store.failure_status = 503
    run_task_after(days=1)
    app_store.failure_status = None
    app_store.set_status(transaction, 5)

    run_task_after(minutes=10)

    assert not has_active_entitlement(member.id)


def test_outage_of_one_store_does_not_stop_the_other(
    app_store, google_play, transaction, token, run_task_after
):
    app_store.failure_status = 503
    google_play.request_count = 0

    run_task_after(days=1)

    assert google_play.request_count > 0


def test_failed_acknowledgement_is_retried(google_play, token, run_task_after):
    google_play.acknowledged_tokens.clear()

    run_task_after(days=1)

    assert google_play.acknowledged_tokens == [token]


def test_subscription_bought_for_another_account_stops_granting(
    app_store, member, transaction, run_task_after
):
    app_store.set_status({**transaction, "appAccountToken": str(create_member().id)}, 1)

    run_task_after(days=1)

    assert not has_active_entitlement(member.id)


def test_no_connection_is_held_during_store_calls(google_play, token, run_task_after):
    # Release the connection that the fixtures used.
    db.session.commit()
    pool, connection_counts = db.engine.pool, set()
    google_play.on_request = lambda: connection_counts.add(pool.checkedout())

    run_task_after(days=1)

    assert connection_counts == {0}
