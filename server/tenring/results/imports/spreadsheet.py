"""Reads a result list: one athlete per row and one column per series."""

import re
from functools import cache, partial

from tenring.core.errors import InvalidInputError
from tenring.core.tables import (
    CellError,
    Row,
    Table,
    find_table,
    list_translations,
    normalize_label,
    parse_integer,
    parse_text,
)
from tenring.disciplines.catalog import DISCIPLINES, MAX_SERIES_COUNT, SHOTS_PER_SERIES
from tenring.disciplines.scoring import validate_series
from tenring.results.imports.records import (
    AthleteRecord,
    SeriesValue,
    parse_start_number,
    parse_tenths,
)
from tenring.tournaments.models import ResultStatus, Tournament

# Each key also matches its column heading in every app language.
EXTRA_ALIASES = {
    "start_number": ("bib", "bib no", "bib number", "start no", "startnr", "stnr", "dossard"),
    "name": ("athlete", "full name", "shooter", "Sportler", "Schütze", "tireur", "deportista"),
    "first_name": ("given name", "forename"),
    "last_name": ("surname", "family name", "Familienname", "apellido"),
    "home_club": ("home club", "team"),
    "division": ("category", "class"),
    "inner_tens": ("inner 10s", "total inner tens", "x", "xs", "10x", "x count", "IZ"),
    "status": ("result status", "IRM"),
}
IDENTITY_KEYS = ("start_number", "name", "last_name")
SERIES_KEYS = {series: f"series_{series}" for series in range(1, MAX_SERIES_COUNT + 1)}
# Ranking points only, out of competition, außer Konkurrenz, hors concours, fuera de concurso.
OUT_OF_COMPETITION_CODES = {"rpo", "ooc", "ak", "hc", "fc"}
QUALIFIED_CODES = {"q", "qf"}
EMPTY_MARKER = re.compile(r"[-–—]+")
INNER_TEN_SUFFIX = re.compile(r" ?[xX×*]$")


def read_spreadsheet(rows: list[Row], tournament: Tournament) -> tuple[Table, list[AthleteRecord]]:
    table = find_table(rows, _build_aliases(), IDENTITY_KEYS)
    if not table.columns.keys() & SERIES_KEYS.values():
        raise InvalidInputError(
            "series_columns_not_found", "no column has a heading such as 'Series 1' or 'S1'"
        )
    return table, [_read_record(table, row, tournament) for row in table.rows]


@cache
def _build_aliases() -> dict[str, list[str]]:
    aliases = {
        key: [*list_translations(f"results.column.{key}"), *extra_aliases]
        for key, extra_aliases in EXTRA_ALIASES.items()
    }
    templates = [
        *list_translations("results.column.series"),
        "S{number}",
        "{number}. Serie",
        "{number}",
    ]
    for series, key in SERIES_KEYS.items():
        aliases[key] = [template.format(number=series) for template in templates]
    return aliases


def _read_record(table: Table, row: Row, tournament: Tournament) -> AthleteRecord:
    status_code = table.parse_cell(row, "status", _parse_status_code)
    division_label = normalize_label(table.get_text(row, "division"))
    divisions = [name for name in tournament.divisions if normalize_label(name) == division_label]
    return AthleteRecord(
        row=row,
        start_number=table.parse_cell(row, "start_number", parse_start_number),
        name=_read_name(table, row),
        home_club=table.parse_cell(row, "home_club", parse_text) or "",
        division=divisions[0] if divisions else None,
        values_by_series={
            series: value
            for series, key in SERIES_KEYS.items()
            if (value := table.parse_cell(row, key, partial(_parse_series, tournament, series)))
        },
        total_inner_tens=table.parse_cell(
            row, "inner_tens", partial(_parse_inner_tens, tournament)
        ),
        status=next((status for status in ResultStatus if status == status_code), None),
        is_out_of_competition=status_code in OUT_OF_COMPETITION_CODES,
    )


def _read_name(table: Table, row: Row) -> str | None:
    first_name, last_name, name = (
        table.parse_cell(row, key, parse_text) for key in ("first_name", "last_name", "name")
    )
    # Beside a first name, "Name" and "Nom" mean the last name.
    parts = (first_name, last_name or name) if first_name else (name or last_name,)
    return " ".join(filter(None, parts)) or None


def _parse_series(tournament: Tournament, series: int, text: str) -> SeriesValue | None:
    if EMPTY_MARKER.fullmatch(text):
        return None
    if series > tournament.series_count:
        raise CellError(
            "invalid_series_number",
            f"series={series} exceeds series_count={tournament.series_count}",
            {"max": tournament.series_count},
        )
    score_tenths = parse_tenths(text)
    validate_series(DISCIPLINES[tournament.discipline], score_tenths, None)
    return SeriesValue(score_tenths)


def _parse_inner_tens(tournament: Tournament, text: str) -> int | None:
    if EMPTY_MARKER.fullmatch(text):
        return None
    count = parse_integer(INNER_TEN_SUFFIX.sub("", text))
    max_count = tournament.series_count * SHOTS_PER_SERIES
    if not 0 <= count <= max_count:
        raise CellError(
            "invalid_inner_tens",
            f"inner_tens={count} must be between 0 and {max_count}",
            {"max": max_count},
        )
    return count


def _parse_status_code(text: str) -> str:
    code = normalize_label(text)
    if code and code not in {*ResultStatus, *OUT_OF_COMPETITION_CODES, *QUALIFIED_CODES}:
        raise CellError("cell_unknown_result_status", "status must be DNS, DNF, DSQ, RPO or Q")
    return code
