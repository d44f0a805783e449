from marshmallow import fields, validate

from tenring.core.schemas import BaseSchema, CalendarDate, Text
from tenring.logistics.models import LogisticsCategory, LogisticsStatus
from tenring.uploads.schemas import UploadSchema
from tenring.users.schemas import PersonSchema

MAX_NOTES_LENGTH = 2000
MAX_ATTACHMENT_COUNT = 10


class LogisticsItemValuesSchema(BaseSchema):
    category = fields.Enum(LogisticsCategory, by_value=True, required=True)
    title = Text(required=True)
    notes = Text(MAX_NOTES_LENGTH, min_length=0)
    owner_id = fields.UUID(allow_none=True)
    due_on = CalendarDate(allow_none=True)
    status = fields.Enum(LogisticsStatus, by_value=True)
    attachment_ids = fields.List(fields.UUID(), validate=validate.Length(max=MAX_ATTACHMENT_COUNT))


class LogisticsItemCreateSchema(LogisticsItemValuesSchema):
    tournament_id = fields.UUID(required=True)


class LogisticsItemSchema(BaseSchema):
    id = fields.UUID(required=True)
    category = fields.Enum(LogisticsCategory, by_value=True, required=True)
    title = fields.String(required=True)
    notes = fields.String(required=True)
    owner = fields.Nested(PersonSchema, required=True, allow_none=True)
    due_on = fields.Date(required=True, allow_none=True)
    status = fields.Enum(LogisticsStatus, by_value=True, required=True)
    is_overdue = fields.Boolean(required=True)
    attachments = fields.List(fields.Nested(UploadSchema), required=True)


class LogisticsChecklistSchema(BaseSchema):
    tournament_name = fields.String(attribute="tournament.name", required=True)
    is_organizer = fields.Boolean(required=True)
    items = fields.List(fields.Nested(LogisticsItemSchema), required=True)


class LogisticsProgressSchema(BaseSchema):
    tournament_id = fields.UUID(required=True)
    tournament_name = fields.String(required=True)
    item_count = fields.Integer(required=True)
    done_count = fields.Integer(required=True)
    overdue_count = fields.Integer(required=True)
