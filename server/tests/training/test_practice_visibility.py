from uuid import uuid4

import pytest

from tenring.clubs.models import MembershipStatus, Role
from tenring.clubs.permissions import find_membership
from tests.notifications.queries import list_notification_kinds
from tests.support.factories import (
    AthleteFactory,
    AthleteLinkFactory,
    CoachFactory,
    FollowerFactory,
    GroupFactory,
    GuestFactory,
    OrganizerFactory,
    SellerFactory,
)
from tests.training.factories import PracticeSessionFactory


@pytest.fixture
def session(athlete):
    return PracticeSessionFactory(user=athlete)


def get_read_statuses(client, session, viewer):
    paths = [
        f"/practice-sessions/{session.id}",
        f"/users/{session.user_id}/practice-sessions",
        f"/users/{session.user_id}/practice-trend",
    ]
    return {client.get(path, user=viewer).status_code for path in paths}


def send_feedback(client, session, author, feedback_id=None):
    body = {"id": feedback_id or uuid4(), "body": "Calm follow-through."}
    return client.post(f"/practice-sessions/{session.id}/feedback", json=body, user=author)


def test_athlete_sees_own_practice(client, session, athlete):
    assert get_read_statuses(client, session, athlete) == {200}


def test_coach_sees_practice_of_own_group(client, session, group):
    assert get_read_statuses(client, session, group.coach) == {200}


def test_approved_follower_sees_practice(client, session, club, athlete):
    link = AthleteLinkFactory(club=club, athlete=athlete)

    assert get_read_statuses(client, session, link.follower) == {200}


def test_unapproved_follower_gets_403(client, session, club, athlete):
    link = AthleteLinkFactory(club=club, athlete=athlete, approved_at=None)

    assert get_read_statuses(client, session, link.follower) == {403}


@pytest.mark.parametrize(
    "factory", [AthleteFactory, CoachFactory, FollowerFactory, OrganizerFactory, SellerFactory]
)
def test_other_member_gets_403(client, session, club, factory):
    assert get_read_statuses(client, session, factory(club=club)) == {403}


def test_guest_gets_404(client, session, club):
    assert get_read_statuses(client, session, GuestFactory(club=club)) == {404}


def test_coach_of_another_club_gets_404(client, session):
    assert get_read_statuses(client, session, CoachFactory()) == {404}


def test_coach_loses_access_with_the_role(client, session, club, group):
    find_membership(group.coach_id, club.id).roles = [Role.ATHLETE]

    assert get_read_statuses(client, session, group.coach) == {403}


def test_suspended_coach_loses_access(client, session, club, group):
    find_membership(group.coach_id, club.id).status = MembershipStatus.SUSPENDED

    assert get_read_statuses(client, session, group.coach) == {404}


def test_coach_cannot_delete_session(client, session, group):
    assert client.delete(f"/practice-sessions/{session.id}", user=group.coach).status_code == 404


def test_trend_names_coach_of_two_groups_once(client, club, athlete, group):
    GroupFactory(club=club, coach=group.coach, members=[athlete])

    response = client.get(f"/users/{athlete.id}/practice-trend", user=athlete)

    assert [coach["id"] for coach in response.json["coaches"]] == [str(group.coach_id)]


def test_feedback_notifies_athlete(client, session, athlete, group):
    send_feedback(client, session, group.coach)

    assert list_notification_kinds(athlete) == ["training.feedback"]


def test_replayed_feedback_is_shown_once(client, session, athlete, group):
    feedback_id = send_feedback(client, session, group.coach).json["id"]
    send_feedback(client, session, group.coach, feedback_id)

    response = client.get(f"/practice-sessions/{session.id}", user=athlete)

    assert [entry["body"] for entry in response.json["feedback"]] == ["Calm follow-through."]


def test_follower_cannot_write_feedback(client, session, club, athlete):
    link = AthleteLinkFactory(club=club, athlete=athlete)

    assert send_feedback(client, session, link.follower).status_code == 403
