from uuid import UUID

from flask_login import login_required

from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.queries import get_entity
from tenring.results.withdrawals.service import require_no_results
from tenring.tournaments import registrations
from tenring.tournaments.models import Registration
from tenring.tournaments.permissions import is_club_organizer, require_entry_holder
from tenring.tournaments.registration_views import RegistrationView, build_registration_view
from tenring.tournaments.routes.tags import PAYMENT_TAGS
from tenring.tournaments.schemas.registrations import RegistrationSchema
from tenring.users.current import current_user

blueprint = ApiBlueprint("withdrawals", __name__)


@blueprint.route(
    "/registrations/<uuid:registration_id>/withdraw", methods=["POST"], tags=PAYMENT_TAGS
)
@login_required
@blueprint.response(200, RegistrationSchema)
def withdraw_registration(registration_id: UUID) -> RegistrationView:
    """Withdraw an entry, refund it before the deadline, and promote the waitlist.

    Only an organizer may withdraw an entry that has results.
    """
    registration = get_entity(Registration, registration_id)
    if not is_club_organizer(require_entry_holder(current_user.id, registration)):
        require_no_results(registration)
    registrations.withdraw_registration(registration, current_user.id)
    commit_and_publish()
    return build_registration_view(registration)
