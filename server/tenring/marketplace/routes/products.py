from typing import Any
from uuid import UUID, uuid4

from flask_login import login_required

from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.pagination import Page
from tenring.core.queries import find_replayed_entity, get_entity
from tenring.marketplace import catalog, products
from tenring.marketplace.models import Product
from tenring.marketplace.permissions import (
    SELLER_ROLES,
    require_product_owner,
    require_seller_or_organizer,
)
from tenring.marketplace.routes.tags import MARKETPLACE_TAGS
from tenring.marketplace.schemas.products import (
    CartQuerySchema,
    ProductCreateSchema,
    ProductDetailSchema,
    ProductPageSchema,
    ProductQuerySchema,
    ProductSchema,
    ProductUpdateSchema,
)
from tenring.users.current import current_user

blueprint = ApiBlueprint("products", __name__)


@blueprint.route("/clubs/<uuid:club_id>/products")
@login_required
@blueprint.arguments(ProductQuerySchema, location="query")
@blueprint.response(200, ProductPageSchema)
def list_products(query: dict[str, Any], club_id: UUID) -> Page:
    """List the products on sale in the club."""
    require_membership(current_user.id, club_id)
    return catalog.list_products(club_id, **query)


@blueprint.route("/clubs/<uuid:club_id>/cart-products")
@login_required
@blueprint.arguments(CartQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ProductSchema(many=True))
def list_cart_products(club_id: UUID, product_ids: list[UUID]) -> list[Product]:
    """Return the current price and stock of those `productIds` that are still on sale."""
    require_membership(current_user.id, club_id)
    return catalog.list_products_on_sale(club_id, product_ids)


@blueprint.route("/products/<uuid:product_id>")
@login_required
@blueprint.response(200, ProductDetailSchema)
def get_product(product_id: UUID) -> Product:
    """Return a product with its description and images."""
    product = get_entity(Product, product_id)
    require_membership(current_user.id, product.club_id)
    return product


@blueprint.route("/products", methods=["POST"], tags=MARKETPLACE_TAGS)
@login_required
@blueprint.arguments(ProductCreateSchema)
@blueprint.idempotent_response(ProductDetailSchema)
def create_product(values: dict[str, Any]) -> tuple[Product, int]:
    """List a product for sale."""
    require_membership(current_user.id, values["club_id"], *SELLER_ROLES)
    product_id = values.setdefault("id", uuid4())
    if product := find_replayed_entity(Product, product_id, Product.seller_id, current_user.id):
        return product, 200
    product = products.create_product(current_user.id, **values)
    commit_and_publish()
    return product, 201


@blueprint.route("/products/<uuid:product_id>", methods=["PATCH"], tags=MARKETPLACE_TAGS)
@login_required
@blueprint.arguments(ProductUpdateSchema)
@blueprint.response(200, ProductDetailSchema)
def update_product(values: dict[str, Any], product_id: UUID) -> Product:
    """Change a listing. Existing orders keep their prices."""
    product = get_entity(Product, product_id)
    require_product_owner(current_user.id, product)
    products.update_product(product, **values)
    commit_and_publish()
    return product


@blueprint.route("/products/<uuid:product_id>/archive", methods=["POST"], tags=MARKETPLACE_TAGS)
@login_required
@blueprint.response(200, ProductDetailSchema)
def archive_product(product_id: UUID) -> Product:
    """Take a listing off sale, as its seller or an organizer."""
    product = get_entity(Product, product_id)
    require_seller_or_organizer(current_user.id, product)
    products.archive_product(product, current_user.id)
    commit_and_publish()
    return product


@blueprint.route("/products/<uuid:product_id>/restore", methods=["POST"], tags=MARKETPLACE_TAGS)
@login_required
@blueprint.response(200, ProductDetailSchema)
def restore_product(product_id: UUID) -> Product:
    """Put a listing back on sale. Only an organizer restores what an organizer archived."""
    product = get_entity(Product, product_id)
    products.restore_product(product, require_seller_or_organizer(current_user.id, product))
    commit_and_publish()
    return product
