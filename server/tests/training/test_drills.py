import pytest

from tests.support.factories import (
    AthleteFactory,
    CoachFactory,
    FollowerFactory,
    GuestFactory,
    OrganizerFactory,
    UploadFactory,
)
from tests.training.factories import DrillAssignmentFactory, DrillFactory

CONTENT = {"title": "Hold", "bodyHtml": "<p>Hold</p>"}


@pytest.fixture
def coach(club):
    return CoachFactory(club=club)


def create_drill(client, club, user, **overrides):
    return client.post("/drills", json={"clubId": club.id, **CONTENT, **overrides}, user=user)


def create_image_id(owner):
    return str(UploadFactory(owner_id=owner.id, content_type="image/png").id)


@pytest.mark.parametrize(
    ("html", "expected_html"),
    [
        ("<p>Hold</p><script>alert(1)</script>", "<p>Hold</p>"),
        ('<a href="javascript:alert(1)">Hold</a>', "<a>Hold</a>"),
        ('<a href="tenring://settings">Hold</a>', "<a>Hold</a>"),
        ('<a href="/settings">Hold</a>', "<a>Hold</a>"),
        ('<p onclick="alert(1)" style="color: red" title="x">Hold</p>', "<p>Hold</p>"),
        ('<p>Hold<img src="https://example.org/a.png"></p>', "<p>Hold</p>"),
    ],
)
def test_create_drill_removes_unsafe_html(client, club, coach, html, expected_html):
    assert create_drill(client, club, coach, bodyHtml=html).json["bodyHtml"] == expected_html


def test_create_drill_keeps_editor_formatting(client, club, coach):
    html = (
        "<h2>Setup</h2><ol><li><strong>Hold</strong> <em>still</em></li></ol>"
        '<p>See<br><a href="https://example.org/?a=1&amp;b=2">this</a></p>'
    )

    assert create_drill(client, club, coach, bodyHtml=html).json["bodyHtml"] == html


def test_update_drill_removes_unsafe_html(client):
    drill = DrillFactory()
    body = {**CONTENT, "bodyHtml": "<p>New</p><script>alert(1)</script>"}

    response = client.put(f"/drills/{drill.id}", json=body, user=drill.author)

    assert response.json["bodyHtml"] == "<p>New</p>"


@pytest.mark.parametrize("url", ["javascript:alert(1)", "ftp://example.org/a", "example.org"])
def test_video_url_must_be_http_or_https(client, club, coach, url):
    response = create_drill(client, club, coach, videoUrl=url)

    assert list(response.json["details"]["fields"]) == ["videoUrl"]


@pytest.mark.parametrize("factory", [AthleteFactory, FollowerFactory, GuestFactory])
def test_create_drill_returns_403_for_other_roles(client, club, factory):
    assert create_drill(client, club, factory(club=club)).status_code == 403


def test_upload_of_another_user_cannot_be_attached(client, club, coach, athlete):
    assert create_drill(client, club, coach, imageIds=[create_image_id(athlete)]).status_code == 404


def test_organizer_edit_keeps_images_of_author(client, club, coach):
    organizer = OrganizerFactory(club=club)
    kept_id, removed_id = create_image_id(coach), create_image_id(coach)
    drill_id = create_drill(client, club, coach, imageIds=[kept_id, removed_id]).json["id"]
    image_ids = [create_image_id(organizer), kept_id]

    response = client.put(
        f"/drills/{drill_id}", json={**CONTENT, "imageIds": image_ids}, user=organizer
    )

    assert [image["id"] for image in response.json["images"]] == image_ids


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_other_coach_cannot_change_drill(client, club, coach, method):
    drill = DrillFactory(club=club)

    response = client.open(f"/drills/{drill.id}", method=method, json=CONTENT, user=coach)

    assert response.json["code"] == "not_drill_author"


def test_get_drill_returns_404_for_another_club(client, athlete):
    assert client.get(f"/drills/{DrillFactory().id}", user=athlete).status_code == 404


def test_assigned_drill_can_be_deleted(client):
    assignment = DrillAssignmentFactory()

    response = client.delete(f"/drills/{assignment.drill_id}", user=assignment.coach)

    assert response.status_code == 204


def test_list_drills_statement_count_is_independent_of_drill_count(client, club, coach):
    DrillAssignmentFactory(club=club)
    initial_count = client.count_statements(f"/clubs/{club.id}/drills", coach)

    DrillAssignmentFactory.create_batch(3, club=club)

    assert client.count_statements(f"/clubs/{club.id}/drills", coach) == initial_count
