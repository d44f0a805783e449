"""Entry point of `gunicorn` and the `flask` command."""

from tenring.app import create_app

app = create_app()
