from typing import Any
from uuid import UUID

from sqlalchemy import select, update

from tenring.extensions import db
from tenring.logistics.models import LogisticsItem
from tenring.tournaments.models import Tournament

DELETION_POLICIES = {"logistics_items": "Kept for the club, without an owner."}


def export_personal_data(user_id: UUID) -> dict[str, Any]:
    rows = db.session.execute(
        select(Tournament.name, LogisticsItem.title, LogisticsItem.status)
        .join(LogisticsItem.tournament)
        .where(LogisticsItem.owner_id == user_id)
        .order_by(LogisticsItem.created_at)
    )
    return {
        "logisticsItems": [
            {"tournament": name, "title": title, "status": status.value}
            for name, title, status in rows
        ]
    }


def delete_personal_data(user_id: UUID) -> None:
    db.session.execute(
        update(LogisticsItem).where(LogisticsItem.owner_id == user_id).values(owner_id=None)
    )
