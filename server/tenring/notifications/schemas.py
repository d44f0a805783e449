from marshmallow import fields

from tenring.core.pagination import PageSchema
from tenring.core.schemas import BaseSchema, Instant
from tenring.notifications.models import NotificationCategory


class NotificationSchema(BaseSchema):
    id = fields.UUID(required=True)
    club_id = fields.UUID(required=True, allow_none=True)
    category = fields.Enum(NotificationCategory, by_value=True, required=True)
    title = fields.String(required=True)
    body = fields.String(required=True)
    link = fields.String(required=True)
    created_at = Instant(required=True)
    is_read = fields.Boolean(required=True)


class NotificationPageSchema(PageSchema):
    items = fields.List(fields.Nested(NotificationSchema), required=True)


class NotificationSummarySchema(BaseSchema):
    unread_count = fields.Integer(required=True)


class NotificationPreferenceSchema(BaseSchema):
    category = fields.Enum(NotificationCategory, by_value=True, required=True)
    is_push_enabled = fields.Boolean(required=True)
    is_mail_enabled = fields.Boolean(required=True)
