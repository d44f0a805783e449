"""The periodic tasks of Celery beat."""

from datetime import timedelta

from celery.schedules import crontab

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
    "tenring.reports.tasks.maintain_club_exports": EVERY_30_SECONDS,
    "tenring.tournaments.tasks.expire_registrations": EVERY_30_SECONDS,
    "tenring.uploads.tasks.purge_unreferenced_uploads": EVERY_HOUR,
}
