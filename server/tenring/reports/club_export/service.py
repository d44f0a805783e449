from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID

from flask import current_app
from itsdangerous import BadData, URLSafeTimedSerializer
from sqlalchemy import ColumnElement, delete, select, update

from tenring.clubs.models import Club
from tenring.core.errors import NotFoundError
from tenring.core.i18n import Locale
from tenring.core.queries import get_entity, lock_entity
from tenring.extensions import db
from tenring.reports.club_export.models import EXPORT_RETENTION, ClubExport, ClubExportStatus

PROGRESS_TIMEOUT = timedelta(minutes=10)
DOWNLOAD_URL_VALIDITY_SECONDS = 3600


def request_export(club_id: UUID, locale: Locale) -> ClubExport:
    """Return the unfinished export if there is one, so that a repeated request adds no work."""
    lock_entity(Club, club_id)
    export = find_latest_export(club_id)
    if export is None or export.status in (ClubExportStatus.READY, ClubExportStatus.FAILED):
        export = ClubExport(club_id=club_id, locale=locale)
        db.session.add(export)
        db.session.flush()
    return export


def find_latest_export(club_id: UUID) -> ClubExport | None:
    return db.session.scalar(
        select(ClubExport)
        .where(ClubExport.club_id == club_id, ~_build_expired_filter())
        .order_by(ClubExport.created_at.desc())
        .limit(1)
    )


def claim_export(export_id: UUID) -> ClubExport | None:
    """Return None if the export is finished, or if another worker is writing it."""
    return db.session.scalar(
        update(ClubExport)
        .where(ClubExport.id == export_id, _build_claimable_filter())
        .values(status=ClubExportStatus.RUNNING, progress=0)
        .returning(ClubExport)
    )


def list_claimable_ids() -> list[UUID]:
    return list(db.session.scalars(select(ClubExport.id).where(_build_claimable_filter())))


def delete_expired_exports() -> None:
    statement = delete(ClubExport).where(_build_expired_filter()).returning(ClubExport.id)
    for export_id in db.session.scalars(statement):
        get_export_path(export_id).unlink(missing_ok=True)


def get_export_path(export_id: UUID) -> Path:
    upload_directory: Path = current_app.config["UPLOAD_DIRECTORY"]
    return upload_directory / "exports" / f"{export_id.hex}.zip"


def build_download_url(export: ClubExport) -> str | None:
    if export.status is not ClubExportStatus.READY:
        return None
    token = _get_serializer().dumps(str(export.id))
    return f"{current_app.config['PUBLIC_URL']}/club-exports/{token}"


def get_export_by_token(token: str) -> ClubExport:
    try:
        export_id = _get_serializer().loads(token, max_age=DOWNLOAD_URL_VALIDITY_SECONDS)
    except BadData:
        raise NotFoundError("not_found", "download token is invalid or expired") from None
    return get_entity(ClubExport, UUID(export_id))


def _build_expired_filter() -> ColumnElement[bool]:
    return ClubExport.created_at <= datetime.now(UTC) - EXPORT_RETENTION


def _build_claimable_filter() -> ColumnElement[bool]:
    is_stalled = ClubExport.updated_at < datetime.now(UTC) - PROGRESS_TIMEOUT
    is_running = ClubExport.status == ClubExportStatus.RUNNING
    return (ClubExport.status == ClubExportStatus.QUEUED) | (is_running & is_stalled)


def _get_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(current_app.config["SECRET_KEY"], salt="club-export")
