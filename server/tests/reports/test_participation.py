from datetime import date

import pytest

from tenring.disciplines.catalog import DisciplineKey
from tenring.tournaments.models import ResultStatus, TournamentStatus
from tests.reports.queries import list_points, list_values, parse_csv, request_report
from tests.support.factories import GuestFactory
from tests.tournaments.factories import RegistrationFactory, TournamentFactory


def create_tournament(day=6, **values):
    return TournamentFactory(start_date=date(2027, 3, day), **values)


def test_rows_have_share_of_tournaments_started(client):
    first = create_tournament(6)
    second = create_tournament(20, club=first.club)
    ana = RegistrationFactory(tournament=first, user__name="Ana").user
    RegistrationFactory(tournament=second, user=ana)
    RegistrationFactory(tournament=second, user__name="Ben")

    report = request_report(client, "participation", first.club).json

    assert list_values(report["rows"], "name", "startCount", "rate") == [
        ("Ana", 2, 1),
        ("Ben", 1, 0.5),
    ]
    assert [value for _, value in list_points(report)] == [1, 0, 2, 0, 0]


@pytest.mark.parametrize(
    "values", [{"is_waitlisted": True}, {"is_pending": True}, {"result_status": ResultStatus.DNS}]
)
def test_entry_without_start_does_not_count(client, values):
    tournament = create_tournament()
    RegistrationFactory(tournament=tournament, **values)

    report = request_report(client, "participation", tournament.club).json

    assert report["tournaments"][0]["startCount"] == 0


def test_guest_counts_as_start_without_row(client):
    tournament = create_tournament()
    RegistrationFactory(tournament=tournament, user=GuestFactory(club=tournament.club))

    report = request_report(client, "participation", tournament.club).json

    assert (report["startCount"], report["rows"]) == (1, [])


@pytest.mark.parametrize(
    "values",
    [
        {"status": TournamentStatus.DRAFT},
        {"status": TournamentStatus.CANCELLED},
        {"discipline": DisciplineKey.PISTOL_25M},
    ],
)
def test_tournament_outside_scope_is_omitted(client, values):
    club = create_tournament(**values).club

    report = request_report(client, "participation", club, discipline="air_rifle_10m").json

    assert report["tournaments"] == []


def test_csv_lists_starts_per_athlete(client):
    entry = RegistrationFactory(tournament=create_tournament(), user__name="=1+1")

    response = request_report(client, "participation.csv", entry.tournament.club)

    assert parse_csv(response.data)[1] == ["'=1+1", "1", "1", "100.0"]
