"""The athlete's grid of one day. It names no other person."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from tenring.bookings.models import Booking, LaneReservation, ReservationKind
from tenring.bookings.queries import build_expired_hold_filter, build_overlap_filter
from tenring.bookings.rules import get_booking_deadline, get_last_bookable_date
from tenring.clubs.models import Club
from tenring.eligibility.gate import Activity, IneligibilityReason, list_ineligibility_reasons
from tenring.extensions import db
from tenring.lanes.models import Lane
from tenring.lanes.opening_hours import list_opening_periods, list_slots
from tenring.lanes.periods import Period, build_day_period
from tenring.lanes.policy import get_booking_policy
from tenring.lanes.service import list_active_lanes


@dataclass(frozen=True)
class BookableSlot(Period):
    bookable_until: datetime


class GridReservation(NamedTuple):
    start: datetime
    end: datetime
    kind: ReservationKind
    title: str | None
    # Set only for the athlete's own booking.
    booking_id: UUID | None


@dataclass(frozen=True)
class LaneAvailability:
    lane: Lane
    ineligibility_reasons: list[IneligibilityReason]
    reservations: list[GridReservation]


@dataclass(frozen=True)
class Availability:
    slots: list[BookableSlot]
    lanes: list[LaneAvailability]
    open_weekdays: list[int]
    last_bookable_date: date


def get_availability(club: Club, athlete_id: UUID, day: date) -> Availability:
    lanes = list_active_lanes(club.id)
    opening_periods = list_opening_periods(club.id)
    activities = [Activity(athlete_id, day, lane) for lane in lanes]
    reasons = list_ineligibility_reasons(club.id, activities)
    reservations = _get_reservations_by_lane(club.id, athlete_id, build_day_period(day, club.zone))
    return Availability(
        slots=[
            BookableSlot(slot.start, slot.end, get_booking_deadline(slot))
            for slot in list_slots(opening_periods, day, club.zone)
        ],
        lanes=[
            LaneAvailability(lane, lane_reasons, reservations[lane.id])
            for lane, lane_reasons in zip(lanes, reasons, strict=True)
        ],
        open_weekdays=sorted({period.weekday for period in opening_periods}),
        last_bookable_date=get_last_bookable_date(club, get_booking_policy(club.id)),
    )


def _get_reservations_by_lane(
    club_id: UUID, athlete_id: UUID, day: Period
) -> defaultdict[UUID, list[GridReservation]]:
    is_own_booking = (
        (Booking.id == LaneReservation.booking_id)
        & (Booking.user_id == athlete_id)
        & (Booking.end > day.start)
    )
    expired_hold_ids = select(Booking.id).where(build_expired_hold_filter()).correlate(None)
    rows = db.session.execute(
        select(
            LaneReservation.lane_id,
            LaneReservation.start,
            LaneReservation.end,
            LaneReservation.kind,
            LaneReservation.title,
            Booking.id,
        )
        .join(LaneReservation.lane)
        .outerjoin(Booking, is_own_booking)
        .where(
            Lane.club_id == club_id,
            build_overlap_filter(day.start, day.end),
            LaneReservation.booking_id.in_(expired_hold_ids).is_not(True),
        )
        .order_by(LaneReservation.start)
    ).all()
    reservations = defaultdict(list)
    for lane_id, start, end, kind, title, booking_id in rows:
        reservations[lane_id].append(GridReservation(start, end, kind, title, booking_id))
    return reservations
