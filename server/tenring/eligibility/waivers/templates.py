from datetime import UTC, datetime
from typing import Any
from uuid import UUID, uuid4

from tenring.clubs.guardians import include_guardian_ids
from tenring.clubs.models import Membership
from tenring.core.queries import assign_values, lock_entity
from tenring.eligibility.models import WaiverTemplate, WaiverVersion
from tenring.eligibility.waivers.coverage import select_athlete_ids
from tenring.extensions import db
from tenring.notifications.models import NotificationCategory
from tenring.notifications.service import send_notification
from tenring.uploads.content import PDF_TYPE
from tenring.uploads.service import get_own_upload


def create_template(
    organizer: Membership, title: str, file_id: UUID, is_required: bool, valid_months: int | None
) -> WaiverTemplate:
    template = WaiverTemplate(
        id=uuid4(),
        club_id=organizer.club_id,
        title=title,
        version=1,
        is_required=is_required,
        valid_months=valid_months,
        versions=[],
    )
    db.session.add(template)
    _publish_version(organizer, template, file_id)
    return template


def update_template(
    organizer: Membership,
    template_id: UUID,
    file_id: UUID | None = None,
    is_archived: bool | None = None,
    **values: Any,
) -> WaiverTemplate:
    """Change the settings. A `file_id` other than the current one becomes the next version."""
    template = lock_entity(WaiverTemplate, template_id)
    assign_values(template, values)
    if is_archived is not None:
        template.archived_at = datetime.now(UTC) if is_archived else None
    if file_id and file_id != template.current_file.id:
        template.version += 1
        _publish_version(organizer, template, file_id)
    return template


def _publish_version(organizer: Membership, template: WaiverTemplate, file_id: UUID) -> None:
    file = get_own_upload(file_id, organizer.user_id, [PDF_TYPE])
    version = WaiverVersion(version=template.version, file=file, published_at=datetime.now(UTC))
    template.versions.insert(0, version)
    if template.is_required and not template.is_archived:
        athlete_ids = db.session.scalars(select_athlete_ids(template.club_id)).all()
        send_notification(
            include_guardian_ids(template.club_id, athlete_ids),
            "eligibility.waiver_published",
            category=NotificationCategory.CLUB,
            link="waivers",
            club_id=template.club_id,
            waiver=template.title,
            version=template.version,
        )
