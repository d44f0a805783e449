from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select, true
from sqlalchemy.orm import selectinload

from tenring.clubs.guardians import list_dependent_ids
from tenring.clubs.models import Membership
from tenring.core.pagination import Page, fetch_page
from tenring.extensions import db
from tenring.marketplace.models import IS_RESERVING_STOCK, Order, OrderLine, OrderStatus, Product
from tenring.payments.models import Payment


class OrderFilter(StrEnum):
    OPEN = "open"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"
    ALL = "all"


NEEDS_ACTION = or_(
    IS_RESERVING_STOCK,
    Order.status == OrderStatus.PAID,
    (Order.status == OrderStatus.CANCELLED)
    & Order.payment_id.in_(select(Payment.id).where(Payment.is_refund_due)),
)
CONDITION_BY_FILTER: dict[OrderFilter, ColumnElement[bool]] = {
    OrderFilter.OPEN: NEEDS_ACTION | (Order.status == OrderStatus.SHIPPED),
    OrderFilter.DELIVERED: Order.status == OrderStatus.DELIVERED,
    OrderFilter.CANCELLED: Order.status == OrderStatus.CANCELLED,
    OrderFilter.ALL: true(),
}


def list_buyer_orders(buyer: Membership, cursor: str | None, limit: int) -> Page:
    """List the orders of `buyer` and of their children."""
    buyer_ids = {buyer.user_id, *list_dependent_ids(buyer.club_id, buyer.user_id)}
    condition = (Order.club_id == buyer.club_id) & Order.buyer_id.in_(buyer_ids)
    return _fetch_order_page(condition, cursor, limit)


def list_seller_orders(
    seller: Membership, state: OrderFilter, cursor: str | None, limit: int
) -> Page:
    condition = _build_seller_condition(seller.club_id, seller.user_id) & CONDITION_BY_FILTER[state]
    return _fetch_order_page(condition, cursor, limit)


def count_orders_needing_action(club_id: UUID, seller_id: UUID) -> int:
    """Count the orders with a payment to record, goods to prepare or a refund to repay."""
    statement = select(func.count()).where(
        _build_seller_condition(club_id, seller_id), NEEDS_ACTION
    )
    return db.session.scalars(statement).one()


def _build_seller_condition(club_id: UUID, seller_id: UUID) -> ColumnElement[bool]:
    """A seller's lists omit orders that never went through checkout."""
    return (
        (Order.club_id == club_id) & (Order.seller_id == seller_id) & Order.payment_id.is_not(None)
    )


def _fetch_order_page(condition: ColumnElement[bool], cursor: str | None, limit: int) -> Page:
    statement = (
        select(Order)
        .options(
            selectinload(Order.buyer),
            selectinload(Order.payment),
            selectinload(Order.lines)
            .joinedload(OrderLine.product)
            .load_only(Product.cover_image_id),
        )
        .where(condition)
    )
    sort_columns = (Order.created_at, Order.id)
    return fetch_page(statement, sort_columns, cursor=cursor, limit=limit, descending=True)
