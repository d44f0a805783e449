import pytest

from tenring.bookings.models import BookingStatus, CancellationReason
from tenring.bookings.personal_data import delete_personal_data, export_personal_data
from tenring.bookings.purchase import lock_purchase
from tenring.bookings.tasks import expire_booking_holds
from tenring.payments.ledger import get_balance_cents
from tenring.payments.purchase import PurchaseState
from tests.bookings.factories import (
    BookingFactory,
    HeldBookingFactory,
    build_booking_body,
    create_booking_with_due_payment,
    create_paid_booking,
)
from tests.lanes.factories import BookingPolicyFactory
from tests.notifications.queries import list_notification_kinds
from tests.support.factories import AthleteFactory, CoachFactory, GuardianLinkFactory

# The default refund cutoff of 24 hours lies between these two.
EARLY_START = "2027-03-02T08:30Z"
LATE_START = "2027-03-02T09:00Z"


@pytest.mark.parametrize(
    ("create_booking", "start", "expected_outcome", "expected_payment_status"),
    [
        (create_paid_booking, LATE_START, "refunded", "refunded"),
        (create_paid_booking, EARLY_START, "not_refunded", "captured"),
        (create_booking_with_due_payment, LATE_START, "voided", "voided"),
        (create_booking_with_due_payment, EARLY_START, "still_due", "approved"),
    ],
)
def test_cancellation_has_outcome_stated_beforehand(
    client, create_booking, start, expected_outcome, expected_payment_status
):
    booking = create_booking(start=start)

    terms = client.get(f"/bookings/{booking.id}/cancellation-terms", user=booking.user)
    response = client.post(f"/bookings/{booking.id}/cancel", user=booking.user)

    assert terms.json["outcome"] == expected_outcome
    assert response.json["payment"]["status"] == expected_payment_status


def test_refund_deadline_follows_policy(client, lane, athlete):
    BookingPolicyFactory(club_id=lane.club_id, refund_cutoff_hours=2)

    response = client.post("/bookings", json=build_booking_body(lane), user=athlete)

    assert response.json["refundDeadline"] == "2027-03-02T08:00:00Z"


def test_yen_fee_is_refunded_unchanged(client):
    booking = create_paid_booking(lane__club__currency="JPY", price_cents=1050)

    client.post(f"/bookings/{booking.id}/cancel", user=booking.user)

    assert get_balance_cents(booking.club_id, booking.user_id) == 1050


def test_cancellation_frees_slot(client, lane, athlete):
    booking = BookingFactory(lane=lane, start="2027-03-02T10:00Z")
    client.post(f"/bookings/{booking.id}/cancel", user=booking.user)

    response = client.post("/bookings", json=build_booking_body(lane), user=athlete)

    assert response.status_code == 201


def test_organizer_cancellation_refunds_after_cutoff(client, lane, athlete, organizer):
    booking = create_paid_booking(lane=lane, user=athlete, start=EARLY_START, price_cents=800)

    client.post(f"/bookings/{booking.id}/cancel", user=organizer)

    assert get_balance_cents(lane.club_id, athlete.id) == 800


def test_organizer_cancellation_notifies_athlete_and_guardian(client, lane, organizer):
    link = GuardianLinkFactory(club=lane.club)
    booking = BookingFactory(lane=lane, user=link.athlete)

    client.post(f"/bookings/{booking.id}/cancel", user=organizer)

    assert list_notification_kinds(link.athlete) == ["bookings.cancelled"]
    assert list_notification_kinds(link.follower) == ["bookings.cancelled"]


def test_cancellation_emits_event_to_athlete(client, lane, athlete, organizer):
    booking = BookingFactory(lane=lane, user=athlete)
    socket = client.connect_socket(athlete)

    client.post(f"/bookings/{booking.id}/cancel", user=organizer)

    assert "booking.changed" in [event["name"] for event in socket.get_received()]


def test_athlete_cannot_cancel_after_start(client):
    booking = BookingFactory(start="2027-03-01T08:30Z")

    response = client.post(f"/bookings/{booking.id}/cancel", user=booking.user)

    assert (response.status_code, response.json["code"]) == (409, "booking_not_cancellable")


def test_guardian_cancels_booking_of_child(client, lane):
    link = GuardianLinkFactory(club=lane.club)
    booking = BookingFactory(lane=lane, user=link.athlete)

    response = client.post(f"/bookings/{booking.id}/cancel", user=link.follower)

    assert response.json["status"] == "cancelled"


@pytest.mark.parametrize("user_factory", [AthleteFactory, CoachFactory])
@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("GET", "/cancellation-terms"), ("POST", "/cancel")]
)
def test_booking_of_another_member_returns_404(client, user_factory, method, suffix):
    booking = BookingFactory()
    user = user_factory(club=booking.club)

    response = client.open(f"/bookings/{booking.id}{suffix}", method=method, user=user)

    assert response.status_code == 404


def test_expired_hold_reads_as_cancelled_without_worker(client, time_machine):
    booking = HeldBookingFactory()
    time_machine.move_to("2027-03-01T09:10Z")

    response = client.get(f"/bookings/{booking.id}", user=booking.user)

    assert response.json["status"] == "cancelled"
    assert response.json["cancellationReason"] == "hold_expired"


def test_expired_hold_is_not_payable_after_slot_was_rebooked(client, lane, athlete, time_machine):
    hold = HeldBookingFactory(lane=lane, start="2027-03-02T10:00Z")
    time_machine.move_to("2027-03-01T09:11Z")

    client.post("/bookings", json=build_booking_body(lane), user=athlete)

    assert lock_purchase(hold.id).state is PurchaseState.EXPIRED


def test_task_releases_only_expired_holds(database, time_machine):
    expired_hold = HeldBookingFactory()
    time_machine.move_to("2027-03-01T09:10Z")
    current_hold = HeldBookingFactory()

    expire_booking_holds.run()

    assert expired_hold.cancellation_reason is CancellationReason.HOLD_EXPIRED
    assert current_hold.status is BookingStatus.HELD


def test_account_deletion_cancels_only_future_bookings(lane, athlete):
    past_booking = BookingFactory(lane=lane, user=athlete, start="2027-02-20T10:00Z")
    future_booking = BookingFactory(lane=lane, user=athlete)

    delete_personal_data(athlete.id)

    assert past_booking.status is BookingStatus.CONFIRMED
    assert future_booking.status is BookingStatus.CANCELLED


def test_personal_data_export_lists_own_bookings(lane, athlete):
    BookingFactory(lane=lane, user=athlete, start="2027-02-20T10:00Z")
    BookingFactory(lane=lane)

    export = export_personal_data(athlete.id)

    assert [booking["start"] for booking in export["bookings"]] == ["2027-02-20T10:00:00Z"]
