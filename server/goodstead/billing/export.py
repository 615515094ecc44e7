import uuid
from typing import Any

from marshmallow import fields
from sqlalchemy import select

from goodstead.billing.models import Entitlement, Purchase
from goodstead.extensions import db
from goodstead.schemas import ResponseSchema


class ExportedEntitlementSchema(ResponseSchema):
    active = fields.Boolean()
    product_id = fields.String()
    expires_at = fields.AwareDateTime()


class ExportedPurchaseSchema(ExportedEntitlementSchema):
    store = fields.String()
    reference = fields.String()
    will_renew = fields.Boolean()


def export_billing_data(user_id: uuid.UUID) -> dict[str, Any]:
    entitlement = db.session.get(Entitlement, user_id)
    purchases = db.session.scalars(
        select(Purchase).filter_by(user_id=user_id).order_by(Purchase.expires_at)
    ).all()
    return {
        "entitlement": ExportedEntitlementSchema().dump(entitlement) if entitlement else None,
        "purchases": ExportedPurchaseSchema(many=True).dump(purchases),
    }
