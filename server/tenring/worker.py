"""Entry point of `celery --app tenring.worker worker` and `celery --app tenring.worker beat`."""

from datetime import timedelta
from pathlib import Path

from celery.schedules import crontab

from tenring.app import create_app

TASK_MODULES = Path(__file__).parent.glob("*/tasks.py")
EVERY_30_SECONDS = timedelta(seconds=30)
# Daily jobs run hourly and are idempotent, because each club has its own midnight.
EVERY_HOUR = crontab(minute=5)

SCHEDULE_BY_TASK = {
    "tenring.auth.tasks.purge_expired_credentials": EVERY_HOUR,
    "tenring.bookings.tasks.expire_booking_holds": EVERY_30_SECONDS,
    "tenring.bookings.tasks.extend_weekly_blocks": EVERY_HOUR,
    "tenring.eligibility.tasks.expire_licenses": EVERY_HOUR,
    "tenring.marketplace.tasks.expire_orders": EVERY_30_SECONDS,
    "tenring.notifications.tasks.deliver_mail": EVERY_30_SECONDS,
    "tenring.notifications.tasks.purge_notifications": EVERY_HOUR,
    "tenring.tournaments.tasks.expire_registrations": EVERY_30_SECONDS,
    "tenring.uploads.tasks.purge_unreferenced_uploads": EVERY_HOUR,
}

app = create_app().extensions["celery"]
app.autodiscover_tasks([f"tenring.{path.parent.name}" for path in TASK_MODULES])
app.conf.beat_schedule = {
    task: {"task": task, "schedule": schedule} for task, schedule in SCHEDULE_BY_TASK.items()
}
