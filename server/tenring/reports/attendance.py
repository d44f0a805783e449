from typing import Any

from sqlalchemy import ColumnElement, func, select

from tenring.clubs.models import Group
from tenring.extensions import db
from tenring.reports.scope import ReportScope, calculate_rate
from tenring.training.models import AttendanceRecord, AttendanceStatus
from tenring.training.statistics import ATTENDANCE_RATE
from tenring.users.models import User


def build_attendance_report(scope: ReportScope) -> dict[str, Any]:
    """A roll call has no discipline, so that part of `scope` does not apply."""
    record_filter = _build_record_filter(scope)
    status_counts = [
        func.count().filter(AttendanceRecord.status == status).label(f"{status}_count")
        for status in AttendanceStatus
    ]
    figures = (
        select(AttendanceRecord.user_id, *status_counts, ATTENDANCE_RATE.label("rate"))
        .where(record_filter)
        .group_by(AttendanceRecord.user_id)
        .subquery()
    )
    rows = db.session.execute(
        select(figures, User.name)
        .join(User, User.id == figures.c.user_id)
        .order_by(figures.c.rate.desc().nulls_last(), User.name)
    ).all()
    bucket = scope.build_bucket_column(AttendanceRecord.date)
    rates = select(bucket, ATTENDANCE_RATE).where(record_filter).group_by(bucket)

    present_count = sum(row.present_count for row in rows)
    absent_count = sum(row.absent_count for row in rows)
    return {
        "rate": calculate_rate(present_count, present_count + absent_count),
        "present_count": present_count,
        "absent_count": absent_count,
        "excused_count": sum(row.excused_count for row in rows),
        "chart": scope.build_chart(dict(db.session.execute(rates).all())),
        "rows": rows,
    }


def _build_record_filter(scope: ReportScope) -> ColumnElement[bool]:
    club_group_ids = select(Group.id).where(Group.club_id == scope.club.id)
    group_ids = club_group_ids if scope.group_ids is None else scope.group_ids
    is_in_period = AttendanceRecord.date.between(scope.start_date, scope.end_date)
    return AttendanceRecord.group_id.in_(group_ids) & is_in_period
