from collections.abc import Callable
from typing import Any

import flask
import flask_smorest
from marshmallow import EXCLUDE, Schema
from webargs.flaskparser import FlaskParser

from tenring.core.schemas import to_camel_case

MAX_JSON_BYTES = 1024 * 1024

View = Callable[..., Any]
ViewDecorator = Callable[[View], View]


class RequestParser(FlaskParser):
    def load_json(self, req: flask.Request, schema: Schema) -> Any:
        req.max_content_length = MAX_JSON_BYTES
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError):
            flask.abort(400, "JSON body exceeds the nesting or integer length limit")


class ApiBlueprint(flask_smorest.Blueprint):  # type: ignore[misc]
    """The blueprint's name is the OpenAPI tag and the app's cache tag of its routes.

    A write refetches the app's reads that share a tag; `route(..., tags=[...])` overrides them.
    """

    ARGUMENTS_PARSER = RequestParser(unknown=EXCLUDE)

    def route(self, rule: str, **options: Any) -> ViewDecorator:
        """Register an API route. The view's name becomes its `operationId` and hook name."""
        register_view = super().route(rule, **options)
        return lambda view: register_view(self.doc(operationId=to_camel_case(view.__name__))(view))

    def browser_route(self, rule: str, **options: Any) -> ViewDecorator:
        """Register a page, redirect or signed download, which the OpenAPI file omits."""

        def register_view(view: View) -> View:
            flask.Blueprint.add_url_rule(self, rule, view_func=view, **options)
            return view

        return register_view

    def idempotent_response(self, schema: type[Schema]) -> ViewDecorator:
        """Declare 201 for a new record and 200 for a replayed request."""
        declare_created = self.response(201, schema)
        declare_replayed = self.alt_response(200, schema=schema, success=True)
        return lambda view: declare_created(declare_replayed(view))

    def csv_response(self) -> ViewDecorator:
        decorator: ViewDecorator = self.response(200, {"type": "string"}, content_type="text/csv")
        return decorator
