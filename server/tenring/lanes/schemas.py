import re
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from tenring.core.schemas import BaseSchema, BoundedInteger, Cents, Text
from tenring.disciplines.catalog import DisciplineKey
from tenring.lanes.models import SLOT_MINUTES, LaneRuleKind
from tenring.lanes.policy import MAX_HORIZON_DAYS
from tenring.lanes.service import MAX_LANE_COUNT

MAX_RULE_COUNT = 20
MAX_OPENING_PERIOD_COUNT = 7 * 8
MAX_BOOKING_LIMIT = 100
MAX_REFUND_CUTOFF_HOURS = 14 * 24
TIME_OF_DAY_PATTERN = "^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$"


class TimeOfDay(fields.Field[int]):
    """`HH:MM` from 00:00 to 24:00 in JSON, minutes after midnight in Python."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(metadata={"type": "string", "pattern": TIME_OF_DAY_PATTERN}, **kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> int:
        if not isinstance(value, str) or not re.fullmatch(TIME_OF_DAY_PATTERN, value):
            raise ValidationError("Must be a time from 00:00 to 24:00 in the format HH:MM.")
        hours, minutes = value.split(":")
        return int(hours) * 60 + int(minutes)

    def _serialize(self, value: int | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else f"{value // 60:02}:{value % 60:02}"


class LaneRuleInputSchema(BaseSchema):
    kind = fields.Enum(LaneRuleKind, by_value=True, required=True)
    certification_type_id = fields.UUID(load_default=None)

    @validates_schema
    def validate_certification_type(self, values: dict[str, Any], **kwargs: Any) -> None:
        if (values["kind"] is LaneRuleKind.CERTIFICATION) != bool(values["certification_type_id"]):
            raise ValidationError(
                "Required for kind=certification, and not allowed for other kinds.",
                "certification_type_id",
            )


class LaneRuleSchema(BaseSchema):
    kind = fields.Enum(LaneRuleKind, by_value=True, required=True)
    certification_type_id = fields.UUID(required=True, allow_none=True)


class LaneSettingsSchema(BaseSchema):
    fee_cents = Cents()
    is_active = fields.Boolean()
    rules = fields.List(
        fields.Nested(LaneRuleInputSchema), validate=validate.Length(max=MAX_RULE_COUNT)
    )


class LaneCreateSchema(LaneSettingsSchema):
    club_id = fields.UUID(required=True)
    name = Text(required=True)
    discipline = fields.Enum(DisciplineKey, by_value=True, required=True)


class LaneBatchCreateSchema(LaneSettingsSchema):
    names = fields.List(Text(), required=True, validate=validate.Length(1, MAX_LANE_COUNT))
    discipline = fields.Enum(DisciplineKey, by_value=True, required=True)


class LaneUpdateSchema(LaneSettingsSchema):
    name = Text()
    discipline = fields.Enum(DisciplineKey, by_value=True)


class LaneSummarySchema(BaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    discipline = fields.Enum(DisciplineKey, by_value=True, required=True)
    distance_meters = fields.Integer(required=True, allow_none=True)


class LaneSchema(LaneSummarySchema):
    club_id = fields.UUID(required=True)
    fee_cents = fields.Integer(required=True)
    slot_minutes = fields.Integer(required=True, dump_default=SLOT_MINUTES)
    is_active = fields.Boolean(required=True)
    rules = fields.List(fields.Nested(LaneRuleSchema), required=True)


class OpeningPeriodSchema(BaseSchema):
    weekday = BoundedInteger(1, 7, required=True)
    opens_at = TimeOfDay(required=True)
    closes_at = TimeOfDay(required=True)


class OpeningHoursSchema(BaseSchema):
    periods = fields.List(
        fields.Nested(OpeningPeriodSchema),
        required=True,
        validate=validate.Length(max=MAX_OPENING_PERIOD_COUNT),
    )


class BookingPolicySchema(BaseSchema):
    horizon_days = BoundedInteger(1, MAX_HORIZON_DAYS, required=True)
    max_upcoming_bookings = BoundedInteger(1, MAX_BOOKING_LIMIT, required=True, allow_none=True)
    refund_cutoff_hours = BoundedInteger(0, MAX_REFUND_CUTOFF_HOURS, required=True)
