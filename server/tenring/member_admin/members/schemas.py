from marshmallow import fields, validate

from tenring.clubs.models import MembershipStatus, Role
from tenring.core.pagination import PageQuerySchema, PageSchema
from tenring.core.schemas import BaseSchema, CalendarDate, EmailAddress, Text
from tenring.member_admin.families.schemas import AthleteLinkSchema
from tenring.member_admin.members.directory import MemberSegment
from tenring.users.schemas import MAX_PHONE_LENGTH, PersonSchema


class MemberQuerySchema(PageQuerySchema):
    search = Text(min_length=0, load_default="")
    roles = fields.List(
        fields.Enum(Role, by_value=True), load_default=list, validate=validate.Length(max=len(Role))
    )
    segment = fields.Enum(MemberSegment, by_value=True, load_default=None)


class MemberStandingSchema(BaseSchema):
    status = fields.Enum(MembershipStatus, by_value=True, required=True)
    expires_on = fields.Date(required=True, allow_none=True)
    has_login = fields.Boolean(required=True)
    is_invited = fields.Boolean(required=True)


class MemberSchema(BaseSchema):
    id = fields.UUID(required=True, metadata={"description": "The id of the membership."})
    person = fields.Nested(PersonSchema, required=True)
    roles = fields.List(fields.Enum(Role, by_value=True), required=True)
    standing = fields.Nested(MemberStandingSchema, required=True, allow_none=True)


class MemberPageSchema(PageSchema):
    items = fields.List(fields.Nested(MemberSchema), required=True)


class MemberPersonalDetailsSchema(BaseSchema):
    date_of_birth = fields.Date(required=True, allow_none=True)
    is_minor = fields.Boolean(required=True)
    email = fields.String(required=True, allow_none=True)
    phone = fields.String(required=True)
    emergency_contact_name = fields.String(required=True)
    emergency_contact_phone = fields.String(required=True)
    member_since = fields.Date(required=True)
    group_names = fields.List(fields.String(), required=True)
    links = fields.List(fields.Nested(AthleteLinkSchema), required=True)


class MemberDetailSchema(MemberSchema):
    club_id = fields.UUID(required=True)
    details = fields.Nested(MemberPersonalDetailsSchema, required=True, allow_none=True)
    can_edit_person = fields.Boolean(required=True)
    can_correct_birth_date = fields.Boolean(required=True)


class MemberSummarySchema(BaseSchema):
    member_count = fields.Integer(required=True)
    junior_count = fields.Integer(required=True)
    without_login_count = fields.Integer(required=True)
    invitable_count = fields.Integer(required=True)
    guardian_request_count = fields.Integer(required=True)


class MembershipUpdateSchema(BaseSchema):
    roles = fields.List(fields.Enum(Role, by_value=True), validate=validate.Length(1, len(Role)))
    status = fields.Enum(MembershipStatus, by_value=True)
    member_since = CalendarDate()
    expires_on = CalendarDate(allow_none=True)


class MembershipEndQuerySchema(BaseSchema):
    allow_remaining_balance = fields.Boolean(load_default=False)


class ManagedPersonUpdateSchema(BaseSchema):
    name = Text()
    date_of_birth = CalendarDate(allow_none=True)
    contact_email = EmailAddress(allow_none=True)
    phone = Text(MAX_PHONE_LENGTH, min_length=0)
    emergency_contact_name = Text(min_length=0)
    emergency_contact_phone = Text(MAX_PHONE_LENGTH, min_length=0)


class ManagedPersonCreateSchema(ManagedPersonUpdateSchema):
    membership_id = fields.UUID(required=True, data_key="id")
    name = Text(required=True)
    roles = fields.List(
        fields.Enum(Role, by_value=True),
        load_default=lambda: [Role.ATHLETE],
        validate=validate.Length(1, len(Role)),
    )
