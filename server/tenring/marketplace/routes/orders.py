from collections import Counter
from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.permissions import require_acting_for, require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.pagination import Page, PageQuerySchema
from tenring.core.queries import find_replayed_entity, get_entity
from tenring.marketplace import fulfilment, ordering
from tenring.marketplace.models import Order, OrderStatus, Product
from tenring.marketplace.order_lists import list_buyer_orders
from tenring.marketplace.permissions import require_order_access, require_seller_or_organizer
from tenring.marketplace.routes.tags import MARKETPLACE_TAGS
from tenring.marketplace.schemas.orders import (
    OrderCreateSchema,
    OrderDetailSchema,
    OrderPageSchema,
    OrderStatusUpdateSchema,
)
from tenring.users.current import current_user

blueprint = ApiBlueprint("orders", __name__)


@blueprint.route("/orders", methods=["POST"], tags=MARKETPLACE_TAGS)
@login_required
@blueprint.arguments(OrderCreateSchema)
@blueprint.idempotent_response(OrderDetailSchema)
def create_order(values: dict[str, Any]) -> tuple[Order, int]:
    """Reserve one seller's products for 10 minutes, or answer 409 `out_of_stock`."""
    if order := find_replayed_entity(Order, values["id"], Order.created_by_id, current_user.id):
        return order, 200
    club_id = get_entity(Product, values["lines"][0]["product_id"]).club_id
    buyer = require_acting_for(require_membership(current_user.id, club_id), values["user_id"])
    order = ordering.create_order(
        values["id"],
        buyer,
        current_user.id,
        _sum_quantities(values["lines"]),
        values["shipping_address"],
        values["note"],
    )
    commit_and_publish()
    return order, 201


@blueprint.route("/clubs/<uuid:club_id>/orders")
@login_required
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, OrderPageSchema)
def list_orders(query: dict[str, Any], club_id: UUID) -> Page:
    """List the orders of the caller and of their children, newest first."""
    return list_buyer_orders(require_membership(current_user.id, club_id), **query)


@blueprint.route("/orders/<uuid:order_id>")
@login_required
@blueprint.response(200, OrderDetailSchema)
def get_order(order_id: UUID) -> Order:
    """Return an order to its buyer, their guardian, its seller or an organizer."""
    order = get_entity(Order, order_id)
    require_order_access(current_user.id, order)
    return order


@blueprint.route("/orders/<uuid:order_id>", methods=["PATCH"], tags=MARKETPLACE_TAGS)
@login_required
@blueprint.arguments(OrderStatusUpdateSchema, as_kwargs=True)
@blueprint.response(200, OrderDetailSchema)
def update_order_status(order_id: UUID, status: str) -> Order:
    """Mark a paid order as shipped (or ready to collect) or as delivered."""
    order = get_entity(Order, order_id)
    require_seller_or_organizer(current_user.id, order)
    fulfilment.advance_order(order, OrderStatus(status), current_user.id)
    commit_and_publish()
    return order


@blueprint.route("/orders/<uuid:order_id>/cancel", methods=["POST"], tags=MARKETPLACE_TAGS)
@login_required
@blueprint.response(200, OrderDetailSchema)
def cancel_order(order_id: UUID) -> Order:
    """Cancel an order, restore its stock and refund it."""
    order = get_entity(Order, order_id)
    fulfilment.cancel_order(order, require_order_access(current_user.id, order))
    commit_and_publish()
    return order


def _sum_quantities(lines: list[dict[str, Any]]) -> dict[UUID, int]:
    quantity_by_product_id: Counter[UUID] = Counter()
    for line in lines:
        quantity_by_product_id[line["product_id"]] += line["quantity"]
    return quantity_by_product_id
