from typing import Any

from tenring.core.schemas import BaseSchema


class EntityViewSchema(BaseSchema):
    """Serializes a view: a field that the view does not define is read from `view.entity`."""

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        source = obj if hasattr(obj, attr.partition(".")[0]) else obj.entity
        return super().get_attribute(source, attr, default)
