import secrets
from datetime import UTC, date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tenring.clubs.models import Club
from tenring.core.models import Base, Entity
from tenring.disciplines.catalog import DEFAULT_SERIES_COUNT, DisciplineKey
from tenring.lanes.models import Lane
from tenring.payments.models import Payment
from tenring.users.models import User

MAX_CAPACITY = 5000
MAX_START_NUMBER = 999_999_999
LINK_TOKEN_BYTES = 12


class TournamentFormat(StrEnum):
    RANKING = "ranking"
    BRACKET = "bracket"


class TournamentStatus(StrEnum):
    DRAFT = "draft"
    OPEN = "open"
    CLOSED = "closed"
    RUNNING = "running"
    FINISHED = "finished"
    CANCELLED = "cancelled"


# Published, and neither finished nor cancelled: entries and scores can change.
ACTIVE_STATUSES = (TournamentStatus.OPEN, TournamentStatus.CLOSED, TournamentStatus.RUNNING)


class TieBreak(StrEnum):
    INNER_TENS = "inner_tens"
    COUNTBACK = "countback"


class RegistrationStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    CONFIRMED = "confirmed"
    WAITLIST = "waitlist"
    WITHDRAWN = "withdrawn"


class ResultStatus(StrEnum):
    DNS = "dns"
    DNF = "dnf"
    DSQ = "dsq"


def generate_link_token() -> str:
    return secrets.token_hex(LINK_TOKEN_BYTES)


class Tournament(Entity):
    __tablename__ = "tournaments"
    __table_args__ = (
        CheckConstraint("fee_cents >= 0", name="fee_not_negative"),
        CheckConstraint("capacity > 0", name="capacity_positive"),
        CheckConstraint("start_date <= end_date", name="dates_ordered"),
        Index(None, "club_id", "start_date"),
    )

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    name: Mapped[str]
    venue: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    start_date: Mapped[date]
    end_date: Mapped[date]
    discipline: Mapped[DisciplineKey]
    format: Mapped[TournamentFormat]
    series_count: Mapped[int] = mapped_column(default=DEFAULT_SERIES_COUNT)
    tie_break: Mapped[TieBreak] = mapped_column(default=TieBreak.INNER_TENS)
    divisions: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    fee_cents: Mapped[int]
    capacity: Mapped[int]
    registration_deadline: Mapped[datetime]
    stream_url: Mapped[str | None]
    status: Mapped[TournamentStatus] = mapped_column(default=TournamentStatus.DRAFT)
    standings_version: Mapped[int] = mapped_column(default=0)
    # Set by the first score or bracket; it fixes the discipline and the format.
    has_scores: Mapped[bool] = mapped_column(default=False)
    # The secret in the address of the public pages, which are off while it is null.
    public_token: Mapped[str | None] = mapped_column(unique=True)
    # The secret of the entry link, by which athletes of other clubs become guests.
    entry_token: Mapped[str] = mapped_column(unique=True, default=generate_link_token)
    # Until then only officials see the relays.
    schedule_published_at: Mapped[datetime | None]

    club: Mapped[Club] = relationship(lazy="joined", innerjoin=True)
    officers: Mapped[list[User]] = relationship(secondary="tournament_officers", order_by=User.name)

    @property
    def is_before_deadline(self) -> bool:
        return datetime.now(UTC) < self.registration_deadline

    @property
    def is_registration_open(self) -> bool:
        return self.status is TournamentStatus.OPEN and self.is_before_deadline

    @property
    def first_day_start(self) -> datetime:
        return self.club.get_day_start(self.start_date)

    @property
    def last_day_end(self) -> datetime:
        return self.club.get_day_start(self.end_date + timedelta(days=1))


