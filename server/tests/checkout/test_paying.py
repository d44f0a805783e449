import pytest
import time_machine

from tenring.bookings.models import Booking, BookingStatus
from tenring.core.queries import get_entity
from tenring.payments.ledger import get_balance_cents
from tenring.tournaments.models import RegistrationStatus
from tests.bookings.factories import HeldBookingFactory, build_booking_body
from tests.lanes.factories import LaneFactory, create_open_lane
from tests.payments.factories import build_payment_body, build_settings_body, top_up_balance
from tests.support.factories import (
    AthleteFactory,
    AthleteLinkFactory,
    GuardianLinkFactory,
    GuestFactory,
    OrganizerFactory,
)
from tests.tournaments.factories import RegistrationFactory, TournamentFactory


def pay_booking(client, booking, method="balance", user=None):
    body = build_payment_body("booking", booking, method)
    return client.post("/payments", json=body, user=user or booking.user)


def disable_manual_payments(client, club):
    body = build_settings_body(isManualEnabled=False)
    client.put(f"/clubs/{club.id}/payment-settings", json=body, user=OrganizerFactory(club=club))


def test_checkout_describes_purchase_and_methods(client):
    booking = HeldBookingFactory(price_cents=800)
    top_up_balance(booking.club, booking.user, 500)

    response = client.get(f"/checkout?purpose=booking&referenceId={booking.id}", user=booking.user)

    assert response.json["purchase"]["state"] == "payable"
    assert response.json["purchase"]["amountCents"] == 800
    assert response.json["balanceCents"] == 500
    assert response.json["methods"] == ["balance", "manual"]


def test_checkout_returns_403_for_another_member(client):
    booking = HeldBookingFactory()
    path = f"/checkout?purpose=booking&referenceId={booking.id}"

    response = client.get(path, user=AthleteFactory(club=booking.club))

    assert response.status_code == 403


def test_balance_payment_captures_and_confirms_booking(client):
    booking = HeldBookingFactory(price_cents=800)
    top_up_balance(booking.club, booking.user, 1000)

    response = pay_booking(client, booking)

    assert (response.status_code, response.json["status"]) == (201, "captured")
    assert booking.status is BookingStatus.CONFIRMED
    assert get_balance_cents(booking.club_id, booking.user_id) == 200


def test_manual_payment_is_approved_and_confirms_booking(client):
    booking = HeldBookingFactory()

    response = pay_booking(client, booking, "manual")

    assert response.json["status"] == "approved"
    assert booking.status is BookingStatus.CONFIRMED


@pytest.mark.parametrize("method", ["balance", "manual"])
def test_payment_confirms_registration(client, method):
    registration = RegistrationFactory(tournament__fee_cents=2500, is_pending=True)
    top_up_balance(registration.tournament.club, registration.user, 2500)
    body = build_payment_body("registration", registration, method)

    response = client.post("/payments", json=body, user=registration.user)

    assert response.json["tournamentId"] == str(registration.tournament_id)
    assert registration.status is RegistrationStatus.CONFIRMED


def test_payment_ignores_amount_in_request(client):
    booking = HeldBookingFactory(price_cents=800)
    body = {**build_payment_body("booking", booking, "manual"), "amountCents": 1}

    response = client.post("/payments", json=body, user=booking.user)

    assert response.json["amountCents"] == 800


def test_insufficient_balance_keeps_hold_and_balance(client):
    booking = HeldBookingFactory(price_cents=800)
    top_up_balance(booking.club, booking.user, 799)

    response = pay_booking(client, booking)

    assert (response.status_code, response.json["code"]) == (409, "insufficient_balance")
    assert booking.status is BookingStatus.HELD
    assert get_balance_cents(booking.club_id, booking.user_id) == 799


def test_second_payment_of_purchase_returns_409(client):
    booking = HeldBookingFactory()
    pay_booking(client, booking, "manual")

    response = pay_booking(client, booking, "manual")

    assert (response.status_code, response.json["code"]) == (409, "nothing_to_pay")


def test_payment_of_waitlisted_registration_returns_409(client):
    registration = RegistrationFactory(tournament__fee_cents=2500, is_waitlisted=True)
    body = build_payment_body("registration", registration, "manual")

    response = client.post("/payments", json=body, user=registration.user)

    assert response.json["code"] == "purchase_unavailable"


def test_payment_after_expired_hold_was_rebooked_charges_nothing(client):
    lane = create_open_lane(fee_cents=400)
    first_athlete, second_athlete = AthleteFactory.create_batch(2, club=lane.club)
    top_up_balance(lane.club, first_athlete, 1000)
    first_body, second_body = build_booking_body(lane), build_booking_body(lane)
    with time_machine.travel("2027-03-01T09:00Z"):
        client.post("/bookings", json=first_body, user=first_athlete)
    with time_machine.travel("2027-03-01T09:11Z"):
        client.post("/bookings", json=second_body, user=second_athlete)

    with time_machine.travel("2027-03-01T09:12Z"):
        response = pay_booking(client, get_entity(Booking, first_body["id"]))

    assert (response.status_code, response.json["code"]) == (409, "purchase_expired")
    assert get_balance_cents(lane.club_id, first_athlete.id) == 1000
    assert get_entity(Booking, second_body["id"]).status is BookingStatus.HELD


def test_guardian_pays_from_balance_of_child(client):
    link = GuardianLinkFactory()
    booking = HeldBookingFactory(lane=LaneFactory(club=link.club), user=link.athlete)
    top_up_balance(link.club, link.athlete, 1000)
    top_up_balance(link.club, link.follower, 1000)

    pay_booking(client, booking, user=link.follower)

    assert get_balance_cents(link.club_id, link.athlete_id) == 200
    assert get_balance_cents(link.club_id, link.follower_id) == 1000


def test_payment_by_organizer_records_athlete_as_payer(client):
    booking = HeldBookingFactory()
    organizer = OrganizerFactory(club=booking.club)

    response = pay_booking(client, booking, "manual", user=organizer)

    assert response.json["payer"]["id"] == str(booking.user_id)
    assert response.json["createdBy"]["id"] == str(organizer.id)


def test_payment_returns_403_for_follower(client):
    link = AthleteLinkFactory()
    booking = HeldBookingFactory(lane=LaneFactory(club=link.club), user=link.athlete)

    response = pay_booking(client, booking, "manual", user=link.follower)

    assert response.status_code == 403


def test_payment_returns_404_for_member_of_another_club(client):
    response = pay_booking(client, HeldBookingFactory(), "manual", user=OrganizerFactory())

    assert response.status_code == 404


def test_payment_id_of_another_user_returns_409(client):
    first_booking, second_booking = HeldBookingFactory.create_batch(2)
    payment_id = pay_booking(client, first_booking, "manual").json["id"]
    body = {**build_payment_body("booking", second_booking, "manual"), "id": payment_id}

    response = client.post("/payments", json=body, user=second_booking.user)

    assert response.json["code"] == "id_conflict"


def test_member_cannot_use_disabled_manual_method(client):
    booking = HeldBookingFactory()
    disable_manual_payments(client, booking.club)

    response = pay_booking(client, booking, "manual")

    assert response.json["code"] == "payment_method_unavailable"


def test_guest_pays_manually_although_method_is_disabled(client):
    tournament = TournamentFactory(fee_cents=2500)
    guest = GuestFactory(club=tournament.club)
    registration = RegistrationFactory(tournament=tournament, user=guest, is_pending=True)
    disable_manual_payments(client, tournament.club)
    body = build_payment_body("registration", registration, "manual")

    response = client.post("/payments", json=body, user=guest)

    assert response.json["status"] == "approved"
