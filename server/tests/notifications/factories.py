from tenring.core.events import commit_and_publish
from tenring.core.i18n import Locale
from tenring.notifications.mail import queue_mail
from tenring.notifications.models import NotificationCategory
from tenring.notifications.service import send_notification

# Any catalog entry with a title and a body serves; this one has a `{name}` placeholder.
EXAMPLE_KIND = "auth.password_reset"
ENGLISH_TITLE = "Reset your Tenring password"
GERMAN_TITLE = "Setze dein Tenring-Passwort zurück"


def send_example_notification(*users, **overrides):
    options = {"category": NotificationCategory.CLUB, "link": "profile", "name": "Elena"}
    send_notification([user.id for user in users], EXAMPLE_KIND, **(options | overrides))
    commit_and_publish()


def queue_example_mail(address="elena@example.org", locale=Locale.ENGLISH, name="Elena"):
    queue_mail(address, locale, EXAMPLE_KIND, link="reset-password/secret", name=name)
    commit_and_publish()
