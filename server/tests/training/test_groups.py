import pytest

from tests.support.factories import (
    AthleteFactory,
    CoachFactory,
    FollowerFactory,
    GroupFactory,
    GuestFactory,
    OrganizerFactory,
    SellerFactory,
)
from tests.training.factories import AttendanceRecordFactory


def create_group(client, club, user, **values):
    return client.post("/groups", json={"clubId": club.id, "name": "Juniors", **values}, user=user)


def list_group_ids(client, club, user):
    return [group["id"] for group in client.get(f"/clubs/{club.id}/groups", user=user).json]


def test_coach_creates_own_group(client, club, athlete):
    coach = CoachFactory(club=club)

    response = create_group(client, club, coach, memberIds=[athlete.id])

    assert response.json["coachId"] == str(coach.id)
    assert [member["id"] for member in response.json["members"]] == [str(athlete.id)]


def test_organizer_names_coach(client, club):
    coach = CoachFactory(club=club)

    response = create_group(client, club, OrganizerFactory(club=club), coachId=coach.id)

    assert response.json["coach"]["id"] == str(coach.id)


def test_named_coach_must_have_coach_role(client, club, athlete):
    response = create_group(client, club, OrganizerFactory(club=club), coachId=athlete.id)

    assert response.json["code"] == "member_lacks_role"


@pytest.mark.parametrize("factory", [AthleteFactory, FollowerFactory, GuestFactory, SellerFactory])
def test_create_group_returns_403_for_other_roles(client, club, factory):
    assert create_group(client, club, factory(club=club)).status_code == 403


@pytest.mark.parametrize("factory", [FollowerFactory, GuestFactory])
def test_only_athletes_can_be_members(client, club, factory):
    member_ids = [factory(club=club).id]

    response = create_group(client, club, CoachFactory(club=club), memberIds=member_ids)

    assert response.json["code"] == "member_lacks_role"


def test_athlete_of_another_club_cannot_be_member(client, club):
    response = create_group(client, club, CoachFactory(club=club), memberIds=[AthleteFactory().id])

    assert response.json["code"] == "member_lacks_role"


def test_update_group_replaces_members(client, club, group):
    member_id = str(AthleteFactory(club=club).id)

    response = client.patch(
        f"/groups/{group.id}", json={"memberIds": [member_id]}, user=group.coach
    )

    assert [member["id"] for member in response.json["members"]] == [member_id]


def test_coach_cannot_transfer_group(client, club, group):
    body = {"coachId": CoachFactory(club=club).id}

    assert client.patch(f"/groups/{group.id}", json=body, user=group.coach).status_code == 403


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_other_coach_cannot_change_group(client, club, group, method):
    coach = CoachFactory(club=club)

    response = client.open(f"/groups/{group.id}", method=method, json={}, user=coach)

    assert response.json["code"] == "not_coach_of_group"


def test_update_group_returns_404_for_another_club(client, group):
    assert client.patch(f"/groups/{group.id}", json={}, user=OrganizerFactory()).status_code == 404


def test_coach_lists_only_own_groups(client, club, group):
    GroupFactory(club=club)

    assert list_group_ids(client, club, group.coach) == [str(group.id)]


def test_organizer_lists_all_groups(client, club, group):
    GroupFactory(club=club, coach=None)

    assert len(list_group_ids(client, club, OrganizerFactory(club=club))) == 2


def test_group_with_attendance_can_be_deleted(client, club, athlete, group):
    coach = group.coach
    AttendanceRecordFactory(group_id=group.id, user_id=athlete.id)

    client.delete(f"/groups/{group.id}", user=coach)

    assert list_group_ids(client, club, coach) == []
