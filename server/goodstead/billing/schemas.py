from marshmallow import fields

from goodstead.schemas import ResponseSchema


class EntitlementSchema(ResponseSchema):
    active = fields.Boolean()
    product_id = fields.String(allow_none=True)
    expires_at = fields.AwareDateTime(allow_none=True)
