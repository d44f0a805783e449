"""Organizers manage a checklist. Any other member works on the items that they own."""

from collections.abc import Set
from uuid import UUID

from sqlalchemy import ColumnElement, true

from tenring.clubs.models import PARTICIPANT_ROLES, Membership, Role
from tenring.clubs.permissions import require_membership
from tenring.core.errors import ForbiddenError
from tenring.logistics.models import LogisticsItem

OWNER_FIELD_NAMES = {"status", "notes", "attachment_ids"}


def build_item_filter(membership: Membership) -> ColumnElement[bool]:
    if membership.has_role(Role.ORGANIZER):
        return true()
    return LogisticsItem.owner_id == membership.user_id


def require_item_editor(user_id: UUID, item: LogisticsItem, field_names: Set[str]) -> None:
    membership = require_membership(user_id, item.tournament.club_id, *PARTICIPANT_ROLES)
    is_owner_change = item.owner_id == user_id and field_names <= OWNER_FIELD_NAMES
    if not is_owner_change and not membership.has_role(Role.ORGANIZER):
        raise ForbiddenError(
            "role_required", f"user_id={user_id} cannot change {sorted(field_names)} of the item"
        )
