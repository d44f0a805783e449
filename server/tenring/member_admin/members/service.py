"""Changes and ends memberships."""

from typing import Any

from tenring.bookings.cancellation import cancel_future_bookings
from tenring.clubs.guardians import include_guardian_ids
from tenring.clubs.models import STAFF_ROLES, Club, Membership, MembershipStatus, Role
from tenring.clubs.organizers import require_other_organizer
from tenring.clubs.service import delete_membership, queue_membership_changed, unassign_coach
from tenring.core.errors import ConflictError
from tenring.core.queries import assign_values, lock_entity
from tenring.marketplace.departure import remove_from_marketplace
from tenring.member_admin.people import require_assignable_roles
from tenring.payments.ledger import get_balance_cents
from tenring.tournaments.departure import remove_from_tournaments


def update_membership(membership: Membership, values: dict[str, Any]) -> None:
    club = lock_entity(Club, membership.club_id)
    lock_entity(Membership, membership.id)
    roles = list(dict.fromkeys(values.get("roles", membership.roles)))
    status = values.get("status", membership.status)

    require_assignable_roles(roles, has_login=membership.user.has_login)
    if Role.ORGANIZER not in roles or status is not MembershipStatus.ACTIVE:
        require_other_organizer(club, membership.user_id)

    assign_values(membership, {**values, "roles": roles})
    if not membership.has_role(*STAFF_ROLES):
        unassign_coach(membership)
    queue_membership_changed(club.id, include_guardian_ids(club.id, [membership.user_id]))


def end_membership(membership: Membership, *, allow_remaining_balance: bool) -> None:
    """Cancel what the person has coming up in the club. Results and payments stay."""
    club = lock_entity(Club, membership.club_id)
    require_other_organizer(club, membership.user_id)
    remove_from_tournaments(club.id, membership.user_id)
    cancel_future_bookings(club.id, membership.user_id)
    remove_from_marketplace(club.id, membership.user_id)

    lock_entity(Membership, membership.id)
    balance_cents = get_balance_cents(club.id, membership.user_id)
    if balance_cents and not allow_remaining_balance:
        raise ConflictError(
            "member_has_balance",
            f"balance_cents={balance_cents} would remain; pay it out or set allowRemainingBalance",
            {"balanceCents": balance_cents},
        )
    delete_membership(membership)
