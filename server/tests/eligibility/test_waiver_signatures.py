from datetime import date
from uuid import uuid4

import pytest
import time_machine

from tenring.clubs.models import MembershipStatus
from tests.eligibility.factories import WaiverSignatureFactory, WaiverTemplateFactory
from tests.support.factories import (
    AthleteFactory,
    AthleteLinkFactory,
    CoachFactory,
    FollowerFactory,
    GuardianLinkFactory,
    GuestFactory,
    MinorFactory,
    OrganizerFactory,
    UploadFactory,
)


def build_signature_body(template, signer, **values):
    return {
        "id": uuid4(),
        "templateId": template.id,
        "version": template.version,
        "signedName": signer.name,
        "fileId": UploadFactory(owner_id=signer.id, content_type="image/png").id,
        "hasAgreed": True,
        **values,
    }


def sign_waiver(client, template, signer, **values):
    body = build_signature_body(template, signer, **values)
    return client.post("/waiver-signatures", json=body, user=signer)


def record_paper_waiver(client, template, athlete, user, signed_on="2020-02-01"):
    body = {
        "id": uuid4(),
        "templateId": template.id,
        "version": template.version,
        "userId": athlete.id,
        "signedName": "Claire Martin",
        "signedOn": signed_on,
    }
    return client.post("/waiver-signatures/paper", json=body, user=user)


def list_statuses(client, template, athlete):
    response = client.get(f"/clubs/{template.club_id}/waivers", user=athlete)
    return [waiver["status"] for waiver in response.json]


@pytest.mark.parametrize("signer_factory", [AthleteFactory, GuestFactory])
def test_signing_marks_waiver_as_signed(client, signer_factory):
    template = WaiverTemplateFactory()
    signer = signer_factory(club=template.club)

    response = sign_waiver(client, template, signer)

    assert response.status_code == 201
    assert list_statuses(client, template, signer) == ["signed"]


def test_signature_stores_version_and_hash_of_current_pdf(client):
    template = WaiverTemplateFactory(version=3)

    response = sign_waiver(client, template, AthleteFactory(club=template.club))

    assert response.json["signedVersion"]["version"] == 3
    assert response.json["pdfSha256"] == template.versions[0].file.sha256


def test_signing_superseded_version_returns_409(client):
    template = WaiverTemplateFactory(version=2)

    response = sign_waiver(client, template, AthleteFactory(club=template.club), version=1)

    assert (response.status_code, response.json["code"]) == (409, "waiver_superseded")


def test_concurrent_replays_create_one_signature(client):
    template = WaiverTemplateFactory()
    athlete = AthleteFactory(club=template.club)
    request = ("/waiver-signatures", build_signature_body(template, athlete), athlete)

    responses = client.post_concurrently([request] * 3)

    assert sorted(response.status_code for response in responses) == [200, 200, 201]


def test_guardian_signs_for_minor(client):
    link = GuardianLinkFactory()
    template = WaiverTemplateFactory(club=link.club)

    response = sign_waiver(client, template, link.follower, userId=link.athlete_id)

    assert response.json["signer"]["id"] == str(link.follower_id)
    assert list_statuses(client, template, link.athlete) == ["signed"]


@time_machine.travel("2027-03-01T12:00Z")
@pytest.mark.parametrize("date_of_birth", [date(2012, 1, 1), date(2009, 3, 2), None])
def test_own_signature_of_minor_is_refused(client, date_of_birth):
    template = WaiverTemplateFactory()
    minor = AthleteFactory(club=template.club, date_of_birth=date_of_birth)

    response = sign_waiver(client, template, minor)

    assert (response.status_code, response.json["code"]) == (403, "guardian_signature_required")


@time_machine.travel("2027-03-01T12:00Z")
def test_guardian_cannot_sign_from_18th_birthday(client):
    link = GuardianLinkFactory(athlete__date_of_birth=date(2009, 3, 1))
    template = WaiverTemplateFactory(club=link.club)

    response = sign_waiver(client, template, link.follower, userId=link.athlete_id)

    assert response.status_code == 404


def test_follower_cannot_sign_for_followed_athlete(client):
    link = AthleteLinkFactory()
    template = WaiverTemplateFactory(club=link.club)

    response = sign_waiver(client, template, link.follower, userId=link.athlete_id)

    assert response.status_code == 404


