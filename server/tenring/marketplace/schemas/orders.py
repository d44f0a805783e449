from marshmallow import fields, validate

from tenring.core.pagination import PageQuerySchema, PageSchema
from tenring.core.schemas import BaseSchema, BoundedInteger, Instant, Text
from tenring.marketplace.models import DeliveryMethod, OrderStatus
from tenring.marketplace.order_lists import OrderFilter
from tenring.marketplace.schemas.products import MAX_CART_PRODUCT_COUNT, MAX_NOTE_LENGTH
from tenring.payments.schemas import PaymentDetailSchema
from tenring.uploads.schemas import UploadUrl
from tenring.users.schemas import PersonSchema

MAX_LINE_QUANTITY = 999
MAX_ADDRESS_LENGTH = 300


class OrderLineCreateSchema(BaseSchema):
    product_id = fields.UUID(required=True)
    quantity = BoundedInteger(1, MAX_LINE_QUANTITY, required=True)


class OrderCreateSchema(BaseSchema):
    id = fields.UUID(required=True)
    lines = fields.List(
        fields.Nested(OrderLineCreateSchema),
        required=True,
        validate=validate.Length(1, MAX_CART_PRODUCT_COUNT),
    )
    user_id = fields.UUID(load_default=None)
    shipping_address = Text(MAX_ADDRESS_LENGTH, min_length=0, load_default="")
    note = Text(MAX_NOTE_LENGTH, min_length=0, load_default="")


class OrderStatusUpdateSchema(BaseSchema):
    status = fields.String(
        required=True,
        validate=validate.OneOf([OrderStatus.SHIPPED.value, OrderStatus.DELIVERED.value]),
    )


class SellerOrderQuerySchema(PageQuerySchema):
    state = fields.Enum(OrderFilter, by_value=True, load_default=OrderFilter.ALL)


class OrderLineSchema(BaseSchema):
    product_id = fields.UUID(required=True)
    title = fields.String(required=True)
    quantity = fields.Integer(required=True)
    price_cents = fields.Integer(required=True)
    image_url = UploadUrl(attribute="product.cover_image_id", required=True, allow_none=True)


class OrderSchema(BaseSchema):
    id = fields.UUID(required=True)
    number = fields.Integer(required=True)
    created_at = Instant(required=True)
    status = fields.Enum(OrderStatus, by_value=True, attribute="effective_status", required=True)
    is_expired = fields.Boolean(required=True)
    is_refund_due = fields.Boolean(required=True)
    total_cents = fields.Integer(required=True)
    delivery_method = fields.Enum(DeliveryMethod, by_value=True, required=True)
    buyer = fields.Nested(PersonSchema, required=True)
    lines = fields.List(fields.Nested(OrderLineSchema), required=True)


class OrderPageSchema(PageSchema):
    items = fields.List(fields.Nested(OrderSchema), required=True)


class OrderDetailSchema(OrderSchema):
    club_id = fields.UUID(required=True)
    seller = fields.Nested(PersonSchema, required=True)
    shipping_address = fields.String(required=True)
    note = fields.String(required=True)
    reserved_until = Instant(required=True)
    paid_at = Instant(required=True, allow_none=True)
    shipped_at = Instant(required=True, allow_none=True)
    delivered_at = Instant(required=True, allow_none=True)
    cancelled_at = Instant(required=True, allow_none=True)
    payment = fields.Nested(PaymentDetailSchema, required=True, allow_none=True)
