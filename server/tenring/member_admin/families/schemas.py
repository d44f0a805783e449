from marshmallow import fields

from tenring.core.schemas import BaseSchema, CalendarDate, Text
from tenring.member_admin.families.rules import Approver
from tenring.users.schemas import PersonSchema


class AthleteLinkCreateSchema(BaseSchema):
    athlete_id = fields.UUID(required=True)
    is_guardian = fields.Boolean(load_default=False)


class GuardianAssignmentSchema(BaseSchema):
    guardian_id = fields.UUID(required=True)


class ChildCreateSchema(BaseSchema):
    name = Text(required=True)
    date_of_birth = CalendarDate(required=True)


class AthleteLinkSchema(BaseSchema):
    id = fields.UUID(required=True)
    follower = fields.Nested(PersonSchema, required=True)
    athlete = fields.Nested(PersonSchema, required=True)
    follower_membership_id = fields.UUID(required=True)
    athlete_membership_id = fields.UUID(required=True)
    is_guardian = fields.Boolean(required=True)
    missing_approvals = fields.List(
        fields.Enum(Approver, by_value=True),
        required=True,
        metadata={"description": "Empty once the link is in force."},
    )
    can_approve = fields.Boolean(required=True)
    can_remove = fields.Boolean(required=True)
