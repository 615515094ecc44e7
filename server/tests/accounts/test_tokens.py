from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select

from goodstead.accounts import tokens
from goodstead.accounts.models import RefreshToken
from goodstead.accounts.tasks import delete_expired_credentials
from goodstead.clock import get_current_time
from goodstead.extensions import db
from tests.accounts.api_calls import get_error, is_signed_in, post_with_token, sign_in

pytestmark = pytest.mark.usefixtures("_freeze_time")


@pytest.fixture
def _freeze_time(time_machine):
    time_machine.move_to(get_current_time())


@pytest.fixture
def auth_session(member):
    return sign_in(member.email).json


def get_profile(client, token):
    return client.get("/profile", headers={"Authorization": f"Bearer {token}"})


def test_refresh_returns_working_access_token(anonymous_client, auth_session):
    access_token = post_with_token("/auth/refresh", auth_session["refreshToken"]).json[
        "accessToken"
    ]

    assert get_profile(anonymous_client, access_token).status_code == 200


def test_refresh_can_be_repeated_after_lost_response(auth_session):
    post_with_token("/auth/refresh", auth_session["refreshToken"])

    assert post_with_token("/auth/refresh", auth_session["refreshToken"]).status_code == 200


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (16, 401)])
def test_access_token_lasts_15_minutes(
    anonymous_client, auth_session, time_machine, minutes, expected_status
):
    time_machine.shift(timedelta(minutes=minutes))

    assert get_profile(anonymous_client, auth_session["accessToken"]).status_code == expected_status


@pytest.mark.parametrize(("days", "expected_status"), [(89, 200), (91, 401)])
def test_refresh_token_lasts_90_days_from_last_use(
    auth_session, time_machine, days, expected_status
):
    time_machine.shift(timedelta(days=80))
    token = post_with_token("/auth/refresh", auth_session["refreshToken"]).json["refreshToken"]

    time_machine.shift(timedelta(days=days))

    assert post_with_token("/auth/refresh", token).status_code == expected_status


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer garbage", "Bearer a.b.c", "Basic YTpi"])
def test_malformed_authorization_header_is_401(anonymous_client, header):
    response = anonymous_client.get("/profile", headers={"Authorization": header})

    assert get_error(response) == (401, "invalid_token")


def test_token_signed_with_another_key_is_401(anonymous_client, auth_session):
    claims = jwt.decode(auth_session["accessToken"], options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"), "HS256")

    assert get_error(get_profile(anonymous_client, token)) == (401, "invalid_token")


def test_refresh_token_is_not_an_access_token(anonymous_client, auth_session):
    assert get_profile(anonymous_client, auth_session["refreshToken"]).status_code == 401


def test_access_token_is_not_a_refresh_token(auth_session):
    assert post_with_token("/auth/refresh", auth_session["accessToken"]).status_code == 401


def test_sign_out_revokes_both_tokens(anonymous_client, auth_session):
    post_with_token("/auth/logout", auth_session["refreshToken"])

    assert get_profile(anonymous_client, auth_session["accessToken"]).status_code == 401
    assert post_with_token("/auth/refresh", auth_session["refreshToken"]).status_code == 401


def test_sign_out_keeps_other_devices(member_client, auth_session):
    post_with_token("/auth/logout", auth_session["refreshToken"])

    assert is_signed_in(member_client)


def test_revoking_devices_disconnects_their_sockets(member, auth_session, monkeypatch):
    expected_ids = db.session.scalars(select(RefreshToken.id)).all()
    disconnected_ids = []
    monkeypatch.setattr(tokens, "disconnect_devices", disconnected_ids.extend)

    tokens.revoke_user_devices(member.id)

    assert disconnected_ids == expected_ids


def test_cleanup_deletes_only_devices_unused_for_90_days(member, coach, time_machine):
    sign_in(member.email)
    time_machine.shift(timedelta(days=2))
    sign_in(coach.email)
    time_machine.shift(timedelta(days=89))

    delete_expired_credentials()

    assert db.session.scalars(select(RefreshToken.user_id)).all() == [coach.id]
