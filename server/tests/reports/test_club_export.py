import io
from datetime import UTC, datetime, timedelta
from unittest.mock import patch
from uuid import UUID
from zipfile import ZipFile

import pytest
import time_machine

from tenring.reports.club_export import service
from tenring.reports.club_export.archive import write_archive
from tenring.reports.tasks import generate_club_export, maintain_club_exports
from tests.bookings.factories import BookingFactory
from tests.eligibility.factories import VerifiedLicenseFactory
from tests.payments.factories import PaymentFactory
from tests.reports.queries import parse_csv
from tests.results.factories import create_scored_entry
from tests.support.factories import AthleteFactory, ClubFactory, CoachFactory, OrganizerFactory
from tests.tournaments.factories import TournamentFactory


def start_export(client, club):
    return client.post(f"/clubs/{club.id}/exports", user=OrganizerFactory(club=club)).json["id"]


def get_latest_export(client, club):
    return client.get(f"/clubs/{club.id}/exports/latest", user=OrganizerFactory(club=club)).json


def generate_download_url(client, club):
    generate_club_export(start_export(client, club))
    return get_latest_export(client, club)["downloadUrl"]


def export_records(client, club):
    """Return the rows of each file as dictionaries."""
    archive = ZipFile(io.BytesIO(client.get(generate_download_url(client, club)).data))
    tables = {name: parse_csv(archive.read(name)) for name in archive.namelist()}
    return {
        name: [dict(zip(header, row, strict=True)) for row in rows]
        for name, (header, *rows) in tables.items()
    }


def test_export_has_names_as_text(client):
    club = ClubFactory()
    for name in ("=1+1", "Müller", "田中"):
        AthleteFactory(club=club, name=name)

    members = export_records(client, club)["members.csv"]

    assert {"'=1+1", "Müller", "田中"} < {member["name"] for member in members}


def test_export_has_instants_in_club_time_zone(client):
    booking = BookingFactory(lane__club__timezone="Asia/Tokyo", start="2027-03-02T20:00Z")

    [record] = export_records(client, booking.club)["bookings.csv"]

    assert record["start"] == "2027-03-03T05:00:00+09:00"


def test_export_keeps_scores_of_former_athlete(client):
    tournament = TournamentFactory()
    create_scored_entry(tournament, "", [104.1])

    [record] = export_records(client, tournament.club)["scores.csv"]

    assert (record["name"], record["score"]) == ("Former athlete", "104.1")


def test_export_omits_records_of_other_clubs(client):
    other_club = PaymentFactory().club
    BookingFactory(lane__club=other_club)
    VerifiedLicenseFactory(club=other_club)
    create_scored_entry(TournamentFactory(club=other_club), "Ana", [100])

    records = export_records(client, ClubFactory())

    assert {name: len(rows) for name, rows in records.items() if rows} == {"members.csv": 1}


def test_progress_rises_with_each_file(client, tmp_path):
    export = service.claim_export(UUID(start_export(client, ClubFactory())))

    steps = list(write_archive(export, tmp_path / "export.zip"))

    assert steps == sorted(set(steps))
    assert (len(steps), steps[-1]) == (len(ZipFile(tmp_path / "export.zip").namelist()), 1)


def test_repeated_start_returns_unfinished_export(client):
    club = ClubFactory()

    assert start_export(client, club) == start_export(client, club)


def test_failure_is_reported_to_organizer(client):
    club = ClubFactory()
    export_id = start_export(client, club)

    with (
        patch("tenring.reports.tasks.write_archive", side_effect=OSError("disk full")),
        pytest.raises(OSError, match="disk full"),
    ):
        generate_club_export(export_id)

    assert get_latest_export(client, club)["clubExport"]["status"] == "failed"


@pytest.mark.parametrize(("idle_minutes", "is_claimable"), [(9, False), (11, True)])
def test_running_export_is_claimable_after_progress_timeout(client, idle_minutes, is_claimable):
    export = service.claim_export(UUID(start_export(client, ClubFactory())))

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=idle_minutes)):
        claimable_ids = service.list_claimable_ids()

    assert (export.id in claimable_ids) is is_claimable


def test_download_url_expires(client):
    url = generate_download_url(client, ClubFactory())

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=61)):
        response = client.get(url)

    assert response.status_code == 404


def test_maintenance_deletes_file_after_one_day(client):
    export_id = start_export(client, ClubFactory())
    generate_club_export(export_id)

    with time_machine.travel(datetime.now(UTC) + timedelta(days=1)):
        maintain_club_exports()

    assert not service.get_export_path(UUID(export_id)).exists()


@pytest.mark.parametrize(("method", "suffix"), [("POST", "exports"), ("GET", "exports/latest")])
def test_export_route_returns_403_for_coach(client, method, suffix):
    club = ClubFactory()

    response = client.open(
        f"/clubs/{club.id}/{suffix}", method=method, user=CoachFactory(club=club)
    )

    assert response.status_code == 403


@pytest.mark.parametrize(("method", "suffix"), [("POST", "exports"), ("GET", "exports/latest")])
def test_export_route_returns_404_for_another_club(client, method, suffix):
    response = client.open(
        f"/clubs/{ClubFactory().id}/{suffix}", method=method, user=OrganizerFactory()
    )

    assert response.status_code == 404
