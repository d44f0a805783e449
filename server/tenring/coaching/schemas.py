from marshmallow import fields

from tenring.coaching.attention import AttentionKind
from tenring.core.schemas import BaseSchema
from tenring.disciplines.catalog import DisciplineKey
from tenring.disciplines.schemas import Tenths
from tenring.eligibility.expiry import DocumentKind
from tenring.training.attendance.schemas import RollCallSchema
from tenring.training.drills.schemas import DrillAssignmentSchema
from tenring.training.groups.schemas import GroupSummarySchema
from tenring.training.models import AttendanceStatus
from tenring.users.schemas import PersonSchema


class AttentionItemSchema(BaseSchema):
    kind = fields.Enum(AttentionKind, by_value=True, required=True)
    user_id = fields.UUID(required=True)
    discipline = fields.Enum(DisciplineKey, by_value=True, required=True, allow_none=True)
    points_tenths = Tenths(required=True, allow_none=True, data_key="points")
    document_kind = fields.Enum(DocumentKind, by_value=True, required=True, allow_none=True)
    subject_name = fields.String(required=True, allow_none=True)
    deadline = fields.Date(required=True, allow_none=True)


class RosterAthleteSchema(PersonSchema):
    attendance_rate = fields.Float(required=True, allow_none=True)
    last_practice_date = fields.Date(required=True, allow_none=True)


class RosterSchema(BaseSchema):
    """Attendance rates are 0 to 1 and cover the last 90 days."""

    group = fields.Nested(GroupSummarySchema, required=True)
    coach = fields.Nested(PersonSchema, required=True, allow_none=True)
    athletes = fields.List(fields.Nested(RosterAthleteSchema), required=True)
    attendance_rate = fields.Float(required=True, allow_none=True)
    latest_roll_call = fields.Nested(RollCallSchema, required=True, allow_none=True)
    attention_items = fields.List(fields.Nested(AttentionItemSchema), required=True)


class PracticeAggregateSchema(BaseSchema):
    """`average` and `best` are per series."""

    discipline = fields.Enum(DisciplineKey, by_value=True, required=True)
    session_count = fields.Integer(required=True)
    average_tenths = Tenths(required=True, data_key="average")
    best_tenths = Tenths(required=True, data_key="best")


class AthleteAttendanceDaySchema(BaseSchema):
    date = fields.Date(required=True)
    status = fields.Enum(AttendanceStatus, by_value=True, required=True)


class AthleteDocumentExpirySchema(BaseSchema):
    kind = fields.Enum(DocumentKind, by_value=True, required=True)
    expires_on = fields.Date(required=True)


class AthleteOverviewSchema(BaseSchema):
    """`isCoach` is whether the caller coaches the athlete, and so may read their sessions."""

    athlete = fields.Nested(PersonSchema, required=True)
    group_names = fields.List(fields.String(), required=True)
    is_coach = fields.Boolean(required=True)
    practice_aggregates = fields.List(fields.Nested(PracticeAggregateSchema), required=True)
    attendance_rate = fields.Float(required=True, allow_none=True)
    recent_attendance = fields.List(fields.Nested(AthleteAttendanceDaySchema), required=True)
    drill_assignments = fields.List(fields.Nested(DrillAssignmentSchema), required=True)
    pending_waiver_count = fields.Integer(required=True)
    earliest_expiry = fields.Nested(AthleteDocumentExpirySchema, required=True, allow_none=True)
