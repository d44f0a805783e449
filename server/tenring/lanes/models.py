from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tenring.clubs.models import CertificationType, Club
from tenring.core.models import Entity
from tenring.disciplines.catalog import DISCIPLINES, DisciplineKey

SLOT_MINUTES = 30
MINUTES_PER_DAY = 24 * 60


class LaneRuleKind(StrEnum):
    MEMBER = "member"
    LICENSED = "licensed"
    CERTIFICATION = "certification"


class LaneRule(Entity):
    """A condition that an athlete must meet to use the lane."""

    __tablename__ = "lane_rules"
    __table_args__ = (
        CheckConstraint(
            "(kind = 'certification') = (certification_type_id IS NOT NULL)",
            name="certification_has_type",
        ),
    )

    lane_id: Mapped[UUID] = mapped_column(ForeignKey("lanes.id", ondelete="CASCADE"), index=True)
    kind: Mapped[LaneRuleKind]
    certification_type_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("certification_types.id"), index=True
    )

    certification_type: Mapped[CertificationType | None] = relationship(lazy="joined")


class Lane(Entity):
    """A lane serves every discipline with the distance of `discipline`."""

    __tablename__ = "lanes"
    __table_args__ = (CheckConstraint("fee_cents >= 0", name="fee_not_negative"),)

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), index=True)
    name: Mapped[str]
    discipline: Mapped[DisciplineKey]
    # The fee of one 30-minute slot.
    fee_cents: Mapped[int] = mapped_column(default=0)
    # An inactive lane keeps its bookings and accepts no new ones.
    is_active: Mapped[bool] = mapped_column(default=True)
    archived_at: Mapped[datetime | None]

    club: Mapped[Club] = relationship()
    rules: Mapped[list[LaneRule]] = relationship(
        cascade="all, delete-orphan", order_by=LaneRule.created_at
    )

    @property
    def distance_meters(self) -> int | None:
        return DISCIPLINES[self.discipline].distance_meters

    @property
    def is_bookable(self) -> bool:
        return self.is_active and self.archived_at is None


class OpeningPeriod(Entity):
    """A weekly period in which the range is open, in minutes after the club's midnight."""

    __tablename__ = "opening_periods"
    __table_args__ = (
        CheckConstraint("weekday BETWEEN 1 AND 7", name="iso_weekday"),
        CheckConstraint(
            f"0 <= opens_at AND opens_at < closes_at AND closes_at <= {MINUTES_PER_DAY}",
            name="within_one_day",
        ),
    )

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), index=True)
    weekday: Mapped[int]
    opens_at: Mapped[int]
    closes_at: Mapped[int]

    def overlaps(self, other: "OpeningPeriod") -> bool:
        return (
            self.weekday == other.weekday
            and self.opens_at < other.closes_at
            and other.opens_at < self.closes_at
        )


class BookingPolicy(Entity):
    """A club without a row has the defaults of `get_booking_policy`."""

    __tablename__ = "booking_policies"

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), unique=True)
    horizon_days: Mapped[int]
    # Null means no limit.
    max_upcoming_bookings: Mapped[int | None]
    refund_cutoff_hours: Mapped[int]
