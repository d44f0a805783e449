from flask_login import login_required

from tenring.core.blueprint import ApiBlueprint
from tenring.disciplines.catalog import DISCIPLINES, Discipline
from tenring.disciplines.schemas import DisciplineSchema

blueprint = ApiBlueprint("disciplines", __name__)
blueprints = [blueprint]


@blueprint.route("/disciplines")
@login_required
@blueprint.response(200, DisciplineSchema(many=True))
def list_disciplines() -> list[Discipline]:
    """List the disciplines with the score ranges and target faces that the app needs offline."""
    return list(DISCIPLINES.values())
