from collections import Counter
from random import Random
from uuid import UUID

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tenring.results.brackets.seeding import build_first_round
from tenring.results.brackets.tree import BracketTree, build_matches

SEEDED = settings(derandomize=True, database=None, deadline=None, max_examples=40)
ALL_COUNTS = range(2, 257)


def build_bracket(athlete_count, has_bronze_match=False):
    athlete_ids = [UUID(int=seed) for seed in range(1, athlete_count + 1)]
    return build_matches(athlete_ids, has_bronze_match)


def decide_matches(matches, choose_winner):
    tree = BracketTree(matches)
    for match in matches:
        if match.winner_id is None:
            tree.set_winner(match, choose_winner([match.athlete_a_id, match.athlete_b_id]))


@pytest.mark.parametrize(
    ("count", "expected_pairs"),
    [
        (2, [(1, 2)]),
        (6, [(1, None), (4, 5), (2, None), (3, 6)]),
        (8, [(1, 8), (4, 5), (2, 7), (3, 6)]),
        (16, [(1, 16), (8, 9), (4, 13), (5, 12), (2, 15), (7, 10), (3, 14), (6, 11)]),
    ],
)
def test_first_round_has_standard_order(count, expected_pairs):
    assert build_first_round(count) == expected_pairs


def test_every_size_seeds_each_athlete_once():
    for count in ALL_COUNTS:
        seeds = [seed for pair in build_first_round(count) for seed in pair if seed]

        assert sorted(seeds) == list(range(1, count + 1))


def test_every_size_gives_byes_to_top_seeds():
    for count in ALL_COUNTS:
        slot_count = next(2**exponent for exponent in range(9) if 2**exponent >= count)

        bye_seeds = [seed for seed, opponent in build_first_round(count) if opponent is None]

        assert sorted(bye_seeds) == list(range(1, slot_count - count + 1))


@SEEDED
@given(st.integers(2, 256))
def test_top_two_seeds_meet_in_final(count):
    matches = build_bracket(count)

    decide_matches(matches, min)

    assert (matches[-1].seed_a, matches[-1].seed_b) == (1, 2)


@SEEDED
@given(st.integers(2, 256), st.integers())
def test_everyone_but_champion_loses_once_after_a_correction(count, random_seed):
    random = Random(random_seed)
    matches = build_bracket(count)
    decide_matches(matches, random.choice)
    corrected_match = random.choice([match for match in matches if not match.is_bye])

    BracketTree(matches).set_winner(corrected_match, corrected_match.loser_id)
    decide_matches(matches, random.choice)

    loss_counts = Counter(match.loser_id.int for match in matches if not match.is_bye)
    assert loss_counts == Counter(set(range(1, count + 1)) - {matches[-1].winner_id.int})


def test_two_byes_do_not_decide_second_round_match():
    matches = build_bracket(5)

    assert [match.winner_id for match in matches if match.round == 2] == [None, None]


def test_three_athletes_have_no_bronze_match():
    assert not any(match.is_bronze for match in build_bracket(3, has_bronze_match=True))
