from uuid import uuid4

import pytest
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from tenring.bookings.models import CancellationReason, LaneReservation, ReservationKind
from tenring.bookings.reservations import release_reservations, rename_reservations
from tests.bookings.factories import BookingFactory, HeldBookingFactory, reserve_relay


def test_database_rejects_overlapping_reservations(database, lane):
    reserve_relay(lane, "2027-03-02T10:00Z", "2027-03-02T11:30Z")
    BookingFactory(lane=lane, start="2027-03-02T11:00Z")

    with pytest.raises(IntegrityError, match="ex_lane_reservations_overlap"):
        database.flush()


def test_expired_hold_needs_no_consent(lane, time_machine):
    hold = HeldBookingFactory(lane=lane, start="2027-03-02T10:00Z")
    time_machine.move_to("2027-03-01T09:10Z")

    reserve_relay(lane, cancel_bookings=False)

    assert hold.cancellation_reason is CancellationReason.HOLD_EXPIRED


def test_release_by_kind_keeps_other_reservations_of_owner(database, lane):
    owner_id = uuid4()
    reserve_relay(lane, owner_id=owner_id)
    reserve_relay(
        lane,
        "2027-03-02T14:00Z",
        "2027-03-02T15:00Z",
        owner_id=owner_id,
        kind=ReservationKind.MATCH,
    )

    release_reservations(owner_id, kind=ReservationKind.RELAY)

    assert database.scalars(select(LaneReservation.kind)).all() == [ReservationKind.MATCH]


def test_rename_changes_title(database, lane):
    owner_id = uuid4()
    reserve_relay(lane, owner_id=owner_id)

    rename_reservations(owner_id, "Spring Cup")

    assert database.scalar(select(LaneReservation.title)) == "Spring Cup"
