from datetime import UTC, datetime

import pytest

from tenring.clubs.models import MembershipStatus
from tests.support.factories import AthleteFactory, ClubFactory, GuardianLinkFactory, UserFactory


def join_club(client, user, invite_code, **body):
    return client.post("/memberships", json={"inviteCode": invite_code, **body}, user=user)


def test_join_club_ignores_case_and_spaces(client):
    ClubFactory(invite_code="K7M2PQ9X")

    response = join_club(client, UserFactory(), " k7m2 pq9x ")

    assert response.status_code == 201
    assert response.json["roles"] == ["athlete"]


def test_join_club_gives_follower_role_on_request(client):
    response = join_club(client, UserFactory(), ClubFactory().invite_code, role="follower")

    assert response.json["roles"] == ["follower"]


@pytest.mark.parametrize("role", ["organizer", "coach", "seller"])
def test_join_club_rejects_privileged_role(client, role):
    response = join_club(client, UserFactory(), ClubFactory().invite_code, role=role)

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [(MembershipStatus.GUEST, "active"), (MembershipStatus.SUSPENDED, "suspended")],
)
def test_join_club_admits_guest_but_keeps_suspension(client, status, expected_status):
    club = ClubFactory()

    response = join_club(client, AthleteFactory(club=club, status=status), club.invite_code)

    assert response.json["status"] == expected_status


def test_join_club_rejects_code_of_archived_club(client):
    club = ClubFactory(archived_at=datetime.now(UTC))

    response = join_club(client, UserFactory(), club.invite_code)

    assert response.json["code"] == "invalid_invite_code"


def test_concurrent_joins_create_one_membership(client):
    request = ("/memberships", {"inviteCode": ClubFactory().invite_code}, UserFactory())

    responses = client.post_concurrently([request] * 4)

    assert len({response.json["id"] for response in responses}) == 1


def test_join_club_returns_429_after_ten_wrong_codes(client):
    user = UserFactory()
    for _ in range(10):
        join_club(client, user, "WRONG")

    response = join_club(client, user, ClubFactory().invite_code)

    assert response.status_code == 429


def test_successful_joins_do_not_count_towards_rate_limit(client):
    user, club = UserFactory(), ClubFactory()

    responses = [join_club(client, user, club.invite_code) for _ in range(12)]

    assert {response.status_code for response in responses} == {201}


def test_wrong_codes_do_not_block_another_user_at_same_address(client):
    user = UserFactory()
    for _ in range(11):
        join_club(client, user, "WRONG")

    response = join_club(client, UserFactory(), ClubFactory().invite_code)

    assert response.status_code == 201


def test_list_own_memberships_lists_children_under_their_club(client):
    link = GuardianLinkFactory()
    join_club(client, link.follower, ClubFactory().invite_code)

    response = client.get("/memberships", user=link.follower)

    assert [len(item["dependents"]) for item in response.json] == [1, 0]
