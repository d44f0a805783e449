import pytest

from tenring.tournaments.models import TournamentStatus
from tests.bookings.factories import BookingFactory
from tests.eligibility.factories import WaiverTemplateFactory
from tests.lanes.factories import LaneFactory
from tests.support.factories import (
    AthleteFactory,
    AthleteLinkFactory,
    ClubFactory,
    FollowerFactory,
    GroupFactory,
    GuardianLinkFactory,
    GuestFactory,
    OrganizerFactory,
)
from tests.tournaments.factories import RegistrationFactory, TournamentFactory
from tests.training.factories import DrillAssignmentFactory


def fetch_home(client, club, user):
    return client.get(f"/clubs/{club.id}/home", user=user).json


def create_upcoming_items(club, athlete):
    BookingFactory(lane__club=club, user=athlete)
    RegistrationFactory(tournament__club=club, user=athlete)
    DrillAssignmentFactory(drill__club=club, user=athlete)


def count_upcoming_items(home):
    return [len(home[key]) for key in ("bookings", "entries", "assignments")]


def test_home_lists_only_own_items_of_this_club(client):
    club = ClubFactory()
    athlete = AthleteFactory(club=club)
    create_upcoming_items(club, athlete)
    create_upcoming_items(club, AthleteFactory(club=club))
    create_upcoming_items(ClubFactory(), athlete)

    home = fetch_home(client, club, athlete)

    assert count_upcoming_items(home) == [1, 1, 1]


@pytest.mark.parametrize(
    ("link_factory", "link_values", "expected_counts"),
    [
        (GuardianLinkFactory, {}, [1, 1, 1]),
        (AthleteLinkFactory, {}, [0, 1, 0]),
        (GuardianLinkFactory, {"approved_at": None}, [0, 0, 0]),
    ],
    ids=["guardian", "follower", "unapproved"],
)
def test_home_lists_items_of_linked_athlete(client, link_factory, link_values, expected_counts):
    link = link_factory(**link_values)
    create_upcoming_items(link.club, link.athlete)

    home = fetch_home(client, link.club, link.follower)

    assert count_upcoming_items(home) == expected_counts


@pytest.mark.parametrize(
    ("user_factory", "expected_count"),
    [(AthleteFactory, 1), (GuestFactory, 1), (FollowerFactory, 0)],
)
def test_home_lists_pending_waivers_of_those_who_shoot(client, user_factory, expected_count):
    club = WaiverTemplateFactory().club

    home = fetch_home(client, club, user_factory(club=club))

    assert len(home["pendingWaivers"]) == expected_count


@pytest.mark.parametrize(
    ("user_factory", "expected_count"), [(FollowerFactory, 1), (GuestFactory, 0)]
)
def test_home_lists_visible_running_tournaments(client, user_factory, expected_count):
    club = TournamentFactory(status=TournamentStatus.RUNNING).club

    home = fetch_home(client, club, user_factory(club=club))

    assert len(home["liveTournaments"]) == expected_count


def test_home_lists_only_own_groups_of_coach(client):
    group = GroupFactory(name="Juniors")
    GroupFactory(club=group.club)

    home = fetch_home(client, group.club, group.coach)

    assert [coached_group["name"] for coached_group in home["coachedGroups"]] == ["Juniors"]


def test_home_reports_completed_setup_steps_to_organizer(client):
    club = LaneFactory().club

    home = fetch_home(client, club, OrganizerFactory(club=club))

    assert [step for step, is_done in home["setup"].items() if is_done] == ["hasLanes"]


def test_home_statement_count_is_independent_of_item_count(client):
    club = ClubFactory()
    athlete = AthleteFactory(club=club)
    create_upcoming_items(club, athlete)
    initial_count = client.count_statements(f"/clubs/{club.id}/home", athlete)

    create_upcoming_items(club, athlete)

    assert client.count_statements(f"/clubs/{club.id}/home", athlete) == initial_count
