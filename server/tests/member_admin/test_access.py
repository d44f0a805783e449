import io
from uuid import uuid4

import pytest

from tenring.clubs.models import Role
from tests.member_admin.factories import ManagedMembershipFactory
from tests.support.factories import (
    AthleteFactory,
    CertificationTypeFactory,
    ClubFactory,
    GuardianLinkFactory,
    GuestFactory,
    OrganizerFactory,
)

MEMBER_ROUTES = [
    "GET /clubs/{club}/members",
    "GET /memberships/{membership}",
    "GET /clubs/{club}/athlete-links",
    "POST /clubs/{club}/athlete-links",
    "POST /clubs/{club}/children",
]
ORGANIZER_ROUTES = [
    "GET /clubs/{club}/member-summary",
    "POST /clubs/{club}/members",
    "POST /clubs/{club}/member-imports",
    "POST /clubs/{club}/profile-invitations",
    "POST /clubs/{club}/certification-types",
    "PATCH /certification-types/{certification_type}",
    "DELETE /certification-types/{certification_type}",
    "PATCH /memberships/{membership}",
    "DELETE /memberships/{membership}",
    "PATCH /memberships/{membership}/person",
    "POST /memberships/{membership}/invitations",
    "POST /memberships/{membership}/guardians",
    "POST /athlete-links/{link}/approve",
    "DELETE /athlete-links/{link}",
]


def send_request(client, route, club, user):
    link = GuardianLinkFactory(club=club, approved_at=None)
    method, path = route.format(
        club=club.id,
        link=link.id,
        membership=ManagedMembershipFactory(club=club).id,
        certification_type=CertificationTypeFactory(club=club).id,
    ).split()
    if path.endswith("imports"):
        return client.post(path, data={"file": (io.BytesIO(b"name\nIda"), "a.csv")}, user=user)
    body = {
        "id": uuid4(),
        "name": "Ida Berg",
        "dateOfBirth": "2020-01-01",
        "athleteId": link.athlete_id,
        "guardianId": link.follower_id,
    }
    return client.open(path, method=method, json=body, user=user)


@pytest.mark.parametrize(
    "route", [*MEMBER_ROUTES, *ORGANIZER_ROUTES, "GET /clubs/{club}/certification-types"]
)
def test_route_returns_404_for_organizer_of_another_club(client, route):
    response = send_request(client, route, ClubFactory(), OrganizerFactory())

    assert response.status_code == 404


@pytest.mark.parametrize("route", ORGANIZER_ROUTES)
def test_organizer_route_returns_403_for_all_other_roles(client, route):
    club = ClubFactory()
    user = AthleteFactory(club=club, roles=set(Role) - {Role.ORGANIZER})

    assert send_request(client, route, club, user).status_code == 403


@pytest.mark.parametrize("route", MEMBER_ROUTES)
def test_member_route_returns_403_for_guest(client, route):
    club = ClubFactory()

    assert send_request(client, route, club, GuestFactory(club=club)).status_code == 403
