"""Orders qualification results and names the criterion that separates equal totals."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum
from itertools import zip_longest
from typing import NamedTuple, TypeVar

from tenring.tournaments.models import ResultStatus, TieBreak

# Sorts below a recorded value of 0.
MISSING_VALUE = -1
UNRANKED_ORDER = {None: 0, ResultStatus.DNF: 1, ResultStatus.DNS: 2, ResultStatus.DSQ: 3}


class TieCriterion(StrEnum):
    SHOOT_OFF = "shoot_off"
    INNER_TENS = "inner_tens"
    SERIES = "series"


@dataclass(slots=True)
class Result:
    # One item per series, after penalties; None for a series that was not shot.
    series_tenths: list[int | None]
    total_tenths: int | None
    inner_tens: int | None
    shoot_off_tenths: int | None
    status: ResultStatus | None

    @property
    def is_ranked(self) -> bool:
        return self.total_tenths is not None and self.status in (None, ResultStatus.DNF)

    @property
    def completed_series_count(self) -> int:
        return len(self.series_tenths) - self.series_tenths.count(None)


@dataclass(frozen=True, slots=True)
class TieDecision:
    criterion: TieCriterion
    series: int | None = None


@dataclass(slots=True)
class Placing:
    rank: int | None = None
    # Why this result is ahead of the next rank, if that has the same total.
    tie_decision: TieDecision | None = None


class SortKey(NamedTuple):
    total: int
    shoot_off: int
    inner_tens: int
    series_from_last: tuple[int, ...]


ResultT = TypeVar("ResultT", bound=Result)


def rank_results(results: Iterable[ResultT], tie_break: TieBreak) -> list[tuple[ResultT, Placing]]:
    """Return the results from first to last. Equal ones share a rank and keep their order."""
    results_by_key: dict[SortKey, list[ResultT]] = {}
    unranked_results = []
    for result in results:
        if result.is_ranked:
            results_by_key.setdefault(_build_sort_key(result, tie_break), []).append(result)
        else:
            unranked_results.append(result)

    placed_results: list[tuple[ResultT, Placing]] = []
    keys = sorted(results_by_key, reverse=True)
    for key, next_key in zip_longest(keys, keys[1:]):
        placing = Placing(len(placed_results) + 1, _find_tie_decision(key, next_key))
        placed_results += [(result, placing) for result in results_by_key[key]]

    unranked_results.sort(key=lambda result: UNRANKED_ORDER[result.status])
    return placed_results + [(result, Placing()) for result in unranked_results]


def _build_sort_key(result: Result, tie_break: TieBreak) -> SortKey:
    series = [MISSING_VALUE if tenths is None else tenths for tenths in result.series_tenths]
    return SortKey(
        total=result.total_tenths or 0,
        shoot_off=MISSING_VALUE if result.shoot_off_tenths is None else result.shoot_off_tenths,
        inner_tens=(result.inner_tens or 0) if tie_break is TieBreak.INNER_TENS else 0,
        series_from_last=tuple(reversed(series)),
    )


def _find_tie_decision(key: SortKey, next_key: SortKey | None) -> TieDecision | None:
    if next_key is None or key.total != next_key.total:
        return None
    if key.shoot_off != next_key.shoot_off:
        return TieDecision(TieCriterion.SHOOT_OFF)
    if key.inner_tens != next_key.inner_tens:
        return TieDecision(TieCriterion.INNER_TENS)
    pairs = zip(key.series_from_last, next_key.series_from_last, strict=True)
    offset = next(index for index, (own, other) in enumerate(pairs) if own != other)
    return TieDecision(TieCriterion.SERIES, series=len(key.series_from_last) - offset)
