"""Lane use: booked and tournament time, as a share of the opening hours that are not blocked.

Earlier opening hours are not stored, so the current ones apply to the whole period.
"""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any

from sqlalchemy import Interval, Row, SQLColumnExpression, cast, func, select

from tenring.bookings.models import Booking, BookingStatus, LaneReservation, ReservationKind
from tenring.clubs.models import Club
from tenring.extensions import db
from tenring.lanes.models import Lane
from tenring.lanes.opening_hours import list_opening_periods
from tenring.lanes.periods import Period, build_local_period
from tenring.reports.scope import ReportScope, calculate_rate

MINUTE = timedelta(minutes=1)


@dataclass
class LaneUse:
    available_minutes: int = 0
    used_minutes: int = 0
    # Includes the no-shows.
    booking_count: int = 0
    no_show_count: int = 0

    @property
    def rate(self) -> float | None:
        return calculate_rate(self.used_minutes, max(self.available_minutes, self.used_minutes))

    def add_reservation(self, kind: ReservationKind, minutes: int) -> None:
        if kind is ReservationKind.BLOCK:
            self.available_minutes -= minutes
        else:
            self.used_minutes += minutes


def get_lane_use_rate(club: Club, day: date) -> float | None:
    """Return 0 to 1, or None if no lane is open on `day`."""
    rate: float | None = build_lane_use_report(ReportScope(club, day, day))["total"].rate
    return rate


def build_lane_use_report(scope: ReportScope) -> dict[str, Any]:
    use_by_lane_id = _sum_bookings(scope, Booking.lane_id)
    use_by_bucket = _sum_bookings(
        scope, scope.build_bucket_column(scope.build_local_date(Booking.start))
    )
    lanes = [
        lane
        for lane in db.session.scalars(
            select(Lane).where(scope.build_lane_filter()).order_by(Lane.name)
        )
        if lane.is_bookable or lane.id in use_by_lane_id
    ]

    open_periods_by_day = _map_open_periods(scope)
    open_minutes: Counter[date] = Counter()
    for day, periods in open_periods_by_day.items():
        open_minutes[scope.get_bucket(day)] += _sum_minutes(periods)
    for bucket, minutes in open_minutes.items():
        use_by_bucket[bucket].available_minutes = minutes * len(lanes)
    for lane in lanes:
        use_by_lane_id[lane.id].available_minutes = open_minutes.total()

    for kind, start, end, lane_ids in _list_club_reservations(scope, lanes):
        day = start.astimezone(scope.club.zone).date()
        minutes = _sum_minutes(
            Period(max(start, period.start), min(end, period.end))
            for period in open_periods_by_day[day]
        )
        use_by_bucket[scope.get_bucket(day)].add_reservation(kind, minutes * len(lane_ids))
        for lane_id in lane_ids:
            use_by_lane_id[lane_id].add_reservation(kind, minutes)

    lanes.sort(key=lambda lane: use_by_lane_id[lane.id].rate or 0, reverse=True)
    return {
        "total": _sum_use(list(use_by_lane_id.values())),
        "chart": scope.build_chart({bucket: use.rate for bucket, use in use_by_bucket.items()}),
        "rows": [
            {"id": lane.id, "name": lane.name, "use": use_by_lane_id[lane.id]} for lane in lanes
        ],
    }


def _sum_bookings(scope: ReportScope, key: SQLColumnExpression[Any]) -> defaultdict[Any, LaneUse]:
    booked_duration = cast(Booking.end - Booking.start, Interval)
    is_no_show = Booking.status == BookingStatus.NO_SHOW
    rows = db.session.execute(
        select(
            key,
            func.coalesce(func.sum(booked_duration).filter(~is_no_show), timedelta()),
            func.count(),
            func.count().filter(is_no_show),
        )
        .join_from(Booking, Lane)
        .where(Booking.club_id == scope.club.id, scope.build_period_filter(Booking.start))
        .where(Booking.status.in_([BookingStatus.CONFIRMED, BookingStatus.NO_SHOW]))
        .where(scope.build_lane_filter(), scope.build_group_filter(Booking.user_id))
        .group_by(key)
    )
    use_by_key: defaultdict[Any, LaneUse] = defaultdict(LaneUse)
    for value, duration, booking_count, no_show_count in rows:
        use_by_key[value] = LaneUse(0, duration // MINUTE, booking_count, no_show_count)
    return use_by_key


def _map_open_periods(scope: ReportScope) -> dict[date, list[Period]]:
    opening_periods = list_opening_periods(scope.club.id)
    return {
        day: [
            build_local_period(day, period.opens_at, period.closes_at, scope.club.zone)
            for period in opening_periods
            if period.weekday == day.isoweekday()
        ]
        for day in scope.list_days()
    }


def _list_club_reservations(
    scope: ReportScope, lanes: list[Lane]
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Tournament time belongs to no group, so a report on groups counts only the blocks."""
    kinds = [ReservationKind.BLOCK]
    if scope.group_ids is None:
        kinds += [ReservationKind.RELAY, ReservationKind.MATCH]
    period_columns = (LaneReservation.kind, LaneReservation.start, LaneReservation.end)
    return db.session.execute(
        select(*period_columns, func.array_agg(LaneReservation.lane_id))
        .where(LaneReservation.owner_id.is_not(None), LaneReservation.kind.in_(kinds))
        .where(LaneReservation.lane_id.in_([lane.id for lane in lanes]))
        .where(scope.build_period_filter(LaneReservation.start))
        .group_by(*period_columns)
    ).all()


def _sum_minutes(periods: Iterable[Period]) -> int:
    return sum(max(0, (period.end - period.start) // MINUTE) for period in periods)


def _sum_use(uses: list[LaneUse]) -> LaneUse:
    return LaneUse(
        available_minutes=sum(use.available_minutes for use in uses),
        used_minutes=sum(use.used_minutes for use in uses),
        booking_count=sum(use.booking_count for use in uses),
        no_show_count=sum(use.no_show_count for use in uses),
    )
