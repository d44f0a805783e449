"""Athlete links, each with what the viewer can do about it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import aliased, joinedload

from tenring.clubs.guardians import list_dependent_ids, map_guardian_ids
from tenring.clubs.models import AthleteLink, Membership, Role
from tenring.extensions import db
from tenring.member_admin.families import rules
from tenring.users.models import User


@dataclass(frozen=True)
class LinkView:
    id: UUID
    follower: User
    athlete: User
    follower_membership_id: UUID
    athlete_membership_id: UUID
    is_guardian: bool
    missing_approvals: list[rules.Approver]
    can_approve: bool
    can_remove: bool


def list_family_links(actor: Membership) -> list[LinkView]:
    """List the links of `actor` and of their children, and the requests that they can approve."""
    family_ids = {actor.user_id, *list_dependent_ids(actor.club_id, actor.user_id)}
    condition = or_(
        AthleteLink.follower_id == actor.user_id, AthleteLink.athlete_id.in_(family_ids)
    )
    if actor.has_role(Role.ORGANIZER):
        condition |= AthleteLink.approved_at.is_(None)
    return [
        view
        for view in _list_views(actor, condition)
        if view.can_approve or view.follower.id == actor.user_id or view.athlete.id in family_ids
    ]


def list_member_links(actor: Membership, user_id: UUID) -> list[LinkView]:
    """List a member's guardians and children, and the other links that `actor` may remove."""
    condition = or_(AthleteLink.follower_id == user_id, AthleteLink.athlete_id == user_id)
    return [
        view
        for view in _list_views(actor, condition)
        if view.can_remove or (view.is_guardian and not view.missing_approvals)
    ]


def get_link_view(actor: Membership, link: AthleteLink) -> LinkView:
    [view] = _list_views(actor, AthleteLink.id == link.id)
    return view


def _list_views(actor: Membership, condition: ColumnElement[bool]) -> list[LinkView]:
    follower, athlete = aliased(Membership), aliased(Membership)
    rows = db.session.execute(
        select(AthleteLink, follower.id, athlete.id)
        .join(
            follower,
            (follower.user_id == AthleteLink.follower_id) & (follower.club_id == actor.club_id),
        )
        .join(
            athlete,
            (athlete.user_id == AthleteLink.athlete_id) & (athlete.club_id == actor.club_id),
        )
        .options(joinedload(AthleteLink.follower), joinedload(AthleteLink.athlete))
        .where(AthleteLink.club_id == actor.club_id, condition)
        .order_by(AthleteLink.created_at, AthleteLink.id)
    ).all()
    guardian_ids = map_guardian_ids(actor.club_id, {link.athlete_id for link, _, _ in rows})
    return [
        LinkView(
            id=link.id,
            follower=link.follower,
            athlete=link.athlete,
            follower_membership_id=follower_membership_id,
            athlete_membership_id=athlete_membership_id,
            is_guardian=rules.is_guardianship(link),
            missing_approvals=rules.list_missing_approvals(link, guardian_ids[link.athlete_id]),
            can_approve=bool(
                rules.list_grantable_approvals(actor, link, guardian_ids[link.athlete_id])
            ),
            can_remove=rules.can_remove_link(actor, link, guardian_ids[link.athlete_id]),
        )
        for link, follower_membership_id, athlete_membership_id in rows
    ]
