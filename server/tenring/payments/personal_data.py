from typing import Any
from uuid import UUID

from sqlalchemy import select, update

from tenring.core.schemas import format_instant
from tenring.extensions import db
from tenring.payments.models import BalanceEntry, Payment

DELETION_POLICIES = {
    "payments": "Kept for the club's accounts; they refer to the anonymized person.",
    "balance_entries": "Amounts are kept for the club's accounts; notes are erased.",
}


def export_personal_data(user_id: UUID) -> dict[str, Any]:
    payments = db.session.scalars(
        select(Payment).where(Payment.payer_id == user_id).order_by(Payment.created_at)
    )
    entries = db.session.scalars(
        select(BalanceEntry)
        .where(BalanceEntry.user_id == user_id)
        .order_by(BalanceEntry.club_id, BalanceEntry.sequence_number)
    )
    return {
        "payments": [_export_payment(payment) for payment in payments],
        "balanceEntries": [_export_entry(entry) for entry in entries],
    }


def delete_personal_data(user_id: UUID) -> None:
    db.session.execute(update(BalanceEntry).where(BalanceEntry.user_id == user_id).values(note=""))


def _export_payment(payment: Payment) -> dict[str, Any]:
    return {
        "createdAt": format_instant(payment.created_at),
        "purpose": payment.purpose.value,
        "title": payment.title,
        "amountCents": payment.amount_cents,
        "currency": payment.currency,
        "method": payment.method.value,
        "status": payment.status.value,
    }


def _export_entry(entry: BalanceEntry) -> dict[str, Any]:
    return {
        "createdAt": format_instant(entry.created_at),
        "club": entry.club.name,
        "kind": entry.kind.value,
        "amountCents": entry.amount_cents,
        "balanceCents": entry.balance_cents,
        "note": entry.note,
    }
