"""Lists what athletes lack for a lane or a tournament on the date of the activity."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from functools import cached_property
from uuid import UUID

from marshmallow import fields
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from tenring.clubs.models import CertificationType, Membership, MembershipStatus
from tenring.core.errors import ForbiddenError
from tenring.core.schemas import BaseSchema
from tenring.eligibility.models import Certification, DocumentStatus, License
from tenring.eligibility.waivers.status import AthleteWaiver, WaiverStatus, get_waivers_by_athlete
from tenring.extensions import db
from tenring.lanes.models import Lane, LaneRule, LaneRuleKind


class IneligibilityCode(StrEnum):
    WAIVER_UNSIGNED = "waiver_unsigned"
    WAIVER_OUTDATED = "waiver_outdated"
    WAIVER_EXPIRED = "waiver_expired"
    MEMBERSHIP_REQUIRED = "membership_required"
    MEMBERSHIP_EXPIRED = "membership_expired"
    LICENSE_MISSING = "license_missing"
    LICENSE_PENDING = "license_pending"
    LICENSE_REJECTED = "license_rejected"
    LICENSE_EXPIRED = "license_expired"
    CERTIFICATION_MISSING = "certification_missing"
    CERTIFICATION_PENDING = "certification_pending"
    CERTIFICATION_EXPIRED = "certification_expired"


CODE_BY_WAIVER_STATUS = {
    WaiverStatus.UNSIGNED: IneligibilityCode.WAIVER_UNSIGNED,
    WaiverStatus.OUTDATED: IneligibilityCode.WAIVER_OUTDATED,
    WaiverStatus.EXPIRED: IneligibilityCode.WAIVER_EXPIRED,
}
CODE_BY_LICENSE_STATUS = {
    DocumentStatus.PENDING: IneligibilityCode.LICENSE_PENDING,
    DocumentStatus.REJECTED: IneligibilityCode.LICENSE_REJECTED,
    DocumentStatus.EXPIRED: IneligibilityCode.LICENSE_EXPIRED,
}


@dataclass(frozen=True)
class Activity:
    """An athlete shooting on `day`. Without a `lane`, as in a tournament, only waivers apply."""

    athlete_id: UUID
    day: date
    lane: Lane | None = None


@dataclass(frozen=True)
class IneligibilityReason:
    """The subject is the waiver template or the certification type, where there is one."""

    code: IneligibilityCode
    subject_id: UUID | None = None
    subject_name: str | None = None


class IneligibilityReasonSchema(BaseSchema):
    code = fields.Enum(IneligibilityCode, by_value=True, required=True)
    subject_id = fields.UUID(required=True, allow_none=True)
    subject_name = fields.String(required=True, allow_none=True)


def list_ineligibility_reasons(
    club_id: UUID, activities: Sequence[Activity]
) -> list[list[IneligibilityReason]]:
    """Return the reasons of each activity, in the order of `activities`.

    Once `Lane.rules` is loaded, the statement count does not depend on the number of activities.
    """
    records = _AthleteRecords(club_id, {activity.athlete_id for activity in activities})
    return [
        [*_check_waivers(records, activity), *_check_lane_rules(records, activity)]
        for activity in activities
    ]


def require_eligibility(club_id: UUID, activity: Activity) -> None:
    """Raise 403 `not_eligible`, with the serialized reasons in `details["reasons"]`."""
    [reasons] = list_ineligibility_reasons(club_id, [activity])
    if reasons:
        codes = ", ".join(reason.code for reason in reasons)
        raise ForbiddenError(
            "not_eligible",
            f"athlete_id={activity.athlete_id} is not eligible on day={activity.day}: {codes}",
            {"reasons": IneligibilityReasonSchema(many=True).dump(reasons)},
        )


@dataclass
class _AthleteRecords:
    """Loads each kind of record for all athletes at once, when a rule first needs it."""

    club_id: UUID
    athlete_ids: set[UUID]

    @cached_property
    def waivers(self) -> dict[UUID, list[AthleteWaiver]]:
        return get_waivers_by_athlete(self.club_id, self.athlete_ids)

    @cached_property
    def memberships(self) -> dict[UUID, Membership]:
        statement = select(Membership).where(
            Membership.club_id == self.club_id, Membership.user_id.in_(self.athlete_ids)
        )
        return {membership.user_id: membership for membership in db.session.scalars(statement)}

    @cached_property
    def licenses(self) -> dict[UUID, License]:
        statement = (
            select(License)
            .options(joinedload(License.reviews))
            .where(License.user_id.in_(self.athlete_ids))
        )
        return {license.user_id: license for license in db.session.scalars(statement).unique()}

    @cached_property
    def certifications(self) -> dict[UUID, list[Certification]]:
        statement = select(Certification).where(Certification.user_id.in_(self.athlete_ids))
        certifications = defaultdict(list)
        for certification in db.session.scalars(statement):
            certifications[certification.user_id].append(certification)
        return certifications


def _check_waivers(records: _AthleteRecords, activity: Activity) -> list[IneligibilityReason]:
    reasons = []
    for waiver in records.waivers[activity.athlete_id]:
        code = CODE_BY_WAIVER_STATUS.get(waiver.get_status(activity.day))
        if code and waiver.template.is_required:
            reasons.append(IneligibilityReason(code, waiver.template.id, waiver.template.title))
    return reasons


def _check_lane_rules(records: _AthleteRecords, activity: Activity) -> list[IneligibilityReason]:
    rules = activity.lane.rules if activity.lane else []
    return [reason for rule in rules if (reason := _check_lane_rule(records, activity, rule))]


def _check_lane_rule(
    records: _AthleteRecords, activity: Activity, rule: LaneRule
) -> IneligibilityReason | None:
    athlete_id, day = activity.athlete_id, activity.day
    if rule.certification_type:
        return _check_certification(
            records.certifications[athlete_id], rule.certification_type, day
        )
    if rule.kind is LaneRuleKind.LICENSED:
        return _check_license(records.licenses.get(athlete_id), records.club_id, day)
    return _check_membership(records.memberships.get(athlete_id), day)


def _check_membership(membership: Membership | None, day: date) -> IneligibilityReason | None:
    if membership is None or membership.status is not MembershipStatus.ACTIVE:
        return IneligibilityReason(IneligibilityCode.MEMBERSHIP_REQUIRED)
    if membership.expires_on and membership.expires_on < day:
        return IneligibilityReason(IneligibilityCode.MEMBERSHIP_EXPIRED)
    return None


def _check_license(license: License | None, club_id: UUID, day: date) -> IneligibilityReason | None:
    if license is None:
        return IneligibilityReason(IneligibilityCode.LICENSE_MISSING)
    code = CODE_BY_LICENSE_STATUS.get(license.get_status(club_id, day))
    return IneligibilityReason(code) if code else None


def _check_certification(
    certifications: list[Certification], certification_type: CertificationType, day: date
) -> IneligibilityReason | None:
    statuses = {
        certification.get_status(day)
        for certification in certifications
        if certification.certification_type_id == certification_type.id
    }
    if DocumentStatus.VERIFIED in statuses:
        return None
    if DocumentStatus.PENDING in statuses:
        code = IneligibilityCode.CERTIFICATION_PENDING
    elif DocumentStatus.EXPIRED in statuses:
        code = IneligibilityCode.CERTIFICATION_EXPIRED
    else:
        code = IneligibilityCode.CERTIFICATION_MISSING
    return IneligibilityReason(code, certification_type.id, certification_type.name)
