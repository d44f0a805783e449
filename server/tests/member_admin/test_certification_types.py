from tests.eligibility.factories import CertificationFactory
from tests.support.factories import (
    CertificationTypeFactory,
    ClubFactory,
    FollowerFactory,
    OrganizerFactory,
)


def list_names(client, club):
    response = client.get(f"/clubs/{club.id}/certification-types", user=FollowerFactory(club=club))
    return [item["name"] for item in response.json]


def create_type(client, club, name):
    return client.post(
        f"/clubs/{club.id}/certification-types",
        json={"name": name},
        user=OrganizerFactory(club=club),
    )


def test_any_member_lists_created_type(client):
    club = ClubFactory()
    CertificationTypeFactory(name="Of another club")

    create_type(client, club, "Range safety")

    assert list_names(client, club) == ["Range safety"]


def test_create_type_rejects_duplicate_name(client):
    club = CertificationTypeFactory(name="Range safety").club

    assert create_type(client, club, "Range safety").json["code"] == "certification_type_exists"


def test_rename_type_changes_name(client):
    item = CertificationTypeFactory()

    client.patch(
        f"/certification-types/{item.id}",
        json={"name": "First aid"},
        user=OrganizerFactory(club=item.club),
    )

    assert item.name == "First aid"


def test_delete_type_removes_unused_type(client):
    club = ClubFactory()
    type_id = CertificationTypeFactory(club=club).id

    client.delete(f"/certification-types/{type_id}", user=OrganizerFactory(club=club))

    assert list_names(client, club) == []


def test_delete_type_refuses_type_in_use(client):
    item = CertificationFactory().certification_type

    response = client.delete(
        f"/certification-types/{item.id}", user=OrganizerFactory(club=item.club)
    )

    assert response.json["code"] == "certification_type_in_use"
