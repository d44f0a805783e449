from typing import Any

from tenring.clubs.models import Membership
from tenring.clubs.permissions import can_act_for, find_membership
from tenring.eligibility.documents.certifications import list_certifications
from tenring.eligibility.documents.licenses import ClubLicense, find_license
from tenring.eligibility.permissions import can_edit_license, can_sign_off
from tenring.eligibility.waivers.status import get_waivers_by_athlete
from tenring.users.models import User


def build_overview(actor: Membership, holder: User) -> dict[str, Any]:
    """Collect everything that the gate checks about `holder`, and what `actor` may change."""
    club = actor.club
    license = find_license(holder.id)
    return {
        "holder": holder,
        "membership": find_membership(holder.id, club.id),
        "license": ClubLicense(license, club) if license else None,
        "certifications": list_certifications(club.id, holder.id),
        "waivers": get_waivers_by_athlete(club.id, [holder.id])[holder.id],
        "can_edit_license": can_edit_license(actor, holder),
        "can_submit_certification": can_act_for(actor, holder.id),
        "can_sign_off": can_sign_off(actor, holder.id),
    }
