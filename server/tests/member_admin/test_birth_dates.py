from datetime import date

import pytest
import time_machine

from tenring.clubs.models import MembershipStatus
from tests.member_admin.factories import get_membership_path
from tests.support.factories import (
    AthleteLinkFactory,
    GuardianLinkFactory,
    MembershipFactory,
    OrganizerFactory,
)

CORRECTION = {"dateOfBirth": "2011-04-05"}


@pytest.fixture
def link(database):
    with time_machine.travel("2027-03-01T12:00Z"):
        yield GuardianLinkFactory()


def update_minor(client, link, body, user=None):
    path = f"{get_membership_path(link.club, link.athlete)}/person"
    return client.patch(path, json=body, user=user or link.follower)


def test_guardian_corrects_birth_date_of_minor_with_login(client, link):
    update_minor(client, link, CORRECTION)

    assert link.athlete.date_of_birth == date(2011, 4, 5)


def test_member_detail_offers_correction_to_guardian_only(client, link):
    path = get_membership_path(link.club, link.athlete)
    viewers = [link.follower, link.athlete, OrganizerFactory(club=link.club)]

    flags = [client.get(path, user=viewer).json["canCorrectBirthDate"] for viewer in viewers]

    assert flags == [True, False, False]


def test_adult_birth_date_ends_guardianship(client, link):
    response = update_minor(client, link, {"dateOfBirth": "2001-04-05"})

    assert (response.json["details"], response.json["canCorrectBirthDate"]) == (None, False)


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"dateOfBirth": None}, "validation_failed"),
        ({"dateOfBirth": "2020-01-01"}, "below_minimum_age"),
        ({**CORRECTION, "name": "Another Name"}, "person_not_managed"),
    ],
)
def test_invalid_correction_is_refused(client, link, body, expected_code):
    assert update_minor(client, link, body).json["code"] == expected_code


def test_organizer_cannot_correct_birth_date(client, link):
    response = update_minor(client, link, CORRECTION, OrganizerFactory(club=link.club))

    assert response.json["code"] == "person_not_managed"


@pytest.mark.parametrize(
    "values", [{"is_guardian": False}, {"is_guardian": True, "approved_at": None}]
)
def test_only_approved_guardian_corrects_birth_date(client, link, values):
    other_link = AthleteLinkFactory(club=link.club, athlete=link.athlete, **values)

    assert update_minor(client, link, CORRECTION, other_link.follower).status_code == 403


@pytest.mark.parametrize(
    ("status", "expected_status_code"),
    [(MembershipStatus.ACTIVE, 409), (MembershipStatus.GUEST, 200)],
)
def test_guardian_must_be_approved_in_every_club_of_minor(
    client, link, status, expected_status_code
):
    MembershipFactory(user=link.athlete, status=status)

    assert update_minor(client, link, CORRECTION).status_code == expected_status_code
