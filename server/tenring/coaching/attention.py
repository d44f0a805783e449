"""The signals that tell a coach which athletes of a group need them."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, Subquery, func, select, true

from tenring.clubs.models import Club, Group, GroupMember
from tenring.disciplines.catalog import DisciplineKey
from tenring.eligibility.expiry import DocumentKind, get_earliest_expiries
from tenring.extensions import db
from tenring.tournaments.models import ACTIVE_STATUSES, Registration, RegistrationStatus, Tournament
from tenring.training.drills.assignments import list_open_assignments
from tenring.training.models import AttendanceRecord, AttendanceStatus, PracticeSession
from tenring.training.statistics import IS_COMPARABLE_SESSION, SESSION_AVERAGE_TENTHS

CONSECUTIVE_ABSENCE_COUNT = 3
# An average is falling when the recent sessions score this much less per series than the baseline.
MIN_DROP_TENTHS = 10
RECENT_SESSION_COUNT = 3
BASELINE_SESSION_COUNT = 7
FALLING_AVERAGE_MAX_AGE = timedelta(days=30)
PERSONAL_BEST_MAX_AGE = timedelta(days=7)


class AttentionKind(StrEnum):
    """In order of urgency."""

    EXPIRING_DOCUMENT = "expiring_document"
    ABSENCES = "absences"
    FALLING_AVERAGE = "falling_average"
    OVERDUE_DRILL = "overdue_drill"
    PERSONAL_BEST = "personal_best"


@dataclass(frozen=True)
class AttentionItem:
    kind: AttentionKind
    user_id: UUID
    discipline: DisciplineKey | None = None
    # Per series: the new best, or the drop of the average.
    points_tenths: int | None = None
    document_kind: DocumentKind | None = None
    # The drill and its due date, or the tournament and the document's expiry date.
    subject_name: str | None = None
    deadline: date | None = None


def list_attention_items(group: Group) -> list[AttentionItem]:
    member_ids = [member.id for member in group.members]
    items = [
        *_list_expiring_documents(group.club, member_ids),
        *_list_absences(group),
        *_list_score_changes(group.club.today, member_ids),
        *_list_overdue_drills(group.club, member_ids),
    ]
    kinds = list(AttentionKind)
    return sorted(items, key=lambda item: (kinds.index(item.kind), member_ids.index(item.user_id)))


def _list_expiring_documents(club: Club, user_ids: list[UUID]) -> list[AttentionItem]:
    entries = db.session.execute(
        select(Registration.user_id, Tournament.name, Tournament.start_date)
        .join(Registration.tournament)
        .where(
            Registration.user_id.in_(user_ids),
            Registration.status != RegistrationStatus.WITHDRAWN,
            Tournament.club_id == club.id,
            Tournament.status.in_(ACTIVE_STATUSES),
            Tournament.start_date >= club.today,
        )
        .order_by(Tournament.start_date.desc())
    )
    next_tournaments = {user_id: (name, start_date) for user_id, name, start_date in entries}
    expiries = get_earliest_expiries(club, list(next_tournaments))
    return [
        AttentionItem(
            AttentionKind.EXPIRING_DOCUMENT,
            user_id,
            document_kind=expiry.kind,
            subject_name=name,
            deadline=expiry.expires_on,
        )
        for user_id, (name, start_date) in next_tournaments.items()
        if (expiry := expiries.get(user_id)) and expiry.expires_on < start_date
    ]


def _list_absences(group: Group) -> list[AttentionItem]:
    latest_records = (
        select(AttendanceRecord.status)
        .filter_by(group_id=group.id, user_id=GroupMember.user_id)
        .order_by(AttendanceRecord.date.desc())
        .limit(CONSECUTIVE_ABSENCE_COUNT)
        .lateral()
    )
    user_ids = db.session.scalars(
        select(GroupMember.user_id)
        .join(latest_records, true())
        .where(GroupMember.group_id == group.id, latest_records.c.status == AttendanceStatus.ABSENT)
        .group_by(GroupMember.user_id)
        .having(func.count() == CONSECUTIVE_ABSENCE_COUNT)
    )
    return [AttentionItem(AttentionKind.ABSENCES, user_id) for user_id in user_ids]


def _list_score_changes(today: date, user_ids: list[UUID]) -> list[AttentionItem]:
    """List falling averages and new personal bests."""
    is_new = PracticeSession.date >= today - PERSONAL_BEST_MAX_AGE
    histories = (
        select(
            PracticeSession.user_id,
            PracticeSession.discipline,
            func.count().label("session_count"),
            func.max(PracticeSession.date).label("last_date"),
            func.max(SESSION_AVERAGE_TENTHS).filter(is_new).label("new_best"),
            func.max(SESSION_AVERAGE_TENTHS).filter(~is_new).label("previous_best"),
        )
        .where(PracticeSession.user_id.in_(user_ids), IS_COMPARABLE_SESSION)
        .group_by(PracticeSession.user_id, PracticeSession.discipline)
        .subquery()
    )
    recent = _select_latest_average(histories, 0, RECENT_SESSION_COUNT)
    baseline = _select_latest_average(histories, RECENT_SESSION_COUNT, BASELINE_SESSION_COUNT)
    rows = db.session.execute(select(histories, (baseline - recent).label("drop")))

    items = []
    for row in rows:
        has_baseline = row.session_count >= 2 * RECENT_SESSION_COUNT
        is_active = row.last_date >= today - FALLING_AVERAGE_MAX_AGE
        if has_baseline and is_active and round(row.drop) >= MIN_DROP_TENTHS:
            kind = AttentionKind.FALLING_AVERAGE
            items.append(AttentionItem(kind, row.user_id, row.discipline, round(row.drop)))
        if None not in (row.new_best, row.previous_best) and row.new_best > row.previous_best:
            kind = AttentionKind.PERSONAL_BEST
            items.append(AttentionItem(kind, row.user_id, row.discipline, round(row.new_best)))
    return items


def _select_latest_average(histories: Subquery, offset: int, limit: int) -> ScalarSelect[Any]:
    """Average `limit` sessions of each history, after skipping the newest `offset`."""
    sessions = (
        select(SESSION_AVERAGE_TENTHS.label("average"))
        .where(
            PracticeSession.user_id == histories.c.user_id,
            PracticeSession.discipline == histories.c.discipline,
            IS_COMPARABLE_SESSION,
        )
        .order_by(PracticeSession.date.desc(), PracticeSession.created_at.desc())
        .offset(offset)
        .limit(limit)
        .correlate(histories)
        .subquery()
    )
    return select(func.avg(sessions.c.average)).scalar_subquery()


def _list_overdue_drills(club: Club, user_ids: list[UUID]) -> list[AttentionItem]:
    """List the most recently missed due date of each athlete."""
    items_by_user_id = {
        assignment.user_id: AttentionItem(
            AttentionKind.OVERDUE_DRILL,
            assignment.user_id,
            subject_name=assignment.drill.title,
            deadline=assignment.due_on,
        )
        for assignment in list_open_assignments(club.id, user_ids)
        if assignment.due_on and assignment.due_on < club.today
    }
    return list(items_by_user_id.values())
