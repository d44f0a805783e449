"""Reads a SIUSData export: one shot per row, 28 fields and no header."""

import re
from itertools import dropwhile

from tenring.core.errors import InvalidInputError
from tenring.core.tables import CellError, Row, Table, build_positional_table, parse_integer
from tenring.disciplines.catalog import SHOTS_PER_SERIES, Discipline
from tenring.disciplines.scoring import validate_series
from tenring.results.imports.records import (
    AthleteRecord,
    SeriesValue,
    parse_start_number,
    parse_tenths,
)

FIELD_COUNT = 28
FIELD_INDEXES = {
    "start_number": 0,
    "primary_score": 1,
    "kind": 2,
    "secondary_score": 4,
    "time": 6,
    "inner_ten": 7,
    "manual_status": 16,
}
SHOT_TIME = re.compile(r"\d{1,2}:\d\d")
MATCH_SHOT_KIND = 1
IGNORED_MANUAL_STATUS = 2
MAX_SHOT_TENTHS = 109


def is_shot_row(row: Row) -> bool:
    shot_time = row.get_cell(FIELD_INDEXES["time"])
    return len(row.cells) >= FIELD_COUNT and SHOT_TIME.match(shot_time) is not None


def read_siusdata(
    rows: list[Row], discipline: Discipline, series_count: int
) -> tuple[Table, list[AthleteRecord]]:
    """Add up each athlete's match shots in file order. The last series can be incomplete."""
    table = build_positional_table(list(dropwhile(_is_title_row, rows)), FIELD_INDEXES)
    shots_by_start_number: dict[int, list[tuple[Row, SeriesValue]]] = {}
    for row in table.rows:
        if not _is_counted_shot(table, row):
            continue
        start_number = table.parse_cell(row, "start_number", parse_start_number, is_required=True)
        if start_number:
            shot = _read_shot(table, row, discipline)
            shots_by_start_number.setdefault(start_number, []).append((row, shot))

    records = [
        AthleteRecord(
            row=shots[0][0],
            start_number=start_number,
            values_by_series=_sum_series(table, shots, discipline, series_count),
        )
        for start_number, shots in sorted(shots_by_start_number.items())
    ]
    return table, records


def _is_title_row(row: Row) -> bool:
    return not row.get_cell(FIELD_INDEXES["start_number"]).isdecimal() and not is_shot_row(row)


def _is_counted_shot(table: Table, row: Row) -> bool:
    if not is_shot_row(row):
        message = f"a shot has {FIELD_COUNT} fields and a time; field_count={len(row.cells)}"
        table.add_error(row, None, CellError("row_not_shot", message))
        return False
    return (
        table.parse_cell(row, "kind", parse_integer, is_required=True) == MATCH_SHOT_KIND
        and table.parse_cell(row, "manual_status", parse_integer) != IGNORED_MANUAL_STATUS
    )


def _read_shot(table: Table, row: Row, discipline: Discipline) -> SeriesValue:
    primary = table.parse_cell(row, "primary_score", _parse_shot, is_required=True) or 0
    secondary = table.parse_cell(row, "secondary_score", _parse_shot) or 0
    is_inner_ten = table.parse_cell(row, "inner_ten", parse_integer) == 1
    # The range's configuration decides which of the two fields has the decimal value.
    score_tenths = max(primary, secondary) if discipline.is_decimal else primary - primary % 10
    return SeriesValue(score_tenths, int(is_inner_ten))


def _parse_shot(text: str) -> int:
    tenths = parse_tenths(text)
    if not 0 <= tenths <= MAX_SHOT_TENTHS:
        raise CellError("cell_invalid_shot", f"shot={text} must be between 0 and 10.9")
    return tenths


def _sum_series(
    table: Table, shots: list[tuple[Row, SeriesValue]], discipline: Discipline, series_count: int
) -> dict[int, SeriesValue]:
    max_shot_count = series_count * SHOTS_PER_SERIES
    if len(shots) > max_shot_count:
        error = CellError(
            "too_many_match_shots",
            f"shot_count={len(shots)} exceeds {max_shot_count}",
            {"shotCount": len(shots), "max": max_shot_count},
        )
        table.add_error(shots[max_shot_count][0], "start_number", error)
        return {}

    values_by_series = {}
    for series, offset in enumerate(range(0, len(shots), SHOTS_PER_SERIES), start=1):
        series_shots = [shot for _, shot in shots[offset : offset + SHOTS_PER_SERIES]]
        values_by_series[series] = SeriesValue(
            score_tenths=sum(shot.score_tenths for shot in series_shots),
            inner_tens=sum(shot.inner_tens or 0 for shot in series_shots),
        )
        try:
            validate_series(discipline, *values_by_series[series])
        except InvalidInputError as series_error:
            table.add_error(shots[offset][0], "inner_ten", series_error)
    return values_by_series
