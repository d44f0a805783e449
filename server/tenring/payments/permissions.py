from uuid import UUID

from sqlalchemy import exists, or_, select

from tenring.clubs.models import Membership, Role
from tenring.clubs.permissions import is_guardian_of, require_membership
from tenring.core.errors import ForbiddenError, NotFoundError
from tenring.extensions import db
from tenring.payments.models import BalanceEntry, Payment


def require_account_access(user_id: UUID, club_id: UUID, account_user_id: UUID) -> None:
    """A balance and its payments are visible to the person, their guardians and organizers."""
    actor = require_membership(user_id, club_id, allow_guest=True)
    if not _can_view_account(actor, account_user_id):
        raise ForbiddenError(
            "role_required", f"user_id={user_id} cannot view account_user_id={account_user_id}"
        )
    if account_user_id != user_id:
        require_account(club_id, account_user_id)


def require_account(club_id: UUID, user_id: UUID) -> None:
    """An account outlives its membership, so that the club can still settle it."""
    has_account = or_(
        exists().where(Membership.club_id == club_id, Membership.user_id == user_id),
        exists().where(BalanceEntry.club_id == club_id, BalanceEntry.user_id == user_id),
        exists().where(Payment.club_id == club_id, Payment.payer_id == user_id),
    )
    if not db.session.scalar(select(has_account)):
        raise NotFoundError("not_found", f"user_id={user_id} has no account in club_id={club_id}")


def require_payment_access(user_id: UUID, payment: Payment) -> Membership:
    actor = require_membership(user_id, payment.club_id, allow_guest=True)
    if user_id != payment.seller_id and not _can_view_account(actor, payment.payer_id):
        raise NotFoundError("not_found", f"user_id={user_id} has no payment_id={payment.id}")
    return actor


def require_payee(user_id: UUID, club_id: UUID, seller_id: UUID | None) -> Membership:
    """Return the membership if it is that of an organizer or of `seller_id`."""
    if user_id == seller_id:
        return require_membership(user_id, club_id)
    return require_membership(user_id, club_id, Role.ORGANIZER)


def _can_view_account(actor: Membership, user_id: UUID) -> bool:
    return (
        actor.user_id == user_id or actor.has_role(Role.ORGANIZER) or is_guardian_of(actor, user_id)
    )
