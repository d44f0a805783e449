from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from tenring.clubs.guardians import include_guardian_ids
from tenring.extensions import db
from tenring.notifications.models import NotificationCategory
from tenring.notifications.service import send_notification
from tenring.tournaments.links import get_app_path
from tenring.tournaments.models import Registration, RegistrationStatus, Tournament


def notify_users(
    tournament: Tournament,
    user_ids: Collection[UUID],
    kind: str,
    *,
    is_time_critical: bool = False,
    **parameters: object,
) -> None:
    """Notify the users and their guardians. Every text may use `{tournament}`."""
    send_notification(
        include_guardian_ids(tournament.club_id, user_ids),
        kind,
        category=NotificationCategory.TOURNAMENTS,
        link=get_app_path(tournament),
        club_id=tournament.club_id,
        is_time_critical=is_time_critical,
        tournament=tournament.name,
        **parameters,
    )


def notify_athlete(
    registration: Registration, kind: str, *, is_time_critical: bool = False, **parameters: object
) -> None:
    """The text may also use `{athlete}`, which tells a guardian whose entry is meant."""
    notify_users(
        registration.tournament,
        [registration.user_id],
        kind,
        is_time_critical=is_time_critical,
        athlete=registration.user.name,
        **parameters,
    )


def list_entrant_ids(tournament: Tournament, status: RegistrationStatus | None = None) -> set[UUID]:
    """Return the athletes whose entry has `status` or, by default, is not withdrawn."""
    statement = select(Registration.user_id).where(
        Registration.tournament_id == tournament.id,
        Registration.status != RegistrationStatus.WITHDRAWN,
    )
    if status:
        statement = statement.where(Registration.status == status)
    return set(db.session.scalars(statement))
