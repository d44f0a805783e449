from datetime import date
from uuid import UUID

from tenring.clubs.guardians import list_guardian_ids
from tenring.clubs.models import Role
from tenring.clubs.permissions import find_membership
from tenring.extensions import db
from tenring.messaging.models import Thread, ThreadKind
from tenring.payments.ledger import get_balance_cents
from tests.member_admin.factories import ManagedMembershipFactory
from tests.member_admin.invitations import get_birth_date, issue_invitation_path
from tests.payments.factories import top_up_balance
from tests.results.factories import TournamentClient, create_qualification
from tests.support.factories import (
    AthleteFactory,
    GroupFactory,
    GuardianLinkFactory,
    UserFactory,
)
from tests.tournaments.factories import RegistrationFactory


def test_account_takes_membership_and_keeps_own_profile(client):
    membership = ManagedMembershipFactory(roles=[Role.COACH], user__phone="123")
    account = UserFactory(name="Own name")

    response = client.post(f"{issue_invitation_path(client, membership)}/accept", user=account)

    assert (response.json["roles"], membership.user_id) == (["coach"], account.id)
    assert (account.name, account.phone) == ("Own name", "")


def test_account_takes_entries_of_membership(client):
    registration = RegistrationFactory(user__email=None)
    membership = find_membership(registration.user_id, registration.tournament.club_id)
    account = UserFactory()

    client.post(f"{issue_invitation_path(client, membership)}/accept", user=account)

    assert registration.user_id == account.id


def test_member_who_joined_by_code_merges_with_imported_profile(client):
    membership = ManagedMembershipFactory(roles=[Role.COACH], member_since=date(2011, 5, 1))
    account = AthleteFactory(club=membership.club)
    group = GroupFactory(club=membership.club, members=[account, membership.user])

    response = client.post(f"{issue_invitation_path(client, membership)}/accept", user=account)

    assert (response.json["roles"], response.json["memberSince"]) == (
        ["athlete", "coach"],
        "2011-05-01",
    )
    assert group.members == [account]


def test_merge_refuses_two_entries_in_one_tournament(client):
    registration = RegistrationFactory(user__email=None)
    membership = find_membership(registration.user_id, registration.tournament.club_id)
    account = RegistrationFactory(tournament=registration.tournament).user

    response = client.post(f"{issue_invitation_path(client, membership)}/accept", user=account)

    assert response.json["code"] == "profile_records_conflict"


def test_parent_cannot_take_membership_of_child(client):
    path = issue_invitation_path(
        client, ManagedMembershipFactory(user__date_of_birth=get_birth_date(15))
    )

    response = client.post(f"{path}/accept", user=UserFactory())

    assert response.json["code"] == "profile_birth_date_differs"


def test_guardian_of_profile_needs_consent_of_claiming_account(client):
    link = GuardianLinkFactory(athlete__email=None)
    account = UserFactory(date_of_birth=link.athlete.date_of_birth)
    path = issue_invitation_path(client, find_membership(link.athlete_id, link.club_id))

    client.post(f"{path}/accept", user=account)

    assert (link.athlete_id, link.approved_at) == (account.id, None)


def test_account_takes_balance_of_membership(client):
    membership, account = ManagedMembershipFactory(), UserFactory()
    top_up_balance(membership.club, membership.user, 1500)

    client.post(f"{issue_invitation_path(client, membership)}/accept", user=account)

    assert get_balance_cents(membership.club_id, account.id) == 1500


def test_account_takes_won_match(client):
    tournament, entries = create_qualification(2)
    tournament_client, account = TournamentClient(client, tournament), UserFactory()
    tournament_client.generate_bracket()
    tournament_client.save_match((1, 1))
    entries[0].user.email = None
    path = issue_invitation_path(client, find_membership(entries[0].user_id, tournament.club_id))

    client.post(f"{path}/accept", user=account)

    assert tournament_client.get_match((1, 1))["winnerId"] == str(account.id)


def test_account_takes_direct_thread_with_parties_reordered(client):
    membership = ManagedMembershipFactory(user__id=UUID(int=1))
    coach, account = UserFactory(id=UUID(int=2)), UserFactory(id=UUID(int=3))
    thread = Thread(
        club=membership.club, kind=ThreadKind.DIRECT, first_user=membership.user, second_user=coach
    )
    db.session.add(thread)

    client.post(f"{issue_invitation_path(client, membership)}/accept", user=account)

    assert thread.parties == [coach, account]


def test_merge_keeps_one_link_to_same_child(client):
    link = GuardianLinkFactory()
    membership = ManagedMembershipFactory(club=link.club)
    GuardianLinkFactory(club=link.club, athlete=link.athlete, follower=membership.user)

    client.post(f"{issue_invitation_path(client, membership)}/accept", user=link.follower)

    assert list_guardian_ids(link.club_id, [link.athlete_id]) == {link.follower_id}
