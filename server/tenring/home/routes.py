from uuid import UUID

from flask_login import login_required

from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.home import service
from tenring.home.schemas import ClubOverviewSchema, HomeSchema
from tenring.users.current import current_user

blueprint = ApiBlueprint("home", __name__)
blueprints = [blueprint]


@blueprint.route("/clubs/<uuid:club_id>/home")
@login_required
@blueprint.response(200, HomeSchema)
def get_home(club_id: UUID) -> service.Home:
    """Return the caller's Home tab."""
    return service.get_home(require_membership(current_user.id, club_id, allow_guest=True))


@blueprint.route("/clubs/<uuid:club_id>/overview")
@login_required
@blueprint.response(200, ClubOverviewSchema)
def get_club_overview(club_id: UUID) -> service.ClubOverview:
    """Return the counts of the caller's Club tab."""
    return service.get_club_overview(require_membership(current_user.id, club_id, allow_guest=True))
