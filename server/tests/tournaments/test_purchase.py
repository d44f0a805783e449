from datetime import UTC, datetime

import pytest

from tenring.payments.purchase import PurchaseState
from tenring.payments.service import approve_manual_payment
from tenring.tournaments.models import RegistrationStatus, TournamentStatus
from tenring.tournaments.purchase import confirm_purchase, describe_purchase, lock_purchase
from tests.tournaments.factories import RegistrationFactory


@pytest.mark.parametrize(
    ("values", "expected_state"),
    [
        ({"is_pending": True}, PurchaseState.PAYABLE),
        ({}, PurchaseState.CONFIRMED),
        (
            {"is_pending": True, "expires_at": datetime(2020, 1, 1, tzinfo=UTC)},
            PurchaseState.EXPIRED,
        ),
        ({"is_waitlisted": True}, PurchaseState.UNAVAILABLE),
        ({"status": RegistrationStatus.WITHDRAWN}, PurchaseState.UNAVAILABLE),
        (
            {"is_pending": True, "tournament__status": TournamentStatus.FINISHED},
            PurchaseState.UNAVAILABLE,
        ),
    ],
)
def test_purchase_state_follows_entry(database, values, expected_state):
    entry = RegistrationFactory(tournament__fee_cents=2500, **values)

    assert describe_purchase(entry.id).state is expected_state


def test_purchase_charges_fee_at_time_of_registering(database):
    entry = RegistrationFactory(tournament__fee_cents=3000, fee_cents=2500, is_pending=True)

    assert describe_purchase(entry.id).amount_cents == 2500


def test_payment_confirms_entry(database):
    entry = RegistrationFactory(tournament__fee_cents=2500, is_pending=True)
    payment = approve_manual_payment(lock_purchase(entry.id), entry.user_id)

    confirm_purchase(payment)

    assert (entry.status, entry.start_number, entry.payment) == ("confirmed", 1, payment)
