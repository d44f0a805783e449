import pytest

from tests.support.factories import MinorFactory, UploadFactory, UserFactory
from tests.tournaments.factories import RegistrationFactory


def update_profile(client, user, **body):
    return client.patch("/users/me", json=body, user=user)


def test_update_changes_only_given_fields(client):
    user = UserFactory(name="Elena Costa")

    update_profile(client, user, emergencyContactName=" Paolo Costa ")

    assert (user.name, user.emergency_contact_name) == ("Elena Costa", "Paolo Costa")


def test_update_ignores_credentials(client):
    user = UserFactory(email="elena@example.org")

    update_profile(client, user, email="other@example.org", passwordHash="hash")

    assert (user.email, user.password_hash) == ("elena@example.org", None)


@pytest.mark.parametrize(
    ("field", "value"), [("name", " "), ("dateOfBirth", None), ("phone", "1" * 41)]
)
def test_update_names_invalid_field(client, field, value):
    response = update_profile(client, UserFactory(), **{field: value})

    assert list(response.json["details"]["fields"]) == [field]


def test_adult_corrects_date_of_birth(client):
    response = update_profile(client, UserFactory(), dateOfBirth="1991-05-17")

    assert response.json["dateOfBirth"] == "1991-05-17"


@pytest.mark.parametrize("values", [{}, {"date_of_birth": None}], ids=["aged_15", "unknown_age"])
def test_minor_cannot_become_adult(client, values):
    response = update_profile(client, MinorFactory(**values), dateOfBirth="1990-05-17")

    assert (response.status_code, response.json["code"]) == (422, "date_of_birth_locked")


def test_adult_cannot_become_minor(client):
    date_of_birth = MinorFactory().date_of_birth.isoformat()

    response = update_profile(client, UserFactory(), dateOfBirth=date_of_birth)

    assert response.json["code"] == "date_of_birth_locked"


def test_minor_saves_profile_with_unchanged_date_of_birth(client):
    minor = MinorFactory()

    response = update_profile(
        client, minor, name="Leo", dateOfBirth=minor.date_of_birth.isoformat()
    )

    assert response.json["name"] == "Leo"


def test_own_image_becomes_photo(client):
    user = UserFactory()
    upload = UploadFactory(owner_id=user.id, content_type="image/jpeg")

    response = update_profile(client, user, photoId=upload.id)

    assert str(upload.id) in response.json["photoUrl"]


def test_null_removes_photo(client):
    user = UserFactory(photo_id=UploadFactory().id)

    assert update_profile(client, user, photoId=None).json["photoUrl"] is None


def test_upload_of_another_user_cannot_become_photo(client):
    upload = UploadFactory(content_type="image/jpeg")

    assert update_profile(client, UserFactory(), photoId=upload.id).status_code == 404


def test_pdf_cannot_become_photo(client):
    user = UserFactory()

    response = update_profile(client, user, photoId=UploadFactory(owner_id=user.id).id)

    assert response.json["code"] == "wrong_file_type"


@pytest.mark.parametrize(
    ("body", "expected_increment"), [({"name": "Elena Rossi"}, 1), ({"locale": "de"}, 0)]
)
def test_only_rename_increments_standings_version(client, body, expected_increment):
    registration = RegistrationFactory()
    initial_version = registration.tournament.standings_version

    update_profile(client, registration.user, **body)

    assert registration.tournament.standings_version == initial_version + expected_increment
