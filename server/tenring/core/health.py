from marshmallow import fields
from sqlalchemy import select

from tenring.core.blueprint import ApiBlueprint
from tenring.core.schemas import BaseSchema
from tenring.extensions import db

blueprint = ApiBlueprint("health", __name__)


class HealthSchema(BaseSchema):
    status = fields.String(required=True)


@blueprint.route("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 when PostgreSQL answers."""
    db.session.execute(select(1))
    return {"status": "ok"}
