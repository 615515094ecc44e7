"""The API's single error format."""

from typing import Any

from flask import Response, current_app, jsonify, request
from marshmallow import fields
from sqlalchemy.exc import SQLAlchemyError
from werkzeug.exceptions import HTTPException

from goodstead.schemas import ResponseSchema

FieldErrors = dict[str, list[str]]


class ErrorSchema(ResponseSchema):
    code = fields.String()
    message = fields.String()
    field_errors = fields.Dict(keys=fields.String(), values=fields.List(fields.String()))


class ApiError(Exception):
    """A refused request. The app maps `code` to its own text; `message` is for developers."""

    def __init__(
        self, status: int, code: str, message: str, field_errors: FieldErrors | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.field_errors = field_errors or {}


class NotFoundError(ApiError):
    def __init__(self, entity_name: str, entity_id: object) -> None:
        super().__init__(404, "not_found", f"{entity_name} {entity_id} does not exist")


class IdConflictError(ApiError):
    """An id that the app generated already identifies someone else's record."""

    def __init__(self, entity_name: str, entity_id: object) -> None:
        super().__init__(409, "id_conflict", f"id {entity_id} belongs to another {entity_name}")


class InvalidFieldError(ApiError):
    """A 422 for a rule that a schema cannot check. `field_name` is the camelCase JSON key."""

    def __init__(self, field_name: str, code: str, message: str) -> None:
        super().__init__(422, code, message, {field_name: [message]})


def render_api_error(error: ApiError) -> Response:
    response = jsonify(ErrorSchema().dump(error))
    response.status_code = error.status
    return response


def render_database_error(error: SQLAlchemyError) -> Response:
    """Answer a lost connection, a full pool or a deadlock with a 503, which the outbox retries."""
    current_app.logger.error("database operation failed", exc_info=error)
    return render_api_error(ApiError(503, "server_error", "database is unavailable"))


def flatten_messages(messages: dict[str, Any], prefix: str = "") -> FieldErrors:
    """Convert marshmallow's nested messages to dotted keys, such as `conditions.0`."""
    field_errors: FieldErrors = {}
    for key, value in messages.items():
        if isinstance(value, dict):
            field_errors |= flatten_messages(value, f"{prefix}{key}.")
        else:
            field_errors[f"{prefix}{key}"] = value
    return field_errors


def render_http_exception(exception: HTTPException) -> Response:
    status = exception.code or 500
    # webargs attaches the validation messages, keyed by location (json, query or files).
    messages_by_location = getattr(exception, "data", {}).get("messages", {})
    if status == 422 and messages_by_location:
        (messages,) = messages_by_location.values()
        field_errors = flatten_messages(messages)
        message = f"invalid fields: {', '.join(field_errors)}"
        return render_api_error(ApiError(422, "validation_failed", message, field_errors))
    if status == 413:
        message = f"body must be at most {request.max_content_length} bytes"
        return render_api_error(ApiError(413, "body_too_large", message, {"body": [message]}))
    code = exception.name.lower().replace(" ", "_")
    return render_api_error(ApiError(status, code, exception.description or exception.name))
