from uuid import uuid4

import pytest

from tenring.clubs.models import MembershipStatus
from tests.member_admin.factories import ManagedMembershipFactory, get_membership_path
from tests.support.factories import (
    AthleteFactory,
    AthleteLinkFactory,
    ClubFactory,
    CoachFactory,
    GroupFactory,
    GuardianLinkFactory,
    MembershipFactory,
    MinorFactory,
    OrganizerFactory,
    UserFactory,
)
from tests.tournaments.factories import RegistrationFactory


def add_person(client, club, **values):
    body = {"id": uuid4(), "name": "Ida Berg", **values}
    return client.post(f"/clubs/{club.id}/members", json=body, user=OrganizerFactory(club=club))


def rename_person(client, club, person, actor):
    return client.patch(
        f"{get_membership_path(club, person)}/person", json={"name": "New name"}, user=actor
    )


@pytest.mark.parametrize(
    ("viewer", "is_visible"),
    [
        ("self", True),
        ("guardian", True),
        ("organizer", True),
        ("own_coach", True),
        ("other_coach", False),
        ("follower", False),
        ("athlete", False),
    ],
)
def test_get_member_shows_personal_details_by_relation(client, viewer, is_visible):
    club = ClubFactory()
    minor = MinorFactory(club=club, phone="+49 30 1234")
    viewers = {
        "self": minor,
        "guardian": GuardianLinkFactory(club=club, athlete=minor).follower,
        "organizer": OrganizerFactory(club=club),
        "own_coach": GroupFactory(club=club, members=[minor]).coach,
        "other_coach": CoachFactory(club=club),
        "follower": AthleteLinkFactory(club=club, athlete=minor).follower,
        "athlete": AthleteFactory(club=club),
    }

    response = client.get(get_membership_path(club, minor), user=viewers[viewer])

    assert response.json["person"]["name"] == minor.name
    assert (minor.phone in response.text, minor.email in response.text) == (is_visible, is_visible)


def test_get_member_hides_suspended_member_from_athlete(client):
    membership = MembershipFactory(status=MembershipStatus.SUSPENDED)

    response = client.get(
        f"/memberships/{membership.id}", user=AthleteFactory(club=membership.club)
    )

    assert response.status_code == 404


def test_add_person_never_attaches_account_with_same_email(client):
    account = UserFactory()

    response = add_person(client, ClubFactory(), contactEmail=account.email)

    assert response.json["standing"]["hasLogin"] is False
    assert client.get("/memberships", user=account).json == []


def test_replayed_add_person_returns_same_person(client):
    club, membership_id = ClubFactory(), uuid4()
    first_response = add_person(client, club, id=membership_id)

    response = add_person(client, club, id=membership_id)

    assert (response.status_code, response.json) == (200, first_response.json)


def test_add_person_rejects_id_of_another_club(client):
    assert add_person(client, ClubFactory(), id=MembershipFactory().id).status_code == 409


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"dateOfBirth": "2199-01-01"}, "birth_date_in_future"),
        ({"roles": ["organizer"]}, "organizer_needs_login"),
    ],
)
def test_add_person_rejects_invalid_values(client, values, expected_code):
    assert add_person(client, ClubFactory(), **values).json["code"] == expected_code


def test_guardian_edits_child_without_login(client):
    link = GuardianLinkFactory(athlete__email=None)

    rename_person(client, link.club, link.athlete, link.follower)

    assert link.athlete.name == "New name"


def test_renaming_person_invalidates_standings(client):
    registration = RegistrationFactory(user__email=None)
    tournament = registration.tournament

    rename_person(
        client, tournament.club, registration.user, OrganizerFactory(club=tournament.club)
    )

    assert tournament.standings_version == 1


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", "person"), ("POST", "invitations")])
def test_organizer_cannot_edit_or_invite_person_with_login(client, method, suffix):
    membership = MembershipFactory()
    organizer = OrganizerFactory(club=membership.club)

    response = client.open(f"/memberships/{membership.id}/{suffix}", method=method, user=organizer)

    assert response.json["code"] == "person_not_managed"


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", "person"), ("POST", "invitations")])
def test_organizer_cannot_edit_or_invite_person_with_second_club(client, method, suffix):
    membership = MembershipFactory(user=ManagedMembershipFactory().user)
    organizer = OrganizerFactory(club=membership.club)

    response = client.open(f"/memberships/{membership.id}/{suffix}", method=method, user=organizer)

    assert response.json["code"] == "person_not_managed"


def test_member_summary_counts_members_and_pending_work(client):
    club = ClubFactory()
    ManagedMembershipFactory(club=club)
    ManagedMembershipFactory(club=club, contact_email=None)
    GuardianLinkFactory(club=club, approved_at=None)

    response = client.get(f"/clubs/{club.id}/member-summary", user=OrganizerFactory(club=club))

    assert response.json == {
        "memberCount": 5,
        "juniorCount": 1,
        "withoutLoginCount": 2,
        "invitableCount": 1,
        "guardianRequestCount": 1,
    }
