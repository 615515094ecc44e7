from marshmallow import fields

from goodstead.billing.models import Store
from goodstead.schemas import RequestSchema, ResponseSchema, Text

# A signed transaction with its three certificates has about 6,000 characters.
MAX_RECEIPT_LENGTH = 20_000


class EntitlementSchema(ResponseSchema):
    active = fields.Boolean()
    product_id = fields.String(allow_none=True)
    expires_at = fields.AwareDateTime(allow_none=True)
    store = fields.Enum(Store, by_value=True, allow_none=True)
    will_renew = fields.Boolean()


class PurchaseReceiptSchema(RequestSchema):
    store = fields.Enum(Store, by_value=True, required=True)
    receipt = Text(max_length=MAX_RECEIPT_LENGTH, required=True)
