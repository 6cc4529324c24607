"""The `Authorization: Bearer` check."""

from typing import cast

from apiflask import HTTPTokenAuth

from koyomi.auth.models import DeviceSession
from koyomi.auth.sessions import authenticate_token

bearer_auth = HTTPTokenAuth()
bearer_auth.verify_token(authenticate_token)


def get_current_session() -> DeviceSession:
    """Return the session of a request to a route that requires `bearer_auth`."""
    return cast(DeviceSession, bearer_auth.current_user)
