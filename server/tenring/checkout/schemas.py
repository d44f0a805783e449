from marshmallow import fields

from tenring.core.schemas import BaseSchema, Instant
from tenring.payments.models import PaymentMethod, PaymentPurpose
from tenring.payments.purchase import PurchaseState
from tenring.payments.schemas import PaymentDetailSchema
from tenring.users.schemas import PersonSchema


class PurchaseReferenceSchema(BaseSchema):
    purpose = fields.Enum(PaymentPurpose, by_value=True, required=True)
    reference_id = fields.UUID(required=True)


class PaymentCreateSchema(PurchaseReferenceSchema):
    id = fields.UUID(required=True)
    method = fields.Enum(PaymentMethod, by_value=True, required=True)


class PurchaseLineSchema(BaseSchema):
    title = fields.String(required=True)
    quantity = fields.Integer(required=True)
    price_cents = fields.Integer(required=True)


class PurchaseSchema(PurchaseReferenceSchema):
    title = fields.String(required=True)
    amount_cents = fields.Integer(required=True)
    state = fields.Enum(PurchaseState, by_value=True, required=True)
    expires_at = Instant(required=True, allow_none=True)
    starts_at = Instant(required=True, allow_none=True)
    ends_at = Instant(required=True, allow_none=True)
    start_date = fields.Date(required=True, allow_none=True)
    tournament_id = fields.UUID(required=True, allow_none=True)
    lines = fields.List(fields.Nested(PurchaseLineSchema), required=True)


class CheckoutSchema(BaseSchema):
    purchase = fields.Nested(PurchaseSchema, required=True)
    payer = fields.Nested(PersonSchema, required=True)
    balance_cents = fields.Integer(required=True)
    methods = fields.List(fields.Enum(PaymentMethod, by_value=True), required=True)
    payment = fields.Nested(PaymentDetailSchema, required=True, allow_none=True)
