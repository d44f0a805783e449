"""Payments captured in a period, less those of them that have been refunded since.

A top-up is a ledger entry, not a payment, so it counts only once it is spent.
"""

from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, and_, func, or_, select

from tenring.bookings.models import Booking
from tenring.clubs.models import Club
from tenring.extensions import db
from tenring.lanes.models import Lane
from tenring.payments.models import Payment, PaymentPurpose
from tenring.reports.scope import ReportScope
from tenring.tournaments.models import Tournament

IS_REFUNDED = Payment.refunded_at.is_not(None)
REFUNDED_CENTS = func.coalesce(func.sum(Payment.amount_cents).filter(IS_REFUNDED), 0)
NET_CENTS = func.coalesce(func.sum(Payment.amount_cents).filter(~IS_REFUNDED), 0)


def get_net_revenue_cents(club: Club, start_date: date, end_date: date) -> int:
    """`end_date` is inclusive."""
    payment_filter = _build_payment_filter(ReportScope(club, start_date, end_date))
    return db.session.scalars(select(NET_CENTS).where(payment_filter)).one()


def build_revenue_report(scope: ReportScope) -> dict[str, Any]:
    bucket = scope.build_bucket_column(scope.build_local_date(Payment.captured_at))
    all_rows = db.session.execute(
        select(
            Payment.purpose,
            bucket,
            func.count().label("payment_count"),
            func.sum(Payment.amount_cents).label("gross_cents"),
            REFUNDED_CENTS.label("refunded_cents"),
            NET_CENTS.label("net_cents"),
        )
        .where(_build_payment_filter(scope))
        .group_by(func.grouping_sets(Payment.purpose, bucket))
    ).all()
    rows = [row for row in all_rows if row.purpose]
    amounts = {row.bucket: row.net_cents for row in all_rows if row.bucket}
    return {
        "payment_count": sum(row.payment_count for row in rows),
        "gross_cents": sum(row.gross_cents for row in rows),
        "refunded_cents": sum(row.refunded_cents for row in rows),
        "net_cents": sum(row.net_cents for row in rows),
        "chart": scope.build_chart(amounts, default=0),
        "rows": sorted(rows, key=lambda row: list(PaymentPurpose).index(row.purpose)),
    }


def _build_payment_filter(scope: ReportScope) -> ColumnElement[bool]:
    conditions = [
        Payment.club_id == scope.club.id,
        scope.build_period_filter(Payment.captured_at),
        scope.build_group_filter(Payment.payer_id),
    ]
    if scope.discipline:
        booking_ids = select(Booking.id).join(Lane).where(scope.build_lane_filter())
        tournament_ids = select(Tournament.id).filter_by(
            club_id=scope.club.id, discipline=scope.discipline
        )
        is_for_booking = booking_ids.where(Booking.id == Payment.reference_id).exists()
        conditions.append(or_(is_for_booking, Payment.tournament_id.in_(tournament_ids)))
    return and_(*conditions)
