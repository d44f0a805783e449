from marshmallow import fields

from tenring.core.schemas import BaseSchema
from tenring.payments.models import PaymentMethod, PaymentStatus


class PaymentSummarySchema(BaseSchema):
    """The payment as a booking, registration or order shows it."""

    id = fields.UUID(required=True)
    status = fields.Enum(PaymentStatus, by_value=True, required=True)
    method = fields.Enum(PaymentMethod, by_value=True, required=True)
    amount_cents = fields.Integer(required=True)
    is_refund_due = fields.Boolean(required=True)
