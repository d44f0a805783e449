from datetime import UTC, datetime

import pytest

from tenring.messaging.thread_views import MAX_UNREAD_COUNT
from tenring.tournaments.models import TournamentStatus
from tests.messaging.api import get_unread_count, list_threads, send_message
from tests.messaging.factories import (
    ClubThreadFactory,
    DirectThreadFactory,
    GroupThreadFactory,
    MessageFactory,
)
from tests.support.factories import AthleteFactory, GroupFactory, GuestFactory, OrganizerFactory
from tests.tournaments.factories import TournamentFactory


def open_thread(client, club, user, kind, subject):
    body = {"kind": kind, "subjectId": subject.id}
    return client.post(f"/clubs/{club.id}/threads", json=body, user=user)


def mark_read(client, thread, user, sequence):
    client.put(f"/threads/{thread.id}/read", json={"sequence": sequence}, user=user)


def list_audiences(client, club, user):
    return client.get(f"/clubs/{club.id}/message-audiences", user=user).json


def test_both_parties_opening_at_once_get_one_thread(client, club, coach, athlete):
    path = f"/clubs/{club.id}/threads"

    responses = client.post_concurrently(
        [
            (path, {"kind": "direct", "subjectId": athlete.id}, coach),
            (path, {"kind": "direct", "subjectId": coach.id}, athlete),
        ]
    )

    assert responses[0].json["id"] == responses[1].json["id"]


@pytest.mark.parametrize(
    ("kind", "subject_factory"),
    [("direct", AthleteFactory), ("group", GroupFactory), ("tournament", TournamentFactory)],
)
def test_subject_of_another_club_returns_404(client, club, kind, subject_factory):
    response = open_thread(client, club, OrganizerFactory(club=club), kind, subject_factory())

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("kind", "subject_factory"), [("group", GroupFactory), ("tournament", TournamentFactory)]
)
def test_athlete_cannot_open_thread_of_others(client, club, athlete, kind, subject_factory):
    assert open_thread(client, club, athlete, kind, subject_factory(club=club)).status_code == 404


def test_thread_with_oneself_returns_404(client, club, athlete):
    assert open_thread(client, club, athlete, "direct", athlete).status_code == 404


def test_guest_cannot_open_thread(client, club, athlete):
    assert open_thread(client, club, GuestFactory(club=club), "direct", athlete).status_code == 403


def test_organizer_opens_every_listed_audience(client, club):
    organizer = OrganizerFactory(club=club)
    GroupFactory(club=club, members=[organizer])
    TournamentFactory(club=club)
    TournamentFactory(club=club, status=TournamentStatus.DRAFT)

    thread_ids = [
        client.post(f"/clubs/{club.id}/threads", json=audience, user=organizer).json["id"]
        for audience in list_audiences(client, club, organizer)
    ]

    threads = [client.get(f"/threads/{id_}", user=organizer).json for id_ in thread_ids]
    assert [thread["name"] for thread in threads] == [club.name, "Junior squad", "Winter Open"]


def test_audiences_of_athlete_are_own_groups(client, club, athlete):
    GroupFactory(club=club, name="Own squad", members=[athlete])
    GroupFactory(club=club, name="Other squad")
    TournamentFactory(club=club)

    assert [audience["name"] for audience in list_audiences(client, club, athlete)] == ["Own squad"]


def test_list_has_threads_with_messages_latest_first(client, club, group_thread, coach, athlete):
    DirectThreadFactory(club=club, users=[coach, athlete])
    MessageFactory(thread=group_thread, body="First")
    MessageFactory(thread=ClubThreadFactory(club=club), body="Second")
    MessageFactory(thread=group_thread, body="Third")

    threads = list_threads(client, club, athlete)

    previews = [(thread["lastMessage"]["body"], thread["unreadCount"]) for thread in threads]
    assert previews == [("Third", 2), ("Second", 1)]


def test_list_has_constant_statement_count(client, club, group_thread, coach):
    MessageFactory(thread=group_thread)
    expected_count = client.count_statements(f"/clubs/{club.id}/threads", coach)

    for other_athlete in AthleteFactory.create_batch(3, club=club):
        MessageFactory(thread=DirectThreadFactory(club=club, users=[coach, other_athlete]))
        MessageFactory(thread=GroupThreadFactory(club=club, group__coach=coach))

    assert client.count_statements(f"/clubs/{club.id}/threads", coach) == expected_count


def test_read_position_never_moves_back(client, club, group_thread, athlete):
    MessageFactory.create_batch(3, thread=group_thread)

    mark_read(client, group_thread, athlete, 2)
    mark_read(client, group_thread, athlete, 1)

    assert get_unread_count(client, club, athlete) == 1


def test_reading_thread_marks_only_its_notifications_read(
    client, club, group_thread, coach, athlete
):
    send_message(client, group_thread, coach)
    send_message(client, DirectThreadFactory(club=club, users=[coach, athlete]), coach)

    mark_read(client, group_thread, athlete, 1)

    entries = client.get("/notifications", user=athlete).json["items"]
    assert [entry["title"] for entry in entries if not entry["isRead"]] == ["New message"]


def test_future_messages_cannot_be_marked_read(client, club, group_thread, athlete):
    mark_read(client, group_thread, athlete, 1000)

    MessageFactory(thread=group_thread)

    assert get_unread_count(client, club, athlete) == 1


def test_own_message_is_not_unread(client, club, group_thread, athlete):
    send_message(client, group_thread, athlete)

    assert get_unread_count(client, club, athlete) == 0


@pytest.mark.parametrize(
    "values", [{"is_deleted": True}, {"created_at": datetime(2019, 1, 1, tzinfo=UTC)}]
)
def test_message_deleted_or_sent_before_joining_is_not_unread(client, club, athlete, values):
    MessageFactory(thread__club=club, **values)

    assert get_unread_count(client, club, athlete) == 0


def test_unread_count_of_thread_is_limited(client, club, group_thread, coach, athlete):
    MessageFactory.create_batch(MAX_UNREAD_COUNT + 1, thread=group_thread, sender=coach)

    assert get_unread_count(client, club, athlete) == MAX_UNREAD_COUNT


def test_muted_thread_keeps_own_count_but_leaves_total(client, club, group_thread, athlete):
    MessageFactory(thread=group_thread)

    client.put(f"/threads/{group_thread.id}/mute", json={"isMuted": True}, user=athlete)

    [thread] = list_threads(client, club, athlete)
    assert (thread["isMuted"], thread["unreadCount"]) == (True, 1)
    assert get_unread_count(client, club, athlete) == 0


@pytest.mark.parametrize("resource", ["threads", "unread-messages", "message-audiences"])
def test_lists_are_hidden_from_member_of_another_club(client, club, resource):
    assert client.get(f"/clubs/{club.id}/{resource}", user=AthleteFactory()).status_code == 404
