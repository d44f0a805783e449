"""Orders qualification results and names the criterion that separates equal totals."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from itertools import zip_longest
from operator import eq, itemgetter
from typing import NamedTuple, TypeVar

from tenring.tournaments.models import ResultStatus, TieBreak

# Sorts below a recorded value of 0.
MISSING_VALUE = -1
RANKED_STATUSES = (None, ResultStatus.DNF)
UNRANKED_ORDER = {None: 0, ResultStatus.DNF: 1, ResultStatus.DNS: 2, ResultStatus.DSQ: 3}


class TieCriterion(StrEnum):
    SHOOT_OFF = "shoot_off"
    INNER_TENS = "inner_tens"
    SERIES = "series"


class TieDecision(NamedTuple):
    criterion: TieCriterion
    series: int | None = None


class Placing(NamedTuple):
    rank: int | None = None
    # Why this result is ahead of the next rank, if that has the same total.
    tie_decision: TieDecision | None = None


UNRANKED = Placing()


@dataclass(slots=True, kw_only=True)
class Result:
    # One item per series, after penalties; None for a series that was not shot.
    series_tenths: list[int | None]
    total_tenths: int | None
    inner_tens: int | None
    shoot_off_tenths: int | None
    status: ResultStatus | None
    division: str | None
    placing: Placing = UNRANKED
    division_placing: Placing = UNRANKED

    @property
    def is_ranked(self) -> bool:
        return self.total_tenths is not None and self.status in RANKED_STATUSES

    @property
    def completed_series_count(self) -> int:
        return len(self.series_tenths) - self.series_tenths.count(None)


ResultT = TypeVar("ResultT", bound=Result)
# The total, the shoot-off, the inner tens, then the series from last to first.
SortKey = list[int]
DECISIONS_BY_KEY_INDEX = {
    1: TieDecision(TieCriterion.SHOOT_OFF),
    2: TieDecision(TieCriterion.INNER_TENS),
}


def rank_results(results: Sequence[ResultT], tie_break: TieBreak) -> list[ResultT]:
    """Set both placings and return the results from first to last. Equal ones keep their order."""
    counts_inner_tens = tie_break is TieBreak.INNER_TENS
    ranked = [
        (_build_sort_key(item, counts_inner_tens), item) for item in results if item.is_ranked
    ]
    ranked.sort(key=itemgetter(0), reverse=True)

    ranked_by_division = defaultdict(list)
    for (key, result), placing in zip(ranked, _list_placings(ranked), strict=True):
        result.placing = placing
        if result.division:
            ranked_by_division[result.division].append((key, result))
    for group in ranked_by_division.values():
        for (_, result), placing in zip(group, _list_placings(group), strict=True):
            result.division_placing = placing

    unranked = [result for result in results if not result.is_ranked]
    unranked.sort(key=lambda result: UNRANKED_ORDER[result.status])
    return [result for _, result in ranked] + unranked


def _build_sort_key(result: Result, counts_inner_tens: bool) -> SortKey:
    inner_tens = (result.inner_tens or 0) if counts_inner_tens else 0
    values = (result.total_tenths, result.shoot_off_tenths, inner_tens, *result.series_tenths[::-1])
    return [MISSING_VALUE if value is None else value for value in values]


def _list_placings(ranked: Sequence[tuple[SortKey, Result]]) -> list[Placing]:
    placings: list[Placing] = []
    keys = [key for key, _ in ranked]
    for position, (key, next_key) in enumerate(zip_longest(keys, keys[1:]), start=1):
        if key != next_key:
            tied_count = position - len(placings)
            placings += [Placing(len(placings) + 1, _find_tie_decision(key, next_key))] * tied_count
    return placings


def _find_tie_decision(key: SortKey, next_key: SortKey | None) -> TieDecision | None:
    if next_key is None or key[0] != next_key[0]:
        return None
    index = list(map(eq, key, next_key)).index(False)
    return DECISIONS_BY_KEY_INDEX.get(index) or TieDecision(TieCriterion.SERIES, len(key) - index)
