from concurrent.futures import ThreadPoolExecutor
from datetime import date
from threading import Barrier

import pytest
from flask.testing import FlaskClient

from tenring.bookings.models import BookingStatus
from tenring.clubs.models import MembershipStatus
from tenring.clubs.permissions import find_membership
from tenring.clubs.service import list_organizer_ids
from tenring.payments.ledger import get_balance_cents
from tests.bookings.factories import BookingFactory
from tests.marketplace.factories import ProductFactory
from tests.member_admin.factories import ManagedMembershipFactory, get_membership_path
from tests.payments.factories import top_up_balance
from tests.support.client import build_auth_headers
from tests.support.factories import (
    AthleteFactory,
    ClubFactory,
    GroupFactory,
    MembershipFactory,
    OrganizerFactory,
)
from tests.tournaments.factories import RegistrationFactory


def update_membership(client, membership, **body):
    return client.patch(
        f"/memberships/{membership.id}", json=body, user=OrganizerFactory(club=membership.club)
    )


def create_member_with_balance(amount_cents):
    membership = MembershipFactory()
    top_up_balance(membership.club, membership.user, amount_cents)
    return membership


def test_update_membership_sets_distinct_roles(client):
    membership = MembershipFactory()

    response = update_membership(client, membership, roles=["coach", "seller", "coach"])

    assert (response.json["id"], response.json["roles"]) == (
        str(membership.id),
        ["coach", "seller"],
    )


def test_update_membership_sets_status_and_expiry(client):
    membership = MembershipFactory()

    update_membership(client, membership, status="suspended", expiresOn="2027-12-31")

    assert (membership.status, membership.expires_on) == ("suspended", date(2027, 12, 31))


@pytest.mark.parametrize("roles", [[], ["owner"], None])
def test_update_membership_rejects_invalid_roles(client, roles):
    assert update_membership(client, MembershipFactory(), roles=roles).status_code == 422


def test_person_without_login_cannot_become_organizer(client):
    response = update_membership(client, ManagedMembershipFactory(), roles=["organizer"])

    assert response.json["code"] == "organizer_needs_login"


def test_update_membership_emits_event_to_member(client):
    membership = MembershipFactory()
    socket = client.connect_socket(membership.user)

    update_membership(client, membership, roles=["coach"])

    assert [event["name"] for event in socket.get_received()] == ["membership.changed"]


@pytest.mark.parametrize(
    ("method", "body"),
    [("PATCH", {"status": "suspended"}), ("PATCH", {"status": "guest"}), ("DELETE", None)],
)
def test_loss_of_access_disconnects_socket(client, method, body):
    membership = MembershipFactory()
    organizer = OrganizerFactory(club=membership.club)
    sockets = [client.connect_socket(user) for user in (membership.user, organizer)]

    client.open(f"/memberships/{membership.id}", method=method, json=body, user=organizer)

    assert [socket.is_connected() for socket in sockets] == [False, True]


def test_removing_coach_role_unassigns_groups(client):
    group = GroupFactory()

    update_membership(client, find_membership(group.coach_id, group.club_id), roles=["athlete"])

    assert group.coach_id is None


@pytest.mark.parametrize(
    ("method", "body"),
    [
        ("PATCH", {"roles": ["athlete"]}),
        ("PATCH", {"status": "suspended"}),
        ("PATCH", {"status": "guest"}),
        ("DELETE", None),
    ],
)
def test_last_active_organizer_cannot_step_down(client, method, body):
    club = ClubFactory()
    organizer = OrganizerFactory(club=club)
    OrganizerFactory(club=club, status=MembershipStatus.SUSPENDED)

    response = client.open(
        get_membership_path(club, organizer), method=method, json=body, user=organizer
    )

    assert (response.status_code, response.json["code"]) == (409, "last_organizer")


def test_concurrent_demotions_keep_one_organizer(app, client):
    club = ClubFactory()
    organizers = OrganizerFactory.create_batch(4, club=club)
    paths = [get_membership_path(club, organizer) for organizer in organizers]
    headers = [build_auth_headers(organizer) for organizer in organizers]
    barrier = Barrier(len(organizers))

    def demote_self(path, auth_headers):
        barrier.wait()
        return FlaskClient(app).patch(path, json={"roles": ["athlete"]}, headers=auth_headers)

    with ThreadPoolExecutor(len(organizers)) as executor:
        responses = list(executor.map(demote_self, paths, headers))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 409]
    assert len(list_organizer_ids(club.id)) == 1


@pytest.mark.parametrize(
    ("status", "expected_status_code"),
    [
        (MembershipStatus.ACTIVE, 204),
        (MembershipStatus.GUEST, 204),
        (MembershipStatus.SUSPENDED, 403),
    ],
)
def test_member_can_leave_unless_suspended(client, status, expected_status_code):
    membership = MembershipFactory(status=status)

    response = client.delete(f"/memberships/{membership.id}", user=membership.user)

    assert response.status_code == expected_status_code


def test_removed_member_loses_access(client):
    club = ClubFactory()
    athlete = AthleteFactory(club=club)

    client.delete(get_membership_path(club, athlete), user=OrganizerFactory(club=club))

    assert client.get(f"/clubs/{club.id}/members", user=athlete).status_code == 404


def test_leaving_cancels_future_bookings(client):
    booking = BookingFactory()

    client.delete(get_membership_path(booking.club, booking.user), user=booking.user)

    assert booking.status is BookingStatus.CANCELLED


def test_leaving_withdraws_future_entries(client):
    entry = RegistrationFactory()

    client.delete(get_membership_path(entry.tournament.club, entry.user), user=entry.user)

    assert entry.status == "withdrawn"


def test_leaving_archives_listings(client):
    product = ProductFactory()

    client.delete(get_membership_path(product.club, product.seller), user=product.seller)

    assert product.status == "archived"


def test_leaving_names_remaining_balance(client):
    membership = create_member_with_balance(1200)

    response = client.delete(f"/memberships/{membership.id}", user=membership.user)

    assert (response.status_code, response.json["details"]) == (409, {"balanceCents": 1200})


def test_confirmed_leaving_keeps_balance_on_record(client):
    membership = create_member_with_balance(1200)
    club, user = membership.club, membership.user

    response = client.delete(f"/memberships/{membership.id}?allowRemainingBalance=true", user=user)

    assert response.status_code == 204
    assert get_balance_cents(club.id, user.id) == 1200
