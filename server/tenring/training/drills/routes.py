from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.models import STAFF_ROLES
from tenring.clubs.permissions import can_view_personal_data, require_acting_for, require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.errors import ForbiddenError
from tenring.core.events import commit_and_publish
from tenring.core.pagination import Page, PageQuerySchema
from tenring.core.queries import get_entity, lock_entity
from tenring.training.drills import assignments, schemas, service
from tenring.training.models import Drill, DrillAssignment
from tenring.users.current import current_user

blueprint = ApiBlueprint("drills", __name__)


@blueprint.route("/clubs/<uuid:club_id>/drills")
@login_required
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.DrillPageSchema)
def list_drills(query: dict[str, Any], club_id: UUID) -> Page:
    """List the club's drills for its coaches and organizers, newest first."""
    require_membership(current_user.id, club_id, *STAFF_ROLES)
    return service.list_drills(club_id, **query)


@blueprint.route("/drills", methods=["POST"])
@login_required
@blueprint.arguments(schemas.DrillCreateSchema)
@blueprint.response(201, schemas.DrillSchema)
def create_drill(values: dict[str, Any]) -> Drill:
    """Create a drill. `bodyHtml` is sanitized with an allowlist."""
    author = require_membership(current_user.id, values.pop("club_id"), *STAFF_ROLES)
    drill = service.save_drill(
        Drill(club_id=author.club_id, author_id=author.user_id), author.user_id, **values
    )
    commit_and_publish()
    return drill


@blueprint.route("/drills/<uuid:drill_id>")
@login_required
@blueprint.response(200, schemas.DrillDetailSchema)
def get_drill(drill_id: UUID) -> dict[str, Any]:
    """Return a drill to a member of its club."""
    drill = service.get_drill(drill_id)
    member = require_membership(current_user.id, drill.club_id)
    return {
        "drill": drill,
        "own_assignments": assignments.list_own_assignments(drill_id, member),
        "can_assign": member.has_role(*STAFF_ROLES),
        "can_edit": service.can_edit_drill(member, drill),
    }


@blueprint.route("/drills/<uuid:drill_id>", methods=["PUT"])
@login_required
@blueprint.arguments(schemas.DrillUpdateSchema)
@blueprint.response(200, schemas.DrillSchema)
def update_drill(values: dict[str, Any], drill_id: UUID) -> Drill:
    """Replace a drill's content."""
    drill = lock_entity(Drill, drill_id)
    service.require_drill_editor(current_user.id, drill)
    drill = service.save_drill(drill, current_user.id, **values)
    commit_and_publish()
    return drill


@blueprint.route("/drills/<uuid:drill_id>", methods=["DELETE"])
@login_required
@blueprint.response(204)
def delete_drill(drill_id: UUID) -> None:
    """Delete a drill and its assignments."""
    drill = lock_entity(Drill, drill_id)
    service.require_drill_editor(current_user.id, drill)
    service.delete_drill(drill)
    commit_and_publish()


@blueprint.route("/drills/<uuid:drill_id>/assignments")
@login_required
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.DrillAssignmentPageSchema)
def list_drill_assignments(query: dict[str, Any], drill_id: UUID) -> Page:
    """List who has a drill, with those who have not done it first."""
    require_membership(current_user.id, get_entity(Drill, drill_id).club_id, *STAFF_ROLES)
    return assignments.list_drill_assignments(drill_id, **query)


@blueprint.route("/drills/<uuid:drill_id>/assignments", methods=["POST"])
@login_required
@blueprint.arguments(schemas.DrillAssignSchema)
@blueprint.response(200, schemas.DrillAssignResultSchema)
def assign_drill(values: dict[str, Any], drill_id: UUID) -> dict[str, int]:
    """Assign a drill to athletes and to the current members of groups."""
    drill = lock_entity(Drill, drill_id)
    coach = require_membership(current_user.id, drill.club_id, *STAFF_ROLES)
    athlete_count = assignments.assign_drill(drill, coach, **values)
    commit_and_publish()
    return {"athlete_count": athlete_count}


@blueprint.route("/clubs/<uuid:club_id>/drill-assignments")
@login_required
@blueprint.arguments(schemas.AthleteDrillQuerySchema, location="query")
@blueprint.response(200, schemas.DrillAssignmentPageSchema)
def list_athlete_drills(query: dict[str, Any], club_id: UUID) -> Page:
    """List an athlete's assignments, open ones first."""
    member = require_membership(current_user.id, club_id)
    if not can_view_personal_data(member, query["user_id"]):
        raise ForbiddenError(
            "not_coach_of_athlete",
            f"user_id={member.user_id} cannot view the drills of userId={query['user_id']}",
        )
    return assignments.list_athlete_assignments(club_id, **query)


@blueprint.route("/drill-assignments/<uuid:assignment_id>", methods=["PATCH"])
@login_required
@blueprint.arguments(schemas.DrillAssignmentUpdateSchema)
@blueprint.response(200, schemas.DrillAssignmentSchema)
def update_drill_assignment(values: dict[str, Any], assignment_id: UUID) -> DrillAssignment:
    """Mark an assignment as done or not done."""
    assignment = lock_entity(DrillAssignment, assignment_id)
    member = require_membership(current_user.id, assignment.drill.club_id)
    require_acting_for(member, assignment.user_id)
    assignments.set_assignment_done(assignment, values["is_done"])
    commit_and_publish()
    return assignment


@blueprint.route("/drill-assignments/<uuid:assignment_id>", methods=["DELETE"])
@login_required
@blueprint.response(204)
def delete_drill_assignment(assignment_id: UUID) -> None:
    """Withdraw an assignment."""
    assignment = lock_entity(DrillAssignment, assignment_id)
    require_membership(current_user.id, assignment.drill.club_id, *STAFF_ROLES)
    assignments.delete_assignment(assignment)
    commit_and_publish()
