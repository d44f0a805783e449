from tenring.payments.models import PaymentStatus
from tenring.tournaments.departure import remove_from_tournaments
from tenring.tournaments.models import TournamentStatus
from tenring.tournaments.personal_data import delete_personal_data, export_personal_data
from tests.tournaments.factories import (
    RegistrationFactory,
    TournamentFactory,
    create_paid_registration,
)


def test_export_lists_own_entries(database):
    entry = RegistrationFactory(start_number=7)
    RegistrationFactory(tournament=entry.tournament)

    exported_entries = export_personal_data(entry.user_id)["tournamentEntries"]

    assert [exported["startNumber"] for exported in exported_entries] == [7]


def test_deletion_withdraws_and_refunds_future_entry(database):
    entry = create_paid_registration(TournamentFactory(fee_cents=2500))

    delete_personal_data(entry.user_id)

    assert (entry.status, entry.payment.status) == ("withdrawn", PaymentStatus.REFUNDED)


def test_deletion_promotes_waitlisted_athlete(database):
    entry = RegistrationFactory(tournament__capacity=1)
    waitlisted = RegistrationFactory(tournament=entry.tournament, is_waitlisted=True)

    delete_personal_data(entry.user_id)

    assert waitlisted.status == "pending_payment"


def test_deletion_keeps_result_and_invalidates_its_standings(database):
    entry = RegistrationFactory(tournament__status=TournamentStatus.FINISHED)

    delete_personal_data(entry.user_id)

    assert (entry.status, entry.home_club) == ("confirmed", "")
    assert entry.tournament.standings_version == 1


def test_leaving_club_keeps_entry_in_another_club(database):
    entry = RegistrationFactory()
    other_entry = RegistrationFactory(user=entry.user)

    remove_from_tournaments(entry.tournament.club_id, entry.user_id)

    assert (entry.status, other_entry.status) == ("withdrawn", "confirmed")
