from datetime import UTC, datetime, time, timedelta

from seed.club import DemoClub
from tenring.bookings.models import ReservationKind
from tenring.bookings.reservations import LanePeriod, reserve_lanes
from tenring.extensions import db
from tenring.lanes.service import list_lanes
from tenring.tournaments.models import Registration, Relay, RelayAssignment, Tournament

RELAY_DURATION = timedelta(minutes=90)
RELAY_INTERVAL = timedelta(minutes=105)
# Lanes 5 to 16; the first four stay free for bookings.
RELAY_LANES = slice(4, 16)


def list_relay_starts(demo: DemoClub) -> list[datetime]:
    """The first relay is over, the second is in progress, and two follow the next morning."""
    now = datetime.now(UTC)
    quarter_hour = now.replace(minute=now.minute // 15 * 15, second=0, microsecond=0)
    current_start = quarter_hour - RELAY_DURATION / 2
    current_end = (current_start + RELAY_INTERVAL).astimezone(demo.club.zone)
    morning = datetime.combine(current_end.date(), time(9), demo.club.zone)
    if morning < current_end:
        morning += timedelta(days=1)
    return [current_start - RELAY_INTERVAL, current_start, morning, morning + RELAY_INTERVAL]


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
