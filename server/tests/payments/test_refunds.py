import pytest

from tenring.payments.ledger import get_balance_cents
from tenring.payments.models import PaymentMethod, PaymentStatus
from tenring.payments.service import refund_payment, refund_payments
from tests.payments.factories import DuePaymentFactory, PaymentFactory
from tests.support.database import record_statements
from tests.support.factories import (
    AthleteFactory,
    ClubFactory,
    GuestFactory,
    OrganizerFactory,
    SellerFactory,
)

pytestmark = pytest.mark.usefixtures("database")


def get_payer_balance(payment):
    return get_balance_cents(payment.club_id, payment.payer_id)


def count_refund_statements(payment_count):
    payments = PaymentFactory.create_batch(payment_count, club=ClubFactory())
    with record_statements() as statements:
        refund_payments(payments)
    return len(statements)


@pytest.mark.parametrize("method", list(PaymentMethod))
def test_refund_credits_balance_of_member(method):
    payment = PaymentFactory(method=method, amount_cents=2500)

    refund_payment(payment)

    assert (payment.status, payment.is_refund_due) == (PaymentStatus.REFUNDED, False)
    assert get_payer_balance(payment) == 2500


def test_repeated_refund_credits_balance_once():
    payment = PaymentFactory(amount_cents=2500)

    refund_payment(payment)
    refund_payment(payment)

    assert get_payer_balance(payment) == 2500


def test_refund_voids_uncaptured_payment():
    payment = DuePaymentFactory()

    refund_payment(payment)

    assert payment.status is PaymentStatus.VOIDED
    assert get_payer_balance(payment) == 0


def test_refund_to_guest_is_due():
    club = ClubFactory()
    payment = PaymentFactory(club=club, payer=GuestFactory(club=club), method=PaymentMethod.MANUAL)

    refund_payment(payment)

    assert payment.is_refund_due
    assert get_payer_balance(payment) == 0


def test_refund_of_money_that_seller_took_is_due():
    club = ClubFactory()
    seller = SellerFactory(club=club)
    payment = PaymentFactory(
        club=club, method=PaymentMethod.MANUAL, seller=seller, captured_by=seller
    )

    refund_payment(payment)

    assert payment.is_refund_due
    assert get_payer_balance(payment) == 0


def test_refund_of_order_paid_to_organizer_credits_balance():
    club = ClubFactory()
    payment = PaymentFactory(
        club=club,
        method=PaymentMethod.MANUAL,
        seller=SellerFactory(club=club),
        captured_by=OrganizerFactory(club=club),
    )

    refund_payment(payment)

    assert get_payer_balance(payment) == payment.amount_cents


def test_refund_of_several_payments_of_one_payer_credits_their_sum():
    club = ClubFactory()
    payments = PaymentFactory.create_batch(
        3, club=club, payer=AthleteFactory(club=club), amount_cents=400
    )

    refund_payments(payments)

    assert get_payer_balance(payments[0]) == 1200


def test_refund_statement_count_is_constant():
    assert count_refund_statements(10) == count_refund_statements(2)
