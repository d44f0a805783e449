from datetime import date

import pytest
import time_machine
from sqlalchemy import select

from tenring.clubs.models import Membership, MembershipStatus
from tenring.extensions import db
from tenring.messaging.models import Thread
from tenring.messaging.participants import build_thread_filter, list_participant_ids
from tenring.tournaments.models import RegistrationStatus
from tests.messaging.api import list_event_names, list_threads, send_message
from tests.messaging.factories import (
    ClubThreadFactory,
    DirectThreadFactory,
    GroupThreadFactory,
    MessageFactory,
    TournamentThreadFactory,
)
from tests.support.factories import (
    AthleteFactory,
    AthleteLinkFactory,
    FollowerFactory,
    GuardianLinkFactory,
    GuestFactory,
    MinorFactory,
    OrganizerFactory,
)
from tests.tournaments.factories import RegistrationFactory


def assert_participants(thread, expected_users):
    """Check both directions: who receives the thread's messages, and who can open it."""
    reader_ids = {
        membership.user_id
        for membership in db.session.scalars(select(Membership)).all()
        if db.session.scalar(select(Thread.id).where(build_thread_filter(membership)))
    }
    expected_ids = {user.id for user in expected_users}
    assert list_participant_ids(thread) == expected_ids
    assert reader_ids == expected_ids


def test_direct_thread_of_adults_excludes_followers_and_organizers(club, coach):
    athlete = AthleteLinkFactory(club=club).athlete
    OrganizerFactory(club=club)

    thread = DirectThreadFactory(club=club, users=[coach, athlete])

    assert_participants(thread, [coach, athlete])


def test_direct_thread_of_minor_and_adult_includes_approved_guardians(club, coach):
    link = GuardianLinkFactory(club=club)
    GuardianLinkFactory(club=club, athlete=link.athlete, approved_at=None)

    thread = DirectThreadFactory(club=club, users=[coach, link.athlete])

    assert_participants(thread, [coach, link.athlete, link.follower])


def test_direct_thread_of_two_minors_excludes_guardians(club):
    minors = [GuardianLinkFactory(club=club).athlete, MinorFactory(club=club)]

    thread = DirectThreadFactory(club=club, users=minors)

    assert_participants(thread, minors)


@time_machine.travel("2027-03-01T12:00Z")
def test_18th_birthday_removes_own_guardian_and_adds_guardian_of_minor(club):
    adult = GuardianLinkFactory(club=club, athlete__date_of_birth=date(2009, 3, 1)).athlete
    link = GuardianLinkFactory(club=club, athlete__date_of_birth=date(2009, 3, 2))

    thread = DirectThreadFactory(club=club, users=[adult, link.athlete])

    assert_participants(thread, [adult, link.athlete, link.follower])


def test_group_thread_has_coach_active_roster_and_guardians(club, coach):
    link = GuardianLinkFactory(club=club)
    members = [link.athlete, AthleteFactory(club=club, status=MembershipStatus.SUSPENDED)]
    OrganizerFactory(club=club)

    thread = GroupThreadFactory(club=club, group__coach=coach, group__members=members)

    assert_participants(thread, [coach, link.athlete, link.follower])


def test_group_thread_excludes_guardian_of_suspended_child(club, coach):
    child = GuardianLinkFactory(club=club, athlete__status=MembershipStatus.SUSPENDED).athlete

    thread = GroupThreadFactory(club=club, group__coach=coach, group__members=[child])

    assert_participants(thread, [coach])


def test_club_thread_has_members_but_no_guests(club, athlete):
    follower = FollowerFactory(club=club)
    GuestFactory(club=club)
    AthleteFactory()

    thread = ClubThreadFactory(club=club)

    assert_participants(thread, [athlete, follower])


def test_tournament_thread_has_organizers_entrants_and_guardians(club):
    thread = TournamentThreadFactory(club=club)
    organizer, guest = OrganizerFactory(club=club), GuestFactory(club=club)
    link = GuardianLinkFactory(club=club)

    RegistrationFactory(tournament=thread.tournament, user=guest)
    RegistrationFactory(tournament=thread.tournament, user=link.athlete, is_waitlisted=True)
    RegistrationFactory(tournament=thread.tournament, status=RegistrationStatus.WITHDRAWN)

    assert_participants(thread, [organizer, guest, link.athlete, link.follower])


def test_member_removed_from_group_receives_nothing_further(
    client, club, group_thread, coach, athlete
):
    socket = client.connect_socket(athlete)
    group_thread.group.members.remove(athlete)

    send_message(client, group_thread, coach)

    assert list_event_names(socket) == []
    assert list_threads(client, club, athlete) == []


def test_thread_names_guardian_to_adult_and_child_to_guardian(client, club, coach):
    link = GuardianLinkFactory(club=club)
    path = f"/threads/{DirectThreadFactory(club=club, users=[coach, link.athlete]).id}"

    coach_view = client.get(path, user=coach).json
    guardian_view = client.get(path, user=link.follower).json

    assert coach_view["counterpart"]["name"] == guardian_view["child"]["name"] == link.athlete.name
    assert [guardian["name"] for guardian in coach_view["guardians"]] == [link.follower.name]
    assert guardian_view["counterpart"]["name"] == coach.name


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/threads/{thread_id}"),
        ("GET", "/threads/{thread_id}/messages"),
        ("POST", "/threads/{thread_id}/messages"),
        ("PUT", "/threads/{thread_id}/read"),
        ("PUT", "/threads/{thread_id}/mute"),
        ("DELETE", "/messages/{message_id}"),
        ("PUT", "/messages/{message_id}/answer"),
        ("GET", "/messages/{message_id}/invitees"),
    ],
)
def test_thread_is_hidden_from_non_participants(client, club, group_thread, method, path):
    message = MessageFactory(thread=group_thread)
    url = path.format(thread_id=group_thread.id, message_id=message.id)
    body = {"id": message.id, "body": "Hi", "sequence": 1, "isMuted": True, "answer": "declined"}
    users = [OrganizerFactory(club=club), GuestFactory(club=club), OrganizerFactory()]

    responses = [client.open(url, method=method, json=body, user=user) for user in users]

    assert [response.status_code for response in responses] == [404, 404, 404]
