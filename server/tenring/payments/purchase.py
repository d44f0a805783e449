"""What checkout needs to know about a booking, a registration or an order.

`bookings`, `tournaments` and `marketplace` each have a `purchase.py` module that implements
`PurchaseModule`. Checkout authorizes the caller, checks `Purchase.state`, takes the money and
commits; those modules do none of this.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from tenring.clubs.models import Club
from tenring.payments.models import Payment, PaymentPurpose


class PurchaseState(StrEnum):
    # Awaits payment, and `expires_at` has not passed.
    PAYABLE = "payable"
    # Needs no checkout: it is free, or its payment is approved or captured.
    CONFIRMED = "confirmed"
    # `expires_at` has passed, whether or not a task has released the hold yet.
    EXPIRED = "expired"
    # Cancelled, withdrawn or waitlisted.
    UNAVAILABLE = "unavailable"


@dataclass(frozen=True)
class PurchaseLine:
    title: str
    quantity: int
    price_cents: int


@dataclass(frozen=True, kw_only=True)
class Purchase:
    purpose: PaymentPurpose
    reference_id: UUID
    club: Club
    # The athlete or buyer whom the purchase is for, never the person who acts for them.
    payer_id: UUID
    # The name of the lane, the tournament or the products.
    title: str
    amount_cents: int
    state: PurchaseState
    expires_at: datetime | None
    payment_id: UUID | None
    # A booking's period.
    starts_at: datetime | None = None
    ends_at: datetime | None = None
    # A registration's tournament and its first day.
    tournament_id: UUID | None = None
    start_date: date | None = None
    # An order's seller and lines.
    seller_id: UUID | None = None
    lines: Sequence[PurchaseLine] = ()


class PurchaseModule(Protocol):
    def describe_purchase(self, reference_id: UUID, /) -> Purchase:
        """Read the purchase without a lock. Raises `NotFoundError` for an unknown id."""

    def lock_purchase(self, reference_id: UUID, /) -> Purchase:
        """Lock the purchase's tournament, lane or products, then re-read and describe it."""

    def confirm_purchase(self, payment: Payment, /) -> None:
        """Store `payment.id` on the purchase `payment.reference_id` and confirm it.

        Called once, after `lock_purchase` returned a payable purchase. `payment` is flushed, and
        approved or captured.
        """
