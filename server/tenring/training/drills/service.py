from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload, selectinload, with_expression

from tenring.clubs.models import Membership, Role
from tenring.clubs.permissions import require_membership
from tenring.core.errors import ForbiddenError, NotFoundError
from tenring.core.pagination import Page, fetch_page
from tenring.extensions import db
from tenring.training.drills.sanitizing import sanitize_html
from tenring.training.models import Drill, DrillAssignment, DrillImage
from tenring.uploads.content import IMAGE_TYPES
from tenring.uploads.service import get_own_upload


def can_edit_drill(member: Membership, drill: Drill) -> bool:
    is_author = drill.author_id == member.user_id and member.has_role(Role.COACH)
    return is_author or member.has_role(Role.ORGANIZER)


def require_drill_editor(user_id: UUID, drill: Drill) -> None:
    if not can_edit_drill(require_membership(user_id, drill.club_id), drill):
        raise ForbiddenError(
            "not_drill_author", f"user_id={user_id} cannot edit drill_id={drill.id}"
        )


def list_drills(club_id: UUID, *, cursor: str | None, limit: int) -> Page:
    return fetch_page(
        _select_drills().where(Drill.club_id == club_id),
        [Drill.created_at, Drill.id],
        cursor=cursor,
        limit=limit,
        descending=True,
    )


def get_drill(drill_id: UUID) -> Drill:
    """Return the drill with its assignment counts."""
    statement = _select_drills().where(Drill.id == drill_id)
    drill = db.session.scalar(statement.execution_options(populate_existing=True))
    if drill is None:
        raise NotFoundError("not_found", f"drill_id={drill_id} does not exist")
    return drill


def save_drill(
    drill: Drill,
    editor_id: UUID,
    *,
    title: str,
    body_html: str,
    video_url: str | None,
    image_ids: list[UUID],
) -> Drill:
    drill.images = _build_images(drill, editor_id, image_ids)
    drill.title = title
    drill.body_html = sanitize_html(body_html)
    drill.video_url = video_url
    db.session.add(drill)
    db.session.flush()
    return get_drill(drill.id)


def delete_drill(drill: Drill) -> None:
    db.session.delete(drill)


def _build_images(drill: Drill, editor_id: UUID, image_ids: list[UUID]) -> list[DrillImage]:
    """Images that the drill already has may be another editor's uploads."""
    attached_images = {image.upload_id: image for image in drill.images}
    images = []
    for position, upload_id in enumerate(dict.fromkeys(image_ids)):
        image = attached_images.get(upload_id) or DrillImage(
            upload=get_own_upload(upload_id, editor_id, IMAGE_TYPES)
        )
        image.position = position
        images.append(image)
    return images


def _select_drills() -> Select[Drill]:
    assigned_count = select(func.count()).where(DrillAssignment.drill_id == Drill.id)
    done_count = assigned_count.where(DrillAssignment.done_at.is_not(None))
    return select(Drill).options(
        joinedload(Drill.author, innerjoin=True),
        selectinload(Drill.images),
        with_expression(Drill.assigned_count, assigned_count.scalar_subquery()),
        with_expression(Drill.done_count, done_count.scalar_subquery()),
    )
