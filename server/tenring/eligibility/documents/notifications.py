from uuid import UUID

from tenring.clubs.guardians import include_guardian_ids
from tenring.notifications.models import NotificationCategory
from tenring.notifications.service import send_notification
from tenring.users.models import User


def notify_holder(
    club_id: UUID, holder: User, kind: str, *, is_time_critical: bool = False, **parameters: object
) -> None:
    """Notify a person and their guardians, with a link to the person's documents."""
    send_notification(
        include_guardian_ids(club_id, [holder.id]),
        kind,
        category=NotificationCategory.CLUB,
        link=f"documents/{holder.id}",
        club_id=club_id,
        is_time_critical=is_time_critical,
        name=holder.name,
        **parameters,
    )
