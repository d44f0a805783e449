from datetime import date

import pytest

from tests.bookings.factories import BookingFactory, HeldBookingFactory, reserve_relay
from tests.eligibility.factories import VerifiedLicenseFactory
from tests.lanes.factories import LaneFactory, LaneRuleFactory, set_daily_opening_hours
from tests.support.factories import AthleteFactory, GuardianLinkFactory, GuestFactory


def build_path(lane, day="2027-03-02"):
    return f"/clubs/{lane.club_id}/availability?date={day}"


@pytest.mark.parametrize(
    ("day", "expected_start"),
    [("2027-11-06", "2027-11-06T13:00:00Z"), ("2027-11-08", "2027-11-08T14:00:00Z")],
)
def test_first_slot_follows_daylight_saving_time(client, lane, athlete, day, expected_start):
    lane.club.timezone = "America/New_York"
    set_daily_opening_hours(lane.club, opens_at=9 * 60)

    response = client.get(build_path(lane, day), user=athlete)

    assert response.json["slots"][0]["start"] == expected_start


@pytest.mark.parametrize(("day", "expected_count"), [("2027-03-14", 46), ("2027-11-07", 50)])
def test_day_of_clock_change_has_slots_for_its_length(client, lane, athlete, day, expected_count):
    lane.club.timezone = "America/New_York"

    response = client.get(build_path(lane, day), user=athlete)

    assert len(response.json["slots"]) == expected_count


def test_booking_of_another_member_is_anonymous(client, lane, athlete):
    BookingFactory(lane=lane, start="2027-03-02T10:00Z")

    response = client.get(build_path(lane), user=athlete)

    assert response.json["lanes"][0]["reservations"] == [
        {
            "start": "2027-03-02T10:00:00Z",
            "end": "2027-03-02T11:00:00Z",
            "kind": "booking",
            "title": None,
            "isOwn": False,
            "bookingId": None,
        }
    ]


def test_guardian_sees_booking_of_child_as_own(client, lane):
    link = GuardianLinkFactory(club=lane.club)
    booking = BookingFactory(lane=lane, user=link.athlete, start="2027-03-02T10:00Z")

    response = client.get(f"{build_path(lane)}&userId={link.athlete_id}", user=link.follower)

    [reservation] = response.json["lanes"][0]["reservations"]
    assert (reservation["isOwn"], reservation["bookingId"]) == (True, str(booking.id))


def test_relay_is_listed_with_title(client, lane, athlete):
    reserve_relay(lane, title="Winter Open")

    response = client.get(build_path(lane), user=athlete)

    assert response.json["lanes"][0]["reservations"][0]["title"] == "Winter Open"


@pytest.mark.parametrize(("now", "expected_count"), [("09:09", 1), ("09:10", 0)])
def test_hold_is_listed_until_it_expires(client, lane, athlete, time_machine, now, expected_count):
    HeldBookingFactory(lane=lane, start="2027-03-02T10:00Z")
    time_machine.move_to(f"2027-03-01T{now}Z")

    response = client.get(build_path(lane), user=athlete)

    assert len(response.json["lanes"][0]["reservations"]) == expected_count


def test_expired_license_is_reason_on_licensed_lane_only(client, lane, athlete):
    LaneFactory(club=lane.club, name="Lane 2", rules=[LaneRuleFactory()])
    VerifiedLicenseFactory(club=lane.club, user=athlete, expires_on=date(2027, 2, 28))

    open_lane, licensed_lane = client.get(build_path(lane), user=athlete).json["lanes"]

    assert open_lane["ineligibilityReasons"] == []
    assert licensed_lane["ineligibilityReasons"][0]["code"] == "license_expired"


def test_inactive_lane_is_omitted(client, lane, athlete):
    lane.is_active = False

    response = client.get(build_path(lane), user=athlete)

    assert response.json["lanes"] == []


def test_eligibility_of_another_member_is_forbidden(client, lane, athlete, organizer):
    response = client.get(f"{build_path(lane)}&userId={organizer.id}", user=athlete)

    assert response.status_code == 403


def test_guest_is_forbidden(client, lane):
    assert client.get(build_path(lane), user=GuestFactory(club=lane.club)).status_code == 403


def test_member_of_another_club_gets_404(client, lane):
    assert client.get(build_path(lane), user=AthleteFactory()).status_code == 404


def test_statement_count_is_independent_of_row_count(client, lane, athlete):
    lane.rules = [LaneRuleFactory()]
    initial_count = client.count_statements(build_path(lane), athlete)

    for _ in range(4):
        other_lane = LaneFactory(club=lane.club, rules=[LaneRuleFactory()])
        BookingFactory(lane=other_lane, start="2027-03-02T10:00Z")

    assert client.count_statements(build_path(lane), athlete) == initial_count
