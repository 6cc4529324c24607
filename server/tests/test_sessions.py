from datetime import timedelta

import jwt
import pytest

from tests.support.device import get_error
from tests.support.openapi import DOCUMENT

pytestmark = pytest.mark.usefixtures("clock")

PUBLIC_PATHS = {"/health", "/holidays", "/auth/request-code", "/auth/verify"}
PRIVATE_ROUTES = [
    (method, path)
    for path, operations in DOCUMENT["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_route_requires_a_token(client, method, path):
    assert get_error(client.open(path, method=method)) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_servers_signature_is_refused(sign_in, key, algorithm):
    device = sign_in()
    claims = jwt.decode(device.token, options={"verify_signature": False})

    device.token = jwt.encode(claims, key, algorithm)

    assert get_error(device.get_account()) == (401, "invalid_token")


def test_logout_revokes_only_its_own_session(sign_in):
    device, other_device = sign_in(), sign_in()

    device.send_request("POST", "/auth/logout")

    assert get_error(device.get_account()) == (401, "invalid_token")
    assert other_device.get_account().status_code == 200


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 401)])
def test_session_expires_after_180_idle_days(sign_in, clock, offset_seconds, expected_status):
    device = sign_in()

    clock.shift(timedelta(days=180, seconds=offset_seconds))

    assert device.get_account().status_code == expected_status


def test_use_extends_a_session(sign_in, clock):
    device = sign_in()
    clock.shift(timedelta(days=179))
    device.get_account()

    clock.shift(timedelta(days=179))

    assert device.get_account().status_code == 200
