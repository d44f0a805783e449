"""Only entry points that migrate import this module, because Alembic takes 12 MB per process."""

from pathlib import Path

from flask import Flask, current_app
from flask_migrate import Migrate, upgrade

from tenring.extensions import db

MIGRATION_DIRECTORY = Path(__file__).parent.parent / "migrations"


def init_migrations(app: Flask) -> None:
    Migrate(app, db, directory=str(MIGRATION_DIRECTORY))


def upgrade_database() -> None:
    """Apply every migration to the database of the current application."""
    init_migrations(current_app)
    upgrade()
