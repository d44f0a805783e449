"""A club with a record of every kind. Each attribute name is a placeholder of the access table."""

from types import SimpleNamespace

from tests.access.records import commerce, people, range_use, tokens, tournaments, training

NOW = "2027-03-01T12:00Z"


def create_club_records():
    records = SimpleNamespace()
    people.add_members(records)
    people.add_families(records)
    people.add_documents(records)
    range_use.add_lanes(records)
    range_use.add_bookings(records)
    tournaments.add_tournaments(records)
    tournaments.add_entries(records)
    tournaments.add_results(records)
    training.add_training(records)
    training.add_messages(records)
    commerce.add_orders(records)
    commerce.add_payments(records)
    tokens.add_credentials(records)
    tokens.add_downloads(records)
    return records
