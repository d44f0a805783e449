from datetime import date

import pytest
import time_machine
from sqlalchemy import func, select

from tenring.bookings.models import BookingStatus, LaneReservation
from tenring.tournaments.models import ResultStatus, TournamentFormat
from tests.bookings.factories import BookingFactory
from tests.lanes.factories import LaneFactory
from tests.notifications.queries import list_notification_kinds
from tests.results.factories import TournamentClient, create_qualification, create_scored_entry
from tests.tournaments.factories import RelayAssignmentFactory, TournamentFactory


@pytest.fixture(autouse=True)
def _freeze_time():
    with time_machine.travel("2027-03-01T12:00Z"):
        yield


@pytest.fixture
def entries(database):
    return create_qualification(6, start_date=date(2027, 3, 2))[1]


@pytest.fixture
def tournament(entries):
    return entries[0].tournament


@pytest.fixture
def lanes(tournament):
    return [LaneFactory(club=tournament.club, name=f"Lane {number}") for number in (1, 2, 3, 4)]


def list_first_round(response, prefix):
    matches = [match for match in response.json["matches"] if match["round"] == 1]
    return [(match[f"{prefix}A"], match[f"{prefix}B"]) for match in matches]


def schedule_matches(api, lanes, **values):
    lane_ids = [lane.id for lane in lanes]
    body = {"start": "2027-03-02T10:00Z", "durationMinutes": 30, "laneIds": lane_ids, **values}
    return api.send_request("PUT", f"{api.path}/bracket/schedule", json=body)


def test_six_qualifiers_get_eight_slots_with_byes_for_top_two(api):
    response = api.generate_bracket(qualifierCount=6)

    assert list_first_round(response, "seed") == [(1, None), (4, 5), (2, None), (3, 6)]


def test_only_top_athletes_qualify(api):
    response = api.generate_bracket(qualifierCount=2)

    assert list_first_round(response, "name") == [("Seed 1", "Seed 2")]


@pytest.mark.parametrize("values", [{"isOutOfCompetition": True}, {"status": ResultStatus.DSQ}])
def test_excluded_athlete_does_not_qualify(api, entries, values):
    api.update_result(entries[0], **values)

    response = api.generate_bracket(qualifierCount=2)

    assert list_first_round(response, "name") == [("Seed 2", "Seed 3")]


def test_each_division_gets_own_bracket(api, tournament, entries):
    tournament.divisions = ["Women", "Men", "Juniors"]
    for entry, division in zip(
        entries, ["Men", "Women", "Men", "Women", "Men", "Juniors"], strict=True
    ):
        entry.division = division

    response = api.generate_bracket(qualifierCount=2, isPerDivision=True)

    assert list_first_round(response, "name") == [("Seed 2", "Seed 4"), ("Seed 1", "Seed 3")]


def test_manual_seeds_override_ranks(api, entries):
    response = api.generate_bracket(seedUserIds=[entries[5].user_id, entries[0].user_id])

    assert list_first_round(response, "name") == [("Seed 6", "Seed 1")]


def test_repeated_manual_seed_returns_422(api, entries):
    response = api.generate_bracket(seedUserIds=[entries[0].user_id] * 2)

    assert (response.status_code, response.json["code"]) == (422, "invalid_seeds")


def test_seeds_default_to_start_numbers_without_any_score(client):
    tournament = TournamentFactory(format=TournamentFormat.BRACKET)
    create_scored_entry(tournament, "B", start_number=2)
    create_scored_entry(tournament, "A", start_number=1)

    response = TournamentClient(client, tournament).generate_bracket()

    assert list_first_round(response, "name") == [("A", "B")]


def test_single_athlete_returns_409(client):
    api = TournamentClient(client, create_qualification(1)[0])

    assert api.generate_bracket().json["code"] == "not_enough_qualifiers"


def test_ranking_tournament_has_no_bracket(api, tournament):
    tournament.format = TournamentFormat.RANKING

    assert api.generate_bracket().json["code"] == "not_bracket_format"


@pytest.mark.parametrize(("discard_results", "expected_status"), [(False, 409), (True, 201)])
def test_regenerating_over_results_needs_confirmation(api, discard_results, expected_status):
    api.generate_bracket()
    api.save_match((1, 2))

    assert api.generate_bracket(discardResults=discard_results).status_code == expected_status


def test_schedule_runs_rounds_in_sequence_on_lane_pairs(api, lanes):
    api.generate_bracket(hasBronzeMatch=True)

    matches = schedule_matches(api, lanes).json["matches"]

    assert [
        (match["round"], match["scheduledAt"][11:16], match["laneNameA"], match["laneNameB"])
        for match in matches
        if not match["isBye"]
    ] == [
        (1, "10:00", "Lane 1", "Lane 2"),
        (1, "10:00", "Lane 3", "Lane 4"),
        (2, "10:30", "Lane 1", "Lane 2"),
        (2, "10:30", "Lane 3", "Lane 4"),
        (3, "11:30", "Lane 1", "Lane 2"),
        (3, "11:00", "Lane 1", "Lane 2"),
    ]


def test_schedule_notifies_qualifiers(api, entries, lanes):
    api.generate_bracket(qualifierCount=2)

    schedule_matches(api, lanes)

    assert list_notification_kinds(entries[1].user) == ["results.matches_scheduled"]
    assert list_notification_kinds(entries[2].user) == []


@pytest.mark.parametrize(
    ("cancel_bookings", "expected_statuses"),
    [(False, (409, BookingStatus.CONFIRMED)), (True, (200, BookingStatus.CANCELLED))],
)
def test_schedule_cancels_booking_only_on_confirmation(
    api, lanes, cancel_bookings, expected_statuses
):
    api.generate_bracket()
    booking = BookingFactory(lane=lanes[0], start="2027-03-02T10:00Z")

    response = schedule_matches(api, lanes, cancelBookings=cancel_bookings)

    assert (response.status_code, booking.status) == expected_statuses


def test_schedule_refuses_time_of_an_athletes_relay(api, tournament, entries, lanes):
    api.generate_bracket()
    RelayAssignmentFactory(relay__tournament=tournament, registration=entries[0])

    assert schedule_matches(api, lanes).json["code"] == "match_overlaps_relay"


def test_rescheduling_replaces_reservations(api, database, lanes):
    api.generate_bracket(qualifierCount=2)
    schedule_matches(api, lanes)

    schedule_matches(api, lanes, start="2027-03-02T10:15Z")

    assert [start.minute for start in database.scalars(select(LaneReservation.start))] == [15, 15]


def test_regenerating_releases_lanes(api, database, lanes):
    api.generate_bracket()
    schedule_matches(api, lanes)

    api.generate_bracket()

    assert database.scalar(select(func.count(LaneReservation.id))) == 0


def test_schedule_refuses_repeated_lane(api, lanes):
    api.generate_bracket()

    assert schedule_matches(api, [lanes[0], lanes[0]]).status_code == 422
