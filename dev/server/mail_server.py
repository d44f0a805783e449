"""A local SMTP server that keeps mail in memory and shows it at `/` and `/messages`.

Usage: python -m mail_server SMTP_PORT INBOX_PORT PREVIEW_URL
"""

import email
import email.policy
import logging
import sys
from collections import deque
from contextlib import suppress

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask, render_template
from werkzeug.serving import make_server

HOST = "127.0.0.1"
MAX_MESSAGE_COUNT = 500

app = Flask(__name__)
messages: deque[dict[str, str]] = deque(maxlen=MAX_MESSAGE_COUNT)


class InboxHandler:
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        text = message.get_body(["plain"]).get_content().strip()
        messages.appendleft(
            {
                "to": message["To"],
                "date": message["Date"],
                "subject": message["Subject"],
                "text": text,
                # Every mail ends with `<PUBLIC_URL>/open/<deep link path>`.
                "appPath": text.rpartition("/open/")[2],
            }
        )
        return "250 OK"


@app.get("/")
def show_inbox() -> str:
    return render_template("inbox.html", messages=list(messages))


@app.get("/messages")
def list_messages() -> list[dict[str, str]]:
    return list(messages)


def main() -> None:
    smtp_port, inbox_port, app.config["PREVIEW_URL"] = sys.argv[1:]
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    Controller(InboxHandler(), hostname=HOST, port=int(smtp_port), ready_timeout=60).start()
    with suppress(KeyboardInterrupt):
        make_server(HOST, int(inbox_port), app, threaded=True).serve_forever()


if __name__ == "__main__":
    main()
