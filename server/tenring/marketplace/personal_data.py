from typing import Any
from uuid import UUID

from sqlalchemy import delete, select, union, update
from sqlalchemy.orm import selectinload

from tenring.core.schemas import format_instant
from tenring.extensions import db
from tenring.marketplace.departure import remove_from_marketplace
from tenring.marketplace.models import Order, Product, ProductImage, StockAdjustment

DELETION_POLICIES = {
    "orders": "Open orders are cancelled and refunded; the buyer's address and notes are erased.",
    "products": "Archived, with their descriptions and images removed.",
    "stock_adjustments": "Quantities are kept, since stock is their sum; notes are erased.",
}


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
    club_ids = union(
        select(Product.club_id).where(Product.seller_id == user_id),
        select(Order.club_id).where(Order.buyer_id == user_id),
    )
    for club_id in sorted(db.session.scalars(club_ids)):
        remove_from_marketplace(club_id, user_id)

    product_ids = select(Product.id).where(Product.seller_id == user_id)
    db.session.execute(
        update(Order).where(Order.buyer_id == user_id).values(shipping_address="", note="")
    )
    db.session.execute(update(Product).where(Product.seller_id == user_id).values(description=""))
    db.session.execute(delete(ProductImage).where(ProductImage.product_id.in_(product_ids)))
    db.session.execute(
        update(StockAdjustment).where(StockAdjustment.product_id.in_(product_ids)).values(note="")
    )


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
