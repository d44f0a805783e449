from typing import Any

from marshmallow import fields, validate

from tenring.core.i18n import Locale
from tenring.core.schemas import (
    BaseSchema,
    CalendarDate,
    EmailAddress,
    Text,
    validate_storable_text,
)
from tenring.users.schemas import UserSchema

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200


class Password(fields.String):
    def __init__(self, min_length: int = MIN_PASSWORD_LENGTH, **kwargs: Any) -> None:
        length_validator = validate.Length(min_length, MAX_PASSWORD_LENGTH)
        super().__init__(validate=[length_validator, validate_storable_text], **kwargs)


class AccountEmailSchema(BaseSchema):
    email = EmailAddress(required=True)


class NewProfileSchema(BaseSchema):
    name = Text(required=True)
    date_of_birth = CalendarDate(required=True)
    locale = fields.Enum(Locale, by_value=True, load_default=Locale.ENGLISH)


class SignUpSchema(AccountEmailSchema, NewProfileSchema):
    password = Password(required=True)


class SignInSchema(AccountEmailSchema):
    password = Password(min_length=1, required=True)


class RefreshTokenSchema(BaseSchema):
    refresh_token = Text(required=True)


class AccessTokenSchema(BaseSchema):
    access_token = fields.String(required=True)


class SessionSchema(AccessTokenSchema):
    refresh_token = fields.String(required=True)
    user = fields.Nested(UserSchema, required=True)


class PasswordResetSchema(BaseSchema):
    token = Text(required=True)
    new_password = Password(required=True)


class PasswordChangeSchema(BaseSchema):
    password = Password(min_length=1, required=True)
    new_password = Password(required=True)
