from sqlalchemy import select

from tenring.auth.models import SocketConnection
from tenring.extensions import socketio
from tests.auth.factories import PASSWORD, AccountFactory, start_session


def connect_socket(app, tokens):
    return socketio.test_client(app, auth={"token": tokens.access_token})


def test_sign_out_closes_only_sockets_of_that_device(app, client):
    tokens = start_session(AccountFactory())
    sockets = [connect_socket(app, tokens), connect_socket(app, tokens)]
    other_device_socket = client.connect_socket(tokens.user)

    client.post("/auth/logout", json={"refreshToken": tokens.refresh_token})

    assert [socket.is_connected() for socket in sockets] == [False, False]
    assert other_device_socket.is_connected()


def test_revoked_session_cannot_connect(app, client):
    tokens = start_session(AccountFactory())

    client.post("/auth/logout", json={"refreshToken": tokens.refresh_token})

    assert not connect_socket(app, tokens).is_connected()


def test_password_change_closes_socket_of_other_device(client):
    user = AccountFactory()
    socket = client.connect_socket(user)
    body = {"password": PASSWORD, "newPassword": "battery staple"}

    client.put("/auth/password", json=body, user=user)

    assert not socket.is_connected()


def test_closed_socket_leaves_no_row(client, database):
    socket = client.connect_socket(AccountFactory())

    socket.disconnect()

    assert database.scalars(select(SocketConnection)).all() == []
