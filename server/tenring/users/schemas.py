from marshmallow import fields

from tenring.core.i18n import Locale
from tenring.core.schemas import BaseSchema, Text
from tenring.uploads.schemas import UploadUrl


class PersonSchema(BaseSchema):
    """What any member may see of another. `name` is empty for a deleted account."""

    id = fields.UUID(required=True)
    name = fields.String(required=True)
    photo_url = UploadUrl(attribute="photo_id", required=True, allow_none=True)


class UserSchema(PersonSchema):
    email = fields.String(required=True, allow_none=True)
    locale = fields.Enum(Locale, by_value=True, required=True)
    date_of_birth = fields.Date(required=True, allow_none=True)


class UserUpdateSchema(BaseSchema):
    name = Text()
    locale = fields.Enum(Locale, by_value=True)
