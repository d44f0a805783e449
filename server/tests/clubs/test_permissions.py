from datetime import date

import pytest
import time_machine

from tenring.clubs.guardians import include_guardian_ids, list_guardian_ids
from tenring.clubs.models import MembershipStatus, Role
from tenring.clubs.permissions import (
    can_act_for,
    can_view_personal_data,
    find_membership,
    require_acting_for,
    require_membership,
)
from tenring.core.errors import ApiError, NotFoundError
from tests.support.factories import (
    AthleteFactory,
    AthleteLinkFactory,
    ClubFactory,
    GroupFactory,
    GuardianLinkFactory,
    MembershipFactory,
    OrganizerFactory,
)

pytestmark = pytest.mark.usefixtures("database")


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"roles": [Role.COACH], "status": MembershipStatus.SUSPENDED}, "membership_suspended"),
        ({"roles": [Role.COACH], "status": MembershipStatus.GUEST}, "members_only"),
        ({"roles": [Role.ATHLETE]}, "role_required"),
    ],
)
def test_require_membership_names_reason(values, expected_code):
    membership = MembershipFactory(**values)

    with pytest.raises(ApiError) as error:
        require_membership(membership.user_id, membership.club_id, Role.COACH)

    assert error.value.code == expected_code


def test_require_membership_hides_another_club():
    with pytest.raises(NotFoundError):
        require_membership(OrganizerFactory().id, ClubFactory().id)


def test_require_membership_admits_guest_on_request():
    guest = MembershipFactory(status=MembershipStatus.GUEST)

    assert require_membership(guest.user_id, guest.club_id, allow_guest=True) is guest


@pytest.mark.parametrize("role", Role)
def test_everyone_but_follower_acts_for_themselves(role):
    actor = MembershipFactory(roles=[role])

    assert can_act_for(actor, actor.user_id) is (role is not Role.FOLLOWER)


@pytest.mark.parametrize("role", Role)
@pytest.mark.parametrize("permission", [can_act_for, can_view_personal_data])
def test_only_organizer_has_permission_for_unrelated_member(permission, role):
    actor = MembershipFactory(roles=[role])

    assert permission(actor, AthleteFactory(club=actor.club).id) is (role is Role.ORGANIZER)


@pytest.mark.parametrize(
    ("factory", "values", "is_expected"),
    [
        (GuardianLinkFactory, {}, True),
        (GuardianLinkFactory, {"approved_at": None}, False),
        (AthleteLinkFactory, {}, False),
    ],
)
@pytest.mark.parametrize("permission", [can_act_for, can_view_personal_data])
def test_only_approved_guardian_link_gives_permission(permission, factory, values, is_expected):
    link = factory(**values)

    actor = find_membership(link.follower_id, link.club_id)

    assert permission(actor, link.athlete_id) is is_expected


def test_guardianship_does_not_apply_in_another_club():
    link = GuardianLinkFactory()
    actor = MembershipFactory(user=link.follower)
    MembershipFactory(club=actor.club, user=link.athlete)

    assert not can_act_for(actor, link.athlete_id)


def test_organizer_cannot_act_for_member_of_another_club():
    with pytest.raises(NotFoundError):
        require_acting_for(MembershipFactory(roles=[Role.ORGANIZER]), AthleteFactory().id)


def test_coach_views_personal_data_of_own_group():
    coach = MembershipFactory(roles=[Role.COACH])
    athlete = AthleteFactory(club=coach.club)
    GroupFactory(club=coach.club, coach=coach.user, members=[athlete])

    assert can_view_personal_data(coach, athlete.id)


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2027-03-01T10:59Z", 1), ("2027-03-01T11:00Z", 0)]
)
def test_guardianship_ends_on_18th_birthday_in_club_time_zone(now, expected_count):
    link = GuardianLinkFactory(
        club__timezone="Pacific/Auckland", athlete__date_of_birth=date(2009, 3, 2)
    )

    with time_machine.travel(now):
        guardian_ids = list_guardian_ids(link.club_id, [link.athlete_id])

    assert len(guardian_ids) == expected_count


def test_athlete_without_birth_date_keeps_guardian():
    link = GuardianLinkFactory(athlete__date_of_birth=None)

    assert include_guardian_ids(link.club_id, [link.athlete_id]) == {
        link.athlete_id,
        link.follower_id,
    }


@pytest.mark.parametrize("permission", [can_act_for, can_view_personal_data])
def test_organizer_who_is_made_guest_loses_permission(permission):
    actor = MembershipFactory(roles=[Role.ORGANIZER], status=MembershipStatus.GUEST)

    assert not permission(actor, AthleteFactory(club=actor.club).id)
