from uuid import UUID

from celery import shared_task

from tenring.core.events import commit_and_publish, queue_task
from tenring.extensions import db
from tenring.reports.club_export import service
from tenring.reports.club_export.archive import write_archive
from tenring.reports.club_export.models import ClubExportStatus


@shared_task
def generate_club_export(export_id: str) -> None:
    """Write the ZIP file, and commit the progress after each of its CSV files."""
    export = service.claim_export(UUID(export_id))
    commit_and_publish()
    if export is None:
        return
    try:
        for progress in write_archive(export, service.get_export_path(export.id)):
            export.progress = progress
            commit_and_publish()
        export.status = ClubExportStatus.READY
    except Exception:
        db.session.rollback()
        export.status = ClubExportStatus.FAILED
        raise
    finally:
        commit_and_publish()


@shared_task
def maintain_club_exports() -> None:
    """Delete expired exports, and restart those whose dispatch or worker was lost."""
    service.delete_expired_exports()
    for export_id in service.list_claimable_ids():
        queue_task(generate_club_export, str(export_id))
    commit_and_publish()
