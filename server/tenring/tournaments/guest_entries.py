"""Entries for people without an account, added by name at the desk or by an import."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from tenring.clubs.models import Membership, MembershipStatus, Role
from tenring.extensions import db
from tenring.tournaments.capacity import extend_capacity
from tenring.tournaments.models import Registration, RegistrationStatus, Tournament
from tenring.tournaments.standings_version import invalidate_standings
from tenring.tournaments.start_numbers import generate_start_numbers, require_unused_start_numbers
from tenring.users.models import User


@dataclass(frozen=True)
class GuestEntry:
    name: str
    home_club: str = ""
    division: str | None = None
    # None takes the lowest unused number.
    start_number: int | None = None
    registration_id: UUID = field(default_factory=uuid4)


def add_guest_entries(
    tournament: Tournament, guests: Sequence[GuestEntry], created_by_id: UUID
) -> list[Registration]:
    """Add a person, a guest membership and a confirmed, complimentary entry for each guest.

    `tournament` must be locked. Its capacity grows to fit. The result is in the order of `guests`.
    """
    chosen_numbers = [guest.start_number for guest in guests if guest.start_number is not None]
    require_unused_start_numbers(tournament.id, chosen_numbers)
    start_numbers = generate_start_numbers(tournament.id, reserved=chosen_numbers)
    extend_capacity(tournament, len(guests))

    registrations = [
        Registration(
            id=guest.registration_id,
            tournament=tournament,
            user=add_guest_user(tournament, guest.name),
            created_by_id=created_by_id,
            status=RegistrationStatus.CONFIRMED,
            division=guest.division,
            home_club=guest.home_club,
            start_number=next(start_numbers) if guest.start_number is None else guest.start_number,
        )
        for guest in guests
    ]
    db.session.add_all(registrations)
    invalidate_standings(tournament)
    db.session.flush()
    return registrations


def add_guest_user(tournament: Tournament, name: str) -> User:
    user = User(id=uuid4(), name=name)
    db.session.add(
        Membership(
            club=tournament.club,
            user=user,
            roles=[Role.ATHLETE],
            status=MembershipStatus.GUEST,
            member_since=tournament.club.today,
        )
    )
    return user
