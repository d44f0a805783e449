"""A seller's sales in a calendar period of the club's time zone.

A sale counts when it is captured and a refund when it is made, so the figures of a settled period
never change.
"""

from collections import Counter
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Date, Row, cast, func, select
from sqlalchemy.orm import InstrumentedAttribute

from tenring.clubs.models import Club, Membership
from tenring.extensions import db
from tenring.marketplace.models import Order, OrderLine, OrderStatus, Product
from tenring.payments.models import Payment, PaymentMethod

BEST_SELLER_COUNT = 5
SOLD_STATUSES = (OrderStatus.PAID, OrderStatus.SHIPPED, OrderStatus.DELIVERED)


class SalesPeriod(StrEnum):
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


class DailyTotal(NamedTuple):
    day: date
    method: PaymentMethod
    is_held_by_seller: bool
    amount_cents: int
    payment_count: int


@dataclass(frozen=True)
class SalesBucket:
    start_date: date
    balance_cents: int
    manual_cents: int


@dataclass(frozen=True)
class SalesReport:
    start_date: date
    end_date: date
    order_count: int
    refunded_cents: int
    # Both are net of refunds.
    held_by_club_cents: int
    held_by_seller_cents: int
    buckets: list[SalesBucket]
    best_sellers: list[Row[*tuple[Any, ...]]]


def list_period_days(period: SalesPeriod, day: date) -> list[date]:
    """List the days of the ISO week, month or year that contains `day`."""
    if period is SalesPeriod.WEEK:
        start_date = day - timedelta(days=day.weekday())
        next_start_date = start_date + timedelta(weeks=1)
    elif period is SalesPeriod.MONTH:
        start_date = day.replace(day=1)
        next_start_date = (start_date + timedelta(days=31)).replace(day=1)
    else:
        start_date = date(day.year, 1, 1)
        next_start_date = date(day.year + 1, 1, 1)
    day_count = (next_start_date - start_date).days
    return [start_date + timedelta(days=index) for index in range(day_count)]


def build_sales_report(seller: Membership, period: SalesPeriod, day: date) -> SalesReport:
    days = list_period_days(period, day)
    sales = _list_daily_totals(seller, Payment.captured_at, days)
    refunds = _list_daily_totals(seller, Payment.refunded_at, days)
    return SalesReport(
        start_date=days[0],
        end_date=days[-1],
        order_count=sum(total.payment_count for total in sales),
        refunded_cents=sum(total.amount_cents for total in refunds),
        held_by_club_cents=_calculate_net_cents(sales, refunds, is_held_by_seller=False),
        held_by_seller_cents=_calculate_net_cents(sales, refunds, is_held_by_seller=True),
        buckets=_build_buckets(sales, period, days),
        best_sellers=_list_best_sellers(seller, days),
    )


def _calculate_net_cents(
    sales: list[DailyTotal], refunds: list[DailyTotal], *, is_held_by_seller: bool
) -> int:
    def sum_cents(totals: list[DailyTotal]) -> int:
        return sum(
            total.amount_cents for total in totals if total.is_held_by_seller == is_held_by_seller
        )

    return sum_cents(sales) - sum_cents(refunds)


def _build_buckets(
    sales: list[DailyTotal], period: SalesPeriod, days: list[date]
) -> list[SalesBucket]:
    """A year has one bucket per month; shorter periods have one per day."""

    def get_start_date(day: date) -> date:
        return day.replace(day=1) if period is SalesPeriod.YEAR else day

    cents: Counter[tuple[date, PaymentMethod]] = Counter()
    for total in sales:
        cents[get_start_date(total.day), total.method] += total.amount_cents
    return [
        SalesBucket(day, cents[day, PaymentMethod.BALANCE], cents[day, PaymentMethod.MANUAL])
        for day in days
        if day == get_start_date(day)
    ]


def _build_period_condition(
    instant: InstrumentedAttribute[datetime | None], club: Club, days: list[date]
) -> ColumnElement[bool]:
    end = club.get_day_start(days[-1] + timedelta(days=1))
    return (instant >= club.get_day_start(days[0])) & (instant < end)


def _list_daily_totals(
    seller: Membership, instant: InstrumentedAttribute[datetime | None], days: list[date]
) -> list[DailyTotal]:
    day = cast(func.timezone(seller.club.timezone, instant), Date).label("day")
    is_held_by_seller = Payment.captured_by_id.is_not_distinct_from(Payment.seller_id)
    rows = db.session.execute(
        select(day, Payment.method, is_held_by_seller, func.sum(Payment.amount_cents), func.count())
        .where(
            Payment.club_id == seller.club_id,
            Payment.seller_id == seller.user_id,
            _build_period_condition(instant, seller.club, days),
        )
        .group_by(day, Payment.method, is_held_by_seller)
    )
    return [DailyTotal._make(row) for row in rows]


def _list_best_sellers(seller: Membership, days: list[date]) -> list[Row[*tuple[Any, ...]]]:
    total_cents = func.sum(OrderLine.quantity * OrderLine.price_cents).label("total_cents")
    totals = (
        select(OrderLine.product_id, func.sum(OrderLine.quantity).label("quantity"), total_cents)
        .join(Order)
        .where(
            Order.club_id == seller.club_id,
            Order.seller_id == seller.user_id,
            Order.status.in_(SOLD_STATUSES),
            _build_period_condition(Order.paid_at, seller.club, days),
        )
        .group_by(OrderLine.product_id)
        .order_by(total_cents.desc(), OrderLine.product_id)
        .limit(BEST_SELLER_COUNT)
        .subquery()
    )
    statement = (
        select(totals, Product.title, Product.cover_image_id)
        .join_from(totals, Product, Product.id == totals.c.product_id)
        .order_by(totals.c.total_cents.desc(), Product.title)
    )
    return list(db.session.execute(statement))
