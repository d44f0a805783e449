from uuid import uuid4

import pytest

from tenring.marketplace.models import ProductStatus
from tenring.messaging.content_reports import count_open_reports
from tests.marketplace.factories import ProductFactory
from tests.messaging.factories import ContentReportFactory, GroupThreadFactory, MessageFactory
from tests.notifications.queries import list_notification_kinds
from tests.support.factories import AthleteFactory, ClubFactory, CoachFactory, OrganizerFactory


@pytest.fixture
def club(database):
    return ClubFactory()


@pytest.fixture
def organizer(club):
    return OrganizerFactory(club=club)


@pytest.fixture
def message(club):
    return MessageFactory(thread__club=club, body="Buy now")


def report_content(client, user, **values):
    return client.post("/content-reports", json={"reason": "spam", **values}, user=user)


def list_reports(client, club, organizer, query=""):
    return client.get(f"/clubs/{club.id}/content-reports?{query}", user=organizer).json["items"]


def resolve_report(client, report_id, user, resolution):
    path = f"/content-reports/{report_id}/resolve"
    return client.post(path, json={"resolution": resolution}, user=user)


def test_repeated_report_is_stored_and_notified_once(client, club, organizer, message):
    athlete = AthleteFactory(club=club)
    request = ("/content-reports", {"reason": "spam", "messageId": message.id}, athlete)

    client.post_concurrently([request] * 3)

    assert count_open_reports(club.id) == 1
    assert list_notification_kinds(organizer) == ["moderation.reported"]


def test_report_keeps_text_that_sender_deletes(client, club, organizer, message):
    report_content(client, AthleteFactory(club=club), messageId=message.id)

    client.delete(f"/messages/{message.id}", user=message.sender)

    assert list_reports(client, club, organizer)[0]["content"] == "Buy now"


def test_only_participant_reports_message(client, club, organizer):
    message = MessageFactory(thread=GroupThreadFactory(club=club))

    assert report_content(client, organizer, messageId=message.id).status_code == 404


def test_listing_of_another_club_cannot_be_reported(client, organizer):
    assert report_content(client, organizer, productId=ProductFactory().id).status_code == 404


@pytest.mark.parametrize("values", [{}, {"messageId": uuid4(), "productId": uuid4()}])
def test_report_needs_exactly_one_subject(client, organizer, values):
    assert report_content(client, organizer, **values).status_code == 422


@pytest.mark.parametrize(
    ("resolution", "expected_body"), [("removed", ""), ("dismissed", "Buy now")]
)
def test_resolution_closes_all_reports_of_message(
    client, club, organizer, message, resolution, expected_body
):
    report, _ = ContentReportFactory.create_batch(2, message=message)

    resolve_report(client, report.id, organizer, resolution)

    resolved_reports = list_reports(client, club, organizer, "isResolved=true")
    assert [item["resolution"] for item in resolved_reports] == [resolution] * 2
    assert message.body == expected_body


def test_removal_archives_listing(client, club, organizer):
    product = ProductFactory(club=club)
    report_content(client, AthleteFactory(club=club), productId=product.id)
    [report] = list_reports(client, club, organizer)

    resolve_report(client, report["id"], organizer, "removed")

    assert (product.status, product.is_archived_by_organizer) == (ProductStatus.ARCHIVED, True)


def test_one_of_two_conflicting_decisions_applies(client, organizer, message):
    report = ContentReportFactory(message=message)
    path = f"/content-reports/{report.id}/resolve"

    responses = client.post_concurrently(
        [(path, {"resolution": resolution}, organizer) for resolution in ("removed", "dismissed")]
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert message.is_deleted is (report.resolution == "removed")


def test_queue_needs_organizer_of_same_club(client, club):
    users = [CoachFactory(club=club), OrganizerFactory()]

    responses = [client.get(f"/clubs/{club.id}/content-reports", user=user) for user in users]

    assert [response.status_code for response in responses] == [403, 404]


def test_resolution_needs_organizer_of_same_club(client, club, message):
    report = ContentReportFactory(message=message)
    users = [CoachFactory(club=club), OrganizerFactory()]

    responses = [resolve_report(client, report.id, user, "removed") for user in users]

    assert [response.status_code for response in responses] == [403, 404]


def test_queue_has_constant_statement_count(client, club, organizer, message):
    path = f"/clubs/{club.id}/content-reports"
    expected_count = client.count_statements(path, organizer)

    ContentReportFactory.create_batch(3, message=message)

    assert client.count_statements(path, organizer) == expected_count
