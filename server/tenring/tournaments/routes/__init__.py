from tenring.tournaments.routes import (
    entries,
    entry_links,
    lifecycle,
    registrations,
    schedule,
    tournaments,
)

blueprints = [
    tournaments.blueprint,
    lifecycle.blueprint,
    entry_links.blueprint,
    registrations.blueprint,
    entries.blueprint,
    schedule.blueprint,
]
