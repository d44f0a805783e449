from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.auth.schemas import SessionSchema
from tenring.auth.sessions import SessionTokens, create_session
from tenring.clubs.models import Membership, Role
from tenring.clubs.permissions import require_membership
from tenring.clubs.schemas import MembershipSchema
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.queries import get_entity
from tenring.member_admin.invitations import claims, service
from tenring.member_admin.invitations.schemas import (
    BulkInvitationResultSchema,
    IssuedProfileInvitationSchema,
    ProfileInvitationAcceptanceSchema,
    ProfileInvitationCreateSchema,
    ProfileInvitationSchema,
    ProfileSignUpSchema,
)
from tenring.users.current import current_user
from tenring.users.models import User

blueprint = ApiBlueprint("profile_invitations", __name__)


@blueprint.route(
    "/memberships/<uuid:membership_id>/invitations", methods=["POST"], tags=["members"]
)
@login_required
@blueprint.arguments(ProfileInvitationCreateSchema, as_kwargs=True)
@blueprint.response(201, IssuedProfileInvitationSchema)
def invite_managed_person(membership_id: UUID, send_mail: bool) -> service.IssuedInvitation:
    """Issue a single-use link that claims the profile of a person without a login."""
    membership = get_entity(Membership, membership_id)
    actor = require_membership(current_user.id, membership.club_id)
    invitation = service.invite_person(actor, membership, send_mail=send_mail)
    commit_and_publish()
    return invitation


@blueprint.route("/clubs/<uuid:club_id>/profile-invitations", methods=["POST"], tags=["members"])
@login_required
@blueprint.response(200, BulkInvitationResultSchema)
def invite_all_managed_people(club_id: UUID) -> dict[str, int]:
    """Invite every member who has an address but no login, guardian or open invitation."""
    sent_count = service.invite_everyone(
        require_membership(current_user.id, club_id, Role.ORGANIZER)
    )
    commit_and_publish()
    return {"sent_count": sent_count}


@blueprint.route("/profile-invitations/<token>")
@blueprint.response(200, ProfileInvitationSchema)
def get_profile_invitation(token: str) -> claims.InvitationPreview:
    """Describe an invitation to the holder of its token."""
    return claims.preview_invitation(token)


@blueprint.route("/profile-invitations/<token>/sign-up", methods=["POST"], tags=["members"])
@blueprint.arguments(ProfileSignUpSchema)
@blueprint.response(201, SessionSchema)
def claim_profile_with_new_login(values: dict[str, Any], token: str) -> SessionTokens:
    """Add credentials to the invited profile and sign it in."""
    tokens = create_session(claims.claim_with_new_login(token, **values))
    commit_and_publish()
    return tokens


@blueprint.route("/profile-invitations/<token>/accept", methods=["POST"], tags=["members"])
@login_required
@blueprint.arguments(ProfileInvitationAcceptanceSchema, as_kwargs=True)
@blueprint.response(200, MembershipSchema)
def accept_profile_invitation(token: str, as_guardian: bool) -> Membership:
    """Take the invited membership with the caller's account, or join as the minor's guardian."""
    claim = claims.claim_as_guardian if as_guardian else claims.claim_with_account
    membership = claim(token, get_entity(User, current_user.id))
    commit_and_publish()
    return membership
