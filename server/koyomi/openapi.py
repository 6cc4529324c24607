"""Completes the generated OpenAPI document with each route's error codes."""

from itertools import groupby
from typing import Any

from apiflask import APIFlask

from koyomi.errors import ErrorCode

JsonObject = dict[str, Any]

ERROR_CODES_KEY = "x-error-codes"

DESCRIPTION = (
    "Accounts, subscriptions, backup storage and holidays for Koyomi Diary. For live updates, "
    "connect Socket.IO with `transports: ['websocket']` and `auth: {token}`. The events "
    "`subscription_updated` and `backup_updated` carry no content."
)


def declare_errors(*codes: ErrorCode) -> JsonObject:
    """Return the `extensions` of `doc` for a route that raises `codes`.

    Authentication, validation and database errors are added automatically.
    """
    return {ERROR_CODES_KEY: codes}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        DESCRIPTION=DESCRIPTION,
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(_complete_document)


def _complete_document(document: Any) -> Any:
    for operations in document["paths"].values():
        for operation in operations.values():
            codes = {*operation.pop(ERROR_CODES_KEY, ()), *_list_implied_errors(operation)}
            ordered_codes = sorted(codes, key=lambda code: (code.status, code.name))
            for status, group in groupby(ordered_codes, key=lambda code: code.status):
                operation["responses"][str(status)] = _describe_response(list(group))
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    return document


def _list_implied_errors(operation: JsonObject) -> list[ErrorCode]:
    codes = [ErrorCode.DATABASE_UNAVAILABLE]
    if "security" in operation:
        codes += [ErrorCode.INVALID_TOKEN, ErrorCode.SESSION_REPLACED]
    if "requestBody" in operation:
        codes += [ErrorCode.MALFORMED_REQUEST, ErrorCode.PAYLOAD_TOO_LARGE]
    if "requestBody" in operation or operation["parameters"]:
        codes.append(ErrorCode.INVALID_REQUEST)
    return codes


def _describe_response(codes: list[ErrorCode]) -> JsonObject:
    schema = {
        "type": "object",
        "required": ["code", "message"],
        "properties": {
            "code": {"type": "string", "enum": [str(code) for code in codes]},
            "message": {"type": "string"},
        },
    }
    response: JsonObject = {
        "description": " ".join(f"`{code}`: {code.message}" for code in codes),
        "content": {"application/json": {"schema": schema}},
    }
    if ErrorCode.RATE_LIMITED in codes:
        response["headers"] = {"Retry-After": {"schema": {"type": "integer"}}}
    return response
