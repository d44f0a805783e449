from datetime import datetime

import pytest
import time_machine

from tenring.disciplines.catalog import DisciplineKey
from tenring.payments.models import PaymentPurpose
from tests.bookings.factories import BookingFactory
from tests.lanes.factories import create_open_lane
from tests.payments.factories import (
    DuePaymentFactory,
    PaymentFactory,
    RefundDueFactory,
    top_up_balance,
)
from tests.reports.queries import list_points, list_values, parse_csv, request_report
from tests.support.factories import AthleteFactory, ClubFactory, CoachFactory, GuestFactory
from tests.tournaments.factories import TournamentFactory


@pytest.fixture(autouse=True)
def _freeze_time():
    with time_machine.travel("2027-03-10T12:00Z"):
        yield


def test_revenue_by_purpose_is_net_of_refunds(client):
    club = ClubFactory()
    PaymentFactory(club=club, amount_cents=800)
    PaymentFactory(club=club, amount_cents=2500, purpose=PaymentPurpose.REGISTRATION)
    RefundDueFactory(club=club, amount_cents=2000, purpose=PaymentPurpose.REGISTRATION)

    report = request_report(client, "revenue", club).json

    assert list_values(report["rows"], "purpose", "grossCents", "refundedCents", "netCents") == [
        ("booking", 800, 0, 800),
        ("registration", 4500, 2000, 2500),
    ]
    assert report["netCents"] == 3300


def test_top_ups_and_amounts_due_are_not_revenue(client):
    club = ClubFactory()
    top_up_balance(club, AthleteFactory(club=club), 5000)
    DuePaymentFactory(club=club)

    assert request_report(client, "revenue", club).json["netCents"] == 0


def test_period_boundaries_are_midnights_of_club_time_zone(client):
    club = ClubFactory(timezone="Europe/Berlin")
    # March begins at 23:00Z in winter time and ends at 22:00Z in summer time.
    amounts = {
        "2027-02-28T22:59Z": 1,
        "2027-02-28T23:00Z": 20,
        "2027-03-31T21:59Z": 300,
        "2027-03-31T22:00Z": 4000,
    }
    for instant, amount_cents in amounts.items():
        PaymentFactory(
            club=club, amount_cents=amount_cents, captured_at=datetime.fromisoformat(instant)
        )

    report = request_report(client, "revenue", club).json

    assert report["netCents"] == 320
    assert [value for _, value in list_points(report)] == [20, 0, 0, 0, 300]


def test_long_period_has_monthly_points(client):
    club = PaymentFactory(amount_cents=800).club

    report = request_report(client, "revenue", club, startDate="2026-11-15").json

    assert list_points(report) == [
        ("2026-11-15", 0),
        ("2026-12-01", 0),
        ("2027-01-01", 0),
        ("2027-02-01", 0),
        ("2027-03-01", 800),
    ]


def test_discipline_selects_its_bookings_and_tournaments(client):
    club = ClubFactory()
    pistol_booking = BookingFactory(lane__club=club, lane__discipline=DisciplineKey.PISTOL_25M)
    tournament = TournamentFactory(club=club, discipline=DisciplineKey.PISTOL_25M)
    PaymentFactory(club=club, amount_cents=1, reference_id=pistol_booking.id)
    PaymentFactory(club=club, amount_cents=20, tournament_id=tournament.id)
    PaymentFactory(club=club, amount_cents=300, reference_id=BookingFactory(lane__club=club).id)

    assert request_report(client, "revenue", club, discipline="pistol_25m").json["netCents"] == 21


@pytest.mark.parametrize(("currency", "expected_amount"), [("EUR", "10.50"), ("JPY", "1050")])
def test_csv_has_amounts_in_major_unit(client, currency, expected_amount):
    club = PaymentFactory(club__currency=currency, amount_cents=1050).club

    response = request_report(client, "revenue.csv", club)

    assert parse_csv(response.data)[1][-2:] == [expected_amount, currency]


def test_summary_has_lane_use_of_today_and_revenue_of_month(client):
    lane = create_open_lane()
    athlete = BookingFactory(lane=lane, start="2027-03-10T12:00Z", end="2027-03-10T18:00Z").user
    GuestFactory(club=lane.club)
    PaymentFactory(club=lane.club, payer=athlete, amount_cents=800)
    PaymentFactory(
        club=lane.club, payer=athlete, captured_at=datetime.fromisoformat("2027-02-28T12:00Z")
    )

    summary = request_report(client, "summary", lane.club).json

    assert summary == {"laneUseRate": 0.25, "memberCount": 2, "monthRevenueCents": 800}


def test_summary_hides_revenue_from_coach(client):
    club = PaymentFactory().club

    assert (
        request_report(client, "summary", club, CoachFactory(club=club)).json["monthRevenueCents"]
        is None
    )
