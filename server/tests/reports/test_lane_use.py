import pytest

from tenring.bookings.models import BookingStatus, ReservationKind
from tenring.disciplines.catalog import DisciplineKey
from tests.bookings.factories import BookingFactory, reserve_relay
from tests.lanes.factories import LaneFactory, create_open_lane, set_daily_opening_hours
from tests.reports.queries import list_points, parse_csv, request_report

MARCH_2 = {"startDate": "2027-03-02", "endDate": "2027-03-02"}


@pytest.fixture
def lane(database):
    """A lane that is open from 10:00Z to 20:00Z."""
    lane = LaneFactory(name="Lane A")
    set_daily_opening_hours(lane.club, opens_at=600, closes_at=1200)
    return lane


def test_use_counts_confirmed_time_and_no_shows_separately(client, lane):
    LaneFactory(club=lane.club)
    BookingFactory(lane=lane, start="2027-03-02T10:00Z", end="2027-03-02T13:00Z")
    BookingFactory(lane=lane, start="2027-03-02T14:00Z", status=BookingStatus.NO_SHOW)
    BookingFactory(lane=lane, start="2027-03-02T16:00Z", status=BookingStatus.CANCELLED)

    report = request_report(client, "lane-use", lane.club, **MARCH_2).json

    assert report["total"] == {
        "availableMinutes": 1200,
        "usedMinutes": 180,
        "rate": 0.15,
        "bookingCount": 2,
        "noShowCount": 1,
    }
    assert [row["use"]["rate"] for row in report["rows"]] == [0.3, 0]


def test_block_reduces_available_time_within_opening_hours(client, lane):
    reserve_relay(lane, "2027-03-02T00:00Z", "2027-03-02T16:00Z", kind=ReservationKind.BLOCK)
    BookingFactory(lane=lane, start="2027-03-02T17:00Z")

    report = request_report(client, "lane-use", lane.club, **MARCH_2).json

    assert (report["total"]["availableMinutes"], list_points(report)) == (
        240,
        [("2027-03-02", 0.25)],
    )


def test_relay_counts_as_use(client, lane):
    reserve_relay(lane, "2027-03-02T10:00Z", "2027-03-02T12:00Z")

    assert request_report(client, "lane-use", lane.club, **MARCH_2).json["total"]["rate"] == 0.2


def test_day_with_clock_change_has_23_hours(client):
    club = create_open_lane(club__timezone="America/New_York").club

    report = request_report(
        client, "lane-use", club, startDate="2027-03-14", endDate="2027-03-14"
    ).json

    assert report["total"]["availableMinutes"] == 23 * 60


def test_booking_belongs_to_day_of_club_time_zone(client):
    lane = create_open_lane(club__timezone="America/New_York")
    BookingFactory(lane=lane, start="2027-03-02T04:00Z", end="2027-03-02T05:00Z")
    BookingFactory(lane=lane, start="2027-03-03T02:00Z", end="2027-03-03T05:00Z")

    report = request_report(client, "lane-use", lane.club, **MARCH_2).json

    assert list_points(report) == [("2027-03-02", 3 / 24)]


def test_discipline_selects_lanes_of_its_distance(client, lane):
    LaneFactory(club=lane.club, discipline=DisciplineKey.PISTOL_25M)

    report = request_report(client, "lane-use", lane.club, discipline="air_pistol_10m").json

    assert [row["name"] for row in report["rows"]] == ["Lane A"]


def test_club_without_opening_hours_has_no_rate(client):
    assert request_report(client, "lane-use", LaneFactory().club).json["total"]["rate"] is None


def test_csv_lists_hours_per_lane(client, lane):
    BookingFactory(lane=lane, start="2027-03-02T10:00Z", end="2027-03-02T11:30Z")

    response = request_report(client, "lane-use.csv", lane.club, **MARCH_2)

    assert parse_csv(response.data)[1] == ["Lane A", "1", "0", "1.5", "10.0", "15.0"]
