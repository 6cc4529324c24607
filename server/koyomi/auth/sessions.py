"""Revocable sessions and the JWTs that name them."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete, select, update

from koyomi.accounts.models import User
from koyomi.accounts.users import find_user, lock_user
from koyomi.auth.models import DeviceSession
from koyomi.clock import get_current_time
from koyomi.database import db
from koyomi.errors import ApiError, ErrorCode
from koyomi.settings import get_settings

JWT_ALGORITHM = "HS256"
IDLE_TIMEOUT = timedelta(days=180)
# Avoids a write for each request of a burst.
LAST_USED_RESOLUTION = timedelta(minutes=1)


def create_session(email: str, device_name: str | None) -> str:
    """Return the token of a new session. The first sign-in of `email` creates its account."""
    session = DeviceSession(user=find_user(email) or User(email=email), device_name=device_name)
    db.session.add(session)
    db.session.commit()
    return jwt.encode({"sid": str(session.id)}, _get_signing_key(), JWT_ALGORITHM)


def authenticate_token(token: str) -> DeviceSession:
    """Return the live session that `token` names and record its use, or raise 401."""
    try:
        claims = jwt.decode(
            token, _get_signing_key(), [JWT_ALGORITHM], options={"require": ["sid"]}
        )
    except (jwt.InvalidTokenError, UnicodeError):
        raise ApiError(ErrorCode.INVALID_TOKEN) from None
    session = _load_live_session(UUID(claims["sid"]))
    now = get_current_time()
    if now - session.last_used_at >= LAST_USED_RESOLUTION:
        db.session.execute(update(DeviceSession).filter_by(id=session.id).values(last_used_at=now))
    # Also returns the database connection to the pool while a slow request body arrives.
    db.session.commit()
    return session


def lock_account(session: DeviceSession) -> None:
    """Take the account's write lock, and raise 401 if `session` was revoked in the meantime."""
    lock_user(session.user_id)
    _load_live_session(session.id)


def revoke_session(session: DeviceSession) -> None:
    lock_user(session.user_id)
    db.session.execute(delete(DeviceSession).filter_by(id=session.id))
    db.session.commit()


def replace_other_sessions(session: DeviceSession) -> None:
    """Revoke the account's sessions other than `session`. The caller commits."""
    db.session.execute(
        update(DeviceSession)
        .filter_by(user_id=session.user_id, replaced_at=None)
        .where(DeviceSession.id != session.id)
        .values(replaced_at=get_current_time())
    )


def list_live_session_ids(user_id: UUID) -> list[UUID]:
    query = (
        select(DeviceSession.id)
        .filter_by(user_id=user_id, replaced_at=None)
        .where(DeviceSession.last_used_at > _get_idle_cutoff())
    )
    return list(db.session.scalars(query))


def purge_expired_sessions() -> None:
    db.session.execute(
        delete(DeviceSession).where(DeviceSession.last_used_at <= _get_idle_cutoff())
    )
    db.session.commit()


def _load_live_session(session_id: UUID) -> DeviceSession:
    session = db.session.get(DeviceSession, session_id, populate_existing=True)
    if session is None or session.last_used_at <= _get_idle_cutoff():
        raise ApiError(ErrorCode.INVALID_TOKEN)
    if session.replaced_at is not None:
        raise ApiError(ErrorCode.SESSION_REPLACED)
    return session


def _get_idle_cutoff() -> datetime:
    return get_current_time() - IDLE_TIMEOUT


def _get_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(get_settings().secret_key.get_secret_value(), JWT_ALGORITHM)
