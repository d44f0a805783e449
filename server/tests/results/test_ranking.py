from copy import deepcopy

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tenring.results.standings.ranking import Result, TieCriterion, TieDecision, rank_results
from tenring.tournaments.models import ResultStatus, TieBreak

SEEDED = settings(derandomize=True, database=None, deadline=None)


def build_result(scores, inner_tens=None, shoot_off=None, status=None, division=None):
    series = [None if score is None else round(score * 10) for score in scores]
    shot_series = [tenths for tenths in series if tenths is not None]
    return Result(
        series_tenths=series,
        total_tenths=sum(shot_series) if shot_series else None,
        inner_tens=inner_tens,
        shoot_off_tenths=shoot_off,
        status=status,
        division=division,
    )


def list_ranks(results, tie_break=TieBreak.INNER_TENS):
    """Return the rank of each of `results`, in their order."""
    rank_results(results, tie_break)
    return [result.placing.rank for result in results]


# The ranges are narrow, so that most examples contain ties.
result_lists = st.lists(
    st.builds(
        build_result,
        scores=st.lists(st.integers(98, 100), min_size=3, max_size=3),
        inner_tens=st.integers(0, 2),
        status=st.sampled_from([None, None, None, *ResultStatus]),
        division=st.sampled_from([None, "Women", "Men"]),
    ),
    max_size=25,
)


def test_inner_tens_break_equal_totals():
    assert list_ranks([build_result([96, 98], 20), build_result([98, 96], 25)]) == [2, 1]


def test_countback_ignores_inner_tens():
    results = [build_result([96, 98], 20), build_result([98, 96], 25)]

    assert list_ranks(results, TieBreak.COUNTBACK) == [1, 2]


def test_countback_continues_past_last_series():
    lower = build_result([95, 98, 96, 97, 96, 94], 15)
    higher = build_result([95, 95, 98, 97, 97, 94], 15)

    assert list_ranks([lower, higher]) == [2, 1]


def test_equal_results_share_rank():
    assert list_ranks([build_result([score]) for score in (99, 98, 98, 97)]) == [1, 2, 2, 4]


def test_shoot_off_precedes_inner_tens():
    results = [build_result([98], 8, shoot_off=90), build_result([98], 1, shoot_off=100)]

    assert list_ranks(results) == [2, 1]


def test_shoot_off_does_not_outweigh_total():
    assert list_ranks([build_result([98], shoot_off=500), build_result([99])]) == [2, 1]


def test_score_of_zero_is_ranked():
    assert list_ranks([build_result([None]), build_result([0])]) == [None, 1]


def test_unranked_order_is_no_score_then_dns_then_dsq():
    statuses = (ResultStatus.DSQ, ResultStatus.DNS, None)

    placed = rank_results(
        [build_result([None], status=item) for item in statuses], TieBreak.COUNTBACK
    )

    assert [result.status for result in placed] == [None, ResultStatus.DNS, ResultStatus.DSQ]


@pytest.mark.parametrize(
    ("leader", "expected_decision"),
    [
        (build_result([97, 98, 99], 5, shoot_off=100), TieDecision(TieCriterion.SHOOT_OFF)),
        (build_result([97, 98, 99], 6), TieDecision(TieCriterion.INNER_TENS)),
        (build_result([96, 99, 99], 5), TieDecision(TieCriterion.SERIES, 2)),
        (build_result([97, 98, 99], 5), None),
        (build_result([99, 99, 99], 5), None),
    ],
)
def test_tie_decision_names_first_differing_criterion(leader, expected_decision):
    placed = rank_results([build_result([97, 98, 99], 5), leader], TieBreak.INNER_TENS)

    assert [result.placing.tie_decision for result in placed] == [expected_decision, None]


@SEEDED
@given(result_lists, st.sampled_from(TieBreak))
def test_rank_is_one_more_than_count_of_better_results(results, tie_break):
    def is_better(first, second):
        differences = [first.total_tenths - second.total_tenths]
        if tie_break is TieBreak.INNER_TENS:
            differences.append(first.inner_tens - second.inner_tens)
        differences += [
            first.series_tenths[index] - second.series_tenths[index] for index in (2, 1, 0)
        ]
        return next(filter(None, differences), 0) > 0

    ranked = [result for result in results if result.status in (None, ResultStatus.DNF)]
    expected_ranks = [
        1 + sum(is_better(other, result) for other in ranked) if result in ranked else None
        for result in results
    ]

    assert list_ranks(results, tie_break) == expected_ranks


@SEEDED
@given(result_lists)
def test_ranks_do_not_depend_on_input_order(results):
    assert list_ranks(results[::-1]) == list_ranks(results)[::-1]


@SEEDED
@given(result_lists)
def test_division_ranks_equal_ranks_of_that_division_alone(results):
    women = [result for result in results if result.division == "Women"]
    expected_ranks = list_ranks(deepcopy(women))

    rank_results(results, TieBreak.INNER_TENS)

    assert [result.division_placing.rank for result in women] == expected_ranks
