from uuid import UUID

from tenring.clubs.models import Membership, Role
from tenring.clubs.permissions import (
    can_act_for,
    can_view_personal_data,
    is_coach_of,
    is_guardian_of,
)
from tenring.core.errors import NotFoundError
from tenring.core.queries import get_entity
from tenring.users.models import User


def get_document_holder(actor: Membership, user_id: UUID | None) -> User:
    """Return the person whose documents `actor` may see, who is `actor` when `user_id` is None."""
    user_id = user_id or actor.user_id
    if not can_view_personal_data(actor, user_id):
        raise NotFoundError(
            "not_found", f"documents of user_id={user_id} are hidden from user_id={actor.user_id}"
        )
    return get_entity(User, user_id)


def can_edit_license(actor: Membership, holder: User) -> bool:
    """An edit affects every club, so organizers edit only for people without a login."""
    if holder.has_login and holder.id != actor.user_id:
        return is_guardian_of(actor, holder.id)
    return can_act_for(actor, holder.id)


def can_sign_off(actor: Membership, holder_id: UUID) -> bool:
    """Organizers sign off anyone, and coaches the other members of their groups."""
    if actor.has_role(Role.ORGANIZER):
        return True
    return holder_id != actor.user_id and is_coach_of(actor, holder_id)
