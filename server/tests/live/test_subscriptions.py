import pytest

from tests.results.factories import TournamentClient, create_scored_entry
from tests.support.factories import AthleteFactory, GuestFactory
from tests.tournaments.factories import TournamentFactory


@pytest.fixture
def entry(database):
    return create_scored_entry(TournamentFactory(), "Elena Costa")


@pytest.fixture
def api(client, entry):
    return TournamentClient(client, entry.tournament)


def emit_subscription(socket, event_name, entry):
    return socket.emit(event_name, {"tournamentId": str(entry.tournament_id)}, callback=True)


def test_subscriber_receives_score_with_version_and_ticker(client, api, entry):
    socket = client.connect_socket(entry.user)
    version = emit_subscription(socket, "subscribe", entry)["standingsVersion"]

    api.save_score(entry, score=104.2)

    [event] = socket.get_received()
    [ticker] = event["args"]
    assert (event["name"], ticker["standingsVersion"]) == ("score.saved", version + 1)
    assert (ticker["leaders"][0]["total"], ticker["latestScores"][0]["score"]) == (104.2, 104.2)


def test_status_change_emits_standings_changed(client, api, entry):
    socket = client.connect_socket(entry.user)
    emit_subscription(socket, "subscribe", entry)

    api.update_result(entry, status="dns")

    assert [event["name"] for event in socket.get_received()] == ["standings.changed"]


def test_unsubscribed_socket_receives_nothing(client, api, entry):
    socket = client.connect_socket(entry.user)
    emit_subscription(socket, "subscribe", entry)
    emit_subscription(socket, "unsubscribe", entry)

    api.save_score(entry)

    assert socket.get_received() == []


def test_member_of_another_club_receives_nothing(client, api, entry):
    socket = client.connect_socket(AthleteFactory())
    acknowledgement = emit_subscription(socket, "subscribe", entry)

    api.save_score(entry)

    assert (acknowledgement, socket.get_received()) == ({"error": "not_found"}, [])


def test_guest_of_another_tournament_cannot_subscribe(client, entry):
    socket = client.connect_socket(GuestFactory(club=entry.tournament.club))

    assert emit_subscription(socket, "subscribe", entry) == {"error": "not_found"}


@pytest.mark.parametrize("event_name", ["subscribe", "unsubscribe"])
@pytest.mark.parametrize("payload", [None, "text", {"tournamentId": 5}])
def test_malformed_payload_is_refused(client, entry, event_name, payload):
    socket = client.connect_socket(entry.user)

    assert socket.emit(event_name, payload, callback=True) == {"error": "validation_failed"}
