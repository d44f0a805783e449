"""Requests, approves and removes athlete links. The athlete's user row is their lock."""

from datetime import UTC, date, datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from tenring.clubs.guardians import list_guardian_ids
from tenring.clubs.models import AthleteLink, Club, Membership, MembershipStatus, Role
from tenring.clubs.service import list_organizer_ids, queue_membership_changed
from tenring.core.errors import ForbiddenError, InvalidInputError
from tenring.core.queries import lock_entity
from tenring.extensions import db
from tenring.member_admin.families import rules
from tenring.member_admin.families.rules import Approver
from tenring.member_admin.people import add_person, normalize_name
from tenring.notifications.models import NotificationCategory
from tenring.notifications.service import send_notification
from tenring.users.models import User


def request_link(
    actor: Membership,
    follower: User,
    athlete: User,
    *,
    is_guardian: bool,
    has_organizer_approval: bool = False,
) -> AthleteLink:
    """Create a link with the approvals that `actor` can give. A repeated request changes nothing.

    A follower who asks to become a guardian needs approval again.
    """
    _validate_link(actor.club, follower, athlete, is_guardian)
    guardian_ids = _lock_guardian_ids(actor.club_id, athlete.id)
    link = db.session.scalar(
        select(AthleteLink).filter_by(
            club_id=actor.club_id, follower_id=follower.id, athlete_id=athlete.id
        )
    )
    if link and (link.is_guardian or not is_guardian):
        return link

    link = link or AthleteLink(club=actor.club, follower=follower, athlete=athlete)
    link.is_guardian = is_guardian
    link.approved_at = None
    db.session.add(link)
    db.session.flush()

    approvals = rules.list_grantable_approvals(actor, link, guardian_ids)
    if has_organizer_approval:
        approvals.append(Approver.ORGANIZER)
    _record_approvals(actor, link, approvals, guardian_ids)
    if link.approved_at is None:
        _send_link_notification(link, _list_approver_ids(link, guardian_ids), "requested")
    return link


def add_child(actor: Membership, name: str, date_of_birth: date) -> AthleteLink:
    """Request guardianship of a new member, or of the one with this name and birth date."""
    lock_entity(Club, actor.club_id)
    child = _find_member(actor.club_id, name, date_of_birth)
    if child is None:
        child = add_person(
            actor, uuid4(), [Role.ATHLETE], name=name, date_of_birth=date_of_birth
        ).user
    return request_link(actor, actor.user, child, is_guardian=True)


def approve_link(actor: Membership, link: AthleteLink) -> None:
    """Repeating an approval changes nothing."""
    guardian_ids = _lock_guardian_ids(link.club_id, link.athlete_id)
    lock_entity(AthleteLink, link.id)
    approvals = rules.list_grantable_approvals(actor, link, guardian_ids)
    if approvals:
        _record_approvals(actor, link, approvals, guardian_ids)
    elif not _has_approved(actor, link, guardian_ids):
        raise ForbiddenError(
            "cannot_change_link", f"user_id={actor.user_id} cannot approve link_id={link.id}"
        )


def remove_link(actor: Membership, link: AthleteLink) -> None:
    guardian_ids = _lock_guardian_ids(link.club_id, link.athlete_id)
    lock_entity(AthleteLink, link.id)
    if not rules.can_remove_link(actor, link, guardian_ids):
        raise ForbiddenError(
            "cannot_change_link", f"user_id={actor.user_id} cannot remove link_id={link.id}"
        )
    db.session.delete(link)
    queue_membership_changed(link.club_id, {link.follower_id, link.athlete_id, *guardian_ids})


def _validate_link(club: Club, follower: User, athlete: User, is_guardian: bool) -> None:
    if follower.id == athlete.id:
        raise InvalidInputError("cannot_follow_self", "athleteId equals the follower's id")
    if is_guardian and not athlete.is_minor_on(club.today):
        raise InvalidInputError(
            "athlete_not_minor", "isGuardian is set, but the athlete is an adult"
        )
    if is_guardian and follower.is_minor_on(club.today):
        raise InvalidInputError("guardian_not_adult", f"follower_id={follower.id} is a minor")


def _lock_guardian_ids(club_id: UUID, athlete_id: UUID) -> set[UUID]:
    lock_entity(User, athlete_id)
    return list_guardian_ids(club_id, [athlete_id])


def _find_member(club_id: UUID, name: str, date_of_birth: date) -> User | None:
    people = db.session.scalars(
        select(User)
        .join(Membership)
        .where(Membership.club_id == club_id, Membership.status != MembershipStatus.GUEST)
        .where(User.date_of_birth == date_of_birth)
    )
    return next(
        (user for user in people if normalize_name(user.name) == normalize_name(name)), None
    )


def _has_approved(actor: Membership, link: AthleteLink, guardian_ids: set[UUID]) -> bool:
    return (
        (link.has_organizer_approval and actor.has_role(Role.ORGANIZER))
        or (link.has_athlete_approval and actor.user_id == link.athlete_id)
        or actor.user_id in guardian_ids
    )


def _record_approvals(
    actor: Membership, link: AthleteLink, approvals: list[Approver], guardian_ids: set[UUID]
) -> None:
    is_complete = set(rules.list_missing_approvals(link, guardian_ids)) <= set(approvals)
    link.has_organizer_approval |= Approver.ORGANIZER in approvals
    link.has_athlete_approval |= Approver.ATHLETE in approvals
    if is_complete:
        link.approved_at = datetime.now(UTC)
        _send_link_notification(link, {link.follower_id} - {actor.user_id}, "approved")
    queue_membership_changed(link.club_id, {link.follower_id, link.athlete_id, *guardian_ids})


def _list_approver_ids(link: AthleteLink, guardian_ids: set[UUID]) -> set[UUID]:
    missing_approvals = rules.list_missing_approvals(link, guardian_ids)
    user_ids = set(guardian_ids)
    if Approver.ORGANIZER in missing_approvals:
        user_ids.update(list_organizer_ids(link.club_id))
    if Approver.ATHLETE in missing_approvals:
        user_ids.add(link.athlete_id)
    return user_ids


def _send_link_notification(link: AthleteLink, user_ids: set[UUID], event: str) -> None:
    send_notification(
        user_ids,
        f"member_admin.{'guardian' if rules.is_guardianship(link) else 'follower'}_{event}",
        category=NotificationCategory.CLUB,
        link="family",
        club_id=link.club_id,
        follower=link.follower.name,
        athlete=link.athlete.name,
    )
