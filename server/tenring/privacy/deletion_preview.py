from collections import Counter
from uuid import UUID

from sqlalchemy import select

from tenring.bookings import personal_data as bookings
from tenring.clubs.models import Club
from tenring.extensions import db
from tenring.marketplace import personal_data as marketplace
from tenring.payments.models import Payment
from tenring.payments.summary import ClubBalance, list_remaining_balances
from tenring.tournaments import personal_data as tournaments


def list_balances_after_deletion(user_id: UUID) -> list[ClubBalance]:
    """List what each club would owe the person, with the refunds that the deletion causes.

    The cancellations really run and are rolled back, so that their refund rules exist once. They
    queue socket events, so the caller must not call `commit_and_publish`.
    """
    with db.session.begin_nested() as savepoint:
        tournaments.delete_personal_data(user_id)
        bookings.delete_personal_data(user_id)
        marketplace.delete_personal_data(user_id)
        cents_by_club = _sum_owed_cents(user_id)
        savepoint.rollback()
    return [ClubBalance(club, cents) for club, cents in cents_by_club.items()]


def _sum_owed_cents(user_id: UUID) -> Counter[Club]:
    cents_by_club = Counter(
        {item.club: item.balance_cents for item in list_remaining_balances(user_id)}
    )
    due_refunds = select(Payment).where(Payment.payer_id == user_id, Payment.is_refund_due)
    for payment in db.session.scalars(due_refunds):
        cents_by_club[payment.club] += payment.amount_cents
    return cents_by_club
