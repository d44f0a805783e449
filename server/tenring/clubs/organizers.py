"""The rule that a club keeps an organizer. The lock of the club guards its set of organizers."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Select, select

from tenring.clubs.models import Club, Membership, Role
from tenring.clubs.service import list_organizer_ids, queue_membership_changed
from tenring.core.errors import ConflictError
from tenring.extensions import db


def require_other_organizer(club: Club, user_id: UUID) -> None:
    """Refuse to let `user_id` stop organizing the locked `club` if nobody else does."""
    if club.archived_at is None and list_organizer_ids(club.id) == [user_id]:
        raise ConflictError(
            "last_organizer",
            f"user_id={user_id} is the last organizer of club_id={club.id}",
            {"clubName": club.name},
        )


def list_sole_organizer_clubs(user_id: UUID) -> list[Club]:
    clubs = db.session.scalars(_select_organized_clubs(user_id)).all()
    return [club for club in clubs if list_organizer_ids(club.id) == [user_id]]


def lock_organized_clubs(user_id: UUID) -> list[Club]:
    """The lock of a club precedes those of tournaments, lanes, products and memberships."""
    statement = _select_organized_clubs(user_id).with_for_update(key_share=True, of=Club)
    return list(db.session.scalars(statement))


def archive_club(club: Club) -> None:
    """Hide the club from all its members. Its records stay."""
    club.archived_at = datetime.now(UTC)
    member_ids = select(Membership.user_id).where(Membership.club_id == club.id)
    queue_membership_changed(club.id, db.session.scalars(member_ids))


def _select_organized_clubs(user_id: UUID) -> Select[Club]:
    return (
        select(Club)
        .join(Membership)
        .where(Membership.user_id == user_id, Membership.roles.contains([Role.ORGANIZER]))
        .where(Club.archived_at.is_(None))
        .order_by(Club.id)
    )