def test_organizer_cannot_sign_digitally_for_athlete(client):
    template = WaiverTemplateFactory()
    athlete = AthleteFactory(club=template.club)

    response = sign_waiver(
        client, template, OrganizerFactory(club=template.club), userId=athlete.id
    )

    assert (response.status_code, response.json["code"]) == (403, "cannot_act_for_athlete")


@pytest.mark.parametrize(
    ("signer_factory", "values"),
    [(FollowerFactory, {}), (AthleteFactory, {"status": MembershipStatus.SUSPENDED})],
)
def test_follower_or_suspended_member_cannot_sign(client, signer_factory, values):
    template = WaiverTemplateFactory()

    response = sign_waiver(client, template, signer_factory(club=template.club, **values))

    assert response.status_code == 403


def test_member_of_another_club_cannot_sign(client):
    assert sign_waiver(client, WaiverTemplateFactory(), AthleteFactory()).status_code == 404


def test_archived_waiver_cannot_be_signed(client):
    template = WaiverTemplateFactory(is_archived=True)

    assert sign_waiver(client, template, AthleteFactory(club=template.club)).status_code == 404


@pytest.mark.parametrize("values", [{"hasAgreed": False}, {"signedName": " "}, {"fileId": None}])
def test_signing_needs_name_drawing_and_agreement(client, values):
    template = WaiverTemplateFactory()

    response = sign_waiver(client, template, AthleteFactory(club=template.club), **values)

    assert response.json["details"]["fields"].keys() == values.keys()


def test_signing_refuses_drawing_of_another_user(client):
    template = WaiverTemplateFactory()
    drawing = UploadFactory(content_type="image/png")

    response = sign_waiver(client, template, AthleteFactory(club=template.club), fileId=drawing.id)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("reader_factory", "expected_can_sign"), [(GuestFactory, True), (MinorFactory, False)]
)
def test_document_tells_whether_reader_can_sign(client, reader_factory, expected_can_sign):
    template = WaiverTemplateFactory()
    reader = reader_factory(club=template.club)

    response = client.get(f"/waiver-templates/{template.id}/document", user=reader)

    assert response.json["canSign"] is expected_can_sign


@time_machine.travel("2027-03-01T12:00Z")
def test_paper_waiver_is_valid_from_its_own_date(client):
    template = WaiverTemplateFactory()
    minor = MinorFactory(club=template.club)

    record_paper_waiver(client, template, minor, OrganizerFactory(club=template.club), "2027-02-01")

    [waiver] = client.get(f"/clubs/{template.club_id}/waivers", user=minor).json
    assert (waiver["status"], waiver["validUntil"]) == ("signed", "2028-02-01")


@time_machine.travel("2027-03-01T12:00Z")
def test_paper_waiver_cannot_be_dated_in_future(client):
    template = WaiverTemplateFactory()
    organizer = OrganizerFactory(club=template.club)

    response = record_paper_waiver(client, template, organizer, organizer, "2027-03-02")

    assert (response.status_code, response.json["details"]) == (422, {"field": "signedOn"})


@pytest.mark.parametrize("user_factory", [AthleteFactory, CoachFactory])
def test_only_organizer_records_paper_waiver(client, user_factory):
    template = WaiverTemplateFactory()
    user = user_factory(club=template.club)

    assert record_paper_waiver(client, template, user, user).status_code == 403


def test_paper_waiver_needs_member_of_same_club(client):
    template = WaiverTemplateFactory()
    organizer = OrganizerFactory(club=template.club)

    assert record_paper_waiver(client, template, AthleteFactory(), organizer).status_code == 404


def test_record_keeps_pdf_of_signed_version(client):
    template = WaiverTemplateFactory(version=2)
    signature = WaiverSignatureFactory(template=template, version=1)

    record = client.get(f"/waiver-signatures/{signature.id}", user=signature.user).json

    assert record["status"] == "outdated"
    assert record["signature"]["signedVersion"]["file"]["id"] == str(template.versions[1].file_id)


@pytest.mark.parametrize("user_factory", [AthleteFactory, CoachFactory, GuestFactory])
def test_record_is_hidden_from_other_members(client, user_factory):
    signature = WaiverSignatureFactory()
    user = user_factory(club=signature.template.club)

    assert client.get(f"/waiver-signatures/{signature.id}", user=user).status_code == 404
