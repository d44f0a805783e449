from collections import OrderedDict
from threading import Lock
from uuid import UUID

from tenring.results.standings.rows import Standings


class StandingsCache:
    """The latest standings of recently read tournaments, in the memory of one worker.

    A reader passes the version that it read from the database, so workers need no invalidation.
    """

    def __init__(self, max_row_count: int) -> None:
        self._max_row_count = max_row_count
        self._standings_by_id: OrderedDict[UUID, Standings] = OrderedDict()
        self._lock = Lock()

    def find_standings(self, tournament_id: UUID, version: int) -> Standings | None:
        with self._lock:
            standings = self._standings_by_id.get(tournament_id)
            if standings is None or standings.version != version:
                return None
            self._standings_by_id.move_to_end(tournament_id)
            return standings

    def store_standings(self, tournament_id: UUID, standings: Standings) -> None:
        with self._lock:
            self._standings_by_id[tournament_id] = standings
            self._standings_by_id.move_to_end(tournament_id)
            while self._count_rows() > self._max_row_count:
                self._standings_by_id.popitem(last=False)

    def _count_rows(self) -> int:
        # Empty standings count as one row, so that their number is limited too.
        return sum(len(standings.rows) or 1 for standings in self._standings_by_id.values())
