from datetime import UTC, date, datetime

import pytest
import time_machine
from sqlalchemy import select

from tenring.bookings.models import BookingStatus, LaneReservation, ReservationKind
from tenring.disciplines.catalog import DisciplineKey
from tenring.tournaments.models import Relay
from tests.bookings.factories import BookingFactory
from tests.lanes.factories import LaneFactory
from tests.support.factories import OrganizerFactory
from tests.tournaments.factories import (
    RegistrationFactory,
    RelayAssignmentFactory,
    TournamentFactory,
)
from tests.tournaments.requests import (
    build_schedule_body,
    build_window,
    get_as_organizer,
    post_as_organizer,
    post_schedule,
)

FIRST_DAY = date(2027, 3, 6)
SECOND_DAY = date(2027, 3, 7)
FIRST_HOUR = {
    "start": datetime(2027, 3, 6, 9, tzinfo=UTC),
    "end": datetime(2027, 3, 6, 10, tzinfo=UTC),
}


@pytest.fixture
def tournament(database):
    with time_machine.travel("2027-03-01T12:00Z"):
        yield TournamentFactory(start_date=FIRST_DAY, end_date=SECOND_DAY)


@pytest.fixture
def lanes(tournament):
    return LaneFactory.create_batch(2, club=tournament.club)


def create_entries(tournament, *names, **values):
    return [RegistrationFactory(tournament=tournament, user__name=name, **values) for name in names]


def list_relay_names(client, tournament):
    relays = get_as_organizer(client, tournament, "schedule").json["relays"]
    return [
        [assignment["entry"] and assignment["entry"]["name"] for assignment in relay["assignments"]]
        for relay in relays
    ]


def test_schedule_uses_only_required_relays(client, tournament, lanes):
    create_entries(tournament, "A", "B", "C")

    post_schedule(client, tournament, lanes)

    assert list_relay_names(client, tournament) == [["A", "B"], ["C", None]]


def test_schedule_keeps_divisions_together(client, tournament, lanes):
    tournament.divisions = ["Women", "Men"]
    for name, division in [("M1", "Men"), ("W1", "Women"), ("M2", "Men"), ("W2", "Women")]:
        create_entries(tournament, name, division=division)

    post_schedule(client, tournament, lanes)

    assert list_relay_names(client, tournament) == [["W1", "W2"], ["M1", "M2"]]


def test_schedule_continues_on_second_day(client, tournament, lanes):
    *_, last_entry = create_entries(tournament, "A", "B", "C")
    windows = [build_window(FIRST_DAY, 9, 11), build_window(SECOND_DAY, 10, 12)]

    post_schedule(client, tournament, lanes, windows=windows)

    assert last_entry.assignment.relay.start == datetime(2027, 3, 7, 10, tzinfo=UTC)


def test_schedule_that_does_not_fit_reports_missing_count(client, tournament, lanes):
    RegistrationFactory.create_batch(8, tournament=tournament)

    error = post_schedule(client, tournament, lanes).json

    assert (error["code"], error["details"]) == ("schedule_too_small", {"count": 2})


def test_failed_generation_keeps_previous_schedule(client, tournament, lanes):
    create_entries(tournament, "A", "B")
    post_schedule(client, tournament, lanes)

    post_schedule(client, tournament, lanes, windows=[build_window(FIRST_DAY, 9, 10)])

    assert list_relay_names(client, tournament) == [["A", "B"]]


def test_schedule_avoids_relay_in_tournament_of_another_club(client, tournament, lanes):
    entry, *_ = create_entries(tournament, "A", "B", "C")
    RelayAssignmentFactory(relay__tournament__start_date=FIRST_DAY, registration__user=entry.user)

    post_schedule(client, tournament, lanes)

    assert list_relay_names(client, tournament) == [["B", "C"], ["A", None]]


