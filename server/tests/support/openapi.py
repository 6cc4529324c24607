"""The committed openapi.json, and a check that responses agree with it."""

import json

from flask import request

from dev.environment import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())


def assert_response_is_documented(app, response):
    if request.url_rule is None:
        return
    path = request.url_rule.rule.replace("<", "{").replace(">", "}")
    responses = DOCUMENT["paths"][path][request.method.lower()]["responses"]
    assert str(response.status_code) in responses
    if response.status_code >= 400:
        schema = responses[str(response.status_code)]["content"]["application/json"]["schema"]
        assert response.json["code"] in schema["properties"]["code"]["enum"]
