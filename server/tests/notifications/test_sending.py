from tenring.core.i18n import Locale
from tenring.notifications.models import NotificationCategory
from tenring.notifications.preferences import save_preference
from tests.notifications.factories import (
    ENGLISH_TITLE,
    EXAMPLE_KIND,
    GERMAN_TITLE,
    send_example_notification,
)
from tests.notifications.queries import list_notification_kinds, list_queued_mails
from tests.support.database import record_statements
from tests.support.factories import UserFactory


def disable_channels(user, category=NotificationCategory.CLUB):
    save_preference(user.id, category, is_push_enabled=False, is_mail_enabled=False)


def get_event_payload(socket):
    [event] = socket.get_received()
    assert event["name"] == "notification.created"
    return event["args"][0]


def count_sending_statements(app, recipient_count):
    users = UserFactory.create_batch(recipient_count)
    with app.test_request_context(), record_statements() as statements:
        send_example_notification(*users, is_time_critical=True)
    return len(statements)


def test_repeated_recipient_gets_one_inbox_entry(database):
    user = UserFactory()

    send_example_notification(user, user)

    assert list_notification_kinds(user) == [EXAMPLE_KIND]


def test_person_without_login_is_skipped(database):
    person = UserFactory(email=None)

    send_example_notification(person, is_time_critical=True)

    assert list_notification_kinds(person) == []
    assert list_queued_mails() == []


def test_event_is_in_language_of_each_recipient(client):
    users = [UserFactory(), UserFactory(locale=Locale.GERMAN)]
    sockets = [client.connect_socket(user) for user in users]

    send_example_notification(*users)

    titles = [get_event_payload(socket)["title"] for socket in sockets]
    assert titles == [ENGLISH_TITLE, GERMAN_TITLE]


def test_ordinary_notification_queues_no_mail(database):
    send_example_notification(UserFactory())

    assert list_queued_mails() == []


def test_time_critical_notification_queues_mail_in_language_of_each_recipient(database):
    english_user, german_user = UserFactory(), UserFactory(locale=Locale.GERMAN)

    send_example_notification(english_user, german_user, is_time_critical=True)

    assert {mail.address: mail.subject for mail in list_queued_mails()} == {
        english_user.email: ENGLISH_TITLE,
        german_user.email: GERMAN_TITLE,
    }


def test_disabled_push_makes_event_silent(client):
    user = UserFactory()
    disable_channels(user)
    socket = client.connect_socket(user)

    send_example_notification(user)

    assert get_event_payload(socket)["isSilent"] is True


def test_disabled_mail_leaves_only_inbox_entry(database):
    user = UserFactory()
    disable_channels(user)

    send_example_notification(user, is_time_critical=True)

    assert list_queued_mails() == []
    assert list_notification_kinds(user) == [EXAMPLE_KIND]


def test_preference_of_another_category_has_no_effect(database):
    user = UserFactory()
    disable_channels(user, NotificationCategory.ORDERS)

    send_example_notification(user, is_time_critical=True)

    assert len(list_queued_mails()) == 1


def test_statement_count_is_independent_of_recipient_count(app, database):
    assert count_sending_statements(app, 20) == count_sending_statements(app, 2)
