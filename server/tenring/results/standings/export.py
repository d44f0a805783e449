"""The standings as a table that the score import reads back."""

from decimal import Decimal

from tenring.core.i18n import Locale, translate_text
from tenring.disciplines.catalog import DISCIPLINES
from tenring.results.standings.rows import StandingRow
from tenring.results.standings.service import get_standings
from tenring.tournaments.models import Tournament

OUT_OF_COMPETITION_CODE = "RPO"


def build_export_header(tournament: Tournament, locale: Locale) -> list[str]:
    def translate_column(name: str, **parameters: int) -> str:
        return translate_text(f"results.column.{name}", locale, **parameters)

    return [
        *map(translate_column, ("rank", "start_number", "name", "home_club", "division")),
        *(translate_column("series", number=index + 1) for index in range(tournament.series_count)),
        *map(translate_column, ("inner_tens", "total", "status")),
    ]


def build_export_rows(tournament: Tournament, locale: Locale) -> list[list[object]]:
    is_decimal = DISCIPLINES[tournament.discipline].is_decimal

    def to_points(tenths: int | None) -> Decimal | int | None:
        if tenths is None:
            return None
        return Decimal(tenths).scaleb(-1) if is_decimal else tenths // 10

    return [
        [
            row.placing.rank,
            row.start_number,
            row.name or translate_text("core.former_athlete", locale),
            row.home_club,
            row.division,
            *map(to_points, row.series_tenths),
            row.inner_tens,
            to_points(row.total_tenths),
            get_status_code(row),
        ]
        for row in get_standings(tournament).rows
    ]


def get_status_code(row: StandingRow) -> str:
    if row.status:
        return row.status.upper()
    return OUT_OF_COMPETITION_CODE if row.is_out_of_competition else ""
