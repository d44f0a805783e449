from datetime import UTC, datetime
from uuid import uuid4

import factory

from tenring.payments.ledger import append_entries
from tenring.payments.models import (
    BalanceEntry,
    BalanceEntryKind,
    Payment,
    PaymentMethod,
    PaymentPurpose,
    PaymentStatus,
)
from tenring.payments.service import generate_transfer_reference
from tests.support.factories import AthleteFactory, BaseFactory, ClubFactory


class PaymentFactory(BaseFactory):
    """A payment captured from the balance. It writes no ledger entry."""

    class Meta:
        model = Payment

    club = factory.SubFactory(ClubFactory)
    payer = factory.SubFactory(AthleteFactory, club=factory.SelfAttribute("..club"))
    created_by = factory.SelfAttribute("payer")
    purpose = PaymentPurpose.BOOKING
    reference_id = factory.LazyFunction(uuid4)
    title = "Lane 1"
    amount_cents = 2500
    currency = factory.SelfAttribute("club.currency")
    method = PaymentMethod.BALANCE
    status = PaymentStatus.CAPTURED
    provider_ref = factory.LazyFunction(generate_transfer_reference)
    captured_at = factory.LazyFunction(lambda: datetime.now(UTC))


class DuePaymentFactory(PaymentFactory):
    """A manual payment that nobody has recorded yet."""

    method = PaymentMethod.MANUAL
    status = PaymentStatus.APPROVED
    captured_at = None


def top_up_balance(club, user, amount_cents, **values):
    entry = BalanceEntry(
        club_id=club.id,
        user_id=user.id,
        kind=BalanceEntryKind.TOP_UP,
        amount_cents=amount_cents,
        **values,
    )
    append_entries([entry])
    return entry
