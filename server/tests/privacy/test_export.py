from tests.auth.factories import PASSWORD_HASH
from tests.bookings.factories import BookingFactory
from tests.notifications.factories import ENGLISH_TITLE, send_example_notification
from tests.support.factories import AthleteFactory, ClubFactory, UserFactory
from tests.uploads.files import PDF_CONTENT, upload_file


def export_account(client, user):
    return client.post("/users/me/export", user=user)


def test_export_has_profile_of_user_without_club(client):
    user = UserFactory()

    sections = export_account(client, user).json["sections"]

    assert sections["account"]["profile"]["email"] == user.email


def test_export_has_club_records(client):
    booking = BookingFactory()

    sections = export_account(client, booking.user).json["sections"]

    assert [item["lane"] for item in sections["bookings"]["bookings"]] == [booking.lane.name]


def test_export_has_inbox(client):
    user = UserFactory()
    send_example_notification(user)

    sections = export_account(client, user).json["sections"]

    assert [item["title"] for item in sections["notifications"]["inbox"]] == [ENGLISH_TITLE]


def test_export_links_own_files(client):
    user = UserFactory()
    upload_file(client, user, PDF_CONTENT)

    [file] = export_account(client, user).json["sections"]["account"]["files"]

    assert client.get(file["url"]).data == PDF_CONTENT


def test_export_omits_password_hash_and_other_members(client):
    club = ClubFactory()
    other_member = AthleteFactory(club=club)

    response = export_account(client, AthleteFactory(club=club, password_hash=PASSWORD_HASH))

    assert response.status_code == 200
    assert PASSWORD_HASH not in response.text
    assert other_member.name not in response.text
