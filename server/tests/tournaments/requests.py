from datetime import UTC, datetime, time
from uuid import uuid4

from tests.support.factories import OrganizerFactory


def build_registration_body(tournament, **overrides):
    return {"id": uuid4(), "tournamentId": tournament.id, **overrides}


def post_registration(client, tournament, user, **overrides):
    body = build_registration_body(tournament, **overrides)
    return client.post("/registrations", json=body, user=user)


def post_withdrawal(client, registration, user=None):
    return client.post(f"/registrations/{registration.id}/withdraw", user=user or registration.user)


def post_as_organizer(client, tournament, path, body=None):
    organizer = OrganizerFactory(club=tournament.club)
    return client.post(f"/tournaments/{tournament.id}/{path}", json=body, user=organizer)


def get_as_organizer(client, tournament, path):
    organizer = OrganizerFactory(club=tournament.club)
    return client.get(f"/tournaments/{tournament.id}/{path}", user=organizer)


def patch_tournament(client, tournament, **body):
    organizer = OrganizerFactory(club=tournament.club)
    return client.patch(f"/tournaments/{tournament.id}", json=body, user=organizer)


def build_window(day, start_hour, end_hour):
    start, end = (datetime.combine(day, time(hour), UTC) for hour in (start_hour, end_hour))
    return {"start": start.isoformat(), "end": end.isoformat()}


def build_schedule_body(tournament, lanes, **overrides):
    """By default relays start at 09:00Z, 11:00Z and 13:00Z on the first day."""
    return {
        "laneIds": [lane.id for lane in lanes],
        "windows": [build_window(tournament.start_date, 9, 15)],
        "durationMinutes": 90,
        "changeoverMinutes": 30,
        **overrides,
    }


def post_schedule(client, tournament, lanes, **overrides):
    body = build_schedule_body(tournament, lanes, **overrides)
    return post_as_organizer(client, tournament, "schedule", body)
