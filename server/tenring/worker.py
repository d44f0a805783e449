"""Entry point of `celery -A tenring.worker worker` and `celery -A tenring.worker beat`."""

from pathlib import Path

from tenring.app import create_app

TASK_MODULES = Path(__file__).parent.glob("*/tasks.py")

app = create_app().extensions["celery"]
app.autodiscover_tasks([f"tenring.{path.parent.name}" for path in TASK_MODULES])
