from datetime import UTC, datetime, timedelta
from uuid import uuid4

import factory

from tenring.bookings.models import Booking, BookingStatus, ReservationKind
from tenring.bookings.purchase import confirm_purchase, describe_purchase
from tenring.bookings.reservations import LanePeriod, reserve_lanes
from tenring.payments.service import approve_manual_payment, pay_from_balance
from tests.lanes.factories import LaneFactory
from tests.payments.factories import top_up_balance
from tests.support.factories import AthleteFactory, BaseFactory


def parse_instant(value):
    return datetime.fromisoformat(value) if isinstance(value, str) else value


class BookingFactory(BaseFactory):
    """A booking with its reservation. `start` and `end` are instants or ISO 8601 strings."""

    class Meta:
        model = Booking

    lane = factory.SubFactory(LaneFactory)
    club = factory.SelfAttribute("lane.club")
    user = factory.SubFactory(AthleteFactory, club=factory.SelfAttribute("..club"))
    created_by_id = factory.SelfAttribute("user.id")
    start = factory.LazyFunction(lambda: datetime.now(UTC) + timedelta(days=2))
    end = factory.LazyAttribute(lambda booking: parse_instant(booking.start) + timedelta(hours=1))
    status = BookingStatus.CONFIRMED
    price_cents = 0
    refund_deadline = factory.LazyAttribute(
        lambda booking: parse_instant(booking.start) - timedelta(hours=24)
    )

    @classmethod
    def _create(cls, model_class, start, end, **values):
        booking = super()._create(
            model_class, start=parse_instant(start), end=parse_instant(end), **values
        )
        if booking.status in (BookingStatus.HELD, BookingStatus.CONFIRMED):
            booking.reservation = booking.build_reservation()
        return booking


class HeldBookingFactory(BookingFactory):
    status = BookingStatus.HELD
    price_cents = 800
    hold_expires_at = factory.LazyFunction(lambda: datetime.now(UTC) + timedelta(minutes=10))


def build_booking_body(lane, start="2027-03-02T10:00Z", end="2027-03-02T10:30Z", **overrides):
    return {"id": uuid4(), "laneId": lane.id, "start": start, "end": end, **overrides}


def build_block_body(*lanes, **overrides):
    return {
        "title": "Squad night",
        "laneIds": [lane.id for lane in lanes],
        "firstDate": "2027-03-02",
        "startsAt": "10:00",
        "endsAt": "12:00",
        **overrides,
    }


def create_paid_booking(**values):
    """Return a booking that was paid from the balance, which is 0 afterwards."""
    booking = HeldBookingFactory(**values)
    top_up_balance(booking.club, booking.user, booking.price_cents)
    confirm_purchase(pay_from_balance(describe_purchase(booking.id), booking.user_id))
    return booking


def create_booking_with_due_payment(**values):
    booking = HeldBookingFactory(**values)
    confirm_purchase(approve_manual_payment(describe_purchase(booking.id), booking.user_id))
    return booking


def reserve_relay(lane, start="2027-03-02T10:00Z", end="2027-03-02T11:30Z", **overrides):
    period = LanePeriod(lane.id, parse_instant(start), parse_instant(end))
    values = {"kind": ReservationKind.RELAY, "owner_id": uuid4(), "title": "Winter Open"}
    reserve_lanes(lane.club_id, [period], **values | overrides)
