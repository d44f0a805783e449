from zoneinfo import available_timezones

from babel.numbers import is_currency
from marshmallow import ValidationError, fields, validate

from tenring.clubs.models import MembershipStatus, Role
from tenring.core.schemas import BaseSchema, Text
from tenring.users.schemas import PersonSchema

TIMEZONE_NAMES = available_timezones()


def validate_timezone(timezone: str) -> None:
    if timezone not in TIMEZONE_NAMES:
        raise ValidationError("Must be an IANA time zone name.")


def validate_currency(currency: str) -> None:
    if not is_currency(currency):
        raise ValidationError("Must be an ISO 4217 currency code.")


class ClubCreateSchema(BaseSchema):
    name = Text(required=True)
    timezone = Text(required=True, validate=validate_timezone)
    currency = Text(3, required=True, validate=validate_currency)


class ClubUpdateSchema(BaseSchema):
    """The currency is fixed, because every stored amount is in it."""

    name = Text()
    timezone = Text(validate=validate_timezone)


class ClubSchema(ClubCreateSchema):
    id = fields.UUID(required=True)
    currency_digits = fields.Integer(required=True)


class ManagedClubSchema(ClubSchema):
    """The club as its organizers see it."""

    invite_code = fields.String(required=True)
    invite_url = fields.String(required=True)


class MembershipCreateSchema(BaseSchema):
    invite_code = Text(required=True)
    role = fields.String(
        load_default=Role.ATHLETE.value,
        validate=validate.OneOf([Role.ATHLETE.value, Role.FOLLOWER.value]),
    )


class MembershipSchema(BaseSchema):
    id = fields.UUID(required=True)
    club = fields.Nested(ClubSchema, required=True)
    roles = fields.List(fields.Enum(Role, by_value=True), required=True)
    status = fields.Enum(MembershipStatus, by_value=True, required=True)
    member_since = fields.Date(required=True)
    expires_on = fields.Date(required=True, allow_none=True)


class OwnMembershipSchema(BaseSchema):
    membership = fields.Nested(MembershipSchema, required=True)
    dependents = fields.List(fields.Nested(PersonSchema), required=True)


class CertificationTypeNameSchema(BaseSchema):
    name = Text(required=True)


class CertificationTypeSchema(CertificationTypeNameSchema):
    id = fields.UUID(required=True)
