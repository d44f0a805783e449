from marshmallow import fields, validate

from tenring.core.pagination import PageQuerySchema, PageSchema
from tenring.core.schemas import BaseSchema, Cents, Instant, Text
from tenring.payments.history import PaymentFilter
from tenring.payments.models import BalanceEntryKind, PaymentMethod, PaymentPurpose, PaymentStatus
from tenring.users.schemas import PersonSchema

MAX_INSTRUCTIONS_LENGTH = 500
MAX_NOTE_LENGTH = 200


class PaymentSettingsSchema(BaseSchema):
    is_manual_enabled = fields.Boolean(required=True)
    account_holder = Text(min_length=0, required=True)
    account_number = Text(min_length=0, required=True)
    bank_name = Text(min_length=0, required=True)
    instructions = Text(MAX_INSTRUCTIONS_LENGTH, min_length=0, required=True)


class PaymentSummarySchema(BaseSchema):
    """The payment as a booking, registration or order shows it."""

    id = fields.UUID(required=True)
    status = fields.Enum(PaymentStatus, by_value=True, required=True)
    method = fields.Enum(PaymentMethod, by_value=True, required=True)
    amount_cents = fields.Integer(required=True)
    is_refund_due = fields.Boolean(required=True)


class PaymentSchema(PaymentSummarySchema):
    created_at = Instant(required=True)
    purpose = fields.Enum(PaymentPurpose, by_value=True, required=True)
    reference_id = fields.UUID(required=True)
    tournament_id = fields.UUID(required=True, allow_none=True)
    title = fields.String(required=True)
    starts_at = Instant(required=True, allow_none=True)
    payer = fields.Nested(PersonSchema, required=True)


class PaymentPageSchema(PageSchema):
    items = fields.List(fields.Nested(PaymentSchema), required=True)


class PaymentDetailSchema(PaymentSchema):
    club_id = fields.UUID(required=True)
    currency = fields.String(required=True)
    provider_ref = fields.String(required=True)
    seller = fields.Nested(PersonSchema, required=True, allow_none=True)
    is_held_by_seller = fields.Boolean(required=True)
    created_by = fields.Nested(PersonSchema, required=True)
    captured_at = Instant(required=True, allow_none=True)
    captured_by = fields.Nested(PersonSchema, required=True, allow_none=True)
    voided_at = Instant(required=True, allow_none=True)
    refunded_at = Instant(required=True, allow_none=True)
    reversed_by = fields.Nested(PersonSchema, required=True, allow_none=True)
    refund_method = fields.Enum(
        PaymentMethod, by_value=True, attribute="expected_refund_method", required=True
    )
    repaid_at = Instant(required=True, allow_none=True)
    repaid_by = fields.Nested(PersonSchema, required=True, allow_none=True)
    settings = fields.Nested(PaymentSettingsSchema, required=True, allow_none=True)


class PaymentQuerySchema(PageQuerySchema):
    user_id = fields.UUID(load_default=None)
    state = fields.Enum(PaymentFilter, by_value=True, load_default=None)
    purpose = fields.Enum(PaymentPurpose, by_value=True, load_default=None)
    search = Text(min_length=0, load_default="")


class PaymentTotalsSchema(BaseSchema):
    due_count = fields.Integer(required=True)
    due_cents = fields.Integer(required=True)
    refund_due_count = fields.Integer(required=True)
    refund_due_cents = fields.Integer(required=True)
    balance_cents = fields.Integer(required=True)


class BalanceAccountSchema(BaseSchema):
    person = fields.Nested(PersonSchema, required=True)
    can_top_up = fields.Boolean(required=True)
    balance_cents = fields.Integer(required=True)
    open_payments = fields.List(fields.Nested(PaymentSchema), required=True)
    settings = fields.Nested(PaymentSettingsSchema, required=True)


class BalanceQuerySchema(PageQuerySchema):
    search = Text(min_length=0, load_default="")


class PersonBalanceSchema(PersonSchema):
    balance_cents = fields.Integer(required=True)


class PersonBalancePageSchema(PageSchema):
    items = fields.List(fields.Nested(PersonBalanceSchema), required=True)


class BalanceEntryCreateSchema(BaseSchema):
    id = fields.UUID(required=True)
    kind = fields.String(
        required=True,
        validate=validate.OneOf([BalanceEntryKind.TOP_UP.value, BalanceEntryKind.PAYOUT.value]),
    )
    amount_cents = Cents(1, required=True)
    note = Text(MAX_NOTE_LENGTH, min_length=0, load_default="")


class BalanceEntrySchema(BaseSchema):
    id = fields.UUID(required=True)
    created_at = Instant(required=True)
    kind = fields.Enum(BalanceEntryKind, by_value=True, required=True)
    amount_cents = fields.Integer(required=True)
    balance_cents = fields.Integer(required=True)
    note = fields.String(required=True)
    created_by = fields.Nested(PersonSchema, required=True, allow_none=True)
    payment = fields.Nested(PaymentSchema, required=True, allow_none=True)


class BalanceEntryPageSchema(PageSchema):
    items = fields.List(fields.Nested(BalanceEntrySchema), required=True)