class TournamentOfficer(Base):
    """A range officer, who may check in and score in this tournament only."""

    __tablename__ = "tournament_officers"

    tournament_id: Mapped[UUID] = mapped_column(
        ForeignKey("tournaments.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class TournamentGuest(Base):
    """Lets a guest who opened the entry link see the tournament before registering."""

    __tablename__ = "tournament_guests"

    tournament_id: Mapped[UUID] = mapped_column(
        ForeignKey("tournaments.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class Registration(Entity):
    """An athlete's entry. Only confirmed entries are scheduled, scored and ranked."""

    __tablename__ = "registrations"
    __table_args__ = (
        CheckConstraint("fee_cents >= 0", name="fee_not_negative"),
        CheckConstraint(
            "status != 'pending_payment' OR expires_at IS NOT NULL", name="pending_entry_expires"
        ),
        UniqueConstraint("tournament_id", "start_number"),
        Index(
            "uq_registrations_active_entry",
            "tournament_id",
            "user_id",
            unique=True,
            postgresql_where=text("status != 'withdrawn'"),
        ),
        Index(None, "expires_at", postgresql_where=text("status = 'pending_payment'")),
    )

    tournament_id: Mapped[UUID] = mapped_column(ForeignKey("tournaments.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The athlete, a guardian or an organizer.
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[RegistrationStatus]
    # Orders the waitlist independently of the hosts' clocks.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    # One of `Tournament.divisions`, or null for an entry that is ranked overall only.
    division: Mapped[str | None]
    home_club: Mapped[str] = mapped_column(default="")
    # Assigned on confirmation.
    start_number: Mapped[int | None]
    # The fee at the time of registering; 0 for a complimentary entry.
    fee_cents: Mapped[int] = mapped_column(default=0)
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"), index=True)
    # When the entry was promoted from the waitlist.
    offered_at: Mapped[datetime | None]
    # The end of the payment hold or waitlist offer. Confirming or withdrawing clears it.
    expires_at: Mapped[datetime | None]
    checked_in_at: Mapped[datetime | None]
    result_status: Mapped[ResultStatus | None]
    is_out_of_competition: Mapped[bool] = mapped_column(default=False)
    shoot_off_tenths: Mapped[int | None]
    # Replaces the sum of inner tens while no series has its own count.
    imported_inner_ten_count: Mapped[int | None]

    tournament: Mapped[Tournament] = relationship()
    user: Mapped[User] = relationship(foreign_keys=user_id)
    payment: Mapped[Payment | None] = relationship()
    assignment: Mapped["RelayAssignment | None"] = relationship(back_populates="registration")

    @property
    def is_expired(self) -> bool:
        """True from `expires_at` on, whether or not the entry has been released yet."""
        return self.expires_at is not None and self.expires_at <= datetime.now(UTC)

    @property
    def current_status(self) -> RegistrationStatus:
        return RegistrationStatus.WITHDRAWN if self.is_expired else self.status


class Relay(Entity):
    """A group of athletes who shoot at the same time."""

    __tablename__ = "relays"
    __table_args__ = (
        CheckConstraint('start < "end"', name="period_not_empty"),
        UniqueConstraint("tournament_id", "number"),
    )

    tournament_id: Mapped[UUID] = mapped_column(ForeignKey("tournaments.id"))
    number: Mapped[int]
    start: Mapped[datetime]
    end: Mapped[datetime]

    tournament: Mapped[Tournament] = relationship()


class RelayAssignment(Entity):
    """One reserved lane of a relay. It is vacant while `registration_id` is null."""

    __tablename__ = "relay_assignments"
    __table_args__ = (
        UniqueConstraint("relay_id", "lane_id"),
        # Deferred, so that two athletes can swap lanes within one transaction.
        UniqueConstraint("registration_id", deferrable=True, initially="DEFERRED"),
    )

    relay_id: Mapped[UUID] = mapped_column(ForeignKey("relays.id", ondelete="CASCADE"))
    lane_id: Mapped[UUID] = mapped_column(ForeignKey("lanes.id"), index=True)
    # The order of the lanes within the relay.
    lane_index: Mapped[int]
    registration_id: Mapped[UUID | None] = mapped_column(ForeignKey("registrations.id"))

    relay: Mapped[Relay] = relationship(lazy="joined", innerjoin=True)
    lane: Mapped[Lane] = relationship(lazy="joined", innerjoin=True)
    registration: Mapped[Registration | None] = relationship(back_populates="assignment")
