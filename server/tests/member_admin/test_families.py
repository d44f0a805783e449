from datetime import date

import pytest

from tenring.clubs.guardians import list_guardian_ids
from tests.member_admin.factories import get_membership_path
from tests.notifications.queries import list_notification_kinds
from tests.support.factories import (
    AthleteFactory,
    AthleteLinkFactory,
    ClubFactory,
    FollowerFactory,
    GuardianLinkFactory,
    MinorFactory,
    OrganizerFactory,
)


def request_link(client, club, athlete, follower=None, **body):
    return client.post(
        f"/clubs/{club.id}/athlete-links",
        json={"athleteId": athlete.id, **body},
        user=follower or FollowerFactory(club=club),
    )


def add_child(client, club, guardian, **values):
    body = {"name": "Ida Müller", "dateOfBirth": "2020-06-01", **values}
    return client.post(f"/clubs/{club.id}/children", json=body, user=guardian)


def approve_link(client, link, user):
    return client.post(f"/athlete-links/{link.id}/approve", user=user)


@pytest.mark.parametrize(
    ("factory", "values", "is_guardian", "expected_approvals"),
    [
        (AthleteFactory, {}, False, ["athlete"]),
        (MinorFactory, {}, False, ["guardian"]),
        (MinorFactory, {}, True, ["organizer", "athlete"]),
        (MinorFactory, {"email": None}, True, ["organizer"]),
    ],
)
def test_request_lists_missing_approvals(client, factory, values, is_guardian, expected_approvals):
    club = ClubFactory()

    response = request_link(client, club, factory(club=club, **values), isGuardian=is_guardian)

    assert response.json["missingApprovals"] == expected_approvals


def test_second_guardian_needs_only_first_guardian(client):
    link = GuardianLinkFactory()

    response = request_link(client, link.club, link.athlete, isGuardian=True)

    assert response.json["missingApprovals"] == ["guardian"]


def test_repeated_request_notifies_approver_once(client):
    club = ClubFactory()
    athlete, follower = AthleteFactory(club=club), FollowerFactory(club=club)

    request_link(client, club, athlete, follower)
    request_link(client, club, athlete, follower)

    assert list_notification_kinds(athlete) == ["member_admin.follower_requested"]


def test_follower_needs_new_approval_to_become_guardian(client):
    club = ClubFactory()
    link = AthleteLinkFactory(club=club, athlete=MinorFactory(club=club))

    request_link(client, club, link.athlete, link.follower, isGuardian=True)

    assert list_guardian_ids(club.id, [link.athlete_id]) == set()


@pytest.mark.parametrize(
    ("follower_factory", "athlete_factory", "expected_code"),
    [
        (FollowerFactory, AthleteFactory, "athlete_not_minor"),
        (MinorFactory, MinorFactory, "guardian_not_adult"),
    ],
)
def test_guardian_request_checks_both_ages(
    client, follower_factory, athlete_factory, expected_code
):
    club = ClubFactory()

    response = request_link(
        client, club, athlete_factory(club=club), follower_factory(club=club), isGuardian=True
    )

    assert response.json["code"] == expected_code


def test_request_returns_404_for_athlete_of_another_club(client):
    assert request_link(client, ClubFactory(), AthleteFactory()).status_code == 404


def test_adult_approves_own_follower(client):
    link = AthleteLinkFactory(approved_at=None)

    response = approve_link(client, link, link.athlete)

    assert response.json["missingApprovals"] == []
    assert list_notification_kinds(link.follower) == ["member_admin.follower_approved"]


@pytest.mark.parametrize("actor", ["organizer", "follower"])
def test_nobody_else_approves_follower_of_adult(client, actor):
    link = AthleteLinkFactory(approved_at=None)
    users = {"organizer": OrganizerFactory(club=link.club), "follower": link.follower}

    assert approve_link(client, link, users[actor]).status_code == 403


@pytest.mark.parametrize(
    ("actor", "expected_status_code"), [("guardian", 200), ("minor", 403), ("organizer", 403)]
)
def test_only_guardian_approves_follower_of_minor(client, actor, expected_status_code):
    guardianship = GuardianLinkFactory()
    club, minor = guardianship.club, guardianship.athlete
    link = AthleteLinkFactory(club=club, athlete=minor, approved_at=None)
    users = {
        "guardian": guardianship.follower,
        "minor": minor,
        "organizer": OrganizerFactory(club=club),
    }

    assert approve_link(client, link, users[actor]).status_code == expected_status_code


