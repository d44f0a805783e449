from datetime import date

import pytest
import time_machine

from tenring.eligibility.models import DocumentStatus
from tests.eligibility.factories import LicenseFactory, VerifiedLicenseFactory
from tests.notifications.queries import list_notification_kinds
from tests.support.factories import (
    AthleteFactory,
    AthleteLinkFactory,
    ClubFactory,
    CoachFactory,
    FollowerFactory,
    GroupFactory,
    GuardianLinkFactory,
    GuestFactory,
    MembershipFactory,
    OrganizerFactory,
    SellerFactory,
    UploadFactory,
)

LICENSE_BODY = {
    "number": "L-1",
    "issuer": "National Shooting Federation",
    "expiresOn": "2100-01-01",
}


@pytest.fixture
def club(database):
    return ClubFactory()


def save_license(client, club, user, **values):
    return client.put(f"/clubs/{club.id}/license", json={**LICENSE_BODY, **values}, user=user)


def review_license(client, club, license, user=None, **values):
    body = {"clubId": club.id, "revision": 1, "isVerified": True, **values}
    user = user or OrganizerFactory(club=club)
    return client.post(f"/licenses/{license.id}/review", json=body, user=user)


def get_documents(client, club, holder, user=None):
    return client.get(f"/clubs/{club.id}/documents?userId={holder.id}", user=user or holder)


def get_status(client, club, holder):
    return get_documents(client, club, holder).json["license"]["status"]


def test_new_license_is_pending(client, club):
    athlete = AthleteFactory(club=club)
    file = UploadFactory(owner_id=athlete.id)

    response = save_license(client, club, athlete, fileId=file.id)

    assert (response.json["status"], response.json["file"]["id"]) == ("pending", str(file.id))


def test_edit_makes_license_pending_in_every_club(client, club):
    athlete = VerifiedLicenseFactory(club=club).user
    other_club = MembershipFactory(user=athlete).club

    save_license(client, other_club, athlete)

    assert get_status(client, club, athlete) == "pending"


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [(DocumentStatus.VERIFIED, "verified"), (DocumentStatus.REJECTED, "pending")],
)
def test_unchanged_save_resubmits_only_rejected_license(client, club, status, expected_status):
    license = VerifiedLicenseFactory(club=club, number="L-1", status=status)

    response = save_license(client, club, license.user, fileId=license.file_id)

    assert response.json["status"] == expected_status


def test_license_refuses_file_of_another_user(client, club):
    file_id = LicenseFactory(user__club=club).file_id

    assert save_license(client, club, AthleteFactory(club=club), fileId=file_id).status_code == 404


def test_guardian_edits_license_and_keeps_file_of_child(client):
    link = GuardianLinkFactory()
    file_id = LicenseFactory(user=link.athlete).file_id

    response = save_license(
        client, link.club, link.follower, userId=link.athlete_id, fileId=file_id
    )

    assert (response.json["number"], response.json["file"]["id"]) == ("L-1", str(file_id))


@pytest.mark.parametrize(("email", "expected_status_code"), [(None, 200), ("a@example.org", 403)])
def test_organizer_edits_only_for_person_without_login(client, club, email, expected_status_code):
    athlete = AthleteFactory(club=club, email=email)

    response = save_license(client, club, OrganizerFactory(club=club), userId=athlete.id)

    assert response.status_code == expected_status_code


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_coach_cannot_change_license_of_own_athlete(client, club, method):
    athlete = LicenseFactory(user__club=club).user
    coach = GroupFactory(club=club, members=[athlete]).coach
    path = f"/clubs/{club.id}/license?userId={athlete.id}"

    response = client.open(
        path, method=method, json={**LICENSE_BODY, "userId": athlete.id}, user=coach
    )

    assert response.status_code == 403


def test_holder_deletes_license(client, club):
    athlete = VerifiedLicenseFactory(club=club).user

    client.delete(f"/clubs/{club.id}/license", user=athlete)

    assert get_documents(client, club, athlete).json["license"] is None


def test_verification_applies_to_one_club(client, club):
    license = LicenseFactory(user__club=club)
    other_club = MembershipFactory(user=license.user).club

    review_license(client, club, license)

    assert get_status(client, club, license.user) == "verified"
    assert get_status(client, other_club, license.user) == "pending"


def test_decision_on_previous_revision_returns_409(client, club):
    license = LicenseFactory(user__club=club)
    save_license(client, club, license.user, number="L-2")

    response = review_license(client, club, license, revision=1)

    assert (response.status_code, response.json["code"]) == (409, "license_changed")
    assert get_status(client, club, license.user) == "pending"


def test_rejection_replaces_verification_and_shows_note(client, club):
    license = VerifiedLicenseFactory(club=club)

    review_license(client, club, license, isVerified=False, note="The photo is blurred.")

    result = get_documents(client, club, license.user).json["license"]
    assert (result["status"], result["reviewNote"]) == ("rejected", "The photo is blurred.")


def test_repeated_decision_notifies_once(client, club):
    license = LicenseFactory(user__club=club)

    review_license(client, club, license)
    review_license(client, club, license)

    assert list_notification_kinds(license.user) == ["eligibility.license_verified"]


def test_holder_cannot_verify_own_license(client, club):
    license = LicenseFactory(user__club=club)

    assert review_license(client, club, license, user=license.user).status_code == 403


def test_organizer_cannot_review_license_of_non_member(client, club):
    assert review_license(client, club, LicenseFactory()).status_code == 404


@time_machine.travel("2027-03-01T12:00Z")
@pytest.mark.parametrize(
    ("timezone", "expected_status"), [("UTC", "verified"), ("Pacific/Auckland", "expired")]
)
def test_license_expires_in_time_zone_of_club(client, timezone, expected_status):
    club = ClubFactory(timezone=timezone)
    license = VerifiedLicenseFactory(club=club, expires_on=date(2027, 3, 1))

    assert get_status(client, club, license.user) == expected_status


@pytest.mark.parametrize(
    "user_factory", [AthleteFactory, CoachFactory, FollowerFactory, GuestFactory, SellerFactory]
)
def test_documents_are_hidden_from_other_members(client, club, user_factory):
    athlete = LicenseFactory(user__club=club).user

    assert get_documents(client, club, athlete, user_factory(club=club)).status_code == 404


def test_documents_are_hidden_from_approved_follower(client):
    link = AthleteLinkFactory()

    assert get_documents(client, link.club, link.athlete, link.follower).status_code == 404


def test_documents_are_hidden_from_organizer_of_another_club(client, club):
    athlete = LicenseFactory().user

    assert get_documents(client, club, athlete, OrganizerFactory(club=club)).status_code == 404


def test_guardian_own_coach_and_organizer_see_license_file(client):
    link = GuardianLinkFactory()
    license = LicenseFactory(user=link.athlete)
    coach = GroupFactory(club=link.club, members=[link.athlete]).coach
    users = [link.follower, coach, OrganizerFactory(club=link.club)]

    responses = [get_documents(client, link.club, link.athlete, user) for user in users]

    file_ids = [response.json["license"]["file"]["id"] for response in responses]
    assert file_ids == [str(license.file_id)] * 3
