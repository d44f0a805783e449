from typing import Any

from marshmallow import fields, validate

from tenring.core.pagination import PageSchema
from tenring.core.schemas import BaseSchema, BoundedInteger, BulkList, CalendarDate, Instant, Text
from tenring.core.tables import ImportResultSchema
from tenring.disciplines.catalog import MAX_SERIES_COUNT, SHOTS_PER_SERIES, DisciplineKey
from tenring.disciplines.schemas import Tenths
from tenring.eligibility.gate import IneligibilityReasonSchema
from tenring.training.models import PracticeStatus
from tenring.training.practice.validation import MAX_POSITION_MM
from tenring.users.schemas import PersonSchema

MAX_TEXT_LENGTH = 2000
MAX_UTC_OFFSET_MINUTES = 14 * 60
POSITION_RANGE = validate.Range(-MAX_POSITION_MM, MAX_POSITION_MM)


class PracticeShotSchema(BaseSchema):
    """`x` and `y` are millimetres right of and above the centre."""

    score_tenths = Tenths(required=True, data_key="score")
    is_inner_ten = fields.Boolean(required=True)
    x = fields.Float(required=True, allow_none=True, validate=POSITION_RANGE)
    y = fields.Float(required=True, allow_none=True, validate=POSITION_RANGE)


class PracticeSeriesSchema(BaseSchema):
    """`shots` is empty for a series that was entered as a total."""

    score_tenths = Tenths(required=True, data_key="score")
    inner_tens = BoundedInteger(0, SHOTS_PER_SERIES, required=True)
    shots = fields.Nested(
        PracticeShotSchema, many=True, required=True, validate=validate.Length(max=SHOTS_PER_SERIES)
    )


def _dump_series(series: dict[str, Any]) -> dict[str, Any]:
    shots = [
        {
            "score": shot["score_tenths"] / 10,
            "isInnerTen": shot["is_inner_ten"],
            "x": shot["x"],
            "y": shot["y"],
        }
        for shot in series["shots"]
    ]
    return {"score": series["score_tenths"] / 10, "innerTens": series["inner_tens"], "shots": shots}


class PracticeContentSchema(BaseSchema):
    discipline = fields.Enum(DisciplineKey, by_value=True, required=True)
    date = CalendarDate(required=True)
    status = fields.Enum(PracticeStatus, by_value=True, required=True)
    series_count = BoundedInteger(1, MAX_SERIES_COUNT, required=True)
    series = BulkList(
        PracticeSeriesSchema,
        _dump_series,
        required=True,
        validate=validate.Length(max=MAX_SERIES_COUNT),
    )
    entered_at = Instant(required=True)


class PracticeSessionSaveSchema(PracticeContentSchema):
    """`utcOffsetMinutes` is the device's, and decides which dates are in the future."""

    notes = Text(MAX_TEXT_LENGTH, 0, load_default="")
    lane_id = fields.UUID(load_default=None)
    utc_offset_minutes = BoundedInteger(
        -MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES, load_default=MAX_UTC_OFFSET_MINUTES
    )


class PracticeSessionSchema(PracticeContentSchema):
    id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    notes = fields.String(required=True)
    lane_id = fields.UUID(required=True, allow_none=True)


class PracticeSessionPageSchema(PageSchema):
    items = fields.List(fields.Nested(PracticeSessionSchema), required=True)


class PracticeFeedbackCreateSchema(BaseSchema):
    id = fields.UUID(required=True)
    body = Text(MAX_TEXT_LENGTH, required=True)


class PracticeFeedbackSchema(BaseSchema):
    id = fields.UUID(required=True)
    body = fields.String(required=True)
    author = fields.Nested(PersonSchema, required=True)
    created_at = Instant(required=True)


class PracticeDetailSchema(BaseSchema):
    session = fields.Nested(PracticeSessionSchema, required=True)
    lane_name = fields.String(required=True, allow_none=True)
    feedback = fields.List(fields.Nested(PracticeFeedbackSchema), required=True)


class PracticePointSchema(BaseSchema):
    id = fields.UUID(required=True)
    discipline = fields.Enum(DisciplineKey, by_value=True, required=True)
    date = fields.Date(required=True)
    total_tenths = Tenths(required=True, data_key="total")
    shot_count = fields.Integer(required=True)


class AthleteCoachSchema(PersonSchema):
    club_id = fields.UUID(required=True)


class PracticeTrendSchema(BaseSchema):
    """`points` are the finished sessions of at least ten shots, oldest first."""

    athlete = fields.Nested(PersonSchema, required=True)
    coaches = fields.List(fields.Nested(AthleteCoachSchema), required=True)
    points = fields.Nested(PracticePointSchema, many=True, required=True)


class PracticeLaneQuerySchema(BaseSchema):
    date = CalendarDate(load_default=None)


class PracticeLaneSchema(BaseSchema):
    id = fields.UUID(attribute="lane.id", required=True)
    name = fields.String(attribute="lane.name", required=True)
    discipline = fields.Enum(
        DisciplineKey, by_value=True, attribute="lane.discipline", required=True
    )
    ineligibility_reasons = fields.List(fields.Nested(IneligibilityReasonSchema), required=True)


class ImportedShotSchema(PracticeShotSchema):
    """`isInnerTen` is null when the format does not record it."""

    is_inner_ten = fields.Boolean(required=True, allow_none=True)


class PracticeImportSchema(ImportResultSchema):
    """The same shots always give the same `sessionId`, so a file is imported at most once."""

    session_id = fields.UUID(required=True)
    is_imported = fields.Boolean(required=True)
    shots = fields.List(fields.Nested(ImportedShotSchema), required=True)
