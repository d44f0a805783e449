from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tenring.results.standings.cache import StandingsCache
from tenring.results.standings.rows import Standings
from tenring.results.standings.schemas import StandingsSchema
from tenring.results.standings.service import get_standings
from tenring.tournaments.models import RegistrationStatus, ResultStatus, TournamentStatus
from tests.results.factories import PenaltyFactory, create_scored_entry
from tests.support.factories import AthleteFactory, AthleteLinkFactory
from tests.tournaments.factories import (
    RegistrationFactory,
    RelayAssignmentFactory,
    RelayFactory,
)


def test_athlete_without_score_has_blank_total_and_no_rank(api, tournament):
    create_scored_entry(tournament, "B")
    create_scored_entry(tournament, "A", [95])

    assert api.list_standings("name", "rank", "total") == [("A", 1, 95), ("B", None, None)]


def test_dnf_keeps_scores_and_rank(api, tournament):
    entry = create_scored_entry(tournament, "A", [95, 96])

    api.update_result(entry, status="dnf")

    assert api.list_standings("rank", "total", "status") == [(1, 191, "dnf")]


def test_disqualifying_winner_moves_everyone_up(api, tournament):
    winner = create_scored_entry(tournament, "A", [99])
    create_scored_entry(tournament, "B", [98])
    api.get_json("standings")

    api.update_result(winner, status="dsq")

    assert api.list_standings("name", "rank", "status") == [("B", 1, None), ("A", None, "dsq")]


def test_shoot_off_decides_without_changing_total(api, tournament):
    create_scored_entry(tournament, "A", [99], inner_tens=9)
    entry = create_scored_entry(tournament, "B", [99], inner_tens=1)

    api.update_result(entry, shootOffScore=10.4)

    assert api.list_standings("name", "total") == [("B", 99), ("A", 99)]


def test_finished_tournament_refuses_status_change(api, entry):
    entry.tournament.status = TournamentStatus.FINISHED

    assert api.update_result(entry, status="dsq").status_code == 409


def test_divisions_are_ranked_separately(api, tournament):
    tournament.divisions = ["Women", "Men"]
    for name, score, division in (("A", 99, "Men"), ("B", 98, "Women"), ("C", 97, "Men")):
        create_scored_entry(tournament, name, [score], division=division)

    assert api.list_standings("rank", "divisionRank") == [(1, 1), (2, 1), (3, 2)]


@pytest.mark.parametrize(("series_inner_tens", "expected_count"), [(None, 19), (3, 6)])
def test_imported_inner_tens_apply_while_no_series_has_any(
    api, tournament, series_inner_tens, expected_count
):
    create_scored_entry(tournament, "A", [99, 98], series_inner_tens, imported_inner_ten_count=19)

    assert api.list_standings("innerTens") == [(expected_count,)]


def test_withdrawn_entry_is_not_listed(api, tournament):
    create_scored_entry(tournament, "A", [99], status=RegistrationStatus.WITHDRAWN)

    assert api.list_standings("name") == []


def test_response_equals_schema_dump(api, tournament):
    tournament.divisions = ["Women"]
    create_scored_entry(tournament, "Zoë", [98.1, 99], division="Women", shoot_off_tenths=104)
    create_scored_entry(tournament, "B", [98.1, 99], division="Women", is_out_of_competition=True)
    PenaltyFactory(entry=create_scored_entry(tournament, "C", [101, 98.1], inner_tens=0))
    create_scored_entry(tournament, "D", result_status=ResultStatus.DNS)

    body = api.get_json("standings")

    assert body == StandingsSchema().dump(get_standings(tournament))


@pytest.mark.parametrize(("score_count", "expected_status"), [(0, 304), (1, 200)])
def test_etag_matches_until_a_score_is_saved(api, entry, score_count, expected_status):
    etag = api.send_request("GET", f"{api.path}/standings").headers["ETag"]
    for _ in range(score_count):
        api.save_score(entry)

    response = api.send_request("GET", f"{api.path}/standings", headers={"If-None-Match": etag})

    assert response.status_code == expected_status


