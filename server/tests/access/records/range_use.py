from datetime import date

from tenring.bookings.blocks import create_block
from tenring.check_in.desk import record_check_in
from tenring.check_in.scope import build_range_scope
from tenring.clubs.permissions import find_membership
from tests.bookings.factories import BookingFactory, HeldBookingFactory, create_paid_booking
from tests.lanes.factories import LaneFactory, create_open_lane


def add_lanes(records):
    records.lane = create_open_lane(club=records.club, fee_cents=400)
    records.second_lane = LaneFactory(club=records.club)
    records.unused_lane = LaneFactory(club=records.club)
    records.block = create_block(
        find_membership(records.organizer.id, records.club.id),
        [records.lane.id],
        title="Maintenance",
        is_weekly=False,
        first_date=date(2027, 3, 3),
        last_date=date(2027, 3, 3),
        starts_at=6 * 60,
        ends_at=7 * 60,
    )


def add_bookings(records):
    values = {"lane": records.lane, "user": records.athlete}
    records.started_booking = BookingFactory(**values, start="2027-03-01T11:30Z")
    records.booking = create_paid_booking(**values, start="2027-03-03T10:00Z")
    records.held_booking = HeldBookingFactory(**values, start="2027-03-04T10:00Z")
    records.junior_booking = HeldBookingFactory(
        lane=records.lane, user=records.junior, start="2027-03-05T10:00Z"
    )
    scope = build_range_scope(records.club)
    record_check_in(scope, records.athlete, records.organizer.id, is_override=False)
