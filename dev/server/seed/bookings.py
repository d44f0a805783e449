from collections import defaultdict
from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

from sqlalchemy import select

from seed.check_ins import seed_check_ins
from seed.club import DemoClub
from tenring.bookings.blocks import extend_block
from tenring.bookings.models import Booking, BookingStatus, LaneBlock, LaneReservation
from tenring.extensions import db
from tenring.lanes.models import MINUTES_PER_DAY, Lane
from tenring.lanes.periods import SLOT_DURATION, Period, build_local_period
from tenring.lanes.policy import DEFAULT_REFUND_CUTOFF_HOURS
from tenring.lanes.service import list_lanes
from tenring.payments.models import Payment, PaymentMethod, PaymentPurpose, PaymentStatus
from tenring.payments.service import generate_transfer_reference
from tenring.users.models import User

PAST_DAY_COUNT = 91
FUTURE_DAY_COUNT = 7
# Lane number and starting hour of the bookings that every coming evening has.
EVENING_BOOKINGS = ((1, 17), (1, 19.5), (2, 20), (3, 17.5))
# Every day of the week is open for one hour from each of these.
STARTING_HOURS = (17, 17.5, 18, 18.5, 19, 19.5, 20)
NO_SHOW_PROBABILITY = 0.05
DUE_PAYMENT_PROBABILITY = 0.15


class BookingSeeder:
    """Adds one-hour bookings around the reservations that exist already."""

    def __init__(self, demo: DemoClub) -> None:
        self.demo = demo
        self.bookings: list[Booking] = []
        self.periods_by_lane_id = defaultdict(list)
        for reservation in db.session.scalars(select(LaneReservation)):
            period = Period(reservation.start, reservation.end)
            self.periods_by_lane_id[reservation.lane_id].append(period)

    def add_booking(
        self, athlete: User, lane: Lane, day: date, hour: float, is_paid: bool = True
    ) -> Booking | None:
        """Return None if the lane is taken."""
        start_minute = int(hour * 60)
        period = build_local_period(day, start_minute, start_minute + 60, self.demo.club.zone)
        if any(map(period.overlaps, self.periods_by_lane_id[lane.id])):
            return None
        self.periods_by_lane_id[lane.id].append(period)

        lead_time = timedelta(minutes=self.demo.random.randint(60, 3 * MINUTES_PER_DAY))
        booking = Booking(
            id=uuid4(),
            created_at=min(period.start, datetime.now(UTC)) - lead_time,
            club_id=lane.club_id,
            lane=lane,
            user=athlete,
            created_by_id=athlete.id,
            start=period.start,
            end=period.end,
            status=BookingStatus.CONFIRMED,
            price_cents=lane.fee_cents * ((period.end - period.start) // SLOT_DURATION),
            refund_deadline=period.start - timedelta(hours=DEFAULT_REFUND_CUTOFF_HOURS),
        )
        booking.reservation = booking.build_reservation()
        booking.payment = self._build_payment(booking, is_paid)
        self.bookings.append(booking)
        return booking

    def _build_payment(self, booking: Booking, is_paid: bool) -> Payment:
        return Payment(
            created_at=booking.created_at,
            club_id=booking.club_id,
            payer_id=booking.user.id,
            created_by_id=booking.user.id,
            purpose=PaymentPurpose.BOOKING,
            reference_id=booking.id,
            title=booking.lane.name,
            starts_at=booking.start,
            amount_cents=booking.price_cents,
            currency=self.demo.club.currency,
            method=PaymentMethod.MANUAL,
            status=PaymentStatus.CAPTURED if is_paid else PaymentStatus.APPROVED,
            provider_ref=generate_transfer_reference(),
            captured_at=booking.created_at if is_paid else None,
            captured_by_id=self.demo.organizer.id if is_paid else None,
        )


def seed_bookings(demo: DemoClub) -> None:
    lanes = list_lanes(demo.club.id)
    _seed_blocks(demo, lanes)
    seeder = BookingSeeder(demo)
    _add_login_bookings(seeder, lanes)
    for day_offset in range(-PAST_DAY_COUNT, FUTURE_DAY_COUNT):
        _add_member_bookings(seeder, lanes, day_offset)
    db.session.add_all(seeder.bookings)
    db.session.flush()
    seed_check_ins(demo, seeder.bookings)


def _seed_blocks(demo: DemoClub, lanes: list[Lane]) -> None:
    monday = demo.club.today - timedelta(days=demo.club.today.weekday())
    service_date = monday + timedelta(days=16)
    for title, block_lanes, first_date, last_date, start_hour, end_hour in (
        (demo.junior_squad.name, lanes[8:16], monday + timedelta(days=1), None, 17, 19),
        (demo.performance_squad.name, lanes[4:12], monday + timedelta(days=3), None, 19, 21),
        ("Target service", lanes[20:], service_date, service_date, 0, 24),
    ):
        block = LaneBlock(
            club=demo.club,
            title=title,
            lanes=block_lanes,
            is_weekly=last_date is None,
            first_date=first_date,
            last_date=last_date,
            starts_at=start_hour * 60,
            ends_at=end_hour * 60,
            reserved_through=first_date - timedelta(days=1),
        )
        db.session.add(block)
        db.session.flush()
        extend_block(block.id)


def _add_login_bookings(seeder: BookingSeeder, lanes: list[Lane]) -> None:
    demo = seeder.demo
    is_evening = datetime.now(demo.club.zone).hour >= 18
    next_evening = demo.club.today + timedelta(days=int(is_evening))
    for athlete, lane_number, hour, day_offsets in (
        (demo.athlete, 2, 18, (-25, -18, -11, -7, -4, 0, 3, 7, 10)),
        (demo.junior, 6, 17, (-12, -5, 2, 9)),
        (demo.organizer, 17, 19, (-9, -2, 4, 11)),
    ):
        for day_offset in day_offsets:
            day = next_evening + timedelta(days=day_offset)
            is_paid = day_offset != day_offsets[-1]
            seeder.add_booking(athlete, lanes[lane_number - 1], day, hour, is_paid)


def _add_member_bookings(seeder: BookingSeeder, lanes: list[Lane], day_offset: int) -> None:
    demo, random = seeder.demo, seeder.demo.random
    day = demo.club.today + timedelta(days=day_offset)
    is_past = day_offset < 0
    requests = [] if is_past else [(lanes[number - 1], hour) for number, hour in EVENING_BOOKINGS]
    lane_count = 16 if day_offset in (0, 1) else random.randint(7, 12)
    other_lanes = lanes if is_past else lanes[4:]
    requests += [
        (lane, random.choice(STARTING_HOURS)) for lane in random.sample(other_lanes, lane_count)
    ]
    athletes = random.sample(demo.adults[1:], len(requests))

    for athlete, (lane, hour) in zip(athletes, requests, strict=True):
        is_paid = is_past or random.random() > DUE_PAYMENT_PROBABILITY
        booking = seeder.add_booking(athlete, lane, day, hour, is_paid)
        if booking and is_past and random.random() < NO_SHOW_PROBABILITY:
            booking.status = BookingStatus.NO_SHOW
            booking.reservation = None
