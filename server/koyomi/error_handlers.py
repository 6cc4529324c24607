"""Converts exceptions to `{code, message}` responses.

An exception's message can quote diary content, as PostgreSQL's do, so it is never logged.
"""

import traceback

import psycopg
from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify, request
from sqlalchemy import exc

from koyomi.errors import ApiError, ErrorCode

MAX_REPORTED_FIELDS = 10

FRAMEWORK_ERROR_CODES = {
    401: ErrorCode.INVALID_TOKEN,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, _render_error)
    app.error_processor(_handle_framework_error)
    for error_class in (exc.OperationalError, exc.TimeoutError, psycopg.OperationalError):
        app.register_error_handler(error_class, _handle_database_error)
    app.register_error_handler(Exception, _handle_unexpected_error)


def _render_error(error: ApiError) -> Response:
    response = jsonify(code=str(error.code), message=str(error))
    response.status_code = error.code.status
    response.headers.update(error.headers)
    if error.code.status == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def _handle_framework_error(error: HTTPError) -> Response:
    if error.status_code == ErrorCode.INVALID_REQUEST.status:
        return _render_error(ApiError(ErrorCode.INVALID_REQUEST, _describe_fields(error.detail)))
    code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.MALFORMED_REQUEST)
    return _render_error(ApiError(code, headers=dict(error.headers)))  # type: ignore[arg-type]


def _describe_fields(errors_by_location: dict[str, dict[str, list[str]]]) -> str:
    descriptions = [
        f"{location}.{field}: {messages[0]}"
        for location, errors_by_field in errors_by_location.items()
        for field, messages in errors_by_field.items()
    ]
    return "; ".join(descriptions[:MAX_REPORTED_FIELDS])


def _handle_database_error(error: Exception) -> Response:
    current_app.logger.error("Database unavailable: %s", type(error.__cause__ or error).__name__)
    return _render_error(ApiError(ErrorCode.DATABASE_UNAVAILABLE))


def _handle_unexpected_error(error: Exception) -> Response:
    stack = "".join(traceback.format_tb(error.__traceback__))
    current_app.logger.error("%s in %s:\n%s", type(error).__name__, request.endpoint, stack)
    return _render_error(ApiError(ErrorCode.INTERNAL_ERROR))
