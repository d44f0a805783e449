from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, select

from tenring.clubs.models import Club, Group, GroupMember, Membership
from tenring.clubs.permissions import is_coach_of
from tenring.coaching.attention import list_attention_items
from tenring.eligibility.expiry import get_earliest_expiries
from tenring.eligibility.waivers.status import list_pending_waivers
from tenring.extensions import db
from tenring.training.attendance.service import find_latest_roll_call
from tenring.training.drills.assignments import list_athlete_assignments
from tenring.training.models import AttendanceRecord, PracticeSession
from tenring.training.statistics import (
    ATTENDANCE_RATE,
    IS_COMPARABLE_SESSION,
    OVERALL_AVERAGE_TENTHS,
    SESSION_AVERAGE_TENTHS,
)
from tenring.users.models import User

ATTENDANCE_RATE_PERIOD = timedelta(days=90)
RECENT_ATTENDANCE_COUNT = 6
RECENT_DRILL_COUNT = 5


def get_roster(group: Group) -> dict[str, Any]:
    group_rate = _select_attendance_rate(group.club).where(AttendanceRecord.group_id == group.id)
    member_rate = group_rate.where(AttendanceRecord.user_id == User.id)
    last_practice_date = select(func.max(PracticeSession.date)).filter_by(user_id=User.id)
    athletes = db.session.execute(
        select(
            User.id,
            User.name,
            User.photo_id,
            member_rate.scalar_subquery().label("attendance_rate"),
            last_practice_date.scalar_subquery().label("last_practice_date"),
        )
        .join(GroupMember)
        .where(GroupMember.group_id == group.id)
        .order_by(User.name)
    )
    return {
        "group": group,
        "coach": group.coach,
        "athletes": athletes.all(),
        "attendance_rate": db.session.scalar(group_rate),
        "latest_roll_call": find_latest_roll_call(group.id),
        "attention_items": list_attention_items(group),
    }


def get_athlete_overview(viewer: Membership, athlete: User) -> dict[str, Any]:
    club = viewer.club
    group_names = db.session.scalars(
        select(Group.name)
        .join(GroupMember)
        .where(Group.club_id == club.id, GroupMember.user_id == athlete.id)
        .order_by(Group.name)
    )
    assignments = list_athlete_assignments(
        club.id, athlete.id, cursor=None, limit=RECENT_DRILL_COUNT
    )
    return {
        "athlete": athlete,
        "group_names": group_names.all(),
        "is_coach": is_coach_of(viewer, athlete.id),
        "practice_aggregates": _list_practice_aggregates(athlete.id),
        **_summarize_attendance(club, athlete.id),
        "drill_assignments": assignments.items,
        "pending_waiver_count": len(list_pending_waivers(club, [athlete.id])),
        "earliest_expiry": get_earliest_expiries(club, [athlete.id]).get(athlete.id),
    }


def _select_attendance_rate(club: Club) -> Select[Any]:
    return select(ATTENDANCE_RATE).where(
        AttendanceRecord.date > club.today - ATTENDANCE_RATE_PERIOD
    )


def _summarize_attendance(club: Club, user_id: UUID) -> dict[str, Any]:
    is_own_record = (AttendanceRecord.user_id == user_id) & AttendanceRecord.group_id.in_(
        select(Group.id).filter_by(club_id=club.id)
    )
    recent_records = db.session.scalars(
        select(AttendanceRecord)
        .where(is_own_record)
        .order_by(AttendanceRecord.date.desc())
        .limit(RECENT_ATTENDANCE_COUNT)
    )
    return {
        "attendance_rate": db.session.scalar(_select_attendance_rate(club).where(is_own_record)),
        "recent_attendance": recent_records.all()[::-1],
    }


def _list_practice_aggregates(user_id: UUID) -> Sequence[Row[*tuple[Any, ...]]]:
    return db.session.execute(
        select(
            PracticeSession.discipline,
            func.count().label("session_count"),
            OVERALL_AVERAGE_TENTHS.label("average_tenths"),
            func.max(SESSION_AVERAGE_TENTHS).label("best_tenths"),
        )
        .where(PracticeSession.user_id == user_id, IS_COMPARABLE_SESSION)
        .group_by(PracticeSession.discipline)
        .order_by(func.count().desc(), PracticeSession.discipline)
    ).all()
