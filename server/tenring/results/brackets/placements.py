"""The final order of the athletes of each bracket whose final is decided."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from tenring.extensions import db
from tenring.results.brackets.models import BRONZE_SLOT, FINAL_SLOT, Match
from tenring.results.standings.rows import Standings
from tenring.tournaments.models import ResultStatus


@dataclass(frozen=True)
class Placement:
    division: str | None
    rank: int
    user_id: UUID
    name: str


def list_placements_by_id(
    standings_by_id: Mapping[UUID, Standings],
) -> defaultdict[UUID, list[Placement]]:
    """Return each tournament's placements. Athletes behind a disqualified one move up."""
    matches_by_bracket = defaultdict(list)
    for match in db.session.scalars(
        select(Match)
        .where(Match.tournament_id.in_(standings_by_id))
        .order_by(Match.bracket_index, Match.slot)
    ):
        matches_by_bracket[match.tournament_id, match.division].append(match)

    placements_by_id: defaultdict[UUID, list[Placement]] = defaultdict(list)
    for (tournament_id, division), matches in matches_by_bracket.items():
        rows = standings_by_id[tournament_id].rows
        names = {row.user_id: row.name for row in rows if row.status is not ResultStatus.DSQ}
        placements: list[Placement] = []
        for user_ids in _group_by_outcome(matches):
            rank = len(placements) + 1
            placements += [
                Placement(division, rank, user_id, names[user_id])
                for user_id in user_ids
                if user_id and user_id in names
            ]
        placements_by_id[tournament_id] += placements
    return placements_by_id


def _group_by_outcome(matches: list[Match]) -> list[list[UUID | None]]:
    """The losers of one round share a rank, unless a bronze match separates them."""
    last_round = {match.slot: match for match in matches if match.round == match.round_count}
    final, bronze = last_round[FINAL_SLOT], last_round.get(BRONZE_SLOT)
    if final.winner_id is None:
        return []
    loser_groups = [
        [match.loser_id for match in matches if match.round == round_number]
        for round_number in range(final.round - 1, 0, -1)
    ]
    if bronze and bronze.winner_id:
        loser_groups[:1] = [[bronze.winner_id], [bronze.loser_id]]
    return [[final.winner_id], [final.loser_id], *loser_groups]
