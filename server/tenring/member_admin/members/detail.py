"""One member, with the parts that the viewer may see."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select

from tenring.clubs.models import Group, GroupMember, Membership, MembershipStatus
from tenring.clubs.permissions import can_view_personal_data
from tenring.core.errors import NotFoundError
from tenring.extensions import db
from tenring.member_admin.birth_dates import can_correct_birth_date
from tenring.member_admin.families.overview import LinkView, list_member_links
from tenring.member_admin.members.directory import (
    MemberListItem,
    build_is_invited_condition,
    build_standing,
)
from tenring.member_admin.people import is_managed, is_organizer_or_guardian


@dataclass(frozen=True)
class PersonalDetails:
    date_of_birth: date | None
    is_minor: bool
    email: str | None
    phone: str
    emergency_contact_name: str
    emergency_contact_phone: str
    member_since: date
    group_names: list[str]
    links: list[LinkView]


@dataclass(frozen=True)
class MemberDetail(MemberListItem):
    club_id: UUID
    details: PersonalDetails | None
    can_edit_person: bool
    can_correct_birth_date: bool


def get_member_detail(actor: Membership, membership: Membership) -> MemberDetail:
    can_view = can_view_personal_data(actor, membership.user_id)
    if not can_view and membership.status is not MembershipStatus.ACTIVE:
        raise NotFoundError("not_found", f"membership_id={membership.id} is not visible")
    return MemberDetail(
        id=membership.id,
        club_id=membership.club_id,
        person=membership.user,
        roles=membership.roles,
        standing=build_standing(membership, _is_invited(membership)) if can_view else None,
        details=_build_personal_details(actor, membership) if can_view else None,
        can_edit_person=is_organizer_or_guardian(actor, membership.user_id)
        and is_managed(membership),
        can_correct_birth_date=can_correct_birth_date(actor, membership.user),
    )


def _is_invited(membership: Membership) -> bool:
    statement = select(Membership.id).where(
        Membership.id == membership.id, build_is_invited_condition()
    )
    return db.session.scalar(statement) is not None


def _build_personal_details(actor: Membership, membership: Membership) -> PersonalDetails:
    person = membership.user
    group_names = (
        select(Group.name)
        .join(GroupMember)
        .where(Group.club_id == membership.club_id, GroupMember.user_id == person.id)
        .order_by(Group.name)
    )
    return PersonalDetails(
        date_of_birth=person.date_of_birth,
        is_minor=person.is_minor_on(membership.club.today),
        email=person.email or membership.contact_email,
        phone=person.phone,
        emergency_contact_name=person.emergency_contact_name,
        emergency_contact_phone=person.emergency_contact_phone,
        member_since=membership.member_since,
        group_names=list(db.session.scalars(group_names)),
        links=list_member_links(actor, person.id),
    )
