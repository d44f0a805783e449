"""Reads TargetScan and Megalink exports. Scores are taken as recorded, never recomputed."""

import json
from typing import Any
from uuid import UUID, uuid5

from tenring.core.errors import InvalidInputError
from tenring.core.tables import CellError, Row, Table, find_table, parse_decimal, read_rows
from tenring.disciplines.catalog import MAX_SERIES_COUNT, SHOTS_PER_SERIES
from tenring.disciplines.scoring import INNER_TEN_TENTHS
from tenring.extensions import db
from tenring.training.models import PracticeSession
from tenring.training.practice.validation import MAX_POSITION_MM, is_valid_shot_score

MAX_SHOT_COUNT = MAX_SERIES_COUNT * SHOTS_PER_SERIES
INNER_TEN_MARK = "*"
TARGETSCAN_POSITION_KEYS = ("x", "y")
# A Megalink file also has X and Y columns, which are not positions.
MEGALINK_POSITION_KEYS = ("horizontal", "vertical")
ALIASES_BY_KEY: dict[str, list[str]] = {
    "score": ["Ringe", "Ergebnis", "Points", "Puntuación", "Puntos"],
    "horizontal": [],
    "vertical": ["Vertikal"],
    "x": [],
    "y": [],
}


def preview_import(user_id: UUID, content: bytes) -> dict[str, Any]:
    """Return the values of `PracticeImportSchema`."""
    table = find_table(read_rows(content), ALIASES_BY_KEY, ["score"])
    position_keys = _get_position_keys(table)
    if len(table.rows) > MAX_SHOT_COUNT:
        raise InvalidInputError(
            "too_many_practice_shots",
            f"row_count={len(table.rows)} exceeds {MAX_SHOT_COUNT}",
            {"max": MAX_SHOT_COUNT},
        )
    shots = [shot for row in table.rows if (shot := _parse_shot(table, row, position_keys))]
    session_id = uuid5(user_id, json.dumps(shots))
    return {
        **table.summarize_rows(),
        "session_id": session_id,
        "is_imported": db.session.get(PracticeSession, session_id) is not None,
        "shots": [] if table.errors else shots,
    }


def _get_position_keys(table: Table) -> tuple[str, str]:
    for keys in (MEGALINK_POSITION_KEYS, TARGETSCAN_POSITION_KEYS):
        if all(key in table.columns for key in keys):
            return keys
    raise InvalidInputError(
        "not_target_export", "header has neither Horizontal and Vertical, nor x and y columns"
    )


def _parse_shot(table: Table, row: Row, position_keys: tuple[str, str]) -> dict[str, Any] | None:
    score = table.parse_cell(row, "score", _parse_score, is_required=True)
    has_coordinate = any(table.get_text(row, key) for key in position_keys)
    x, y = (
        table.parse_cell(row, key, _parse_coordinate, is_required=has_coordinate)
        for key in position_keys
    )
    if score is None:
        return None
    score_tenths, has_mark = score
    # Targets write a miss at x = y = 0.
    has_position = None not in (x, y) and (score_tenths, x, y) != (0, 0, 0)
    is_flag_recorded = has_mark or position_keys == TARGETSCAN_POSITION_KEYS
    return {
        "score_tenths": score_tenths,
        "is_inner_ten": has_mark if is_flag_recorded else None,
        "x": x if has_position else None,
        "y": y if has_position else None,
    }


def _parse_score(text: str) -> tuple[int, bool]:
    """Return the score in tenths, and whether it is marked as an inner ten."""
    tenths = parse_decimal(text.removesuffix(INNER_TEN_MARK).strip()) * 10
    has_mark = text.endswith(INNER_TEN_MARK)
    is_valid = tenths == int(tenths) and is_valid_shot_score(int(tenths), is_decimal=True)
    if not is_valid or (has_mark and tenths < INNER_TEN_TENTHS):
        raise CellError("cell_not_shot_score", "score must be 0 or 1.0 to 10.9; * requires a ten")
    return int(tenths), has_mark


def _parse_coordinate(text: str) -> float:
    millimetres = parse_decimal(text)
    if abs(millimetres) > MAX_POSITION_MM:
        raise CellError("cell_not_position", f"position={millimetres} exceeds {MAX_POSITION_MM} mm")
    # Unary plus turns -0.00 into 0.00, so that both give the same session id.
    return float(+millimetres)
