"""Entry point of `celery --app tenring.worker worker` and `celery --app tenring.worker beat`."""

from pathlib import Path

from tenring.app import create_app
from tenring.schedule import SCHEDULE_BY_TASK

TASK_MODULES = Path(__file__).parent.glob("*/tasks.py")

app = create_app().extensions["celery"]
app.autodiscover_tasks([f"tenring.{path.parent.name}" for path in TASK_MODULES])
app.conf.beat_schedule = {
    task: {"task": task, "schedule": schedule} for task, schedule in SCHEDULE_BY_TASK.items()
}
