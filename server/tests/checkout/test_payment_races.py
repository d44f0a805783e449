from uuid import uuid4

from sqlalchemy import func, select

from tenring.extensions import db
from tenring.payments.ledger import get_balance_cents
from tenring.payments.models import Payment, PaymentStatus
from tests.bookings.factories import HeldBookingFactory
from tests.marketplace.factories import ProductFactory, create_paid_order, create_unpaid_order
from tests.payments.factories import build_payment_body, top_up_balance
from tests.support.factories import AthleteFactory, ClubFactory, OrganizerFactory


def list_status_codes(responses):
    return sorted(response.status_code for response in responses)


def sum_captured_cents():
    total_cents = func.coalesce(func.sum(Payment.amount_cents), 0)
    return db.session.scalar(select(total_cents).where(Payment.status == PaymentStatus.CAPTURED))


def test_balance_that_covers_one_of_two_concurrent_purchases_pays_one(client):
    booking = HeldBookingFactory(price_cents=800)
    athlete = booking.user
    order = create_unpaid_order(ProductFactory(club=booking.club, price_cents=800), athlete)
    top_up_balance(booking.club, athlete, 1000)

    responses = client.post_concurrently(
        [
            ("/payments", build_payment_body("booking", booking), athlete),
            ("/payments", build_payment_body("order", order), athlete),
        ]
    )

    assert list_status_codes(responses) == [201, 409]
    assert get_balance_cents(booking.club_id, athlete.id) == 200


def test_concurrent_replays_of_payment_charge_once(client):
    booking = HeldBookingFactory(price_cents=800)
    top_up_balance(booking.club, booking.user, 5000)
    request = ("/payments", build_payment_body("booking", booking), booking.user)

    responses = client.post_concurrently([request] * 4)

    assert list_status_codes(responses) == [200, 200, 200, 201]
    assert get_balance_cents(booking.club_id, booking.user_id) == 4200


def test_concurrent_payments_with_different_ids_charge_once(client):
    order = create_unpaid_order(ProductFactory(price_cents=800))
    top_up_balance(order.club, order.buyer, 5000)

    responses = client.post_concurrently(
        [("/payments", build_payment_body("order", order), order.buyer) for _ in range(4)]
    )

    assert list_status_codes(responses) == [201, 409, 409, 409]
    assert get_balance_cents(order.club_id, order.buyer_id) == 4200


def test_payout_and_concurrent_payment_cannot_both_spend_balance(client):
    booking = HeldBookingFactory(price_cents=800)
    top_up_balance(booking.club, booking.user, 800)
    entries_path = f"/clubs/{booking.club_id}/balances/{booking.user_id}/entries"
    payout_body = {"id": uuid4(), "kind": "payout", "amountCents": 800}

    responses = client.post_concurrently(
        [
            ("/payments", build_payment_body("booking", booking), booking.user),
            (entries_path, payout_body, OrganizerFactory(club=booking.club)),
        ]
    )

    assert list_status_codes(responses) == [201, 409]
    assert get_balance_cents(booking.club_id, booking.user_id) == 0


def test_concurrent_payments_cancellations_and_refunds_conserve_money(client):
    club = ClubFactory()
    buyer, organizer = AthleteFactory(club=club), OrganizerFactory(club=club)
    requests = []
    for product in ProductFactory.create_batch(3, club=club, price_cents=700):
        paid_order = create_paid_order(product, buyer=buyer)
        unpaid_order = create_unpaid_order(product, buyer)
        requests += [
            ("/payments", build_payment_body("order", unpaid_order), buyer),
            (f"/orders/{paid_order.id}/cancel", None, buyer),
            (f"/payments/{paid_order.payment_id}/refund", None, organizer),
        ]

    client.post_concurrently(requests)

    assert get_balance_cents(club.id, buyer.id) + sum_captured_cents() == 3 * 700
