"""Average, best and trend per athlete, in points per series within one discipline."""

from enum import StrEnum
from typing import Any

from sqlalchemy import Float, Subquery, cast, func, select

from tenring.disciplines.catalog import DisciplineKey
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
    discipline = scope.discipline or _find_most_common_discipline(results)
    weighted_sum = func.sum(results.c.average * results.c.weight)
    average = cast(weighted_sum / func.sum(results.c.weight), Float)
    day_index = results.c.date - scope.start_date
    trend = func.regr_slope(results.c.average, day_index) * (
        func.max(day_index) - func.min(day_index)
    )

    figures = (
        select(
            results.c.user_id,
            func.count().label("result_count"),
            func.sum(results.c.weight).label("weight"),
            average.label("average"),
            func.max(results.c.average).label("best"),
            trend.label("trend"),
        )
        .where(results.c.discipline == discipline)
        .group_by(results.c.user_id)
        .subquery()
    )
    rows = db.session.execute(
        select(figures, User.name)
        .join(User, User.id == figures.c.user_id)
        .order_by(figures.c.average.desc(), User.name)
    ).all()
    bucket = scope.build_bucket_column(results.c.date)
    averages = select(bucket, average).where(results.c.discipline == discipline).group_by(bucket)

    return {
        "discipline": discipline,
        "average": calculate_rate(
            sum(row.average * row.weight for row in rows), sum(row.weight for row in rows)
        ),
        "best": max((row.best for row in rows), default=None),
        "result_count": sum(row.result_count for row in rows),
        "chart": scope.build_chart(dict(db.session.execute(averages).all())),
        "rows": rows,
    }


def _select_practice_results(scope: ReportScope) -> Subquery:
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
        .subquery()
    )


def _select_tournament_results(scope: ReportScope) -> Subquery:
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
        .subquery()
    )


def _find_most_common_discipline(results: Subquery) -> DisciplineKey | None:
    discipline: DisciplineKey | None = db.session.scalar(
        select(results.c.discipline)
        .group_by(results.c.discipline)
        .order_by(func.count().desc(), results.c.discipline)
        .limit(1)
    )
    return discipline
