from datetime import UTC, datetime, timedelta

from celery import shared_task
from sqlalchemy import select

from tenring.clubs.models import PARTICIPANT_ROLES, Club, Membership, MembershipStatus
from tenring.core.events import commit_and_publish
from tenring.eligibility.documents.notifications import notify_holder
from tenring.eligibility.models import License
from tenring.extensions import db

EXPIRY_WARNING_DAYS = 30


@shared_task
def expire_licenses() -> None:
    """Mark licenses past their date as expired, and warn 30 days ahead. Each notifies once."""
    now = datetime.now(UTC)
    for license, club in _get_clubs_by_expiring_license().items():
        remaining_days = (license.expires_on - club.today).days
        if remaining_days < 0:
            license.expired_at = now
            _notify_expiry(license, club, "eligibility.license_expired")
        elif remaining_days <= EXPIRY_WARNING_DAYS and license.expiry_warned_at is None:
            license.expiry_warned_at = now
            _notify_expiry(license, club, "eligibility.license_expiring")
    commit_and_publish()


def _get_clubs_by_expiring_license() -> dict[License, Club]:
    """Lock the licenses. The holder's oldest membership gives the time zone and the guardians."""
    # A club's date is at most one day ahead of the UTC date.
    last_date = datetime.now(UTC).date() + timedelta(days=EXPIRY_WARNING_DAYS + 1)
    rows = db.session.execute(
        select(License, Club)
        .join(Membership, Membership.user_id == License.user_id)
        .join(Club, Club.id == Membership.club_id)
        .where(
            License.expired_at.is_(None),
            License.expires_on <= last_date,
            Membership.status == MembershipStatus.ACTIVE,
            Membership.roles.overlap(PARTICIPANT_ROLES),
            Club.archived_at.is_(None),
        )
        .order_by(License.id, Membership.member_since.desc())
        .with_for_update(of=License, key_share=True)
    )
    return {row.License: row.Club for row in rows}


def _notify_expiry(license: License, club: Club, kind: str) -> None:
    notify_holder(club.id, license.user, kind, is_time_critical=True, date=license.expires_on)
