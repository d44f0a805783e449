from typing import Any
from uuid import UUID

from marshmallow import fields, validate

from tenring.core.pagination import PageQuerySchema, PageSchema
from tenring.core.schemas import BaseSchema, BoundedInteger, BulkList, Instant, Text
from tenring.disciplines.catalog import MAX_SERIES_COUNT, SHOTS_PER_SERIES, DisciplineKey
from tenring.disciplines.schemas import Tenths
from tenring.results.scores.models import ScoreSource, ScoreState
from tenring.tournaments.models import ResultStatus, TournamentFormat, TournamentStatus
from tenring.users.schemas import PersonSchema

MAX_PENALTY_POINTS = 100
MAX_MATCH_POINTS = 2000
MAX_REASON_LENGTH = 200


class BoundedTenths(Tenths):
    """`minimum` and `maximum` are in points."""

    def __init__(self, minimum: float, maximum: float, **kwargs: Any) -> None:
        super().__init__(metadata={"minimum": minimum, "maximum": maximum}, **kwargs)
        error = f"Must be between {minimum} and {maximum}."
        tenths_range = validate.Range(round(minimum * 10), round(maximum * 10), error=error)
        # A bare `Range` would write its limits, which are tenths, into the OpenAPI file.
        self.validators.append(validate.And(tenths_range))


class ScoreCreateSchema(BaseSchema):
    id = fields.UUID(required=True)
    tournament_id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    series = BoundedInteger(1, MAX_SERIES_COUNT, required=True)
    score_tenths = Tenths(required=True, data_key="score")
    inner_tens = BoundedInteger(0, SHOTS_PER_SERIES, load_default=None)
    entered_at = Instant(required=True)


class ScoreReceiptSchema(BaseSchema):
    """The outcome of a series score or match result. Only the state `current` counts."""

    id = fields.UUID(required=True)
    state = fields.Enum(ScoreState, by_value=True, required=True)
    entered_at = Instant(required=True)
    standings_version = fields.Integer(required=True)


class SeriesScoreSchema(BaseSchema):
    series = fields.Integer(required=True)
    score_tenths = Tenths(required=True, data_key="score")
    inner_tens = fields.Integer(required=True, allow_none=True)


class ScoreHistoryItemSchema(SeriesScoreSchema):
    id = fields.UUID(required=True)
    user = fields.Nested(PersonSchema, required=True)
    state = fields.Enum(ScoreState, by_value=True, required=True)
    source = fields.Enum(ScoreSource, by_value=True, required=True)
    entered_by = fields.Nested(PersonSchema, required=True)
    entered_at = Instant(required=True)


class ScoreHistoryQuerySchema(PageQuerySchema):
    user_id = fields.UUID(load_default=None)
    exclude_current = fields.Boolean(load_default=False)


class ScoreHistoryPageSchema(PageSchema):
    items = fields.List(fields.Nested(ScoreHistoryItemSchema), required=True)


class PenaltySchema(BaseSchema):
    id = fields.UUID(required=True)
    series = BoundedInteger(1, MAX_SERIES_COUNT, required=True)
    deduction_tenths = BoundedTenths(0.1, MAX_PENALTY_POINTS, required=True, data_key="points")
    reason = Text(MAX_REASON_LENGTH, required=True)


class PenaltyCreateSchema(PenaltySchema):
    tournament_id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)


class ResultUpdateSchema(BaseSchema):
    result_status = fields.Enum(ResultStatus, by_value=True, allow_none=True, data_key="status")
    is_out_of_competition = fields.Boolean()
    shoot_off_tenths = BoundedTenths(
        0, MAX_MATCH_POINTS, allow_none=True, data_key="shoot_off_score"
    )


def _dump_series_score(row: tuple[UUID, int, int, int | None]) -> dict[str, Any]:
    _user_id, series, score_tenths, inner_tens = row
    return {"series": series, "score": score_tenths / 10, "innerTens": inner_tens}


class ScoreSheetAthleteSchema(BaseSchema):
    user_id = fields.UUID(required=True)
    name = fields.String(required=True)
    start_number = fields.Integer(required=True, allow_none=True)
    division = fields.String(required=True, allow_none=True)
    relay_number = fields.Integer(required=True, allow_none=True)
    lane_name = fields.String(required=True, allow_none=True)
    result_status = fields.Enum(
        ResultStatus, by_value=True, required=True, allow_none=True, data_key="status"
    )
    is_out_of_competition = fields.Boolean(required=True)
    shoot_off_tenths = Tenths(required=True, allow_none=True, data_key="shoot_off_score")
    scores = BulkList(SeriesScoreSchema, _dump_series_score, required=True)
    penalties = fields.List(fields.Nested(PenaltySchema), required=True)


class ScoredTournamentSchema(BaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    start_date = fields.Date(required=True)
    discipline = fields.Enum(DisciplineKey, by_value=True, required=True)
    format = fields.Enum(TournamentFormat, by_value=True, required=True)
    status = fields.Enum(TournamentStatus, by_value=True, required=True)
    series_count = fields.Integer(required=True)


class ScoreSheetSchema(BaseSchema):
    tournament = fields.Nested(ScoredTournamentSchema, required=True)
    standings_version = fields.Integer(required=True)
    is_organizer = fields.Boolean(required=True)
    athletes = fields.List(fields.Nested(ScoreSheetAthleteSchema), required=True)
