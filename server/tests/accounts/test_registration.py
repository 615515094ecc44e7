import pytest

from goodstead.accounts import service
from tests.accounts.api_calls import sign_in
from tests.client import run_concurrently

REGISTRATION = {
    "displayName": "Ann Lee",
    "email": "ann@example.com",
    "password": "long enough",
    "termsAccepted": True,
}


def register(client, **overrides):
    return client.post("/auth/register", json=REGISTRATION | overrides)


def test_register_creates_member_without_profile(anonymous_client):
    user = register(anonymous_client).json["user"]

    assert (user["role"], user["hasProfile"]) == ("member", False)


def test_register_rejects_email_that_differs_only_in_case_and_whitespace(anonymous_client):
    register(anonymous_client, email="Ann@Example.com ")

    response = register(anonymous_client, email="ann@example.com")

    assert (response.status_code, response.json["code"]) == (409, "email_taken")


def test_concurrent_registrations_create_one_account(app):
    responses = run_concurrently(
        lambda: register(app.test_client(), email="Ann@Example.com "),
        lambda: register(app.test_client(), email="ann@example.com"),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("displayName", " A "),
        ("displayName", "Ann\x00"),
        ("email", "ann@example"),
        ("password", "7 chars"),
        ("termsAccepted", False),
        ("role", "coach"),
    ],
)
def test_register_names_invalid_field(anonymous_client, field_name, value):
    response = register(anonymous_client, **{field_name: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_name])


@pytest.fixture
def registration_statuses(anonymous_client, monkeypatch):
    """Register 100 members from one IP address, without the cost of hashing their passwords."""
    monkeypatch.setattr(service, "generate_password_hash", lambda _: service.DUMMY_PASSWORD_HASH)
    return [
        register(anonymous_client, email=f"member{index}@example.com").status_code
        for index in range(100)
    ]


def test_register_is_limited_after_100_from_one_ip_address(anonymous_client, registration_statuses):
    response = register(anonymous_client)

    assert set(registration_statuses) == {201}
    assert (response.status_code, response.json["code"]) == (429, "too_many_requests")
    assert "100 per hour" in response.json["message"]


@pytest.mark.usefixtures("registration_statuses")
def test_registration_limit_does_not_affect_other_ip_address(anonymous_client):
    anonymous_client.environ_base["REMOTE_ADDR"] = "192.0.2.1"

    assert register(anonymous_client).status_code == 201


@pytest.mark.usefixtures("registration_statuses")
def test_registration_limit_does_not_affect_sign_in(member):
    assert sign_in(member.email).status_code == 200
