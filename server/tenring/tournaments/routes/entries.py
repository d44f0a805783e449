from typing import Any
from uuid import UUID

from flask import Response
from flask_login import login_required

from tenring.clubs.permissions import require_acting_for
from tenring.core.blueprint import ApiBlueprint
from tenring.core.csv_export import send_csv
from tenring.core.events import commit_and_publish
from tenring.core.i18n import translate_text
from tenring.core.pagination import Page
from tenring.core.queries import find_replayed_entity, get_entity
from tenring.tournaments import entry_management, registration_views
from tenring.tournaments.models import Registration
from tenring.tournaments.permissions import require_official, require_organizer
from tenring.tournaments.registration_views import RegistrationView, build_registration_view
from tenring.tournaments.routes.tags import PAYMENT_TAGS, TOURNAMENT_TAGS
from tenring.tournaments.schedule.views import get_start_list
from tenring.tournaments.schemas.registrations import (
    LateEntrySchema,
    RegistrationAdmissionSchema,
    RegistrationPageSchema,
    RegistrationQuerySchema,
    RegistrationSchema,
    RegistrationUpdateSchema,
)
from tenring.users.current import current_user

CSV_COLUMNS = ("start_number", "name", "home_club", "division", "relay_number", "lane_name")

blueprint = ApiBlueprint("tournament_entries", __name__)


@blueprint.route("/tournaments/<uuid:tournament_id>/entries.csv", tags=TOURNAMENT_TAGS)
@login_required
@blueprint.csv_response()
def export_tournament_entries(tournament_id: UUID) -> Response:
    """Export the start list."""
    require_official(current_user.id, tournament_id)
    locale = current_user.locale
    header = [translate_text(f"tournaments.column.{name}", locale) for name in CSV_COLUMNS]
    entries = get_start_list(tournament_id)
    rows = [[getattr(entry, name) for name in CSV_COLUMNS] for entry in entries]
    return send_csv("start-list.csv", header, rows)


@blueprint.route("/tournaments/<uuid:tournament_id>/registrations", tags=PAYMENT_TAGS)
@login_required
@blueprint.arguments(RegistrationQuerySchema, location="query")
@blueprint.response(200, RegistrationPageSchema)
def list_registrations(query: dict[str, Any], tournament_id: UUID) -> Page:
    """List entries with their payment state."""
    access = require_organizer(current_user.id, tournament_id)
    return registration_views.list_registrations(access.tournament.id, **query)


@blueprint.route("/tournaments/<uuid:tournament_id>/entries", methods=["POST"], tags=PAYMENT_TAGS)
@login_required
@blueprint.arguments(LateEntrySchema)
@blueprint.idempotent_response(RegistrationSchema)
def add_late_entry(values: dict[str, Any], tournament_id: UUID) -> tuple[RegistrationView, int]:
    """Confirm a member or a named guest at once. The capacity grows if it is exhausted."""
    access = require_organizer(current_user.id, tournament_id)
    replayed = find_replayed_entity(
        Registration, values["id"], Registration.created_by_id, current_user.id
    )
    if replayed:
        return build_registration_view(replayed), 200
    if values["user_id"]:
        athlete = require_acting_for(access.membership, values["user_id"], allow_guest=True)
        entry = entry_management.add_member_entry(tournament_id, athlete, values, current_user.id)
    else:
        entry = entry_management.add_guest_entry(tournament_id, values, current_user.id)
    commit_and_publish()
    return build_registration_view(entry), 201


@blueprint.route("/registrations/<uuid:registration_id>", methods=["PATCH"], tags=TOURNAMENT_TAGS)
@login_required
@blueprint.arguments(RegistrationUpdateSchema)
@blueprint.response(200, RegistrationSchema)
def update_registration(values: dict[str, Any], registration_id: UUID) -> RegistrationView:
    """Change the division, home club or start number."""
    registration = get_entity(Registration, registration_id)
    require_organizer(current_user.id, registration.tournament_id)
    entry_management.update_registration(registration, values)
    commit_and_publish()
    return build_registration_view(registration)


@blueprint.route("/registrations/<uuid:registration_id>/admit", methods=["POST"], tags=PAYMENT_TAGS)
@login_required
@blueprint.arguments(RegistrationAdmissionSchema, as_kwargs=True)
@blueprint.response(200, RegistrationSchema)
def admit_registration(registration_id: UUID, is_complimentary: bool) -> RegistrationView:
    """Confirm a waitlisted or unpaid entry, free of charge or with its fee due at the desk."""
    registration = get_entity(Registration, registration_id)
    require_organizer(current_user.id, registration.tournament_id)
    entry_management.admit_registration(
        registration, current_user.id, is_complimentary=is_complimentary
    )
    commit_and_publish()
    return build_registration_view(registration)
