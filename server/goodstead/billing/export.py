import uuid
from typing import Any

from marshmallow import fields

from goodstead.billing.models import Entitlement
from goodstead.extensions import db
from goodstead.schemas import ResponseSchema


class ExportedEntitlementSchema(ResponseSchema):
    active = fields.Boolean()
    product_id = fields.String()
    expires_at = fields.AwareDateTime()


def export_billing_data(user_id: uuid.UUID) -> dict[str, Any]:
    entitlement = db.session.get(Entitlement, user_id)
    return {"entitlement": ExportedEntitlementSchema().dump(entitlement) if entitlement else None}
