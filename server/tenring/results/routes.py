from tenring.results.brackets import routes as brackets
from tenring.results.imports import routes as imports
from tenring.results.public import routes as public
from tenring.results.scores import routes as scores
from tenring.results.standings import routes as standings
from tenring.results.withdrawals import routes as withdrawals

blueprints = [
    scores.blueprint,
    standings.blueprint,
    brackets.blueprint,
    imports.blueprint,
    public.blueprint,
    withdrawals.blueprint,
]
