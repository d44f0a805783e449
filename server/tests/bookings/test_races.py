from collections import Counter

import pytest
from sqlalchemy import select

from tenring.bookings.models import Booking, BookingStatus, LaneReservation, ReservationKind
from tenring.payments.ledger import get_balance_cents
from tests.bookings.factories import (
    HeldBookingFactory,
    build_block_body,
    build_booking_body,
    create_paid_booking,
)
from tests.lanes.factories import BookingPolicyFactory, LaneFactory
from tests.support.factories import AthleteFactory

repeat_rounds = pytest.mark.parametrize("round_index", range(5))


def count_outcomes(responses):
    return Counter((response.status_code, response.json.get("code")) for response in responses)


@repeat_rounds
def test_twenty_requests_for_one_slot_create_one_booking(client, lane, round_index):
    athletes = AthleteFactory.create_batch(20, club=lane.club)

    responses = client.post_concurrently(
        [("/bookings", build_booking_body(lane), athlete) for athlete in athletes]
    )

    assert count_outcomes(responses) == {(201, None): 1, (409, "booking_conflict"): 19}


def test_slot_of_expired_hold_goes_to_one_request(client, lane, time_machine):
    HeldBookingFactory(lane=lane, start="2027-03-02T10:00Z")
    athletes = AthleteFactory.create_batch(5, club=lane.club)
    time_machine.move_to("2027-03-01T09:11Z")

    responses = client.post_concurrently(
        [("/bookings", build_booking_body(lane), athlete) for athlete in athletes]
    )

    assert count_outcomes(responses) == {(201, None): 1, (409, "booking_conflict"): 4}


def test_simultaneous_replays_create_one_booking(client, lane, athlete):
    responses = client.post_concurrently([("/bookings", build_booking_body(lane), athlete)] * 4)

    assert count_outcomes(responses) == {(201, None): 1, (200, None): 3}


def test_athlete_gets_one_of_several_lanes_requested_at_once(client, lane, athlete):
    lanes = LaneFactory.create_batch(4, club=lane.club)

    responses = client.post_concurrently(
        [("/bookings", build_booking_body(other_lane), athlete) for other_lane in lanes]
    )

    assert count_outcomes(responses) == {(201, None): 1, (409, "athlete_already_booked"): 3}


def test_simultaneous_requests_do_not_exceed_limit(client, lane, athlete):
    BookingPolicyFactory(club_id=lane.club_id, max_upcoming_bookings=1)
    bodies = [
        build_booking_body(LaneFactory(club=lane.club), f"{day}T10:00Z", f"{day}T10:30Z")
        for day in ("2027-03-02", "2027-03-03", "2027-03-04")
    ]

    responses = client.post_concurrently([("/bookings", body, athlete) for body in bodies])

    assert count_outcomes(responses) == {(201, None): 1, (409, "booking_limit_reached"): 2}


@repeat_rounds
def test_either_block_or_simultaneous_booking_succeeds(
    client, lane, athlete, organizer, round_index
):
    responses = client.post_concurrently(
        [
            (f"/clubs/{lane.club_id}/lane-blocks", build_block_body(lane), organizer),
            ("/bookings", build_booking_body(lane), athlete),
        ]
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


@repeat_rounds
def test_confirmed_block_leaves_no_simultaneous_booking(
    client, database, lane, athlete, organizer, round_index
):
    block_body = build_block_body(lane, cancelBookings=True)

    client.post_concurrently(
        [
            (f"/clubs/{lane.club_id}/lane-blocks", block_body, organizer),
            ("/bookings", build_booking_body(lane), athlete),
        ]
    )

    assert database.scalars(select(LaneReservation.kind)).all() == [ReservationKind.BLOCK]
    assert set(database.scalars(select(Booking.status))) <= {BookingStatus.CANCELLED}


@repeat_rounds
def test_double_cancellation_refunds_once(client, lane, athlete, organizer, round_index):
    booking = create_paid_booking(lane=lane, user=athlete, price_cents=800)
    path = f"/bookings/{booking.id}/cancel"

    responses = client.post_concurrently([(path, None, athlete), (path, None, organizer)] * 2)

    assert count_outcomes(responses) == {(200, None): 4}
    assert get_balance_cents(lane.club_id, athlete.id) == 800
