from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    bindparam,
    func,
    select,
    text,
)
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from tenring.clubs.models import Club
from tenring.core.models import Base, Entity
from tenring.payments.models import Payment
from tenring.uploads.models import Upload
from tenring.users.models import User

DEFAULT_LOW_STOCK_THRESHOLD = 3


class ProductCategory(StrEnum):
    CLOTHING = "clothing"
    TARGETS = "targets"
    PROTECTION = "protection"
    BAGS = "bags"
    TRAINING_AIDS = "training_aids"
    MERCHANDISE = "merchandise"


class ProductStatus(StrEnum):
    ACTIVE = "active"
    ARCHIVED = "archived"


class OrderStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    PAID = "paid"
    # For collection at the club, this means ready to collect.
    SHIPPED = "shipped"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"


class DeliveryMethod(StrEnum):
    COLLECTION = "collection"
    SHIPPING = "shipping"


class AdjustmentReason(StrEnum):
    RESTOCK = "restock"
    SALE = "sale"
    CORRECTION = "correction"


class Order(Entity):
    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "buyer_id", "created_at", "id"),
        Index(None, "seller_id", "created_at", "id"),
        Index(None, "seller_id", "status", "paid_at"),
        Index(
            "ix_orders_pending_payment",
            "reserved_until",
            postgresql_where=text("status = 'pending_payment'"),
        ),
    )

    number: Mapped[int] = mapped_column(Identity(start=1001))
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), index=True)
    buyer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.PENDING_PAYMENT)
    total_cents: Mapped[int]
    delivery_method: Mapped[DeliveryMethod] = mapped_column(default=DeliveryMethod.COLLECTION)
    shipping_address: Mapped[str] = mapped_column(default="")
    note: Mapped[str] = mapped_column(default="")
    # While the order awaits payment, its lines reserve stock until this instant.
    reserved_until: Mapped[datetime]
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    paid_at: Mapped[datetime | None]
    shipped_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]

    club: Mapped[Club] = relationship()
    buyer: Mapped[User] = relationship(foreign_keys=buyer_id)
    seller: Mapped[User] = relationship(foreign_keys=seller_id)
    payment: Mapped[Payment | None] = relationship()
    lines: Mapped[list["OrderLine"]] = relationship(order_by="OrderLine.position")

    @property
    def title(self) -> str:
        return ", ".join(line.title for line in self.lines)

    @property
    def is_expired(self) -> bool:
        """Whether the reservation ended before anyone paid or cancelled the order."""
        return not self.paid_at and self.reserved_until <= (self.cancelled_at or datetime.now(UTC))

    @property
    def is_refund_due(self) -> bool:
        return self.payment is not None and self.payment.is_refund_due

    @property
    def effective_status(self) -> OrderStatus:
        """The status that does not depend on the expiry task having run."""
        return OrderStatus.CANCELLED if self.is_expired else self.status


class OrderLine(Base):
    __tablename__ = "order_lines"
    __table_args__ = (CheckConstraint("quantity > 0", name="quantity_positive"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    product_id: Mapped[UUID] = mapped_column(
        ForeignKey("products.id"), primary_key=True, index=True
    )
    position: Mapped[int]
    quantity: Mapped[int]
    # Copied from the product when the order is placed.
    title: Mapped[str]
    price_cents: Mapped[int]

    product: Mapped["Product"] = relationship()


# The parameter is evaluated at each execution.
IS_RESERVING_STOCK = (Order.status == OrderStatus.PENDING_PAYMENT) & (
    Order.reserved_until > bindparam("now", callable_=lambda: datetime.now(UTC))
)


class ProductImage(Base):
    __tablename__ = "product_images"

    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    upload_id: Mapped[UUID] = mapped_column(ForeignKey("uploads.id"), index=True)

    upload: Mapped[Upload] = relationship(lazy="joined", innerjoin=True)


class Product(Entity):
    __tablename__ = "products"
    __table_args__ = (
        CheckConstraint("stock >= 0", name="stock_not_negative"),
        CheckConstraint("price_cents > 0", name="price_positive"),
        Index(None, "club_id", "status", "created_at", "id"),
        Index(None, "club_id", "status", "price_cents", "id"),
        Index(None, "seller_id", "status", "title", "id"),
    )

    # Redeclared so that the subqueries below can correlate with it.
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    category: Mapped[ProductCategory]
    price_cents: Mapped[int]
    # Always the sum of the product's adjustments; only `inventory.adjust_stock` changes it.
    stock: Mapped[int] = mapped_column(default=0)
    low_stock_threshold: Mapped[int] = mapped_column(default=DEFAULT_LOW_STOCK_THRESHOLD)
    status: Mapped[ProductStatus] = mapped_column(default=ProductStatus.ACTIVE)
    is_archived_by_organizer: Mapped[bool] = mapped_column(default=False)

    reserved_quantity: Mapped[int] = column_property(
        select(func.coalesce(func.sum(OrderLine.quantity), 0))
        .where(OrderLine.product_id == id, OrderLine.order_id == Order.id, IS_RESERVING_STOCK)
        .correlate_except(OrderLine, Order)
        .scalar_subquery()
    )
    cover_image_id: Mapped[UUID | None] = column_property(
        select(ProductImage.upload_id)
        .where(ProductImage.product_id == id, ProductImage.position == 0)
        .correlate_except(ProductImage)
        .scalar_subquery()
    )

    club: Mapped[Club] = relationship()
    seller: Mapped[User] = relationship()
    images: Mapped[list[ProductImage]] = relationship(
        order_by=ProductImage.position, cascade="all, delete-orphan"
    )

    @property
    def available_stock(self) -> int:
        """A correction can take the stock below the reserved quantity."""
        return max(0, self.stock - self.reserved_quantity)

    @property
    def is_low_stock(self) -> bool:
        return self.available_stock <= self.low_stock_threshold

    @property
    def uploads(self) -> list[Upload]:
        return [image.upload for image in self.images]


class StockAdjustment(Entity):
    __tablename__ = "stock_adjustments"
    __table_args__ = (
        CheckConstraint("delta <> 0", name="delta_not_zero"),
        # An order takes stock once (`sale`) and returns it once (`restock`).
        UniqueConstraint("order_id", "product_id", "reason"),
        Index(None, "product_id", "created_at", "id"),
    )

    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    delta: Mapped[int]
    resulting_stock: Mapped[int]
    reason: Mapped[AdjustmentReason]
    note: Mapped[str] = mapped_column(default="")
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    created_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    order: Mapped[Order | None] = relationship()
