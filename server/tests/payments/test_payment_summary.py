import pytest

from tenring.payments.personal_data import delete_personal_data, export_personal_data
from tenring.payments.summary import ClubBalance, get_total_due_cents, list_remaining_balances
from tests.payments.factories import DuePaymentFactory, PaymentFactory, top_up_balance
from tests.support.factories import MembershipFactory

pytestmark = pytest.mark.usefixtures("database")


def test_total_due_sums_approved_payments_of_payer():
    paid = PaymentFactory()
    DuePaymentFactory.create_batch(2, club=paid.club, payer=paid.payer, amount_cents=400)
    DuePaymentFactory(club=paid.club)

    assert get_total_due_cents(paid.club_id, paid.payer_id) == 800


def test_remaining_balance_is_latest_running_balance():
    membership = MembershipFactory()
    top_up_balance(membership.club, membership.user, 500)
    top_up_balance(membership.club, membership.user, 200)

    assert list_remaining_balances(membership.user_id) == [ClubBalance(membership.club, 700)]


def test_export_contains_only_own_payments():
    payment = PaymentFactory(amount_cents=400)
    PaymentFactory(club=payment.club)

    data = export_personal_data(payment.payer_id)

    assert [item["amountCents"] for item in data["payments"]] == [400]


def test_deletion_erases_notes_and_keeps_amounts():
    membership = MembershipFactory()
    entry = top_up_balance(membership.club, membership.user, 500, note="Paid by her father")

    delete_personal_data(membership.user_id)

    assert (entry.note, entry.amount_cents) == ("", 500)
