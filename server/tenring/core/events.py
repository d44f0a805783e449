"""Socket events and Celery tasks that are sent only after their transaction commits."""

import logging
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from celery import Task
from kombu.exceptions import OperationalError
from redis import RedisError

from tenring.extensions import db, socketio

logger = logging.getLogger(__name__)


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def queue_event(name: str, payload: dict[str, Any], rooms: list[str]) -> None:
    """`payload` must be serializable as JSON."""
    # Socket.IO treats an empty room list as a broadcast to every client.
    if rooms:
        db.session.info.setdefault("events", []).append((name, payload, rooms))


def queue_user_event(name: str, payload: dict[str, Any], user_ids: Iterable[UUID]) -> None:
    queue_event(name, payload, [get_user_room(user_id) for user_id in user_ids])


def queue_task(task: Task, *args: str) -> None:
    """The dispatch is lost while Redis is down, so a periodic task must also find the work."""
    db.session.info.setdefault("tasks", []).append((task, args))


def commit_and_publish() -> None:
    db.session.commit()
    events = db.session.info.pop("events", [])
    tasks = db.session.info.pop("tasks", [])
    try:
        for name, payload, rooms in events:
            socketio.emit(name, payload, to=rooms)
        for task, args in tasks:
            task.apply_async(args, retry=False)
    except (OperationalError, RedisError) as error:
        logger.warning("committed, but publishing to Redis failed: %s", error)
