from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from tenring.bookings.listing import list_upcoming_bookings
from tenring.bookings.models import Booking
from tenring.clubs.guardians import list_dependent_ids
from tenring.clubs.models import Group, Membership, Role
from tenring.eligibility.waivers.status import AthleteWaiver, list_pending_waivers
from tenring.extensions import db
from tenring.home.open_work import OpenWork, get_open_work
from tenring.home.setup import ClubSetup, get_club_setup
from tenring.marketplace.catalog import count_active_products
from tenring.payments.ledger import get_balance_cents
from tenring.payments.summary import get_total_due_cents
from tenring.tournaments.models import Tournament
from tenring.tournaments.permissions import is_club_organizer, list_followed_ids
from tenring.tournaments.registration_views import RegistrationView
from tenring.tournaments.summary import list_running_tournaments, list_upcoming_entries
from tenring.training.drills.assignments import list_open_assignments
from tenring.training.models import DrillAssignment
from tenring.users.models import User

MAX_LIVE_TOURNAMENT_COUNT = 2
MAX_UPCOMING_COUNT = 3
MAX_GROUP_COUNT = 3


@dataclass(frozen=True)
class Home:
    pending_waivers: list[AthleteWaiver]
    live_tournaments: list[Tournament]
    bookings: list[Booking]
    entries: list[RegistrationView]
    assignments: Sequence[DrillAssignment]
    followed_athletes: Sequence[User]
    coached_groups: Sequence[Group]
    open_work: OpenWork
    setup: ClubSetup | None


@dataclass(frozen=True)
class ClubOverview:
    open_work: OpenWork
    pending_waiver_count: int
    balance_cents: int
    due_cents: int
    product_count: int


def get_home(membership: Membership) -> Home:
    """A follower sees the entries of their athletes; a guardian also sees bookings and drills."""
    club = membership.club
    dependent_ids = list_dependent_ids(club.id, membership.user_id)
    followed_ids = list_followed_ids(membership)
    family_ids = {membership.user_id, *dependent_ids}
    return Home(
        pending_waivers=_list_waivers_to_sign(membership, dependent_ids),
        live_tournaments=list_running_tournaments(membership, MAX_LIVE_TOURNAMENT_COUNT),
        bookings=list_upcoming_bookings(club.id, family_ids, limit=len(family_ids)),
        entries=list_upcoming_entries(club, family_ids | followed_ids, MAX_UPCOMING_COUNT),
        assignments=list_open_assignments(club.id, family_ids)[:MAX_UPCOMING_COUNT],
        followed_athletes=_list_users(followed_ids) if followed_ids else [],
        coached_groups=_list_coached_groups(membership) if membership.has_role(Role.COACH) else [],
        open_work=get_open_work(membership),
        setup=get_club_setup(membership) if is_club_organizer(membership) else None,
    )


def get_club_overview(membership: Membership) -> ClubOverview:
    club_id, user_id = membership.club_id, membership.user_id
    pending_waivers = _list_waivers_to_sign(membership, list_dependent_ids(club_id, user_id))
    return ClubOverview(
        open_work=get_open_work(membership),
        pending_waiver_count=len(pending_waivers),
        balance_cents=get_balance_cents(club_id, user_id),
        due_cents=get_total_due_cents(club_id, user_id),
        product_count=count_active_products(club_id),
    )


def _list_waivers_to_sign(membership: Membership, dependent_ids: set[UUID]) -> list[AthleteWaiver]:
    own_ids = {membership.user_id} if membership.has_role(Role.ATHLETE) else set()
    return list_pending_waivers(membership.club, own_ids | dependent_ids)


def _list_coached_groups(coach: Membership) -> Sequence[Group]:
    statement = select(Group).where(Group.club_id == coach.club_id, Group.coach_id == coach.user_id)
    return db.session.scalars(statement.order_by(Group.name).limit(MAX_GROUP_COUNT)).all()


def _list_users(user_ids: set[UUID]) -> Sequence[User]:
    return db.session.scalars(select(User).where(User.id.in_(user_ids)).order_by(User.name)).all()
