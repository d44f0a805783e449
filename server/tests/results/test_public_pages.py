from datetime import UTC, date, datetime

import pytest

from tenring.results.public.presentation import shorten_name
from tenring.tournaments.models import TournamentFormat, TournamentStatus
from tests.results.factories import create_scored_entry
from tests.tournaments.factories import RelayAssignmentFactory, TournamentFactory

PAGES = ["/public/token1", "/public/token1/start-list", "/public/token1/bracket"]


@pytest.fixture
def tournament(database):
    return TournamentFactory(public_token="token1", format=TournamentFormat.BRACKET)


@pytest.mark.parametrize("path", PAGES)
def test_pages_are_off_until_shared(client, tournament, path):
    tournament.public_token = None

    response = client.get(path)

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_draft_is_not_public(client, tournament):
    tournament.status = TournamentStatus.DRAFT

    assert client.get(PAGES[0]).status_code == 404


@pytest.mark.parametrize("path", PAGES)
@pytest.mark.parametrize("date_of_birth", [None, date(datetime.now(UTC).year - 15, 1, 1)])
def test_minor_is_shown_with_initial(client, api, tournament, path, date_of_birth):
    create_scored_entry(tournament, "Leo Martin", [100], user__date_of_birth=date_of_birth)
    create_scored_entry(tournament, "Elena Costa", [99])
    api.generate_bracket()
    api.save_match((1, 1))

    page = client.get(path).text

    assert "Leo M." in page
    assert "Martin" not in page
    assert "Elena Costa" in page


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Leo van der Berg", "Leo B."),
        ("Martin, Leo", "Leo M."),
        ("MARTIN Leo", "Leo M."),
        ("L. Martin", "L. M."),
        ("Leo", "Leo"),
        ("Bib 1001", "Bib 1001"),
    ],
)
def test_shorten_name_hides_family_name(name, expected_name):
    assert shorten_name(name) == expected_name


def test_user_text_is_escaped(client, tournament):
    tournament.name = "<i>Cup</i>"
    create_scored_entry(tournament, "<i>Eve</i>", [100], home_club="<i>Club</i>")

    page = client.get(PAGES[0]).text

    assert "<i>" not in page
    assert "&lt;i&gt;Eve" in page


def test_page_uses_language_of_reader(client, tournament):
    create_scored_entry(tournament, "Elena Costa", [104.3])

    page = client.get(PAGES[0], headers={"Accept-Language": "de-DE"}).text

    assert "Ergebnisse" in page
    assert "104,3" in page


def test_deleted_account_is_shown_as_former_athlete(client, tournament):
    create_scored_entry(tournament, "", [100], user__date_of_birth=None)

    assert "Former athlete" in client.get(PAGES[0]).text


def test_division_filter_hides_other_divisions(client, tournament):
    tournament.divisions = ["Women", "Men"]
    create_scored_entry(tournament, "Elena Costa", [99], division="Women")
    create_scored_entry(tournament, "Jonas Weber", [100], division="Men")

    page = client.get(f"{PAGES[0]}?division=Women").text

    assert "Elena Costa" in page
    assert "Jonas Weber" not in page


@pytest.mark.parametrize("published_at", [None, datetime(2026, 1, 1, tzinfo=UTC)])
def test_start_list_shows_lanes_once_schedule_is_published(client, tournament, published_at):
    tournament.schedule_published_at = published_at
    RelayAssignmentFactory(relay__tournament=tournament, lane__name="Lane 7")

    assert ("Lane 7" in client.get(PAGES[1]).text) is bool(published_at)
