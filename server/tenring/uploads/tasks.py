from datetime import UTC, datetime, timedelta

from celery import shared_task

from tenring.core.events import commit_and_publish
from tenring.uploads.cleanup import delete_unreferenced_uploads, remove_files
from tenring.uploads.models import Upload

# A form uploads its files before it is submitted.
ATTACHMENT_TIMEOUT = timedelta(days=2)


@shared_task
def purge_unreferenced_uploads() -> None:
    """Remove files that were replaced, or whose form was never submitted."""
    cutoff = datetime.now(UTC) - ATTACHMENT_TIMEOUT
    upload_ids = delete_unreferenced_uploads(Upload.created_at < cutoff)
    commit_and_publish()
    remove_files(upload_ids)
