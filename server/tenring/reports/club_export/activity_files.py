"""The range, tournaments and training. Practice is private, so only its aggregates are exported."""

from sqlalchemy import func, select

from tenring.bookings.models import Booking, CheckIn
from tenring.clubs.models import Group, Membership, MembershipStatus
from tenring.lanes.models import Lane
from tenring.logistics.models import LogisticsItem
from tenring.reports.club_export.columns import (
    CLUB_ID,
    StatementsByFileName,
    build_name_column,
    build_points_column,
)
from tenring.results.brackets.models import Match, MatchResult
from tenring.results.scores.models import Penalty, ScoreEntry, ScoreState
from tenring.tournaments.models import Registration, Tournament
from tenring.training.models import AttendanceRecord, Drill, PracticeSession
from tenring.training.statistics import IS_COMPARABLE_SESSION, OVERALL_AVERAGE_TENTHS

TOURNAMENT_COLUMNS = (Tournament.id.label("tournament_id"), Tournament.name.label("tournament"))
TOURNAMENT_ORDER = (Tournament.start_date, Tournament.id)

LANES = select(Lane.name, Lane.discipline, Lane.fee_cents, Lane.is_active, Lane.archived_at).where(
    Lane.club_id == CLUB_ID
)

BOOKINGS = (
    select(
        Booking.id,
        Lane.name.label("lane"),
        Booking.user_id,
        build_name_column(Booking.user_id),
        Booking.start,
        Booking.end,
        Booking.status,
        Booking.price_cents,
    )
    .join_from(Booking, Lane)
    .where(Booking.club_id == CLUB_ID)
    .order_by(Booking.start)
)

CHECK_INS = (
    select(
        CheckIn.created_at,
        CheckIn.user_id,
        build_name_column(CheckIn.user_id),
        CheckIn.lane_names,
        CheckIn.tournament_names,
        CheckIn.is_override,
    )
    .where(CheckIn.club_id == CLUB_ID)
    .order_by(CheckIn.created_at)
)

TOURNAMENTS = (
    select(
        *TOURNAMENT_COLUMNS,
        Tournament.venue,
        Tournament.start_date,
        Tournament.end_date,
        Tournament.discipline,
        Tournament.format,
        Tournament.series_count,
        Tournament.tie_break,
        Tournament.fee_cents,
        Tournament.capacity,
        Tournament.status,
    )
    .where(Tournament.club_id == CLUB_ID)
    .order_by(*TOURNAMENT_ORDER)
)

REGISTRATIONS = (
    select(
        Registration.id,
        *TOURNAMENT_COLUMNS,
        Registration.user_id,
        build_name_column(Registration.user_id),
        Registration.home_club,
        Registration.division,
        Registration.start_number,
        Registration.status,
        Registration.result_status,
        Registration.is_out_of_competition,
        Registration.imported_inner_ten_count,
        build_points_column(Registration.shoot_off_tenths, "shoot_off"),
        Registration.fee_cents,
    )
    .join_from(Registration, Tournament)
    .where(Tournament.club_id == CLUB_ID)
    .order_by(*TOURNAMENT_ORDER, Registration.start_number)
)

SCORES = (
    select(
        *TOURNAMENT_COLUMNS,
        ScoreEntry.user_id,
        build_name_column(ScoreEntry.user_id),
        ScoreEntry.series,
        build_points_column(ScoreEntry.score_tenths, "score"),
        ScoreEntry.inner_tens,
        ScoreEntry.entered_at,
    )
    .join_from(ScoreEntry, Tournament)
    .where(Tournament.club_id == CLUB_ID, ScoreEntry.state == ScoreState.CURRENT)
    .order_by(*TOURNAMENT_ORDER, ScoreEntry.user_id, ScoreEntry.series)
)

PENALTIES = (
    select(
        *TOURNAMENT_COLUMNS,
        Penalty.user_id,
        build_name_column(Penalty.user_id),
        Penalty.series,
        build_points_column(Penalty.deduction_tenths, "deduction"),
        Penalty.reason,
    )
    .join_from(Penalty, Tournament)
    .where(Tournament.club_id == CLUB_ID)
    .order_by(*TOURNAMENT_ORDER)
)

MATCHES = (
    select(
        *TOURNAMENT_COLUMNS,
        Match.division,
        Match.round,
        Match.slot,
        build_name_column(Match.athlete_a_id, "athlete_a"),
        build_name_column(Match.athlete_b_id, "athlete_b"),
        build_points_column(MatchResult.score_a_tenths, "score_a"),
        build_points_column(MatchResult.score_b_tenths, "score_b"),
        build_name_column(Match.winner_id, "winner"),
    )
    .join_from(Match, Tournament)
    .outerjoin(
        MatchResult, (MatchResult.match_id == Match.id) & (MatchResult.state == ScoreState.CURRENT)
    )
    .where(Tournament.club_id == CLUB_ID)
    .order_by(*TOURNAMENT_ORDER, Match.bracket_index, Match.round, Match.slot)
)

LOGISTICS = (
    select(
        *TOURNAMENT_COLUMNS,
        LogisticsItem.category,
        LogisticsItem.title,
        build_name_column(LogisticsItem.owner_id, "owner"),
        LogisticsItem.due_on,
        LogisticsItem.status,
        LogisticsItem.notes,
    )
    .join_from(LogisticsItem, Tournament)
    .where(Tournament.club_id == CLUB_ID)
    .order_by(*TOURNAMENT_ORDER, LogisticsItem.category)
)

ATTENDANCE = (
    select(
        AttendanceRecord.date,
        Group.name.label("group"),
        AttendanceRecord.user_id,
        build_name_column(AttendanceRecord.user_id),
        AttendanceRecord.status,
    )
    .join_from(AttendanceRecord, Group)
    .where(Group.club_id == CLUB_ID)
    .order_by(AttendanceRecord.date, Group.name)
)

PRACTICE_AVERAGES = (
    select(
        PracticeSession.user_id,
        build_name_column(PracticeSession.user_id),
        PracticeSession.discipline,
        func.count().label("session_count"),
        build_points_column(OVERALL_AVERAGE_TENTHS, "series_average"),
    )
    .join(Membership, Membership.user_id == PracticeSession.user_id)
    .where(
        Membership.club_id == CLUB_ID,
        Membership.status != MembershipStatus.GUEST,
        IS_COMPARABLE_SESSION,
    )
    .group_by(PracticeSession.user_id, PracticeSession.discipline)
)

DRILLS = select(
    Drill.title, build_name_column(Drill.author_id, "author"), Drill.video_url, Drill.body_html
).where(Drill.club_id == CLUB_ID)

STATEMENTS: StatementsByFileName = {
    "lanes.csv": LANES,
    "bookings.csv": BOOKINGS,
    "check_ins.csv": CHECK_INS,
    "tournaments.csv": TOURNAMENTS,
    "registrations.csv": REGISTRATIONS,
    "scores.csv": SCORES,
    "penalties.csv": PENALTIES,
    "matches.csv": MATCHES,
    "logistics.csv": LOGISTICS,
    "attendance.csv": ATTENDANCE,
    "practice_averages.csv": PRACTICE_AVERAGES,
    "drills.csv": DRILLS,
}
