"""Issues the invitations with which people without a login, or their guardians, join."""

import secrets
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, and_, exists, insert, select
from sqlalchemy.orm import contains_eager, lazyload

from tenring.auth.sessions import hash_token
from tenring.clubs.models import (
    AthleteLink,
    Club,
    Membership,
    MembershipStatus,
    ProfileInvitation,
    Role,
)
from tenring.core.errors import ConflictError
from tenring.core.links import build_app_link
from tenring.core.queries import lock_entity
from tenring.extensions import db
from tenring.member_admin.members.directory import build_is_invited_condition
from tenring.member_admin.people import build_is_managed_condition, lock_managed_person
from tenring.notifications.mail import PersonalMail, queue_personal_mails

INVITATION_VALIDITY = timedelta(days=30)
TOKEN_BYTES = 24


@dataclass(frozen=True)
class IssuedInvitation:
    membership: Membership
    token: str
    expires_at: datetime

    @property
    def app_path(self) -> str:
        return f"invitations/{self.token}"

    @property
    def url(self) -> str:
        return build_app_link(self.app_path)


def invite_person(
    actor: Membership, membership: Membership, *, send_mail: bool
) -> IssuedInvitation:
    """Earlier invitations stay valid, so that sharing a link does not break a mailed one."""
    lock_managed_person(actor, membership)
    [invitation] = _issue_invitations(actor, [membership])
    if send_mail:
        queue_personal_mails([_build_mail(invitation)])
    return invitation


def invite_everyone(actor: Membership) -> int:
    """Mail everyone who is invitable, and return their number."""
    lock_entity(Club, actor.club_id)
    # Right after an import the table statistics are stale, and the condition in a WHERE clause
    # gives a plan that is quadratic in the member count.
    rows = db.session.execute(
        select(Membership, build_is_invitable_condition())
        .join(Membership.user)
        .options(contains_eager(Membership.user), lazyload(Membership.club))
        .where(Membership.club_id == actor.club_id)
    )
    memberships = [membership for membership, is_invitable in rows if is_invitable]
    if memberships:
        queue_personal_mails([_build_mail(item) for item in _issue_invitations(actor, memberships)])
    return len(memberships)


def build_is_invitable_condition() -> ColumnElement[bool]:
    """Managed members with an address, and with neither an open invitation nor a guardian."""
    has_guardian = exists().where(
        AthleteLink.club_id == Membership.club_id,
        AthleteLink.athlete_id == Membership.user_id,
        AthleteLink.is_guardian,
    )
    return and_(
        Membership.status == MembershipStatus.ACTIVE,
        Membership.contact_email.is_not(None),
        build_is_managed_condition(),
        ~build_is_invited_condition(),
        ~has_guardian,
    )


def _issue_invitations(
    actor: Membership, memberships: Sequence[Membership]
) -> list[IssuedInvitation]:
    expires_at = datetime.now(UTC) + INVITATION_VALIDITY
    invitations = [
        IssuedInvitation(membership, secrets.token_hex(TOKEN_BYTES), expires_at)
        for membership in memberships
    ]
    values = {"expires_at": expires_at, "is_from_organizer": actor.has_role(Role.ORGANIZER)}
    db.session.execute(
        insert(ProfileInvitation),
        [
            {**values, "membership_id": item.membership.id, "token_hash": hash_token(item.token)}
            for item in invitations
        ],
    )
    return invitations


def _build_mail(invitation: IssuedInvitation) -> PersonalMail:
    membership = invitation.membership
    person, club = membership.user, membership.club
    if membership.contact_email is None:
        raise ConflictError(
            "no_contact_email", f"membership_id={membership.id} has no contactEmail"
        )
    is_junior = person.date_of_birth is not None and person.is_minor_on(club.today)
    return PersonalMail(
        address=membership.contact_email,
        locale=person.locale,
        kind="member_admin.junior_invitation" if is_junior else "member_admin.invitation",
        link=invitation.app_path,
        parameters={"name": person.name, "club": club.name, "day_count": INVITATION_VALIDITY.days},
    )
