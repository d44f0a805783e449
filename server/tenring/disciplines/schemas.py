from typing import Any

from marshmallow import ValidationError, fields

from tenring.core.schemas import BaseSchema
from tenring.disciplines.catalog import DisciplineKey

MAX_POINTS = 100_000


class Tenths(fields.Float):
    """Points with at most one decimal in JSON (104.3), integer tenths in Python (1043)."""

    def __init__(self, **kwargs: Any) -> None:
        kwargs.setdefault("metadata", {"minimum": -MAX_POINTS, "maximum": MAX_POINTS})
        super().__init__(**kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> int:
        points = super()._deserialize(value, *args, **kwargs)
        if abs(points) > MAX_POINTS or round(points, 1) != points:
            raise ValidationError(f"Must have at most one decimal and not exceed {MAX_POINTS}.")
        return round(points * 10)

    def _serialize(self, value: float | None, *args: Any, **kwargs: Any) -> float | None:
        return None if value is None else value / 10


class TargetFaceSchema(BaseSchema):
    ten_ring_diameter_mm = fields.Float(required=True)
    ring_width_mm = fields.Float(required=True)
    calibre_mm = fields.Float(required=True)
    inner_ten_radius_mm = fields.Float(required=True)
    black_diameter_mm = fields.Float(required=True)


class DisciplineSchema(BaseSchema):
    key = fields.Enum(DisciplineKey, by_value=True, required=True)
    is_decimal = fields.Boolean(required=True)
    distance_meters = fields.Integer(required=True, allow_none=True)
    duration_minutes = fields.Integer(required=True, allow_none=True)
    default_series_count = fields.Integer(required=True)
    shots_per_series = fields.Integer(required=True)
    max_series_tenths = Tenths(required=True, data_key="max_series_score")
    target_face = fields.Nested(TargetFaceSchema, required=True, allow_none=True)
