from datetime import UTC, datetime, time, timedelta
from typing import Any

from sqlalchemy import insert, select

from seed.club import DemoClub
from tenring.extensions import db
from tenring.results.brackets.generation import generate_bracket
from tenring.results.brackets.models import Match, MatchResult
from tenring.results.brackets.tree import BracketTree
from tenring.results.scores.models import Penalty, ScoreEntry, ScoreState
from tenring.results.scores.sheet import list_starters
from tenring.tournaments.models import Tournament, TournamentFormat, TournamentStatus

SERIES_DURATION = timedelta(minutes=11)
# The series in tenths and the inner tens of the running tournament's leaders.
LEADING_RESULTS = {
    "Mira Lindqvist": ((1049, 1052, 1046, 1051, 1043, 1053), (9, 10, 9, 9, 8, 10)),
    "Anika Rao": ((1044, 1050, 1047, 1042, 1051, 1047), (9, 9, 9, 8, 10, 9)),
    "Jonas Weber": ((1048, 1041, 1052, 1045, 1046, 1049), (9, 8, 9, 8, 8, 9)),
    "Elena Costa": ((1041, 1038, 1049, 1036, 1044, 1049), (8, 8, 9, 7, 8, 9)),
    "Tomás Ferreira": ((1037, 1044, 1039, 1042, 1035, 1043), (7, 8, 8, 8, 8, 8)),
    "Sofia Novak": ((1034, 1041, 1036, 1039, 1038, 1040), (7, 8, 7, 8, 8, 8)),
    "Leo Martin": ((1038, 1033, 1041, 1034, 1037, 1032), (8, 7, 8, 7, 7, 7)),
}


def seed_results(demo: DemoClub) -> None:
    statuses = (TournamentStatus.RUNNING, TournamentStatus.FINISHED)
    statement = select(Tournament).where(Tournament.status.in_(statuses))
    for tournament in db.session.scalars(statement.order_by(Tournament.start_date)).all():
        _seed_scores(demo, tournament)
        if tournament.format is TournamentFormat.BRACKET:
            _seed_bracket(demo, tournament)


def _seed_scores(demo: DemoClub, tournament: Tournament) -> None:
    default_start = datetime.combine(tournament.start_date, time(10), demo.club.zone)
    rows: list[dict[str, Any]] = []
    for starter in list_starters(tournament.id):
        results = _generate_series(demo, tournament, starter["name"])
        results = results[: _count_completed_series(demo, tournament, starter["relay_number"])]
        latest_start = datetime.now(UTC) - len(results) * SERIES_DURATION
        start = min(starter["relay_start"] or default_start, latest_start)
        for series, (score_tenths, inner_tens) in enumerate(results, start=1):
            jitter = timedelta(seconds=demo.random.randint(10, 240))
            entered_at = start + series * SERIES_DURATION - jitter
            rows.append(
                {
                    "tournament_id": tournament.id,
                    "user_id": starter["user_id"],
                    "series": series,
                    "score_tenths": score_tenths,
                    "inner_tens": inner_tens,
                    "entered_by_id": demo.coach.id,
                    "entered_at": entered_at,
                    "created_at": entered_at,
                }
            )
    db.session.execute(insert(ScoreEntry), rows)
    _seed_corrections(demo, max(rows, key=lambda row: row["entered_at"]))
    tournament.has_scores = True
    tournament.standings_version += 1


def _count_completed_series(
    demo: DemoClub, tournament: Tournament, relay_number: int | None
) -> int:
    """Relay 2 is on the line, and later relays have not started."""
    if relay_number in (None, 1):
        return tournament.series_count
    return demo.random.randint(2, 3) if relay_number == 2 else 0


def _generate_series(demo: DemoClub, tournament: Tournament, name: str) -> list[tuple[int, int]]:
    if name in LEADING_RESULTS and tournament.status is TournamentStatus.RUNNING:
        return list(zip(*LEADING_RESULTS[name], strict=True))
    if name in LEADING_RESULTS:
        weeks_ago = (demo.club.today - tournament.start_date).days // 7
        mean_tenths = (
            1044 if name == demo.athlete.name else demo.random.randint(1034, 1048)
        ) - weeks_ago
    else:
        mean_tenths = demo.random.randint(1002, 1028)
    scores = [mean_tenths + demo.random.randint(-8, 8) for _ in range(tournament.series_count)]
    return [(tenths, (tenths - 960) // 10) for tenths in scores]


def _seed_corrections(demo: DemoClub, row: dict[str, Any]) -> None:
    """Give one series a penalty and an earlier, mistyped entry."""
    typed_at = row["entered_at"] - timedelta(seconds=20)
    mistyped_values = {
        "score_tenths": row["score_tenths"] // 10,
        "inner_tens": None,
        "state": ScoreState.REPLACED,
        "entered_at": typed_at,
        "created_at": typed_at,
    }
    db.session.add(ScoreEntry(**row | mistyped_values))
    db.session.add(
        Penalty(
            tournament_id=row["tournament_id"],
            user_id=row["user_id"],
            series=1,
            deduction_tenths=20,
            reason="Shot fired before the start command",
            created_by_id=demo.organizer.id,
        )
    )


def _seed_bracket(demo: DemoClub, tournament: Tournament) -> None:
    is_finished = tournament.status is TournamentStatus.FINISHED
    status, tournament.status = tournament.status, TournamentStatus.RUNNING
    generate_bracket(tournament, qualifier_count=16 if is_finished else 6, has_bronze_match=True)
    tournament.status = status

    statement = select(Match).where(Match.tournament_id == tournament.id)
    matches = db.session.scalars(statement.order_by(Match.round, Match.slot)).all()
    tree = BracketTree(matches)
    for match in matches:
        if not match.is_bye and (is_finished or match.round == 1):
            result = _build_match_result(demo, tournament, match)
            db.session.add(result)
            tree.set_winner(match, result.winner_id)


def _build_match_result(demo: DemoClub, tournament: Tournament, match: Match) -> MatchResult:
    is_won_by_b = match.seed_a == 3
    loser_tenths = demo.random.choice((80, 100, 120, 140))
    afternoon = datetime.combine(tournament.start_date, time(15), demo.club.zone)
    return MatchResult(
        tournament_id=tournament.id,
        match_id=match.id,
        athlete_a_id=match.athlete_a_id,
        athlete_b_id=match.athlete_b_id,
        winner_id=match.athlete_b_id if is_won_by_b else match.athlete_a_id,
        score_a_tenths=loser_tenths if is_won_by_b else 160,
        score_b_tenths=160 if is_won_by_b else loser_tenths,
        entered_by_id=demo.organizer.id,
        entered_at=min(afternoon, datetime.now(UTC)),
    )
