"""The standings of a tournament, as plain values that are safe to share between requests."""

from dataclasses import dataclass
from functools import cached_property
from typing import Any
from uuid import UUID

import orjson

from tenring.results.standings.ranking import Result, TieDecision


@dataclass(slots=True, kw_only=True)
class StandingRow(Result):
    penalty_tenths: int | None
    user_id: UUID
    name: str
    home_club: str
    start_number: int | None
    is_out_of_competition: bool


@dataclass(frozen=True)
class Standings:
    version: int
    rows: list[StandingRow]

    @cached_property
    def encoded_json(self) -> bytes:
        """The body that `StandingsSchema` describes; marshmallow is too slow for 2,000 rows."""
        body = {"standingsVersion": self.version, "rows": list(map(_serialize_row, self.rows))}
        return orjson.dumps(body)


def _serialize_row(row: StandingRow) -> dict[str, Any]:
    return {
        "userId": row.user_id,
        "name": row.name,
        "homeClub": row.home_club,
        "division": row.division,
        "startNumber": row.start_number,
        "rank": row.placing.rank,
        "tieDecision": _serialize_decision(row.placing.tie_decision),
        "divisionRank": row.division_placing.rank,
        "divisionTieDecision": _serialize_decision(row.division_placing.tie_decision),
        "seriesScores": list(map(_to_points, row.series_tenths)),
        "total": _to_points(row.total_tenths),
        "innerTens": row.inner_tens,
        "penaltyPoints": _to_points(row.penalty_tenths),
        "shootOffScore": _to_points(row.shoot_off_tenths),
        "status": row.status,
        "isOutOfCompetition": row.is_out_of_competition,
    }


def _serialize_decision(decision: TieDecision | None) -> dict[str, Any] | None:
    return {"criterion": decision.criterion, "series": decision.series} if decision else None


def _to_points(tenths: int | None) -> float | None:
    return None if tenths is None else tenths / 10
