"""The organizer's grid of one day, with names."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import UTC, date, datetime
from uuid import UUID

from sqlalchemy import select

from tenring.bookings.models import Booking, BookingStatus, LaneReservation, ReservationKind
from tenring.bookings.queries import build_day_filter, build_overlap_filter
from tenring.bookings.rules import get_booking_deadline
from tenring.clubs.models import Club
from tenring.extensions import db
from tenring.lanes.models import Lane
from tenring.lanes.opening_hours import list_opening_periods, list_slots
from tenring.lanes.periods import Period, build_day_period, split_into_slots
from tenring.lanes.service import list_lanes
from tenring.payments.models import Payment, PaymentStatus
from tenring.users.models import User


@dataclass(frozen=True)
class DayEntry(Period):
    lane_id: UUID
    # The id and the athlete's name of a booking, or the id and the name of a block or tournament.
    owner_id: UUID
    title: str
    kind: ReservationKind
    booking_status: BookingStatus | None = None
    is_payment_due: bool = False


@dataclass(frozen=True)
class DaySlot(Period):
    is_bookable: bool


@dataclass(frozen=True)
class DayLane:
    lane: Lane
    entries: list[DayEntry]


@dataclass(frozen=True)
class DayView:
    slots: list[DaySlot]
    lanes: list[DayLane]
    booking_count: int
    no_show_count: int
    # The share of the active lanes' open slots that is taken, from 0 to 1.
    occupancy: float


def get_day_view(club: Club, day: date) -> DayView:
    day_period = build_day_period(day, club.zone)
    bookings = _list_booking_entries(club.id, day_period)
    entries = [*bookings, *_list_reservation_entries(club.id, day_period)]
    entries_by_lane = defaultdict(list)
    for entry in sorted(entries, key=lambda entry: entry.start):
        entries_by_lane[entry.lane_id].append(entry)

    lanes = [DayLane(lane, entries_by_lane[lane.id]) for lane in list_lanes(club.id)]
    open_slots = list_slots(list_opening_periods(club.id), day, club.zone)
    slots = sorted([*open_slots, *_list_closed_slots_in_use(day_period, open_slots, entries)])
    bookable_slots = {slot for slot in open_slots if get_booking_deadline(slot) > datetime.now(UTC)}
    return DayView(
        slots=[DaySlot(slot.start, slot.end, slot in bookable_slots) for slot in slots],
        lanes=lanes,
        booking_count=len(bookings),
        no_show_count=sum(entry.booking_status is BookingStatus.NO_SHOW for entry in bookings),
        occupancy=_calculate_occupancy(open_slots, lanes),
    )


def _list_booking_entries(club_id: UUID, day: Period) -> list[DayEntry]:
    """No-shows have no reservation, so bookings are read from their own table."""
    is_payment_due = Booking.payment_id.in_(
        select(Payment.id).where(
            Payment.club_id == club_id, Payment.status == PaymentStatus.APPROVED
        )
    )
    rows = db.session.execute(
        select(
            Booking.start,
            Booking.end,
            Booking.lane_id,
            Booking.id,
            User.name,
            Booking.status,
            is_payment_due.is_(True),
        )
        .join(Booking.user)
        .where(build_day_filter(club_id, day))
    ).all()
    return [
        DayEntry(start, end, lane_id, booking_id, name, ReservationKind.BOOKING, status, is_due)
        for start, end, lane_id, booking_id, name, status, is_due in rows
    ]


def _list_reservation_entries(club_id: UUID, day: Period) -> list[DayEntry]:
    rows = db.session.execute(
        select(
            LaneReservation.start,
            LaneReservation.end,
            LaneReservation.lane_id,
            LaneReservation.owner_id,
            LaneReservation.title,
            LaneReservation.kind,
        )
        .join(LaneReservation.lane)
        .where(
            Lane.club_id == club_id,
            LaneReservation.owner_id.is_not(None),
            build_overlap_filter(day.start, day.end),
        )
    )
    return [DayEntry(**values) for values in rows.mappings()]


def _list_closed_slots_in_use(
    day: Period, open_slots: list[Period], entries: list[DayEntry]
) -> list[Period]:
    """Relays ignore opening hours, and bookings outlive a change of them."""
    used_periods = {
        Period(entry.start, entry.end)
        for entry in entries
        if entry.kind is not ReservationKind.BLOCK
    }
    return [
        slot
        for slot in split_into_slots(day)
        if not slot.overlaps_any(open_slots) and slot.overlaps_any(used_periods)
    ]


def _calculate_occupancy(open_slots: list[Period], lanes: list[DayLane]) -> float:
    taken_flags = [
        slot.overlaps_any(day_lane.entries)
        for day_lane in lanes
        if day_lane.lane.is_active
        for slot in open_slots
    ]
    return sum(taken_flags) / len(taken_flags) if taken_flags else 0
