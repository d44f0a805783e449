from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Select, bindparam, func, insert, literal, select
from sqlalchemy.orm import InstrumentedAttribute

from tenring.core.errors import ConflictError, NotFoundError
from tenring.core.models import Base, Entity
from tenring.extensions import db

EntityT = TypeVar("EntityT", bound=Entity)


def get_entity(model: type[EntityT], entity_id: UUID) -> EntityT:
    return _require_found(db.session.get(model, entity_id), model, entity_id)


def lock_entity(model: type[EntityT], entity_id: UUID) -> EntityT:
    """Lock the row `FOR NO KEY UPDATE` until the transaction ends, and re-read its columns."""
    entity = db.session.scalar(_build_lock_statement(model), {"entity_id": entity_id})
    return _require_found(entity, model, entity_id)


@cache
def _build_lock_statement(model: type[Entity]) -> Select[Any]:
    return (
        select(model)
        .where(model.id == bindparam("entity_id"))
        .with_for_update(key_share=True, of=model)
        .execution_options(populate_existing=True)
    )


def find_replayed_entity(
    model: type[EntityT],
    entity_id: UUID,
    owner_column: InstrumentedAttribute[UUID] | InstrumentedAttribute[UUID | None],
    owner_id: UUID,
) -> EntityT | None:
    """Return the row that an earlier request created with this client-generated `entity_id`.

    Call it before taking any row lock. Concurrent requests with one id run in sequence.
    """
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(str(entity_id), 0))))
    entity = db.session.get(model, entity_id)
    if entity and getattr(entity, owner_column.key) != owner_id:
        raise ConflictError("id_conflict", f"{model.__name__} id={entity_id} has another owner")
    return entity


def _require_found(entity: EntityT | None, model: type[EntityT], entity_id: UUID) -> EntityT:
    if entity is None:
        raise NotFoundError("not_found", f"{model.__name__} id={entity_id} does not exist")
    return entity


def assign_values(entity: Entity, values: dict[str, object]) -> None:
    """Copy validated request values to the columns of the same name."""
    for name, value in values.items():
        setattr(entity, name, value)


def bulk_insert_rows(model: type[Base], rows: Sequence[Mapping[str, Any]]) -> None:
    """Insert `rows`, which have the same keys and no `id`, with one array parameter per column.

    For hundreds of rows this is faster than `executemany`. A column default is evaluated once.
    """
    if not rows:
        return
    values_by_name = {name: [row[name] for row in rows] for name in rows[0]}
    if issubclass(model, Entity):
        values_by_name["id"] = [uuid4() for _ in rows]
    columns = [
        func.unnest(literal(values, ARRAY(model.__table__.c[name].type, dimensions=1)))
        for name, values in values_by_name.items()
    ]
    db.session.execute(insert(model).from_select(list(values_by_name), select(*columns)))
