import json

import pytest
from sqlalchemy import select

from tenring.clubs.models import AthleteLink
from tenring.clubs.organizers import archive_club, list_sole_organizer_clubs
from tenring.clubs.permissions import find_membership
from tenring.clubs.personal_data import delete_personal_data, export_personal_data
from tenring.core.errors import ConflictError
from tests.support.factories import ClubFactory, GroupFactory, GuardianLinkFactory, OrganizerFactory

pytestmark = pytest.mark.usefixtures("database")


def test_export_lists_memberships_links_and_groups_as_json():
    link = GuardianLinkFactory(follower__name="Claire", athlete__name="Leo")
    GroupFactory(club=link.club, members=[link.athlete])

    data = json.loads(json.dumps(export_personal_data(link.athlete_id)))

    assert data["memberships"][0]["roles"] == ["athlete"]
    assert data["athleteLinks"] == [{"follower": "Claire", "athlete": "Leo", "isGuardian": True}]
    assert data["groups"] == ["Junior squad"]


def test_deletion_removes_membership_links_and_group_rows(database):
    link = GuardianLinkFactory()
    athlete = link.athlete
    group = GroupFactory(club=link.club, members=[athlete])

    delete_personal_data(athlete.id)
    database.expire_all()

    assert find_membership(athlete.id, group.club_id) is None
    assert database.scalars(select(AthleteLink)).all() == []
    assert group.members == []


def test_deletion_keeps_coached_group_without_coach():
    group = GroupFactory()

    delete_personal_data(group.coach_id)

    assert group.coach_id is None


def test_deletion_refuses_last_organizer():
    with pytest.raises(ConflictError, match="last organizer"):
        delete_personal_data(OrganizerFactory().id)


def test_deletion_accepts_last_organizer_of_archived_club():
    club = ClubFactory()
    organizer = OrganizerFactory(club=club)
    archive_club(club)

    delete_personal_data(organizer.id)

    assert find_membership(organizer.id, club.id) is None


@pytest.mark.parametrize(("organizer_count", "expected_count"), [(1, 1), (2, 0)])
def test_list_sole_organizer_clubs_omits_shared_club(organizer_count, expected_count):
    organizers = OrganizerFactory.create_batch(organizer_count, club=ClubFactory())

    assert len(list_sole_organizer_clubs(organizers[0].id)) == expected_count
