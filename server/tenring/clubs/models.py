from datetime import UTC, date, datetime, time
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.numbers import get_currency_precision
from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tenring.clubs.invite_codes import generate_invite_code
from tenring.core.links import build_app_link
from tenring.core.models import Base, Entity, build_enum_type
from tenring.users.models import User


class Role(StrEnum):
    ORGANIZER = "organizer"
    COACH = "coach"
    ATHLETE = "athlete"
    FOLLOWER = "follower"
    SELLER = "seller"


# Every role but the read-only follower.
PARTICIPANT_ROLES = (Role.ORGANIZER, Role.COACH, Role.ATHLETE, Role.SELLER)
STAFF_ROLES = (Role.COACH, Role.ORGANIZER)
# The other roles of a member who is made a guest have no effect.
GUEST_ROLES = (Role.ATHLETE, Role.FOLLOWER)


class MembershipStatus(StrEnum):
    ACTIVE = "active"
    GUEST = "guest"
    SUSPENDED = "suspended"


class Club(Entity):
    __tablename__ = "clubs"

    name: Mapped[str]
    timezone: Mapped[str]
    currency: Mapped[str]
    invite_code: Mapped[str] = mapped_column(unique=True, default=generate_invite_code)
    archived_at: Mapped[datetime | None]

    @property
    def currency_digits(self) -> int:
        return get_currency_precision(self.currency)

    @property
    def invite_url(self) -> str:
        return build_app_link(f"join/{self.invite_code}")

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    @property
    def today(self) -> date:
        return datetime.now(self.zone).date()

    def get_day_start(self, day: date) -> datetime:
        """Return the UTC instant at which `day` begins in the club's time zone."""
        return datetime.combine(day, time.min, self.zone).astimezone(UTC)


class Membership(Entity):
    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("club_id", "user_id"),)

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    roles: Mapped[list[Role]] = mapped_column(ARRAY(build_enum_type(Role)))
    status: Mapped[MembershipStatus] = mapped_column(default=MembershipStatus.ACTIVE)
    member_since: Mapped[date]
    expires_on: Mapped[date | None]
    # Where the club reaches a person without a login. Siblings may share one address.
    contact_email: Mapped[str | None]

    club: Mapped[Club] = relationship(lazy="joined", innerjoin=True)
    user: Mapped[User] = relationship()

    def has_role(self, *roles: Role) -> bool:
        """Return whether the membership has at least one of `roles`."""
        if self.status is MembershipStatus.GUEST:
            roles = tuple(role for role in roles if role in GUEST_ROLES)
        return any(role in self.roles for role in roles)


class ProfileInvitation(Entity):
    """A single-use token with which someone claims the profile of a person without a login."""

    __tablename__ = "profile_invitations"

    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), index=True
    )
    token_hash: Mapped[str] = mapped_column(unique=True)
    # False when a guardian issued it.
    is_from_organizer: Mapped[bool]
    expires_at: Mapped[datetime]

    membership: Mapped[Membership] = relationship()


class AthleteLink(Entity):
    """Joins a follower to an athlete within one club. It has no effect until `approved_at`."""

    __tablename__ = "athlete_links"
    __table_args__ = (UniqueConstraint("follower_id", "club_id", "athlete_id"),)

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), index=True)
    follower_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    athlete_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    is_guardian: Mapped[bool] = mapped_column(default=False)
    approved_at: Mapped[datetime | None]
    # The two approvals that the first guardian of a minor with a login needs.
    has_organizer_approval: Mapped[bool] = mapped_column(default=False)
    has_athlete_approval: Mapped[bool] = mapped_column(default=False)

    club: Mapped[Club] = relationship()
    follower: Mapped[User] = relationship(foreign_keys=follower_id)
    athlete: Mapped[User] = relationship(foreign_keys=athlete_id)


class Group(Entity):
    __tablename__ = "groups"

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), index=True)
    coach_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]

    club: Mapped[Club] = relationship()
    coach: Mapped[User | None] = relationship()
    members: Mapped[list[User]] = relationship(secondary="group_members", order_by=User.name)


class GroupMember(Base):
    __tablename__ = "group_members"

    group_id: Mapped[UUID] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class CertificationType(Entity):
    __tablename__ = "certification_types"
    __table_args__ = (UniqueConstraint("club_id", "name"),)

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    name: Mapped[str]

    club: Mapped[Club] = relationship()