def test_organizer_alone_cannot_approve_first_guardian_of_minor_with_login(client):
    link = GuardianLinkFactory(approved_at=None)

    response = approve_link(client, link, OrganizerFactory(club=link.club))

    assert (response.json["missingApprovals"], link.approved_at) == (["athlete"], None)


def test_concurrent_approvals_of_organizer_and_minor_complete_link(client):
    link = GuardianLinkFactory(approved_at=None)
    approvers = [OrganizerFactory(club=link.club), link.athlete]

    client.post_concurrently(
        [(f"/athlete-links/{link.id}/approve", None, user) for user in approvers]
    )

    assert list_guardian_ids(link.club_id, [link.athlete_id]) == {link.follower_id}


def test_repeated_approval_succeeds(client):
    link = AthleteLinkFactory(approved_at=None)
    approve_link(client, link, link.athlete)

    assert approve_link(client, link, link.athlete).status_code == 200


def test_added_child_becomes_dependent_after_organizer_approval(client):
    club = ClubFactory()
    guardian = FollowerFactory(club=club)
    link_id = add_child(client, club, guardian).json["id"]

    client.post(f"/athlete-links/{link_id}/approve", user=OrganizerFactory(club=club))

    [item] = client.get("/memberships", user=guardian).json
    assert [child["name"] for child in item["dependents"]] == ["Ida Müller"]


def test_add_child_requests_link_to_imported_child(client):
    club = ClubFactory()
    child = AthleteFactory(club=club, name="IDA MULLER", date_of_birth=date(2020, 6, 1), email=None)

    response = add_child(client, club, FollowerFactory(club=club))

    assert response.json["athlete"]["id"] == str(child.id)
    assert response.json["missingApprovals"] == ["organizer"]


def test_add_child_rejects_adult(client):
    club = ClubFactory()

    response = add_child(client, club, FollowerFactory(club=club), dateOfBirth="1990-01-01")

    assert response.json["code"] == "athlete_not_minor"


def test_organizer_assigns_guardian_to_child_without_login(client):
    club = ClubFactory()
    child, parent = MinorFactory(club=club, email=None), AthleteFactory(club=club)

    client.post(
        f"{get_membership_path(club, child)}/guardians",
        json={"guardianId": parent.id},
        user=OrganizerFactory(club=club),
    )

    assert list_guardian_ids(club.id, [child.id]) == {parent.id}


@pytest.mark.parametrize(
    ("actor", "expected_status_code"),
    [("guardian", 204), ("organizer", 204), ("minor", 403), ("other_guardian", 403)],
)
def test_removing_guardian_depends_on_relation(client, actor, expected_status_code):
    link = GuardianLinkFactory()
    users = {
        "guardian": link.follower,
        "organizer": OrganizerFactory(club=link.club),
        "minor": link.athlete,
        "other_guardian": GuardianLinkFactory(club=link.club, athlete=link.athlete).follower,
    }

    response = client.delete(f"/athlete-links/{link.id}", user=users[actor])

    assert response.status_code == expected_status_code


def test_adult_removes_former_guardian(client):
    link = GuardianLinkFactory(athlete__date_of_birth=date(2000, 1, 1))

    assert client.delete(f"/athlete-links/{link.id}", user=link.athlete).status_code == 204


def test_organizer_lists_only_requests_that_await_an_organizer(client):
    link = GuardianLinkFactory(approved_at=None)
    AthleteLinkFactory(club=link.club, approved_at=None)
    GuardianLinkFactory(club=link.club)

    response = client.get(
        f"/clubs/{link.club_id}/athlete-links", user=OrganizerFactory(club=link.club)
    )

    assert [item["id"] for item in response.json] == [str(link.id)]


def test_list_links_statement_count_is_independent_of_link_count(client):
    club = GuardianLinkFactory(approved_at=None).club
    path, organizer = f"/clubs/{club.id}/athlete-links", OrganizerFactory(club=club)
    initial_count = client.count_statements(path, organizer)

    GuardianLinkFactory.create_batch(4, club=club, approved_at=None)

    assert client.count_statements(path, organizer) == initial_count
