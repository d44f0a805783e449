from datetime import date

import pytest
import time_machine

from tenring.eligibility.expiry import get_earliest_expiries
from tenring.eligibility.tasks import expire_licenses
from tests.eligibility.factories import CertificationFactory, LicenseFactory, WaiverSignatureFactory
from tests.notifications.queries import list_notification_kinds
from tests.support.factories import ClubFactory, GuardianLinkFactory, MembershipFactory

pytestmark = pytest.mark.usefixtures("database")


@time_machine.travel("2027-03-01T12:00Z")
@pytest.mark.parametrize(
    ("expires_on", "expected_kinds"),
    [
        (date(2027, 4, 1), []),
        (date(2027, 3, 31), ["eligibility.license_expiring"]),
        (date(2027, 3, 1), ["eligibility.license_expiring"]),
        (date(2027, 2, 28), ["eligibility.license_expired"]),
    ],
)
def test_repeated_job_notifies_member_of_two_clubs_once(expires_on, expected_kinds):
    athlete = LicenseFactory(expires_on=expires_on).user
    MembershipFactory(user=athlete)

    expire_licenses.run()
    expire_licenses.run()

    assert list_notification_kinds(athlete) == expected_kinds


def test_job_notifies_guardian():
    link = GuardianLinkFactory()
    LicenseFactory(user=link.athlete, expires_on=date(2021, 1, 1))

    expire_licenses.run()

    assert list_notification_kinds(link.follower) == ["eligibility.license_expired"]


def test_renewed_license_is_no_longer_marked_expired(client):
    club = ClubFactory()
    license = LicenseFactory(user__club=club, expires_on=date(2021, 1, 1))
    expire_licenses.run()
    body = {"number": license.number, "issuer": license.issuer, "expiresOn": "2100-01-01"}

    client.put(f"/clubs/{club.id}/license", json=body, user=license.user)

    assert license.expired_at is None


@pytest.mark.parametrize(
    ("license_year", "certification_year", "expected_expiry"),
    [
        (2027, 2030, ("license", date(2027, 1, 1))),
        (2030, 2027, ("certification", date(2027, 1, 1))),
        (2030, 2030, ("waiver", date(2028, 3, 1))),
    ],
)
def test_earliest_expiry_considers_every_kind(license_year, certification_year, expected_expiry):
    signature = WaiverSignatureFactory(signed_on=date(2027, 3, 1))
    club, athlete = signature.template.club, signature.user
    LicenseFactory(user=athlete, expires_on=date(license_year, 1, 1))
    CertificationFactory(
        certification_type__club=club, user=athlete, expires_on=date(certification_year, 1, 1)
    )

    expiry = get_earliest_expiries(club, [athlete.id])[athlete.id]

    assert (expiry.kind, expiry.expires_on) == expected_expiry


def test_permanent_renewal_replaces_expired_certification():
    certification = CertificationFactory(expires_on=date(2021, 1, 1))
    certification_type, athlete = certification.certification_type, certification.user
    CertificationFactory(certification_type=certification_type, user=athlete)

    assert get_earliest_expiries(certification_type.club, [athlete.id]) == {}
