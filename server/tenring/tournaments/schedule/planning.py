"""Divides time windows into relays and distributes athletes over them. No database access."""

from collections.abc import Iterable, Iterator, Sequence, Set
from dataclasses import dataclass
from datetime import datetime, timedelta

from tenring.lanes.periods import Period


@dataclass(frozen=True)
class RelayTime:
    shooting: Period
    # `shooting` and as much of the following changeover as the window holds.
    reserved: Period


def generate_relay_times(
    windows: Iterable[Period], duration: timedelta, changeover: timedelta
) -> Iterator[RelayTime]:
    """Yield the relays that fit into `windows` in order, at least `changeover` apart."""
    start: datetime | None = None
    for window in sorted(windows):
        start = max(start, window.start) if start else window.start
        while (end := start + duration) <= window.end:
            yield RelayTime(Period(start, end), Period(start, min(end + changeover, window.end)))
            start = end + changeover


def distribute_athletes(
    capacities: Sequence[int], blocked_relays: Sequence[Set[int]]
) -> list[list[int]]:
    """Return the ascending athlete indexes of each relay, for as many athletes as possible.

    `blocked_relays[athlete]` holds the indexes of the relays that the athlete cannot attend.
    Athletes with such a constraint are matched first. The others fill the relays in index order.
    """
    matching = _Matching(capacities, blocked_relays)
    for athlete, blocked in enumerate(blocked_relays):
        if blocked:
            matching.add_athlete(athlete)

    unconstrained = (athlete for athlete, blocked in enumerate(blocked_relays) if not blocked)
    vacancies = [
        relay
        for relay, capacity in zip(matching.relays, capacities, strict=True)
        for _ in range(capacity - len(relay))
    ]
    for relay, athlete in zip(vacancies, unconstrained, strict=False):
        relay.append(athlete)
    return [sorted(relay) for relay in matching.relays]


class _Matching:
    """A maximum bipartite matching of athletes to relays, built from augmenting paths."""

    def __init__(self, capacities: Sequence[int], blocked_relays: Sequence[Set[int]]) -> None:
        self.relays: list[list[int]] = [[] for _ in capacities]
        self._capacities = capacities
        self._blocked_relays = blocked_relays
        # A failed search proves that no later path can lead through the relays that it visited.
        self._saturated: set[int] = set()

    def add_athlete(self, athlete: int) -> None:
        visited = set(self._saturated)
        if not self._augment_path(athlete, visited):
            self._saturated = visited

    def _augment_path(self, athlete: int, visited: set[int]) -> bool:
        """Put `athlete` into the earliest relay with a vacancy, else move another athlete on."""
        candidates = [
            index
            for index in range(len(self.relays))
            if index not in visited and index not in self._blocked_relays[athlete]
        ]
        for index in candidates:
            if len(self.relays[index]) < self._capacities[index]:
                self.relays[index].append(athlete)
                return True

        visited.update(candidates)
        for index in candidates:
            for position, other_athlete in enumerate(self.relays[index]):
                if self._augment_path(other_athlete, visited):
                    self.relays[index][position] = athlete
                    return True
        return False
