from marshmallow import fields

from tenring.core.pagination import PageSchema
from tenring.core.schemas import BaseSchema
from tenring.disciplines.catalog import DisciplineKey
from tenring.disciplines.schemas import Tenths
from tenring.results.scores.schemas import ScoredTournamentSchema
from tenring.results.standings.ranking import TieCriterion
from tenring.tournaments.models import ResultStatus, TournamentStatus
from tenring.users.schemas import PersonSchema


class TieDecisionSchema(BaseSchema):
    """Why a row is ahead of the next rank, which has the same total."""

    criterion = fields.Enum(TieCriterion, by_value=True, required=True)
    series = fields.Integer(required=True, allow_none=True)


class LeaderSchema(BaseSchema):
    user_id = fields.UUID(required=True)
    name = fields.String(required=True)
    rank = fields.Integer(required=True, allow_none=True, attribute="placing.rank")
    total_tenths = Tenths(required=True, allow_none=True, data_key="total")


class StandingRowSchema(LeaderSchema):
    home_club = fields.String(required=True)
    division = fields.String(required=True, allow_none=True)
    start_number = fields.Integer(required=True, allow_none=True)
    tie_decision = fields.Nested(
        TieDecisionSchema, required=True, allow_none=True, attribute="placing.tie_decision"
    )
    division_rank = fields.Integer(
        required=True, allow_none=True, attribute="division_placing.rank"
    )
    division_tie_decision = fields.Nested(
        TieDecisionSchema, required=True, allow_none=True, attribute="division_placing.tie_decision"
    )
    series_tenths = fields.List(Tenths(allow_none=True), required=True, data_key="series_scores")
    inner_tens = fields.Integer(required=True, allow_none=True)
    penalty_tenths = Tenths(required=True, allow_none=True, data_key="penalty_points")
    shoot_off_tenths = Tenths(required=True, allow_none=True, data_key="shoot_off_score")
    status = fields.Enum(ResultStatus, by_value=True, required=True, allow_none=True)
    is_out_of_competition = fields.Boolean(required=True)


class StandingsSchema(BaseSchema):
    version = fields.Integer(required=True, data_key="standings_version")
    rows = fields.List(fields.Nested(StandingRowSchema), required=True)


class LatestScoreSchema(BaseSchema):
    id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    name = fields.String(required=True)
    series = fields.Integer(required=True)
    score_tenths = Tenths(required=True, data_key="score")


class TickerRelaySchema(BaseSchema):
    """The relay of the latest score."""

    relay_number = fields.Integer(required=True, data_key="number")
    relay_count = fields.Integer(required=True, data_key="count")


class TickerSchema(BaseSchema):
    """Also the payload of the `score.saved` event."""

    tournament_id = fields.UUID(required=True)
    standings_version = fields.Integer(required=True)
    status = fields.Enum(TournamentStatus, by_value=True, required=True)
    discipline = fields.Enum(DisciplineKey, by_value=True, required=True)
    relay = fields.Nested(TickerRelaySchema, required=True, allow_none=True)
    leaders = fields.List(fields.Nested(LeaderSchema), required=True)
    latest_scores = fields.List(fields.Nested(LatestScoreSchema), required=True)


class FollowedStandingSchema(BaseSchema):
    standing = fields.Nested(StandingRowSchema, required=True)
    lane_name = fields.String(required=True, allow_none=True)


class ViewerTickerSchema(TickerSchema):
    followed = fields.List(fields.Nested(FollowedStandingSchema), required=True)


class AthleteResultSchema(BaseSchema):
    tournament = fields.Nested(ScoredTournamentSchema, required=True)
    standing = fields.Nested(StandingRowSchema, required=True)
    ranked_athlete_count = fields.Integer(required=True)
    final_rank = fields.Integer(required=True, allow_none=True)


class AthleteResultPageSchema(PageSchema):
    athlete = fields.Nested(PersonSchema, required=True)
    items = fields.List(fields.Nested(AthleteResultSchema), required=True)
