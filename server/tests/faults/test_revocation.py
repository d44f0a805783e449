import socketio

from tests.auth.factories import start_session
from tests.support.factories import UserFactory
from tests.support.processes import wait_until

# Enough for both gunicorn workers to accept some.
SOCKET_COUNT = 8


def test_sign_out_closes_sockets_on_every_worker(stack, request):
    tokens = start_session(UserFactory())
    sockets = [socketio.Client(reconnection=False) for _ in range(SOCKET_COUNT)]
    for socket in sockets:
        auth = {"token": tokens.access_token}
        socket.connect(
            stack.url, auth=auth, transports=["websocket"], socketio_path="live", wait_timeout=15
        )
        request.addfinalizer(socket.disconnect)

    response = stack.post_json("/auth/logout", {"refreshToken": tokens.refresh_token})

    assert response.status_code == 204
    wait_until(lambda: not any(socket.connected for socket in sockets), timeout_seconds=15)
