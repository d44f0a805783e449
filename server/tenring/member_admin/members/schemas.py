from marshmallow import fields, validate

from tenring.clubs.models import MembershipStatus, Role
from tenring.core.pagination import PageQuerySchema, PageSchema
from tenring.core.schemas import BaseSchema, Text
from tenring.member_admin.members.directory import MemberSegment
from tenring.users.schemas import PersonSchema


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
