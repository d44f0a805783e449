from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import joinedload

from tenring.clubs.models import Membership
from tenring.clubs.service import list_organizer_ids
from tenring.core.errors import ConflictError, NotFoundError
from tenring.core.pagination import Page, fetch_page
from tenring.core.queries import get_entity, lock_entity
from tenring.extensions import db
from tenring.marketplace.models import Product
from tenring.marketplace.products import archive_product
from tenring.messaging.content_reports import IS_OPEN_REPORT
from tenring.messaging.messages import delete_message
from tenring.messaging.models import ContentReport, Message, ReportReason, ReportResolution
from tenring.notifications.models import NotificationCategory
from tenring.notifications.service import send_notification


def report_message(actor: Membership, message: Message, reason: ReportReason, note: str) -> None:
    if message.is_deleted:
        raise NotFoundError("not_found", f"message_id={message.id} is deleted")
    report = ContentReport(
        message_id=message.id,
        author_id=message.sender_id,
        content=message.body,
        reason=reason,
        note=note,
    )
    _submit_report(actor, report)


def report_product(actor: Membership, product: Product, reason: ReportReason, note: str) -> None:
    report = ContentReport(
        product_id=product.id,
        author_id=product.seller_id,
        content=f"{product.title}\n{product.description}".strip(),
        reason=reason,
        note=note,
    )
    _submit_report(actor, report)


def fetch_report_page(club_id: UUID, is_resolved: bool, cursor: str | None, limit: int) -> Page:
    """Return open reports oldest first, or resolved ones newest first."""
    statement = (
        select(ContentReport)
        .options(
            joinedload(ContentReport.reporter),
            joinedload(ContentReport.author),
            joinedload(ContentReport.resolver),
        )
        .where(ContentReport.club_id == club_id, ~IS_OPEN_REPORT if is_resolved else IS_OPEN_REPORT)
    )
    sort_columns = [ContentReport.created_at, ContentReport.id]
    return fetch_page(statement, sort_columns, cursor=cursor, limit=limit, descending=is_resolved)


def resolve_report(
    organizer: Membership, report: ContentReport, resolution: ReportResolution
) -> None:
    """Resolve every open report of the same content, and remove the content if so decided."""
    if report.resolution is None:
        db.session.execute(
            update(ContentReport)
            .where(_build_same_content_filter(report), IS_OPEN_REPORT)
            .values(
                resolution=resolution, resolver_id=organizer.user_id, resolved_at=datetime.now(UTC)
            )
        )
        # A concurrent decision makes the update wait and then match no row.
        db.session.refresh(report)
    if report.resolution is not resolution:
        raise ConflictError(
            "report_already_resolved", f"report_id={report.id} has resolution={report.resolution}"
        )
    if resolution is ReportResolution.REMOVED and report.message_id:
        delete_message(get_entity(Message, report.message_id))
    if resolution is ReportResolution.REMOVED and report.product_id:
        archive_product(get_entity(Product, report.product_id), organizer.user_id)


def _submit_report(actor: Membership, report: ContentReport) -> None:
    """Store `report`, unless `actor` already has an open report of the same content."""
    lock_entity(Membership, actor.id)
    duplicate_reports = select(ContentReport.id).where(
        ContentReport.reporter_id == actor.user_id,
        _build_same_content_filter(report),
        IS_OPEN_REPORT,
    )
    if db.session.scalar(duplicate_reports):
        return
    report.club_id = actor.club_id
    report.reporter_id = actor.user_id
    db.session.add(report)
    send_notification(
        list_organizer_ids(actor.club_id),
        "moderation.reported",
        category=NotificationCategory.CLUB,
        link="moderation",
        club_id=actor.club_id,
        is_time_critical=True,
        club=actor.club.name,
    )


def _build_same_content_filter(report: ContentReport) -> ColumnElement[bool]:
    if report.message_id:
        return ContentReport.message_id == report.message_id
    if report.product_id:
        return ContentReport.product_id == report.product_id
    # The message was deleted together with its group.
    return ContentReport.id == report.id
