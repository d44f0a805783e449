from marshmallow import fields, validate

from tenring.core.pagination import PageSchema
from tenring.core.schemas import BaseSchema, CalendarDate, Instant
from tenring.training.groups.schemas import MAX_GROUP_SIZE
from tenring.training.models import AttendanceStatus


class AttendanceRecordSchema(BaseSchema):
    user_id = fields.UUID(required=True)
    status = fields.Enum(AttendanceStatus, by_value=True, required=True)


class RollCallDateSchema(BaseSchema):
    date = CalendarDate(required=True)


class RollCallSchema(RollCallDateSchema):
    records = fields.List(fields.Nested(AttendanceRecordSchema), required=True)


class RollCallSaveSchema(RollCallDateSchema):
    entered_at = Instant(required=True)
    records = fields.List(
        fields.Nested(AttendanceRecordSchema),
        required=True,
        validate=validate.Length(1, MAX_GROUP_SIZE),
    )


class RollCallSummarySchema(RollCallDateSchema):
    present_count = fields.Integer(required=True)
    absent_count = fields.Integer(required=True)
    excused_count = fields.Integer(required=True)
    attendance_rate = fields.Float(required=True, allow_none=True)


class RollCallPageSchema(PageSchema):
    items = fields.List(fields.Nested(RollCallSummarySchema), required=True)
