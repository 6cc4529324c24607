"""Issues and verifies one-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from flask import current_app
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from koyomi.auth.hashing import compute_keyed_hash
from koyomi.auth.mail import Language, send_code_email
from koyomi.auth.models import SignInCode
from koyomi.auth.rate_limits import RateLimit, enforce_rate_limit, record_rate_limit_event
from koyomi.clock import get_current_time
from koyomi.database import db
from koyomi.errors import ApiError, ErrorCode

CODE_LIFETIME = timedelta(minutes=10)
MAX_WRONG_ATTEMPTS_PER_CODE = 5

ADDRESS_REQUEST_LIMIT = RateLimit("code requests per client address", 60, timedelta(hours=1))
EMAIL_REQUEST_LIMIT = RateLimit("code requests per email", 5, timedelta(hours=1))
WRONG_ATTEMPT_LIMIT = RateLimit("wrong attempts per email", 10, timedelta(days=1))


def issue_code(email: str, client_address: str, language: Language) -> None:
    """Send a new code to `email`. If SMTP fails, the previous code stays valid."""
    enforce_rate_limit(ADDRESS_REQUEST_LIMIT, client_address)
    enforce_rate_limit(EMAIL_REQUEST_LIMIT, email)
    record_rate_limit_event(ADDRESS_REQUEST_LIMIT, client_address)
    email_event = record_rate_limit_event(EMAIL_REQUEST_LIMIT, email)
    # Releases the locks and the database connection before waiting for SMTP.
    db.session.commit()

    code = f"{secrets.randbelow(1_000_000):06d}"
    try:
        send_code_email(email, code, language)
    except OSError as error:
        # An SMTP reply can quote the message, so only the exception's class is logged.
        current_app.logger.error("SMTP delivery failed: %s", type(error).__name__)
        # Retries during a mail outage must not lock the user out after it.
        db.session.delete(email_event)
        db.session.commit()
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE) from None
    _store_code(email, code)


def consume_code(email: str, code: str) -> None:
    """Delete the stored code of `email` if it equals `code`, or raise. The caller commits."""
    enforce_rate_limit(WRONG_ATTEMPT_LIMIT, email)
    stored_code = db.session.get(SignInCode, email, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_current_time():
        raise ApiError(ErrorCode.INVALID_CODE)
    if stored_code.wrong_attempt_count >= MAX_WRONG_ATTEMPTS_PER_CODE:
        raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS)
    if not hmac.compare_digest(stored_code.code_hash, compute_keyed_hash(email, code)):
        stored_code.wrong_attempt_count += 1
        record_rate_limit_event(WRONG_ATTEMPT_LIMIT, email)
        db.session.commit()
        raise ApiError(ErrorCode.INVALID_CODE)
    db.session.delete(stored_code)


def purge_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))
    db.session.commit()


def _store_code(email: str, code: str) -> None:
    values = {
        "code_hash": compute_keyed_hash(email, code),
        "expires_at": get_current_time() + CODE_LIFETIME,
        "wrong_attempt_count": 0,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    db.session.commit()
