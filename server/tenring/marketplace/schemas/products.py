from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema
from webargs.fields import DelimitedList

from tenring.core.pagination import PageQuerySchema, PageSchema
from tenring.core.schemas import BaseSchema, BoundedInteger, Cents, Instant, Text
from tenring.marketplace.catalog import InventoryFilter, ProductSort
from tenring.marketplace.inventory import MAX_STOCK
from tenring.marketplace.models import AdjustmentReason, ProductCategory, ProductStatus
from tenring.uploads.schemas import UploadSchema, UploadUrl
from tenring.users.schemas import PersonSchema

MAX_DESCRIPTION_LENGTH = 2000
MAX_IMAGE_COUNT = 6
MAX_CART_PRODUCT_COUNT = 50
MAX_NOTE_LENGTH = 200


class ProductUpdateSchema(BaseSchema):
    title = Text()
    description = Text(MAX_DESCRIPTION_LENGTH, min_length=0)
    category = fields.Enum(ProductCategory, by_value=True)
    price_cents = Cents(1)
    low_stock_threshold = BoundedInteger(0, MAX_STOCK)
    image_ids = fields.List(fields.UUID(), validate=validate.Length(max=MAX_IMAGE_COUNT))


class ProductCreateSchema(ProductUpdateSchema):
    id = fields.UUID()
    club_id = fields.UUID(required=True)
    title = Text(required=True)
    category = fields.Enum(ProductCategory, by_value=True, required=True)
    price_cents = Cents(1, required=True)
    stock = BoundedInteger(0, MAX_STOCK, load_default=0)


class ProductQuerySchema(PageQuerySchema):
    search = Text(min_length=0, load_default="")
    category = fields.Enum(ProductCategory, by_value=True, load_default=None)
    sort = fields.Enum(ProductSort, by_value=True, load_default=ProductSort.NEWEST)


class SellerProductQuerySchema(PageQuerySchema):
    search = Text(min_length=0, load_default="")
    state = fields.Enum(InventoryFilter, by_value=True, load_default=InventoryFilter.ACTIVE)


class CartQuerySchema(BaseSchema):
    product_ids = DelimitedList(
        fields.UUID(), required=True, validate=validate.Length(max=MAX_CART_PRODUCT_COUNT)
    )


class ProductSchema(BaseSchema):
    id = fields.UUID(required=True)
    club_id = fields.UUID(required=True)
    title = fields.String(required=True)
    category = fields.Enum(ProductCategory, by_value=True, required=True)
    price_cents = fields.Integer(required=True)
    available_stock = fields.Integer(required=True)
    is_low_stock = fields.Boolean(required=True)
    status = fields.Enum(ProductStatus, by_value=True, required=True)
    image_url = UploadUrl(attribute="cover_image_id", required=True, allow_none=True)
    seller = fields.Nested(PersonSchema, required=True)


class ProductPageSchema(PageSchema):
    items = fields.List(fields.Nested(ProductSchema), required=True)


class ProductDetailSchema(ProductSchema):
    description = fields.String(required=True)
    images = fields.List(fields.Nested(UploadSchema), attribute="uploads", required=True)
    low_stock_threshold = fields.Integer(required=True)
    is_archived_by_organizer = fields.Boolean(required=True)


class InventoryItemSchema(ProductSchema):
    """A product with the counts that only its seller sees."""

    stock = fields.Integer(required=True)
    reserved_quantity = fields.Integer(required=True)


class InventoryPageSchema(PageSchema):
    items = fields.List(fields.Nested(InventoryItemSchema), required=True)


class StockAdjustmentCreateSchema(BaseSchema):
    id = fields.UUID(required=True)
    delta = BoundedInteger(-MAX_STOCK, MAX_STOCK, required=True)
    reason = fields.String(
        required=True,
        validate=validate.OneOf(
            [AdjustmentReason.RESTOCK.value, AdjustmentReason.CORRECTION.value]
        ),
    )
    note = Text(MAX_NOTE_LENGTH, min_length=0, load_default="")

    @validates_schema
    def validate_delta(self, values: dict[str, Any], **_: Any) -> None:
        if values["delta"] == 0:
            raise ValidationError("Must not be 0.", "delta")
        if values["delta"] < 0 and values["reason"] == AdjustmentReason.RESTOCK:
            raise ValidationError("Must be positive for reason=restock.", "delta")


class StockAdjustmentSchema(BaseSchema):
    id = fields.UUID(required=True)
    created_at = Instant(required=True)
    delta = fields.Integer(required=True)
    resulting_stock = fields.Integer(required=True)
    reason = fields.Enum(AdjustmentReason, by_value=True, required=True)
    note = fields.String(required=True)
    order_id = fields.UUID(required=True, allow_none=True)
    order_number = fields.Integer(
        attribute="order.number", dump_default=None, required=True, allow_none=True
    )


class StockAdjustmentPageSchema(PageSchema):
    items = fields.List(fields.Nested(StockAdjustmentSchema), required=True)
