"""The unexpired licenses and certifications on which a club has not decided yet."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Subquery, func, or_, select, union_all
from sqlalchemy.orm import joinedload

from tenring.clubs.models import (
    PARTICIPANT_ROLES,
    CertificationType,
    Club,
    Membership,
    MembershipStatus,
)
from tenring.core.pagination import Page, fetch_page
from tenring.eligibility.documents.certifications import select_certifications
from tenring.eligibility.documents.licenses import ClubLicense
from tenring.eligibility.models import Certification, DocumentStatus, License, LicenseReview
from tenring.extensions import db
from tenring.users.models import User


@dataclass(frozen=True)
class VerificationSummary:
    document_count: int
    oldest_submitted_at: datetime | None


@dataclass(frozen=True)
class PendingDocument:
    """Exactly one of `license` and `certification` is set."""

    id: UUID
    submitted_at: datetime
    holder: User
    license: ClubLicense | None
    certification: Certification | None


def get_verification_summary(club: Club) -> VerificationSummary:
    queue = _build_queue(club)
    statement = select(func.count(), func.min(queue.c.submitted_at))
    return VerificationSummary(*db.session.execute(statement).one())


def fetch_pending_page(club: Club, cursor: str | None, limit: int) -> Page:
    queue = _build_queue(club)
    page = fetch_page(
        select(queue.c.id, queue.c.submitted_at, User).join(User, User.id == queue.c.user_id),
        [queue.c.submitted_at, queue.c.id],
        cursor=cursor,
        limit=limit,
    )
    document_ids = [row.id for row in page.items]
    licenses = _get_licenses_by_id(club, document_ids)
    certifications = _get_certifications_by_id(club, document_ids)
    documents = [
        PendingDocument(
            row.id, row.submitted_at, row.User, licenses.get(row.id), certifications.get(row.id)
        )
        for row in page.items
    ]
    return Page(documents, page.next_cursor)


def _build_queue(club: Club) -> Subquery:
    licenses = (
        select(License.id, License.user_id, License.submitted_at)
        .join(Membership, Membership.user_id == License.user_id)
        .where(
            Membership.club_id == club.id,
            Membership.status != MembershipStatus.SUSPENDED,
            Membership.roles.overlap(PARTICIPANT_ROLES),
            License.expires_on >= club.today,
            ~License.reviews.any(LicenseReview.club_id == club.id),
        )
    )
    certifications = (
        select(Certification.id, Certification.user_id, Certification.created_at)
        .join(CertificationType)
        .join(Membership, Membership.user_id == Certification.user_id)
        .where(
            CertificationType.club_id == club.id,
            Membership.club_id == club.id,
            Membership.status != MembershipStatus.SUSPENDED,
            Certification.review_status == DocumentStatus.PENDING,
            or_(Certification.expires_on.is_(None), Certification.expires_on >= club.today),
        )
    )
    return union_all(licenses, certifications).subquery("queue")


def _get_licenses_by_id(club: Club, license_ids: list[UUID]) -> dict[UUID, ClubLicense]:
    licenses = db.session.scalars(
        select(License)
        .options(joinedload(License.reviews), joinedload(License.file))
        .where(License.id.in_(license_ids))
    )
    return {license.id: ClubLicense(license, club) for license in licenses.unique()}


def _get_certifications_by_id(
    club: Club, certification_ids: list[UUID]
) -> dict[UUID, Certification]:
    statement = select_certifications(club.id).where(Certification.id.in_(certification_ids))
    return {certification.id: certification for certification in db.session.scalars(statement)}
