import os
from uuid import uuid4

import pytest
from sqlalchemy import text

from tenring.app import create_app
from tenring.config import load_config
from tenring.core.models import Base
from tenring.extensions import db, limiter
from tenring.migrations import upgrade_database
from tests.support.client import ApiClient
from tests.support.database import create_temporary_database


@pytest.fixture(scope="session")
def app(tmp_path_factory):
    with create_temporary_database(f"tenring_test_{uuid4().hex}") as database_url:
        config = load_config(
            {
                "DATABASE_URL": database_url,
                "REDIS_URL": os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0"),
                "SECRET_KEY": uuid4().hex,
                "PUBLIC_URL": "http://localhost",
                "UPLOAD_DIRECTORY": str(tmp_path_factory.mktemp("uploads")),
            }
        )
        app = create_app(
            {
                **config,
                "TESTING": True,
                # Flask-SocketIO's test client does not support a message queue.
                "SOCKETIO": {"async_mode": "threading"},
                "CELERY": {"broker_url": "memory://", "task_ignore_result": True},
                "RATELIMIT_STORAGE_URI": "memory://",
            }
        )
        app.test_client_class = ApiClient
        with app.app_context():
            upgrade_database()
        yield app


@pytest.fixture
def database(app):
    """An application context on an empty database."""
    with app.app_context():
        yield db.session
        db.session.rollback()
        # One statement, so that foreign keys are checked after every table is empty.
        deletes = ", ".join(
            f'"delete_{name}" AS (DELETE FROM "{name}")' for name in Base.metadata.tables
        )
        db.session.execute(text(f"WITH {deletes} SELECT 1"))
        db.session.commit()


@pytest.fixture
def client(app, database):
    limiter.reset()
    return app.test_client()
