"""The three ways to use an invitation: with a new login, with an account, or as a guardian."""

from dataclasses import dataclass
from datetime import UTC, date, datetime
from uuid import UUID

from sqlalchemy import select

from tenring.auth.service import add_credentials
from tenring.auth.sessions import hash_token
from tenring.clubs.models import Membership, MembershipStatus, ProfileInvitation, Role
from tenring.clubs.permissions import require_membership
from tenring.clubs.service import admit_member
from tenring.core.errors import ConflictError, InvalidInputError, NotFoundError
from tenring.core.i18n import Locale
from tenring.extensions import db
from tenring.member_admin.families.service import request_link
from tenring.member_admin.invitations.transfer import transfer_membership
from tenring.member_admin.people import build_is_managed_condition, revoke_invitations
from tenring.users.age import MIN_ACCOUNT_AGE_YEARS, calculate_age, require_account_age
from tenring.users.models import User


@dataclass(frozen=True)
class InvitationPreview:
    club_id: UUID
    club_name: str
    person_name: str
    contact_email: str | None
    needs_date_of_birth: bool
    allows_self: bool
    allows_guardian: bool


def get_invitation(token: str) -> ProfileInvitation:
    invitation = db.session.scalar(
        select(ProfileInvitation)
        .join(Membership)
        .join(User)
        .where(ProfileInvitation.token_hash == hash_token(token))
        .where(ProfileInvitation.expires_at > datetime.now(UTC))
        .where(Membership.status != MembershipStatus.SUSPENDED, build_is_managed_condition())
    )
    if invitation is None:
        raise NotFoundError("invalid_profile_invitation", "token is unknown, used or expired")
    return invitation


def preview_invitation(token: str) -> InvitationPreview:
    membership = get_invitation(token).membership
    return InvitationPreview(
        club_id=membership.club_id,
        club_name=membership.club.name,
        person_name=membership.user.name,
        contact_email=membership.contact_email,
        needs_date_of_birth=membership.user.date_of_birth is None,
        allows_self=not _is_below_account_age(membership),
        allows_guardian=membership.status is MembershipStatus.ACTIVE
        and membership.user.is_minor_on(membership.club.today),
    )


def claim_with_new_login(
    token: str, email: str, password: str, locale: Locale, date_of_birth: date | None
) -> User:
    """A birth date on file wins over `date_of_birth`, so that a minor cannot claim to be older."""
    membership = _lock_invitation(token).membership
    person = membership.user
    person.date_of_birth = person.date_of_birth or date_of_birth
    if person.date_of_birth is None:
        raise InvalidInputError(
            "validation_failed",
            "dateOfBirth is required for this profile",
            {"field": "dateOfBirth"},
        )
    require_account_age(person.date_of_birth)

    person.locale = locale
    add_credentials(person, email, password)
    membership.contact_email = None
    revoke_invitations([membership.id])
    return person


def claim_with_account(token: str, account: User) -> Membership:
    membership = _lock_invitation(token).membership
    # A transfer cannot be undone, and parents open their children's invitations.
    if membership.user.date_of_birth not in (None, account.date_of_birth):
        raise ConflictError(
            "profile_birth_date_differs", "the account and the profile have different birth dates"
        )
    revoke_invitations([membership.id])
    return transfer_membership(membership, account)


def claim_as_guardian(token: str, account: User) -> Membership:
    """Join as a follower and ask to be the guardian.

    A child who is too young for a login can be invited only through a guardian, so an organizer
    who invites one has given their approval.
    """
    invitation = _lock_invitation(token)
    child = invitation.membership
    require_membership(child.user_id, child.club_id)
    admit_member(child.club, account.id, Role.FOLLOWER)
    actor = require_membership(account.id, child.club_id)
    request_link(
        actor,
        account,
        child.user,
        is_guardian=True,
        has_organizer_approval=invitation.is_from_organizer and _is_below_account_age(child),
    )
    db.session.delete(invitation)
    return actor


def _lock_invitation(token: str) -> ProfileInvitation:
    """Lock the person before reading the invitation, which a concurrent claim deletes."""
    db.session.execute(
        select(User.id)
        .join(Membership)
        .join(ProfileInvitation)
        .where(ProfileInvitation.token_hash == hash_token(token))
        .with_for_update(key_share=True, of=User)
    )
    return get_invitation(token)


def _is_below_account_age(membership: Membership) -> bool:
    date_of_birth = membership.user.date_of_birth
    return (
        date_of_birth is not None
        and calculate_age(date_of_birth, membership.club.today) < MIN_ACCOUNT_AGE_YEARS
    )
