"""One-off and weekly blocks. Each date of a block has one reservation per lane."""

from collections.abc import Collection
from datetime import UTC, date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import selectinload

from tenring.bookings.models import LaneBlock, LaneReservation, ReservationKind
from tenring.bookings.queries import build_overlap_filter
from tenring.bookings.reservations import LanePeriod, reserve_lanes
from tenring.clubs.models import Club, Membership
from tenring.core.errors import InvalidInputError
from tenring.core.queries import lock_entity
from tenring.extensions import db
from tenring.lanes.periods import build_day_period, build_local_period
from tenring.lanes.policy import MAX_HORIZON_DAYS
from tenring.lanes.service import lock_lanes

# Twice the longest booking horizon, so that a stopped worker leaves no bookable date uncovered.
RESERVED_AHEAD_DAYS = 2 * MAX_HORIZON_DAYS
MAX_ONE_OFF_DAY_COUNT = 92


def list_current_blocks(club: Club) -> list[LaneBlock]:
    statement = (
        select(LaneBlock)
        .options(selectinload(LaneBlock.lanes))
        .where(
            LaneBlock.club_id == club.id,
            LaneBlock.last_date.is_(None) | (LaneBlock.last_date >= club.today),
            LaneBlock.lanes.any(),
        )
        .order_by(LaneBlock.is_weekly.desc(), LaneBlock.first_date, LaneBlock.starts_at)
    )
    return list(db.session.scalars(statement))


def create_block(
    actor: Membership, lane_ids: Collection[UUID], cancel_bookings: bool = False, **values: Any
) -> LaneBlock:
    club = actor.club
    block = LaneBlock(club=club, **values)
    _validate_block(block)
    block.lanes = lock_lanes(club.id, lane_ids)
    block.reserved_through = _get_reservation_horizon(block)
    periods = _list_lane_periods(block, club.today)
    if not periods:
        raise InvalidInputError(
            "block_in_past",
            f"no period from first_date={block.first_date} ends in the future",
            {"field": "firstDate"},
        )
    db.session.add(block)
    db.session.flush()
    reserve_lanes(
        club.id,
        periods,
        kind=ReservationKind.BLOCK,
        owner_id=block.id,
        title=block.title,
        cancel_bookings=cancel_bookings,
        actor_id=actor.user_id,
    )
    return block


def extend_block(block_id: UUID) -> None:
    """Reserve the dates that came into range. A relay that was there first keeps its lane."""
    block = lock_entity(LaneBlock, block_id)
    lock_lanes(block.club_id, [lane.id for lane in block.lanes])
    first_new_date = block.reserved_through + timedelta(days=1)
    block.reserved_through = _get_reservation_horizon(block)
    if periods := _list_lane_periods(block, first_new_date):
        owner_values = {"kind": ReservationKind.BLOCK, "owner_id": block.id, "title": block.title}
        db.session.execute(
            insert(LaneReservation).on_conflict_do_nothing(),
            [vars(period) | owner_values for period in periods],
        )


def release_block_date(block: LaneBlock, day: date) -> None:
    """Free the lanes on one date and keep the other dates."""
    if block.first_date == block.last_date == day:
        delete_block(block)
        return
    period = build_day_period(day, block.club.zone)
    db.session.execute(
        delete(LaneReservation).where(
            LaneReservation.owner_id == block.id, build_overlap_filter(period.start, period.end)
        )
    )


def delete_block(block: LaneBlock) -> None:
    """Past dates stay in the day view."""
    lock_entity(LaneBlock, block.id)
    db.session.execute(
        delete(LaneReservation).where(
            LaneReservation.owner_id == block.id, LaneReservation.end > datetime.now(UTC)
        )
    )
    db.session.delete(block)


def _validate_block(block: LaneBlock) -> None:
    if block.ends_at <= block.starts_at:
        raise InvalidInputError(
            "block_ends_before_start", "endsAt must be after startsAt", {"field": "endsAt"}
        )
    if block.last_date is None:
        return
    day_count = (block.last_date - block.first_date).days + 1
    if day_count < 1:
        raise InvalidInputError(
            "block_ends_before_start", "lastDate is before firstDate", {"field": "lastDate"}
        )
    if day_count > MAX_ONE_OFF_DAY_COUNT and not block.is_weekly:
        raise InvalidInputError(
            "block_too_long",
            f"day_count={day_count} exceeds the limit of {MAX_ONE_OFF_DAY_COUNT}",
            {"field": "lastDate", "limit": MAX_ONE_OFF_DAY_COUNT},
        )


def _get_reservation_horizon(block: LaneBlock) -> date:
    horizon = max(block.club.today, block.first_date) + timedelta(days=RESERVED_AHEAD_DAYS)
    return min(horizon, block.last_date or horizon)


def _list_lane_periods(block: LaneBlock, from_date: date) -> list[LanePeriod]:
    """List the periods from `from_date` to `reserved_through`, without the part in the past."""
    now = datetime.now(UTC)
    day_count = (block.reserved_through - block.first_date).days + 1
    lane_periods = []
    for day_offset in range(0, day_count, 7 if block.is_weekly else 1):
        day = block.first_date + timedelta(days=day_offset)
        period = build_local_period(day, block.starts_at, block.ends_at, block.club.zone)
        start = max(period.start, now)
        if day >= from_date and start < period.end:
            lane_periods += [LanePeriod(lane.id, start, period.end) for lane in block.lanes]
    return lane_periods
