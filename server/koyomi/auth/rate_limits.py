"""Sliding-window rate limits. PostgreSQL stores them, so they hold while Redis is down."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, select

from koyomi.auth.hashing import compute_keyed_hash
from koyomi.auth.models import RateLimitEvent
from koyomi.clock import get_current_time
from koyomi.database import acquire_advisory_lock, db
from koyomi.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def enforce_rate_limit(limit: RateLimit, subject: str) -> None:
    """Raise 429 if `subject` has reached `limit`, and lock its count until the transaction ends."""
    key = compute_keyed_hash(limit.name, subject)
    acquire_advisory_lock(key)
    now = get_current_time()
    expiry_times = db.session.scalars(
        select(RateLimitEvent.expires_at).where(
            RateLimitEvent.key == key, RateLimitEvent.expires_at > now
        )
    ).all()
    if len(expiry_times) >= limit.max_count:
        retry_seconds = math.ceil((min(expiry_times) - now).total_seconds())
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The limit of {limit.max_count} {limit.name} is reached.",
            headers={"Retry-After": str(retry_seconds)},
        )


def record_rate_limit_event(limit: RateLimit, subject: str) -> RateLimitEvent:
    event = RateLimitEvent(
        key=compute_keyed_hash(limit.name, subject), expires_at=get_current_time() + limit.window
    )
    db.session.add(event)
    return event


def purge_rate_limit_events() -> None:
    db.session.execute(
        delete(RateLimitEvent).where(RateLimitEvent.expires_at <= get_current_time())
    )
    db.session.commit()
