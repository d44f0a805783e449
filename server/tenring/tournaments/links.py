from flask import current_app

from tenring.core.links import build_app_link
from tenring.tournaments.models import Tournament


def get_app_path(tournament: Tournament) -> str:
    return f"tournaments/{tournament.id}"


def build_member_url(tournament: Tournament) -> str:
    return build_app_link(get_app_path(tournament))


def build_entry_url(tournament: Tournament) -> str:
    return build_app_link(f"enter/{tournament.entry_token}")


def build_public_url(tournament: Tournament) -> str | None:
    """Return the address of the public results page, or None while the public pages are off."""
    if tournament.public_token is None:
        return None
    return f"{current_app.config['PUBLIC_URL']}/public/{tournament.public_token}"
