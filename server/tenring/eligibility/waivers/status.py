"""Whether an athlete's signature covers a waiver on a given day."""

import calendar
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from functools import cached_property
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.dialects.postgresql import distinct_on

from tenring.clubs.models import Club
from tenring.eligibility.models import WaiverSignature, WaiverTemplate
from tenring.extensions import db


class WaiverStatus(StrEnum):
    SIGNED = "signed"
    UNSIGNED = "unsigned"
    OUTDATED = "outdated"
    EXPIRED = "expired"


@dataclass(frozen=True)
class AthleteWaiver:
    """A template with the athlete's latest signature of it, of any version."""

    athlete_id: UUID
    template: WaiverTemplate
    signature: WaiverSignature | None

    @property
    def signature_id(self) -> UUID | None:
        return self.signature.id if self.signature else None

    @cached_property
    def valid_until(self) -> date | None:
        """The last day that the signature covers."""
        if self.signature is None or self.template.valid_months is None:
            return None
        return add_months(self.signature.signed_on, self.template.valid_months)

    @property
    def status(self) -> WaiverStatus:
        return self.get_status(self.template.club.today)

    def get_status(self, day: date) -> WaiverStatus:
        if self.signature is None:
            return WaiverStatus.UNSIGNED
        if self.signature.version != self.template.version:
            return WaiverStatus.OUTDATED
        if self.valid_until and self.valid_until < day:
            return WaiverStatus.EXPIRED
        return WaiverStatus.SIGNED


def add_months(day: date, month_count: int) -> date:
    """A day that the target month lacks becomes that month's last day, as in PostgreSQL."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    month = month_index + 1
    return date(year, month, min(day.day, calendar.monthrange(year, month)[1]))


def get_waivers_by_athlete(
    club_id: UUID, athlete_ids: Collection[UUID], template_id: UUID | None = None
) -> dict[UUID, list[AthleteWaiver]]:
    """Return for each athlete one template, or all that are not archived, oldest first."""
    is_selected = (
        WaiverTemplate.id == template_id if template_id else WaiverTemplate.archived_at.is_(None)
    )
    is_relevant_signature = and_(
        WaiverSignature.template_id == WaiverTemplate.id, WaiverSignature.user_id.in_(athlete_ids)
    )
    rows = db.session.execute(
        select(WaiverTemplate, WaiverSignature)
        .outerjoin(WaiverSignature, is_relevant_signature)
        .where(WaiverTemplate.club_id == club_id, is_selected)
        .ext(distinct_on(WaiverTemplate.created_at, WaiverTemplate.id, WaiverSignature.user_id))
        .order_by(
            WaiverTemplate.created_at,
            WaiverTemplate.id,
            WaiverSignature.user_id,
            WaiverSignature.version.desc(),
            WaiverSignature.signed_on.desc(),
            WaiverSignature.created_at.desc(),
        )
    ).all()
    templates = dict.fromkeys(template for template, _ in rows)
    latest_signatures = {
        (template.id, signature.user_id): signature for template, signature in rows if signature
    }
    return {
        athlete_id: [
            AthleteWaiver(athlete_id, template, latest_signatures.get((template.id, athlete_id)))
            for template in templates
        ]
        for athlete_id in athlete_ids
    }


def list_pending_waivers(club: Club, athlete_ids: Collection[UUID]) -> list[AthleteWaiver]:
    """List the required waivers that the athletes have to sign today."""
    return [
        waiver
        for waivers in get_waivers_by_athlete(club.id, athlete_ids).values()
        for waiver in waivers
        if waiver.template.is_required and waiver.get_status(club.today) is not WaiverStatus.SIGNED
    ]
