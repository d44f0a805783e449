from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tenring.clubs.models import MembershipStatus
from tests.messaging.api import list_event_names, list_messages, send_message
from tests.messaging.factories import (
    ClubThreadFactory,
    DirectThreadFactory,
    InviteMessageFactory,
    MessageFactory,
)
from tests.notifications.queries import list_notification_kinds
from tests.support.factories import (
    AthleteFactory,
    FollowerFactory,
    GuardianLinkFactory,
    GuestFactory,
    MinorFactory,
    OrganizerFactory,
)
from tests.training.factories import PracticeSessionFactory


def get_restriction(response):
    assert (response.status_code, response.json["code"]) == (403, "thread_restricted")
    return response.json["details"]["restriction"]


def test_message_reaches_other_participant_live(client, group_thread, coach, athlete):
    socket = client.connect_socket(athlete)

    send_message(client, group_thread, coach, body=" <b>10.9</b> 🎯 ")

    assert "thread.changed" in list_event_names(socket)
    assert list_messages(client, group_thread, athlete)[0]["body"] == "<b>10.9</b> 🎯"


def test_concurrent_messages_get_consecutive_sequences(client, group_thread, coach, athlete):
    path = f"/threads/{group_thread.id}/messages"
    requests = [(path, {"id": uuid4(), "body": "Hi"}, user) for user in [coach, athlete] * 3]

    responses = client.post_concurrently(requests)

    assert sorted(response.json["sequence"] for response in responses) == [1, 2, 3, 4, 5, 6]


def test_replay_stores_one_message(client, group_thread, athlete):
    message_id = send_message(client, group_thread, athlete).json["id"]

    response = send_message(client, group_thread, athlete, id=message_id)

    assert response.status_code == 200
    assert len(list_messages(client, group_thread, athlete)) == 1


def test_id_of_another_sender_returns_409(client, group_thread, athlete):
    assert send_message(client, group_thread, athlete, id=MessageFactory().id).status_code == 409


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"body": " "}, "body"),
        ({"body": "x" * 4001}, "body"),
        ({"tournamentId": uuid4(), "practiceSessionId": uuid4()}, "practiceSessionId"),
    ],
)
def test_invalid_content_names_its_field(client, group_thread, coach, values, expected_field):
    response = send_message(client, group_thread, coach, **values)

    assert list(response.json["details"]["fields"]) == [expected_field]


def test_new_message_does_not_shift_older_pages(client, group_thread, athlete):
    MessageFactory.create_batch(3, thread=group_thread)
    path = f"/threads/{group_thread.id}/messages?limit=2"
    cursor = client.get(path, user=athlete).json["nextCursor"]
    MessageFactory(thread=group_thread)

    page = client.get(f"{path}&cursor={cursor}", user=athlete).json

    assert [message["sequence"] for message in page["items"]] == [1]


def test_history_has_constant_statement_count(client, group_thread, athlete):
    InviteMessageFactory(thread=group_thread)
    path = f"/threads/{group_thread.id}/messages"
    expected_count = client.count_statements(path, athlete)

    for session in PracticeSessionFactory.create_batch(3):
        InviteMessageFactory(thread=group_thread)
        MessageFactory(thread=group_thread, practice_session=session)

    assert client.count_statements(path, athlete) == expected_count


def test_only_organizers_write_announcements(client, club, coach):
    response = send_message(client, ClubThreadFactory(club=club), coach)

    assert get_restriction(response) == "organizers_only"


def test_follower_cannot_write(client, club, coach):
    follower = FollowerFactory(club=club)
    thread = DirectThreadFactory(club=club, users=[coach, follower])

    assert get_restriction(send_message(client, thread, follower)) == "read_only_follower"


def test_guardian_writes_in_thread_of_child_without_login(client, club, coach):
    link = GuardianLinkFactory(club=club, athlete__email=None)
    thread = DirectThreadFactory(club=club, users=[coach, link.athlete])

    assert send_message(client, thread, link.follower).status_code == 201


def test_minor_without_guardian_and_adult_cannot_write_to_each_other(client, club, coach):
    users = [coach, MinorFactory(club=club)]
    thread = DirectThreadFactory(club=club, users=users)

    restrictions = [get_restriction(send_message(client, thread, user)) for user in users]

    assert restrictions == ["guardian_required", "guardian_required"]


