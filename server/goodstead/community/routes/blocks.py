import uuid
from typing import Any

from goodstead.accounts.authentication import get_principal, require_role
from goodstead.accounts.models import Role
from goodstead.api import Blueprint
from goodstead.community import restrictions
from goodstead.community.schemas import AuthorListSchema

blueprint = Blueprint("blocks", __name__)


@blueprint.get("/blocks")
@require_role(Role.MEMBER)
@blueprint.response(200, AuthorListSchema)
def list_blocked_members() -> dict[str, Any]:
    return restrictions.list_blocked_members(get_principal().user_id)


@blueprint.put("/blocks/<uuid:member_id>")
@require_role(Role.MEMBER)
@blueprint.response(204)
def block_member(member_id: uuid.UUID) -> None:
    restrictions.block_member(get_principal().user_id, member_id)


@blueprint.delete("/blocks/<uuid:member_id>")
@require_role(Role.MEMBER)
@blueprint.response(204)
def unblock_member(member_id: uuid.UUID) -> None:
    restrictions.unblock_member(get_principal().user_id, member_id)
