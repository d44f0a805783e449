from marshmallow import fields, validate

from tenring.core.pagination import PageQuerySchema, PageSchema
from tenring.core.schemas import BaseSchema, CalendarDate, Instant, Text
from tenring.uploads.schemas import UploadSchema
from tenring.users.schemas import PersonSchema

MAX_BODY_LENGTH = 50_000
MAX_URL_LENGTH = 500
MAX_IMAGE_COUNT = 6
MAX_ASSIGNEE_COUNT = 200


class DrillUpdateSchema(BaseSchema):
    title = Text(required=True)
    body_html = Text(MAX_BODY_LENGTH, required=True)
    video_url = Text(
        MAX_URL_LENGTH, validate=validate.URL(schemes={"http", "https"}), load_default=None
    )
    image_ids = fields.List(
        fields.UUID(), validate=validate.Length(max=MAX_IMAGE_COUNT), load_default=list
    )


class DrillCreateSchema(DrillUpdateSchema):
    club_id = fields.UUID(required=True)


class DrillSummarySchema(BaseSchema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)
    author = fields.Nested(PersonSchema, required=True)
    video_url = fields.String(required=True, allow_none=True)
    images = fields.List(fields.Nested(UploadSchema), attribute="uploads", required=True)
    assigned_count = fields.Integer(required=True)
    done_count = fields.Integer(required=True)


class DrillSchema(DrillSummarySchema):
    body_html = fields.String(required=True)


class DrillPageSchema(PageSchema):
    items = fields.List(fields.Nested(DrillSummarySchema), required=True)


class DrillAssignmentSchema(BaseSchema):
    id = fields.UUID(required=True)
    drill_id = fields.UUID(required=True)
    title = fields.String(attribute="drill.title", required=True)
    athlete = fields.Nested(PersonSchema, attribute="user", required=True)
    coach = fields.Nested(PersonSchema, required=True)
    due_on = fields.Date(required=True, allow_none=True)
    done_at = Instant(required=True, allow_none=True)


class DrillDetailSchema(BaseSchema):
    """`ownAssignments` are those of the caller and of the children they are guardian of."""

    drill = fields.Nested(DrillSchema, required=True)
    own_assignments = fields.List(fields.Nested(DrillAssignmentSchema), required=True)
    can_assign = fields.Boolean(required=True)
    can_edit = fields.Boolean(required=True)


class DrillAssignmentPageSchema(PageSchema):
    items = fields.List(fields.Nested(DrillAssignmentSchema), required=True)


class AthleteDrillQuerySchema(PageQuerySchema):
    user_id = fields.UUID(required=True)


class DrillAssignSchema(BaseSchema):
    user_ids = fields.List(
        fields.UUID(), validate=validate.Length(max=MAX_ASSIGNEE_COUNT), load_default=list
    )
    group_ids = fields.List(
        fields.UUID(), validate=validate.Length(max=MAX_ASSIGNEE_COUNT), load_default=list
    )
    due_on = CalendarDate(load_default=None)


class DrillAssignResultSchema(BaseSchema):
    athlete_count = fields.Integer(required=True)


class DrillAssignmentUpdateSchema(BaseSchema):
    is_done = fields.Boolean(required=True)
