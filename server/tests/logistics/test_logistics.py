from datetime import date

import pytest
import time_machine

from tenring.clubs.permissions import find_membership
from tenring.core.i18n import Locale
from tenring.logistics.models import LogisticsStatus
from tenring.logistics.personal_data import delete_personal_data, export_personal_data
from tenring.logistics.summary import LogisticsProgress, list_open_checklists
from tenring.logistics.templates import STARTER_ITEMS
from tests.logistics.factories import LogisticsItemFactory
from tests.notifications.queries import list_notification_kinds
from tests.support.factories import AthleteFactory, GuestFactory, OrganizerFactory, UploadFactory
from tests.tournaments.factories import TournamentFactory
from tests.tournaments.requests import get_as_organizer, post_as_organizer


def post_item(client, tournament, user_factory=OrganizerFactory, **overrides):
    body = {"tournamentId": tournament.id, "category": "permit", "title": "Permit", **overrides}
    return client.post("/logistics-items", json=body, user=user_factory(club=tournament.club))


def patch_item(client, item, user, **body):
    return client.patch(f"/logistics-items/{item.id}", json=body, user=user)


def list_items(client, tournament):
    return get_as_organizer(client, tournament, "logistics").json["items"]


def test_create_item_notifies_owner(client):
    tournament = TournamentFactory()
    owner = AthleteFactory(club=tournament.club)

    response = post_item(client, tournament, ownerId=owner.id)

    assert response.json["owner"]["name"] == owner.name
    assert list_notification_kinds(owner) == ["logistics.assigned"]


def test_create_item_rejects_owner_of_another_club(client):
    response = post_item(client, TournamentFactory(), ownerId=AthleteFactory().id)

    assert response.json["code"] == "invalid_item_owner"


def test_create_item_returns_403_for_athlete(client):
    assert post_item(client, TournamentFactory(), AthleteFactory).status_code == 403


@time_machine.travel("2027-03-01T23:30Z")
@pytest.mark.parametrize(
    ("timezone", "status", "expected_is_overdue"),
    [("UTC", "doing", False), ("Europe/Berlin", "doing", True), ("Europe/Berlin", "done", False)],
)
def test_open_item_is_overdue_after_due_date_in_club_time_zone(
    client, timezone, status, expected_is_overdue
):
    item = LogisticsItemFactory(
        tournament__club__timezone=timezone, due_on=date(2027, 3, 1), status=LogisticsStatus(status)
    )

    assert list_items(client, item.tournament)[0]["isOverdue"] is expected_is_overdue


def test_owner_sees_only_own_items(client):
    item = LogisticsItemFactory()
    LogisticsItemFactory(tournament=item.tournament)

    response = client.get(f"/tournaments/{item.tournament_id}/logistics", user=item.owner)

    assert [listed["title"] for listed in response.json["items"]] == [item.title]


@pytest.mark.parametrize("user_factory", [AthleteFactory, GuestFactory])
def test_checklist_returns_403_without_own_item(client, user_factory):
    tournament = LogisticsItemFactory().tournament
    user = user_factory(club=tournament.club)

    assert client.get(f"/tournaments/{tournament.id}/logistics", user=user).status_code == 403


@pytest.mark.parametrize(
    ("body", "expected_status_code"), [({"status": "done"}, 200), ({"dueOn": "2030-01-01"}, 403)]
)
def test_owner_changes_status_but_not_due_date(client, body, expected_status_code):
    item = LogisticsItemFactory()

    assert patch_item(client, item, item.owner, **body).status_code == expected_status_code


def test_update_item_returns_404_for_organizer_of_another_club(client):
    response = patch_item(client, LogisticsItemFactory(), OrganizerFactory(), status="done")

    assert response.status_code == 404


def test_update_item_returns_new_owner(client):
    item = LogisticsItemFactory()
    organizer = OrganizerFactory(club=item.tournament.club)

    response = patch_item(client, item, organizer, ownerId=organizer.id)

    assert response.json["owner"]["name"] == organizer.name


def test_adding_attachment_keeps_upload_of_another_user(client):
    item = LogisticsItemFactory(attachments=[UploadFactory()])
    upload_ids = [item.attachments[0].id, UploadFactory(owner_id=item.owner_id).id]

    patch_item(client, item, item.owner, attachmentIds=upload_ids)

    assert [upload.id for upload in item.attachments] == upload_ids


def test_attaching_upload_of_another_user_returns_404(client):
    item = LogisticsItemFactory()

    response = patch_item(client, item, item.owner, attachmentIds=[UploadFactory().id])

    assert response.status_code == 404


def test_delete_item_removes_it_from_checklist(client):
    item = LogisticsItemFactory(attachments=[UploadFactory()])
    tournament = item.tournament

    client.delete(f"/logistics-items/{item.id}", user=OrganizerFactory(club=tournament.club))

    assert list_items(client, tournament) == []


def test_starter_checklist_is_in_language_of_organizer(client):
    tournament = TournamentFactory()
    organizer = OrganizerFactory(club=tournament.club, locale=Locale.GERMAN)

    client.post(f"/tournaments/{tournament.id}/logistics/starter", user=organizer)

    assert "Sanitätsdienst buchen" in [item["title"] for item in list_items(client, tournament)]


def test_starter_checklist_is_added_once(client):
    tournament = TournamentFactory()

    post_as_organizer(client, tournament, "logistics/starter")
    post_as_organizer(client, tournament, "logistics/starter")

    assert len(list_items(client, tournament)) == len(STARTER_ITEMS)


def test_duplicate_copies_checklist_as_open_items(client):
    item = LogisticsItemFactory(status=LogisticsStatus.DONE)
    organizer = OrganizerFactory(club=item.tournament.club)

    draft = client.post(f"/tournaments/{item.tournament_id}/duplicate", user=organizer).json

    [copy] = client.get(f"/tournaments/{draft['id']}/logistics", user=organizer).json["items"]
    assert (copy["title"], copy["status"]) == (item.title, "todo")


def test_checklist_statement_count_is_independent_of_item_count(client):
    tournament = LogisticsItemFactory().tournament
    organizer = OrganizerFactory(club=tournament.club)
    path = f"/tournaments/{tournament.id}/logistics"
    initial_count = client.count_statements(path, organizer)

    LogisticsItemFactory.create_batch(
        3, tournament=tournament, due_on=date(2027, 3, 1), attachments=[UploadFactory()]
    )

    assert client.count_statements(path, organizer) == initial_count


def test_open_checklists_count_done_and_overdue_items(database):
    tournament = LogisticsItemFactory(due_on=date(2020, 1, 1)).tournament
    LogisticsItemFactory(tournament=tournament, status=LogisticsStatus.DONE)
    LogisticsItemFactory(tournament__club=tournament.club, status=LogisticsStatus.DONE)
    membership = find_membership(OrganizerFactory(club=tournament.club).id, tournament.club_id)

    checklists = list_open_checklists(membership, limit=5)

    assert checklists == [
        LogisticsProgress(
            tournament.id, tournament.name, item_count=2, done_count=1, overdue_count=1
        )
    ]


def test_export_lists_owned_items(database):
    item = LogisticsItemFactory(title="Permit")

    assert export_personal_data(item.owner_id)["logisticsItems"][0]["title"] == "Permit"


def test_deletion_keeps_item_without_owner(database):
    item = LogisticsItemFactory()

    delete_personal_data(item.owner_id)

    assert item.owner_id is None
