"""User lookup, and the lock that serializes all writes to one account."""

from uuid import UUID

from sqlalchemy import select

from koyomi.accounts.models import User
from koyomi.database import db


def find_user(email: str) -> User | None:
    """Return the user with `email`, locked so that a concurrent deletion waits or excludes it."""
    return db.session.scalar(select(User).filter_by(email=email).with_for_update(key_share=True))


def lock_user(user_id: UUID) -> None:
    """Block every other writer of this account's data until the transaction ends."""
    db.session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
