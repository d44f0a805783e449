"""Fills an empty checklist from the starter list or from an earlier tournament."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from tenring.core.i18n import Locale, translate_text
from tenring.extensions import db
from tenring.logistics.models import LogisticsCategory, LogisticsItem
from tenring.logistics.service import count_items
from tenring.tournaments.locking import lock_tournament
from tenring.tournaments.models import Tournament

# The category, the catalog key, and how many days before the tournament the item is due.
STARTER_ITEMS = (
    (LogisticsCategory.PERMIT, "federation_approval", 42),
    (LogisticsCategory.PERMIT, "event_permit", 28),
    (LogisticsCategory.PERMIT, "insurance", 21),
    (LogisticsCategory.VENUE, "range_inspection", 14),
    (LogisticsCategory.VENUE, "catering", 10),
    (LogisticsCategory.VENUE, "signage", 2),
    (LogisticsCategory.EQUIPMENT, "medals", 21),
    (LogisticsCategory.EQUIPMENT, "targets", 7),
    (LogisticsCategory.EQUIPMENT, "equipment_control", 3),
    (LogisticsCategory.SECURITY, "first_aid", 14),
    (LogisticsCategory.SECURITY, "firearm_storage", 7),
    (LogisticsCategory.SECURITY, "officer_briefing", 1),
)


def add_starter_items(tournament_id: UUID, locale: Locale) -> None:
    """Do nothing if the checklist has items. No starter item is overdue when it is added."""
    tournament = lock_tournament(tournament_id)
    if count_items(tournament_id):
        return
    db.session.add_all(
        LogisticsItem(
            tournament_id=tournament_id,
            category=category,
            title=translate_text(f"logistics.starter.{key}", locale),
            due_on=max(tournament.start_date - timedelta(days=lead_days), tournament.club.today),
        )
        for category, key, lead_days in STARTER_ITEMS
    )


def copy_items(source: Tournament, target: Tournament) -> None:
    """Copy titles, notes and lead times. Owners, statuses and attachments start afresh."""
    offset = target.start_date - source.start_date
    items = db.session.scalars(
        select(LogisticsItem)
        .where(LogisticsItem.tournament_id == source.id)
        .order_by(LogisticsItem.created_at)
    ).all()
    db.session.add_all(
        LogisticsItem(
            tournament_id=target.id,
            category=item.category,
            title=item.title,
            notes=item.notes,
            due_on=item.due_on + offset if item.due_on else None,
        )
        for item in items
    )
