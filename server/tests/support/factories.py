from datetime import UTC, date, datetime

import factory

from tenring.clubs.models import (
    AthleteLink,
    CertificationType,
    Club,
    Group,
    Membership,
    MembershipStatus,
    Role,
)
from tenring.extensions import db
from tenring.uploads.models import Upload
from tenring.users.models import User


class BaseFactory(factory.alchemy.SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "flush"


class UserFactory(BaseFactory):
    class Meta:
        model = User

    name = factory.Sequence(lambda index: f"Person {index:04}")
    email = factory.Sequence(lambda index: f"person{index}@example.org")
    date_of_birth = date(1990, 5, 17)


class ClubFactory(BaseFactory):
    class Meta:
        model = Club

    name = "Northgate Rifle Club"
    timezone = "UTC"
    currency = "EUR"


class MembershipFactory(BaseFactory):
    class Meta:
        model = Membership

    club = factory.SubFactory(ClubFactory)
    user = factory.SubFactory(UserFactory)
    roles = factory.List([Role.ATHLETE])
    member_since = date(2020, 1, 1)


class AthleteFactory(UserFactory):
    """Returns a `User` who has a membership with `roles` and `status` in `club`."""

    club = factory.SubFactory(ClubFactory)
    roles = (Role.ATHLETE,)
    status = MembershipStatus.ACTIVE

    @classmethod
    def _create(cls, model_class, club, roles, status, **values):
        user = super()._create(model_class, **values)
        MembershipFactory(club=club, user=user, roles=list(roles), status=status)
        return user


class MinorFactory(AthleteFactory):
    date_of_birth = factory.LazyFunction(lambda: date(datetime.now(UTC).year - 15, 1, 1))


class GuestFactory(AthleteFactory):
    status = MembershipStatus.GUEST


class OrganizerFactory(AthleteFactory):
    roles = (Role.ORGANIZER,)


class CoachFactory(AthleteFactory):
    roles = (Role.COACH,)


class FollowerFactory(AthleteFactory):
    roles = (Role.FOLLOWER,)


class SellerFactory(AthleteFactory):
    roles = (Role.SELLER,)


class AthleteLinkFactory(BaseFactory):
    class Meta:
        model = AthleteLink

    club = factory.SubFactory(ClubFactory)
    follower = factory.SubFactory(FollowerFactory, club=factory.SelfAttribute("..club"))
    athlete = factory.SubFactory(AthleteFactory, club=factory.SelfAttribute("..club"))
    approved_at = datetime(2020, 1, 1, tzinfo=UTC)


class GuardianLinkFactory(AthleteLinkFactory):
    athlete = factory.SubFactory(MinorFactory, club=factory.SelfAttribute("..club"))
    is_guardian = True


class GroupFactory(BaseFactory):
    class Meta:
        model = Group

    club = factory.SubFactory(ClubFactory)
    coach = factory.SubFactory(CoachFactory, club=factory.SelfAttribute("..club"))
    name = "Junior squad"


class CertificationTypeFactory(BaseFactory):
    class Meta:
        model = CertificationType

    club = factory.SubFactory(ClubFactory)
    name = factory.Sequence(lambda index: f"Certification {index}")


class UploadFactory(BaseFactory):
    """An upload row without a stored file."""

    class Meta:
        model = Upload

    owner_id = factory.LazyFunction(lambda: UserFactory().id)
    file_name = "document.pdf"
    content_type = "application/pdf"
    size_bytes = 1000
    sha256 = factory.Sequence(lambda index: f"{index:064x}")
