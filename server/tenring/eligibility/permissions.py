from uuid import UUID

from tenring.clubs.models import Membership
from tenring.clubs.permissions import can_view_personal_data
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