def test_unavoidable_athlete_conflict_has_own_error_code(client, tournament, lanes):
    [entry] = create_entries(tournament, "A")
    RelayAssignmentFactory(relay__tournament__start_date=FIRST_DAY, registration__user=entry.user)

    response = post_schedule(client, tournament, lanes, windows=[build_window(FIRST_DAY, 9, 11)])

    assert response.json["code"] == "schedule_has_clashes"


def test_concurrent_schedules_give_shared_athlete_different_times(client, database, tournament):
    [entry] = create_entries(tournament, "A")
    other = RegistrationFactory(tournament__start_date=FIRST_DAY, user=entry.user).tournament

    client.post_concurrently(
        [
            (
                f"/tournaments/{current.id}/schedule",
                build_schedule_body(current, [LaneFactory(club=current.club)]),
                OrganizerFactory(club=current.club),
            )
            for current in (tournament, other)
        ]
    )

    assert len(set(database.scalars(select(Relay.start)))) == 2


def test_schedule_skips_blocked_lane(client, database, tournament, lanes):
    create_entries(tournament, "A", "B")
    database.add(LaneReservation(lane=lanes[0], kind=ReservationKind.BLOCK, **FIRST_HOUR))

    post_schedule(client, tournament, lanes)

    assert list_relay_names(client, tournament) == [["A"], ["B", None]]


def test_schedule_reserves_lanes_including_changeover(client, database, tournament, lanes):
    create_entries(tournament, "A")

    post_schedule(client, tournament, lanes)

    ends = database.scalars(select(LaneReservation.end)).all()
    assert ends == [datetime(2027, 3, 6, 11, tzinfo=UTC)] * 2


@pytest.mark.parametrize(
    ("has_consent", "expected_status_code", "expected_booking_status"),
    [(False, 409, BookingStatus.CONFIRMED), (True, 204, BookingStatus.CANCELLED)],
)
def test_schedule_cancels_booking_only_with_consent(
    client, tournament, lanes, has_consent, expected_status_code, expected_booking_status
):
    create_entries(tournament, "A")
    booking = BookingFactory(lane=lanes[0], **FIRST_HOUR)

    response = post_schedule(client, tournament, lanes, cancelBookings=has_consent)

    assert (response.status_code, booking.status) == (expected_status_code, expected_booking_status)


def test_regenerated_schedule_is_a_draft(client, tournament, lanes):
    create_entries(tournament, "A")
    post_schedule(client, tournament, lanes)
    post_as_organizer(client, tournament, "schedule/publish")

    post_schedule(client, tournament, lanes)

    assert tournament.schedule_published_at is None


def test_keep_existing_appends_relay_for_late_entry(client, tournament, lanes):
    create_entries(tournament, "A", "B")
    post_schedule(client, tournament, lanes)
    create_entries(tournament, "Late", start_number=1)

    post_schedule(client, tournament, lanes, keepExisting=True)

    assert list_relay_names(client, tournament) == [["A", "B"], ["Late", None]]


def test_schedule_requires_confirmed_entry(client, tournament, lanes):
    create_entries(tournament, "A", is_waitlisted=True)

    assert post_schedule(client, tournament, lanes).json["code"] == "no_entries_to_schedule"


@pytest.mark.parametrize(
    ("window", "expected_code"),
    [
        (build_window(date(2027, 3, 8), 9, 12), "window_outside_tournament"),
        (build_window(FIRST_DAY, 12, 9), "validation_failed"),
    ],
)
def test_schedule_rejects_invalid_window(client, tournament, lanes, window, expected_code):
    assert post_schedule(client, tournament, lanes, windows=[window]).json["code"] == expected_code


def test_schedule_rejects_lane_of_another_distance(client, tournament):
    lane = LaneFactory(club=tournament.club, discipline=DisciplineKey.PISTOL_25M)

    assert post_schedule(client, tournament, [lane]).json["code"] == "relay_lane_distance_differs"


def test_schedule_returns_404_for_lane_of_another_club(client, tournament):
    assert post_schedule(client, tournament, [LaneFactory()]).status_code == 404
