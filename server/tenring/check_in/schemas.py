from marshmallow import fields

from tenring.check_in.desk import ArrivalFilter
from tenring.core.pagination import PageQuerySchema, PageSchema
from tenring.core.schemas import BaseSchema, CalendarDate, Instant, Text
from tenring.eligibility.gate import IneligibilityReasonSchema
from tenring.payments.schemas import PaymentSummarySchema
from tenring.users.schemas import PersonSchema


class DeskScopeSchema(BaseSchema):
    tournament_id = fields.UUID(load_default=None)


class DeskQuerySchema(DeskScopeSchema, PageQuerySchema):
    search = Text(min_length=0, load_default="")
    arrival = fields.Enum(ArrivalFilter, by_value=True, load_default=ArrivalFilter.ALL)


class CheckInCreateSchema(DeskScopeSchema):
    is_override = fields.Boolean(load_default=False)


class ClearanceBookingSchema(BaseSchema):
    id = fields.UUID(required=True)
    lane_name = fields.String(attribute="lane.name", required=True)
    start = Instant(required=True)
    end = Instant(required=True)


class ClearanceAssignmentSchema(BaseSchema):
    relay_number = fields.Integer(attribute="relay.number", required=True)
    start = Instant(attribute="relay.start", required=True)
    lane_name = fields.String(attribute="lane.name", required=True)


class ClearanceEntrySchema(BaseSchema):
    tournament_id = fields.UUID(attribute="registration.tournament_id", required=True)
    tournament_name = fields.String(attribute="registration.tournament.name", required=True)
    assignment = fields.Nested(ClearanceAssignmentSchema, required=True, allow_none=True)


class ClearancePaymentSchema(PaymentSummarySchema):
    title = fields.String(required=True)


class ClearanceSchema(BaseSchema):
    person = fields.Nested(PersonSchema, required=True)
    bookings = fields.Nested(ClearanceBookingSchema, many=True, required=True)
    entries = fields.Nested(
        ClearanceEntrySchema, many=True, attribute="published_entries", required=True
    )
    reasons = fields.Nested(IneligibilityReasonSchema, many=True, required=True)
    due_payments = fields.Nested(ClearancePaymentSchema, many=True, required=True)
    is_cleared = fields.Boolean(required=True)
    checked_in_at = Instant(
        attribute="check_in.created_at", dump_default=None, required=True, allow_none=True
    )


class DeskPageSchema(PageSchema):
    items = fields.Nested(ClearanceSchema, many=True, required=True)
    athlete_count = fields.Integer(required=True)
    checked_in_count = fields.Integer(required=True)


class RangePassQuerySchema(BaseSchema):
    user_id = fields.UUID(load_default=None)


class RangePassSchema(BaseSchema):
    clearance = fields.Nested(ClearanceSchema, required=True)
    url = fields.String(required=True)


class RangeLogFilterSchema(BaseSchema):
    from_date = CalendarDate(load_default=None)
    to_date = CalendarDate(load_default=None)


class RangeLogQuerySchema(RangeLogFilterSchema, PageQuerySchema):
    pass


class CheckInSchema(BaseSchema):
    id = fields.UUID(required=True)
    created_at = Instant(required=True)
    user = fields.Nested(PersonSchema, required=True)
    created_by = fields.Nested(PersonSchema, required=True)
    lane_names = fields.List(fields.String(), required=True)
    tournament_names = fields.List(fields.String(), required=True)
    is_override = fields.Boolean(required=True)


class CheckInPageSchema(PageSchema):
    items = fields.Nested(CheckInSchema, many=True, required=True)
