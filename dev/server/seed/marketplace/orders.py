from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from seed.club import DemoClub
from tenring.extensions import db
from tenring.marketplace.models import DeliveryMethod, Order, OrderLine, OrderStatus, Product
from tenring.marketplace.purchase import MANUAL_RESERVATION_DAYS
from tenring.payments.ledger import append_entries
from tenring.payments.models import (
    BalanceEntry,
    BalanceEntryKind,
    Payment,
    PaymentMethod,
    PaymentPurpose,
    PaymentStatus,
)
from tenring.payments.service import generate_transfer_reference
from tenring.users.models import User

HISTORY_DAY_COUNT = 60
BALANCE, MANUAL = PaymentMethod.BALANCE, PaymentMethod.MANUAL

# (age in days, buyer, products, method, status)
OrderPlan = tuple[int, User, list[Product], PaymentMethod, OrderStatus]


def seed_orders(demo: DemoClub, products: list[Product]) -> list[Order]:
    plans = [*_plan_history(demo, products), *_plan_recent_orders(demo, products)]
    plans.sort(key=lambda plan: plan[0], reverse=True)
    orders = [_build_order(demo, *plan) for plan in plans]
    latest_order = orders[-1]
    latest_order.delivery_method = DeliveryMethod.SHIPPING
    latest_order.shipping_address = "Lindenweg 14\n53113 Bonn"
    latest_order.note = "Hoodie in size M, please."
    db.session.add_all(orders)
    db.session.flush()
    payments = [order.payment for order in orders if order.payment.method is BALANCE]
    append_entries([entry for payment in payments for entry in _build_entries(payment)])
    return orders


def _plan_history(demo: DemoClub, products: list[Product]) -> list[OrderPlan]:
    buyers = demo.adults[6:]
    ages = [*range(HISTORY_DAY_COUNT, 14, -2), *range(14, 2, -1), *range(13, 2, -2)]
    return [
        (
            age_days,
            buyers[index % len(buyers)],
            [products[index * 5 % len(products)]],
            MANUAL if index % 3 == 0 else BALANCE,
            OrderStatus.DELIVERED,
        )
        for index, age_days in enumerate(ages)
    ]


def _plan_recent_orders(demo: DemoClub, products: list[Product]) -> list[OrderPlan]:
    hoodie, ear_defenders, targets, bag, glasses, cap, diary, mug = products[:8]
    elena, mira, anika, jonas, tomas = demo.adults[:5]
    return [
        (41, elena, [hoodie], BALANCE, OrderStatus.DELIVERED),
        (23, elena, [glasses], BALANCE, OrderStatus.CANCELLED),
        (16, demo.junior, [diary], BALANCE, OrderStatus.DELIVERED),
        (12, elena, [targets, diary], BALANCE, OrderStatus.DELIVERED),
        (4, tomas, [cap], MANUAL, OrderStatus.CANCELLED),
        (2, elena, [ear_defenders, targets], BALANCE, OrderStatus.SHIPPED),
        (2, jonas, [bag], MANUAL, OrderStatus.PENDING_PAYMENT),
        (1, elena, [mug], MANUAL, OrderStatus.PENDING_PAYMENT),
        (1, anika, [glasses], MANUAL, OrderStatus.PAID),
        (0, mira, [hoodie, cap], BALANCE, OrderStatus.PAID),
    ]


def _build_order(
    demo: DemoClub,
    age_days: int,
    buyer: User,
    products: list[Product],
    method: PaymentMethod,
    status: OrderStatus,
) -> Order:
    day_start = demo.club.get_day_start(demo.club.today - timedelta(days=age_days))
    time_of_day = timedelta(hours=17, minutes=demo.random.randrange(120))
    created_at = min(day_start + time_of_day, datetime.now(UTC))
    is_dispatched = status in (OrderStatus.SHIPPED, OrderStatus.DELIVERED)
    order = Order(
        id=uuid4(),
        created_at=created_at,
        club_id=demo.club.id,
        buyer_id=buyer.id,
        seller_id=demo.seller.id,
        created_by_id=buyer.id,
        status=status,
        total_cents=sum(product.price_cents for product in products),
        reserved_until=created_at + timedelta(days=MANUAL_RESERVATION_DAYS),
        paid_at=None if status is OrderStatus.PENDING_PAYMENT else created_at,
        shipped_at=created_at + timedelta(hours=21, minutes=12) if is_dispatched else None,
        delivered_at=created_at + timedelta(hours=49) if status is OrderStatus.DELIVERED else None,
        cancelled_at=created_at + timedelta(hours=2) if status is OrderStatus.CANCELLED else None,
        lines=[_build_line(position, product) for position, product in enumerate(products)],
    )
    order.payment = _build_payment(demo, order, method)
    return order


def _build_line(position: int, product: Product) -> OrderLine:
    return OrderLine(
        product_id=product.id,
        position=position,
        quantity=1,
        title=product.title,
        price_cents=product.price_cents,
    )


def _build_payment(demo: DemoClub, order: Order, method: PaymentMethod) -> Payment:
    payment = Payment(
        created_at=order.created_at,
        club_id=order.club_id,
        payer_id=order.buyer_id,
        created_by_id=order.buyer_id,
        seller_id=order.seller_id,
        purpose=PaymentPurpose.ORDER,
        reference_id=order.id,
        title=order.title,
        amount_cents=order.total_cents,
        currency=demo.club.currency,
        method=method,
        status=PaymentStatus.CAPTURED if order.paid_at else PaymentStatus.APPROVED,
        provider_ref=generate_transfer_reference() if method is MANUAL else str(uuid4()),
        captured_at=order.paid_at,
        captured_by_id=order.seller_id if method is MANUAL and order.paid_at else None,
    )
    if order.cancelled_at:
        payment.status = PaymentStatus.REFUNDED
        payment.refunded_at = order.cancelled_at
        payment.reversed_by_id = order.buyer_id
        payment.refund_method = method
        payment.is_refund_due = method is MANUAL
    return payment


def _build_entries(payment: Payment) -> list[BalanceEntry]:
    changes = (
        (UUID(payment.provider_ref), BalanceEntryKind.PAYMENT, -1, payment.captured_at),
        (uuid4(), BalanceEntryKind.REFUND, 1, payment.refunded_at),
    )
    return [
        BalanceEntry(
            id=entry_id,
            created_at=instant,
            club_id=payment.club_id,
            user_id=payment.payer_id,
            kind=kind,
            amount_cents=sign * payment.amount_cents,
            payment_id=payment.id,
        )
        for entry_id, kind, sign, instant in changes
        if instant
    ]
