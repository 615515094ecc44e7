from typing import Any

from goodstead.accounts import passwords, rate_limits, reset_emails, service, tokens
from goodstead.accounts.authentication import get_principal, require_role
from goodstead.accounts.models import Role
from goodstead.accounts.schemas import (
    AuthSessionSchema,
    CredentialsSchema,
    PasswordResetSchema,
    RegistrationSchema,
    ResetCodeRequestSchema,
)
from goodstead.accounts.tasks import send_reset_codes
from goodstead.api import Blueprint
from goodstead.jobs import enqueue_after_commit

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/register")
@rate_limits.limit_registrations_per_ip_address
@blueprint.doc(security=[])
@blueprint.arguments(RegistrationSchema)
@blueprint.response(201, AuthSessionSchema)
def register_member(display_name: str, email: str, password: str, **_: Any) -> service.AuthSession:
    return service.register_member(display_name, email, password)


@blueprint.post("/auth/login")
@rate_limits.limit_failures_per_ip_address
@rate_limits.limit_failures_per_email
@blueprint.doc(security=[])
@blueprint.arguments(CredentialsSchema)
@blueprint.response(200, AuthSessionSchema)
def sign_in(email: str, password: str, cancel_deletion: bool = False) -> service.AuthSession:
    return service.sign_in(email, password, cancel_deletion)


@blueprint.post("/auth/refresh")
@require_role(*Role, token_type="refresh")
@blueprint.response(200, AuthSessionSchema)
def refresh_auth_session() -> service.AuthSession:
    return service.refresh_auth_session(get_principal())


@blueprint.post("/auth/logout")
@require_role(*Role, token_type="refresh")
@blueprint.response(204)
def sign_out() -> None:
    tokens.revoke_device(get_principal().device_id)


@blueprint.post("/auth/reset-code")
@rate_limits.limit_requests_per_ip_address
@rate_limits.limit_requests_per_email
@blueprint.doc(security=[])
@blueprint.arguments(ResetCodeRequestSchema)
@blueprint.response(204)
def request_reset_code(email: str) -> None:
    reset_emails.queue_reset_email(email)
    enqueue_after_commit(send_reset_codes)


@blueprint.post("/auth/reset-password")
@rate_limits.limit_failures_per_ip_address
@blueprint.doc(security=[])
@blueprint.arguments(PasswordResetSchema)
@blueprint.response(200, AuthSessionSchema)
def reset_password(
    email: str, code: str, password: str, cancel_deletion: bool = False
) -> service.AuthSession:
    return passwords.reset_password(email, code, password, cancel_deletion)
