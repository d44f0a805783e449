from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from tenring.clubs.models import Group
from tenring.core.clock import clamp_to_now
from tenring.core.errors import InvalidInputError
from tenring.core.pagination import Page, fetch_page
from tenring.extensions import db
from tenring.training.models import AttendanceRecord, AttendanceStatus
from tenring.training.statistics import ATTENDANCE_RATE


def get_roll_call(group_id: UUID, day: date) -> dict[str, Any]:
    records = db.session.scalars(select(AttendanceRecord).filter_by(group_id=group_id, date=day))
    return {"date": day, "records": records.all()}


def find_latest_roll_call(group_id: UUID) -> dict[str, Any] | None:
    day = db.session.scalar(select(func.max(AttendanceRecord.date)).filter_by(group_id=group_id))
    return get_roll_call(group_id, day) if day else None


def list_roll_calls(group_id: UUID, *, cursor: str | None, limit: int) -> Page:
    status_counts = [
        func.count().filter(AttendanceRecord.status == status).label(f"{status}_count")
        for status in AttendanceStatus
    ]
    statement = (
        select(AttendanceRecord.date, ATTENDANCE_RATE.label("attendance_rate"), *status_counts)
        .where(AttendanceRecord.group_id == group_id)
        .group_by(AttendanceRecord.date)
    )
    return fetch_page(
        statement, [AttendanceRecord.date], cursor=cursor, limit=limit, descending=True
    )


def save_roll_call(
    group: Group, day: date, statuses: dict[UUID, AttendanceStatus], entered_at: datetime
) -> None:
    """The latest `entered_at` wins per athlete.

    Athletes outside the group are skipped: they may have left it while the phone was offline.
    """
    if day > group.club.today:
        raise InvalidInputError(
            "future_roll_call_date",
            f"date={day} is after the club's date={group.club.today}",
            {"field": "date"},
        )
    entered_at = clamp_to_now(entered_at)
    rows = [
        {"user_id": member.id, "status": statuses[member.id]}
        for member in group.members
        if member.id in statuses
    ]
    if not rows:
        return
    statement = insert(AttendanceRecord).values(group_id=group.id, date=day, entered_at=entered_at)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=["group_id", "date", "user_id"],
            set_={"status": statement.excluded.status, "entered_at": statement.excluded.entered_at},
            where=AttendanceRecord.entered_at <= statement.excluded.entered_at,
        ),
        rows,
    )


def delete_roll_call(group_id: UUID, day: date) -> None:
    db.session.execute(delete(AttendanceRecord).filter_by(group_id=group_id, date=day))
