"""Adds mail to the outbox in the current transaction.

`kind` names the catalog entries `<kind>.title` (the subject) and `<kind>.body`, which `parameters`
fill. `link` is the deep link path that the mail's button opens, such as `reset-password/<token>`.
"""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import UTC, datetime

from tenring.core.events import queue_task
from tenring.core.i18n import Locale, translate_text
from tenring.core.queries import bulk_insert_rows
from tenring.notifications.models import OutboxMail
from tenring.notifications.tasks import deliver_mail


@dataclass(frozen=True)
class PersonalMail:
    address: str
    locale: Locale
    kind: str
    link: str
    parameters: Mapping[str, object]


def queue_mail(address: str, locale: Locale, kind: str, *, link: str, **parameters: object) -> None:
    queue_personal_mails([PersonalMail(address, locale, kind, link, parameters)])


def queue_personal_mails(mails: Iterable[PersonalMail]) -> None:
    _insert_mails(
        [
            _render_mail(mail.locale, mail.kind, mail.link, mail.parameters)
            | {"address": mail.address}
            for mail in mails
        ]
    )


def queue_bulk_mail(
    addresses: Iterable[str], locale: Locale, kind: str, *, link: str, **parameters: object
) -> None:
    """Render one mail and queue a separate copy for each of `addresses`."""
    values = _render_mail(locale, kind, link, parameters)
    _insert_mails([values | {"address": address} for address in addresses])


def _render_mail(
    locale: Locale, kind: str, link: str, parameters: Mapping[str, object]
) -> dict[str, object]:
    return {
        "locale": locale,
        "kind": kind,
        # A parameter can contain a line break, which a mail header cannot.
        "subject": " ".join(translate_text(f"{kind}.title", locale, **parameters).split()),
        "body": translate_text(f"{kind}.body", locale, **parameters),
        "link": link,
    }


def _insert_mails(rows: list[dict[str, object]]) -> None:
    if rows:
        now = datetime.now(UTC)
        bulk_insert_rows(OutboxMail, [row | {"next_attempt_at": now} for row in rows])
        queue_task(deliver_mail)
