from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from tenring.bookings.reservations import BookingCancellationConsentSchema
from tenring.core.schemas import BaseSchema, BoundedInteger, Instant
from tenring.lanes.periods import Period
from tenring.lanes.service import MAX_LANE_COUNT

MAX_WINDOW_COUNT = 60
MIN_RELAY_MINUTES = 10
MAX_RELAY_MINUTES = 480
MAX_CHANGEOVER_MINUTES = 240


class ScheduleWindowSchema(BaseSchema):
    start = Instant(required=True)
    end = Instant(required=True)

    @validates_schema
    def validate_order(self, values: dict[str, Any], **kwargs: Any) -> None:
        if values["end"] <= values["start"]:
            raise ValidationError("Must be after start.", "end")

    @post_load
    def build_period(self, values: dict[str, Any], **kwargs: Any) -> Period:
        return Period(**values)


class ScheduleRequestSchema(BookingCancellationConsentSchema):
    lane_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(1, MAX_LANE_COUNT)
    )
    windows = fields.List(
        fields.Nested(ScheduleWindowSchema),
        required=True,
        validate=validate.Length(1, MAX_WINDOW_COUNT),
    )
    duration_minutes = BoundedInteger(MIN_RELAY_MINUTES, MAX_RELAY_MINUTES, required=True)
    changeover_minutes = BoundedInteger(0, MAX_CHANGEOVER_MINUTES, load_default=0)
    keep_existing = fields.Boolean(load_default=False)


class ScheduleMoveSchema(BaseSchema):
    registration_id = fields.UUID(required=True)
    assignment_id = fields.UUID(required=True)


class ScheduledEntrySchema(BaseSchema):
    id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    name = fields.String(required=True)
    start_number = fields.Integer(required=True)
    division = fields.String(required=True, allow_none=True)
    home_club = fields.String(required=True)


class RelayAssignmentSchema(BaseSchema):
    id = fields.UUID(required=True)
    lane_id = fields.UUID(required=True)
    lane_name = fields.String(required=True)
    entry = fields.Nested(ScheduledEntrySchema, required=True, allow_none=True)


class RelaySchema(BaseSchema):
    id = fields.UUID(required=True)
    number = fields.Integer(required=True)
    start = Instant(required=True)
    end = Instant(required=True)
    assignments = fields.List(fields.Nested(RelayAssignmentSchema), required=True)


class TournamentScheduleSchema(BaseSchema):
    is_published = fields.Boolean(required=True)
    relays = fields.List(fields.Nested(RelaySchema), required=True)
    unassigned_entries = fields.List(fields.Nested(ScheduledEntrySchema), required=True)
