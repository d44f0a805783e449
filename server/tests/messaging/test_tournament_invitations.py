import pytest

from tenring.tournaments.models import TournamentStatus
from tests.messaging.api import list_event_names, list_messages, send_message
from tests.messaging.factories import InviteMessageFactory, MessageFactory
from tests.support.factories import AthleteFactory, GuardianLinkFactory
from tests.tournaments.factories import RegistrationFactory, TournamentFactory


@pytest.fixture
def message(group_thread, coach):
    return InviteMessageFactory(thread=group_thread, sender=coach)


def add_member(thread, **values):
    athlete = AthleteFactory(club=thread.club, **values)
    thread.group.members.append(athlete)
    return athlete


def send_answer(client, message, user, answer, **values):
    return client.put(
        f"/messages/{message.id}/answer", json={"answer": answer, **values}, user=user
    )


def get_invitation(client, message, user):
    return list_messages(client, message.thread, user)[0]["invitation"]


def get_tally(client, message):
    invitation = get_invitation(client, message, message.sender)
    return [invitation[key] for key in ("acceptedCount", "declinedCount", "unansweredCount")]


def test_invitation_shows_tournament_and_vacancies(client, club, group_thread, coach):
    tournament = RegistrationFactory(tournament__club=club, tournament__capacity=10).tournament

    response = send_message(client, group_thread, coach, body="", tournamentId=tournament.id)

    invitation = response.json["invitation"]
    assert (invitation["tournament"]["name"], invitation["vacancyCount"]) == (tournament.name, 9)


def test_athlete_cannot_invite(client, club, group_thread, athlete):
    tournament = TournamentFactory(club=club)

    response = send_message(client, group_thread, athlete, tournamentId=tournament.id)

    assert response.status_code == 403


def test_invitation_needs_tournament_of_same_club(client, group_thread, coach):
    response = send_message(client, group_thread, coach, tournamentId=TournamentFactory().id)

    assert response.status_code == 404


@pytest.mark.parametrize("status", [TournamentStatus.DRAFT, TournamentStatus.CLOSED])
def test_invitation_needs_open_registration(client, club, group_thread, coach, status):
    tournament = TournamentFactory(club=club, status=status)

    response = send_message(client, group_thread, coach, tournamentId=tournament.id)

    assert response.json["code"] == "registration_closed"


def test_answer_reaches_coach_live(client, message, coach, athlete):
    add_member(message.thread)
    socket = client.connect_socket(coach)

    send_answer(client, message, athlete, "accepted")

    assert list_event_names(socket) == ["thread.changed"]
    assert get_tally(client, message) == [1, 0, 1]


def test_changed_answer_counts_once(client, message, athlete):
    send_answer(client, message, athlete, "accepted")

    send_answer(client, message, athlete, "declined")

    assert get_tally(client, message) == [0, 1, 0]


def test_tally_follows_roster(client, message, athlete):
    send_answer(client, message, athlete, "accepted")

    message.thread.group.members.remove(athlete)

    assert get_tally(client, message) == [0, 0, 0]


def test_guardian_answers_for_child(client, club, message):
    link = GuardianLinkFactory(club=club)
    message.thread.group.members.append(link.athlete)

    send_answer(client, message, link.follower, "accepted", userId=link.athlete_id)

    [invitee] = get_invitation(client, message, link.follower)["ownInvitees"]
    assert (invitee["athlete"]["name"], invitee["answer"]) == (link.athlete.name, "accepted")


def test_coach_cannot_answer_for_athlete(client, message, coach, athlete):
    assert send_answer(client, message, coach, "accepted", userId=athlete.id).status_code == 403


@pytest.mark.parametrize(("answer", "expected_status_code"), [("accepted", 409), ("declined", 204)])
def test_closed_tournament_can_only_be_declined(
    client, group_thread, athlete, answer, expected_status_code
):
    message = InviteMessageFactory(thread=group_thread, tournament__status=TournamentStatus.CLOSED)

    assert send_answer(client, message, athlete, answer).status_code == expected_status_code


def test_text_message_cannot_be_answered(client, group_thread, athlete):
    message = MessageFactory(thread=group_thread)

    assert send_answer(client, message, athlete, "accepted").status_code == 404


def test_invitees_are_paged_by_answer(client, message, coach):
    send_answer(client, message, add_member(message.thread, name="Yara"), "declined")
    send_answer(client, message, add_member(message.thread, name="Zoe"), "accepted")
    path = f"/messages/{message.id}/invitees?limit=2"

    first_page = client.get(path, user=coach).json
    second_page = client.get(f"{path}&cursor={first_page['nextCursor']}", user=coach).json

    answers = [invitee["answer"] for invitee in first_page["items"] + second_page["items"]]
    assert answers == ["accepted", "declined", None]


def test_athlete_cannot_list_invitees(client, message, athlete):
    assert client.get(f"/messages/{message.id}/invitees", user=athlete).status_code == 403
