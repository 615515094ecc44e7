from typing import Any

from goodstead.accounts import profiles, service, tokens
from goodstead.accounts.authentication import get_principal, require_role
from goodstead.accounts.models import Profile, Role
from goodstead.accounts.schemas import (
    AuthSessionSchema,
    CredentialsSchema,
    ProfileInputSchema,
    ProfileSchema,
    RegistrationSchema,
)
from goodstead.api import Blueprint

blueprint = Blueprint("accounts", __name__)


@blueprint.post("/auth/register")
@blueprint.doc(security=[])
@blueprint.arguments(RegistrationSchema)
@blueprint.response(201, AuthSessionSchema)
def register_member(display_name: str, email: str, password: str, **_: Any) -> service.AuthSession:
    return service.register_member(display_name, email, password)


@blueprint.post("/auth/login")
@blueprint.doc(security=[])
@blueprint.arguments(CredentialsSchema)
@blueprint.response(200, AuthSessionSchema)
def sign_in(email: str, password: str) -> service.AuthSession:
    return service.sign_in(email, password)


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


@blueprint.get("/profile")
@require_role(Role.MEMBER)
@blueprint.response(200, ProfileSchema)
def get_profile() -> Profile:
    return profiles.get_profile(get_principal().user_id)


@blueprint.put("/profile")
@require_role(Role.MEMBER)
@blueprint.arguments(ProfileInputSchema)
@blueprint.response(200, ProfileSchema)
def save_profile(health_consent: bool, display_name: str | None = None, **answers: Any) -> Profile:
    return profiles.save_profile(get_principal().user_id, display_name, answers)
