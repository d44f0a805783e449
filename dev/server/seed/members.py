from datetime import timedelta

from sqlalchemy import select

from seed.club import DemoClub
from tenring.clubs.models import AthleteLink, Membership, Role
from tenring.clubs.permissions import require_membership
from tenring.clubs.service import add_membership
from tenring.core.tables import normalize_label
from tenring.extensions import db
from tenring.member_admin.invitations.service import invite_person
from tenring.users.models import User

RELATIVE_FIRST_NAMES = ("Anna", "David", "Julia", "Marco", "Sara", "Thomas")


def seed_members(demo: DemoClub) -> None:
    statement = select(Membership).where(Membership.club_id == demo.club.id)
    memberships = {item.user.name: item for item in db.session.scalars(statement)}
    for index, name in enumerate(sorted(memberships)):
        _add_contact_details(memberships[name], index)
        if memberships[name].has_role(Role.ATHLETE):
            memberships[name].expires_on = demo.club.today + timedelta(days=240)
    memberships["Andrei Popescu"].expires_on = demo.club.today + timedelta(days=12)
    memberships["Chloé Girard"].expires_on = demo.club.today - timedelta(days=9)

    organizer = require_membership(demo.organizer.id, demo.club.id)
    for name in ("Amara Okafor", "Anika Rao", "Jonas Weber", "Mira Lindqvist"):
        invite_person(organizer, memberships[name], send_mail=False)
    _add_link_request(demo, "Katrin Schneider", memberships["Mia Schneider"].user, is_guardian=True)
    _add_link_request(demo, "Henri Martin", demo.junior, is_guardian=False)
    db.session.flush()


def _add_contact_details(membership: Membership, index: int) -> None:
    person = membership.user
    relative_first_name = RELATIVE_FIRST_NAMES[index % len(RELATIVE_FIRST_NAMES)]
    # 030 23125 000 to 999 are reserved for fiction.
    person.phone = f"+49 30 23125 {100 + index}"
    person.emergency_contact_name = f"{relative_first_name} {person.name.split()[-1]}"
    person.emergency_contact_phone = f"+49 30 23125 {500 + index}"
    if not person.has_login:
        membership.contact_email = _build_email(person.name)


def _add_link_request(demo: DemoClub, name: str, athlete: User, *, is_guardian: bool) -> None:
    date_of_birth = demo.club.today - timedelta(days=48 * 365)
    follower = User(name=name, email=_build_email(name), date_of_birth=date_of_birth)
    db.session.add(
        AthleteLink(club=demo.club, follower=follower, athlete=athlete, is_guardian=is_guardian)
    )
    db.session.flush()
    add_membership(demo.club, follower.id, [Role.FOLLOWER])


def _build_email(name: str) -> str:
    return f"{normalize_label(name.split()[0])}@example.com"
