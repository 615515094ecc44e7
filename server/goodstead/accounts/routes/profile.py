from typing import Any

from goodstead.accounts import profiles
from goodstead.accounts.authentication import get_principal, require_role
from goodstead.accounts.models import Profile, Role
from goodstead.accounts.schemas import ProfileChangesSchema, ProfileInputSchema, ProfileSchema
from goodstead.api import Blueprint

blueprint = Blueprint("profile", __name__)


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


@blueprint.patch("/profile")
@require_role(Role.MEMBER)
@blueprint.arguments(ProfileChangesSchema)
@blueprint.response(200, ProfileSchema)
def update_profile(**changes: Any) -> Profile:
    return profiles.update_profile(get_principal().user_id, changes)
