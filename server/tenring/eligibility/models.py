from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tenring.clubs.models import CertificationType, Club
from tenring.core.models import Base, Entity
from tenring.uploads.models import Upload
from tenring.users.models import User


class SignatureMethod(StrEnum):
    DIGITAL = "digital"
    PAPER = "paper"


class DocumentStatus(StrEnum):
    """`EXPIRED` is never stored: it follows from the expiry date and the day in question."""

    VERIFIED = "verified"
    PENDING = "pending"
    REJECTED = "rejected"
    EXPIRED = "expired"


class WaiverTemplate(Entity):
    __tablename__ = "waiver_templates"
    __table_args__ = (CheckConstraint("valid_months > 0", name="valid_months_positive"),)

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), index=True)
    title: Mapped[str]
    # The current version; only its signatures count.
    version: Mapped[int] = mapped_column(default=1)
    is_required: Mapped[bool] = mapped_column(default=True)
    # Null when a signature stays valid until the next version.
    valid_months: Mapped[int | None]
    # An archived waiver is not asked for; organizers still see its signatures.
    archived_at: Mapped[datetime | None]

    club: Mapped[Club] = relationship()
    # Newest first.
    versions: Mapped[list["WaiverVersion"]] = relationship(order_by="WaiverVersion.version.desc()")

    @property
    def is_archived(self) -> bool:
        return self.archived_at is not None

    @property
    def current_file(self) -> Upload:
        return self.versions[0].file


class WaiverVersion(Base):
    __tablename__ = "waiver_versions"

    template_id: Mapped[UUID] = mapped_column(ForeignKey("waiver_templates.id"), primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    file_id: Mapped[UUID] = mapped_column(ForeignKey("uploads.id"), index=True)
    published_at: Mapped[datetime]

    file: Mapped[Upload] = relationship(lazy="joined", innerjoin=True)


class WaiverSignature(Entity):
    __tablename__ = "waiver_signatures"
    __table_args__ = (
        ForeignKeyConstraint(
            ["template_id", "version"], ["waiver_versions.template_id", "waiver_versions.version"]
        ),
        Index(None, "user_id", "template_id"),
        Index(None, "template_id", "version", "signed_on", "user_id"),
    )

    template_id: Mapped[UUID] = mapped_column(ForeignKey("waiver_templates.id"))
    version: Mapped[int]
    # The athlete whom the signature covers.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The athlete, their guardian, or the organizer who recorded a paper form.
    signer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    method: Mapped[SignatureMethod] = mapped_column(default=SignatureMethod.DIGITAL)
    signed_name: Mapped[str]
    # The date in the club's time zone, from which the validity is counted.
    signed_on: Mapped[date]
    pdf_sha256: Mapped[str]
    # The drawn signature, or the optional scan of a paper form.
    file_id: Mapped[UUID | None] = mapped_column(ForeignKey("uploads.id"), index=True)

    template: Mapped[WaiverTemplate] = relationship()
    signed_version: Mapped[WaiverVersion] = relationship(viewonly=True)
    user: Mapped[User] = relationship(foreign_keys=user_id)
    signer: Mapped[User] = relationship(foreign_keys=signer_id)
    file: Mapped[Upload | None] = relationship()


class License(Entity):
    """A person has one license, which each of their clubs verifies separately."""

    __tablename__ = "licenses"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    number: Mapped[str]
    issuer: Mapped[str]
    expires_on: Mapped[date] = mapped_column(index=True)
    # Null when the holder shows the original at the desk instead.
    file_id: Mapped[UUID | None] = mapped_column(ForeignKey("uploads.id"), index=True)
    # Incremented by every edit. A review names the revision that the organizer saw.
    revision: Mapped[int] = mapped_column(default=1)
    submitted_at: Mapped[datetime]
    # Set by the daily job, so that it sends each notification once.
    expiry_warned_at: Mapped[datetime | None]
    expired_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()
    file: Mapped[Upload | None] = relationship()
    reviews: Mapped[list["LicenseReview"]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )

    def find_review(self, club_id: UUID) -> "LicenseReview | None":
        return next((review for review in self.reviews if review.club_id == club_id), None)

    def get_status(self, club_id: UUID, day: date) -> DocumentStatus:
        if self.expires_on < day:
            return DocumentStatus.EXPIRED
        review = self.find_review(club_id)
        return review.status if review else DocumentStatus.PENDING


class LicenseReview(Base):
    """One club's decision on the current revision. Without a row, the license is pending there."""

    __tablename__ = "license_reviews"

    license_id: Mapped[UUID] = mapped_column(
        ForeignKey("licenses.id", ondelete="CASCADE"), primary_key=True
    )
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), primary_key=True, index=True)
    status: Mapped[DocumentStatus]
    note: Mapped[str] = mapped_column(default="")
    reviewer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reviewed_at: Mapped[datetime]

    reviewer: Mapped[User] = relationship()


class Certification(Entity):
    """Immutable apart from its review; a renewal is a new row. Its type determines the club."""

    __tablename__ = "certifications"
    __table_args__ = (
        CheckConstraint("expires_on >= issued_on", name="expiry_not_before_issue"),
        Index(None, "certification_type_id", "review_status"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    certification_type_id: Mapped[UUID] = mapped_column(ForeignKey("certification_types.id"))
    issued_on: Mapped[date]
    expires_on: Mapped[date | None]
    file_id: Mapped[UUID | None] = mapped_column(ForeignKey("uploads.id"), index=True)
    # A safety sign-off is issued by its reviewer and is verified from the start.
    is_sign_off: Mapped[bool] = mapped_column(default=False)
    review_status: Mapped[DocumentStatus] = mapped_column(default=DocumentStatus.PENDING)
    review_note: Mapped[str] = mapped_column(default="")
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    user: Mapped[User] = relationship(foreign_keys=user_id)
    certification_type: Mapped[CertificationType] = relationship()
    file: Mapped[Upload | None] = relationship()
    reviewer: Mapped[User | None] = relationship(foreign_keys=reviewer_id)

    @property
    def status(self) -> DocumentStatus:
        return self.get_status(self.certification_type.club.today)

    def get_status(self, day: date) -> DocumentStatus:
        if self.expires_on and self.expires_on < day:
            return DocumentStatus.EXPIRED
        return self.review_status
