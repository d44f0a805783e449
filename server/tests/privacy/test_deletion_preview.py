from datetime import UTC, datetime

import pytest

from tenring.bookings.models import BookingStatus
from tenring.payments.ledger import get_balance_cents
from tests.bookings.factories import create_booking_with_due_payment, create_paid_booking
from tests.lanes.factories import LaneFactory
from tests.marketplace.factories import ProductFactory, create_paid_order
from tests.payments.factories import RefundDueFactory, top_up_balance
from tests.support.factories import AthleteFactory, ClubFactory, OrganizerFactory
from tests.tournaments.factories import TournamentFactory, create_paid_registration


@pytest.fixture
def club(database):
    return ClubFactory()


def get_preview(client, user):
    return client.get("/users/me/deletion-preview", user=user).json


def list_named_cents(client, user):
    return [item["balanceCents"] for item in get_preview(client, user)["remainingBalances"]]


def test_preview_names_remaining_balance(client, club):
    athlete = AthleteFactory(club=club)
    top_up_balance(club, athlete, 4250)

    [balance] = get_preview(client, athlete)["remainingBalances"]

    assert (balance["club"]["name"], balance["balanceCents"]) == (club.name, 4250)


def test_preview_lists_club_of_last_organizer(client, club):
    preview = get_preview(client, OrganizerFactory(club=club))

    assert [item["id"] for item in preview["soleOrganizerClubs"]] == [str(club.id)]


def test_named_amount_is_the_balance_that_deletion_leaves(client, club):
    athlete = AthleteFactory(club=club)
    create_paid_booking(lane=LaneFactory(club=club), user=athlete, price_cents=800)
    create_paid_registration(TournamentFactory(club=club, fee_cents=2500), user=athlete)
    create_paid_order(ProductFactory(club=club, price_cents=1500), buyer=athlete)
    top_up_balance(club, athlete, 50)

    named_cents = list_named_cents(client, athlete)
    client.post("/users/me/deletion", json={}, user=athlete)

    assert named_cents == [get_balance_cents(club.id, athlete.id)] == [4850]


def test_named_amount_includes_refund_due(client):
    payment = RefundDueFactory(amount_cents=2500)

    assert list_named_cents(client, payment.payer) == [2500]


def test_named_amount_omits_entry_fee_after_deadline(client):
    tournament = TournamentFactory(fee_cents=2500, registration_deadline=datetime.now(UTC))

    assert list_named_cents(client, create_paid_registration(tournament).user) == []


def test_named_amount_omits_unpaid_booking(client):
    assert list_named_cents(client, create_booking_with_due_payment().user) == []


def test_preview_cancels_and_announces_nothing(client):
    booking = create_paid_booking()
    socket = client.connect_socket(booking.user)

    get_preview(client, booking.user)

    assert booking.status is BookingStatus.CONFIRMED
    assert get_balance_cents(booking.club_id, booking.user_id) == 0
    assert socket.get_received() == []
