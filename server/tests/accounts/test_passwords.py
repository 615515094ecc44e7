from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from goodstead.accounts.models import PasswordReset
from goodstead.accounts.tasks import delete_expired_credentials
from goodstead.clock import get_current_time
from goodstead.extensions import db, limiter
from tests.accounts.api_calls import (
    NEW_PASSWORD,
    get_error,
    is_signed_in,
    receive_reset_code,
    request_reset_code,
    reset_password,
    sign_in,
)
from tests.client import create_client, run_concurrently
from tests.factories import PASSWORD

INVALID_CODE_ERROR = (422, "invalid_reset_code")
WRONG_CODE = "xxxxxx"


@pytest.fixture
def code(member, mailer):
    return receive_reset_code(member.email, mailer)


def send_wrong_codes(member, count):
    for _ in range(count):
        reset_password(member.email, WRONG_CODE)


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.put("/account/password", json=body)


def test_reset_replaces_password(member, code):
    reset_password(member.email, code)

    assert sign_in(member.email, NEW_PASSWORD).status_code == 200
    assert sign_in(member.email, PASSWORD).status_code == 401


def test_reset_signs_in_and_revokes_other_devices(member, member_client, code):
    response = reset_password(member.email, code)

    assert response.json["user"]["id"] == str(member.id)
    assert not is_signed_in(member_client)


def test_reset_code_request_answers_unknown_email_identically(member, mailer):
    responses = [request_reset_code(email) for email in (member.email, "nobody@example.com")]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2
    assert [email.recipient for email in mailer.emails] == [member.email]


def test_reset_answers_unknown_email_like_wrong_code(member, code):
    unknown_email_response = reset_password("nobody@example.com", code)

    assert unknown_email_response.json == reset_password(member.email, WRONG_CODE).json


def test_reset_code_works_once(member, code):
    reset_password(member.email, code)

    assert get_error(reset_password(member.email, code)) == INVALID_CODE_ERROR


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (16, 422)])
def test_reset_code_lasts_15_minutes(member, code, time_machine, minutes, expected_status):
    time_machine.move_to(get_current_time() + timedelta(minutes=minutes))

    assert reset_password(member.email, code).status_code == expected_status


def test_reset_code_is_invalid_after_password_change(member, member_client, code):
    change_password(member_client)

    assert get_error(reset_password(member.email, code)) == INVALID_CODE_ERROR


@pytest.mark.parametrize(("wrong_code_count", "expected_status"), [(9, 200), (10, 422)])
def test_reset_allows_ten_wrong_codes_without_redis(
    member, code, wrong_code_count, expected_status
):
    send_wrong_codes(member, wrong_code_count)
    limiter.reset()

    assert reset_password(member.email, code).status_code == expected_status


def test_new_reset_code_keeps_failure_count(member, code, mailer):
    send_wrong_codes(member, 9)
    new_code = receive_reset_code(member.email, mailer)
    send_wrong_codes(member, 1)

    assert get_error(reset_password(member.email, new_code)) == INVALID_CODE_ERROR


def test_concurrent_wrong_codes_are_each_counted(app, member, code):
    body = {"email": member.email, "code": WRONG_CODE, "password": NEW_PASSWORD}

    run_concurrently(
        *[partial(app.test_client().post, "/auth/reset-password", json=body) for _ in range(4)]
    )

    assert len(db.session.scalar(select(PasswordReset.failure_times))) == 4


def test_locked_out_user_is_told_by_email(member, code, mailer):
    send_wrong_codes(member, 10)

    request_reset_code(member.email)

    assert mailer.emails[-1].subject == "Goodstead password resets are paused"


def test_lockout_ends_after_24_hours(member, code, mailer, time_machine):
    send_wrong_codes(member, 10)
    time_machine.move_to(get_current_time() + timedelta(hours=24, minutes=1))

    response = reset_password(member.email, receive_reset_code(member.email, mailer))

    assert response.status_code == 200


@pytest.mark.parametrize(("hours", "is_kept"), [(24, True), (25, False)])
def test_cleanup_keeps_reset_while_failures_count(member, code, time_machine, hours, is_kept):
    time_machine.move_to(get_current_time() + timedelta(hours=hours))

    delete_expired_credentials()

    assert (db.session.get(PasswordReset, member.id) is not None) == is_kept


def test_reset_code_requests_are_limited_to_ten_per_email(app):
    statuses = [request_reset_code("nobody@example.com").status_code for _ in range(11)]

    assert statuses == [204] * 10 + [429]


def test_change_replaces_password(coach, coach_client):
    change_password(coach_client)

    assert sign_in(coach.email, NEW_PASSWORD).status_code == 200


def test_change_revokes_only_other_devices(member, member_client):
    other_client = create_client(member)

    change_password(member_client)

    assert (is_signed_in(member_client), is_signed_in(other_client)) == (True, False)


def test_change_requires_current_password(member_client):
    assert get_error(change_password(member_client, "wrong")) == (422, "incorrect_password")


def test_change_is_limited_after_ten_failures(member_client):
    for _ in range(10):
        change_password(member_client, "wrong")

    assert change_password(member_client).status_code == 429
