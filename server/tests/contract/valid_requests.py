"""The requests of the access table, as starting points for variations."""

from urllib.parse import parse_qsl, urlsplit

from tests.access.rules import RULES
from tests.support.openapi import find_operation, list_inputs

RULES_WITH_INPUT = [
    rule for rule in RULES if (operation := find_operation(rule)) and list_inputs(operation)
]


class ValidRequest:
    """A request that succeeds for the rule's first allowed caller."""

    def __init__(self, sandbox, rule):
        self._sandbox = sandbox
        self._rule = rule
        values = sandbox.values_by_caller[rule.first_caller]
        self._url = urlsplit(rule.build_url(values))
        self.query = dict(parse_qsl(self._url.query))
        self.body = rule.build_body(values)

    def send_variant(self, **overrides):
        options = {"query_string": self.query, "json": self.body} | overrides
        return self._sandbox.send_request(
            self._rule.first_caller, self._rule.method, self._url.path, **options
        )
