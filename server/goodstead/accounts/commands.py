"""The `flask staff` and `flask members` commands."""

import click
from flask.cli import AppGroup
from marshmallow import ValidationError, fields
from sqlalchemy import select

from goodstead.accounts.deletion import delete_account
from goodstead.accounts.models import Role, User
from goodstead.accounts.schemas import DisplayName, EmailAddress, NewPassword
from goodstead.accounts.service import create_user
from goodstead.accounts.tokens import revoke_user_devices
from goodstead.clock import get_current_time
from goodstead.errors import ApiError
from goodstead.extensions import db
from goodstead.transactions import commit_transaction

STAFF_ROLES = [Role.COACH.value, Role.EDITOR.value]

staff_commands = AppGroup("staff", help="Manage coach and editor accounts.")
member_commands = AppGroup("members", help="Act on requests that members send by e-mail.")


def parse_parameter(name: str, field: fields.Field[str], value: str) -> str:
    try:
        return field.deserialize(value)
    except ValidationError as error:
        raise click.BadParameter(" ".join(error.messages), param_hint=name) from error


def get_user(email: str, roles: list[str]) -> User:
    email = parse_parameter("EMAIL", EmailAddress(), email)
    user = db.session.scalar(select(User).where(User.email == email, User.role.in_(roles)))
    if user is None:
        raise click.ClickException(f"no {' or '.join(roles)} has the e-mail address {email}")
    return user


@staff_commands.command("create")
@click.argument("email")
@click.option("--name", required=True, help="The name that members see.")
@click.option("--role", required=True, type=click.Choice(STAFF_ROLES))
@click.password_option(help="Prompted for if omitted.")
def create_staff_user(email: str, name: str, role: str, password: str) -> None:
    """Create a coach or an editor."""
    try:
        user = create_user(
            parse_parameter("--name", DisplayName(), name),
            parse_parameter("EMAIL", EmailAddress(), email),
            parse_parameter("--password", NewPassword(), password),
            Role(role),
        )
    except ApiError as error:
        raise click.ClickException(error.message) from error
    commit_transaction()
    click.echo(f"Created {user.role} {user.email}")


@staff_commands.command("deactivate")
@click.argument("email")
def deactivate_staff_user(email: str) -> None:
    """Sign a coach or an editor out everywhere, and refuse their sign-in."""
    user = get_user(email, STAFF_ROLES)
    user.deactivated_at = get_current_time()
    revoke_user_devices(user.id)
    commit_transaction()
    click.echo(f"Deactivated {user.role} {user.email}")


@staff_commands.command("reactivate")
@click.argument("email")
def reactivate_staff_user(email: str) -> None:
    """Let a deactivated coach or editor sign in again."""
    user = get_user(email, STAFF_ROLES)
    user.deactivated_at = None
    commit_transaction()
    click.echo(f"Reactivated {user.role} {user.email}")


@member_commands.command("delete")
@click.argument("email")
def delete_member(email: str) -> None:
    """Delete a member's account as the app does, with the same grace period."""
    user = get_user(email, [Role.MEMBER])
    delete_account(user.id)
    commit_transaction()
    click.echo(f"Scheduled the purge of member {user.email}")
