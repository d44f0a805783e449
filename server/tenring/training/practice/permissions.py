"""Practice is visible to the athlete, their coaches and their approved followers."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import aliased

from tenring.clubs.models import AthleteLink, Club, Membership, MembershipStatus
from tenring.clubs.permissions import is_coach_of
from tenring.core.errors import ForbiddenError, NotFoundError
from tenring.extensions import db


def require_practice_viewer(viewer_id: UUID, athlete_id: UUID) -> None:
    if viewer_id != athlete_id and not any(
        is_coach_of(membership, athlete_id) or _is_follower_of(membership, athlete_id)
        for membership in _require_shared_memberships(viewer_id, athlete_id)
    ):
        raise ForbiddenError(
            "practice_private",
            f"user_id={viewer_id} neither coaches nor follows athlete_id={athlete_id}",
        )


def require_coach_of(coach_id: UUID, athlete_id: UUID) -> Membership:
    """Return the coach's membership in a club where they coach the athlete."""
    for membership in _require_shared_memberships(coach_id, athlete_id):
        if is_coach_of(membership, athlete_id):
            return membership
    raise ForbiddenError(
        "not_coach_of_athlete", f"user_id={coach_id} does not coach athlete_id={athlete_id}"
    )


def _require_shared_memberships(viewer_id: UUID, athlete_id: UUID) -> Sequence[Membership]:
    """Return the viewer's active memberships in the athlete's clubs."""
    athlete_membership = aliased(Membership)
    memberships = db.session.scalars(
        select(Membership)
        .join(athlete_membership, athlete_membership.club_id == Membership.club_id)
        .where(
            athlete_membership.user_id == athlete_id,
            Membership.user_id == viewer_id,
            Membership.status == MembershipStatus.ACTIVE,
            Membership.club.has(Club.archived_at.is_(None)),
        )
    ).all()
    if not memberships:
        raise NotFoundError("not_found", f"resource does not exist for user_id={viewer_id}")
    return memberships


def _is_follower_of(viewer: Membership, athlete_id: UUID) -> bool:
    has_approved_link = exists().where(
        AthleteLink.club_id == viewer.club_id,
        AthleteLink.follower_id == viewer.user_id,
        AthleteLink.athlete_id == athlete_id,
        AthleteLink.approved_at.is_not(None),
    )
    return bool(db.session.scalar(select(has_approved_link)))
