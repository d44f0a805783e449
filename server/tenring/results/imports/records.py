from dataclasses import dataclass, field
from decimal import Decimal
from typing import NamedTuple

from tenring.core.tables import CellError, Row, parse_decimal, parse_integer
from tenring.tournaments.models import MAX_START_NUMBER, ResultStatus


class SeriesValue(NamedTuple):
    score_tenths: int
    inner_tens: int | None = None


@dataclass
class AthleteRecord:
    """What a file states about one athlete. What it leaves out is not changed by the import."""

    # The row that errors about the athlete refer to.
    row: Row
    start_number: int | None
    name: str | None = None
    home_club: str = ""
    division: str | None = None
    values_by_series: dict[int, SeriesValue] = field(default_factory=dict)
    total_inner_tens: int | None = None
    status: ResultStatus | None = None
    is_out_of_competition: bool = False


def parse_start_number(text: str) -> int:
    start_number = parse_integer(text)
    if not 1 <= start_number <= MAX_START_NUMBER:
        raise CellError(
            "cell_invalid_start_number",
            f"start_number={start_number} must be between 1 and {MAX_START_NUMBER}",
        )
    return start_number


def parse_tenths(text: str) -> int:
    tenths = parse_decimal(text) * Decimal(10)
    if tenths != int(tenths):
        raise CellError("cell_too_many_decimals", f"value={text} has more than one decimal")
    return int(tenths)
