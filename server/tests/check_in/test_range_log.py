import pytest

from tenring.bookings.personal_data import export_personal_data
from tests.bookings.factories import BookingFactory
from tests.eligibility.factories import WaiverTemplateFactory
from tests.support.factories import AthleteFactory


@pytest.fixture
def check_in_athlete(client, club, organizer):
    def send_request(athlete, **body):
        client.put(f"/clubs/{club.id}/desk/{athlete.id}/check-in", json=body, user=organizer)

    return send_request


def read_csv_lines(response):
    return response.data.decode("utf-8-sig").splitlines()


def test_export_has_club_time_and_lanes(client, club, organizer, check_in_athlete):
    booking = BookingFactory(
        lane__club=club, lane__name="Lane 2", user__name="Inès Moreau", start="2027-03-01T17:00Z"
    )
    check_in_athlete(booking.user)

    response = client.get(f"/clubs/{club.id}/check-ins.csv", user=organizer)

    assert read_csv_lines(response) == [
        "Date,Time,Athlete,Lanes,Tournaments,Checked in by,Note",
        "2027-03-01,10:00,Inès Moreau,Lane 2,,Marta Keller,",
    ]


def test_export_notes_override(client, club, organizer, check_in_athlete):
    WaiverTemplateFactory(club=club)
    check_in_athlete(AthleteFactory(club=club), isOverride=True)

    response = client.get(f"/clubs/{club.id}/check-ins.csv", user=organizer)

    assert read_csv_lines(response)[1].endswith("Admitted with paperwork missing")


def test_export_escapes_formula_in_name(client, club, organizer, check_in_athlete):
    check_in_athlete(AthleteFactory(club=club, name="=1+1"))

    response = client.get(f"/clubs/{club.id}/check-ins.csv", user=organizer)

    assert ",'=1+1," in read_csv_lines(response)[1]


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [("fromDate=2027-03-02&toDate=2027-03-02", 1), ("toDate=2027-03-01", 0)],
)
def test_log_filters_by_club_date(
    client, club, organizer, check_in_athlete, time_machine, query, expected_count
):
    time_machine.move_to("2027-03-01T23:30Z")
    check_in_athlete(AthleteFactory(club=club))

    response = client.get(f"/clubs/{club.id}/check-ins?{query}", user=organizer)

    assert len(response.json["items"]) == expected_count


@pytest.mark.parametrize("resource", ["check-ins", "check-ins.csv"])
def test_log_is_forbidden_to_officer(client, club, tournament, resource):
    officer = AthleteFactory(club=club)
    tournament.officers = [officer]

    assert client.get(f"/clubs/{club.id}/{resource}", user=officer).status_code == 403


def test_personal_data_export_lists_check_ins(club, check_in_athlete):
    athlete = AthleteFactory(club=club)
    check_in_athlete(athlete)

    [check_in] = export_personal_data(athlete.id)["checkIns"]

    assert check_in["createdAt"] == "2027-03-01T09:00:00Z"
