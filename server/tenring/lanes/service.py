import re
from collections.abc import Collection, Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from tenring.clubs.models import CertificationType
from tenring.core.errors import ConflictError, NotFoundError
from tenring.core.queries import assign_values, get_entity
from tenring.extensions import db
from tenring.lanes.models import Lane, LaneRule

MAX_LANE_COUNT = 200


def list_lanes(club_id: UUID) -> list[Lane]:
    """List the lanes that are not archived, with their rules."""
    statement = (
        select(Lane)
        .options(joinedload(Lane.rules))
        .where(Lane.club_id == club_id, Lane.archived_at.is_(None))
    )
    return sort_lanes(db.session.scalars(statement).unique())


def list_active_lanes(club_id: UUID) -> list[Lane]:
    return [lane for lane in list_lanes(club_id) if lane.is_active]


def sort_lanes(lanes: Iterable[Lane]) -> list[Lane]:
    """Sort by name, with "Lane 2" before "Lane 10"."""
    return sorted(lanes, key=_get_natural_sort_key)


def lock_lanes(club_id: UUID, lane_ids: Collection[UUID]) -> list[Lane]:
    """Lock the lanes in id order, and re-read their columns."""
    statement = (
        select(Lane)
        .where(Lane.club_id == club_id, Lane.id.in_(lane_ids), Lane.archived_at.is_(None))
        .order_by(Lane.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    lanes = list(db.session.scalars(statement))
    if missing_ids := set(lane_ids) - {lane.id for lane in lanes}:
        raise NotFoundError("not_found", f"Lane id={min(missing_ids)} is not in club_id={club_id}")
    return lanes


def create_lanes(
    club_id: UUID, names: Sequence[str], rules: Sequence[dict[str, Any]] = (), **values: Any
) -> list[Lane]:
    """Create one lane per name, all with the same `rules` and column `values`."""
    lane_count = len(list_lanes(club_id)) + len(names)
    if lane_count > MAX_LANE_COUNT:
        raise ConflictError(
            "lane_limit_reached",
            f"lane_count={lane_count} exceeds the limit of {MAX_LANE_COUNT}",
            {"limit": MAX_LANE_COUNT},
        )
    lanes = [
        Lane(club_id=club_id, name=name, rules=_build_rules(club_id, rules), **values)
        for name in names
    ]
    db.session.add_all(lanes)
    return lanes


def update_lane(lane: Lane, rules: Sequence[dict[str, Any]] | None = None, **values: Any) -> None:
    assign_values(lane, values)
    if rules is not None:
        lane.rules = _build_rules(lane.club_id, rules)


def _build_rules(club_id: UUID, rules: Sequence[dict[str, Any]]) -> list[LaneRule]:
    unique_rules = dict.fromkeys(
        (rule["kind"], rule.get("certification_type_id")) for rule in rules
    )
    return [
        LaneRule(kind=kind, certification_type=_get_certification_type(club_id, type_id))
        if type_id
        else LaneRule(kind=kind)
        for kind, type_id in unique_rules
    ]


def _get_certification_type(club_id: UUID, type_id: UUID) -> CertificationType:
    certification_type = get_entity(CertificationType, type_id)
    if certification_type.club_id != club_id:
        raise NotFoundError("not_found", f"CertificationType id={type_id} does not exist")
    return certification_type


def _get_natural_sort_key(lane: Lane) -> str:
    return re.sub(r"\d+", lambda number: number[0].zfill(8), lane.name.casefold())
