from concurrent.futures import ThreadPoolExecutor
from http.client import HTTPConnection
from urllib.parse import urlsplit

import requests
from flask import json
from sqlalchemy import text

from tenring.core.queries import lock_entity
from tenring.extensions import db
from tests.faults.writes import parametrize_writes
from tests.support.client import build_auth_headers
from tests.support.processes import wait_until

OTHER_CONNECTIONS = (
    "pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()"
)


def lock_row_of(write):
    """Make the write's request stop inside its transaction, and return its headers."""
    headers = build_auth_headers(write.user)
    lock_entity(type(write.locked_entity), write.locked_entity.id)
    return headers


def is_request_blocked():
    with db.engine.connect() as connection:
        return connection.scalar(
            text(f"SELECT count(*) FROM {OTHER_CONNECTIONS} AND wait_event_type = 'Lock'")
        )


def drop_database_connections():
    db.session.execute(text(f"SELECT pg_terminate_backend(pid, 5000) FROM {OTHER_CONNECTIONS}"))


def interrupt_request(stack, write, cause_fault):
    """Call `cause_fault` while the server handles the write, and return the request's future."""
    headers = lock_row_of(write)
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(stack.post_with_headers, write.path, write.body, headers)
        wait_until(is_request_blocked)
        cause_fault()
    db.session.commit()
    return future


@parametrize_writes
def test_retry_applies_once_after_server_worker_is_killed(stack, build_write):
    write = build_write()
    first_attempt = interrupt_request(stack, write, stack.api.kill_children)

    response = write.send_request(stack)

    assert isinstance(first_attempt.exception(), requests.ConnectionError)
    assert (response.status_code, write.count_results()) == (201, 1)


@parametrize_writes
def test_retry_applies_once_after_database_connection_drops(stack, build_write):
    write = build_write()
    first_attempt = interrupt_request(stack, write, drop_database_connections)

    response = write.send_request(stack)

    assert first_attempt.result().json()["code"] == "server_error"
    assert (response.status_code, write.count_results()) == (201, 1)


@parametrize_writes
def test_write_succeeds_after_idle_database_connections_drop(stack, build_write):
    write = build_write()
    drop_database_connections()

    response = write.send_request(stack)

    assert response.status_code == 201


@parametrize_writes
def test_retry_changes_nothing_after_response_is_lost(stack, build_write):
    write = build_write()
    headers = {**lock_row_of(write), "Content-Type": "application/json"}
    connection = HTTPConnection(urlsplit(stack.url).netloc)
    connection.request("POST", write.path, json.dumps(write.body), headers)
    wait_until(is_request_blocked)
    connection.close()
    db.session.commit()
    wait_until(write.count_results)

    response = write.send_request(stack)

    assert (response.status_code, write.count_results()) == (200, 1)
