"""Compares a file with a tournament, without changing anything."""

from collections.abc import Hashable
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from tenring.core.tables import CellError, Table, read_rows
from tenring.disciplines.catalog import DISCIPLINES
from tenring.extensions import db
from tenring.results.imports.matching import EntryIndex, build_name_key
from tenring.results.imports.records import AthleteRecord, SeriesValue
from tenring.results.imports.siusdata import is_shot_row, read_siusdata
from tenring.results.imports.spreadsheet import IDENTITY_KEYS, read_spreadsheet
from tenring.results.scores.models import ScoreEntry, ScoreState
from tenring.results.standings.service import get_standings
from tenring.tournaments.models import Registration, RegistrationStatus, Tournament


@dataclass
class AthletePlan:
    record: AthleteRecord
    # None for an athlete who becomes a guest.
    registration: Registration | None
    changed_values: dict[int, SeriesValue]
    replaced_score_ids: list[UUID] = field(default_factory=list)


@dataclass
class ImportPlan:
    table: Table
    athletes: list[AthletePlan]


def plan_import(tournament: Tournament, content: bytes, *, create_guests: bool) -> ImportPlan:
    rows = read_rows(content)
    if any(map(is_shot_row, rows)):
        discipline = DISCIPLINES[tournament.discipline]
        table, records = read_siusdata(rows, discipline, tournament.series_count)
    else:
        table, records = read_spreadsheet(rows, tournament)

    athletes = _match_records(tournament, table, records)
    for athlete in athletes:
        if athlete.registration is None and not create_guests:
            error = CellError("unknown_athlete", "no confirmed entry has this name or start number")
            table.add_error(athlete.record.row, _get_identity_key(table, athlete.record), error)
    _compare_with_current_scores(tournament, athletes)
    return ImportPlan(table, athletes)


def _match_records(
    tournament: Tournament, table: Table, records: list[AthleteRecord]
) -> list[AthletePlan]:
    index = EntryIndex(
        db.session.scalars(
            select(Registration)
            .options(joinedload(Registration.user))
            .where(
                Registration.tournament_id == tournament.id,
                Registration.status == RegistrationStatus.CONFIRMED,
            )
        )
    )
    row_numbers_by_identity: dict[Hashable, int] = {}
    athletes = []
    for record in records:
        try:
            registration = index.find_entry(record)
            identity = registration.id if registration else _get_guest_identity(record)
            first_row_number = row_numbers_by_identity.setdefault(identity, record.row.number)
            if first_row_number != record.row.number:
                message = f"row={first_row_number} has the same athlete"
                raise CellError("duplicate_athlete", message, {"firstRow": first_row_number})
        except CellError as error:
            table.add_error(record.row, _get_identity_key(table, record), error)
        else:
            athletes.append(AthletePlan(record, registration, dict(record.values_by_series)))
    return athletes


def _get_guest_identity(record: AthleteRecord) -> Hashable:
    if record.start_number:
        return record.start_number
    if record.name:
        return build_name_key(record.name)
    raise CellError("athlete_missing", "row has neither a name nor a start number")


def _get_identity_key(table: Table, record: AthleteRecord) -> str | None:
    """Return the column that an error about the athlete points to, preferably a name."""
    return next((key for key in reversed(IDENTITY_KEYS) if table.get_text(record.row, key)), None)


def _compare_with_current_scores(tournament: Tournament, athletes: list[AthletePlan]) -> None:
    plans = {athlete.registration.user_id: athlete for athlete in athletes if athlete.registration}
    standing_rows = {row.user_id: row for row in get_standings(tournament).rows}
    current_scores = db.session.execute(
        select(
            ScoreEntry.id,
            ScoreEntry.user_id,
            ScoreEntry.series,
            ScoreEntry.score_tenths,
            ScoreEntry.inner_tens,
        ).where(ScoreEntry.tournament_id == tournament.id, ScoreEntry.state == ScoreState.CURRENT)
    )
    for score_id, user_id, series, score_tenths, inner_tens in current_scores:
        plan = plans.get(user_id)
        if plan is None or series not in plan.changed_values:
            continue
        value = plan.changed_values[series]
        # A result list shows a series after its penalty, which must not be deducted twice.
        net_tenths = standing_rows[user_id].series_tenths[series - 1]
        is_same_score = value.score_tenths in (score_tenths, net_tenths)
        if is_same_score and value.inner_tens in (None, inner_tens):
            del plan.changed_values[series]
        else:
            plan.replaced_score_ids.append(score_id)
