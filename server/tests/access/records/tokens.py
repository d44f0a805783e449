from datetime import UTC, datetime, timedelta
from uuid import uuid4

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from flask import current_app

from tenring.auth.federated.provider import IdentityClaims
from tenring.auth.federated.service import issue_code
from tenring.auth.models import PasswordResetToken
from tenring.auth.sessions import hash_token
from tenring.clubs.permissions import find_membership
from tenring.core.i18n import Locale
from tenring.extensions import db
from tenring.member_admin.invitations.service import invite_person
from tenring.reports.club_export import service as exports
from tenring.reports.club_export.models import ClubExportStatus
from tenring.uploads.service import create_upload
from tenring.uploads.urls import build_upload_url
from tests.member_admin.factories import ManagedMembershipFactory
from tests.uploads.files import PDF_CONTENT


def add_credentials(records):
    records.reset_token = uuid4().hex
    db.session.add(
        PasswordResetToken(
            user_id=records.junior.id,
            token_hash=hash_token(records.reset_token),
            expires_at=datetime.now(UTC) + timedelta(hours=1),
        )
    )

    records.code_verifier = "v" * 43
    claims = IdentityClaims("https://id.example.org", "subject", "Ida Berg", "ida@example.org")
    records.sign_in_code = issue_code(claims, create_s256_code_challenge(records.code_verifier))

    organizer = find_membership(records.organizer.id, records.club.id)
    invitee = ManagedMembershipFactory(club=records.club, user__date_of_birth=None)
    records.profile_token = invite_person(organizer, invitee, send_mail=False).token


def add_downloads(records):
    url_prefix = f"{current_app.config['PUBLIC_URL']}/"
    upload = create_upload(records.organizer.id, "rules.pdf", PDF_CONTENT)
    records.signed_upload_path = build_upload_url(upload.id).removeprefix(url_prefix)

    export = exports.request_export(records.club.id, Locale.ENGLISH)
    export.status = ClubExportStatus.READY
    export_path = exports.get_export_path(export.id)
    export_path.parent.mkdir(exist_ok=True)
    export_path.touch()
    records.signed_export_path = exports.build_download_url(export).removeprefix(url_prefix)
