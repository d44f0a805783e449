from datetime import UTC, date, datetime

import factory

from tenring.eligibility.models import (
    Certification,
    DocumentStatus,
    License,
    LicenseReview,
    WaiverSignature,
    WaiverTemplate,
    WaiverVersion,
)
from tests.support.factories import (
    AthleteFactory,
    BaseFactory,
    CertificationTypeFactory,
    ClubFactory,
    UploadFactory,
    UserFactory,
)


class WaiverTemplateFactory(BaseFactory):
    """A required waiver that is valid for 12 months, with every version up to `version`."""

    class Meta:
        model = WaiverTemplate

    class Params:
        is_archived = factory.Trait(archived_at=datetime(2020, 1, 1, tzinfo=UTC))

    club = factory.SubFactory(ClubFactory)
    title = "Range safety rules"
    version = 1
    valid_months = 12

    @factory.lazy_attribute
    def versions(self):
        return [
            WaiverVersion(version=version, file=UploadFactory(), published_at=datetime.now(UTC))
            for version in range(self.version, 0, -1)
        ]


class WaiverSignatureFactory(BaseFactory):
    """The athlete's own signature of the current version, dated today."""

    class Meta:
        model = WaiverSignature

    template = factory.SubFactory(WaiverTemplateFactory)
    version = factory.SelfAttribute("template.version")
    user = factory.SubFactory(AthleteFactory, club=factory.SelfAttribute("..template.club"))
    signer = factory.SelfAttribute("user")
    signed_name = factory.SelfAttribute("signer.name")
    signed_on = factory.SelfAttribute("template.club.today")
    pdf_sha256 = "0" * 64


class LicenseFactory(BaseFactory):
    """A license that is pending in every club."""

    class Meta:
        model = License

    user = factory.SubFactory(AthleteFactory)
    number = factory.Sequence(lambda index: f"L-{index:05}")
    issuer = "National Shooting Federation"
    expires_on = date(2100, 1, 1)
    file = factory.SubFactory(UploadFactory, owner_id=factory.SelfAttribute("..user.id"))
    submitted_at = factory.LazyFunction(lambda: datetime.now(UTC))


class VerifiedLicenseFactory(LicenseFactory):
    """A license that `club` has verified."""

    class Params:
        club = factory.SubFactory(ClubFactory)
        status = DocumentStatus.VERIFIED

    user = factory.SubFactory(AthleteFactory, club=factory.SelfAttribute("..club"))

    @factory.lazy_attribute
    def reviews(self):
        review = LicenseReview(
            club_id=self.club.id,
            status=self.status,
            reviewer=UserFactory(),
            reviewed_at=datetime.now(UTC),
        )
        return [review]


class CertificationFactory(BaseFactory):
    """A verified certification without an expiry date."""

    class Meta:
        model = Certification

    certification_type = factory.SubFactory(CertificationTypeFactory)
    user = factory.SubFactory(
        AthleteFactory, club=factory.SelfAttribute("..certification_type.club")
    )
    issued_on = date(2020, 1, 1)
    review_status = DocumentStatus.VERIFIED
