from uuid import UUID

from tenring.clubs.models import Membership, Role
from tenring.clubs.permissions import is_guardian_of, require_membership
from tenring.core.errors import ForbiddenError, NotFoundError
from tenring.marketplace.models import Order, Product

# Organizers sell the club's own goods.
SELLER_ROLES = (Role.SELLER, Role.ORGANIZER)


def require_product_owner(user_id: UUID, product: Product) -> None:
    require_membership(user_id, product.club_id, *SELLER_ROLES)
    if product.seller_id != user_id:
        raise ForbiddenError("not_seller", f"product_id={product.id} has another seller")


def require_seller_or_organizer(user_id: UUID, record: Product | Order) -> Membership:
    actor = require_membership(user_id, record.club_id)
    if not is_seller_or_organizer(actor, record):
        raise ForbiddenError("not_seller", f"user_id={user_id} is not the seller of id={record.id}")
    return actor


def require_order_access(user_id: UUID, order: Order) -> Membership:
    actor = require_membership(user_id, order.club_id)
    if not (
        order.buyer_id == user_id
        or is_seller_or_organizer(actor, order)
        or is_guardian_of(actor, order.buyer_id)
    ):
        raise NotFoundError("not_found", f"user_id={user_id} has no order_id={order.id}")
    return actor


def is_seller_or_organizer(actor: Membership, record: Product | Order) -> bool:
    return actor.user_id == record.seller_id or actor.has_role(Role.ORGANIZER)
