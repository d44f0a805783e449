"""Members' prepaid balances. Every write holds the lock of the member's membership row."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, select, tuple_
from sqlalchemy.dialects.postgresql import distinct_on

from tenring.clubs.models import Membership
from tenring.core.errors import ConflictError
from tenring.core.queries import lock_entity
from tenring.extensions import db
from tenring.payments.models import BalanceEntry
from tenring.users.models import User

# (club_id, user_id)
AccountKey = tuple[UUID, UUID]


def get_balance_cents(club_id: UUID, user_id: UUID) -> int:
    return db.session.scalar(select_balance_cents(club_id, user_id)) or 0


def select_balance_cents(club_id: UUID, user_id: UUID | SQLColumnExpression[UUID]) -> Select[int]:
    return (
        select(BalanceEntry.balance_cents)
        .where(BalanceEntry.club_id == club_id, BalanceEntry.user_id == user_id)
        .order_by(BalanceEntry.sequence_number.desc())
        .limit(1)
    )


def select_last_entries() -> Select[BalanceEntry]:
    """Select the entry that holds the current balance of each account."""
    return (
        select(BalanceEntry)
        .ext(distinct_on(BalanceEntry.club_id, BalanceEntry.user_id))
        .order_by(
            BalanceEntry.club_id.desc(),
            BalanceEntry.user_id.desc(),
            BalanceEntry.sequence_number.desc(),
        )
    )


def lock_accounts(account_keys: Collection[AccountKey]) -> dict[AccountKey, Membership]:
    """Lock and return the memberships in id order. For a former member, lock the user row."""
    memberships = db.session.scalars(
        select(Membership)
        .where(tuple_(Membership.club_id, Membership.user_id).in_(account_keys))
        .order_by(Membership.id)
        .with_for_update(key_share=True, of=Membership)
        .execution_options(populate_existing=True)
    )
    membership_by_key = {(row.club_id, row.user_id): row for row in memberships}
    former_member_ids = {
        user_id for club_id, user_id in account_keys if (club_id, user_id) not in membership_by_key
    }
    for user_id in sorted(former_member_ids):
        lock_entity(User, user_id)
    return membership_by_key


def append_entries(entries: Sequence[BalanceEntry]) -> None:
    """Lock the accounts, set `sequence_number` and `balance_cents`, and insert the entries."""
    if not entries:
        return
    account_keys = {(entry.club_id, entry.user_id) for entry in entries}
    lock_accounts(account_keys)
    statement = select_last_entries().where(
        tuple_(BalanceEntry.club_id, BalanceEntry.user_id).in_(account_keys)
    )
    last_entries = {
        (entry.club_id, entry.user_id): entry for entry in db.session.scalars(statement)
    }

    for entry in entries:
        account_key = (entry.club_id, entry.user_id)
        _set_running_balance(entry, last_entries.get(account_key))
        last_entries[account_key] = entry
    db.session.add_all(entries)
    db.session.flush()


def _set_running_balance(entry: BalanceEntry, previous_entry: BalanceEntry | None) -> None:
    balance_cents = previous_entry.balance_cents if previous_entry else 0
    if balance_cents + entry.amount_cents < 0:
        raise ConflictError(
            "insufficient_balance",
            f"amount_cents={-entry.amount_cents} exceeds balance_cents={balance_cents}",
        )
    entry.sequence_number = previous_entry.sequence_number + 1 if previous_entry else 1
    entry.balance_cents = balance_cents + entry.amount_cents
