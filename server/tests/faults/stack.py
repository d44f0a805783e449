"""Redis, gunicorn, Celery and an SMTP server on private loopback ports, each stoppable alone."""

import shlex
import subprocess
import sys

import psutil
import redis
import requests
from aiosmtpd.controller import Controller

from tenring.extensions import db
from tests.support.client import build_auth_headers
from tests.support.processes import (
    SERVER_DIRECTORY,
    build_server_environment,
    find_free_port,
    is_healthy,
    wait_until,
)

# The app gives up after the same time.
REQUEST_TIMEOUT_SECONDS = 15


class Service:
    def __init__(self, command, environment, log_path, is_ready):
        self._command = command
        self._environment = environment
        self._is_ready = is_ready
        self._process = None
        self.log_path = log_path

    def start_process(self):
        if self._process is None:
            with self.log_path.open("wb") as log_file:
                self._process = psutil.Popen(
                    self._command,
                    cwd=SERVER_DIRECTORY,
                    env=self._environment,
                    stdout=log_file,
                    stderr=subprocess.STDOUT,
                )
            wait_until(self._is_ready)

    def kill_process(self):
        if self._process:
            children = self._process.children()
            for process in (self._process, *children):
                process.kill()
            self._process.wait()
            self._process = None

    def kill_children(self):
        for child in self._process.children():
            child.kill()


class MailHandler:
    def __init__(self):
        self.is_refusing = False
        self.refusal_count = 0
        self.recipients = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.is_refusing:
            self.refusal_count += 1
            return "451 Try again later"
        self.recipients += envelope.rcpt_tos
        return "250 OK"


class Stack:
    """Shares the database and secret of the test application, so factories and tokens work."""

    def __init__(self, app, directory):
        self._app = app
        self.mail = MailHandler()
        self.smtp = Controller(self.mail, hostname="127.0.0.1", port=find_free_port())
        redis_port = find_free_port()
        self._redis_url = f"redis://127.0.0.1:{redis_port}/0"
        environment = self._build_environment(directory)
        self.url = environment["PUBLIC_URL"]

        redis_command = f"redis-server --bind 127.0.0.1 --port {redis_port} --dir".split()
        worker_arguments = shlex.split("-m celery -A tenring.worker worker -c 1 -l INFO --beat")
        self.redis = Service(
            [*redis_command, directory], environment, directory / "redis.log", self._is_redis_ready
        )
        self.api = Service(
            [sys.executable, "-m", "gunicorn"],
            environment,
            directory / "api.log",
            lambda: is_healthy(self.url),
        )
        self.worker = Service(
            [sys.executable, *worker_arguments, "--schedule", directory / "schedule"],
            environment,
            directory / "worker.log",
            lambda: " ready." in self.worker.log_path.read_text(),
        )
        self.services = (self.redis, self.api, self.worker)

    def post_json(self, path, body, user=None):
        return self.post_with_headers(path, body, build_auth_headers(user) if user else {})

    def post_with_headers(self, path, body, headers):
        return requests.post(
            self.url + path,
            data=self._app.json.dumps(body),
            headers={**headers, "Content-Type": "application/json"},
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    def request_reset_mail(self, user):
        db.session.commit()
        self.post_json("/auth/password-reset-requests", {"email": user.email}).raise_for_status()

    def _build_environment(self, directory):
        database_url = db.engine.url.render_as_string(hide_password=False)
        return {
            **build_server_environment(database_url, self._redis_url, directory),
            "SECRET_KEY": self._app.config["SECRET_KEY"],
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(self.smtp.port),
            "MAIL_SECURITY": "none",
            "MAIL_SENDER": "club@example.org",
        }

    def _is_redis_ready(self):
        try:
            return redis.from_url(self._redis_url).ping()
        except redis.RedisError:
            return False
