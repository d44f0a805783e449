"""Payments, balances and the marketplace."""

from sqlalchemy import select

from tenring.marketplace.models import Order, OrderLine, Product
from tenring.payments.models import BalanceEntry, Payment
from tenring.reports.club_export.columns import CLUB_ID, StatementsByFileName, build_name_column

PAYMENTS = (
    select(
        Payment.id,
        Payment.payer_id.label("user_id"),
        build_name_column(Payment.payer_id),
        Payment.purpose,
        Payment.reference_id,
        Payment.title,
        Payment.amount_cents,
        Payment.currency,
        Payment.method,
        Payment.status,
        Payment.provider_ref,
        Payment.created_at,
        Payment.captured_at,
        Payment.refunded_at,
        Payment.is_refund_due,
    )
    .where(Payment.club_id == CLUB_ID)
    .order_by(Payment.created_at)
)

BALANCE_ENTRIES = (
    select(
        BalanceEntry.user_id,
        build_name_column(BalanceEntry.user_id),
        BalanceEntry.created_at,
        BalanceEntry.kind,
        BalanceEntry.amount_cents,
        BalanceEntry.balance_cents,
        BalanceEntry.payment_id,
        BalanceEntry.note,
    )
    .where(BalanceEntry.club_id == CLUB_ID)
    .order_by(BalanceEntry.user_id, BalanceEntry.sequence_number)
)

PRODUCTS = (
    select(
        Product.id,
        Product.title,
        build_name_column(Product.seller_id, "seller"),
        Product.category,
        Product.price_cents,
        Product.stock,
        Product.status,
    )
    .where(Product.club_id == CLUB_ID)
    .order_by(Product.title)
)

ORDER_LINES = (
    select(
        OrderLine.order_id,
        Order.number,
        Order.created_at,
        build_name_column(Order.buyer_id, "buyer"),
        build_name_column(Order.seller_id, "seller"),
        Order.status,
        OrderLine.product_id,
        OrderLine.title,
        OrderLine.quantity,
        OrderLine.price_cents,
    )
    .join_from(Order, OrderLine)
    .where(Order.club_id == CLUB_ID)
    .order_by(Order.number, OrderLine.position)
)

STATEMENTS: StatementsByFileName = {
    "payments.csv": PAYMENTS,
    "balance_entries.csv": BALANCE_ENTRIES,
    "products.csv": PRODUCTS,
    "order_lines.csv": ORDER_LINES,
}
