from collections import defaultdict
from collections.abc import Collection
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, bindparam, func, select

from tenring.extensions import db
from tenring.results.scores.queries import select_score_totals
from tenring.results.standings.cache import StandingsCache
from tenring.results.standings.ranking import rank_results
from tenring.results.standings.rows import StandingRow, Standings
from tenring.tournaments.models import Registration, RegistrationStatus, Tournament
from tenring.users.models import User

# About 1.3 kB per row, including its JSON.
MAX_CACHED_ROW_COUNT = 10_000

_cache = StandingsCache(MAX_CACHED_ROW_COUNT)


def get_standings(tournament: Tournament) -> Standings:
    """The result is cached, so the transaction must have no uncommitted change to them."""
    return get_standings_by_id([tournament])[tournament.id]


def get_standings_by_id(tournaments: Collection[Tournament]) -> dict[UUID, Standings]:
    """Return the standings of each tournament, with at most one SQL statement."""
    standings_by_id = {
        tournament.id: standings
        for tournament in tournaments
        if (standings := _cache.find_standings(tournament.id, tournament.standings_version))
    }
    uncached = [tournament for tournament in tournaments if tournament.id not in standings_by_id]
    if uncached:
        rows_by_id = _fetch_rows(uncached)
        for tournament in uncached:
            rows = rank_results(rows_by_id[tournament.id], tournament.tie_break)
            standings_by_id[tournament.id] = Standings(tournament.standings_version, rows)
            _cache.store_standings(tournament.id, standings_by_id[tournament.id])
    return standings_by_id


def _fetch_rows(tournaments: Collection[Tournament]) -> defaultdict[UUID, list[StandingRow]]:
    series_counts = {tournament.id: tournament.series_count for tournament in tournaments}
    rows_by_id = defaultdict(list)
    for row in db.session.execute(
        _build_statement(), {"tournament_ids": list(series_counts)}
    ).all():
        # The scores of a withdrawn athlete have no entry.
        if tournament_id := row[0]:
            rows_by_id[tournament_id].append(_build_row(row, series_counts[tournament_id]))
    return rows_by_id


# Building this statement takes longer than executing it for a small tournament.
@cache
def _build_statement() -> Select[*tuple[Any, ...]]:
    tournament_ids = bindparam(
        "tournament_ids", type_=Registration.tournament_id.type, expanding=True
    )
    totals = select_score_totals(tournament_ids)
    entries = (
        select(Registration, User.name)
        .join(User, User.id == Registration.user_id)
        .where(
            Registration.tournament_id.in_(tournament_ids),
            Registration.status == RegistrationStatus.CONFIRMED,
        )
        .subquery()
    )
    inner_tens = func.coalesce(totals.c.inner_tens, entries.c.imported_inner_ten_count)
    return (
        select(
            entries.c.tournament_id,
            totals.c.series_numbers,
            totals.c.series_tenths,
            totals.c.total_tenths,
            inner_tens.label("inner_tens"),
            entries.c.shoot_off_tenths,
            entries.c.result_status,
            totals.c.penalty_tenths,
            entries.c.user_id,
            entries.c.name,
            entries.c.home_club,
            entries.c.division,
            entries.c.start_number,
            entries.c.is_out_of_competition,
        )
        # The planner expects one row for a tournament that is newer than its statistics, and then
        # picks a quadratic nested loop. A full join is always a hash or merge join.
        .join_from(
            entries,
            totals,
            (totals.c.tournament_id == entries.c.tournament_id)
            & (totals.c.user_id == entries.c.user_id),
            full=True,
        )
        .order_by(entries.c.start_number)
    )


def _build_row(row: Row[*tuple[Any, ...]], series_count: int) -> StandingRow:
    # Reading a `Row` by attribute would take a third of the time of a 2,000-athlete response.
    (
        _,
        series_numbers,
        series_tenths,
        total_tenths,
        inner_tens,
        shoot_off_tenths,
        status,
        penalty_tenths,
        user_id,
        name,
        home_club,
        division,
        start_number,
        is_out_of_competition,
    ) = row
    tenths_by_series = dict(zip(series_numbers or (), series_tenths or (), strict=True))
    return StandingRow(
        series_tenths=list(map(tenths_by_series.get, range(1, series_count + 1))),
        total_tenths=total_tenths,
        inner_tens=inner_tens,
        shoot_off_tenths=shoot_off_tenths,
        status=status,
        penalty_tenths=penalty_tenths,
        user_id=user_id,
        name=name,
        home_club=home_club,
        division=division,
        start_number=start_number,
        is_out_of_competition=is_out_of_competition,
    )
