from collections import Counter
from datetime import date
from typing import Any

from sqlalchemy import func, select

from tenring.extensions import db
from tenring.reports.scope import ReportScope
from tenring.tournaments.models import Registration, RegistrationStatus, ResultStatus, Tournament
from tenring.users.models import User


def build_participation_report(scope: ReportScope) -> dict[str, Any]:
    """A start is a confirmed entry that is not DNS. Guests count as starts, but have no row."""
    is_start = (
        (Registration.tournament_id == Tournament.id)
        & (Registration.status == RegistrationStatus.CONFIRMED)
        & Registration.result_status.is_distinct_from(ResultStatus.DNS)
    )
    start_count = func.count(Registration.id).label("start_count")
    tournaments = db.session.execute(
        select(
            Tournament.id,
            Tournament.name,
            Tournament.start_date,
            Tournament.discipline,
            start_count,
        )
        .outerjoin(Registration, is_start & scope.build_group_filter(Registration.user_id))
        .where(scope.build_tournament_filter())
        .group_by(Tournament.id)
        .order_by(Tournament.start_date.desc(), Tournament.name)
    ).all()
    athletes = db.session.execute(
        select(User.id.label("user_id"), User.name, start_count)
        .join(Registration, Registration.user_id == User.id)
        .join(Tournament, is_start)
        .where(scope.build_tournament_filter(), scope.build_member_filter(User.id))
        .group_by(User.id)
        .order_by(start_count.desc(), User.name)
    ).mappings()

    start_counts: Counter[date] = Counter()
    for tournament in tournaments:
        start_counts[scope.get_bucket(tournament.start_date)] += tournament.start_count
    return {
        "start_count": start_counts.total(),
        "chart": scope.build_chart(start_counts, default=0),
        "tournaments": tournaments,
        "rows": [{**row, "rate": row["start_count"] / len(tournaments)} for row in athletes],
    }
