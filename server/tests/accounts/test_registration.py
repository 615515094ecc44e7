import pytest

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
