"""The life cycle of a payment.

Callers first lock the purchase (tournament, lanes, products). These functions then lock
memberships and payments, in that order.
"""

from collections.abc import Collection
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from tenring.clubs.invite_codes import generate_invite_code, normalize_invite_code
from tenring.core.errors import ConflictError
from tenring.core.queries import lock_entity
from tenring.extensions import db
from tenring.payments.ledger import append_entries, lock_accounts
from tenring.payments.models import (
    BalanceEntry,
    BalanceEntryKind,
    Payment,
    PaymentMethod,
    PaymentStatus,
)
from tenring.payments.purchase import Purchase


def pay_from_balance(purchase: Purchase, actor_id: UUID, payment_id: UUID | None = None) -> Payment:
    """Debit the balance of `purchase.payer_id`, or raise 409 `insufficient_balance`."""
    payment = _build_payment(purchase, actor_id, payment_id)
    entry = _build_entry(payment, BalanceEntryKind.PAYMENT, -payment.amount_cents, actor_id)
    payment.method = PaymentMethod.BALANCE
    payment.status = PaymentStatus.CAPTURED
    payment.captured_at = payment.created_at
    payment.provider_ref = str(entry.id)
    db.session.add(payment)
    append_entries([entry])
    return payment


def approve_manual_payment(
    purchase: Purchase, actor_id: UUID, payment_id: UUID | None = None
) -> Payment:
    """Create a payment that is due at the desk or by bank transfer."""
    payment = _build_payment(purchase, actor_id, payment_id)
    payment.method = PaymentMethod.MANUAL
    payment.status = PaymentStatus.APPROVED
    payment.provider_ref = generate_transfer_reference()
    db.session.add(payment)
    db.session.flush()
    return payment


def capture_payment(payment: Payment, actor_id: UUID) -> bool:
    """Record the receipt of a manual payment. Returns False if it was captured already."""
    lock_entity(Payment, payment.id)
    if payment.status is PaymentStatus.CAPTURED:
        return False
    if payment.status is not PaymentStatus.APPROVED:
        raise ConflictError(
            "payment_not_due", f"payment_id={payment.id} has status={payment.status}"
        )
    payment.status = PaymentStatus.CAPTURED
    payment.captured_at = datetime.now(UTC)
    payment.captured_by_id = actor_id
    return True


def refund_payment(payment: Payment, actor_id: UUID | None = None) -> None:
    """See `refund_payments`. Calling this in a loop would lock memberships out of order."""
    refund_payments([payment], actor_id)


def refund_payments(payments: Collection[Payment], actor_id: UUID | None = None) -> None:
    """Void the approved payments, refund the captured ones in full, and skip all others."""
    if not payments:
        return
    memberships = lock_accounts({(payment.club_id, payment.payer_id) for payment in payments})
    entries = []
    for payment in _lock_payments(payments):
        if payment.status is PaymentStatus.APPROVED:
            _mark_voided(payment, actor_id)
        elif payment.status is PaymentStatus.CAPTURED:
            membership = memberships.get((payment.club_id, payment.payer_id))
            _mark_refunded(payment, payment.choose_refund_method(membership), actor_id)
            if payment.refund_method is PaymentMethod.BALANCE:
                entries.append(
                    _build_entry(payment, BalanceEntryKind.REFUND, payment.amount_cents, actor_id)
                )
    append_entries(entries)


def record_repayment(payment: Payment, actor_id: UUID) -> bool:
    """Record that a refund due has reached the payer. Returns False if it was recorded already."""
    lock_entity(Payment, payment.id)
    if payment.repaid_at:
        return False
    if not payment.is_refund_due:
        raise ConflictError("refund_not_due", f"payment_id={payment.id} has no refund due")
    payment.is_refund_due = False
    payment.repaid_at = datetime.now(UTC)
    payment.repaid_by_id = actor_id
    return True


def generate_transfer_reference() -> str:
    """Like an invite code, the reference is typed by hand and omits ambiguous characters."""
    return format_transfer_reference(generate_invite_code())


def format_transfer_reference(text: str) -> str:
    """Convert "k7m2 pq9x", as a bank statement may show it, to "K7M2-PQ9X"."""
    code = normalize_invite_code(text.replace("-", ""))
    return f"{code[:4]}-{code[4:]}"


def _build_payment(purchase: Purchase, actor_id: UUID, payment_id: UUID | None) -> Payment:
    return Payment(
        id=payment_id or uuid4(),
        created_at=datetime.now(UTC),
        club_id=purchase.club.id,
        payer_id=purchase.payer_id,
        created_by_id=actor_id,
        seller_id=purchase.seller_id,
        purpose=purchase.purpose,
        reference_id=purchase.reference_id,
        tournament_id=purchase.tournament_id,
        title=purchase.title,
        starts_at=purchase.starts_at,
        amount_cents=purchase.amount_cents,
        currency=purchase.club.currency,
    )


def _build_entry(
    payment: Payment, kind: BalanceEntryKind, amount_cents: int, actor_id: UUID | None
) -> BalanceEntry:
    return BalanceEntry(
        id=uuid4(),
        club_id=payment.club_id,
        user_id=payment.payer_id,
        kind=kind,
        amount_cents=amount_cents,
        payment_id=payment.id,
        created_by_id=actor_id,
    )


def _lock_payments(payments: Collection[Payment]) -> list[Payment]:
    statement = (
        select(Payment)
        .where(Payment.id.in_([payment.id for payment in payments]))
        .order_by(Payment.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return list(db.session.scalars(statement))


def _mark_voided(payment: Payment, actor_id: UUID | None) -> None:
    payment.status = PaymentStatus.VOIDED
    payment.voided_at = datetime.now(UTC)
    payment.reversed_by_id = actor_id


def _mark_refunded(payment: Payment, refund_method: PaymentMethod, actor_id: UUID | None) -> None:
    payment.status = PaymentStatus.REFUNDED
    payment.refunded_at = datetime.now(UTC)
    payment.reversed_by_id = actor_id
    payment.refund_method = refund_method
    payment.is_refund_due = refund_method is PaymentMethod.MANUAL
