"""Placing an order, which reserves its stock."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from tenring.clubs.models import Membership
from tenring.core.errors import ConflictError, InvalidInputError
from tenring.core.schemas import MAX_AMOUNT_CENTS
from tenring.extensions import db
from tenring.marketplace.catalog import list_products_on_sale
from tenring.marketplace.inventory import lock_products, require_stock
from tenring.marketplace.models import DeliveryMethod, Order, OrderLine

RESERVATION_MINUTES = 10


def create_order(
    order_id: UUID,
    buyer: Membership,
    actor_id: UUID,
    quantity_by_product_id: dict[UUID, int],
    shipping_address: str = "",
    note: str = "",
) -> Order:
    lock_products(quantity_by_product_id)
    lines = _build_lines(buyer.club_id, quantity_by_product_id)
    order = Order(
        id=order_id,
        club_id=buyer.club_id,
        buyer_id=buyer.user_id,
        seller_id=_get_seller_id(lines),
        created_by_id=actor_id,
        total_cents=_calculate_total_cents(lines),
        delivery_method=DeliveryMethod.SHIPPING if shipping_address else DeliveryMethod.COLLECTION,
        shipping_address=shipping_address,
        note=note,
        reserved_until=datetime.now(UTC) + timedelta(minutes=RESERVATION_MINUTES),
        lines=lines,
    )
    db.session.add(order)
    db.session.flush()
    return order


def _build_lines(club_id: UUID, quantity_by_product_id: dict[UUID, int]) -> list[OrderLine]:
    products = {
        product.id: product for product in list_products_on_sale(club_id, quantity_by_product_id)
    }
    lines = []
    for position, (product_id, quantity) in enumerate(quantity_by_product_id.items()):
        product = products.get(product_id)
        if product is None:
            raise ConflictError("product_unavailable", f"product_id={product_id} is not on sale")
        require_stock(product, quantity, product.available_stock)
        lines.append(
            OrderLine(
                product=product,
                position=position,
                quantity=quantity,
                title=product.title,
                price_cents=product.price_cents,
            )
        )
    return lines


def _get_seller_id(lines: list[OrderLine]) -> UUID:
    seller_ids = {line.product.seller_id for line in lines}
    if len(seller_ids) > 1:
        raise InvalidInputError(
            "multiple_sellers", f"lines have seller_count={len(seller_ids)}; an order has one"
        )
    return seller_ids.pop()


def _calculate_total_cents(lines: list[OrderLine]) -> int:
    total_cents = sum(line.price_cents * line.quantity for line in lines)
    if total_cents > MAX_AMOUNT_CENTS:
        raise InvalidInputError(
            "amount_too_large", f"total_cents={total_cents} exceeds {MAX_AMOUNT_CENTS}"
        )
    return total_cents
