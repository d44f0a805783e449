"""What happens to a person's orders and listings when they leave."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import or_, select, update
from sqlalchemy.orm import selectinload

from tenring.extensions import db
from tenring.marketplace.fulfilment import cancel_locked_orders, lock_orders
from tenring.marketplace.inventory import lock_products
from tenring.marketplace.models import DeliveryMethod, Order, OrderStatus, Product, ProductStatus

CLOSED_STATUSES = (OrderStatus.DELIVERED, OrderStatus.CANCELLED)


def remove_from_marketplace(club_id: UUID, user_id: UUID) -> None:
    """Archive the person's listings and cancel the open orders that they placed or received."""
    is_own_product = (Product.club_id == club_id) & (Product.seller_id == user_id)
    product_ids = db.session.scalars(select(Product.id).where(is_own_product)).all()
    orders = _list_unclosed_orders(club_id, user_id)
    lock_products({*product_ids, *(line.product_id for order in orders for line in order.lines)})
    lock_orders(orders)
    cancel_locked_orders([order for order in orders if _has_goods_at_seller(order)], actor_id=None)
    db.session.execute(update(Product).where(is_own_product).values(status=ProductStatus.ARCHIVED))


def _list_unclosed_orders(club_id: UUID, user_id: UUID) -> Collection[Order]:
    statement = (
        select(Order)
        .options(selectinload(Order.lines))
        .where(
            Order.club_id == club_id,
            or_(Order.buyer_id == user_id, Order.seller_id == user_id),
            Order.status.not_in(CLOSED_STATUSES),
        )
    )
    return db.session.scalars(statement).all()


def _has_goods_at_seller(order: Order) -> bool:
    if order.status is OrderStatus.SHIPPED:
        return order.delivery_method is DeliveryMethod.COLLECTION
    return order.status not in CLOSED_STATUSES
