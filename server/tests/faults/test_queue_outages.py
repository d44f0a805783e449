from datetime import UTC, datetime
from uuid import uuid4

import pytest
import socketio
from sqlalchemy import update

from tenring.auth.passwords import hash_password
from tenring.extensions import db
from tenring.notifications.models import OutboxMail
from tests.faults.writes import build_score_write, parametrize_writes
from tests.support.client import issue_access_token
from tests.support.factories import UserFactory
from tests.support.processes import wait_until

VIEWER_COUNT = 8


@parametrize_writes
@pytest.mark.parametrize("service_name", ["redis", "worker"])
def test_write_succeeds_while_service_is_down(stack, service_name, build_write):
    write = build_write()
    getattr(stack, service_name).kill_process()

    response = write.send_request(stack)

    assert response.status_code == 201
    assert write.count_results() == 1


def test_sign_in_succeeds_while_redis_is_down(stack):
    user = UserFactory(password_hash=hash_password("a long password"))
    db.session.commit()
    stack.redis.kill_process()

    response = stack.post_json("/auth/login", {"email": user.email, "password": "a long password"})

    assert response.status_code == 200


@pytest.mark.parametrize("service_name", ["redis", "worker"])
def test_mail_queued_during_outage_is_sent_once_afterwards(stack, service_name):
    user = UserFactory()
    getattr(stack, service_name).kill_process()
    stack.request_reset_mail(user)

    getattr(stack, service_name).start_process()
    wait_until(lambda: user.email in stack.mail.recipients, timeout_seconds=120)

    assert stack.mail.recipients.count(user.email) == 1


def test_mail_that_smtp_refused_is_sent_when_its_retry_is_due(stack):
    user = UserFactory()
    stack.mail.is_refusing = True
    stack.request_reset_mail(user)
    wait_until(lambda: stack.mail.refusal_count > 0)

    stack.mail.is_refusing = False
    db.session.execute(update(OutboxMail).values(next_attempt_at=datetime.now(UTC)))
    db.session.commit()
    wait_until(lambda: user.email in stack.mail.recipients)

    assert stack.mail.recipients.count(user.email) == 1


def test_viewers_receive_scores_again_after_redis_restarts(stack, request):
    write = build_score_write()
    receiver_indexes = set()
    for index in range(VIEWER_COUNT):
        viewer = socketio.Client(reconnection=False)
        viewer.on("score.saved", lambda _, index=index: receiver_indexes.add(index))
        auth = {"token": issue_access_token(write.user)}
        viewer.connect(
            stack.url, auth=auth, transports=["websocket"], socketio_path="live", wait_timeout=15
        )
        request.addfinalizer(viewer.disconnect)
        viewer.call("subscribe", {"tournamentId": str(write.body["tournamentId"])})

    def send_score_and_check_receivers():
        stack.post_json(write.path, write.body | {"id": uuid4()}, write.user).raise_for_status()
        return len(receiver_indexes) == VIEWER_COUNT

    stack.redis.kill_process()
    stack.redis.start_process()
    wait_until(send_score_and_check_receivers, timeout_seconds=90)

    assert receiver_indexes == set(range(VIEWER_COUNT))
