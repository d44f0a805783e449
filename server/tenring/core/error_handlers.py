"""Converts every exception to the `{code, message, details}` response."""

from typing import Any

from flask import Flask, Response, jsonify
from marshmallow import fields
from werkzeug.exceptions import HTTPException, UnprocessableEntity

from tenring.core.errors import ApiError
from tenring.core.schemas import BaseSchema

ERROR_CODE_BY_STATUS = {
    400: "bad_request",
    401: "unauthorized",
    404: "not_found",
    413: "request_too_large",
    422: "validation_failed",
    429: "rate_limited",
    500: "server_error",
}


class ErrorSchema(BaseSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    details = fields.Dict(required=True)


def init_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(UnprocessableEntity, _handle_validation_error)
    app.register_error_handler(HTTPException, _handle_http_error)


def _build_response(status_code: int, code: str, message: str, details: dict[str, Any]) -> Response:
    response = jsonify(code=code, message=message, details=details)
    response.status_code = status_code
    return response


def _handle_api_error(error: ApiError) -> Response:
    return _build_response(error.status_code, error.code, error.message, error.details)


def _handle_validation_error(error: Any) -> Response:
    field_errors: dict[str, list[str]] = {}
    for location_errors in error.data["messages"].values():
        field_errors |= _flatten_field_errors(location_errors)
    message = "; ".join(f"{path}: {' '.join(texts)}" for path, texts in field_errors.items())
    return _build_response(422, ERROR_CODE_BY_STATUS[422], message, {"fields": field_errors})


def _flatten_field_errors(errors: dict[Any, Any], prefix: str = "") -> dict[str, list[str]]:
    """Convert `{"periods": {0: {"opensAt": [...]}}}` to `{"periods.0.opensAt": [...]}`."""
    field_errors: dict[str, list[str]] = {}
    for key, value in errors.items():
        if isinstance(value, dict):
            field_errors |= _flatten_field_errors(value, f"{prefix}{key}.")
        else:
            field_errors[f"{prefix}{key}"] = [str(message) for message in value]
    return field_errors


def _handle_http_error(error: HTTPException) -> Response:
    status_code = error.code or 500
    code = ERROR_CODE_BY_STATUS.get(status_code, "bad_request")
    response = _build_response(status_code, code, error.description or error.name, {})
    response.headers.extend(item for item in error.get_headers() if item[0] != "Content-Type")
    return response
