from uuid import uuid4


def send_message(client, thread, user, **values):
    body = {"id": uuid4(), "body": "Hello", **values}
    return client.post(f"/threads/{thread.id}/messages", json=body, user=user)


def list_messages(client, thread, user):
    return client.get(f"/threads/{thread.id}/messages", user=user).json["items"]


def list_threads(client, club, user):
    return client.get(f"/clubs/{club.id}/threads", user=user).json["items"]


def get_unread_count(client, club, user):
    return client.get(f"/clubs/{club.id}/unread-messages", user=user).json["unreadCount"]


def list_event_names(socket):
    return [event["name"] for event in socket.get_received()]
