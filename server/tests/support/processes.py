"""Starts the production stack's processes on loopback, for fault tests and the benchmark."""

import os
import secrets
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

import requests

SERVER_DIRECTORY = Path(__file__).parents[2]
POLL_INTERVAL_SECONDS = 0.1


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(condition, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is false after timeout_seconds={timeout_seconds}")
        time.sleep(POLL_INTERVAL_SECONDS)


def build_server_environment(database_url, redis_url, upload_directory):
    port = find_free_port()
    return {
        **os.environ,
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "SECRET_KEY": secrets.token_hex(),
        "PUBLIC_URL": f"http://127.0.0.1:{port}",
        "UPLOAD_DIRECTORY": str(upload_directory),
        "BIND_ADDRESS": "127.0.0.1",
        "PORT": str(port),
        "WEB_CONCURRENCY": "2",
    }


def is_healthy(server_url):
    try:
        return requests.get(f"{server_url}/health", timeout=5).ok
    except requests.RequestException:
        return False


@contextmanager
def run_gunicorn(environment, log_path):
    with log_path.open("ab") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn"],
            cwd=SERVER_DIRECTORY,
            env=environment,
            stderr=log_file,
        )
    try:
        wait_until(lambda: is_healthy(environment["PUBLIC_URL"]))
        yield process
    finally:
        process.terminate()
        process.wait()
