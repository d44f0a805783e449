from sqlalchemy import select

from tenring.lanes.models import Lane
from tenring.payments.ledger import get_balance_cents
from tests.bookings.factories import (
    BookingFactory,
    build_block_body,
    create_paid_booking,
    reserve_relay,
)
from tests.lanes.factories import LaneRuleFactory
from tests.tournaments.factories import RelayAssignmentFactory


def test_lane_without_history_is_deleted(client, database, lane, organizer):
    lane.rules = [LaneRuleFactory()]
    client.post(f"/clubs/{lane.club_id}/lane-blocks", json=build_block_body(lane), user=organizer)

    client.delete(f"/lanes/{lane.id}", user=organizer)

    assert database.scalars(select(Lane)).all() == []


def test_archived_lane_leaves_list_and_stays_on_booking(client, lane, organizer):
    booking = BookingFactory(lane=lane, start="2027-02-20T10:00Z")

    client.delete(f"/lanes/{lane.id}", user=organizer)

    assert client.get(f"/clubs/{lane.club_id}/lanes", user=organizer).json == []
    assert client.get(f"/bookings/{booking.id}", user=organizer).json["lane"]["name"] == "Lane 1"


def test_lane_of_past_tournament_is_archived(client, lane, organizer):
    RelayAssignmentFactory(relay__tournament__club=lane.club, lane=lane)

    client.delete(f"/lanes/{lane.id}", user=organizer)

    assert lane.archived_at is not None


def test_future_booking_requires_consent(client, lane, organizer):
    BookingFactory(lane=lane)

    response = client.delete(f"/lanes/{lane.id}", user=organizer)

    assert (response.status_code, response.json["code"]) == (409, "bookings_affected")


def test_consent_refunds_future_booking(client, lane, athlete, organizer):
    create_paid_booking(lane=lane, user=athlete, price_cents=800)

    client.delete(f"/lanes/{lane.id}?cancelBookings=true", user=organizer)

    assert get_balance_cents(lane.club_id, athlete.id) == 800


def test_future_relay_prevents_removal(client, lane, organizer):
    reserve_relay(lane)

    response = client.delete(f"/lanes/{lane.id}?cancelBookings=true", user=organizer)

    assert response.json["code"] == "lane_reserved"


def test_removal_requires_organizer(client, lane, athlete):
    assert client.delete(f"/lanes/{lane.id}", user=athlete).status_code == 403
