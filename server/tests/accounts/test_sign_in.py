from unittest.mock import Mock

from goodstead.accounts import service
from tests.accounts.api_calls import get_error, sign_in
from tests.factories import PASSWORD


def test_sign_in_returns_user_with_profile_and_thread(member):
    user = sign_in(member.email).json["user"]

    assert (user["id"], user["hasProfile"]) == (str(member.id), True)
    assert user["threadId"] is not None


def test_sign_in_ignores_email_case_and_whitespace(member):
    assert sign_in(f" {member.email.upper()} ").status_code == 200


def test_sign_in_does_not_trim_password(member):
    assert get_error(sign_in(member.email, f"{PASSWORD} ")) == (401, "invalid_credentials")


def test_sign_in_answers_unknown_email_like_wrong_password(member):
    assert sign_in("nobody@example.com").json == sign_in(member.email, "wrong").json


def test_sign_in_hashes_password_for_unknown_email(app, monkeypatch):
    check_password_hash = Mock(wraps=service.check_password_hash)
    monkeypatch.setattr(service, "check_password_hash", check_password_hash)

    sign_in("nobody@example.com")

    check_password_hash.assert_called_once()


def test_sign_in_is_limited_after_ten_failures_for_any_spelling_of_email(member):
    statuses = {sign_in(member.email.upper(), "wrong").status_code for _ in range(10)}

    response = sign_in(member.email)

    assert statuses == {401}
    assert get_error(response) == (429, "too_many_requests")
    assert "10 per 15 minutes" in response.json["message"]


def test_sign_in_limit_leaves_other_emails_alone(member, coach):
    for _ in range(11):
        sign_in(member.email, "wrong")

    assert sign_in(coach.email).status_code == 200


def test_sign_in_limit_does_not_count_successes(member):
    assert {sign_in(member.email).status_code for _ in range(11)} == {200}


def test_sign_in_is_limited_after_100_failures_from_one_ip_address(member, monkeypatch):
    monkeypatch.setattr(service, "DUMMY_PASSWORD_HASH", member.password_hash)
    for index in range(100):
        sign_in(f"nobody{index}@example.com")

    assert sign_in(member.email).status_code == 429


def test_sign_in_rejects_body_that_is_not_an_object(anonymous_client):
    assert anonymous_client.post("/auth/login", json=["ann@example.com"]).status_code == 422
