import pytest

from tenring.bookings.listing import list_upcoming_bookings
from tenring.bookings.models import BookingStatus
from tests.bookings.factories import BookingFactory, HeldBookingFactory, create_paid_booking
from tests.lanes.factories import LaneFactory
from tests.support.factories import AthleteLinkFactory, GuardianLinkFactory, MembershipFactory


def list_starts(items):
    return [item["start"][:10] for item in items]


@pytest.mark.parametrize(
    ("scope", "expected_dates"),
    [("upcoming", ["2027-03-03", "2027-03-05"]), ("past", ["2027-03-04", "2027-02-20"])],
)
def test_scope_selects_and_sorts_bookings(client, lane, athlete, scope, expected_dates):
    for day in ("2027-03-05", "2027-02-20", "2027-03-03"):
        BookingFactory(lane=lane, user=athlete, start=f"{day}T10:00Z")
    BookingFactory(
        lane=lane, user=athlete, start="2027-03-04T10:00Z", status=BookingStatus.CANCELLED
    )

    response = client.get(f"/clubs/{lane.club_id}/bookings?scope={scope}", user=athlete)

    assert list_starts(response.json["items"]) == expected_dates


@pytest.mark.parametrize("scope", ["upcoming", "past"])
def test_expired_hold_is_not_listed(client, lane, athlete, time_machine, scope):
    HeldBookingFactory(lane=lane, user=athlete)
    time_machine.move_to("2027-03-01T09:10Z")

    response = client.get(f"/clubs/{lane.club_id}/bookings?scope={scope}", user=athlete)

    assert response.json["items"] == []


@pytest.mark.parametrize(
    ("link_factory", "expected_count"), [(GuardianLinkFactory, 1), (AthleteLinkFactory, 0)]
)
def test_only_guardian_sees_bookings_of_linked_athlete(client, lane, link_factory, expected_count):
    link = link_factory(club=lane.club)
    BookingFactory(lane=lane, user=link.athlete)

    response = client.get(f"/clubs/{lane.club_id}/bookings", user=link.follower)

    assert len(response.json["items"]) == expected_count


def test_reminders_cover_confirmed_bookings_in_all_clubs(client, lane, athlete):
    other_club = MembershipFactory(user=athlete).club
    BookingFactory(lane=lane, user=athlete, start="2027-03-03T10:00Z")
    BookingFactory(lane__club=other_club, user=athlete, start="2027-03-02T10:00Z")
    HeldBookingFactory(lane=lane, user=athlete, start="2027-03-04T10:00Z")

    response = client.get("/booking-reminders", user=athlete)

    assert list_starts(response.json) == ["2027-03-02", "2027-03-03"]


def test_guardian_reminders_are_limited_to_club_of_link(client, lane):
    link = GuardianLinkFactory(club=lane.club)
    other_club = MembershipFactory(user=link.athlete).club
    BookingFactory(lane=lane, user=link.athlete, start="2027-03-03T10:00Z")
    BookingFactory(lane__club=other_club, user=link.athlete, start="2027-03-02T10:00Z")

    response = client.get("/booking-reminders", user=link.follower)

    assert list_starts(response.json) == ["2027-03-03"]


def test_list_upcoming_bookings_starts_with_running_booking(lane, athlete):
    BookingFactory(lane=lane, user=athlete, start="2027-03-03T10:00Z")
    running_booking = BookingFactory(lane=lane, user=athlete, start="2027-03-01T08:30Z")

    assert list_upcoming_bookings(lane.club_id, [athlete.id], limit=1) == [running_booking]


@pytest.mark.parametrize("path_template", ["/clubs/{}/bookings", "/booking-reminders"])
def test_statement_count_is_independent_of_row_count(client, lane, athlete, path_template):
    path = path_template.format(lane.club_id)
    create_paid_booking(lane=lane, user=athlete)
    initial_count = client.count_statements(path, athlete)

    for day in (5, 6, 7):
        start = f"2027-03-0{day}T10:00Z"
        create_paid_booking(lane=LaneFactory(club=lane.club), user=athlete, start=start)

    assert client.count_statements(path, athlete) == initial_count
