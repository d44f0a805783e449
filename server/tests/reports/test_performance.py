from datetime import date

import pytest

from tenring.disciplines.catalog import DisciplineKey
from tenring.results.scores.models import ScoreState
from tenring.tournaments.models import ResultStatus
from tenring.training.models import PracticeStatus
from tests.reports.queries import list_points, list_values, parse_csv, request_report
from tests.results.factories import PenaltyFactory, ScoreEntryFactory, create_scored_entry
from tests.support.factories import AthleteFactory, ClubFactory, GuestFactory
from tests.tournaments.factories import TournamentFactory
from tests.training.factories import PracticeSessionFactory


def create_session(user, day, *series_tenths, **values):
    return PracticeSessionFactory(
        user=user, date=date(2027, 3, day), series_tenths=series_tenths or (1000,), **values
    )


def test_row_has_weighted_average_best_result_and_fitted_trend(client):
    club = ClubFactory()
    athlete = AthleteFactory(club=club)
    create_session(athlete, 1, 1000, 1000, 1000)
    create_session(athlete, 11, 1030, 1050)
    create_session(athlete, 21, 1020)

    [row] = request_report(client, "performance", club).json["rows"]

    # 610 points in 6 series. The line through 100, 104 and 102 rises 0.1 a day for 20 days.
    assert (row["average"], row["best"], row["trend"]) == pytest.approx((610 / 6, 104, 2))


def test_single_day_has_no_trend(client):
    club = ClubFactory()
    create_session(AthleteFactory(club=club), 1)

    assert request_report(client, "performance", club).json["rows"][0]["trend"] is None


def test_club_figures_weight_every_series_equally(client):
    club = ClubFactory()
    create_session(AthleteFactory(club=club), 2, 900, 900, 900)
    create_session(AthleteFactory(club=club), 7, 1000)
    create_session(AthleteFactory(club=club), 17, 1050)

    report = request_report(client, "performance", club).json

    assert (report["average"], report["best"], report["resultCount"]) == (95, 105, 3)
    assert list_points(report) == [("2027-03-01", 92.5), ("2027-03-15", 105)]


def test_period_includes_its_first_and_last_day(client):
    club = ClubFactory()
    athlete = AthleteFactory(club=club)
    for day in (9, 10, 20, 21):
        create_session(athlete, day)

    report = request_report(
        client, "performance", club, startDate="2027-03-10", endDate="2027-03-20"
    ).json

    assert report["resultCount"] == 2


@pytest.mark.parametrize(
    ("query", "expected_figures"),
    [({}, ("air_pistol_10m", 90)), ({"discipline": "air_rifle_10m"}, ("air_rifle_10m", 104))],
)
def test_disciplines_are_never_mixed(client, query, expected_figures):
    club = ClubFactory()
    athlete = AthleteFactory(club=club)
    create_session(athlete, 1, 1040)
    create_session(athlete, 2, 890, discipline=DisciplineKey.AIR_PISTOL_10M)
    create_session(athlete, 3, 910, discipline=DisciplineKey.AIR_PISTOL_10M)

    report = request_report(client, "performance", club, **query).json

    assert (report["discipline"], report["average"]) == expected_figures


def test_practice_omits_ongoing_sessions_guests_and_other_clubs(client):
    club = ClubFactory()
    create_session(AthleteFactory(club=club), 1, status=PracticeStatus.ONGOING)
    create_session(GuestFactory(club=club), 1)
    create_session(AthleteFactory(), 1)

    report = request_report(client, "performance", club).json

    assert (report["rows"], report["average"]) == ([], None)


def test_tournament_source_uses_current_scores_after_penalties(client):
    tournament = TournamentFactory(start_date=date(2027, 3, 6))
    entry = create_scored_entry(tournament, "Ana", [100, 104])
    PenaltyFactory(entry=entry, deduction_tenths=20)
    ScoreEntryFactory(entry=entry, score_tenths=10, state=ScoreState.REPLACED)
    create_scored_entry(tournament, "Disqualified", [109], result_status=ResultStatus.DSQ)

    report = request_report(client, "performance", tournament.club, source="tournaments").json

    assert list_values(report["rows"], "name", "average") == [("Ana", 101)]


@pytest.mark.parametrize(
    ("name", "expected_cell"), [("=1+1", "'=1+1"), ("Müller", "Müller"), ("田中", "田中")]
)
def test_csv_has_name_as_text_and_negative_trend_as_number(client, name, expected_cell):
    club = ClubFactory()
    athlete = AthleteFactory(club=club, name=name)
    create_session(athlete, 1, 1020)
    create_session(athlete, 2, 1005)

    response = request_report(client, "performance.csv", club)

    assert response.data.startswith(b"\xef\xbb\xbf")
    assert parse_csv(response.data)[1] == [
        expected_cell,
        "2",
        "101.25",
        "102.0",
        "-1.5",
        "air_rifle_10m",
    ]
