"""What must hold after every operation. The checks read rows and share no service's queries."""

from collections import Counter
from datetime import UTC, datetime
from itertools import combinations

from sqlalchemy import select

from tenring.bookings.models import Booking, BookingStatus, CancellationReason, LaneReservation
from tenring.extensions import db
from tenring.marketplace.models import Order, OrderLine, OrderStatus, Product, StockAdjustment
from tenring.payments.models import BalanceEntry, Payment, PaymentStatus
from tenring.tournaments.models import (
    Registration,
    RegistrationStatus,
    Tournament,
    TournamentStatus,
)

SOLD_STATUSES = (OrderStatus.PAID, OrderStatus.SHIPPED, OrderStatus.DELIVERED)
IS_ACTIVE_PAYMENT = Payment.status.in_([PaymentStatus.APPROVED, PaymentStatus.CAPTURED])


def check_invariants(cash_cents):
    check_lanes_have_no_overlap()
    check_entries_fit_capacity()
    check_stock_equals_adjustments()
    check_order_adjustments_equal_sales()
    check_balances_equal_ledger()
    check_purchases_have_one_payment()
    check_cancelled_purchases_keep_no_money()
    check_money_is_conserved(cash_cents)


def check_lanes_have_no_overlap():
    is_held = (Booking.status == BookingStatus.HELD) & (Booking.hold_expires_at > datetime.now(UTC))
    bookings = select(Booking.lane_id, Booking.start, Booking.end).where(
        is_held | (Booking.status == BookingStatus.CONFIRMED)
    )
    blocks_and_relays = select(
        LaneReservation.lane_id, LaneReservation.start, LaneReservation.end
    ).where(LaneReservation.booking_id.is_(None))
    periods = db.session.execute(bookings.union_all(blocks_and_relays))

    overlaps = [
        (first, second)
        for first, second in combinations(periods, 2)
        if first.lane_id == second.lane_id and first.start < second.end and second.start < first.end
    ]
    assert overlaps == []


def check_entries_fit_capacity():
    is_pending = (Registration.status == RegistrationStatus.PENDING_PAYMENT) & (
        Registration.expires_at > datetime.now(UTC)
    )
    entries = (
        select(Tournament.id, Tournament.capacity)
        .join(Registration)
        .where(is_pending | (Registration.status == RegistrationStatus.CONFIRMED))
    )

    for tournament, entry_count in Counter(db.session.execute(entries).all()).items():
        assert entry_count <= tournament.capacity


def check_stock_equals_adjustments():
    deltas = sum_by_key(select(StockAdjustment.product_id, StockAdjustment.delta))

    for product_id, stock in db.session.execute(select(Product.id, Product.stock)):
        assert stock == deltas[product_id] >= 0


def check_order_adjustments_equal_sales():
    removed = select(StockAdjustment.product_id, -StockAdjustment.delta).where(
        StockAdjustment.order_id.is_not(None)
    )
    sold = (
        select(OrderLine.product_id, OrderLine.quantity)
        .join(Order)
        .where(Order.status.in_(SOLD_STATUSES))
    )

    assert sum_by_key(removed) == sum_by_key(sold)


def check_balances_equal_ledger():
    entries = select(BalanceEntry.user_id, BalanceEntry.amount_cents, BalanceEntry.balance_cents)

    totals = Counter()
    for entry in db.session.execute(entries.order_by(BalanceEntry.sequence_number)):
        totals[entry.user_id] += entry.amount_cents
        assert entry.balance_cents == totals[entry.user_id] >= 0


def check_purchases_have_one_payment():
    purchase_ids = db.session.scalars(select(Payment.reference_id).where(IS_ACTIVE_PAYMENT)).all()

    assert len(purchase_ids) == len(set(purchase_ids))


def check_cancelled_purchases_keep_no_money():
    """An athlete's own late cancellation or withdrawal is the only case without a refund."""
    order_ids = select(Order.id).where(Order.status == OrderStatus.CANCELLED)
    booking_ids = select(Booking.id).where(
        Booking.cancellation_reason != CancellationReason.ATHLETE
    )
    entry_ids = (
        select(Registration.id)
        .join(Tournament)
        .where(Tournament.status == TournamentStatus.CANCELLED)
    )
    is_cancelled = Payment.reference_id.in_(order_ids.union_all(booking_ids, entry_ids))

    assert db.session.scalars(select(Payment.id).where(IS_ACTIVE_PAYMENT, is_cancelled)).all() == []


def check_money_is_conserved(cash_cents):
    """Every cent handed over is a prepaid balance, revenue or a refund that is still due."""
    balance_amounts = select(BalanceEntry.amount_cents)
    payment_amounts = select(Payment.amount_cents).where(
        (Payment.status == PaymentStatus.CAPTURED) | Payment.is_refund_due
    )

    assert sum(db.session.scalars(balance_amounts.union_all(payment_amounts))) == cash_cents


def sum_by_key(statement):
    totals = Counter()
    for key, value in db.session.execute(statement):
        totals[key] += value
    return totals
