from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tenring.clubs.guardians import list_guardian_ids
from tests.member_admin.factories import ManagedMembershipFactory
from tests.member_admin.invitations import get_birth_date, invite_person, issue_invitation_path
from tests.notifications.queries import list_queued_mails
from tests.support.factories import (
    ClubFactory,
    GuardianLinkFactory,
    MembershipFactory,
    OrganizerFactory,
    UserFactory,
)

CREDENTIALS = {"email": "ida@example.org", "password": "a long password"}


def invite_everyone(client, club):
    return client.post(f"/clubs/{club.id}/profile-invitations", user=OrganizerFactory(club=club))


def test_mailed_link_opens_invitation(client):
    membership = ManagedMembershipFactory()

    invite_person(client, membership, sendMail=True)

    [mail] = list_queued_mails()
    assert mail.address == membership.contact_email
    assert client.get(f"/profile-{mail.link}").json["personName"] == membership.user.name


def test_mail_needs_contact_email(client):
    response = invite_person(client, ManagedMembershipFactory(contact_email=None), sendMail=True)

    assert response.json["code"] == "no_contact_email"


def test_invite_everyone_gives_siblings_separate_links(client):
    club = ClubFactory()
    ManagedMembershipFactory.create_batch(2, club=club, contact_email="family@example.org")

    invite_everyone(client, club)

    assert len({mail.link for mail in list_queued_mails()}) == 2


def test_invite_everyone_skips_people_who_need_no_mail(client):
    club = ClubFactory()
    invite_person(client, ManagedMembershipFactory(club=club))
    ManagedMembershipFactory(club=club, contact_email=None)
    GuardianLinkFactory(club=club, athlete=ManagedMembershipFactory(club=club).user)
    MembershipFactory(user=ManagedMembershipFactory(club=club).user)

    assert invite_everyone(client, club).json == {"sentCount": 0}


def test_sign_up_adds_credentials_to_profile(client):
    membership = ManagedMembershipFactory()

    client.post(f"{issue_invitation_path(client, membership)}/sign-up", json=CREDENTIALS)

    assert client.post("/auth/login", json=CREDENTIALS).json["user"]["id"] == str(
        membership.user_id
    )


def test_sign_up_keeps_birth_date_on_file(client):
    membership = ManagedMembershipFactory(user__date_of_birth=get_birth_date(15))
    path = issue_invitation_path(client, membership)

    response = client.post(f"{path}/sign-up", json={**CREDENTIALS, "dateOfBirth": "1990-01-01"})

    assert response.json["user"]["dateOfBirth"] == get_birth_date(15).isoformat()


@pytest.mark.parametrize("date_of_birth", [None, get_birth_date(10)])
def test_sign_up_needs_birth_date_of_account_age(client, date_of_birth):
    path = issue_invitation_path(
        client, ManagedMembershipFactory(user__date_of_birth=date_of_birth)
    )

    response = client.post(f"{path}/sign-up", json=CREDENTIALS)

    assert (response.status_code, response.json["details"]["field"]) == (422, "dateOfBirth")


def test_sign_up_with_taken_email_keeps_invitation(client):
    UserFactory(email=CREDENTIALS["email"])
    path = issue_invitation_path(client, ManagedMembershipFactory())

    response = client.post(f"{path}/sign-up", json=CREDENTIALS)

    assert (response.json["code"], client.get(path).status_code) == ("email_taken", 200)


def test_concurrent_claims_use_invitation_once(client):
    path = issue_invitation_path(client, ManagedMembershipFactory())

    responses = client.post_concurrently([(f"{path}/accept", {}, UserFactory()) for _ in range(3)])

    assert sorted(response.status_code for response in responses) == [200, 404, 404]


def test_claim_revokes_other_invitations(client):
    membership = ManagedMembershipFactory()
    first_path, second_path = (issue_invitation_path(client, membership) for _ in range(2))

    client.post(f"{first_path}/sign-up", json=CREDENTIALS)

    assert client.get(second_path).status_code == 404


def test_invitation_expires_after_30_days(client):
    path = issue_invitation_path(client, ManagedMembershipFactory())

    with time_machine.travel(datetime.now(UTC) + timedelta(days=30)):
        response = client.get(path)

    assert response.json["code"] == "invalid_profile_invitation"


def test_correcting_contact_email_revokes_invitation(client):
    membership = ManagedMembershipFactory()
    path = issue_invitation_path(client, membership)

    client.patch(
        f"/memberships/{membership.id}/person",
        json={"contactEmail": "other@example.org"},
        user=OrganizerFactory(club=membership.club),
    )

    assert client.get(path).status_code == 404


def test_invitation_is_void_once_person_has_second_club(client):
    membership = ManagedMembershipFactory()
    path = issue_invitation_path(client, membership)

    MembershipFactory(user=membership.user)

    assert client.post(f"{path}/sign-up", json=CREDENTIALS).status_code == 404


@pytest.mark.parametrize(("age", "is_approved"), [(12, True), (13, False)])
def test_invitation_approves_guardian_only_below_account_age(client, age, is_approved):
    child = ManagedMembershipFactory(user__date_of_birth=get_birth_date(age))
    parent = UserFactory()

    response = client.post(
        f"{issue_invitation_path(client, child)}/accept", json={"asGuardian": True}, user=parent
    )

    assert response.json["roles"] == ["follower"]
    assert (parent.id in list_guardian_ids(child.club_id, [child.user_id])) is is_approved


def test_guardian_uses_invitation_once(client):
    path = issue_invitation_path(
        client, ManagedMembershipFactory(user__date_of_birth=get_birth_date(10))
    )

    client.post(f"{path}/accept", json={"asGuardian": True}, user=UserFactory())

    assert client.get(path).status_code == 404
