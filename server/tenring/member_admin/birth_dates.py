"""A minor with a login cannot change their own birth date, so their guardian corrects it."""

from datetime import date

from sqlalchemy import select

from tenring.clubs.guardians import include_guardian_ids, list_dependent_links
from tenring.clubs.models import Club, Membership, MembershipStatus
from tenring.clubs.service import queue_membership_changed
from tenring.core.errors import InvalidInputError
from tenring.extensions import db
from tenring.users.age import require_account_age
from tenring.users.models import User


def can_correct_birth_date(actor: Membership, person: User) -> bool:
    """Anyone can found a club, so `actor` must be the guardian in each of the minor's clubs."""
    if not person.has_login:
        return False
    guardian_club_ids = {
        link.club_id for link in list_dependent_links(actor.user_id) if link.athlete_id == person.id
    }
    if actor.club_id not in guardian_club_ids:
        return False
    club_ids = db.session.scalars(
        select(Membership.club_id)
        .join(Club)
        .where(
            Membership.user_id == person.id,
            Membership.status != MembershipStatus.GUEST,
            Club.archived_at.is_(None),
        )
    )
    return guardian_club_ids.issuperset(club_ids)


def correct_birth_date(membership: Membership, date_of_birth: date | None) -> None:
    if date_of_birth is None:
        raise InvalidInputError(
            "validation_failed",
            "dateOfBirth is required for a person with a login",
            {"field": "dateOfBirth"},
        )
    require_account_age(date_of_birth)
    # The guardians are listed first, because an adult's date ends the guardianship.
    user_ids = include_guardian_ids(membership.club_id, [membership.user_id])
    membership.user.date_of_birth = date_of_birth
    queue_membership_changed(membership.club_id, user_ids)
