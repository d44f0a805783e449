from datetime import UTC, datetime, timedelta
from itertools import combinations, pairwise

from hypothesis import given, settings
from hypothesis import strategies as st

from tenring.lanes.periods import Period
from tenring.tournaments.schedule.planning import distribute_athletes, generate_relay_times

ORIGIN = datetime(2027, 3, 6, tzinfo=UTC)
RELAY_COUNT = 5

seeded = settings(derandomize=True, deadline=None)
capacity_lists = st.lists(st.integers(0, 4), min_size=RELAY_COUNT, max_size=RELAY_COUNT)
blocked_relay_lists = st.lists(st.sets(st.integers(0, RELAY_COUNT - 1)), max_size=20)


def build_period(start_minutes, duration_minutes):
    start = ORIGIN + timedelta(minutes=start_minutes)
    return Period(start, start + timedelta(minutes=duration_minutes))


window_lists = st.lists(st.builds(build_period, st.integers(0, 3000), st.integers(1, 600)))
durations = st.integers(10, 120).map(lambda minutes: timedelta(minutes=minutes))
changeovers = st.integers(0, 60).map(lambda minutes: timedelta(minutes=minutes))


def calculate_maximum_matching_size(capacities, blocked_relays):
    """The minimum cut: the capacity of some relays plus the athletes who can attend another."""
    relays = set(range(RELAY_COUNT))
    return min(
        sum(capacities[index] for index in cut)
        + sum(bool(relays - set(cut) - blocked) for blocked in blocked_relays)
        for size in range(RELAY_COUNT + 1)
        for cut in combinations(relays, size)
    )


@seeded
@given(window_lists, durations, changeovers)
def test_every_reserved_period_lies_within_a_window(windows, duration, changeover):
    periods = [time.reserved for time in generate_relay_times(windows, duration, changeover)]

    for period in periods:
        assert any(window.start <= period.start and period.end <= window.end for window in windows)


@seeded
@given(window_lists, durations, changeovers)
def test_relays_are_at_least_one_changeover_apart(windows, duration, changeover):
    times = generate_relay_times(windows, duration, changeover)

    for earlier, later in pairwise(times):
        assert later.shooting.start - earlier.shooting.end >= changeover


def test_last_relay_of_window_needs_no_changeover():
    times = generate_relay_times(
        [build_period(0, 195)], timedelta(minutes=90), timedelta(minutes=15)
    )

    assert [time.shooting for time in times] == [build_period(0, 90), build_period(105, 90)]


@seeded
@given(capacity_lists, blocked_relay_lists)
def test_no_athlete_is_in_two_relays(capacities, blocked_relays):
    relays = distribute_athletes(capacities, blocked_relays)

    athletes = [athlete for relay in relays for athlete in relay]
    assert len(athletes) == len(set(athletes))


@seeded
@given(capacity_lists, blocked_relay_lists)
def test_no_relay_exceeds_its_capacity(capacities, blocked_relays):
    relays = distribute_athletes(capacities, blocked_relays)

    assert all(len(relay) <= capacity for relay, capacity in zip(relays, capacities, strict=True))


@seeded
@given(capacity_lists, blocked_relay_lists)
def test_no_athlete_is_in_a_blocked_relay(capacities, blocked_relays):
    relays = distribute_athletes(capacities, blocked_relays)

    for index, relay in enumerate(relays):
        assert all(index not in blocked_relays[athlete] for athlete in relay)


@settings(seeded, max_examples=300)
@given(capacity_lists, blocked_relay_lists)
def test_distribution_is_a_maximum_matching(capacities, blocked_relays):
    relays = distribute_athletes(capacities, blocked_relays)

    assert sum(map(len, relays)) == calculate_maximum_matching_size(capacities, blocked_relays)


def test_athletes_fill_earliest_relays_in_order():
    assert distribute_athletes([2, 2, 2], [set(), set(), set()]) == [[0, 1], [2], []]


def test_athlete_moves_for_one_who_has_no_alternative():
    assert distribute_athletes([1, 1, 1], [{2}, {1, 2}]) == [[1], [0], []]
