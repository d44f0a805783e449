import json

from tenring.messaging.content_reports import count_open_reports
from tenring.messaging.personal_data import delete_personal_data, export_personal_data
from tests.messaging.api import list_messages
from tests.messaging.factories import (
    ContentReportFactory,
    InviteMessageFactory,
    MessageFactory,
    UserBlockFactory,
)


def create_activity(client, thread, athlete):
    invitation = InviteMessageFactory(thread=thread, sender__name="Daniel Weber")
    client.put(f"/messages/{invitation.id}/answer", json={"answer": "declined"}, user=athlete)
    MessageFactory(thread=thread, sender=athlete, body="Not this time.")
    UserBlockFactory(blocker_id=athlete.id, blocked_id=invitation.sender_id)
    ContentReportFactory(message=invitation, reporter=athlete, note="Unwanted")


def test_export_contains_own_activity(client, group_thread, athlete):
    create_activity(client, group_thread, athlete)

    data = json.loads(json.dumps(export_personal_data(athlete.id)))

    assert [message["body"] for message in data["messages"]] == ["Not this time."]
    assert data["invitationAnswers"] == [{"tournament": "Winter Open", "answer": "declined"}]
    assert data["blockedPeople"] == ["Daniel Weber"]
    assert data["contentReports"] == [{"reason": "spam", "note": "Unwanted"}]


def test_deletion_leaves_only_reason_of_filed_report(client, group_thread, athlete):
    create_activity(client, group_thread, athlete)

    delete_personal_data(athlete.id)

    assert export_personal_data(athlete.id) == {
        "messages": [],
        "invitationAnswers": [],
        "blockedPeople": [],
        "contentReports": [{"reason": "spam", "note": ""}],
    }


def test_deletion_erases_text_and_its_reported_copy(client, club, group_thread, coach, athlete):
    ContentReportFactory(message=MessageFactory(thread=group_thread, sender=athlete))
    MessageFactory(thread=group_thread, sender=coach, body="Stays")

    delete_personal_data(athlete.id)

    bodies = [message["body"] for message in list_messages(client, group_thread, coach)]
    assert bodies == ["Stays", ""]
    assert count_open_reports(club.id) == 0
