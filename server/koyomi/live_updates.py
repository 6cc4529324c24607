"""Socket.IO events that tell a user's devices to refetch. Redis relays them between processes."""

from typing import Literal
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from socketio import RedisManager, exceptions

from koyomi.auth.sessions import authenticate_token, list_live_session_ids
from koyomi.database import db
from koyomi.errors import ApiError
from koyomi.settings import Settings

# Bounds the delay that an unresponsive Redis adds to a request.
REDIS_TIMEOUT_SECONDS = 0.5


def init_live_updates(app: Flask, settings: Settings, origins: list[str] | None) -> None:
    manager = RedisManager(
        settings.redis_url,
        channel=f"{settings.redis_prefix}events",
        redis_options={
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
    socketio = SocketIO(
        app,
        client_manager=manager,
        # Also serves gunicorn's gevent worker, which patches threads into greenlets.
        async_mode="threading",
        # Long polling would need sticky sessions.
        transports=["websocket"],
        cors_allowed_origins=origins,
    )
    socketio.on_event("connect", _authenticate_connection)


def commit_and_publish(
    user_id: UUID, event: Literal["subscription_updated", "backup_updated"]
) -> None:
    """Commit the transaction, then emit `event` to the live sessions of `user_id`.

    Recipients are read from the database for each event, so a revoked session gets none even
    while its socket is open. RedisManager logs a Redis failure and does not raise it.
    """
    rooms = [str(session_id) for session_id in list_live_session_ids(user_id)]
    db.session.commit()
    # Socket.IO broadcasts to every client when the room list is empty.
    if rooms:
        current_app.extensions["socketio"].emit(event, to=rooms)


def _authenticate_connection(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = authenticate_token(token if isinstance(token, str) else "")
    except ApiError as error:
        raise exceptions.ConnectionRefusedError(str(error.code)) from None
    join_room(str(session.id))
