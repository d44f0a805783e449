from typing import Any
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import joinedload

from tenring.clubs.models import AthleteLink, Group, GroupMember, Membership
from tenring.clubs.organizers import lock_organized_clubs, require_other_organizer
from tenring.clubs.schemas import MembershipSchema
from tenring.clubs.service import delete_membership
from tenring.extensions import db

DELETION_POLICIES = {
    "memberships": "Deleted. The last organizer must hand over or archive the club first.",
    "athlete_links": "Deleted, as follower and as athlete.",
    "group_members": "Deleted.",
    "groups": "A coached group stays, without a coach.",
}


def export_personal_data(user_id: UUID) -> dict[str, Any]:
    links = db.session.scalars(
        select(AthleteLink)
        .options(joinedload(AthleteLink.follower), joinedload(AthleteLink.athlete))
        .where(or_(AthleteLink.follower_id == user_id, AthleteLink.athlete_id == user_id))
    )
    group_names = select(Group.name).join(GroupMember).where(GroupMember.user_id == user_id)
    return {
        "memberships": MembershipSchema(many=True).dump(_list_memberships(user_id)),
        "athleteLinks": [
            {
                "follower": link.follower.name,
                "athlete": link.athlete.name,
                "isGuardian": link.is_guardian,
            }
            for link in links
        ],
        "groups": list(db.session.scalars(group_names)),
    }


def delete_personal_data(user_id: UUID) -> None:
    for club in lock_organized_clubs(user_id):
        require_other_organizer(club, user_id)
    for membership in _list_memberships(user_id):
        delete_membership(membership)


def _list_memberships(user_id: UUID) -> list[Membership]:
    return list(db.session.scalars(select(Membership).where(Membership.user_id == user_id)))
