from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select

from tenring.core.errors import ConflictError, InvalidInputError
from tenring.core.queries import bulk_insert_rows
from tenring.extensions import db
from tenring.results.brackets.models import Match, MatchResult
from tenring.results.brackets.scheduling import release_match_lanes
from tenring.results.brackets.seeding import MIN_QUALIFIER_COUNT
from tenring.results.brackets.tree import build_matches
from tenring.results.scores.models import ScoreState
from tenring.results.standings.rows import StandingRow
from tenring.results.standings.service import get_standings
from tenring.tournaments.locking import require_status
from tenring.tournaments.models import ACTIVE_STATUSES, ResultStatus, Tournament, TournamentFormat
from tenring.tournaments.standings_version import invalidate_standings


def generate_bracket(
    tournament: Tournament,
    *,
    qualifier_count: int,
    is_per_division: bool = False,
    has_bronze_match: bool = False,
    seed_user_ids: Sequence[UUID] | None = None,
    discard_results: bool = False,
) -> None:
    """Replace the brackets of a locked tournament. `qualifier_count` is the limit of each one."""
    require_status(tournament, *ACTIVE_STATUSES)
    if tournament.format is not TournamentFormat.BRACKET:
        raise ConflictError("not_bracket_format", f"format={tournament.format} has no bracket")

    candidates = _list_candidates(tournament, seed_user_ids)
    divisions: Sequence[str | None] = tournament.divisions if is_per_division else [None]
    matches = []
    for bracket_index, division in enumerate(divisions):
        athlete_ids = [row.user_id for row in candidates if division in (None, row.division)]
        if len(athlete_ids) >= MIN_QUALIFIER_COUNT:
            for match in build_matches(athlete_ids[:qualifier_count], has_bronze_match):
                match.bracket_index, match.division = bracket_index, division
                matches.append(match)
    if not matches:
        raise ConflictError(
            "not_enough_qualifiers",
            f"candidate_count={len(candidates)} gives no bracket of {MIN_QUALIFIER_COUNT} or more",
        )

    _delete_matches(tournament, discard_results)
    _insert_matches(tournament, matches)
    tournament.has_scores = True
    invalidate_standings(tournament)


def _list_candidates(
    tournament: Tournament, seed_user_ids: Sequence[UUID] | None
) -> list[StandingRow]:
    """Order by `seed_user_ids`, else by rank, else, with no score at all, by start number."""
    rows_by_user_id = {
        row.user_id: row
        for row in get_standings(tournament).rows
        if not row.is_out_of_competition and row.status not in (ResultStatus.DNS, ResultStatus.DSQ)
    }
    if seed_user_ids is None:
        rows = list(rows_by_user_id.values())
        return [row for row in rows if row.is_ranked] or rows

    if len(rows_by_user_id.keys() & seed_user_ids) != len(seed_user_ids):
        raise InvalidInputError(
            "invalid_seeds",
            "seedUserIds must name each athlete once, and only those who can qualify",
        )
    return [rows_by_user_id[user_id] for user_id in seed_user_ids]


def _delete_matches(tournament: Tournament, discard_results: bool) -> None:
    result_count = db.session.scalar(
        select(func.count()).where(
            MatchResult.tournament_id == tournament.id, MatchResult.state == ScoreState.CURRENT
        )
    )
    if result_count and not discard_results:
        raise ConflictError(
            "bracket_has_results",
            f"result_count={result_count} would be deleted without discardResults",
            {"count": result_count},
        )
    release_match_lanes(tournament)
    db.session.execute(delete(Match).where(Match.tournament_id == tournament.id))


def _insert_matches(tournament: Tournament, matches: list[Match]) -> None:
    rows = [
        {
            "tournament_id": tournament.id,
            "bracket_index": match.bracket_index,
            "division": match.division,
            "round": match.round,
            "round_count": match.round_count,
            "slot": match.slot,
            "is_bye": match.is_bye,
            "seed_a": match.seed_a,
            "seed_b": match.seed_b,
            "athlete_a_id": match.athlete_a_id,
            "athlete_b_id": match.athlete_b_id,
            "winner_id": match.winner_id,
        }
        for match in matches
    ]
    bulk_insert_rows(Match, rows)
