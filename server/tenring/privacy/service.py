"""Composes the `personal_data` module of every package whose tables reference users."""

from collections.abc import Sequence
from typing import Any, Protocol
from uuid import UUID

from sqlalchemy import select

from tenring.auth import personal_data as auth
from tenring.bookings import personal_data as bookings
from tenring.clubs import personal_data as clubs
from tenring.clubs.models import Membership
from tenring.clubs.organizers import lock_organized_clubs, require_other_organizer
from tenring.eligibility import personal_data as eligibility
from tenring.extensions import db
from tenring.logistics import personal_data as logistics
from tenring.marketplace import personal_data as marketplace
from tenring.messaging import personal_data as messaging
from tenring.notifications import personal_data as notifications
from tenring.payments import personal_data as payments
from tenring.results import personal_data as results
from tenring.tournaments import personal_data as tournaments
from tenring.training import personal_data as training
from tenring.uploads.cleanup import delete_unreferenced_uploads
from tenring.uploads.models import Upload
from tenring.users import personal_data as users
from tenring.users.models import User


class PersonalDataModule(Protocol):
    # What account deletion does to each table, by table name.
    DELETION_POLICIES: dict[str, str]

    def export_personal_data(self, user_id: UUID, /) -> dict[str, Any]: ...

    def delete_personal_data(self, user_id: UUID, /) -> None: ...


# In deletion order: a package still needs the rows of those below it to refund and notify.
MODULES_BY_SECTION: dict[str, PersonalDataModule] = {
    "messaging": messaging,
    "logistics": logistics,
    "results": results,
    "tournaments": tournaments,
    "training": training,
    "bookings": bookings,
    "marketplace": marketplace,
    "eligibility": eligibility,
    "payments": payments,
    "clubs": clubs,
    "signIn": auth,
    "notifications": notifications,
    "account": users,
}


def export_account(user_id: UUID) -> dict[str, Any]:
    return {
        section: module.export_personal_data(user_id)
        for section, module in MODULES_BY_SECTION.items()
    }


def delete_account(user: User) -> Sequence[UUID]:
    """Return the ids of the uploads whose files must be removed after the commit."""
    for club in lock_organized_clubs(user.id):
        require_other_organizer(club, user.id)
    name = user.name
    club_ids = list(
        db.session.scalars(select(Membership.club_id).where(Membership.user_id == user.id))
    )

    for module in MODULES_BY_SECTION.values():
        module.delete_personal_data(user.id)
    notifications.delete_name_mentions(name, club_ids)
    return delete_unreferenced_uploads(Upload.owner_id == user.id)
