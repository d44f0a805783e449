from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from tenring.clubs.models import Membership, Role
from tenring.clubs.permissions import find_membership
from tenring.core.errors import ConflictError, InvalidInputError
from tenring.core.queries import assign_values, lock_entity
from tenring.extensions import db
from tenring.logistics.models import LogisticsItem
from tenring.logistics.permissions import build_item_filter
from tenring.notifications.models import NotificationCategory
from tenring.notifications.service import send_notification
from tenring.tournaments.locking import lock_tournament
from tenring.tournaments.models import Tournament
from tenring.tournaments.permissions import is_active_participant
from tenring.uploads.service import get_own_upload

MAX_ITEM_COUNT = 200


@dataclass(frozen=True)
class Checklist:
    tournament: Tournament
    is_organizer: bool
    items: list[LogisticsItem]


def get_checklist(tournament: Tournament, membership: Membership) -> Checklist:
    items = db.session.scalars(
        select(LogisticsItem)
        .options(joinedload(LogisticsItem.owner), joinedload(LogisticsItem.attachments))
        .where(LogisticsItem.tournament_id == tournament.id, build_item_filter(membership))
        .order_by(LogisticsItem.due_on, LogisticsItem.created_at, LogisticsItem.id)
    )
    return Checklist(tournament, membership.has_role(Role.ORGANIZER), list(items.unique()))


def create_item(tournament_id: UUID, values: dict[str, Any], actor_id: UUID) -> LogisticsItem:
    tournament = lock_tournament(tournament_id)
    if count_items(tournament_id) >= MAX_ITEM_COUNT:
        raise ConflictError(
            "checklist_full",
            f"tournament_id={tournament_id} has the maximum of {MAX_ITEM_COUNT} items",
            {"limit": MAX_ITEM_COUNT},
        )
    item = LogisticsItem(tournament=tournament)
    _apply_values(item, actor_id, **values)
    db.session.add(item)
    return item


def update_item(item_id: UUID, values: dict[str, Any], actor_id: UUID) -> None:
    _apply_values(lock_entity(LogisticsItem, item_id), actor_id, **values)


def delete_item(item_id: UUID) -> None:
    db.session.delete(lock_entity(LogisticsItem, item_id))


def count_items(tournament_id: UUID) -> int:
    statement = select(func.count()).where(LogisticsItem.tournament_id == tournament_id)
    return db.session.scalars(statement).one()


def _apply_values(
    item: LogisticsItem, actor_id: UUID, attachment_ids: list[UUID] | None = None, **values: Any
) -> None:
    previous_owner_id = item.owner_id
    owner_id = values.get("owner_id")
    if owner_id and owner_id != previous_owner_id:
        _require_valid_owner(item.tournament, owner_id)
    assign_values(item, values)
    if attachment_ids is not None:
        _set_attachments(item, attachment_ids, actor_id)
    if owner_id and owner_id not in (previous_owner_id, actor_id):
        _notify_owner(item, owner_id)


def _set_attachments(item: LogisticsItem, upload_ids: list[UUID], actor_id: UUID) -> None:
    """Files that others attached can stay; a new one must be an upload of `actor_id`."""
    attached = {upload.id: upload for upload in item.attachments}
    item.attachments = [
        attached.get(upload_id) or get_own_upload(upload_id, actor_id)
        for upload_id in dict.fromkeys(upload_ids)
    ]


def _require_valid_owner(tournament: Tournament, owner_id: UUID) -> None:
    membership = find_membership(owner_id, tournament.club_id)
    if membership is None or not is_active_participant(membership):
        raise InvalidInputError(
            "invalid_item_owner",
            f"owner_id={owner_id} is a follower or no active member of the club",
            {"field": "ownerId"},
        )


def _notify_owner(item: LogisticsItem, owner_id: UUID) -> None:
    send_notification(
        [owner_id],
        "logistics.assigned",
        category=NotificationCategory.TOURNAMENTS,
        link=f"tournaments/{item.tournament.id}/logistics",
        club_id=item.tournament.club_id,
        tournament=item.tournament.name,
        item=item.title,
    )
