from importlib import import_module
from pathlib import Path

import tenring
from tenring.schedule import SCHEDULE_BY_TASK

ON_DEMAND_TASKS = {"tenring.reports.tasks.generate_club_export"}


def test_every_task_is_scheduled_or_on_demand(app):
    for path in Path(tenring.__file__).parent.glob("*/tasks.py"):
        import_module(f"tenring.{path.parent.name}.tasks")

    task_names = {name for name in app.extensions["celery"].tasks if name.startswith("tenring.")}

    assert task_names == SCHEDULE_BY_TASK.keys() | ON_DEMAND_TASKS
