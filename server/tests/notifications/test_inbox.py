from datetime import timedelta

from tenring.notifications.tasks import purge_notifications
from tests.notifications.factories import GERMAN_TITLE, send_example_notification
from tests.notifications.queries import list_notifications
from tests.support.factories import UserFactory


def get_unread_count(client, user):
    return client.get("/notifications/summary", user=user).json["unreadCount"]


def test_inbox_pages_newest_first(client):
    user = UserFactory()
    for link in ("first", "second", "third"):
        send_example_notification(user, link=link)

    first_page = client.get("/notifications?limit=2", user=user).json
    second_page = client.get(f"/notifications?cursor={first_page['nextCursor']}", user=user).json

    assert [item["link"] for item in first_page["items"]] == ["third", "second"]
    assert [item["link"] for item in second_page["items"]] == ["first"]


def test_inbox_omits_notifications_of_other_users(client):
    send_example_notification(UserFactory())

    assert client.get("/notifications", user=UserFactory()).json["items"] == []


def test_inbox_follows_current_language(client):
    user = UserFactory()
    send_example_notification(user)

    client.patch("/users/me", json={"locale": "de"}, user=user)

    assert client.get("/notifications", user=user).json["items"][0]["title"] == GERMAN_TITLE


def test_inbox_prefers_language_of_requesting_phone(client):
    user = UserFactory()
    send_example_notification(user)

    response = client.get("/notifications", user=user, headers={"Accept-Language": "de"})

    assert response.json["items"][0]["title"] == GERMAN_TITLE


def test_inbox_statement_count_is_independent_of_entry_count(client):
    user = UserFactory()
    send_example_notification(user)
    initial_count = client.count_statements("/notifications", user)

    send_example_notification(user)

    assert client.count_statements("/notifications", user) == initial_count


def test_marking_read_affects_only_that_entry_of_caller(client):
    user, other_user = UserFactory.create_batch(2)
    send_example_notification(user, other_user)
    send_example_notification(user, other_user)

    client.post(f"/notifications/{list_notifications(user)[0].id}/read", user=user)

    assert (get_unread_count(client, user), get_unread_count(client, other_user)) == (1, 2)


def test_marking_all_read_affects_only_caller(client):
    user, other_user = UserFactory.create_batch(2)
    send_example_notification(user, other_user)
    send_example_notification(user, other_user)

    client.post("/notifications/read", user=user)

    assert (get_unread_count(client, user), get_unread_count(client, other_user)) == (0, 2)


def test_marking_notification_of_another_user_returns_404(client):
    recipient = UserFactory()
    send_example_notification(recipient)
    [notification] = list_notifications(recipient)

    response = client.post(f"/notifications/{notification.id}/read", user=UserFactory())

    assert response.status_code == 404


def test_purge_deletes_notifications_after_90_days(database, time_machine):
    user = UserFactory()
    send_example_notification(user, link="old")
    time_machine.move_to(timedelta(days=91))
    send_example_notification(user, link="new")

    purge_notifications()

    assert [notification.link for notification in list_notifications(user)] == ["new"]


def test_every_channel_is_enabled_by_default(client):
    preferences = client.get("/notification-preferences", user=UserFactory()).json

    assert {(item["isPushEnabled"], item["isMailEnabled"]) for item in preferences} == {
        (True, True)
    }


def test_latest_saved_preference_is_listed(client):
    user = UserFactory()
    expected = {"category": "orders", "isPushEnabled": True, "isMailEnabled": False}
    client.patch("/notification-preferences", json=expected | {"isPushEnabled": False}, user=user)

    client.patch("/notification-preferences", json=expected, user=user)

    assert expected in client.get("/notification-preferences", user=user).json
