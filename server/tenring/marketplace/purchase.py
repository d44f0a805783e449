"""Orders as checkout sees them; implements `payments.purchase.PurchaseModule`."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from tenring.core.queries import get_entity
from tenring.marketplace.fulfilment import lock_orders, mark_order_paid
from tenring.marketplace.inventory import require_stock
from tenring.marketplace.models import Order, OrderStatus
from tenring.marketplace.notifications import send_order_notification
from tenring.payments.models import Payment, PaymentPurpose, PaymentStatus
from tenring.payments.purchase import Purchase, PurchaseLine, PurchaseState

MANUAL_RESERVATION_DAYS = 7


def describe_purchase(order_id: UUID) -> Purchase:
    return _describe_order(get_entity(Order, order_id))


def lock_purchase(order_id: UUID) -> Purchase:
    order = get_entity(Order, order_id)
    lock_orders([order])
    return _describe_order(order)


def confirm_purchase(payment: Payment) -> None:
    order = get_entity(Order, payment.reference_id)
    order.payment = payment
    if payment.status is PaymentStatus.CAPTURED:
        mark_order_paid(order)
    else:
        _extend_reservation(order)
    send_order_notification([order.seller_id], order, "marketplace.ordered")


def _extend_reservation(order: Order) -> None:
    for line in order.lines:
        require_stock(line.product, line.quantity, line.product.stock)
    order.reserved_until = datetime.now(UTC) + timedelta(days=MANUAL_RESERVATION_DAYS)


def _describe_order(order: Order) -> Purchase:
    return Purchase(
        purpose=PaymentPurpose.ORDER,
        reference_id=order.id,
        club=order.club,
        payer_id=order.buyer_id,
        title=order.title,
        amount_cents=order.total_cents,
        state=_get_state(order),
        expires_at=None if order.paid_at else order.reserved_until,
        payment_id=order.payment_id,
        seller_id=order.seller_id,
        lines=[PurchaseLine(line.title, line.quantity, line.price_cents) for line in order.lines],
    )


def _get_state(order: Order) -> PurchaseState:
    if order.is_expired:
        return PurchaseState.EXPIRED
    if order.status is OrderStatus.CANCELLED:
        return PurchaseState.UNAVAILABLE
    return PurchaseState.CONFIRMED if order.payment_id else PurchaseState.PAYABLE
