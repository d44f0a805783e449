"""Errors that services raise. The app translates `code` and interpolates `details`."""

from typing import Any


class ApiError(Exception):
    status_code: int

    def __init__(self, code: str, message: str, details: dict[str, Any] | None = None) -> None:
        """`details` has camelCase keys; `details["field"]` names the form field at fault."""
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422
