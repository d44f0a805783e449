from datetime import UTC, date, datetime

from tests.support.factories import OrganizerFactory


def get_birth_date(age):
    return date(datetime.now(UTC).year - age, 1, 1)


def invite_person(client, membership, **body):
    organizer = OrganizerFactory(club=membership.club)
    return client.post(f"/memberships/{membership.id}/invitations", json=body, user=organizer)


def issue_invitation_path(client, membership):
    token = invite_person(client, membership).json["url"].rpartition("/")[2]
    return f"/profile-invitations/{token}"
