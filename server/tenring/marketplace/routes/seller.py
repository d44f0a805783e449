from datetime import date
from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.pagination import Page, PageQuerySchema
from tenring.core.queries import find_replayed_entity, get_entity
from tenring.marketplace import catalog, inventory, order_lists
from tenring.marketplace.models import AdjustmentReason, Product, StockAdjustment
from tenring.marketplace.permissions import SELLER_ROLES, require_product_owner
from tenring.marketplace.routes.tags import MARKETPLACE_TAGS
from tenring.marketplace.sales import SalesPeriod, SalesReport, build_sales_report
from tenring.marketplace.schemas.orders import OrderPageSchema, SellerOrderQuerySchema
from tenring.marketplace.schemas.products import (
    InventoryItemSchema,
    InventoryPageSchema,
    SellerProductQuerySchema,
    StockAdjustmentCreateSchema,
    StockAdjustmentPageSchema,
    StockAdjustmentSchema,
)
from tenring.marketplace.schemas.sales import (
    SalesQuerySchema,
    SalesReportSchema,
    SellerSummarySchema,
)
from tenring.users.current import current_user

blueprint = ApiBlueprint("seller", __name__)


@blueprint.route("/clubs/<uuid:club_id>/seller/summary")
@login_required
@blueprint.response(200, SellerSummarySchema)
def get_seller_summary(club_id: UUID) -> dict[str, int]:
    """Count the caller's orders that need action and products that are low on stock."""
    seller = require_membership(current_user.id, club_id, *SELLER_ROLES)
    return {
        "pending_order_count": order_lists.count_orders_needing_action(club_id, seller.user_id),
        "low_stock_count": catalog.count_low_stock_products(seller),
    }


@blueprint.route("/clubs/<uuid:club_id>/seller/sales")
@login_required
@blueprint.arguments(SalesQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, SalesReportSchema)
def get_sales_report(club_id: UUID, period: SalesPeriod, day: date | None) -> SalesReport:
    """Return the caller's sales in the week, month or year of `date`, by default today."""
    seller = require_membership(current_user.id, club_id, *SELLER_ROLES)
    return build_sales_report(seller, period, day or seller.club.today)


@blueprint.route("/clubs/<uuid:club_id>/seller/orders")
@login_required
@blueprint.arguments(SellerOrderQuerySchema, location="query")
@blueprint.response(200, OrderPageSchema)
def list_seller_orders(query: dict[str, Any], club_id: UUID) -> Page:
    """List the orders placed with the caller, newest first."""
    seller = require_membership(current_user.id, club_id, *SELLER_ROLES)
    return order_lists.list_seller_orders(seller, **query)


@blueprint.route("/clubs/<uuid:club_id>/seller/products")
@login_required
@blueprint.arguments(SellerProductQuerySchema, location="query")
@blueprint.response(200, InventoryPageSchema)
def list_seller_products(query: dict[str, Any], club_id: UUID) -> Page:
    """List the caller's products with their stock counts, by title."""
    seller = require_membership(current_user.id, club_id, *SELLER_ROLES)
    return catalog.list_seller_products(seller, **query)


@blueprint.route("/products/<uuid:product_id>/inventory")
@login_required
@blueprint.response(200, InventoryItemSchema)
def get_inventory_item(product_id: UUID) -> Product:
    """Return the stock counts of one of the caller's products."""
    return _get_own_product(product_id)


@blueprint.route("/products/<uuid:product_id>/stock-adjustments")
@login_required
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, StockAdjustmentPageSchema)
def list_stock_adjustments(query: dict[str, Any], product_id: UUID) -> Page:
    """List a product's stock history, newest first."""
    return inventory.list_adjustments(_get_own_product(product_id).id, **query)


@blueprint.route(
    "/products/<uuid:product_id>/stock-adjustments", methods=["POST"], tags=MARKETPLACE_TAGS
)
@login_required
@blueprint.arguments(StockAdjustmentCreateSchema)
@blueprint.idempotent_response(StockAdjustmentSchema)
def create_stock_adjustment(
    values: dict[str, Any], product_id: UUID
) -> tuple[StockAdjustment, int]:
    """Record a restock or a correction."""
    product = _get_own_product(product_id)
    if adjustment := find_replayed_entity(
        StockAdjustment, values["id"], StockAdjustment.created_by_id, current_user.id
    ):
        return adjustment, 200
    inventory.lock_products([product_id])
    reason = AdjustmentReason(values.pop("reason"))
    adjustment = inventory.adjust_stock(
        product, reason=reason, created_by_id=current_user.id, **values
    )
    commit_and_publish()
    return adjustment, 201


def _get_own_product(product_id: UUID) -> Product:
    product = get_entity(Product, product_id)
    require_product_owner(current_user.id, product)
    return product
