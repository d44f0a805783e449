"""Product queries."""

from collections.abc import Collection
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import selectinload

from tenring.clubs.models import Membership, MembershipStatus
from tenring.core.pagination import Page, fetch_page
from tenring.extensions import db
from tenring.marketplace.models import (
    IS_RESERVING_STOCK,
    Order,
    OrderLine,
    Product,
    ProductCategory,
    ProductStatus,
)
from tenring.marketplace.permissions import SELLER_ROLES


class ProductSort(StrEnum):
    NEWEST = "newest"
    PRICE_ASCENDING = "price_ascending"
    PRICE_DESCENDING = "price_descending"


class InventoryFilter(StrEnum):
    ACTIVE = "active"
    LOW_STOCK = "low_stock"
    ARCHIVED = "archived"


IS_ACTIVE = Product.status == ProductStatus.ACTIVE
# One pass over the few reservations, instead of `reserved_quantity`'s subquery per product.
IS_LOW_STOCK = (Product.stock <= Product.low_stock_threshold) | Product.id.in_(
    select(Product.id)
    .join(OrderLine)
    .join(Order)
    .where(IS_RESERVING_STOCK)
    .group_by(Product.id)
    .having(Product.stock - func.sum(OrderLine.quantity) <= Product.low_stock_threshold)
    .correlate(None)
)
CONDITION_BY_FILTER = {
    InventoryFilter.ACTIVE: IS_ACTIVE,
    InventoryFilter.LOW_STOCK: IS_ACTIVE & IS_LOW_STOCK,
    InventoryFilter.ARCHIVED: Product.status == ProductStatus.ARCHIVED,
}


def list_products(
    club_id: UUID,
    search: str,
    category: ProductCategory | None,
    sort: ProductSort,
    cursor: str | None,
    limit: int,
) -> Page:
    statement = _select_products(search).where(_build_on_sale_condition(club_id))
    if category:
        statement = statement.where(Product.category == category)
    return fetch_page(
        statement,
        (Product.created_at if sort is ProductSort.NEWEST else Product.price_cents, Product.id),
        cursor=cursor,
        limit=limit,
        descending=sort is not ProductSort.PRICE_ASCENDING,
    )


def list_products_on_sale(club_id: UUID, product_ids: Collection[UUID]) -> list[Product]:
    statement = _select_products().where(
        _build_on_sale_condition(club_id), Product.id.in_(product_ids)
    )
    return list(db.session.scalars(statement))


def list_seller_products(
    seller: Membership, search: str, state: InventoryFilter, cursor: str | None, limit: int
) -> Page:
    statement = _select_products(search).where(_build_seller_condition(seller, state))
    return fetch_page(statement, (Product.title, Product.id), cursor=cursor, limit=limit)


def count_active_products(club_id: UUID) -> int:
    return _count_products(_build_on_sale_condition(club_id))


def count_low_stock_products(seller: Membership) -> int:
    return _count_products(_build_seller_condition(seller, InventoryFilter.LOW_STOCK))


def _select_products(search: str = "") -> Select[Product]:
    """Every word of `search` must occur in the title or the description."""
    searched_text = Product.title + " " + Product.description
    return (
        select(Product)
        .options(selectinload(Product.seller))
        .where(*(searched_text.icontains(word, autoescape=True) for word in search.split()))
    )


def _count_products(condition: ColumnElement[bool]) -> int:
    return db.session.scalars(select(func.count()).select_from(Product).where(condition)).one()


def _build_on_sale_condition(club_id: UUID) -> ColumnElement[bool]:
    """An active listing is on sale only while its seller may sell in the club."""
    statement = select(Membership.user_id).where(
        Membership.club_id == club_id,
        Membership.status == MembershipStatus.ACTIVE,
        Membership.roles.overlap(list(SELLER_ROLES)),
    )
    # Given a subquery here, PostgreSQL sorts every product instead of reading one index page.
    seller_ids = db.session.scalars(statement).all()
    return (Product.club_id == club_id) & IS_ACTIVE & Product.seller_id.in_(seller_ids)


def _build_seller_condition(seller: Membership, state: InventoryFilter) -> ColumnElement[bool]:
    is_own = (Product.club_id == seller.club_id) & (Product.seller_id == seller.user_id)
    return is_own & CONDITION_BY_FILTER[state]
