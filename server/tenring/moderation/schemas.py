from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from tenring.core.pagination import PageQuerySchema, PageSchema
from tenring.core.schemas import BaseSchema, Instant, Text
from tenring.messaging.models import ReportReason, ReportResolution
from tenring.users.schemas import PersonSchema

MAX_NOTE_LENGTH = 500


class ContentReportCreateSchema(BaseSchema):
    message_id = fields.UUID(load_default=None)
    product_id = fields.UUID(load_default=None)
    reason = fields.Enum(ReportReason, by_value=True, required=True)
    note = Text(MAX_NOTE_LENGTH, min_length=0, load_default="")

    @validates_schema
    def validate_subject(self, values: dict[str, Any], **_: Any) -> None:
        if (values["message_id"] is None) == (values["product_id"] is None):
            raise ValidationError("Set exactly one of messageId and productId.", "message_id")


class ContentReportQuerySchema(PageQuerySchema):
    is_resolved = fields.Boolean(load_default=False)


class ContentReportResolutionSchema(BaseSchema):
    resolution = fields.Enum(ReportResolution, by_value=True, required=True)


class ContentReportSchema(BaseSchema):
    id = fields.UUID(required=True)
    created_at = Instant(required=True)
    product_id = fields.UUID(required=True, allow_none=True)
    reporter = fields.Nested(PersonSchema, required=True)
    author = fields.Nested(PersonSchema, required=True)
    reason = fields.Enum(ReportReason, by_value=True, required=True)
    note = fields.String(required=True)
    content = fields.String(required=True)
    resolution = fields.Enum(ReportResolution, by_value=True, required=True, allow_none=True)
    resolver = fields.Nested(PersonSchema, required=True, allow_none=True)


class ContentReportPageSchema(PageSchema):
    items = fields.List(fields.Nested(ContentReportSchema), required=True)
