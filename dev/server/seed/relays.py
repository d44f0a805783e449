from datetime import datetime, time, timedelta

from seed.club import DemoClub
from tenring.bookings.models import ReservationKind
from tenring.bookings.reservations import LanePeriod, reserve_lanes
from tenring.extensions import db
from tenring.lanes.service import list_lanes
from tenring.tournaments.models import Registration, Relay, RelayAssignment, Tournament

NOON_HOUR = 12
EVENING_HOUR = 17
RELAY_DURATION = timedelta(minutes=90)
RELAY_INTERVAL = timedelta(minutes=105)
# Lanes 5 to 16; the first four stay free for bookings.
RELAY_LANES = slice(4, 16)


def list_relay_starts(demo: DemoClub) -> list[datetime]:
    """Return two relays that have begun and two that are still to come, all in the daytime."""
    now = datetime.now(demo.club.zone)
    morning = datetime.combine(now.date(), time(9), demo.club.zone)
    if now.hour < NOON_HOUR:
        past_start, future_start = morning - timedelta(days=1), morning.replace(hour=NOON_HOUR + 1)
    elif now.hour < EVENING_HOUR:
        # The second relay is in progress.
        quarter_hour = morning.replace(hour=now.hour, minute=now.minute // 15 * 15)
        past_start = quarter_hour - RELAY_DURATION / 2 - RELAY_INTERVAL
        future_start = morning + timedelta(days=1)
    else:
        past_start, future_start = morning, morning + timedelta(days=1)
    return [past_start, past_start + RELAY_INTERVAL, future_start, future_start + RELAY_INTERVAL]


def add_relays(tournament: Tournament, starts: list[datetime], entries: list[Registration]) -> None:
    lanes = list_lanes(tournament.club.id)[RELAY_LANES]
    relays = [
        Relay(tournament=tournament, number=number, start=start, end=start + RELAY_DURATION)
        for number, start in enumerate(starts, start=1)
    ]
    for index, entry in enumerate(entries):
        relay_index, lane_index = divmod(index, len(lanes))
        relay = relays[relay_index]
        db.session.add(
            RelayAssignment(
                relay=relay, lane=lanes[lane_index], lane_index=lane_index, registration=entry
            )
        )
    reserve_lanes(
        tournament.club.id,
        [LanePeriod(lane.id, relay.start, relay.end) for relay in relays for lane in lanes],
        kind=ReservationKind.RELAY,
        owner_id=tournament.id,
        title=tournament.name,
    )
    tournament.schedule_published_at = tournament.registration_deadline
