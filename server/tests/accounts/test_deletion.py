from datetime import timedelta

import pytest
from sqlalchemy import select

from goodstead.accounts.models import User
from goodstead.accounts.tasks import purge_deleted_accounts
from goodstead.clock import get_current_time
from goodstead.extensions import db
from goodstead.jobs import TASK_SCHEDULES
from tests.accounts.api_calls import (
    get_error,
    is_signed_in,
    receive_reset_code,
    reset_password,
    sign_in,
)
from tests.client import create_client
from tests.factories import UserFactory


@pytest.fixture
def deleted_member(member, member_client):
    member_client.delete("/account")
    return member


def test_delete_revokes_every_device(member, member_client):
    other_client = create_client(member)

    member_client.delete("/account")

    assert (is_signed_in(member_client), is_signed_in(other_client)) == (False, False)


def test_staff_cannot_delete_their_account(coach_client):
    assert coach_client.delete("/account").status_code == 403


def test_sign_in_reports_pending_deletion(deleted_member):
    assert get_error(sign_in(deleted_member.email)) == (409, "deletion_pending")


def test_wrong_password_neither_reveals_nor_cancels_deletion(deleted_member):
    response = sign_in(deleted_member.email, "wrong", cancelDeletion=True)

    assert get_error(response) == (401, "invalid_credentials")
    assert deleted_member.deleted_at is not None


def test_sign_in_cancels_deletion_on_request(deleted_member):
    response = sign_in(deleted_member.email, cancelDeletion=True)

    assert (response.status_code, deleted_member.deleted_at) == (200, None)


def test_reset_code_survives_the_offer_to_cancel_deletion(deleted_member, mailer):
    code = receive_reset_code(deleted_member.email, mailer)

    responses = [
        reset_password(deleted_member.email, code, cancelDeletion=cancel_deletion)
        for cancel_deletion in (False, True)
    ]

    assert [response.status_code for response in responses] == [409, 200]


def test_deletion_cannot_be_cancelled_after_30_days(deleted_member, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=30))

    assert sign_in(deleted_member.email, cancelDeletion=True).status_code == 401


def test_purge_erases_only_users_deleted_30_days_ago(member):
    recent_user, *_ = [
        UserFactory(deleted_at=get_current_time() - timedelta(days=days)) for days in (29, 30, 45)
    ]

    purge_deleted_accounts()

    assert set(db.session.scalars(select(User.id))) == {member.id, recent_user.id}


def test_purge_is_scheduled():
    assert purge_deleted_accounts.name in TASK_SCHEDULES
