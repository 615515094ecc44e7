import pytest

from tests.accounts.api_calls import get_error, is_signed_in, sign_in
from tests.factories import PASSWORD


@pytest.fixture
def run_command(app):
    return lambda *args, **kwargs: app.test_cli_runner().invoke(args=args, **kwargs)


def create_staff_user(run_command, email="Sam@Example.com", role="coach", password=PASSWORD):
    arguments = ["staff", "create", email, "--name", "Sam Reid", "--role", role]
    return run_command(*arguments, input=f"{password}\n{password}\n")


@pytest.mark.parametrize("role", ["coach", "editor"])
def test_created_staff_user_can_sign_in(run_command, role):
    create_staff_user(run_command, role=role)

    assert sign_in("sam@example.com").json["user"]["role"] == role


@pytest.mark.parametrize(
    ("overrides", "expected_text"),
    [
        ({"email": "sam"}, "EMAIL"),
        ({"role": "member"}, "--role"),
        ({"password": "a"}, "--password"),
    ],
)
def test_create_names_invalid_parameter(run_command, overrides, expected_text):
    result = create_staff_user(run_command, **overrides)

    assert result.exit_code == 2
    assert expected_text in result.stderr.splitlines()[-1]


def test_create_refuses_registered_email(run_command, member):
    assert "already registered" in create_staff_user(run_command, email=member.email).stderr


def test_deactivate_revokes_devices_and_refuses_sign_in(run_command, coach, coach_client):
    run_command("staff", "deactivate", coach.email)

    assert not is_signed_in(coach_client)
    assert get_error(sign_in(coach.email)) == (401, "invalid_credentials")


def test_deactivate_refuses_member(run_command, member):
    assert "no coach or editor" in run_command("staff", "deactivate", member.email).stderr


def test_reactivate_allows_sign_in(run_command, coach):
    run_command("staff", "deactivate", coach.email)

    run_command("staff", "reactivate", coach.email)

    assert sign_in(coach.email).status_code == 200


def test_members_delete_starts_grace_period(run_command, member):
    run_command("members", "delete", member.email)

    assert get_error(sign_in(member.email)) == (409, "deletion_pending")
