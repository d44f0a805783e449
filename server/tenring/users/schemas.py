from marshmallow import fields

from tenring.core.i18n import Locale
from tenring.core.schemas import BaseSchema, CalendarDate, Text
from tenring.uploads.schemas import UploadUrl

MAX_PHONE_LENGTH = 40


class PersonSchema(BaseSchema):
    """What any member may see of another. `name` is empty for a deleted account."""

    id = fields.UUID(required=True)
    name = fields.String(required=True)
    photo_url = UploadUrl(attribute="photo_id", required=True, allow_none=True)


class UserSchema(PersonSchema):
    email = fields.String(required=True, allow_none=True)
    locale = fields.Enum(Locale, by_value=True, required=True)
    date_of_birth = fields.Date(required=True, allow_none=True)
    is_minor = fields.Boolean(required=True)
    has_password = fields.Boolean(required=True)
    phone = fields.String(required=True)
    emergency_contact_name = fields.String(required=True)
    emergency_contact_phone = fields.String(required=True)


class UserUpdateSchema(BaseSchema):
    name = Text()
    photo_id = fields.UUID(allow_none=True)
    date_of_birth = CalendarDate()
    phone = Text(MAX_PHONE_LENGTH, min_length=0)
    emergency_contact_name = Text(min_length=0)
    emergency_contact_phone = Text(MAX_PHONE_LENGTH, min_length=0)
    locale = fields.Enum(Locale, by_value=True)