def test_suspended_guardian_does_not_count(client, club, coach):
    link = GuardianLinkFactory(club=club, follower__status=MembershipStatus.SUSPENDED)
    thread = DirectThreadFactory(club=club, users=[coach, link.athlete])

    assert get_restriction(send_message(client, thread, coach)) == "guardian_required"


@pytest.mark.parametrize(
    ("recipient_factory", "values"), [(AthleteFactory, {"email": None}), (GuestFactory, {})]
)
def test_recipient_who_cannot_read_is_unreachable(client, club, coach, recipient_factory, values):
    thread = DirectThreadFactory(club=club, users=[coach, recipient_factory(club=club, **values)])

    assert get_restriction(send_message(client, thread, coach)) == "recipient_unreachable"


def test_sender_deletes_message_for_everyone(client, group_thread, coach, athlete):
    message = InviteMessageFactory(thread=group_thread, sender=coach)
    socket = client.connect_socket(athlete)

    client.delete(f"/messages/{message.id}", user=coach)

    [result] = list_messages(client, group_thread, athlete)
    assert (result["isDeleted"], result["body"], result["invitation"]) == (True, "", None)
    assert list_event_names(socket) == ["thread.changed"]


def test_other_participant_cannot_delete_message(client, group_thread, coach, athlete):
    message = MessageFactory(thread=group_thread, sender=athlete)

    assert client.delete(f"/messages/{message.id}", user=coach).status_code == 403


@pytest.mark.usefixtures("group_thread")
def test_coach_links_practice_in_direct_thread_with_athlete(client, club, coach, athlete):
    session = PracticeSessionFactory(user=athlete, series_tenths=(1001, 1020))
    thread = DirectThreadFactory(club=club, users=[coach, athlete])

    response = send_message(client, thread, coach, practiceSessionId=session.id)

    assert (response.json["kind"], response.json["practiceSession"]["total"]) == ("practice", 202.1)


def test_only_athlete_shares_own_practice_with_group(client, group_thread, coach, athlete):
    session = PracticeSessionFactory(user=athlete)

    responses = [
        send_message(client, group_thread, user, practiceSessionId=session.id)
        for user in (athlete, coach)
    ]

    assert [response.status_code for response in responses] == [201, 403]


def test_unrelated_coach_cannot_link_practice(client, club, coach, athlete):
    session = PracticeSessionFactory(user=athlete)
    thread = DirectThreadFactory(club=club, users=[coach, athlete])

    assert send_message(client, thread, coach, practiceSessionId=session.id).status_code == 403


@pytest.mark.parametrize(
    ("idle_minutes", "expected_kinds"), [(59, []), (61, ["messaging.group_message"])]
)
def test_sender_notifies_again_after_idle_hour(
    client, group_thread, coach, athlete, idle_minutes, expected_kinds
):
    sent_at = datetime.now(UTC) - timedelta(minutes=idle_minutes)
    MessageFactory(thread=group_thread, sender=coach, created_at=sent_at)

    send_message(client, group_thread, coach)

    assert list_notification_kinds(athlete) == expected_kinds


def test_every_announcement_notifies_everyone_but_sender(client, club, athlete):
    thread, organizer = ClubThreadFactory(club=club), OrganizerFactory(club=club)

    send_message(client, thread, organizer)
    send_message(client, thread, organizer)

    assert list_notification_kinds(athlete) == ["messaging.announcement"] * 2
    assert list_notification_kinds(organizer) == []


def test_muted_thread_updates_without_notification(client, group_thread, coach, athlete):
    client.put(f"/threads/{group_thread.id}/mute", json={"isMuted": True}, user=athlete)
    socket = client.connect_socket(athlete)

    send_message(client, group_thread, coach)

    assert list_event_names(socket) == ["thread.changed"]


def test_thread_event_distinguishes_new_message_from_deletion(client, group_thread, coach):
    socket = client.connect_socket(coach)

    message_id = send_message(client, group_thread, coach).json["id"]
    client.delete(f"/messages/{message_id}", user=coach)

    assert [event["args"][0]["isNewMessage"] for event in socket.get_received()] == [True, False]
