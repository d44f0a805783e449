"""Status changes of an order. Each one holds the locks of the order's products."""

from collections.abc import Collection
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from tenring.clubs.models import Membership
from tenring.core.errors import ConflictError
from tenring.extensions import db
from tenring.marketplace.inventory import adjust_stock, lock_products, require_stock
from tenring.marketplace.models import (
    AdjustmentReason,
    DeliveryMethod,
    Order,
    OrderLine,
    OrderStatus,
)
from tenring.marketplace.notifications import notify_order_parties, notify_product_seller
from tenring.marketplace.permissions import is_seller_or_organizer
from tenring.payments.service import refund_payments

NEXT_STATUSES = {
    OrderStatus.PAID: (OrderStatus.SHIPPED, OrderStatus.DELIVERED),
    OrderStatus.SHIPPED: (OrderStatus.DELIVERED,),
}
DISPATCHED_STATUSES = (OrderStatus.SHIPPED, OrderStatus.DELIVERED)


def lock_orders(orders: Collection[Order]) -> None:
    """Lock the products of `orders`, then re-read the orders and their products."""
    lock_products({line.product_id for order in orders for line in order.lines})
    db.session.scalars(
        select(Order)
        .options(
            selectinload(Order.lines).joinedload(OrderLine.product), selectinload(Order.payment)
        )
        .where(Order.id.in_([order.id for order in orders]))
        .execution_options(populate_existing=True)
    ).all()


def mark_order_paid(order: Order) -> None:
    """Write the sale adjustments of a locked order whose payment was just captured."""
    if order.is_expired:
        raise ConflictError("order_expired", f"reservation of order_id={order.id} has expired")
    order.status = OrderStatus.PAID
    order.paid_at = datetime.now(UTC)
    for line in order.lines:
        product = line.product
        require_stock(product, line.quantity, product.stock)
        adjust_stock(product, -line.quantity, AdjustmentReason.SALE, order_id=order.id)
        if product.stock <= product.low_stock_threshold < product.stock + line.quantity:
            notify_product_seller(product, "marketplace.lowStock", f"inventory/{product.id}")


def advance_order(order: Order, status: OrderStatus, actor_id: UUID) -> None:
    lock_orders([order])
    if order.status is status:
        return
    if status not in NEXT_STATUSES.get(order.status, ()):
        raise ConflictError(
            "invalid_order_status", f"status={order.status} cannot change to status={status}"
        )

    order.status = status
    if status is OrderStatus.DELIVERED:
        order.delivered_at = datetime.now(UTC)
        return
    order.shipped_at = datetime.now(UTC)
    if order.delivery_method is DeliveryMethod.SHIPPING:
        notify_order_parties(order, "marketplace.shipped", actor_id)
    else:
        notify_order_parties(order, "marketplace.ready", actor_id)


def cancel_order(order: Order, actor: Membership) -> None:
    """A buyer cancels until dispatch. Later, the seller or an organizer takes the goods back."""
    lock_orders([order])
    if order.status in DISPATCHED_STATUSES and not is_seller_or_organizer(actor, order):
        raise ConflictError(
            "order_dispatched", f"the buyer cannot cancel an order with status={order.status}"
        )
    cancel_locked_orders([order], actor.user_id)


def cancel_locked_orders(orders: Collection[Order], actor_id: UUID | None) -> None:
    """Restore the stock that the orders took, and refund or void their payments."""
    orders = [order for order in orders if order.status is not OrderStatus.CANCELLED]
    for order in orders:
        order.status = OrderStatus.CANCELLED
        order.cancelled_at = datetime.now(UTC)
        if order.paid_at:
            _restore_stock(order)
        # The seller learns of an order at checkout, so an abandoned one ends silently.
        if order.payment_id:
            kind = "marketplace.expired" if order.is_expired else "marketplace.cancelled"
            notify_order_parties(order, kind, actor_id)
    refund_payments([order.payment for order in orders if order.payment], actor_id)


def cancel_expired_orders() -> None:
    orders = db.session.scalars(
        select(Order)
        .options(selectinload(Order.lines))
        .where(
            Order.status == OrderStatus.PENDING_PAYMENT, Order.reserved_until <= datetime.now(UTC)
        )
    ).all()
    lock_orders(orders)
    cancel_locked_orders([order for order in orders if order.is_expired], actor_id=None)


def _restore_stock(order: Order) -> None:
    for line in order.lines:
        adjust_stock(line.product, line.quantity, AdjustmentReason.RESTOCK, order_id=order.id)
