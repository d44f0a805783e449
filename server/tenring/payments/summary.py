"""Figures for the Home and Club tabs, the check-in desk and account deletion."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, or_, select

from tenring.clubs.models import Club
from tenring.extensions import db
from tenring.payments.ledger import select_last_entries
from tenring.payments.models import BalanceEntry, Payment, PaymentStatus

IS_DUE = Payment.status == PaymentStatus.APPROVED


@dataclass(frozen=True)
class OpenPaymentTotals:
    due_count: int
    due_cents: int
    refund_due_count: int
    refund_due_cents: int


@dataclass(frozen=True)
class ClubBalance:
    club: Club
    balance_cents: int


def get_total_due_cents(club_id: UUID, user_id: UUID) -> int:
    total_cents = db.session.scalar(
        select(func.sum(Payment.amount_cents)).where(
            Payment.club_id == club_id, Payment.payer_id == user_id, IS_DUE
        )
    )
    return total_cents or 0


def get_open_payment_totals(club_id: UUID) -> OpenPaymentTotals:
    """Total the payments to record and the refunds to repay."""
    statement = select(
        func.count().filter(IS_DUE),
        func.coalesce(func.sum(Payment.amount_cents).filter(IS_DUE), 0),
        func.count().filter(Payment.is_refund_due),
        func.coalesce(func.sum(Payment.amount_cents).filter(Payment.is_refund_due), 0),
    ).where(Payment.club_id == club_id, or_(IS_DUE, Payment.is_refund_due))
    return OpenPaymentTotals(*db.session.execute(statement).one())


def get_total_balance_cents(club_id: UUID) -> int:
    """Return the prepaid money that the club holds for its members."""
    total_cents = db.session.scalar(
        select(func.sum(BalanceEntry.amount_cents)).where(BalanceEntry.club_id == club_id)
    )
    return total_cents or 0


def list_remaining_balances(user_id: UUID) -> list[ClubBalance]:
    """List the person's positive balances in all clubs."""
    entries = db.session.scalars(select_last_entries().where(BalanceEntry.user_id == user_id))
    return [
        ClubBalance(entry.club, entry.balance_cents) for entry in entries if entry.balance_cents
    ]
