import json
from dataclasses import KW_ONLY, dataclass
from string import Template

from tests.access.callers import Caller


@dataclass(frozen=True)
class Rule:
    """A valid request and the callers for whom it succeeds. Everyone else is refused.

    `$name` in `request_line` or `body` stands for an id or token from `tests.access.records`.
    """

    request_line: str
    allowed: Caller
    body: dict | None = None
    _: KW_ONLY
    file_content: bytes | None = None
    # The record's existence is private, so a refused member may get 404 instead of 403.
    is_hidden: bool = False
    # Placeholders for which the route skips an unknown id instead of refusing the request.
    lenient_placeholders: tuple[str, ...] = ()

    def __str__(self):
        return self.request_line

    @property
    def method(self):
        return self.request_line.split()[0]

    @property
    def path(self):
        return self.request_line.split()[1].partition("?")[0]

    @property
    def first_caller(self):
        return next(iter(self.allowed))

    def list_placeholders(self):
        return Template(f"{self.request_line} {json.dumps(self.body)}").get_identifiers()

    def build_url(self, values):
        return Template(self.request_line.split()[1]).substitute(values)

    def build_body(self, values):
        return json.loads(Template(json.dumps(self.body)).substitute(values))
