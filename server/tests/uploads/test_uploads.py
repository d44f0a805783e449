import io
from datetime import timedelta
from uuid import UUID

import pytest
from PIL import ExifTags, Image

from tenring.uploads.routes import MAX_UPLOADS_PER_HOUR
from tenring.uploads.service import create_upload, get_upload_path
from tenring.uploads.tasks import purge_unreferenced_uploads
from tests.support.client import build_auth_headers
from tests.support.factories import UserFactory
from tests.uploads.files import PDF_CONTENT, encode_image, upload_file

MEGABYTE = 1024 * 1024


def upload_pdf(client, size_bytes=0, **options):
    return upload_file(client, UserFactory(), PDF_CONTENT.ljust(size_bytes), **options)


def fetch_stored_content(client, content):
    return client.get(upload_file(client, UserFactory(), content).json["url"]).data


def fetch_stored_image(client, content):
    return Image.open(io.BytesIO(fetch_stored_content(client, content)))


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [
        (PDF_CONTENT, "application/pdf"),
        (encode_image("JPEG"), "image/jpeg"),
        (encode_image("JPEG", mode="CMYK"), "image/jpeg"),
        (encode_image("PNG"), "image/png"),
    ],
    ids=["pdf", "jpeg", "cmyk", "png"],
)
def test_type_comes_from_content_and_not_file_name(client, content, expected_type):
    response = upload_file(client, UserFactory(), content, "scan.html")

    assert client.get(response.json["url"]).mimetype == expected_type


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", encode_image("GIF"), encode_image(size=(400, 400))[:900]],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_other_content_is_refused(client, content):
    response = upload_file(client, UserFactory(), content, "photo.jpg")

    assert (response.status_code, response.json["code"]) == (422, "unsupported_file")


def test_request_without_file_returns_422(client):
    assert client.post("/uploads", user=UserFactory()).status_code == 422


def test_pdf_is_stored_unchanged(client):
    assert fetch_stored_content(client, PDF_CONTENT) == PDF_CONTENT


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_metadata_is_stripped(client, image_format):
    exif = build_exif(ExifTags.Base.Artist, "Elena")
    content = encode_image(image_format, exif=exif, comment="Elena")

    stored_content = fetch_stored_content(client, content)

    assert b"Elena" in content
    assert b"Elena" not in stored_content


def test_photo_is_turned_upright(client):
    content = encode_image(size=(40, 20), exif=build_exif(ExifTags.Base.Orientation, 6))

    assert fetch_stored_image(client, content).size == (20, 40)


def test_large_photo_is_downscaled(client):
    assert fetch_stored_image(client, encode_image(size=(3000, 300))).size == (2000, 200)


def test_transparency_is_kept(client):
    assert fetch_stored_image(client, encode_image("PNG", mode="RGBA")).getpixel((0, 0))[3] == 0


def test_image_with_too_many_pixels_is_refused(client):
    content = encode_image("PNG", size=(6000, 6000), mode="1")

    assert upload_file(client, UserFactory(), content).json["code"] == "image_too_large"


def test_file_of_20_megabytes_is_accepted(client):
    assert upload_pdf(client, 20 * MEGABYTE).status_code == 201


@pytest.mark.parametrize(
    ("size_bytes", "expected_code"),
    [(20 * MEGABYTE + 1, "file_too_large"), (22 * MEGABYTE, "request_too_large")],
)
def test_larger_file_is_refused(client, size_bytes, expected_code):
    assert upload_pdf(client, size_bytes).json["code"] == expected_code


def test_file_name_does_not_determine_path(client):
    upload = upload_pdf(client, file_name="../my license.pdf").json

    assert upload["fileName"] == "my_license.pdf"
    assert get_upload_path(UUID(upload["id"])).is_file()


def test_url_is_valid_for_an_hour(client, time_machine):
    url = upload_pdf(client).json["url"]

    time_machine.move_to(timedelta(minutes=59))

    assert client.get(url).status_code == 200


def test_url_expires_within_two_hours(client, time_machine):
    url = upload_pdf(client).json["url"]

    time_machine.move_to(timedelta(hours=2, seconds=1))

    assert client.get(url).status_code == 404


@pytest.mark.parametrize(
    ("original", "replacement"),
    [("signature=", "unused="), ("signature=", "signature=äx"), ("expires=", "expires=9")],
)
def test_altered_url_returns_404(client, original, replacement):
    url = upload_pdf(client).json["url"]

    assert client.get(url.replace(original, replacement)).status_code == 404


def test_signature_does_not_open_another_upload(client):
    upload, other_upload = upload_pdf(client).json, upload_pdf(client).json

    response = client.get(upload["url"].replace(upload["id"], other_upload["id"]))

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("is_attached", "age_days", "is_kept"), [(False, 3, False), (False, 1, True), (True, 3, True)]
)
def test_purge_removes_only_old_unreferenced_files(
    database, time_machine, is_attached, age_days, is_kept
):
    upload = create_upload(UserFactory().id, "photo.jpg", encode_image())
    database.flush()
    UserFactory(photo_id=upload.id if is_attached else None)
    database.commit()
    time_machine.move_to(timedelta(days=age_days))

    purge_unreferenced_uploads()

    assert get_upload_path(upload.id).exists() is is_kept


def test_uploads_are_rate_limited_per_user(client):
    headers = build_auth_headers(UserFactory())

    responses = [client.post("/uploads", headers=headers) for _ in range(MAX_UPLOADS_PER_HOUR + 1)]

    assert [response.status_code for response in responses[-2:]] == [422, 429]
    assert upload_pdf(client).status_code == 201
