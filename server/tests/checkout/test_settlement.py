from uuid import uuid4

import pytest
from sqlalchemy import select

from tenring.bookings.models import BookingStatus
from tenring.checkout.service import pay_purchase
from tenring.extensions import db
from tenring.marketplace.models import OrderStatus
from tenring.payments.ledger import get_balance_cents
from tenring.payments.models import BalanceEntry, BalanceEntryKind, PaymentMethod, PaymentPurpose
from tests.bookings.factories import HeldBookingFactory
from tests.marketplace.factories import ProductFactory, create_paid_order
from tests.notifications.queries import list_notification_kinds, list_notifications
from tests.payments.factories import PaymentFactory, RefundDueFactory, top_up_balance
from tests.support.factories import (
    AthleteFactory,
    ClubFactory,
    CoachFactory,
    OrganizerFactory,
    SellerFactory,
)
from tests.tournaments.factories import RegistrationFactory, TournamentFactory


def create_checked_out_booking(method, **values):
    booking = HeldBookingFactory(**values)
    if method is PaymentMethod.BALANCE:
        top_up_balance(booking.club, booking.user, booking.price_cents)
    pay_purchase(uuid4(), booking.user_id, PaymentPurpose.BOOKING, booking.id, method)
    return booking


def post_as_organizer(client, payment, action):
    return client.post(f"/payments/{payment.id}/{action}", user=OrganizerFactory(club=payment.club))


def test_record_payment_stores_who_captured_it(client):
    booking = create_checked_out_booking(PaymentMethod.MANUAL)
    organizer = OrganizerFactory(club=booking.club)

    response = client.post(f"/payments/{booking.payment_id}/capture", user=organizer)

    assert response.json["status"] == "captured"
    assert response.json["capturedBy"]["id"] == str(organizer.id)


def test_repeated_recording_notifies_payer_once(client):
    booking = create_checked_out_booking(PaymentMethod.MANUAL)

    post_as_organizer(client, booking.payment, "capture")
    post_as_organizer(client, booking.payment, "capture")

    assert list_notification_kinds(booking.user).count("payments.recorded") == 1


def test_record_voided_payment_returns_409(client):
    booking = create_checked_out_booking(PaymentMethod.MANUAL)
    post_as_organizer(client, booking.payment, "refund")

    response = post_as_organizer(client, booking.payment, "capture")

    assert response.json["code"] == "payment_not_due"


@pytest.mark.parametrize("action", ["capture", "refund", "repayment"])
@pytest.mark.parametrize("user_factory", [AthleteFactory, CoachFactory, SellerFactory])
def test_payer_cannot_settle_own_payment(client, action, user_factory):
    club = ClubFactory()
    payment = PaymentFactory(club=club, payer=user_factory(club=club))

    response = client.post(f"/payments/{payment.id}/{action}", user=payment.payer)

    assert response.status_code == 403


@pytest.mark.parametrize("action", ["capture", "refund", "repayment"])
def test_settlement_returns_404_for_organizer_of_another_club(client, action):
    response = client.post(f"/payments/{PaymentFactory().id}/{action}", user=OrganizerFactory())

    assert response.status_code == 404


def test_organizer_refund_credits_balance_and_keeps_booking(client):
    booking = create_checked_out_booking(PaymentMethod.BALANCE, price_cents=800)

    post_as_organizer(client, booking.payment, "refund")

    assert get_balance_cents(booking.club_id, booking.user_id) == 800
    assert booking.status is BookingStatus.CONFIRMED


def test_organizer_refund_cancels_order_and_restores_stock(client):
    product = ProductFactory(stock=1)
    order = create_paid_order(product)

    response = post_as_organizer(client, order.payment, "refund")

    assert response.json["status"] == "refunded"
    assert (order.status, product.stock) == (OrderStatus.CANCELLED, 1)


def test_repayment_clears_refund_due_without_crediting_balance(client):
    payment = RefundDueFactory()

    response = post_as_organizer(client, payment, "repayment")

    assert response.json["isRefundDue"] is False
    assert get_balance_cents(payment.club_id, payment.payer_id) == 0


def test_repayment_without_refund_due_returns_409(client):
    response = post_as_organizer(client, PaymentFactory(), "repayment")

    assert response.json["code"] == "refund_not_due"


def test_yen_fee_is_charged_and_refunded_in_whole_yen(client):
    booking = create_checked_out_booking(
        PaymentMethod.BALANCE, lane__club__currency="JPY", price_cents=1050
    )

    response = post_as_organizer(client, booking.payment, "refund")

    assert (response.json["amountCents"], response.json["currency"]) == (1050, "JPY")
    assert get_balance_cents(booking.club_id, booking.user_id) == 1050
    assert list_notifications(booking.user)[-1].bodies["en"].startswith("¥1,050 ")


def test_cancelling_tournament_twice_refunds_each_athlete_once(client):
    tournament = TournamentFactory(fee_cents=2500)
    organizer = OrganizerFactory(club=tournament.club)
    for entry in RegistrationFactory.create_batch(3, tournament=tournament, is_pending=True):
        top_up_balance(tournament.club, entry.user, 2500)
        pay_purchase(
            uuid4(), entry.user_id, PaymentPurpose.REGISTRATION, entry.id, PaymentMethod.BALANCE
        )

    client.post(f"/tournaments/{tournament.id}/cancel", user=organizer)
    client.post(f"/tournaments/{tournament.id}/cancel", user=organizer)

    refunds = select(BalanceEntry.amount_cents).where(BalanceEntry.kind == BalanceEntryKind.REFUND)
    assert db.session.scalars(refunds).all() == [2500, 2500, 2500]
