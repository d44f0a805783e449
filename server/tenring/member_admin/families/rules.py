"""Who approves and who may remove an athlete link. `guardian_ids` are the athlete's guardians."""

from enum import StrEnum
from uuid import UUID

from tenring.clubs.models import AthleteLink, Membership, Role


class Approver(StrEnum):
    ORGANIZER = "organizer"
    GUARDIAN = "guardian"
    ATHLETE = "athlete"


def is_guardianship(link: AthleteLink) -> bool:
    """A guardian becomes an ordinary follower on the athlete's 18th birthday."""
    return link.is_guardian and _is_for_minor(link)


def list_missing_approvals(link: AthleteLink, guardian_ids: set[UUID]) -> list[Approver]:
    if link.approved_at:
        return []
    if not _is_for_minor(link):
        return [Approver.ATHLETE]
    if guardian_ids or not link.is_guardian:
        return [Approver.GUARDIAN]

    approvers = []
    if not link.has_organizer_approval:
        approvers.append(Approver.ORGANIZER)
    if link.athlete.has_login and not link.has_athlete_approval:
        approvers.append(Approver.ATHLETE)
    return approvers


def list_grantable_approvals(
    actor: Membership, link: AthleteLink, guardian_ids: set[UUID]
) -> list[Approver]:
    """List the missing approvals that `actor` can give."""
    is_actor = {
        Approver.ORGANIZER: actor.has_role(Role.ORGANIZER),
        Approver.GUARDIAN: actor.user_id in guardian_ids,
        Approver.ATHLETE: actor.user_id == link.athlete_id,
    }
    return [
        approver for approver in list_missing_approvals(link, guardian_ids) if is_actor[approver]
    ]


def can_remove_link(actor: Membership, link: AthleteLink, guardian_ids: set[UUID]) -> bool:
    """Neither a minor nor another guardian can remove a guardian."""
    if actor.user_id == link.follower_id or (
        actor.has_role(Role.ORGANIZER) and _is_for_minor(link)
    ):
        return True
    return (
        actor.user_id in {link.athlete_id, *guardian_ids} and link.follower_id not in guardian_ids
    )


def _is_for_minor(link: AthleteLink) -> bool:
    return link.athlete.is_minor_on(link.club.today)
