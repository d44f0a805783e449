from typing import Any
from uuid import UUID

from sqlalchemy import delete, select, update

from tenring.core.schemas import format_instant
from tenring.eligibility.documents.licenses import find_license
from tenring.eligibility.models import Certification, License, SignatureMethod, WaiverSignature
from tenring.extensions import db

DELETION_POLICIES = {
    "waiver_signatures": (
        "The person's signatures are deleted. One made for a child stays without the signer's "
        "name and drawing, and a paper form that they recorded stays."
    ),
    "licenses": "Deleted.",
    "license_reviews": "Deleted with the license; decisions on others stay, reviewer anonymized.",
    "certifications": "Deleted; those that the person reviewed or issued stay, anonymized.",
}


def export_personal_data(user_id: UUID) -> dict[str, Any]:
    license = find_license(user_id)
    certifications = db.session.scalars(
        select(Certification).where(Certification.user_id == user_id)
    )
    signatures = db.session.scalars(
        select(WaiverSignature).where(
            (WaiverSignature.user_id == user_id)
            | (WaiverSignature.signer_id == user_id)
            & (WaiverSignature.method == SignatureMethod.DIGITAL)
        )
    )
    return {
        "license": _export_license(license) if license else None,
        "certifications": [_export_certification(row) for row in certifications],
        "waiverSignatures": [_export_signature(row) for row in signatures],
    }


def delete_personal_data(user_id: UUID) -> None:
    db.session.execute(delete(License).where(License.user_id == user_id))
    db.session.execute(delete(Certification).where(Certification.user_id == user_id))
    db.session.execute(delete(WaiverSignature).where(WaiverSignature.user_id == user_id))
    db.session.execute(
        update(WaiverSignature)
        .where(
            WaiverSignature.signer_id == user_id, WaiverSignature.method == SignatureMethod.DIGITAL
        )
        .values(signed_name="", file_id=None)
    )


def _export_license(license: License) -> dict[str, Any]:
    return {
        "number": license.number,
        "issuer": license.issuer,
        "expiresOn": license.expires_on.isoformat(),
        "reviews": [
            {"clubId": str(review.club_id), "status": review.status.value, "note": review.note}
            for review in license.reviews
        ],
    }


def _export_certification(certification: Certification) -> dict[str, Any]:
    return {
        "name": certification.certification_type.name,
        "issuedOn": certification.issued_on.isoformat(),
        "expiresOn": certification.expires_on and certification.expires_on.isoformat(),
        "isSignOff": certification.is_sign_off,
        "status": certification.status.value,
        "note": certification.review_note,
    }


def _export_signature(signature: WaiverSignature) -> dict[str, Any]:
    return {
        "waiver": signature.template.title,
        "version": signature.version,
        "athlete": signature.user.name,
        "method": signature.method.value,
        "signedName": signature.signed_name,
        "signedOn": signature.signed_on.isoformat(),
        "recordedAt": format_instant(signature.created_at),
        "pdfSha256": signature.pdf_sha256,
    }
