from datetime import UTC, datetime, timedelta
from uuid import uuid4

import factory

from tenring.bookings.models import Booking, BookingStatus
from tests.lanes.factories import LaneFactory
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
