import factory

from tenring.clubs.permissions import find_membership
from tests.support.factories import MembershipFactory, UserFactory


class ManagedMembershipFactory(MembershipFactory):
    """The membership of a person without a login."""

    user = factory.SubFactory(UserFactory, email=None)
    contact_email = factory.Sequence(lambda index: f"contact{index}@example.org")


def get_membership_path(club, user):
    return f"/memberships/{find_membership(user.id, club.id).id}"
