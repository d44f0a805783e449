from datetime import UTC, date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY, ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tenring.clubs.models import Club
from tenring.core.models import Base, Entity
from tenring.lanes.models import MINUTES_PER_DAY, Lane
from tenring.payments.models import Payment
from tenring.users.models import User


class BookingStatus(StrEnum):
    HELD = "held"
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"
    NO_SHOW = "noshow"


class CancellationReason(StrEnum):
    ATHLETE = "athlete"
    ORGANIZER = "organizer"
    HOLD_EXPIRED = "hold_expired"
    LANE_RESERVED = "lane_reserved"
    LANE_REMOVED = "lane_removed"


class ReservationKind(StrEnum):
    BOOKING = "booking"
    BLOCK = "block"
    RELAY = "relay"
    MATCH = "match"


class LaneReservation(Entity):
    """Time that is taken on a lane. PostgreSQL rejects two that overlap."""

    __tablename__ = "lane_reservations"
    __table_args__ = (
        CheckConstraint('start < "end"', name="period_not_empty"),
        CheckConstraint("(kind = 'booking') = (booking_id IS NOT NULL)", name="booking_has_id"),
        ExcludeConstraint(
            ("lane_id", "="),
            (text('tstzrange(start, "end")'), "&&"),
            name="ex_lane_reservations_overlap",
            using="gist",
        ),
        Index(None, "owner_id", postgresql_where=text("owner_id IS NOT NULL")),
    )

    lane_id: Mapped[UUID] = mapped_column(ForeignKey("lanes.id"))
    start: Mapped[datetime]
    end: Mapped[datetime]
    kind: Mapped[ReservationKind]
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id"), unique=True)
    # The block or the tournament. No foreign key: tournaments belong to a higher package.
    owner_id: Mapped[UUID | None]
    # A part of the owner that is released on its own, such as one match.
    reference_id: Mapped[UUID | None]
    # The name of the owner.
    title: Mapped[str | None]

    lane: Mapped[Lane] = relationship()


class Booking(Entity):
    """A booking has a reservation exactly while its status is held or confirmed."""

    __tablename__ = "bookings"
    __table_args__ = (
        CheckConstraint('start < "end"', name="period_not_empty"),
        CheckConstraint("price_cents >= 0", name="price_not_negative"),
        CheckConstraint("status != 'held' OR hold_expires_at IS NOT NULL", name="hold_expires"),
        Index(None, "club_id", "start"),
        Index(None, "user_id", "end"),
        Index(None, "hold_expires_at", postgresql_where=text("status = 'held'")),
    )

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    lane_id: Mapped[UUID] = mapped_column(ForeignKey("lanes.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The athlete, a guardian or an organizer.
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    start: Mapped[datetime]
    end: Mapped[datetime]
    status: Mapped[BookingStatus]
    # The price and the deadline follow the fee and the policy at the time of booking.
    price_cents: Mapped[int]
    refund_deadline: Mapped[datetime]
    hold_expires_at: Mapped[datetime | None]
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    cancellation_reason: Mapped[CancellationReason | None]

    club: Mapped[Club] = relationship()
    lane: Mapped[Lane] = relationship()
    user: Mapped[User] = relationship(foreign_keys=user_id)
    payment: Mapped[Payment | None] = relationship()
    reservation: Mapped[LaneReservation | None] = relationship(cascade="all, delete-orphan")

    @property
    def is_hold_expired(self) -> bool:
        """True from the deadline on, whether or not the hold has been released yet."""
        if self.status is BookingStatus.HELD and self.hold_expires_at:
            return self.hold_expires_at <= datetime.now(UTC)
        return self.cancellation_reason is CancellationReason.HOLD_EXPIRED

    @property
    def current_status(self) -> BookingStatus:
        return BookingStatus.CANCELLED if self.is_hold_expired else self.status

    @property
    def current_cancellation_reason(self) -> CancellationReason | None:
        return CancellationReason.HOLD_EXPIRED if self.is_hold_expired else self.cancellation_reason

    def build_reservation(self) -> LaneReservation:
        return LaneReservation(
            lane=self.lane, start=self.start, end=self.end, kind=ReservationKind.BOOKING
        )


class LaneBlock(Entity):
    """Takes lanes at one wall-clock time on every day, or every seventh day, of a date range."""

    __tablename__ = "lane_blocks"
    __table_args__ = (
        CheckConstraint(
            f"0 <= starts_at AND starts_at < ends_at AND ends_at <= {MINUTES_PER_DAY}",
            name="within_one_day",
        ),
        CheckConstraint("first_date <= last_date", name="dates_ordered"),
        CheckConstraint("is_weekly OR last_date IS NOT NULL", name="one_off_ends"),
    )

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), index=True)
    title: Mapped[str]
    is_weekly: Mapped[bool]
    first_date: Mapped[date]
    # Null for a weekly block without an end.
    last_date: Mapped[date | None]
    # Minutes after the club's midnight.
    starts_at: Mapped[int]
    ends_at: Mapped[int]
    # Reservations exist for the dates up to and including this one.
    reserved_through: Mapped[date]

    club: Mapped[Club] = relationship()
    lanes: Mapped[list[Lane]] = relationship(secondary="blocked_lanes", order_by=Lane.created_at)


class BlockedLane(Base):
    __tablename__ = "blocked_lanes"

    block_id: Mapped[UUID] = mapped_column(
        ForeignKey("lane_blocks.id", ondelete="CASCADE"), primary_key=True
    )
    lane_id: Mapped[UUID] = mapped_column(ForeignKey("lanes.id"), primary_key=True, index=True)


class CheckIn(Entity):
    """One row of the range log: a person's arrival on a day of the club's calendar."""

    __tablename__ = "check_ins"
    __table_args__ = (
        UniqueConstraint("club_id", "day", "user_id"),
        Index(None, "club_id", "created_at", "id"),
    )

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    day: Mapped[date]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Copied, so that the log does not change with later renames or cancellations.
    lane_names: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    tournament_names: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # An organizer admitted the person although they were not eligible.
    is_override: Mapped[bool] = mapped_column(default=False)

    club: Mapped[Club] = relationship()
    user: Mapped[User] = relationship(foreign_keys=user_id)
    created_by: Mapped[User] = relationship(foreign_keys=created_by_id)
