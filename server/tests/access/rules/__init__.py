"""The access table: who may send which request."""

from tests.access.rules import (
    accounts,
    clubs,
    documents,
    marketplace,
    messaging,
    payments,
    range_use,
    reports,
    results,
    tournaments,
    training,
)

RULES = [
    *accounts.RULES,
    *clubs.RULES,
    *documents.RULES,
    *marketplace.RULES,
    *messaging.RULES,
    *payments.RULES,
    *range_use.RULES,
    *reports.RULES,
    *results.RULES,
    *tournaments.RULES,
    *training.RULES,
]
