from collections.abc import Iterable
from functools import lru_cache
from typing import Any

from marshmallow import fields, post_load, validate

from tenring.bookings.availability import GridReservation
from tenring.bookings.cancellation import CancellationOutcome
from tenring.bookings.listing import BookingScope
from tenring.bookings.models import BookingStatus, CancellationReason, ReservationKind
from tenring.bookings.reservations import BookingCancellationConsentSchema
from tenring.core.pagination import PageQuerySchema, PageSchema
from tenring.core.schemas import BaseSchema, CalendarDate, Instant, Text, format_instant
from tenring.eligibility.gate import IneligibilityReasonSchema
from tenring.lanes.schemas import LaneSummarySchema, TimeOfDay
from tenring.lanes.service import MAX_LANE_COUNT
from tenring.payments.schemas import PaymentSummarySchema
from tenring.users.schemas import PersonSchema

# The reservations of a day share a few dozen start and end times.
format_slot_boundary = lru_cache(maxsize=1024)(format_instant)


class TimePeriodSchema(BaseSchema):
    start = Instant(required=True)
    end = Instant(required=True)


class BookingCreateSchema(TimePeriodSchema):
    id = fields.UUID(required=True)
    lane_id = fields.UUID(required=True)
    user_id = fields.UUID(load_default=None)


class BookingSchema(TimePeriodSchema):
    id = fields.UUID(required=True)
    club_id = fields.UUID(required=True)
    lane = fields.Nested(LaneSummarySchema, required=True)
    user = fields.Nested(PersonSchema, required=True)
    status = fields.Enum(BookingStatus, by_value=True, attribute="current_status", required=True)
    cancellation_reason = fields.Enum(
        CancellationReason,
        by_value=True,
        attribute="current_cancellation_reason",
        required=True,
        allow_none=True,
    )
    price_cents = fields.Integer(required=True)
    refund_deadline = Instant(required=True)
    hold_expires_at = Instant(required=True, allow_none=True)
    payment = fields.Nested(PaymentSummarySchema, required=True, allow_none=True)


class BookingListQuerySchema(PageQuerySchema):
    scope = fields.Enum(BookingScope, by_value=True, load_default=BookingScope.UPCOMING)


class BookingPageSchema(PageSchema):
    items = fields.List(fields.Nested(BookingSchema), required=True)


class BookingCancellationTermsSchema(BaseSchema):
    """`outcome` is null if the caller cannot cancel the booking."""

    outcome = fields.Enum(CancellationOutcome, by_value=True, required=True, allow_none=True)


class BookingNoShowSchema(BaseSchema):
    is_no_show = fields.Boolean(required=True)


class BookingReminderSchema(TimePeriodSchema):
    id = fields.UUID(required=True)
    club_id = fields.UUID(required=True)
    club_name = fields.String(attribute="club.name", required=True)
    timezone = fields.String(attribute="club.timezone", required=True)
    lane_name = fields.String(attribute="lane.name", required=True)
    user = fields.Nested(PersonSchema, required=True)


class RangeDayQuerySchema(BaseSchema):
    date = CalendarDate(required=True)


class AvailabilityQuerySchema(RangeDayQuerySchema):
    user_id = fields.UUID(load_default=None)


class BookableSlotSchema(TimePeriodSchema):
    bookable_until = Instant(required=True)


class GridReservationSchema(TimePeriodSchema):
    kind = fields.Enum(ReservationKind, by_value=True, required=True)
    title = fields.String(required=True, allow_none=True)
    is_own = fields.Boolean(required=True)
    booking_id = fields.UUID(required=True, allow_none=True)

    def dump(self, obj: Iterable[GridReservation], *, many: bool | None = True) -> Any:
        """Dumping hundreds of reservations field by field would take a quarter of the request."""
        return [
            {
                "start": format_slot_boundary(start),
                "end": format_slot_boundary(end),
                "kind": kind,
                "title": title,
                "isOwn": booking_id is not None,
                "bookingId": booking_id,
            }
            for start, end, kind, title, booking_id in obj
        ]


class GridLaneSchema(BaseSchema):
    id = fields.UUID(attribute="lane.id", required=True)
    name = fields.String(attribute="lane.name", required=True)
    distance_meters = fields.Integer(
        attribute="lane.distance_meters", required=True, allow_none=True
    )


class LaneAvailabilitySchema(GridLaneSchema):
    fee_cents = fields.Integer(attribute="lane.fee_cents", required=True)
    ineligibility_reasons = fields.Nested(IneligibilityReasonSchema, many=True, required=True)
    reservations = fields.Nested(GridReservationSchema, many=True, required=True)


class AvailabilitySchema(BaseSchema):
    slots = fields.Nested(BookableSlotSchema, many=True, required=True)
    lanes = fields.Nested(LaneAvailabilitySchema, many=True, required=True)
    open_weekdays = fields.List(fields.Integer(), required=True)
    last_bookable_date = fields.Date(required=True)


class RangeDayEntrySchema(TimePeriodSchema):
    kind = fields.Enum(ReservationKind, by_value=True, required=True)
    owner_id = fields.UUID(required=True)
    title = fields.String(required=True)
    booking_status = fields.Enum(BookingStatus, by_value=True, required=True, allow_none=True)
    is_payment_due = fields.Boolean(required=True)


class RangeDayLaneSchema(GridLaneSchema):
    is_active = fields.Boolean(attribute="lane.is_active", required=True)
    entries = fields.Nested(RangeDayEntrySchema, many=True, required=True)


class RangeDaySlotSchema(TimePeriodSchema):
    is_bookable = fields.Boolean(required=True)


class RangeDaySchema(BaseSchema):
    slots = fields.Nested(RangeDaySlotSchema, many=True, required=True)
    lanes = fields.Nested(RangeDayLaneSchema, many=True, required=True)
    booking_count = fields.Integer(required=True)
    no_show_count = fields.Integer(required=True)
    occupancy = fields.Float(required=True)


class LaneBlockCreateSchema(BookingCancellationConsentSchema):
    title = Text(required=True)
    lane_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(1, MAX_LANE_COUNT)
    )
    is_weekly = fields.Boolean(load_default=False)
    first_date = CalendarDate(required=True)
    last_date = CalendarDate(load_default=None)
    starts_at = TimeOfDay(required=True)
    ends_at = TimeOfDay(required=True)

    @post_load
    def set_default_last_date(self, values: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        """Without `lastDate`, a one-off block lasts one day and a weekly block does not end."""
        if values["is_weekly"] or values["last_date"]:
            return values
        return values | {"last_date": values["first_date"]}


class LaneBlockSchema(BaseSchema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)
    lanes = fields.Nested(LaneSummarySchema, many=True, required=True)
    is_weekly = fields.Boolean(required=True)
    first_date = fields.Date(required=True)
    last_date = fields.Date(required=True, allow_none=True)
    starts_at = TimeOfDay(required=True)
    ends_at = TimeOfDay(required=True)


class LaneBlockDeleteQuerySchema(BaseSchema):
    date = CalendarDate(load_default=None)
