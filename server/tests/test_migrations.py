import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from tenring.extensions import db

pytestmark = pytest.mark.usefixtures("database")


def test_migrations_match_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_migrations_create_every_constraint():
    """Alembic's comparison omits check and exclusion constraints."""
    preparer = db.engine.dialect.identifier_preparer
    expected_names = {
        preparer.format_constraint(constraint)
        for table in db.metadata.tables.values()
        for constraint in table.constraints
    }

    names = set(db.session.scalars(text("SELECT conname FROM pg_constraint")))

    assert expected_names - names == set()
