from goodstead.accounts.authentication import get_principal, require_role
from goodstead.accounts.models import Role
from goodstead.api import Blueprint
from goodstead.billing import purchases, service
from goodstead.billing.models import Store
from goodstead.billing.schemas import EntitlementSchema, PurchaseReceiptSchema
from goodstead.extensions import limiter

blueprint = Blueprint("billing", __name__)


@blueprint.get("/entitlement")
@require_role(Role.MEMBER)
@blueprint.response(200, EntitlementSchema)
def get_entitlement() -> service.EntitlementState:
    return service.get_entitlement(get_principal().user_id)


@blueprint.post("/entitlement/sync")
@require_role(Role.MEMBER)
@limiter.limit("30 per minute", key_func=lambda: str(get_principal().user_id))
@blueprint.arguments(PurchaseReceiptSchema)
@blueprint.response(200, EntitlementSchema)
def sync_entitlement(store: Store, receipt: str) -> service.EntitlementState:
    """Verify a purchase with its store, and grant the entitlement if it is active."""
    return purchases.sync_purchase(get_principal().user_id, store, receipt)
