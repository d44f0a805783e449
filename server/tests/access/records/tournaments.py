from datetime import date

from tenring.extensions import db
from tenring.results.brackets.generation import generate_bracket
from tenring.results.brackets.queries import build_bracket
from tenring.tournaments.models import (
    TournamentFormat,
    TournamentGuest,
    TournamentStatus,
    generate_link_token,
)
from tests.logistics.factories import LogisticsItemFactory
from tests.results.factories import PenaltyFactory, ScoreEntryFactory
from tests.tournaments.factories import (
    RegistrationFactory,
    RelayAssignmentFactory,
    RelayFactory,
    TournamentFactory,
    create_paid_registration,
)


def add_tournaments(records):
    """The guest can see `tournament` and `vacant_tournament`, and none of the others."""
    club = records.club
    records.public_token = generate_link_token()
    records.tournament = TournamentFactory(
        club=club,
        format=TournamentFormat.BRACKET,
        fee_cents=2500,
        officers=[records.officer],
        public_token=records.public_token,
    )
    records.entry_token = records.tournament.entry_token
    records.vacant_tournament = TournamentFactory(club=club)
    db.session.add(
        TournamentGuest(tournament_id=records.vacant_tournament.id, user_id=records.guest.id)
    )
    records.other_tournament = TournamentFactory(club=club)
    records.draft = TournamentFactory(club=club, status=TournamentStatus.DRAFT)
    records.running_tournament = TournamentFactory(
        club=club, status=TournamentStatus.RUNNING, start_date=club.today
    )
    records.finished_tournament = TournamentFactory(
        club=club, status=TournamentStatus.FINISHED, start_date=date(2027, 2, 6)
    )
    records.logistics_item = LogisticsItemFactory(
        tournament=records.tournament, owner=records.officer
    )


def add_entries(records):
    tournament = records.tournament
    records.entry = create_paid_registration(tournament, user=records.athlete)
    records.entry_payment = records.entry.payment
    records.junior_entry = RegistrationFactory(tournament=tournament, user=records.junior)
    records.guest_entry = create_paid_registration(tournament, user=records.guest)
    records.guest_payment = records.guest_entry.payment
    records.offer = RegistrationFactory(
        tournament=records.other_tournament, user=records.athlete, is_pending=True
    )
    records.junior_offer = RegistrationFactory(
        tournament=records.other_tournament, user=records.junior, is_pending=True
    )
    relay = RelayFactory(tournament=tournament)
    RelayAssignmentFactory(relay=relay, lane=records.lane, registration=records.entry)
    records.vacant_assignment = RelayAssignmentFactory(
        relay=relay, lane=records.second_lane, registration=None
    )


def add_results(records):
    records.score = ScoreEntryFactory(entry=records.entry, score_tenths=1050)
    ScoreEntryFactory(entry=records.junior_entry, score_tenths=990)
    ScoreEntryFactory(
        entry=RegistrationFactory(tournament=records.finished_tournament, user=records.athlete)
    )
    records.penalty = PenaltyFactory(entry=records.entry)
    generate_bracket(records.tournament, qualifier_count=2)
    [final] = build_bracket(records.tournament)["matches"]
    records.match = final["id"]
