from uuid import uuid4

import pytest

from tenring.eligibility.models import DocumentStatus
from tests.eligibility.factories import CertificationFactory
from tests.notifications.queries import list_notification_kinds
from tests.support.factories import (
    AthleteFactory,
    CertificationTypeFactory,
    ClubFactory,
    CoachFactory,
    FollowerFactory,
    GroupFactory,
    MembershipFactory,
    OrganizerFactory,
    UploadFactory,
)


@pytest.fixture
def club(database):
    return ClubFactory()


def build_body(club, **values):
    type_id = CertificationTypeFactory(club=club).id
    return {"id": uuid4(), "certificationTypeId": type_id, "issuedOn": "2020-06-01", **values}


def list_certifications(client, club, athlete):
    return client.get(f"/clubs/{club.id}/documents", user=athlete).json["certifications"]


def test_submitted_certification_is_pending(client, club):
    athlete = AthleteFactory(club=club)
    body = build_body(club, fileId=UploadFactory(owner_id=athlete.id).id)

    response = client.post("/certifications", json=body, user=athlete)

    assert (response.status_code, response.json["status"]) == (201, "pending")
    assert response.json["file"]["id"] == str(body["fileId"])


@pytest.mark.parametrize("path", ["/certifications", "/sign-offs"])
def test_replay_returns_existing_certification(client, club, path):
    organizer = OrganizerFactory(club=club)
    body = build_body(club)
    client.post(path, json=body, user=organizer)

    response = client.post(path, json=body, user=organizer)

    assert response.status_code == 200
    assert len(list_certifications(client, club, organizer)) == 1


@pytest.mark.parametrize(
    ("field", "value"), [("issuedOn", "2100-01-01"), ("expiresOn", "2020-05-31")]
)
def test_impossible_date_names_its_field(client, club, field, value):
    body = build_body(club, **{field: value})

    response = client.post("/certifications", json=body, user=AthleteFactory(club=club))

    assert (response.status_code, response.json["details"]) == (422, {"field": field})


def test_certification_refuses_file_of_another_user(client, club):
    body = build_body(club, fileId=UploadFactory().id)

    response = client.post("/certifications", json=body, user=AthleteFactory(club=club))

    assert response.status_code == 404


def test_follower_cannot_submit_certification(client, club):
    response = client.post(
        "/certifications", json=build_body(club), user=FollowerFactory(club=club)
    )

    assert response.status_code == 403


@pytest.mark.parametrize("path", ["/certifications", "/sign-offs"])
def test_type_of_another_club_returns_404(client, club, path):
    assert client.post(path, json=build_body(club), user=OrganizerFactory()).status_code == 404


def test_sign_off_by_coach_is_verified(client, club):
    athlete = AthleteFactory(club=club)
    coach = GroupFactory(club=club, members=[athlete]).coach

    response = client.post("/sign-offs", json=build_body(club, userId=athlete.id), user=coach)

    assert (response.json["status"], response.json["isSignOff"]) == ("verified", True)
    assert response.json["reviewer"]["id"] == str(coach.id)


def test_coach_cannot_sign_off_athlete_of_another_group(client, club):
    body = build_body(club, userId=AthleteFactory(club=club).id)

    assert client.post("/sign-offs", json=body, user=CoachFactory(club=club)).status_code == 404


@pytest.mark.parametrize("user_factory", [AthleteFactory, CoachFactory])
def test_athlete_or_coach_cannot_sign_off_self(client, club, user_factory):
    user = user_factory(club=club)
    GroupFactory(club=club, coach=user, members=[user])

    assert client.post("/sign-offs", json=build_body(club), user=user).status_code == 403


@pytest.mark.parametrize(
    ("is_verified", "expected_status"), [(True, "verified"), (False, "rejected")]
)
def test_decision_sets_status_and_notifies(client, club, is_verified, expected_status):
    certification = CertificationFactory(
        certification_type__club=club, review_status=DocumentStatus.PENDING
    )
    path = f"/certifications/{certification.id}/review"

    client.post(path, json={"isVerified": is_verified}, user=OrganizerFactory(club=club))

    expected_kinds = [f"eligibility.certification_{expected_status}"]
    assert certification.status == expected_status
    assert list_notification_kinds(certification.user) == expected_kinds


def test_review_needs_organizer_of_same_club(client):
    certification = CertificationFactory()
    path = f"/certifications/{certification.id}/review"
    users = [certification.user, OrganizerFactory()]

    responses = [client.post(path, json={"isVerified": True}, user=user) for user in users]

    assert [response.status_code for response in responses] == [403, 404]


@pytest.mark.parametrize(("is_sign_off", "expected_status_code"), [(False, 204), (True, 403)])
def test_holder_deletes_certification_but_not_sign_off(client, is_sign_off, expected_status_code):
    certification = CertificationFactory(is_sign_off=is_sign_off)

    response = client.delete(f"/certifications/{certification.id}", user=certification.user)

    assert response.status_code == expected_status_code


def test_coach_revokes_sign_off(client, club):
    sign_off = CertificationFactory(certification_type__club=club, is_sign_off=True)
    athlete = sign_off.user
    coach = GroupFactory(club=club, members=[athlete]).coach

    client.delete(f"/certifications/{sign_off.id}", user=coach)

    assert list_certifications(client, club, athlete) == []


def test_documents_omit_certifications_of_another_club(client, club):
    athlete = CertificationFactory().user
    MembershipFactory(club=club, user=athlete)

    assert list_certifications(client, club, athlete) == []
