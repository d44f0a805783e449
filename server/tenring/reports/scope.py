"""The period, people and discipline that a report covers."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, DateTime, SQLColumnExpression, cast, func, select, true

from tenring.clubs.models import Club, Group, GroupMember, Membership, MembershipStatus, Role
from tenring.core.errors import InvalidInputError, NotFoundError
from tenring.core.queries import get_entity
from tenring.disciplines.catalog import DISCIPLINES, DisciplineKey
from tenring.lanes.models import Lane
from tenring.tournaments.models import Tournament, TournamentStatus
from tenring.training.groups.permissions import require_group_manager
from tenring.training.groups.service import list_managed_groups

MAX_PERIOD_YEARS = 5
MAX_DAY_COUNT_BY_DAY = 14
MAX_DAY_COUNT_BY_WEEK = 120


class ReportInterval(StrEnum):
    """The time that one point of a chart covers. The values are those of `date_trunc`."""

    DAY = "day"
    WEEK = "week"
    MONTH = "month"


@dataclass(frozen=True)
class ReportScope:
    club: Club
    start_date: date
    # Inclusive.
    end_date: date
    # None covers the whole club.
    group_ids: list[UUID] | None = None
    discipline: DisciplineKey | None = None

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    @property
    def interval(self) -> ReportInterval:
        if self.day_count <= MAX_DAY_COUNT_BY_DAY:
            return ReportInterval.DAY
        if self.day_count <= MAX_DAY_COUNT_BY_WEEK:
            return ReportInterval.WEEK
        return ReportInterval.MONTH

    def list_days(self) -> list[date]:
        return [self.start_date + timedelta(days=offset) for offset in range(self.day_count)]

    def get_bucket(self, day: date) -> date:
        """Return the first day of the interval that contains `day`."""
        return {
            ReportInterval.DAY: day,
            ReportInterval.WEEK: day - timedelta(days=day.weekday()),
            ReportInterval.MONTH: day.replace(day=1),
        }[self.interval]

    def build_bucket_column(self, day: SQLColumnExpression[date]) -> ColumnElement[date]:
        """`get_bucket` in SQL."""
        return cast(func.date_trunc(self.interval.value, cast(day, DateTime)), Date).label("bucket")

    def build_local_date(
        self, instant: SQLColumnExpression[datetime | None]
    ) -> ColumnElement[date]:
        return cast(func.timezone(self.club.timezone, instant), Date)

    def build_chart(
        self, values_by_bucket: Mapping[date, float | None], default: float | None = None
    ) -> dict[str, Any]:
        """Return the values of `ReportChartSchema`. A bucket without a value has no point."""
        buckets = dict.fromkeys(map(self.get_bucket, self.list_days()))
        points = [
            {"date": max(bucket, self.start_date), "value": value}
            for bucket in buckets
            if (value := values_by_bucket.get(bucket, default)) is not None
        ]
        return {"interval": self.interval, "points": points}

    def build_period_filter(
        self, instant: SQLColumnExpression[datetime | None]
    ) -> ColumnElement[bool]:
        end = self.club.get_day_start(self.end_date + timedelta(days=1))
        return (instant >= self.club.get_day_start(self.start_date)) & (instant < end)

    def build_group_filter(self, user_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
        if self.group_ids is None:
            return true()
        return user_id.in_(
            select(GroupMember.user_id).where(GroupMember.group_id.in_(self.group_ids))
        )

    def build_member_filter(self, user_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
        """As `build_group_filter`, without guests and former members."""
        member_ids = select(Membership.user_id).where(
            Membership.club_id == self.club.id, Membership.status != MembershipStatus.GUEST
        )
        return user_id.in_(member_ids) & self.build_group_filter(user_id)

    def build_tournament_filter(self) -> ColumnElement[bool]:
        return (
            (Tournament.club_id == self.club.id)
            & Tournament.status.not_in([TournamentStatus.DRAFT, TournamentStatus.CANCELLED])
            & Tournament.start_date.between(self.start_date, self.end_date)
            & (Tournament.discipline == self.discipline if self.discipline else true())
        )

    def build_lane_filter(self) -> ColumnElement[bool]:
        """A lane serves every discipline of its distance."""
        if self.discipline is None:
            return Lane.club_id == self.club.id
        distance_meters = DISCIPLINES[self.discipline].distance_meters
        keys = [key for key, item in DISCIPLINES.items() if item.distance_meters == distance_meters]
        return (Lane.club_id == self.club.id) & Lane.discipline.in_(keys)


def build_scope(
    actor: Membership,
    start_date: date,
    end_date: date,
    group_id: UUID | None,
    discipline: DisciplineKey | None,
) -> ReportScope:
    """A coach's scope is limited to their own groups."""
    scope = ReportScope(
        actor.club, start_date, end_date, _list_group_ids(actor, group_id), discipline
    )
    if not 1 <= scope.day_count <= MAX_PERIOD_YEARS * 366:
        raise InvalidInputError(
            "invalid_report_period",
            f"endDate={end_date} is not 0 to {MAX_PERIOD_YEARS} years after startDate={start_date}",
            {"field": "endDate", "maxYears": MAX_PERIOD_YEARS},
        )
    return scope


def calculate_rate(count: float, total: float) -> float | None:
    return count / total if total else None


def _list_group_ids(actor: Membership, group_id: UUID | None) -> list[UUID] | None:
    if group_id:
        group = get_entity(Group, group_id)
        if group.club_id != actor.club_id:
            raise NotFoundError("not_found", f"club_id={actor.club_id} has no group_id={group_id}")
        require_group_manager(actor.user_id, group)
        return [group_id]
    if actor.has_role(Role.ORGANIZER):
        return None
    return [group.id for group in list_managed_groups(actor)]
