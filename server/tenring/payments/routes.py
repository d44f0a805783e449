from dataclasses import asdict
from typing import Any
from uuid import UUID

from flask_login import login_required

from tenring.clubs.models import Role
from tenring.clubs.permissions import require_membership
from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.pagination import Page, PageQuerySchema
from tenring.core.queries import find_replayed_entity, get_entity
from tenring.payments import accounts, history, schemas, settings, summary
from tenring.payments.models import BalanceEntry, BalanceEntryKind, Payment, PaymentSettings
from tenring.payments.permissions import (
    require_account,
    require_account_access,
    require_payment_access,
)
from tenring.users.current import current_user

blueprint = ApiBlueprint("payments", __name__)
blueprints = [blueprint]


@blueprint.route("/clubs/<uuid:club_id>/payments")
@login_required
@blueprint.arguments(schemas.PaymentQuerySchema, location="query")
@blueprint.response(200, schemas.PaymentPageSchema)
def list_payments(query: dict[str, Any], club_id: UUID) -> Page:
    """List the payments of `userId` or, for an organizer, of the whole club, newest first."""
    if query["user_id"]:
        require_account_access(current_user.id, club_id, query["user_id"])
    else:
        require_membership(current_user.id, club_id, Role.ORGANIZER)
    return history.list_payments(club_id, **query)


@blueprint.route("/clubs/<uuid:club_id>/payment-totals")
@login_required
@blueprint.response(200, schemas.PaymentTotalsSchema)
def get_payment_totals(club_id: UUID) -> dict[str, int]:
    """Total the club's amounts due, refunds due and prepaid balances."""
    require_membership(current_user.id, club_id, Role.ORGANIZER)
    return {
        **asdict(summary.get_open_payment_totals(club_id)),
        "balance_cents": summary.get_total_balance_cents(club_id),
    }


@blueprint.route("/payments/<uuid:payment_id>")
@login_required
@blueprint.response(200, schemas.PaymentDetailSchema)
def get_payment(payment_id: UUID) -> Payment:
    """Return a payment with who changed it and when."""
    payment = get_entity(Payment, payment_id)
    require_payment_access(current_user.id, payment)
    return payment


@blueprint.route("/clubs/<uuid:club_id>/balances")
@login_required
@blueprint.arguments(schemas.BalanceQuerySchema, location="query")
@blueprint.response(200, schemas.PersonBalancePageSchema)
def list_balances(query: dict[str, Any], club_id: UUID) -> Page:
    """List the members' balances by name."""
    require_membership(current_user.id, club_id, Role.ORGANIZER)
    return accounts.list_balances(club_id, **query)


@blueprint.route("/clubs/<uuid:club_id>/balances/<uuid:user_id>")
@login_required
@blueprint.response(200, schemas.BalanceAccountSchema)
def get_balance(club_id: UUID, user_id: UUID) -> accounts.Account:
    """Return a person's balance, their open payments and how to top up."""
    require_account_access(current_user.id, club_id, user_id)
    return accounts.get_account(club_id, user_id)


@blueprint.route("/clubs/<uuid:club_id>/balances/<uuid:user_id>/entries")
@login_required
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.BalanceEntryPageSchema)
def list_balance_entries(query: dict[str, Any], club_id: UUID, user_id: UUID) -> Page:
    """List a person's ledger, newest first."""
    require_account_access(current_user.id, club_id, user_id)
    return accounts.list_entries(club_id, user_id, **query)


@blueprint.route("/clubs/<uuid:club_id>/balances/<uuid:user_id>/entries", methods=["POST"])
@login_required
@blueprint.arguments(schemas.BalanceEntryCreateSchema)
@blueprint.idempotent_response(schemas.BalanceEntrySchema)
def create_balance_entry(
    values: dict[str, Any], club_id: UUID, user_id: UUID
) -> tuple[BalanceEntry, int]:
    """Record a top-up or a payout."""
    organizer = require_membership(current_user.id, club_id, Role.ORGANIZER)
    require_account(club_id, user_id)
    if entry := find_replayed_entity(
        BalanceEntry, values["id"], BalanceEntry.created_by_id, current_user.id
    ):
        return entry, 200
    kind = BalanceEntryKind(values["kind"])
    entry = accounts.record_entry(
        values["id"], organizer, user_id, kind, values["amount_cents"], values["note"]
    )
    commit_and_publish()
    return entry, 201


@blueprint.route("/clubs/<uuid:club_id>/payment-settings")
@login_required
@blueprint.response(200, schemas.PaymentSettingsSchema)
def get_payment_settings(club_id: UUID) -> PaymentSettings:
    """Return the club's payment methods and bank details."""
    require_membership(current_user.id, club_id, Role.ORGANIZER)
    return settings.get_settings(club_id)


@blueprint.route("/clubs/<uuid:club_id>/payment-settings", methods=["PUT"])
@login_required
@blueprint.arguments(schemas.PaymentSettingsSchema)
@blueprint.response(200, schemas.PaymentSettingsSchema)
def save_payment_settings(values: dict[str, Any], club_id: UUID) -> PaymentSettings:
    """Replace the club's payment methods and bank details."""
    require_membership(current_user.id, club_id, Role.ORGANIZER)
    saved_settings = settings.save_settings(club_id, values)
    commit_and_publish()
    return saved_settings
