"""Sends the outbox over SMTP, at least once per mail."""

import textwrap
from datetime import UTC, datetime, timedelta

from flask import current_app, render_template
from sqlalchemy import delete, select

from tenring.core.links import build_app_link
from tenring.extensions import db
from tenring.notifications.models import OutboxMail
from tenring.notifications.smtp import VerifiedConnection

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY_DOUBLINGS = 6
MAIL_LIFETIME = timedelta(days=3)
BODY_LINE_LENGTH = 78


def is_mail_configured() -> bool:
    return bool(current_app.config["MAIL_SERVER"])


def claim_due_mail() -> OutboxMail | None:
    """Schedule the retry before the attempt, so that a killed worker loses no mail."""
    now = datetime.now(UTC)
    outbox_mail = db.session.scalar(
        select(OutboxMail)
        .where(OutboxMail.next_attempt_at <= now)
        .order_by(OutboxMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if outbox_mail:
        doubling_count = min(outbox_mail.attempt_count, MAX_RETRY_DELAY_DOUBLINGS)
        outbox_mail.next_attempt_at = now + FIRST_RETRY_DELAY * 2**doubling_count
        outbox_mail.attempt_count += 1
    return outbox_mail


def send_mail(outbox_mail: OutboxMail) -> None:
    url = build_app_link(outbox_mail.link)
    # SMTP limits a line to 998 bytes, and Flask-Mail applies no transfer encoding.
    body = textwrap.fill(outbox_mail.body, BODY_LINE_LENGTH, break_on_hyphens=False)
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send_message(
            subject=outbox_mail.subject,
            recipients=[outbox_mail.address],
            body=f"{body}\n\n{url}\n",
            html=render_template("mail.html", mail=outbox_mail, body=body, url=url),
        )
    db.session.execute(delete(OutboxMail).where(OutboxMail.id == outbox_mail.id))


def delete_expired_mail() -> None:
    cutoff = datetime.now(UTC) - MAIL_LIFETIME
    db.session.execute(delete(OutboxMail).where(OutboxMail.created_at < cutoff))
