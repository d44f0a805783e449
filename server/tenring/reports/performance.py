"""Average, best and trend per athlete, in points per series within one discipline."""

from enum import StrEnum
from itertools import groupby
from typing import Any

from sqlalchemy import CTE, Float, Row, Subquery, cast, func, select

from tenring.extensions import db
from tenring.reports.scope import ReportScope, calculate_rate
from tenring.results.scores.queries import select_score_totals
from tenring.tournaments.models import Registration, RegistrationStatus, ResultStatus, Tournament
from tenring.training.models import PracticeSession
from tenring.training.statistics import IS_COMPARABLE_SESSION, SESSION_AVERAGE_TENTHS
from tenring.users.models import User


class PerformanceSource(StrEnum):
    PRACTICE = "practice"
    TOURNAMENTS = "tournaments"


def build_performance_report(scope: ReportScope, source: PerformanceSource) -> dict[str, Any]:
    """Without a discipline in `scope`, report the one with the most results.

    The trend is the change along the least-squares line from the first result to the last.
    """
    is_practice = source is PerformanceSource.PRACTICE
    results = _select_practice_results(scope) if is_practice else _select_tournament_results(scope)
    figures = _select_figures(scope, results)
    all_rows = db.session.execute(
        select(figures, User.name)
        .outerjoin(User, User.id == figures.c.user_id)
        .order_by(figures.c.average.desc(), User.name)
    ).all()
    rows = [row for row in all_rows if row.user_id]
    day_rows = sorted((row for row in all_rows if row.date), key=lambda row: row.date)
    averages_by_bucket = {
        bucket: _calculate_average(list(bucket_rows))
        for bucket, bucket_rows in groupby(day_rows, key=lambda row: scope.get_bucket(row.date))
    }

    return {
        "discipline": rows[0].discipline if rows else scope.discipline,
        "average": _calculate_average(rows),
        "best": max((row.best for row in rows), default=None),
        "result_count": sum(row.result_count for row in rows),
        "chart": scope.build_chart(averages_by_bucket),
        "rows": rows,
    }


def _calculate_average(rows: list[Row[*tuple[Any, ...]]]) -> float | None:
    return calculate_rate(
        sum(row.average * row.weight for row in rows), sum(row.weight for row in rows)
    )


def _select_figures(scope: ReportScope, results: CTE) -> Subquery:
    """Aggregate `results` in one pass: a row has either a `user_id` or a `date`."""
    most_common_discipline = (
        select(results.c.discipline)
        .group_by(results.c.discipline)
        .order_by(func.count().desc(), results.c.discipline)
        .limit(1)
        .correlate(None)
    )
    discipline = scope.discipline or most_common_discipline.scalar_subquery()
    weighted_sum = func.sum(results.c.average * results.c.weight)
    day_index = results.c.date - scope.start_date
    trend = func.regr_slope(results.c.average, day_index) * (
        func.max(day_index) - func.min(day_index)
    )
    return (
        select(
            results.c.discipline,
            results.c.user_id,
            results.c.date,
            func.count().label("result_count"),
            func.sum(results.c.weight).label("weight"),
            cast(weighted_sum / func.sum(results.c.weight), Float).label("average"),
            func.max(results.c.average).label("best"),
            trend.label("trend"),
        )
        .where(results.c.discipline == discipline)
        .group_by(results.c.discipline, func.grouping_sets(results.c.user_id, results.c.date))
        .subquery()
    )


def _select_practice_results(scope: ReportScope) -> CTE:
    return (
        select(
            PracticeSession.user_id,
            PracticeSession.date,
            PracticeSession.discipline,
            (SESSION_AVERAGE_TENTHS / 10.0).label("average"),
            PracticeSession.shot_count.label("weight"),
        )
        .where(IS_COMPARABLE_SESSION, scope.build_member_filter(PracticeSession.user_id))
        .where(PracticeSession.date.between(scope.start_date, scope.end_date))
        .cte()
    )


def _select_tournament_results(scope: ReportScope) -> CTE:
    tournament_ids = db.session.scalars(
        select(Tournament.id).where(scope.build_tournament_filter())
    ).all()
    totals = select_score_totals(tournament_ids)
    return (
        select(
            Registration.user_id,
            Tournament.start_date.label("date"),
            Tournament.discipline,
            (cast(totals.c.total_tenths, Float) / cast(totals.c.series_count * 10, Float)).label(
                "average"
            ),
            cast(totals.c.series_count, Float).label("weight"),
        )
        .join_from(Registration, Tournament)
        .join(
            totals,
            (totals.c.tournament_id == Tournament.id) & (totals.c.user_id == Registration.user_id),
        )
        .where(Registration.status == RegistrationStatus.CONFIRMED)
        .where(Registration.result_status.is_distinct_from(ResultStatus.DSQ))
        .where(scope.build_member_filter(Registration.user_id))
        .cte()
    )
