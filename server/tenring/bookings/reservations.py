"""Reserves and releases lanes for blocks, relays and matches."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NoReturn
from uuid import UUID

from marshmallow import fields
from sqlalchemy import DateTime, Uuid, delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from tenring.bookings.cancellation import (
    cancel_bookings_for_club,
    release_expired_holds,
    reload_bookings,
)
from tenring.bookings.models import Booking, CancellationReason, LaneReservation, ReservationKind
from tenring.bookings.queries import build_overlap_filter
from tenring.core.errors import ConflictError
from tenring.core.queries import bulk_insert_rows
from tenring.core.schemas import BaseSchema, Instant
from tenring.extensions import db
from tenring.lanes.service import lock_lanes

MAX_LISTED_BOOKING_COUNT = 50


@dataclass(frozen=True)
class LanePeriod:
    lane_id: UUID
    start: datetime
    end: datetime
    # Lets `release_reservations` release this period alone, such as the id of a match.
    reference_id: UUID | None = None


class BookingCancellationConsentSchema(BaseSchema):
    """The base of every request that can take a lane from bookings."""

    cancel_bookings = fields.Boolean(load_default=False)


class AffectedBookingSchema(BaseSchema):
    id = fields.UUID(required=True)
    athlete_name = fields.String(attribute="user.name", required=True)
    lane_name = fields.String(attribute="lane.name", required=True)
    start = Instant(required=True)
    end = Instant(required=True)


def reserve_lanes(
    club_id: UUID,
    periods: Sequence[LanePeriod],
    *,
    kind: ReservationKind,
    owner_id: UUID,
    title: str,
    cancel_bookings: bool = False,
    actor_id: UUID | None = None,
) -> None:
    """Lock the lanes and reserve `periods`, which must not overlap one another.

    Raises 404 for a lane of another club, 409 `lane_reserved` if a block, relay or match
    overlaps, and 409 `bookings_affected` if bookings overlap and `cancel_bookings` is false.
    """
    if not periods:
        return
    lane_ids = {period.lane_id for period in periods}
    lock_lanes(club_id, lane_ids)
    release_expired_holds(lane_ids)

    conflicts = list_overlapping_reservations(periods)
    for conflict in conflicts:
        if conflict.kind is not ReservationKind.BOOKING:
            raise_lane_reserved(conflict)
    bookings = reload_bookings(Booking.id.in_({conflict.booking_id for conflict in conflicts}))
    require_cancellation_consent(bookings, cancel_bookings)
    cancel_bookings_for_club(bookings, CancellationReason.LANE_RESERVED, actor_id)

    owner_values = {"kind": kind, "owner_id": owner_id, "title": title}
    bulk_insert_rows(LaneReservation, [vars(period) | owner_values for period in periods])


def release_reservations(
    owner_id: UUID,
    *,
    kind: ReservationKind | None = None,
    reference_ids: Collection[UUID] | None = None,
) -> None:
    """Release the reservations of a block or tournament: all, or those that match the filters."""
    statement = delete(LaneReservation).where(LaneReservation.owner_id == owner_id)
    if kind:
        statement = statement.where(LaneReservation.kind == kind)
    if reference_ids is not None:
        statement = statement.where(LaneReservation.reference_id.in_(reference_ids))
    db.session.execute(statement)


def rename_reservations(owner_id: UUID, title: str) -> None:
    db.session.execute(
        update(LaneReservation).where(LaneReservation.owner_id == owner_id).values(title=title)
    )


def list_overlapping_reservations(periods: Sequence[LanePeriod]) -> list[LaneReservation]:
    instant_array = ARRAY(DateTime(timezone=True))
    requested = (
        func.unnest(
            literal([period.lane_id for period in periods], ARRAY(Uuid)),
            literal([period.start for period in periods], instant_array),
            literal([period.end for period in periods], instant_array),
        )
        .table_valued("lane_id", "start", "end")
        .render_derived()
    )
    statement = (
        select(LaneReservation)
        .join(requested, LaneReservation.lane_id == requested.c.lane_id)
        .where(build_overlap_filter(requested.c.start, requested.c.end))
        .order_by(LaneReservation.start)
    )
    return list(db.session.scalars(statement).unique())


def require_cancellation_consent(bookings: Sequence[Booking], cancel_bookings: bool) -> None:
    if bookings and not cancel_bookings:
        listed_bookings = AffectedBookingSchema(many=True).dump(bookings[:MAX_LISTED_BOOKING_COUNT])
        raise ConflictError(
            "bookings_affected",
            f"booking_count={len(bookings)} would be cancelled; repeat with cancelBookings=true",
            {"count": len(bookings), "bookings": listed_bookings},
        )


def raise_lane_reserved(reservation: LaneReservation) -> NoReturn:
    raise ConflictError(
        "lane_reserved",
        f"lane_id={reservation.lane_id} has a reservation of kind={reservation.kind} "
        f"at start={reservation.start}",
        {"laneName": reservation.lane.name, "title": reservation.title},
    )
