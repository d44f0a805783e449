from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import Text, cast, select

from tenring.auth.federated.models import FederatedIdentity
from tenring.bookings.models import BookingStatus
from tenring.core.models import Base
from tenring.extensions import db
from tenring.tournaments.models import TournamentStatus
from tenring.uploads.service import create_upload, get_upload_path
from tenring.uploads.tasks import purge_unreferenced_uploads
from tests.auth.factories import (
    PASSWORD,
    AccountFactory,
    is_token_accepted,
    sign_in,
    sign_up,
    start_session,
)
from tests.bookings.factories import BookingFactory
from tests.eligibility.factories import (
    LicenseFactory,
    WaiverSignatureFactory,
    WaiverTemplateFactory,
)
from tests.notifications.factories import send_example_notification
from tests.notifications.queries import list_notifications
from tests.results.factories import create_scored_entry
from tests.support.factories import AthleteFactory, ClubFactory, OrganizerFactory, UserFactory
from tests.tournaments.factories import TournamentFactory
from tests.uploads.files import PDF_CONTENT, encode_image


def delete_account(client, user, **body):
    return client.post("/users/me/deletion", json=body, user=user)


def store_file(owner, content=PDF_CONTENT):
    upload = create_upload(owner.id, "file", content)
    db.session.flush()
    return upload


def list_tables_containing(text):
    return [
        table.name
        for table in Base.metadata.tables.values()
        if db.session.execute(
            select(table).where(cast(table.table_valued(), Text).icontains(text))
        ).first()
    ]


@pytest.mark.parametrize("body", [{}, {"password": "wrong password"}])
def test_deletion_requires_password(client, body):
    user = AccountFactory()

    response = delete_account(client, user, **body)

    assert response.json["code"] == "wrong_password"
    assert user.deleted_at is None


def test_deleted_account_cannot_sign_in(client):
    user = AccountFactory(email="elena@example.org")

    delete_account(client, user, password=PASSWORD)

    assert sign_in(client, "elena@example.org").status_code == 401


def test_deletion_signs_out_every_device(client):
    tokens = start_session(UserFactory())
    socket = client.connect_socket(tokens.user)

    delete_account(client, tokens.user)

    assert not is_token_accepted(client, tokens.access_token)
    assert not socket.is_connected()


def test_email_of_deleted_account_can_sign_up_again(client):
    delete_account(client, UserFactory(email="elena@example.org"))

    assert sign_up(client, email="elena@example.org").status_code == 201


def test_deletion_leaves_name_and_contact_details_in_no_table(client, database):
    club = ClubFactory()
    user = AthleteFactory(
        club=club,
        name="Elena Zyxwell",
        email="zyxwell@example.org",
        emergency_contact_name="Paolo Zyxwell",
    )
    database.add(FederatedIdentity(user_id=user.id, issuer="issuer", subject="zyxwell"))
    WaiverSignatureFactory(template__club=club, user=user, signed_name=user.name)
    LicenseFactory(user=user, number="ZYXWELL-1")
    send_example_notification(user, name=user.name, is_time_critical=True)
    send_example_notification(OrganizerFactory(club=club), name=user.name, club_id=club.id)
    assert "users" in list_tables_containing("zyxwell")

    delete_account(client, user)

    assert list_tables_containing("zyxwell") == []


def test_deletion_keeps_notifications_about_other_people(client):
    club = ClubFactory()
    user, organizer = AthleteFactory(club=club, name="Ann (B.)"), OrganizerFactory(club=club)
    send_example_notification(user, organizer, name="JoAnn (B.)", club_id=club.id)

    response = delete_account(client, user)

    assert response.status_code == 204
    assert len(list_notifications(organizer)) == 1


def test_deletion_removes_personal_files_from_disk(client):
    user = AthleteFactory()
    photo, license_file = store_file(user, encode_image()), store_file(user)
    user.photo_id = photo.id
    LicenseFactory(user=user, file=license_file)
    paths = [get_upload_path(photo.id), get_upload_path(license_file.id)]

    delete_account(client, user)

    assert [path.exists() for path in paths] == [False, False]


def test_purge_removes_document_that_another_person_uploaded_for_deleted_user(client):
    user = AthleteFactory()
    license_file = store_file(UserFactory())
    LicenseFactory(user=user, file=license_file)
    path = get_upload_path(license_file.id)
    delete_account(client, user)

    with time_machine.travel(timedelta(days=3)):
        purge_unreferenced_uploads()

    assert not path.exists()


def test_deletion_keeps_file_that_another_person_has_not_attached_yet(client):
    path = get_upload_path(store_file(UserFactory()).id)

    delete_account(client, AthleteFactory())

    assert path.exists()


def test_deletion_keeps_file_of_club_record(client):
    club = ClubFactory()
    organizer, _ = OrganizerFactory.create_batch(2, club=club)
    [version] = WaiverTemplateFactory(club=club).versions
    version.file = store_file(organizer)

    response = delete_account(client, organizer)

    assert response.status_code == 204
    assert get_upload_path(version.file_id).exists()


@time_machine.travel("2027-03-01T12:00Z")
def test_deletion_cancels_future_booking(client):
    booking = BookingFactory(start="2027-03-02T10:00Z", end="2027-03-02T11:00Z")

    delete_account(client, booking.user)

    assert booking.status is BookingStatus.CANCELLED


def test_cached_standings_keep_result_without_name(client):
    tournament = TournamentFactory(status=TournamentStatus.RUNNING)
    entry = create_scored_entry(tournament, "Elena Costa", [98])
    viewer = AthleteFactory(club=tournament.club)
    path = f"/tournaments/{tournament.id}/standings"
    client.get(path, user=viewer)

    delete_account(client, entry.user)

    [row] = client.get(path, user=viewer).json["rows"]
    assert (row["name"], row["total"]) == ("", 98)


def test_last_organizer_cannot_delete_account(client):
    organizer = OrganizerFactory()

    response = delete_account(client, organizer)

    assert (response.status_code, response.json["code"]) == (409, "last_organizer")
    assert organizer.deleted_at is None


def test_last_organizer_deletes_account_after_archiving_club(client):
    club = ClubFactory()
    organizer = OrganizerFactory(club=club)
    client.post(f"/clubs/{club.id}/archive", user=organizer)

    assert delete_account(client, organizer).status_code == 204


def test_concurrent_deletions_leave_one_organizer(client):
    organizers = OrganizerFactory.create_batch(2, club=ClubFactory())

    responses = client.post_concurrently([("/users/me/deletion", {}, user) for user in organizers])

    assert sorted(response.status_code for response in responses) == [204, 409]