def test_second_read_skips_aggregation(client, api, entry):
    first_count = client.count_statements(f"{api.path}/standings", api.organizer)

    assert client.count_statements(f"{api.path}/standings", api.organizer) == first_count - 1


def test_cache_evicts_least_recently_read_standings():
    cache = StandingsCache(max_row_count=2)
    first_id, second_id = uuid4(), uuid4()
    cache.store_standings(first_id, Standings(1, []))
    cache.store_standings(second_id, Standings(1, []))
    cache.find_standings(first_id, 1)

    cache.store_standings(uuid4(), Standings(1, []))

    assert cache.find_standings(first_id, 1) is not None
    assert cache.find_standings(second_id, 1) is None


def test_export_escapes_names_and_keeps_numbers(api, tournament):
    create_scored_entry(tournament, "=Eve", [104], home_club="", start_number=7)

    response = api.send_request("GET", f"{api.path}/standings.csv")

    assert response.text.splitlines()[1] == "1,7,'=Eve,,,104.0,,,,,,,104.0,"


def test_ticker_lists_latest_scores_first(api, entry):
    api.save_score(entry, series=1, score=101)
    api.save_score(entry, series=2, score=102)

    assert [item["score"] for item in api.get_json("ticker")["latestScores"]] == [102, 101]


def test_ticker_names_relay_of_latest_score(api, entry):
    relays = [RelayFactory(tournament=entry.tournament, number=number) for number in (1, 2, 3)]
    RelayAssignmentFactory(relay=relays[1], registration=entry)

    api.save_score(entry)

    assert api.get_json("ticker")["relay"] == {"number": 2, "count": 3}


@pytest.mark.parametrize(
    ("published_at", "expected_lane"), [(None, None), (datetime(2026, 1, 1, tzinfo=UTC), "Lane 7")]
)
def test_ticker_lists_followed_athlete_with_published_lane(api, entry, published_at, expected_lane):
    tournament = entry.tournament
    tournament.schedule_published_at = published_at
    create_scored_entry(tournament, "Other", [100])
    RelayAssignmentFactory(relay__tournament=tournament, registration=entry, lane__name="Lane 7")
    link = AthleteLinkFactory(club=tournament.club, athlete=entry.user)

    [followed] = api.get_json("ticker", link.follower)["followed"]

    assert (followed["standing"]["name"], followed["laneName"]) == ("Elena Costa", expected_lane)


def test_athlete_results_list_finished_tournaments_with_rank(client, tournament):
    tournament.status = TournamentStatus.FINISHED
    create_scored_entry(tournament, "Winner", [105])
    user = create_scored_entry(tournament, "Elena Costa", [104]).user
    RegistrationFactory(tournament__club=tournament.club, user=user)

    response = client.get(f"/clubs/{tournament.club_id}/athletes/{user.id}/results", user=user)

    [result] = response.json["items"]
    assert (result["standing"]["rank"], result["rankedAthleteCount"]) == (2, 2)


def test_athlete_results_of_non_member_return_404(api, tournament):
    path = f"/clubs/{tournament.club_id}/athletes/{AthleteFactory().id}/results"

    assert api.send_request("GET", path).status_code == 404


def test_athlete_results_statement_count_is_constant(client, entry):
    club, user = entry.tournament.club, entry.user
    statement_counts = []
    for tournament_count in (1, 4):
        RegistrationFactory.create_batch(
            tournament_count,
            user=user,
            tournament__club=club,
            tournament__status=TournamentStatus.FINISHED,
        )
        path = f"/clubs/{club.id}/athletes/{user.id}/results"
        statement_counts.append(client.count_statements(path, user))

    assert statement_counts[0] == statement_counts[1]
