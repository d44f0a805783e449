"""How athletes move through one bracket. Nothing here queries the database."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from tenring.results.brackets.models import BRONZE_SLOT, Match
from tenring.results.brackets.seeding import build_first_round, count_rounds

# With fewer athletes a semi-final is a bye and has no loser.
MIN_BRONZE_ATHLETE_COUNT = 4


class BracketTree:
    def __init__(self, matches: Iterable[Match]) -> None:
        self._match_by_position = {(match.round, match.slot): match for match in matches}

    def set_winner(self, match: Match, winner_id: UUID | None) -> None:
        """Advance the winner, and a semi-final's loser. Decided later matches are reopened."""
        if match.winner_id == winner_id:
            return
        match.winner_id = winner_id
        seeds = {match.athlete_a_id: match.seed_a, match.athlete_b_id: match.seed_b}
        for next_match in self._list_next_matches(match):
            self.set_winner(next_match, None)
            athlete_id = match.loser_id if next_match.is_bronze else winner_id
            if match.slot % 2:
                next_match.athlete_a_id, next_match.seed_a = athlete_id, seeds.get(athlete_id)
            else:
                next_match.athlete_b_id, next_match.seed_b = athlete_id, seeds.get(athlete_id)

    def list_dependent_matches(self, match: Match) -> list[Match]:
        """List the decided matches that another winner of `match` would reopen."""
        return [
            dependent_match
            for next_match in self._list_next_matches(match)
            if next_match.winner_id
            for dependent_match in (next_match, *self.list_dependent_matches(next_match))
        ]

    def _list_next_matches(self, match: Match) -> list[Match]:
        positions = [(match.round + 1, (match.slot + 1) // 2)]
        if match.round + 1 == match.round_count:
            positions.append((match.round_count, BRONZE_SLOT))
        matches = map(self._match_by_position.get, positions)
        return [next_match for next_match in matches if next_match]


def build_matches(athlete_ids: Sequence[UUID], has_bronze_match: bool) -> list[Match]:
    """Build every round for `athlete_ids`, which are in seed order, and advance the byes."""
    round_count = count_rounds(len(athlete_ids))
    matches = [
        Match(
            round=1,
            round_count=round_count,
            slot=slot,
            is_bye=seed_b is None,
            seed_a=seed_a,
            seed_b=seed_b,
            athlete_a_id=athlete_ids[seed_a - 1],
            athlete_b_id=athlete_ids[seed_b - 1] if seed_b else None,
        )
        for slot, (seed_a, seed_b) in enumerate(build_first_round(len(athlete_ids)), start=1)
    ]
    positions = [
        (round_number, slot)
        for round_number in range(2, round_count + 1)
        for slot in range(1, 2 ** (round_count - round_number) + 1)
    ]
    if has_bronze_match and len(athlete_ids) >= MIN_BRONZE_ATHLETE_COUNT:
        positions.append((round_count, BRONZE_SLOT))
    matches += [
        Match(round=round_number, round_count=round_count, slot=slot, is_bye=False)
        for round_number, slot in positions
    ]

    tree = BracketTree(matches)
    for match in matches:
        if match.is_bye:
            tree.set_winner(match, match.athlete_a_id)
    return matches
