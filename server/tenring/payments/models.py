from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tenring.clubs.models import Club, Membership, MembershipStatus
from tenring.core.models import Base, Entity
from tenring.users.models import User


class PaymentPurpose(StrEnum):
    BOOKING = "booking"
    REGISTRATION = "registration"
    ORDER = "order"


class PaymentMethod(StrEnum):
    BALANCE = "balance"
    MANUAL = "manual"


class PaymentStatus(StrEnum):
    """A refused attempt rolls back, so no row is ever `created` or `failed`."""

    # A manual payment whose amount is still due.
    APPROVED = "approved"
    CAPTURED = "captured"
    REFUNDED = "refunded"
    VOIDED = "voided"


class BalanceEntryKind(StrEnum):
    TOP_UP = "top_up"
    PAYOUT = "payout"
    PAYMENT = "payment"
    REFUND = "refund"


def can_hold_balance(membership: Membership | None) -> bool:
    return membership is not None and membership.status is not MembershipStatus.GUEST


class Payment(Entity):
    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount_cents > 0", name="amount_positive"),
        Index(
            "uq_payments_active_purchase",
            "reference_id",
            "purpose",
            unique=True,
            postgresql_where=text("status IN ('approved', 'captured')"),
        ),
        Index(None, "club_id", "created_at", "id"),
        Index(None, "club_id", "status", "created_at", "id"),
        Index(None, "club_id", "captured_at"),
        Index(None, "payer_id", "created_at", "id"),
        Index("ix_payments_refund_due", "club_id", postgresql_where=text("is_refund_due")),
    )

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    # The person whom the purchase is for. Their balance pays and receives the refund, also when
    # a guardian or an organizer (`created_by_id`) checks out for them.
    payer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    seller_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    purpose: Mapped[PaymentPurpose]
    # The id of the booking, registration or order.
    reference_id: Mapped[UUID]
    # Set for a registration, which the app shows on its tournament's screen.
    tournament_id: Mapped[UUID | None]
    # Copied from the purchase, so that a receipt does not change with it.
    title: Mapped[str]
    starts_at: Mapped[datetime | None]
    amount_cents: Mapped[int]
    currency: Mapped[str]
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]
    # The id of the ledger entry, or the transfer reference of a manual payment.
    provider_ref: Mapped[str] = mapped_column(index=True)
    captured_at: Mapped[datetime | None]
    # Who recorded a manual payment.
    captured_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    voided_at: Mapped[datetime | None]
    refunded_at: Mapped[datetime | None]
    # Who voided or refunded the payment; null when a deadline or a rule did.
    reversed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    refund_method: Mapped[PaymentMethod | None]
    # A manual refund is due until its repayment is recorded.
    is_refund_due: Mapped[bool] = mapped_column(default=False)
    repaid_at: Mapped[datetime | None]
    repaid_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    club: Mapped[Club] = relationship()
    payer: Mapped[User] = relationship(foreign_keys=payer_id)
    seller: Mapped[User | None] = relationship(foreign_keys=seller_id)
    created_by: Mapped[User] = relationship(foreign_keys=created_by_id)
    captured_by: Mapped[User | None] = relationship(foreign_keys=captured_by_id)
    reversed_by: Mapped[User | None] = relationship(foreign_keys=reversed_by_id)
    repaid_by: Mapped[User | None] = relationship(foreign_keys=repaid_by_id)
    payer_membership: Mapped[Membership | None] = relationship(
        primaryjoin=lambda: (
            (Payment.club_id == Membership.club_id) & (Payment.payer_id == Membership.user_id)
        ),
        foreign_keys=[club_id, payer_id],
        viewonly=True,
    )
    settings: Mapped["PaymentSettings | None"] = relationship(
        primaryjoin=lambda: Payment.club_id == PaymentSettings.club_id,
        foreign_keys=club_id,
        viewonly=True,
    )

    @property
    def is_active(self) -> bool:
        return self.status in (PaymentStatus.APPROVED, PaymentStatus.CAPTURED)

    @property
    def is_held_by_seller(self) -> bool:
        return self.seller_id is not None and self.captured_by_id == self.seller_id

    @property
    def expected_refund_method(self) -> PaymentMethod:
        """How the payment was refunded, or would be refunded now."""
        return self.refund_method or self.choose_refund_method(self.payer_membership)

    def choose_refund_method(self, payer_membership: Membership | None) -> PaymentMethod:
        """Only money that the club holds may credit a balance, and only members have one."""
        if self.method is PaymentMethod.BALANCE:
            return PaymentMethod.BALANCE
        if can_hold_balance(payer_membership) and not self.is_held_by_seller:
            return PaymentMethod.BALANCE
        return PaymentMethod.MANUAL


class BalanceEntry(Entity):
    """One row of a member's append-only ledger. The last row holds the current balance."""

    __tablename__ = "balance_entries"
    __table_args__ = (
        CheckConstraint("balance_cents >= 0", name="balance_not_negative"),
        CheckConstraint("amount_cents <> 0", name="amount_not_zero"),
        UniqueConstraint("club_id", "user_id", "sequence_number"),
        # A payment is debited at most once and refunded at most once.
        UniqueConstraint("payment_id", "kind"),
    )

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    sequence_number: Mapped[int]
    kind: Mapped[BalanceEntryKind]
    # Negative for a payment or a payout.
    amount_cents: Mapped[int]
    balance_cents: Mapped[int]
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    created_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    note: Mapped[str] = mapped_column(default="")

    club: Mapped[Club] = relationship()
    user: Mapped[User] = relationship(foreign_keys=user_id)
    created_by: Mapped[User | None] = relationship(foreign_keys=created_by_id)
    payment: Mapped[Payment | None] = relationship()


class PaymentSettings(Base):
    __tablename__ = "payment_settings"

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), primary_key=True)
    is_manual_enabled: Mapped[bool]
    account_holder: Mapped[str]
    account_number: Mapped[str]
    bank_name: Mapped[str]
    instructions: Mapped[str]
