from marshmallow import fields

from tenring.auth.schemas import Password
from tenring.core.i18n import Locale
from tenring.core.schemas import BaseSchema, CalendarDate, EmailAddress, Instant


class ProfileInvitationCreateSchema(BaseSchema):
    send_mail = fields.Boolean(load_default=False)


class IssuedProfileInvitationSchema(BaseSchema):
    url = fields.String(required=True)
    expires_at = Instant(required=True)


class BulkInvitationResultSchema(BaseSchema):
    sent_count = fields.Integer(required=True)


class ProfileInvitationSchema(BaseSchema):
    club_id = fields.UUID(required=True)
    club_name = fields.String(required=True)
    person_name = fields.String(required=True)
    contact_email = fields.String(required=True, allow_none=True)
    needs_date_of_birth = fields.Boolean(required=True)
    allows_self = fields.Boolean(required=True)
    allows_guardian = fields.Boolean(required=True)


class ProfileSignUpSchema(BaseSchema):
    email = EmailAddress(required=True)
    password = Password(required=True)
    date_of_birth = CalendarDate(load_default=None)
    locale = fields.Enum(Locale, by_value=True, load_default=Locale.ENGLISH)


class ProfileInvitationAcceptanceSchema(BaseSchema):
    as_guardian = fields.Boolean(load_default=False)
