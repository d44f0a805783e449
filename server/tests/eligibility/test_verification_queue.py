from datetime import UTC, date, datetime

import pytest

from tenring.eligibility.documents.verification_queue import (
    VerificationSummary,
    get_verification_summary,
)
from tenring.eligibility.models import DocumentStatus
from tests.eligibility.factories import CertificationFactory, LicenseFactory, VerifiedLicenseFactory
from tests.support.factories import ClubFactory, CoachFactory, FollowerFactory, OrganizerFactory

OLD_INSTANT = datetime(2020, 1, 6, tzinfo=UTC)


@pytest.fixture
def club(database):
    return ClubFactory()


def create_pending_certification(club, **values):
    return CertificationFactory(
        certification_type__club=club, review_status=DocumentStatus.PENDING, **values
    )


def fetch_queue(client, club, **query):
    path = f"/clubs/{club.id}/pending-documents"
    return client.get(path, query_string=query, user=OrganizerFactory(club=club)).json


def test_queue_pages_through_both_kinds_oldest_first(client, club):
    license = LicenseFactory(user__club=club)
    certification = create_pending_certification(club, created_at=OLD_INSTANT)

    first_page = fetch_queue(client, club, limit=1)
    second_page = fetch_queue(client, club, limit=1, cursor=first_page["nextCursor"])

    assert first_page["items"][0]["certification"]["id"] == str(certification.id)
    assert second_page["items"][0]["license"]["id"] == str(license.id)


def test_queue_omits_decided_and_expired_documents(client, club):
    VerifiedLicenseFactory(club=club)
    LicenseFactory(user__club=club, expires_on=date(2021, 1, 1))
    CertificationFactory(certification_type__club=club)
    create_pending_certification(club, expires_on=date(2021, 1, 1))

    assert fetch_queue(client, club)["items"] == []


def test_queue_omits_documents_of_people_who_shoot_elsewhere(client, club):
    LicenseFactory()
    LicenseFactory(user=FollowerFactory(club=club))
    create_pending_certification(ClubFactory())

    assert fetch_queue(client, club)["items"] == []


def test_queue_needs_organizer_of_same_club(client, club):
    users = [CoachFactory(club=club), OrganizerFactory()]

    responses = [client.get(f"/clubs/{club.id}/pending-documents", user=user) for user in users]

    assert [response.status_code for response in responses] == [403, 404]


def test_queue_has_constant_statement_count(client, club):
    organizer = OrganizerFactory(club=club)
    path = f"/clubs/{club.id}/pending-documents"
    expected_count = client.count_statements(path, organizer)

    for _ in range(3):
        LicenseFactory(user__club=club)
        create_pending_certification(club)

    assert client.count_statements(path, organizer) == expected_count


def test_summary_has_count_and_oldest_submission(club):
    LicenseFactory(user__club=club, submitted_at=OLD_INSTANT)
    create_pending_certification(club)

    assert get_verification_summary(club) == VerificationSummary(2, OLD_INSTANT)
