from tests.messaging.api import (
    get_unread_count,
    list_event_names,
    list_messages,
    list_threads,
    send_message,
)
from tests.messaging.factories import DirectThreadFactory, MessageFactory, UserBlockFactory
from tests.support.factories import AthleteFactory, GuardianLinkFactory


def test_repeated_block_lists_person_once(client, coach, athlete):
    client.put(f"/blocked-people/{coach.id}", user=athlete)
    client.put(f"/blocked-people/{coach.id}", user=athlete)

    people = client.get("/blocked-people", user=athlete).json

    assert [person["name"] for person in people] == [coach.name]


def test_block_needs_another_member_of_shared_club(client, athlete):
    users = [athlete, AthleteFactory()]

    responses = [client.put(f"/blocked-people/{user.id}", user=athlete) for user in users]

    assert [response.status_code for response in responses] == [404, 404]


def test_block_closes_direct_thread_both_ways(client, club, coach, athlete):
    thread = DirectThreadFactory(club=club, users=[coach, athlete])
    UserBlockFactory(blocker_id=athlete.id, blocked_id=coach.id)

    responses = [send_message(client, thread, user) for user in (coach, athlete)]

    assert [response.json["details"] for response in responses] == [{"restriction": "blocked"}] * 2


def test_block_by_guardian_closes_thread_of_child(client, club, coach):
    link = GuardianLinkFactory(club=club)
    thread = DirectThreadFactory(club=club, users=[coach, link.athlete])
    UserBlockFactory(blocker_id=link.follower_id, blocked_id=coach.id)

    assert send_message(client, thread, coach).status_code == 403


def test_unblocking_reopens_direct_thread(client, club, coach, athlete):
    thread = DirectThreadFactory(club=club, users=[coach, athlete])
    UserBlockFactory(blocker_id=athlete.id, blocked_id=coach.id)

    client.delete(f"/blocked-people/{coach.id}", user=athlete)

    assert send_message(client, thread, coach).status_code == 201


def test_group_message_of_blocked_person_is_hidden(client, club, group_thread, coach, athlete):
    UserBlockFactory(blocker_id=athlete.id, blocked_id=coach.id)
    socket = client.connect_socket(athlete)

    send_message(client, group_thread, coach)

    assert list_event_names(socket) == []
    assert list_messages(client, group_thread, athlete) == []
    assert list_threads(client, club, athlete)[0]["lastMessage"] is None
    assert get_unread_count(client, club, athlete) == 0


def test_announcement_of_blocked_person_stays_visible(client, club, athlete):
    message = MessageFactory(thread__club=club)
    UserBlockFactory(blocker_id=athlete.id, blocked_id=message.sender_id)

    assert len(list_messages(client, message.thread, athlete)) == 1
