from functools import cache
from typing import Any

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import aliased

from tenring.extensions import db
from tenring.lanes.models import Lane
from tenring.results.brackets.models import Match, MatchResult
from tenring.results.brackets.placements import list_placements_by_id
from tenring.results.scores.models import ScoreState
from tenring.results.standings.service import get_standings_by_id
from tenring.tournaments.models import Tournament
from tenring.users.models import User


def build_bracket(tournament: Tournament) -> dict[str, Any]:
    rows = db.session.execute(_build_match_statement(), {"tournament_id": tournament.id})
    matches = [row._asdict() for row in rows]
    placements = []
    if any(match["winner_id"] and match["round"] == match["round_count"] for match in matches):
        placements = list_placements_by_id(get_standings_by_id([tournament]))[tournament.id]
    return {
        "standings_version": tournament.standings_version,
        "matches": matches,
        "placements": placements,
    }


# Building this statement takes longer than executing it.
@cache
def _build_match_statement() -> Select[*tuple[Any, ...]]:
    athlete_a, athlete_b = aliased(User), aliased(User)
    lane_a, lane_b = aliased(Lane), aliased(Lane)
    return (
        select(
            Match.__table__,
            athlete_a.name.label("name_a"),
            athlete_b.name.label("name_b"),
            lane_a.name.label("lane_name_a"),
            lane_b.name.label("lane_name_b"),
            MatchResult.score_a_tenths,
            MatchResult.score_b_tenths,
        )
        .select_from(Match)
        .outerjoin(athlete_a, athlete_a.id == Match.athlete_a_id)
        .outerjoin(athlete_b, athlete_b.id == Match.athlete_b_id)
        .outerjoin(lane_a, lane_a.id == Match.lane_a_id)
        .outerjoin(lane_b, lane_b.id == Match.lane_b_id)
        .outerjoin(
            MatchResult,
            (MatchResult.match_id == Match.id) & (MatchResult.state == ScoreState.CURRENT),
        )
        .where(Match.tournament_id == bindparam("tournament_id"))
        .order_by(Match.bracket_index, Match.round, Match.slot)
    )
