from datetime import date

import pytest
import time_machine

from tenring.eligibility.waivers.status import list_pending_waivers
from tests.eligibility.factories import WaiverSignatureFactory, WaiverTemplateFactory
from tests.notifications.queries import list_notification_kinds
from tests.support.factories import (
    AthleteFactory,
    ClubFactory,
    CoachFactory,
    GuardianLinkFactory,
    GuestFactory,
    OrganizerFactory,
    UploadFactory,
)

TEMPLATE_REQUESTS = [
    ("GET", "/clubs/{club_id}/waiver-templates"),
    ("GET", "/waiver-templates/{id}"),
    ("GET", "/waiver-templates/{id}/athletes?isSigned=true"),
    ("PATCH", "/waiver-templates/{id}"),
]


def create_template(client, club, user, content_type="application/pdf", **values):
    file = UploadFactory(owner_id=user.id, content_type=content_type)
    body = {"clubId": club.id, "title": "Range safety rules", "fileId": file.id, **values}
    return client.post("/waiver-templates", json=body, user=user)


def list_athletes(client, template, query):
    path = f"/waiver-templates/{template.id}/athletes?{query}"
    items = client.get(path, user=OrganizerFactory(club=template.club)).json["items"]
    return [(item["athlete"]["name"], item["waiver"]["status"]) for item in items]


def test_new_template_is_required_version_1(client):
    club = ClubFactory()

    response = create_template(client, club, OrganizerFactory(club=club))

    assert response.status_code == 201
    assert (response.json["version"], response.json["isRequired"]) == (1, True)


def test_template_file_must_be_pdf(client):
    club = ClubFactory()

    response = create_template(client, club, OrganizerFactory(club=club), "image/png")

    assert response.json["code"] == "wrong_file_type"


def test_coach_cannot_create_template(client):
    club = ClubFactory()

    assert create_template(client, club, CoachFactory(club=club)).status_code == 403


@pytest.mark.parametrize(
    ("is_required", "expected_kinds"), [(True, ["eligibility.waiver_published"]), (False, [])]
)
def test_only_required_template_notifies_athlete_and_guardian(client, is_required, expected_kinds):
    link = GuardianLinkFactory()

    create_template(client, link.club, OrganizerFactory(club=link.club), isRequired=is_required)

    assert list_notification_kinds(link.athlete) == expected_kinds
    assert list_notification_kinds(link.follower) == expected_kinds


def test_repeated_request_with_new_pdf_publishes_one_version(client):
    template = WaiverTemplateFactory()
    organizer = OrganizerFactory(club=template.club)
    path = f"/waiver-templates/{template.id}"
    body = {"fileId": UploadFactory(owner_id=organizer.id).id}

    client.patch(path, json=body, user=organizer)
    client.patch(path, json=body, user=organizer)

    versions = client.get(path, user=organizer).json["versions"]
    assert [version["version"] for version in versions] == [2, 1]


def test_changing_settings_keeps_version(client):
    template = WaiverTemplateFactory()
    body = {"title": "House rules", "validMonths": None, "fileId": template.current_file.id}

    client.patch(
        f"/waiver-templates/{template.id}", json=body, user=OrganizerFactory(club=template.club)
    )

    assert (template.title, template.valid_months, template.version) == ("House rules", None, 1)


@pytest.mark.parametrize(("is_archived", "expected_count"), [(True, 0), (False, 1)])
def test_athlete_sees_template_unless_archived(client, is_archived, expected_count):
    template = WaiverTemplateFactory(is_archived=not is_archived)
    organizer, athlete = OrganizerFactory(club=template.club), AthleteFactory(club=template.club)

    client.patch(
        f"/waiver-templates/{template.id}", json={"isArchived": is_archived}, user=organizer
    )

    waivers = client.get(f"/clubs/{template.club_id}/waivers", user=athlete).json
    assert len(waivers) == expected_count


def test_archived_template_still_lists_signatures(client):
    signature = WaiverSignatureFactory(template__is_archived=True, user__name="Ana")

    assert list_athletes(client, signature.template, "isSigned=true") == [("Ana", "signed")]


def test_coverage_counts_each_active_athlete_once(client):
    template = WaiverTemplateFactory()
    signed_athlete, _ = AthleteFactory.create_batch(2, club=template.club)
    WaiverSignatureFactory.create_batch(2, template=template, user=signed_athlete)
    WaiverSignatureFactory(template=template, user=GuestFactory(club=template.club))

    [coverage] = client.get(
        f"/clubs/{template.club_id}/waiver-templates", user=OrganizerFactory(club=template.club)
    ).json

    assert (coverage["signedCount"], coverage["athleteCount"]) == (1, 2)


@time_machine.travel("2027-03-01T12:00Z")
def test_athlete_lists_split_by_valid_signature(client):
    template = WaiverTemplateFactory(version=2)
    WaiverSignatureFactory(template=template, user__name="Ana", signed_on=date(2026, 3, 1))
    WaiverSignatureFactory(template=template, user__name="Ben", signed_on=date(2026, 2, 28))
    WaiverSignatureFactory(template=template, user__name="Cem", version=1)
    AthleteFactory(club=template.club, name="Dia")

    signed_athletes = list_athletes(client, template, "isSigned=true")
    other_athletes = list_athletes(client, template, "isSigned=false")

    assert signed_athletes == [("Ana", "signed")]
    assert other_athletes == [("Ben", "expired"), ("Cem", "outdated"), ("Dia", "unsigned")]


@pytest.mark.parametrize(("search", "expected_count"), [("cost", 1), ("%25", 0)])
def test_athlete_search_matches_literal_text(client, search, expected_count):
    template = WaiverTemplateFactory()
    AthleteFactory(club=template.club, name="Elena Costa")

    assert len(list_athletes(client, template, f"isSigned=false&search={search}")) == expected_count


def test_athlete_list_has_constant_statement_count(client):
    template = WaiverSignatureFactory().template
    organizer = OrganizerFactory(club=template.club)
    path = f"/waiver-templates/{template.id}/athletes?isSigned=true"
    expected_count = client.count_statements(path, organizer)

    WaiverSignatureFactory.create_batch(3, template=template)

    assert client.count_statements(path, organizer) == expected_count


@pytest.mark.parametrize(("method", "path"), TEMPLATE_REQUESTS)
def test_template_routes_need_organizer_of_same_club(client, method, path):
    template = WaiverTemplateFactory()
    url = path.format(id=template.id, club_id=template.club_id)
    users = [CoachFactory(club=template.club), OrganizerFactory()]

    responses = [client.open(url, method=method, json={}, user=user) for user in users]

    assert [response.status_code for response in responses] == [403, 404]


@pytest.mark.usefixtures("database")
def test_pending_waivers_omit_signed_and_optional_ones():
    signature = WaiverSignatureFactory()
    club = signature.template.club
    WaiverTemplateFactory(club=club, is_required=False)
    unsigned_template = WaiverTemplateFactory(club=club)

    waivers = list_pending_waivers(club, [signature.user_id])

    assert [waiver.template for waiver in waivers] == [unsigned_template]
