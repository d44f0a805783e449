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


class RefundDueFactory(PaymentFactory):
    method = PaymentMethod.MANUAL
    status = PaymentStatus.REFUNDED
    refunded_at = factory.SelfAttribute("captured_at")
    refund_method = PaymentMethod.MANUAL
    is_refund_due = True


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


def build_payment_body(purpose, purchase, method="balance"):
    return {"id": uuid4(), "purpose": purpose, "referenceId": purchase.id, "method": method}


def build_settings_body(**overrides):
    return {
        "isManualEnabled": True,
        "accountHolder": "Northgate Rifle Club",
        "accountNumber": "DE89 3704 0044 0532 0130 00",
        "bankName": "",
        "instructions": "",
        **overrides,
    }
