"""Members and their paperwork. The member import can read the columns of `members.csv`."""

from sqlalchemy import func, select

from tenring.clubs.models import AthleteLink, CertificationType, Group, GroupMember, Membership
from tenring.eligibility.models import (
    Certification,
    License,
    LicenseReview,
    WaiverSignature,
    WaiverTemplate,
)
from tenring.reports.club_export.columns import CLUB_ID, StatementsByFileName, build_name_column
from tenring.users.models import User

MEMBERS = (
    select(
        Membership.user_id,
        User.name,
        User.date_of_birth,
        func.coalesce(User.email, Membership.contact_email).label("email"),
        User.phone,
        User.emergency_contact_name,
        User.emergency_contact_phone,
        Membership.roles,
        Membership.status,
        Membership.member_since,
        Membership.expires_on,
    )
    .join_from(Membership, User)
    .where(Membership.club_id == CLUB_ID)
    .order_by(User.name)
)

GUARDIANS = select(
    AthleteLink.athlete_id.label("user_id"),
    build_name_column(AthleteLink.athlete_id),
    AthleteLink.follower_id.label("guardian_id"),
    build_name_column(AthleteLink.follower_id, "guardian"),
    AthleteLink.approved_at,
).where(AthleteLink.club_id == CLUB_ID, AthleteLink.is_guardian)

GROUPS = (
    select(
        Group.name.label("group"),
        build_name_column(Group.coach_id, "coach"),
        GroupMember.user_id,
        build_name_column(GroupMember.user_id),
    )
    .outerjoin_from(Group, GroupMember)
    .where(Group.club_id == CLUB_ID)
    .order_by(Group.name)
)

LICENSES = (
    select(
        License.user_id,
        build_name_column(License.user_id),
        License.number,
        License.issuer,
        License.expires_on,
        LicenseReview.status.label("review_status"),
        LicenseReview.reviewed_at,
    )
    .join_from(License, Membership, Membership.user_id == License.user_id)
    .outerjoin(License.reviews.and_(LicenseReview.club_id == CLUB_ID))
    .where(Membership.club_id == CLUB_ID)
    .order_by(License.expires_on)
)

CERTIFICATIONS = (
    select(
        Certification.user_id,
        build_name_column(Certification.user_id),
        CertificationType.name.label("type"),
        Certification.issued_on,
        Certification.expires_on,
        Certification.is_sign_off,
        Certification.review_status,
    )
    .join_from(Certification, CertificationType)
    .where(CertificationType.club_id == CLUB_ID)
    .order_by(Certification.issued_on)
)

WAIVER_SIGNATURES = (
    select(
        WaiverSignature.user_id,
        build_name_column(WaiverSignature.user_id),
        WaiverTemplate.title.label("waiver"),
        WaiverSignature.version,
        WaiverSignature.method,
        WaiverSignature.signed_name,
        WaiverSignature.signed_on,
        WaiverSignature.pdf_sha256,
    )
    .join_from(WaiverSignature, WaiverTemplate)
    .where(WaiverTemplate.club_id == CLUB_ID)
    .order_by(WaiverSignature.signed_on)
)

STATEMENTS: StatementsByFileName = {
    "members.csv": MEMBERS,
    "guardians.csv": GUARDIANS,
    "groups.csv": GROUPS,
    "licenses.csv": LICENSES,
    "certifications.csv": CERTIFICATIONS,
    "waiver_signatures.csv": WAIVER_SIGNATURES,
}
