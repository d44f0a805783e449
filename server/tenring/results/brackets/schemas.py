from typing import Any
from uuid import UUID

from marshmallow import ValidationError, fields, validate, validates, validates_schema

from tenring.bookings.reservations import BookingCancellationConsentSchema
from tenring.core.schemas import BaseSchema, BoundedInteger, Instant
from tenring.disciplines.schemas import Tenths
from tenring.results.brackets.scheduling import LANES_PER_MATCH
from tenring.results.brackets.seeding import MAX_QUALIFIER_COUNT, MIN_QUALIFIER_COUNT
from tenring.results.scores.models import ScoreState
from tenring.results.scores.schemas import MAX_MATCH_POINTS, BoundedTenths
from tenring.tournaments.models import MAX_CAPACITY
from tenring.users.schemas import PersonSchema

MIN_MATCH_MINUTES = 5
MAX_MATCH_MINUTES = 240


class BracketCreateSchema(BaseSchema):
    qualifier_count = BoundedInteger(MIN_QUALIFIER_COUNT, MAX_QUALIFIER_COUNT, required=True)
    is_per_division = fields.Boolean(load_default=False)
    has_bronze_match = fields.Boolean(load_default=False)
    seed_user_ids = fields.List(
        fields.UUID(), validate=validate.Length(max=MAX_CAPACITY), load_default=None
    )
    discard_results = fields.Boolean(load_default=False)


class MatchScheduleSchema(BookingCancellationConsentSchema):
    start = Instant(required=True)
    duration_minutes = BoundedInteger(MIN_MATCH_MINUTES, MAX_MATCH_MINUTES, required=True)
    lane_ids = fields.List(
        fields.UUID(), validate=validate.Length(LANES_PER_MATCH, MAX_QUALIFIER_COUNT), required=True
    )

    @validates("lane_ids")
    def validate_distinct_lanes(self, lane_ids: list[UUID], **_: Any) -> None:
        if len(set(lane_ids)) != len(lane_ids):
            raise ValidationError("Must not repeat a lane.")


class MatchSchema(BaseSchema):
    """A decided match that is no bye and has no scores is a walkover."""

    id = fields.UUID(required=True)
    division = fields.String(required=True, allow_none=True)
    round = fields.Integer(required=True)
    round_count = fields.Integer(required=True)
    slot = fields.Integer(required=True)
    is_bye = fields.Boolean(required=True)
    seed_a = fields.Integer(required=True, allow_none=True)
    seed_b = fields.Integer(required=True, allow_none=True)
    athlete_a_id = fields.UUID(required=True, allow_none=True)
    athlete_b_id = fields.UUID(required=True, allow_none=True)
    name_a = fields.String(required=True, allow_none=True)
    name_b = fields.String(required=True, allow_none=True)
    score_a_tenths = Tenths(required=True, allow_none=True, data_key="score_a")
    score_b_tenths = Tenths(required=True, allow_none=True, data_key="score_b")
    winner_id = fields.UUID(required=True, allow_none=True)
    scheduled_at = Instant(required=True, allow_none=True)
    lane_name_a = fields.String(required=True, allow_none=True)
    lane_name_b = fields.String(required=True, allow_none=True)


class PlacementSchema(BaseSchema):
    division = fields.String(required=True, allow_none=True)
    rank = fields.Integer(required=True)
    user_id = fields.UUID(required=True)
    name = fields.String(required=True)


class BracketSchema(BaseSchema):
    standings_version = fields.Integer(required=True)
    matches = fields.List(fields.Nested(MatchSchema), required=True)
    placements = fields.List(fields.Nested(PlacementSchema), required=True)


class MatchResultCreateSchema(BaseSchema):
    """A result without scores is a walkover."""

    id = fields.UUID(required=True)
    tournament_id = fields.UUID(required=True)
    match_id = fields.UUID(required=True)
    athlete_a_id = fields.UUID(required=True)
    athlete_b_id = fields.UUID(required=True)
    score_a_tenths = BoundedTenths(0, MAX_MATCH_POINTS, data_key="score_a", load_default=None)
    score_b_tenths = BoundedTenths(0, MAX_MATCH_POINTS, data_key="score_b", load_default=None)
    winner_id = fields.UUID(load_default=None)
    entered_at = Instant(required=True)
    reset_dependent_matches = fields.Boolean(load_default=False)

    @validates_schema
    def validate_score_pair(self, values: dict[str, Any], **_: Any) -> None:
        if (values["score_a_tenths"] is None) != (values["score_b_tenths"] is None):
            raise ValidationError("scoreA and scoreB must both be set or both be null.", "scoreB")


class MatchHistoryItemSchema(BaseSchema):
    id = fields.UUID(required=True)
    winner = fields.Nested(PersonSchema, required=True)
    score_a_tenths = Tenths(required=True, allow_none=True, data_key="score_a")
    score_b_tenths = Tenths(required=True, allow_none=True, data_key="score_b")
    state = fields.Enum(ScoreState, by_value=True, required=True)
    entered_by = fields.Nested(PersonSchema, required=True)
    entered_at = Instant(required=True)
