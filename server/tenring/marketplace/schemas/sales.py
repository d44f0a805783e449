from marshmallow import fields

from tenring.core.schemas import BaseSchema, CalendarDate
from tenring.marketplace.sales import SalesPeriod
from tenring.uploads.schemas import UploadUrl


class SalesQuerySchema(BaseSchema):
    period = fields.Enum(SalesPeriod, by_value=True, load_default=SalesPeriod.MONTH)
    day = CalendarDate(data_key="date", load_default=None)


class SalesBucketSchema(BaseSchema):
    start_date = fields.Date(required=True)
    balance_cents = fields.Integer(required=True)
    manual_cents = fields.Integer(required=True)


class BestSellerSchema(BaseSchema):
    product_id = fields.UUID(required=True)
    title = fields.String(required=True)
    image_url = UploadUrl(attribute="cover_image_id", required=True, allow_none=True)
    quantity = fields.Integer(required=True)
    total_cents = fields.Integer(required=True)


class SalesReportSchema(BaseSchema):
    start_date = fields.Date(required=True)
    end_date = fields.Date(required=True)
    order_count = fields.Integer(required=True)
    refunded_cents = fields.Integer(required=True)
    held_by_club_cents = fields.Integer(required=True)
    held_by_seller_cents = fields.Integer(required=True)
    buckets = fields.List(fields.Nested(SalesBucketSchema), required=True)
    best_sellers = fields.List(fields.Nested(BestSellerSchema), required=True)


class SellerSummarySchema(BaseSchema):
    pending_order_count = fields.Integer(required=True)
    low_stock_count = fields.Integer(required=True)
