from typing import Any
from uuid import UUID

from sqlalchemy import delete, or_, select, update
from sqlalchemy.orm import selectinload

from tenring.core.schemas import format_instant
from tenring.extensions import db
from tenring.marketplace.fulfilment import cancel_locked_orders, lock_orders
from tenring.marketplace.inventory import lock_products
from tenring.marketplace.models import (
    DeliveryMethod,
    Order,
    OrderStatus,
    Product,
    ProductImage,
    ProductStatus,
    StockAdjustment,
)

DELETION_POLICIES = {
    "orders": "Open orders are cancelled and refunded; the buyer's address and notes are erased.",
    "products": "Archived, with their descriptions and images removed.",
    "stock_adjustments": "Quantities are kept, since stock is their sum; notes are erased.",
}
CLOSED_STATUSES = (OrderStatus.DELIVERED, OrderStatus.CANCELLED)


def export_personal_data(user_id: UUID) -> dict[str, Any]:
    orders = db.session.scalars(
        select(Order)
        .options(selectinload(Order.lines))
        .where(Order.buyer_id == user_id)
        .order_by(Order.created_at)
    )
    products = db.session.scalars(
        select(Product).where(Product.seller_id == user_id).order_by(Product.created_at)
    )
    return {
        "orders": [_export_order(order) for order in orders],
        "products": [_export_product(product) for product in products],
    }


def delete_personal_data(user_id: UUID) -> None:
    product_ids = db.session.scalars(select(Product.id).where(Product.seller_id == user_id)).all()
    orders = db.session.scalars(
        select(Order)
        .options(selectinload(Order.lines))
        .where(or_(Order.buyer_id == user_id, Order.seller_id == user_id))
        .where(Order.status.not_in(CLOSED_STATUSES))
    ).all()
    lock_products({*product_ids, *(line.product_id for order in orders for line in order.lines)})
    lock_orders(orders)
    cancel_locked_orders([order for order in orders if _has_goods_at_seller(order)], user_id)

    db.session.execute(
        update(Order).where(Order.buyer_id == user_id).values(shipping_address="", note="")
    )
    db.session.execute(
        update(Product)
        .where(Product.id.in_(product_ids))
        .values(status=ProductStatus.ARCHIVED, description="")
    )
    db.session.execute(delete(ProductImage).where(ProductImage.product_id.in_(product_ids)))
    db.session.execute(
        update(StockAdjustment).where(StockAdjustment.product_id.in_(product_ids)).values(note="")
    )


def _has_goods_at_seller(order: Order) -> bool:
    if order.status is OrderStatus.SHIPPED:
        return order.delivery_method is DeliveryMethod.COLLECTION
    return order.status not in CLOSED_STATUSES


def _export_order(order: Order) -> dict[str, Any]:
    return {
        "number": order.number,
        "createdAt": format_instant(order.created_at),
        "status": order.effective_status.value,
        "shippingAddress": order.shipping_address,
        "note": order.note,
        "lines": [
            {"title": line.title, "quantity": line.quantity, "priceCents": line.price_cents}
            for line in order.lines
        ],
    }


def _export_product(product: Product) -> dict[str, Any]:
    return {
        "title": product.title,
        "description": product.description,
        "priceCents": product.price_cents,
        "stock": product.stock,
        "status": product.status.value,
    }
