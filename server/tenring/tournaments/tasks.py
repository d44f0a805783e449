from celery import shared_task

from tenring.core.events import commit_and_publish
from tenring.tournaments.locking import lock_tournament
from tenring.tournaments.waitlist import advance_waitlist, list_tournament_ids_with_expired_entries


@shared_task
def expire_registrations() -> None:
    """Release expired holds and offers, and offer their vacancies to the waitlist."""
    for tournament_id in list_tournament_ids_with_expired_entries():
        advance_waitlist(lock_tournament(tournament_id))
        commit_and_publish()
