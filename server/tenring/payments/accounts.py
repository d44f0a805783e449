"""A person's account with a club: its state and history, top-ups and payouts."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import selectinload

from tenring.clubs.models import Membership, MembershipStatus
from tenring.clubs.permissions import find_membership
from tenring.core.errors import ConflictError, InvalidInputError
from tenring.core.pagination import Page, fetch_page
from tenring.core.queries import get_entity
from tenring.core.schemas import MAX_AMOUNT_CENTS
from tenring.extensions import db
from tenring.payments.ledger import append_entries, get_balance_cents, select_balance_cents
from tenring.payments.models import (
    BalanceEntry,
    BalanceEntryKind,
    Payment,
    PaymentSettings,
    can_hold_balance,
)
from tenring.payments.notifications import notify_account_holder
from tenring.payments.settings import get_settings
from tenring.payments.summary import IS_DUE
from tenring.users.models import User


@dataclass(frozen=True)
class Account:
    person: User
    can_top_up: bool
    balance_cents: int
    # Amounts due to the club or a seller, and refunds due to the person.
    open_payments: list[Payment]
    settings: PaymentSettings


def get_account(club_id: UUID, user_id: UUID) -> Account:
    open_payments = db.session.scalars(
        select(Payment)
        .where(Payment.club_id == club_id, Payment.payer_id == user_id)
        .where(or_(IS_DUE, Payment.is_refund_due))
        .order_by(Payment.created_at)
    )
    return Account(
        open_payments=list(open_payments),
        person=get_entity(User, user_id),
        can_top_up=can_hold_balance(find_membership(user_id, club_id)),
        balance_cents=get_balance_cents(club_id, user_id),
        settings=get_settings(club_id),
    )


def list_entries(club_id: UUID, user_id: UUID, cursor: str | None, limit: int) -> Page:
    statement = (
        select(BalanceEntry)
        .options(selectinload(BalanceEntry.created_by), selectinload(BalanceEntry.payment))
        .where(BalanceEntry.club_id == club_id, BalanceEntry.user_id == user_id)
    )
    sort_columns = (BalanceEntry.sequence_number,)
    return fetch_page(statement, sort_columns, cursor=cursor, limit=limit, descending=True)


def list_balances(club_id: UUID, search: str, cursor: str | None, limit: int) -> Page:
    """List every member, and the former members whose balance has not been paid out."""
    member_ids = select(Membership.user_id).where(
        Membership.club_id == club_id, Membership.status != MembershipStatus.GUEST
    )
    ledger_user_ids = select(BalanceEntry.user_id).where(
        BalanceEntry.club_id == club_id, BalanceEntry.sequence_number == 1
    )
    balance_cents = select_balance_cents(club_id, User.id).scalar_subquery()
    statement = select(
        User.id, User.name, User.photo_id, func.coalesce(balance_cents, 0).label("balance_cents")
    ).where(
        User.id.in_(member_ids.union_all(ledger_user_ids)),
        or_(User.id.in_(member_ids), balance_cents > 0),
        User.name.icontains(search, autoescape=True),
    )
    return fetch_page(statement, (User.name, User.id), cursor=cursor, limit=limit)


def record_entry(
    entry_id: UUID,
    organizer: Membership,
    user_id: UUID,
    kind: BalanceEntryKind,
    amount_cents: int,
    note: str,
) -> BalanceEntry:
    """Record a top-up or a payout of the positive `amount_cents`."""
    is_top_up = kind is BalanceEntryKind.TOP_UP
    if is_top_up and not can_hold_balance(find_membership(user_id, organizer.club_id)):
        raise ConflictError("balance_members_only", f"user_id={user_id} is not a member")
    entry = BalanceEntry(
        id=entry_id,
        club_id=organizer.club_id,
        user_id=user_id,
        kind=kind,
        amount_cents=amount_cents if is_top_up else -amount_cents,
        created_by_id=organizer.user_id,
        note=note,
    )
    append_entries([entry])
    if is_top_up and entry.balance_cents > MAX_AMOUNT_CENTS:
        raise InvalidInputError(
            "amount_too_large", f"balance_cents={entry.balance_cents} exceeds {MAX_AMOUNT_CENTS}"
        )
    notify_account_holder(entry, "payments.topUp" if is_top_up else "payments.payout")
    return entry
