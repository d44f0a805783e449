from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.permissions import require_acting_for
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.queries import find_replayed_entity, get_entity
from tenring.eligibility.gate import list_ineligibility_reasons
from tenring.tournaments import registrations
from tenring.tournaments.models import Registration
from tenring.tournaments.permissions import require_entry_holder, require_viewer
from tenring.tournaments.registration_views import RegistrationView, build_registration_view
from tenring.tournaments.routes.tags import PAYMENT_TAGS, TOURNAMENT_TAGS
from tenring.tournaments.schemas.registrations import (
    RegistrationCreateSchema,
    RegistrationPreviewQuerySchema,
    RegistrationPreviewSchema,
    RegistrationSchema,
)
from tenring.users.current import current_user

blueprint = ApiBlueprint("registrations", __name__)


@blueprint.route("/tournaments/<uuid:tournament_id>/registration-preview", tags=TOURNAMENT_TAGS)
@login_required
@blueprint.arguments(RegistrationPreviewQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, RegistrationPreviewSchema)
def get_registration_preview(tournament_id: UUID, user_id: UUID | None) -> dict[str, Any]:
    """Get what the athlete lacks to register, and their default home club."""
    access = require_viewer(current_user.id, tournament_id)
    athlete = require_acting_for(access.membership, user_id, allow_guest=True)
    activity = registrations.build_activity(access.tournament, athlete.user_id)
    return {
        "ineligibility_reasons": list_ineligibility_reasons(athlete.club_id, [activity])[0],
        "home_club": registrations.get_default_home_club(athlete),
    }


@blueprint.route("/registrations", methods=["POST"], tags=TOURNAMENT_TAGS)
@login_required
@blueprint.arguments(RegistrationCreateSchema)
@blueprint.idempotent_response(RegistrationSchema)
def create_registration(values: dict[str, Any]) -> tuple[RegistrationView, int]:
    """Register the caller, or the athlete `userId` for whom the caller may act."""
    access = require_viewer(current_user.id, values["tournament_id"])
    athlete = require_acting_for(access.membership, values["user_id"], allow_guest=True)
    replayed = find_replayed_entity(
        Registration, values["id"], Registration.created_by_id, current_user.id
    )
    if replayed:
        return build_registration_view(replayed), 200
    registration = registrations.create_registration(
        values["id"],
        values["tournament_id"],
        athlete,
        current_user.id,
        values["division"],
        values["home_club"],
    )
    commit_and_publish()
    return build_registration_view(registration), 201


@blueprint.route("/registrations/<uuid:registration_id>", tags=PAYMENT_TAGS)
@login_required
@blueprint.response(200, RegistrationSchema)
def get_registration(registration_id: UUID) -> RegistrationView:
    """Get an entry with its waitlist position, payment and lane."""
    registration = get_entity(Registration, registration_id)
    require_entry_holder(current_user.id, registration)
    return build_registration_view(registration)


@blueprint.route(
    "/registrations/<uuid:registration_id>/accept", methods=["POST"], tags=TOURNAMENT_TAGS
)
@login_required
@blueprint.response(200, RegistrationSchema)
def accept_registration_offer(registration_id: UUID) -> RegistrationView:
    """Accept a waitlist offer that has no fee."""
    registration = get_entity(Registration, registration_id)
    require_entry_holder(current_user.id, registration)
    registrations.accept_offer(registration)
    commit_and_publish()
    return build_registration_view(registration)
