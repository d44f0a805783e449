from datetime import date

from tenring.clubs.models import MembershipStatus, Role
from tenring.clubs.permissions import find_membership
from tenring.eligibility.models import DocumentStatus
from tests.eligibility.factories import (
    CertificationFactory,
    LicenseFactory,
    WaiverSignatureFactory,
    WaiverTemplateFactory,
)
from tests.support.factories import (
    AthleteFactory,
    AthleteLinkFactory,
    CertificationTypeFactory,
    ClubFactory,
    CoachFactory,
    FollowerFactory,
    GuardianLinkFactory,
    GuestFactory,
    MinorFactory,
    OrganizerFactory,
    SellerFactory,
)


def add_members(records):
    club = records.club = ClubFactory()
    records.invite_code = club.invite_code
    records.organizer = OrganizerFactory(club=club)
    records.coach = CoachFactory(club=club)
    records.follower = FollowerFactory(club=club)
    records.seller = SellerFactory(club=club)
    records.guardian = FollowerFactory(club=club)
    records.officer = AthleteFactory(club=club)
    records.peer = AthleteFactory(club=club, roles=[Role.ATHLETE, Role.COACH, Role.SELLER])
    records.guest = GuestFactory(club=club, roles=list(Role))
    records.suspended = AthleteFactory(
        club=club, roles=list(Role), status=MembershipStatus.SUSPENDED
    )
    other_club = ClubFactory()
    records.outsider = AthleteFactory(club=other_club, roles=list(Role))
    # The last organizer of a club could not delete their account.
    OrganizerFactory(club=club)
    OrganizerFactory(club=other_club)

    athlete = records.athlete = AthleteFactory(
        club=club,
        date_of_birth=date(1987, 6, 23),
        phone="+44 7700 900101",
        emergency_contact_phone="+44 7700 900102",
    )
    records.membership = find_membership(athlete.id, club.id)
    records.birth_date = athlete.date_of_birth.isoformat()
    records.email = athlete.email
    records.phone = athlete.phone
    records.emergency_phone = athlete.emergency_contact_phone


def add_families(records):
    club = records.club
    records.junior = MinorFactory(club=club, date_of_birth=date(2012, 8, 19))
    records.junior_birth_date = records.junior.date_of_birth.isoformat()
    records.junior_membership = find_membership(records.junior.id, club.id)
    records.child = MinorFactory(club=club, email=None)
    records.child_membership = find_membership(records.child.id, club.id)
    records.guardian_link = GuardianLinkFactory(
        club=club, follower=records.guardian, athlete=records.junior
    )
    GuardianLinkFactory(club=club, follower=records.guardian, athlete=records.child)
    records.link = AthleteLinkFactory(club=club, follower=records.follower, athlete=records.athlete)
    records.link_request = AthleteLinkFactory(club=club, athlete=records.athlete, approved_at=None)
    records.junior_link_request = AthleteLinkFactory(
        club=club, athlete=records.junior, approved_at=None
    )


def add_documents(records):
    club, athlete = records.club, records.athlete
    # The waiver is optional, so that eligibility refuses nobody.
    records.waiver = WaiverTemplateFactory(club=club, is_required=False)
    records.signature = WaiverSignatureFactory(template=records.waiver, user=athlete)
    records.license = LicenseFactory(user=athlete)
    records.license_number = records.license.number
    records.license_file = records.license.file
    records.certification_type = CertificationTypeFactory(club=club)
    records.unused_certification_type = CertificationTypeFactory(club=club)
    values = {"certification_type": records.certification_type, "user": athlete}
    records.certification = CertificationFactory(**values, review_status=DocumentStatus.PENDING)
    records.sign_off = CertificationFactory(**values, is_sign_off=True)
