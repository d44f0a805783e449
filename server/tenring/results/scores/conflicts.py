"""What happens to a series score or match result that a phone sends, possibly hours late."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import exists, select

from tenring.clubs.service import list_organizer_ids
from tenring.extensions import db
from tenring.notifications.models import NotificationCategory
from tenring.notifications.service import send_notification
from tenring.results.brackets.models import MatchResult
from tenring.results.scores.models import ScoreEntry, ScoreState
from tenring.tournaments.locking import require_status
from tenring.tournaments.models import ACTIVE_STATUSES, Tournament, TournamentStatus

# A phone that reconnects sends its whole queue, which must give one notification.
LATE_NOTIFICATION_INTERVAL = timedelta(minutes=10)


def resolve_state(
    tournament: Tournament, entered_at: datetime, current: ScoreEntry | MatchResult | None
) -> ScoreState:
    """The latest `entered_at` wins; of two equal ones, the one that arrives later."""
    if tournament.status is TournamentStatus.FINISHED:
        return ScoreState.LATE
    require_status(tournament, *ACTIVE_STATUSES)
    if current and current.entered_at > entered_at:
        return ScoreState.SUPERSEDED
    return ScoreState.CURRENT


def notify_of_late_entry(
    tournament: Tournament, model: type[ScoreEntry] | type[MatchResult], link: str
) -> None:
    """Notify the organizers. Call it before adding the late row of `model`."""
    was_recently_notified = exists().where(
        model.tournament_id == tournament.id,
        model.state == ScoreState.LATE,
        model.created_at > datetime.now(UTC) - LATE_NOTIFICATION_INTERVAL,
    )
    if db.session.scalar(select(was_recently_notified)):
        return
    send_notification(
        list_organizer_ids(tournament.club_id),
        "results.late_score",
        category=NotificationCategory.TOURNAMENTS,
        link=link,
        club_id=tournament.club_id,
        tournament=tournament.name,
    )
