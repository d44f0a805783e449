"""An athlete's results in the finished tournaments of one club."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from tenring.core.pagination import DEFAULT_PAGE_SIZE, Page, fetch_page
from tenring.results.brackets.placements import list_placements_by_id
from tenring.results.standings.rows import StandingRow
from tenring.results.standings.service import get_standings_by_id
from tenring.tournaments.models import (
    Registration,
    RegistrationStatus,
    Tournament,
    TournamentStatus,
)


@dataclass(frozen=True)
class AthleteResult:
    tournament: Tournament
    standing: StandingRow
    ranked_athlete_count: int
    # The rank in a decided bracket, or else in the standings.
    final_rank: int | None


def list_athlete_results(
    club_id: UUID, user_id: UUID, *, cursor: str | None = None, limit: int = DEFAULT_PAGE_SIZE
) -> Page:
    """Return a page of `AthleteResult`, newest first, with a constant number of statements."""
    statement = (
        select(Tournament)
        .join(Registration, Registration.tournament_id == Tournament.id)
        .where(
            Tournament.club_id == club_id,
            Tournament.status == TournamentStatus.FINISHED,
            Registration.user_id == user_id,
            Registration.status == RegistrationStatus.CONFIRMED,
        )
    )
    sort_columns = (Tournament.start_date, Tournament.id)
    page = fetch_page(statement, sort_columns, cursor=cursor, limit=limit, descending=True)
    standings_by_id = get_standings_by_id(page.items)
    placements_by_id = list_placements_by_id(standings_by_id)

    results = []
    for tournament in page.items:
        rows = standings_by_id[tournament.id].rows
        bracket_ranks = {item.user_id: item.rank for item in placements_by_id[tournament.id]}
        ranked_count = sum(row.placing.rank is not None for row in rows)
        results += [
            AthleteResult(tournament, row, ranked_count, _get_final_rank(row, bracket_ranks))
            for row in rows
            if row.user_id == user_id
        ]
    return Page(results, page.next_cursor)


def _get_final_rank(row: StandingRow, bracket_ranks: dict[UUID, int]) -> int | None:
    if bracket_ranks and row.is_out_of_competition:
        return None
    return bracket_ranks.get(row.user_id, row.placing.rank)
