from uuid import UUID

from tenring.clubs.models import STAFF_ROLES, Group, Membership, Role
from tenring.clubs.permissions import require_membership
from tenring.core.errors import ForbiddenError


def require_group_manager(user_id: UUID, group: Group) -> Membership:
    """Return the membership of the group's coach or of an organizer."""
    membership = require_membership(user_id, group.club_id, *STAFF_ROLES)
    if group.coach_id != user_id and not membership.has_role(Role.ORGANIZER):
        raise ForbiddenError(
            "not_coach_of_group", f"user_id={user_id} does not coach group_id={group.id}"
        )
    return membership
