import pytest
from sqlalchemy import select

from tenring.bookings.models import LaneReservation
from tests.lanes.factories import LaneFactory
from tests.notifications.queries import list_notification_kinds
from tests.support.factories import OrganizerFactory
from tests.tournaments.factories import (
    RegistrationFactory,
    RelayAssignmentFactory,
    TournamentFactory,
)
from tests.tournaments.requests import post_as_organizer, post_schedule


def post_move(client, entry, assignment):
    body = {"registrationId": entry.id, "assignmentId": assignment.id}
    return post_as_organizer(client, entry.tournament, "schedule/moves", body)


def test_move_to_vacant_lane_vacates_previous_lane(client):
    source = RelayAssignmentFactory()
    target = RelayAssignmentFactory(relay=source.relay, registration=None)
    entry = source.registration

    post_move(client, entry, target)

    assert (source.registration, target.registration) == (None, entry)


@pytest.mark.parametrize("request_count", [1, 2])
def test_move_to_occupied_lane_swaps_athletes_once(client, request_count):
    source = RelayAssignmentFactory()
    target = RelayAssignmentFactory(relay=source.relay)
    entry, displaced = source.registration, target.registration

    for _ in range(request_count):
        post_move(client, entry, target)

    assert (source.registration, target.registration) == (displaced, entry)


def test_move_returns_409_when_athlete_has_relay_in_another_tournament(client):
    target = RelayAssignmentFactory(registration=None)
    entry = RegistrationFactory(tournament=target.relay.tournament)
    RelayAssignmentFactory(relay__start=target.relay.start, registration__user=entry.user)

    assert post_move(client, entry, target).json["code"] == "athlete_in_other_relay"


def test_move_returns_409_for_waitlisted_entry(client):
    target = RelayAssignmentFactory(registration=None)
    entry = RegistrationFactory(tournament=target.relay.tournament, is_waitlisted=True)

    assert post_move(client, entry, target).json["code"] == "entry_not_confirmed"


def test_move_returns_404_for_lane_of_another_tournament(client):
    assert post_move(client, RegistrationFactory(), RelayAssignmentFactory()).status_code == 404


def test_move_in_published_schedule_notifies_displaced_athlete(client):
    source = RelayAssignmentFactory()
    source.relay.tournament.schedule_published_at = source.created_at
    target = RelayAssignmentFactory(relay=source.relay)
    displaced_user = target.registration.user

    post_move(client, source.registration, target)

    assert list_notification_kinds(displaced_user) == ["tournaments.lane_changed"]


def test_athlete_sees_no_relays_of_draft(client):
    entry = RelayAssignmentFactory().registration

    response = client.get(f"/tournaments/{entry.tournament_id}/schedule", user=entry.user)

    assert response.json["relays"] == []


def test_athlete_sees_relays_after_publishing(client):
    entry = RelayAssignmentFactory().registration

    post_as_organizer(client, entry.tournament, "schedule/publish")

    response = client.get(f"/tournaments/{entry.tournament_id}/schedule", user=entry.user)
    assert len(response.json["relays"]) == 1


def test_publishing_twice_notifies_athlete_once(client):
    entry = RelayAssignmentFactory().registration

    post_as_organizer(client, entry.tournament, "schedule/publish")
    post_as_organizer(client, entry.tournament, "schedule/publish")

    assert list_notification_kinds(entry.user) == ["tournaments.schedule_published"]


def test_publishing_returns_409_without_relays(client):
    response = post_as_organizer(client, TournamentFactory(), "schedule/publish")

    assert response.json["code"] == "schedule_empty"


def test_clearing_schedule_releases_lanes(client, database):
    tournament = RegistrationFactory().tournament
    organizer = OrganizerFactory(club=tournament.club)
    post_schedule(client, tournament, [LaneFactory(club=tournament.club)])

    client.delete(f"/tournaments/{tournament.id}/schedule", user=organizer)

    assert database.scalars(select(LaneReservation)).all() == []
