from datetime import date

import pytest

from tenring.clubs.models import MembershipStatus
from tenring.core.errors import ForbiddenError
from tenring.eligibility.gate import Activity, list_ineligibility_reasons, require_eligibility
from tenring.eligibility.models import DocumentStatus
from tenring.lanes.models import LaneRuleKind
from tests.eligibility.factories import (
    CertificationFactory,
    LicenseFactory,
    VerifiedLicenseFactory,
    WaiverSignatureFactory,
    WaiverTemplateFactory,
)
from tests.lanes.factories import LaneFactory, LaneRuleFactory
from tests.support.database import record_statements
from tests.support.factories import AthleteFactory, CertificationTypeFactory, MembershipFactory

pytestmark = pytest.mark.usefixtures("database")

DAY = date(2027, 3, 2)
PREVIOUS_DAY = date(2027, 3, 1)


def list_codes(club, athlete, lane=None, day=DAY):
    [reasons] = list_ineligibility_reasons(club.id, [Activity(athlete.id, day, lane)])
    return [reason.code for reason in reasons]


def build_certification_rule(certification_type):
    return LaneRuleFactory(kind=LaneRuleKind.CERTIFICATION, certification_type=certification_type)


def test_require_eligibility_names_unsigned_waiver():
    template = WaiverTemplateFactory()
    athlete = AthleteFactory(club=template.club)

    with pytest.raises(ForbiddenError) as raised:
        require_eligibility(template.club_id, Activity(athlete.id, DAY))

    assert raised.value.details["reasons"] == [
        {"code": "waiver_unsigned", "subjectId": str(template.id), "subjectName": template.title}
    ]


@pytest.mark.parametrize("values", [{"is_required": False}, {"is_archived": True}])
def test_optional_or_archived_waiver_is_not_needed(values):
    club = WaiverTemplateFactory(**values).club

    assert list_codes(club, AthleteFactory(club=club)) == []


def test_signature_of_previous_version_is_outdated():
    template = WaiverTemplateFactory(version=2)
    signature = WaiverSignatureFactory(template=template, version=1, signed_on=DAY)

    assert list_codes(template.club, signature.user) == ["waiver_outdated"]


@pytest.mark.parametrize(
    ("signed_on", "valid_months", "day", "expected_codes"),
    [
        (date(2026, 3, 2), 12, DAY, []),
        (date(2026, 3, 1), 12, DAY, ["waiver_expired"]),
        (date(2027, 1, 31), 1, date(2027, 2, 28), []),
        (date(2027, 1, 31), 1, PREVIOUS_DAY, ["waiver_expired"]),
        (date(2001, 1, 1), None, DAY, []),
    ],
)
def test_signature_validity_is_judged_on_activity_day(signed_on, valid_months, day, expected_codes):
    template = WaiverTemplateFactory(valid_months=valid_months)
    signature = WaiverSignatureFactory(template=template, signed_on=signed_on)

    assert list_codes(template.club, signature.user, day=day) == expected_codes


def test_older_signature_recorded_later_does_not_replace_valid_signature():
    signature = WaiverSignatureFactory(signed_on=DAY)
    template, athlete = signature.template, signature.user
    WaiverSignatureFactory(template=template, user=athlete, signed_on=date(2020, 1, 1))

    assert list_codes(template.club, athlete) == []


@pytest.mark.parametrize(
    ("values", "expected_codes"),
    [
        ({"expires_on": DAY}, []),
        ({"expires_on": PREVIOUS_DAY}, ["membership_expired"]),
        ({"status": MembershipStatus.GUEST}, ["membership_required"]),
        ({"status": MembershipStatus.SUSPENDED}, ["membership_required"]),
    ],
)
def test_member_rule_needs_active_unexpired_membership(values, expected_codes):
    lane = LaneFactory(rules=[LaneRuleFactory(kind=LaneRuleKind.MEMBER)])
    membership = MembershipFactory(club=lane.club, **values)

    assert list_codes(lane.club, membership.user, lane) == expected_codes


@pytest.mark.parametrize(
    ("values", "expected_codes"),
    [
        ({"expires_on": DAY}, []),
        ({"expires_on": PREVIOUS_DAY}, ["license_expired"]),
        ({"status": DocumentStatus.REJECTED}, ["license_rejected"]),
        ({"reviews": []}, ["license_pending"]),
    ],
)
def test_licensed_rule_needs_verified_unexpired_license(values, expected_codes):
    lane = LaneFactory(rules=[LaneRuleFactory()])
    license = VerifiedLicenseFactory(club=lane.club, **values)

    assert list_codes(lane.club, license.user, lane) == expected_codes


def test_licensed_rule_reports_missing_license():
    lane = LaneFactory(rules=[LaneRuleFactory()])

    assert list_codes(lane.club, AthleteFactory(club=lane.club), lane) == ["license_missing"]


def test_license_verified_in_another_club_does_not_count():
    lane = LaneFactory(rules=[LaneRuleFactory()])
    athlete = AthleteFactory(club=lane.club)
    VerifiedLicenseFactory(user=athlete, club=MembershipFactory(user=athlete).club)

    assert list_codes(lane.club, athlete, lane) == ["license_pending"]


@pytest.mark.parametrize(
    ("certifications", "expected_codes"),
    [
        ([{"expires_on": DAY}], []),
        ([], ["certification_missing"]),
        ([{"review_status": DocumentStatus.REJECTED}], ["certification_missing"]),
        ([{"review_status": DocumentStatus.PENDING}], ["certification_pending"]),
        ([{"expires_on": PREVIOUS_DAY}], ["certification_expired"]),
        ([{"expires_on": PREVIOUS_DAY}, {"expires_on": None}], []),
    ],
)
def test_certification_rule_needs_one_verified_certification(certifications, expected_codes):
    certification_type = CertificationTypeFactory()
    club = certification_type.club
    lane = LaneFactory(club=club, rules=[build_certification_rule(certification_type)])
    athlete = AthleteFactory(club=club)
    for values in certifications:
        CertificationFactory(certification_type=certification_type, user=athlete, **values)

    assert list_codes(club, athlete, lane) == expected_codes


def test_certification_of_another_type_does_not_count():
    certification = CertificationFactory()
    club = certification.certification_type.club
    rule = build_certification_rule(CertificationTypeFactory(club=club))
    lane = LaneFactory(club=club, rules=[rule])

    assert list_codes(club, certification.user, lane) == ["certification_missing"]


@pytest.mark.parametrize("athlete_count", [1, 5])
def test_gate_runs_one_statement_per_record_kind(app, athlete_count):
    club = WaiverTemplateFactory().club
    certification_rule = build_certification_rule(CertificationTypeFactory(club=club))
    rules = [LaneRuleFactory(), LaneRuleFactory(kind=LaneRuleKind.MEMBER), certification_rule]
    lane = LaneFactory(club=club, rules=rules)
    licenses = LicenseFactory.create_batch(athlete_count, user__club=club)
    activities = [Activity(license.user_id, DAY, lane) for license in licenses]

    with app.test_request_context(), record_statements() as statements:
        list_ineligibility_reasons(club.id, activities)

    assert len(statements) == 4
