from dataclasses import dataclass
from datetime import UTC, date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from tenring.clubs.models import Club, Membership
from tenring.core.errors import ConflictError, ForbiddenError
from tenring.core.queries import assign_values, lock_entity
from tenring.eligibility.documents.notifications import notify_holder
from tenring.eligibility.models import DocumentStatus, License, LicenseReview
from tenring.eligibility.permissions import can_edit_license
from tenring.extensions import db
from tenring.uploads.service import get_own_upload
from tenring.users.models import User


@dataclass(frozen=True)
class ClubLicense:
    """A license as one club sees it."""

    license: License
    club: Club

    @property
    def status(self) -> DocumentStatus:
        return self.license.get_status(self.club.id, self.club.today)

    @property
    def review_note(self) -> str:
        review = self.license.find_review(self.club.id)
        return review.note if review else ""


def find_license(user_id: UUID) -> License | None:
    statement = (
        select(License)
        .options(joinedload(License.reviews), joinedload(License.file))
        .where(License.user_id == user_id)
        .execution_options(populate_existing=True)
    )
    return db.session.scalars(statement).unique().one_or_none()


def save_license(
    actor: Membership,
    holder: User,
    number: str,
    issuer: str,
    expires_on: date,
    file_id: UUID | None,
) -> License:
    """Create or replace the license. A change makes it pending in all of the holder's clubs."""
    _require_editor(actor, holder)
    license = _lock_license(holder.id) or License(user_id=holder.id, revision=0)
    file = license.file
    if file_id != license.file_id:
        file = get_own_upload(file_id, actor.user_id) if file_id else None

    values = {"number": number, "issuer": issuer, "expires_on": expires_on, "file": file}
    review = license.find_review(actor.club_id)
    is_rejected = review is not None and review.status is DocumentStatus.REJECTED
    if not is_rejected and all(getattr(license, name) == value for name, value in values.items()):
        return license

    if expires_on != license.expires_on:
        license.expiry_warned_at = license.expired_at = None
    assign_values(license, values)
    license.revision += 1
    license.submitted_at = datetime.now(UTC)
    license.reviews = []
    db.session.add(license)
    return license


def delete_license(actor: Membership, holder: User) -> None:
    _require_editor(actor, holder)
    if license := _lock_license(holder.id):
        db.session.delete(license)


def review_license(
    organizer: Membership, license: License, revision: int, status: DocumentStatus, note: str
) -> None:
    """Decide for the organizer's club, unless the license was edited after `revision`."""
    if _lock_license(license.user_id) is not license or license.revision != revision:
        raise ConflictError(
            "license_changed", f"license_id={license.id} changed after revision={revision}"
        )
    review = license.find_review(organizer.club_id)
    if review and (review.status, review.note) == (status, note):
        return
    if review is None:
        review = LicenseReview(club_id=organizer.club_id)
        license.reviews.append(review)
    review.status = status
    review.note = note
    review.reviewer_id = organizer.user_id
    review.reviewed_at = datetime.now(UTC)
    notify_holder(organizer.club_id, license.user, f"eligibility.license_{status}")


def _lock_license(user_id: UUID) -> License | None:
    """Lock the holder's row, which also exists before the first license does."""
    lock_entity(User, user_id)
    return find_license(user_id)


def _require_editor(actor: Membership, holder: User) -> None:
    if not can_edit_license(actor, holder):
        raise ForbiddenError(
            "cannot_act_for_athlete",
            f"user_id={actor.user_id} cannot edit the license of user_id={holder.id}",
        )
