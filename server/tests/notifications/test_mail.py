import email
import email.policy
import os
import shlex
import ssl
import subprocess
from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import pytest
from aiosmtpd.controller import Controller
from sqlalchemy import select

from tenring.core.i18n import Locale
from tenring.notifications.models import OutboxMail
from tenring.notifications.tasks import MAIL_BATCH_SIZE, deliver_mail, purge_notifications
from tests.notifications.factories import GERMAN_TITLE, queue_example_mail
from tests.notifications.queries import list_queued_mails
from tests.support.processes import find_free_port


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.refused_addresses = set()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.refused_addresses.intersection(envelope.rcpt_tos):
            return "451 Try again later"
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for loopback, with its key beside it."""
    directory = tmp_path_factory.mktemp("tls")
    command = (
        "openssl req -x509 -newkey ed25519 -nodes -keyout server.key -out server.crt "
        "-subj /CN=test -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(shlex.split(command), cwd=directory, check=True, capture_output=True)
    return directory / "server.crt"


@pytest.fixture
def smtp_server(app, database, monkeypatch, certificate_path):
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(certificate_path, certificate_path.with_suffix(".key"))
    controller = Controller(
        RecordingHandler(), hostname="127.0.0.1", port=find_free_port(), tls_context=tls_context
    )
    monkeypatch.setitem(app.config, "MAIL_SERVER", controller.hostname)
    mail_state = app.extensions["mail"]
    monkeypatch.setattr(mail_state, "server", controller.hostname)
    monkeypatch.setattr(mail_state, "port", controller.port)
    monkeypatch.setattr(mail_state, "default_sender", "no-reply@example.org")
    monkeypatch.setattr(mail_state, "suppress", False)
    controller.start()
    yield controller.handler
    controller.stop()


def get_content(message, subtype):
    return message.get_body([subtype]).get_content()


def test_mail_arrives_in_language_of_recipient(smtp_server):
    queue_example_mail(locale=Locale.GERMAN)

    deliver_mail()

    [message] = smtp_server.messages
    assert message["Subject"] == GERMAN_TITLE
    assert "Passwort zu wählen" in get_content(message, "plain")


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_mail_links_to_page_that_opens_app(smtp_server, subtype):
    queue_example_mail()

    deliver_mail()

    [message] = smtp_server.messages
    assert "http://localhost/open/reset-password/secret" in get_content(message, subtype)


def test_user_text_is_escaped_in_html(smtp_server):
    queue_example_mail(name="<b>{Elena}</b>")

    deliver_mail()

    assert "&lt;b&gt;{Elena}&lt;/b&gt;" in get_content(smtp_server.messages[0], "html")


def test_long_non_ascii_subject_and_body_are_delivered(smtp_server, database):
    queue_example_mail()
    [mail] = list_queued_mails()
    mail.subject = " ".join(["Frühjahrspokal"] * 12)
    mail.body = " ".join(["Schießanlage"] * 200)
    database.commit()

    deliver_mail()

    [message] = smtp_server.messages
    assert message["Subject"] == mail.subject
    assert get_content(message, "plain").count("Schießanlage") == 200


@pytest.mark.parametrize(("is_trusted", "expected_count"), [(True, 1), (False, 0)])
def test_starttls_requires_trusted_certificate(
    app, smtp_server, certificate_path, monkeypatch, is_trusted, expected_count
):
    monkeypatch.setattr(app.extensions["mail"], "use_tls", True)
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path) if is_trusted else os.devnull)
    queue_example_mail()

    deliver_mail()

    assert len(smtp_server.messages) == expected_count


def test_delivered_mail_leaves_no_row(smtp_server):
    queue_example_mail()

    deliver_mail()

    assert list_queued_mails() == []


def test_refused_mail_does_not_block_others(smtp_server):
    smtp_server.refused_addresses.add("first@example.org")
    queue_example_mail("first@example.org")
    queue_example_mail("second@example.org")

    deliver_mail()

    assert [message["To"] for message in smtp_server.messages] == ["second@example.org"]


def test_mail_is_delivered_after_outage(smtp_server, time_machine):
    smtp_server.refused_addresses.add("elena@example.org")
    queue_example_mail()
    deliver_mail()
    smtp_server.refused_addresses.clear()
    time_machine.move_to(timedelta(minutes=2))

    deliver_mail()

    assert len(smtp_server.messages) == 1


@pytest.mark.parametrize(("attempt_count", "expected_minutes"), [(0, 1), (3, 8), (50, 64)])
def test_retry_delay_doubles_up_to_limit(
    smtp_server, database, time_machine, attempt_count, expected_minutes
):
    now = datetime(2027, 3, 1, 12, tzinfo=UTC)
    time_machine.move_to(now, tick=False)
    smtp_server.refused_addresses.add("elena@example.org")
    queue_example_mail()
    list_queued_mails()[0].attempt_count = attempt_count
    database.commit()

    deliver_mail()

    next_attempt_at = database.scalar(select(OutboxMail.next_attempt_at))
    assert next_attempt_at == now + timedelta(minutes=expected_minutes)


def test_mail_locked_by_another_worker_is_skipped(smtp_server, database):
    queue_example_mail()
    database.execute(select(OutboxMail).with_for_update())

    deliver_mail()

    assert smtp_server.messages == []


def test_full_batch_dispatches_next_one(smtp_server, monkeypatch):
    for _ in range(MAIL_BATCH_SIZE + 1):
        queue_example_mail()
    apply_async = Mock()
    monkeypatch.setattr(deliver_mail, "apply_async", apply_async)

    deliver_mail()

    assert len(smtp_server.messages) == MAIL_BATCH_SIZE
    apply_async.assert_called_once()


def test_mail_stays_queued_without_mail_server(database):
    queue_example_mail()

    deliver_mail()

    assert len(list_queued_mails()) == 1


def test_purge_deletes_undelivered_mail_after_three_days(database, time_machine):
    queue_example_mail("old@example.org")
    time_machine.move_to(timedelta(days=3, minutes=1))
    queue_example_mail("new@example.org")

    purge_notifications()

    assert [mail.address for mail in list_queued_mails()] == ["new@example.org"]
