"""Managed people: those without a login, whose profile their only club maintains."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.orm import aliased

from tenring.clubs.models import Membership, ProfileInvitation, Role
from tenring.clubs.permissions import is_guardian_of
from tenring.core.errors import ConflictError, ForbiddenError, InvalidInputError
from tenring.core.queries import assign_values, lock_entity
from tenring.core.tables import normalize_label
from tenring.extensions import db
from tenring.member_admin.birth_dates import can_correct_birth_date, correct_birth_date
from tenring.tournaments.standings_version import invalidate_user_standings
from tenring.users.models import User


def build_is_managed_condition() -> ColumnElement[bool]:
    """For a statement that joins `Membership` and `User`."""
    other = aliased(Membership)
    has_other_club = exists().where(other.user_id == User.id, other.id != Membership.id)
    return User.email.is_(None) & ~has_other_club


def is_managed(membership: Membership) -> bool:
    statement = select(build_is_managed_condition()).select_from(Membership).join(User)
    return bool(db.session.scalar(statement.where(Membership.id == membership.id)))


def is_organizer_or_guardian(actor: Membership, user_id: UUID) -> bool:
    return actor.has_role(Role.ORGANIZER) or is_guardian_of(actor, user_id)


def lock_managed_person(actor: Membership, membership: Membership) -> User:
    """Return the person whom `actor` may edit and invite. The lock excludes a concurrent claim."""
    if not is_organizer_or_guardian(actor, membership.user_id):
        raise ForbiddenError("role_required", "requires an organizer or the person's guardian")
    person = lock_entity(User, membership.user_id)
    if not is_managed(membership):
        raise ConflictError(
            "person_not_managed", f"user_id={person.id} has a login or belongs to another club"
        )
    return person


def add_person(
    actor: Membership,
    membership_id: UUID,
    roles: list[Role],
    contact_email: str | None = None,
    **profile: Any,
) -> Membership:
    """Create a person without a login. `contact_email` never attaches an existing account."""
    person = User(locale=actor.user.locale, **profile)
    require_past_birth_date(person.date_of_birth, actor.club.today)
    require_assignable_roles(roles, has_login=False)
    membership = Membership(
        id=membership_id,
        club=actor.club,
        user=person,
        roles=list(dict.fromkeys(roles)),
        contact_email=contact_email,
        member_since=actor.club.today,
    )
    db.session.add(membership)
    db.session.flush()
    return membership


def update_person(actor: Membership, membership: Membership, values: dict[str, Any]) -> None:
    if values.keys() == {"date_of_birth"} and can_correct_birth_date(actor, membership.user):
        correct_birth_date(membership, values["date_of_birth"])
        return

    person = lock_managed_person(actor, membership)
    profile = dict(values)
    contact_email = profile.pop("contact_email", membership.contact_email)
    require_past_birth_date(profile.get("date_of_birth"), actor.club.today)

    if profile.get("name", person.name) != person.name:
        invalidate_user_standings(person.id)
    if membership.contact_email and contact_email != membership.contact_email:
        revoke_invitations([membership.id])
    membership.contact_email = contact_email
    assign_values(person, profile)


def revoke_invitations(membership_ids: list[UUID]) -> None:
    db.session.execute(
        delete(ProfileInvitation).where(ProfileInvitation.membership_id.in_(membership_ids))
    )


def require_past_birth_date(date_of_birth: date | None, today: date) -> None:
    if date_of_birth and date_of_birth > today:
        raise InvalidInputError(
            "birth_date_in_future",
            f"dateOfBirth={date_of_birth} is after today={today}",
            {"field": "dateOfBirth"},
        )


def require_assignable_roles(roles: list[Role], *, has_login: bool) -> None:
    """Otherwise a misaddressed invitation would hand over the club."""
    if Role.ORGANIZER in roles and not has_login:
        raise InvalidInputError(
            "organizer_needs_login",
            "roles includes organizer for a person without a login",
            {"field": "roles"},
        )


def normalize_name(name: str) -> str:
    """Return the form in which two spellings of a name are compared."""
    return normalize_label(name) or name
