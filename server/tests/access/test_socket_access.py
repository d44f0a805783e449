import pytest

from tenring.extensions import socketio
from tests.access.callers import GUEST, MEMBERS, ORGANIZER, Caller


def can_subscribe(sandbox, caller, placeholder):
    values = sandbox.values_by_caller[caller]
    with sandbox.roll_back_changes():
        socket = socketio.test_client(sandbox.app, auth={"token": values["own_access_token"]})
        acknowledgement = socket.emit(
            "subscribe", {"tournamentId": values[placeholder]}, callback=True
        )
        socket.disconnect()
    return "error" not in acknowledgement


@pytest.mark.parametrize(
    ("placeholder", "allowed"),
    [("tournament", MEMBERS | GUEST), ("other_tournament", MEMBERS), ("draft", ORGANIZER)],
)
def test_only_viewers_of_tournament_can_subscribe(sandbox, placeholder, allowed):
    subscribers = [caller for caller in Caller if can_subscribe(sandbox, caller, placeholder)]

    assert subscribers == list(allowed)
