from collections.abc import Sequence
from typing import Any
from uuid import UUID

from tenring.clubs.models import Membership, Role
from tenring.core.errors import ForbiddenError
from tenring.core.queries import assign_values, lock_entity
from tenring.extensions import db
from tenring.marketplace.inventory import adjust_stock
from tenring.marketplace.models import AdjustmentReason, Product, ProductImage, ProductStatus
from tenring.marketplace.notifications import notify_product_seller
from tenring.uploads.content import IMAGE_TYPES
from tenring.uploads.service import get_own_upload


def create_product(
    seller_id: UUID, stock: int, image_ids: Sequence[UUID] = (), **values: Any
) -> Product:
    product = Product(seller_id=seller_id, **values)
    _replace_images(product, image_ids)
    db.session.add(product)
    db.session.flush()
    if stock:
        adjust_stock(product, stock, AdjustmentReason.RESTOCK, created_by_id=seller_id)
    return product


def update_product(product: Product, image_ids: list[UUID] | None = None, **values: Any) -> None:
    lock_entity(Product, product.id)
    assign_values(product, values)
    if image_ids is not None:
        _replace_images(product, image_ids)
        db.session.expire(product, ["cover_image_id"])


def archive_product(product: Product, actor_id: UUID) -> None:
    """Take a listing off sale, as its seller or an organizer. Its open orders continue."""
    lock_entity(Product, product.id)
    product.status = ProductStatus.ARCHIVED
    if actor_id != product.seller_id and not product.is_archived_by_organizer:
        product.is_archived_by_organizer = True
        notify_product_seller(product, "marketplace.archived", f"products/{product.id}")


def restore_product(product: Product, actor: Membership) -> None:
    lock_entity(Product, product.id)
    if product.is_archived_by_organizer and not actor.has_role(Role.ORGANIZER):
        raise ForbiddenError(
            "archived_by_organizer", f"product_id={product.id} was archived by an organizer"
        )
    product.status = ProductStatus.ACTIVE
    product.is_archived_by_organizer = False


def _replace_images(product: Product, image_ids: Sequence[UUID]) -> None:
    uploads = [get_own_upload(image_id, product.seller_id, IMAGE_TYPES) for image_id in image_ids]
    product.images = [
        ProductImage(position=position, upload=upload) for position, upload in enumerate(uploads)
    ]
