from marshmallow import fields, validate

from tenring.core.schemas import BaseSchema, Text
from tenring.users.schemas import PersonSchema

MAX_GROUP_SIZE = 200


class GroupUpdateSchema(BaseSchema):
    """Only an organizer can name a `coachId` other than their own."""

    name = Text()
    coach_id = fields.UUID(allow_none=True)
    member_ids = fields.List(fields.UUID(), validate=validate.Length(max=MAX_GROUP_SIZE))


class GroupCreateSchema(GroupUpdateSchema):
    club_id = fields.UUID(required=True)
    name = Text(required=True)


class GroupSummarySchema(BaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    coach_id = fields.UUID(required=True, allow_none=True)


class GroupSchema(GroupSummarySchema):
    coach = fields.Nested(PersonSchema, required=True, allow_none=True)
    members = fields.List(fields.Nested(PersonSchema), required=True)
