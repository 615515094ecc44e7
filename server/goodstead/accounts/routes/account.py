from flask import Response

from goodstead.accounts import deletion, export, passwords, rate_limits, service
from goodstead.accounts.authentication import get_principal, require_role
from goodstead.accounts.models import Role
from goodstead.accounts.schemas import AccountChangesSchema, PasswordChangeSchema, UserSchema
from goodstead.api import Blueprint

blueprint = Blueprint("account", __name__)


@blueprint.patch("/account")
@require_role(*Role)
@blueprint.arguments(AccountChangesSchema)
@blueprint.response(200, UserSchema)
def rename_user(display_name: str) -> service.UserSummary:
    return service.rename_user(get_principal().user_id, display_name)


@blueprint.put("/account/password")
@require_role(*Role)
@rate_limits.limit_failures_per_user
@blueprint.arguments(PasswordChangeSchema)
@blueprint.response(204)
def change_password(current_password: str, new_password: str) -> None:
    passwords.change_password(get_principal(), current_password, new_password)


@blueprint.get("/account/export")
@require_role(Role.MEMBER)
@blueprint.response(200, description="A JSON object with one key for each kind of data.")
def export_member_data() -> Response:
    return Response(export.export_member_data(get_principal().user_id), mimetype="application/json")


@blueprint.delete("/account")
@require_role(Role.MEMBER)
@blueprint.response(204)
def delete_account() -> None:
    deletion.delete_account(get_principal().user_id)
