import pytest

from tests.lanes.factories import set_daily_opening_hours
from tests.support.factories import AthleteFactory, ClubFactory, OrganizerFactory

POLICY = {"horizonDays": 14, "maxUpcomingBookings": 3, "refundCutoffHours": 0}


def build_period(opens_at, closes_at, weekday=1):
    return {"weekday": weekday, "opensAt": opens_at, "closesAt": closes_at}


def put_opening_hours(client, club, periods):
    path = f"/clubs/{club.id}/opening-hours"
    return client.put(path, json={"periods": periods}, user=OrganizerFactory(club=club))


def test_opening_hours_are_replaced_and_sorted(client):
    club = ClubFactory()
    set_daily_opening_hours(club)
    morning, evening = build_period("09:00", "12:00"), build_period("12:00", "24:00")

    put_opening_hours(client, club, [evening, morning])

    response = client.get(f"/clubs/{club.id}/opening-hours", user=AthleteFactory(club=club))
    assert response.json == {"periods": [morning, evening]}


@pytest.mark.parametrize(
    ("periods", "expected_code"),
    [
        (
            [build_period("09:00", "12:00"), build_period("11:30", "14:00")],
            "opening_periods_overlap",
        ),
        ([build_period("12:00", "09:00")], "opening_period_too_short"),
        ([build_period("09:00", "09:15")], "opening_period_too_short"),
        ([build_period("09:00", "24:30")], "validation_failed"),
        ([build_period(900, "12:00")], "validation_failed"),
        ([build_period("09:00", "12:00", weekday=0)], "validation_failed"),
    ],
)
def test_invalid_opening_hours_return_422(client, periods, expected_code):
    response = put_opening_hours(client, ClubFactory(), periods)

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_new_club_has_default_policy(client):
    club = ClubFactory()

    response = client.get(f"/clubs/{club.id}/booking-policy", user=AthleteFactory(club=club))

    assert response.json == {
        "horizonDays": 30,
        "maxUpcomingBookings": None,
        "refundCutoffHours": 24,
    }


def test_policy_is_replaced(client):
    club = ClubFactory()
    organizer = OrganizerFactory(club=club)
    path = f"/clubs/{club.id}/booking-policy"
    client.put(path, json=POLICY | {"horizonDays": 7}, user=organizer)

    client.put(path, json=POLICY, user=organizer)

    assert client.get(path, user=organizer).json == POLICY


@pytest.mark.parametrize(
    ("resource", "body"), [("opening-hours", {"periods": []}), ("booking-policy", POLICY)]
)
def test_changing_settings_requires_organizer(client, resource, body):
    club = ClubFactory()

    response = client.put(f"/clubs/{club.id}/{resource}", json=body, user=AthleteFactory(club=club))

    assert response.status_code == 403
