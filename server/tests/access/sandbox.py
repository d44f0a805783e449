"""Two populated clubs that are built once, against which every request is rolled back."""

from contextlib import contextmanager
from io import BytesIO
from unittest.mock import patch
from urllib.parse import urlsplit
from uuid import uuid4

import time_machine
from flask.testing import FlaskClient

from tenring.core.models import Entity
from tenring.extensions import db, limiter
from tenring.notifications.inbox import list_notifications
from tests.access.callers import Caller
from tests.access.records import NOW, create_club_records
from tests.auth.factories import PASSWORD_HASH, build_bearer_headers, start_session
from tests.notifications.factories import send_example_notification
from tests.support.factories import UploadFactory


class Sandbox:
    def __init__(self, app, connection):
        self.app = app
        self._connection = connection
        with app.app_context():
            self.values_by_caller = create_placeholder_values()
            self.foreign_values_by_caller = create_placeholder_values()
        # One savepoint is reused: `begin_nested` would leave a subtransaction open per request.
        connection.exec_driver_sql("SAVEPOINT populated")

    @contextmanager
    def roll_back_changes(self):
        limiter.reset()
        try:
            yield
        finally:
            self._connection.exec_driver_sql("ROLLBACK TO SAVEPOINT populated")

    def send_request(self, caller, method, url, **options):
        headers = build_bearer_headers(self.values_by_caller[caller]["own_access_token"])
        client = FlaskClient(self.app, self.app.response_class)
        with self.roll_back_changes():
            return client.open(url, method=method, headers=headers, buffered=True, **options)

    def send_rule(self, rule, caller, **placeholder_overrides):
        values = self.values_by_caller[caller] | placeholder_overrides
        url = rule.build_url(values)
        if rule.file_content is not None:
            form = {"file": (BytesIO(rule.file_content), "file")}
            return self.send_request(caller, rule.method, url, data=form)
        return self.send_request(caller, rule.method, url, json=rule.build_body(values))

    def find_endpoint(self, rule):
        path = urlsplit(rule.build_url(self.values_by_caller[Caller.ORGANIZER])).path
        endpoint, _ = self.app.url_map.bind("localhost").match(path, rule.method)
        return endpoint


@contextmanager
def open_sandbox(app):
    with app.app_context():
        engines = db.engines
    # A session that is bound to a connection inside a savepoint commits only to that savepoint.
    with (
        time_machine.travel(NOW, tick=False),
        engines[None].connect() as connection,
        patch.dict(engines, {None: connection}),
    ):
        connection.begin_nested()
        yield Sandbox(app, connection)


def create_placeholder_values():
    """Create a club and return, for each caller, the string that replaces each placeholder."""
    records = create_club_records()
    db.session.flush()
    shared_values = {
        name: record.id if isinstance(record, Entity) else record
        for name, record in vars(records).items()
    }
    values_by_caller = {}
    for caller in Caller:
        values = shared_values | create_own_values(getattr(records, caller.name.lower()))
        values_by_caller[caller] = {name: str(value) for name, value in values.items()}
    db.session.commit()
    return values_by_caller


def create_own_values(user):
    user.password_hash = PASSWORD_HASH
    tokens = start_session(user)
    send_example_notification(user)
    return {
        "new_id": uuid4(),
        "own_id": user.id,
        "own_email": user.email,
        "own_access_token": tokens.access_token,
        "own_refresh_token": tokens.refresh_token,
        "own_image": UploadFactory(owner_id=user.id, content_type="image/png").id,
        "own_pdf": UploadFactory(owner_id=user.id).id,
        "own_notification": list_notifications(user, user.locale, cursor=None, limit=1).items[0].id,
    }
