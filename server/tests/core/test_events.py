from tenring.core.events import commit_and_publish, queue_user_event
from tests.support.factories import UserFactory


def test_event_is_not_sent_before_commit(client):
    user = UserFactory()
    socket = client.connect_socket(user)

    queue_user_event("example.created", {}, [user.id])

    assert socket.get_received() == []


def test_user_event_reaches_only_its_recipient(client):
    recipient = UserFactory()
    recipient_socket = client.connect_socket(recipient)
    other_socket = client.connect_socket(UserFactory())

    queue_user_event("example.created", {}, [recipient.id])
    commit_and_publish()

    assert [event["name"] for event in recipient_socket.get_received()] == ["example.created"]
    assert other_socket.get_received() == []


def test_event_without_recipients_is_not_broadcast(client):
    socket = client.connect_socket(UserFactory())

    queue_user_event("example.created", {}, [])
    commit_and_publish()

    assert socket.get_received() == []
