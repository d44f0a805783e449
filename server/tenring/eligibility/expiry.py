"""The next date on which an athlete's paperwork runs out."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select

from tenring.clubs.models import CertificationType, Club
from tenring.eligibility.models import Certification, DocumentStatus, License
from tenring.eligibility.waivers.status import get_waivers_by_athlete
from tenring.extensions import db


class DocumentKind(StrEnum):
    LICENSE = "license"
    CERTIFICATION = "certification"
    WAIVER = "waiver"


@dataclass(frozen=True)
class DocumentExpiry:
    athlete_id: UUID
    kind: DocumentKind
    # The last valid day; it can be in the past.
    expires_on: date


def get_earliest_expiries(club: Club, athlete_ids: Collection[UUID]) -> dict[UUID, DocumentExpiry]:
    """Map each athlete who has a document with an expiry date to the one that expires first."""
    expiries = [
        *_list_license_expiries(athlete_ids),
        *_list_certification_expiries(club.id, athlete_ids),
        *_list_waiver_expiries(club.id, athlete_ids),
    ]
    expiries.sort(key=lambda expiry: expiry.expires_on, reverse=True)
    return {expiry.athlete_id: expiry for expiry in expiries}


def _list_license_expiries(athlete_ids: Collection[UUID]) -> list[DocumentExpiry]:
    rows = db.session.execute(
        select(License.user_id, License.expires_on).where(License.user_id.in_(athlete_ids))
    )
    return [DocumentExpiry(user_id, DocumentKind.LICENSE, day) for user_id, day in rows]


def _list_certification_expiries(
    club_id: UUID, athlete_ids: Collection[UUID]
) -> list[DocumentExpiry]:
    """Of several verified certifications of one type, the one that lasts longest counts."""
    rows = db.session.execute(
        select(Certification.user_id, func.max(Certification.expires_on))
        .join(CertificationType)
        .where(
            CertificationType.club_id == club_id,
            Certification.user_id.in_(athlete_ids),
            Certification.review_status == DocumentStatus.VERIFIED,
        )
        .group_by(Certification.user_id, Certification.certification_type_id)
        .having(func.bool_and(Certification.expires_on.is_not(None)))
    )
    return [
        DocumentExpiry(user_id, DocumentKind.CERTIFICATION, day) for user_id, day in rows if day
    ]


def _list_waiver_expiries(club_id: UUID, athlete_ids: Collection[UUID]) -> list[DocumentExpiry]:
    return [
        DocumentExpiry(athlete_id, DocumentKind.WAIVER, waiver.valid_until)
        for athlete_id, waivers in get_waivers_by_athlete(club_id, athlete_ids).items()
        for waiver in waivers
        if waiver.template.is_required and waiver.valid_until
    ]
