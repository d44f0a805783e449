"""Entry point of the `flask` command."""

from tenring.app import create_app
from tenring.migrations import init_migrations

app = create_app()
init_migrations(app)
