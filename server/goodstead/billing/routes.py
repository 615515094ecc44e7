from goodstead.accounts.authentication import get_principal, require_role
from goodstead.accounts.models import Role
from goodstead.api import Blueprint
from goodstead.billing import service
from goodstead.billing.schemas import EntitlementSchema

blueprint = Blueprint("billing", __name__)


@blueprint.get("/entitlement")
@require_role(Role.MEMBER)
@blueprint.response(200, EntitlementSchema)
def get_entitlement() -> service.EntitlementState:
    return service.get_entitlement(get_principal().user_id)
