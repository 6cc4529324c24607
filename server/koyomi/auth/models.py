from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from koyomi.accounts.models import User
from koyomi.clock import get_current_time
from koyomi.database import Model


class SignInCode(Model):
    """The newest code sent to `email`."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    wrong_attempt_count: Mapped[int]


class RateLimitEvent(Model):
    """One action that counts against the limit identified by `key` until `expires_at`."""

    __tablename__ = "rate_limit_events"

    id: Mapped[int] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class DeviceSession(Model):
    """A sign-in. Logout deletes the row; another session's claim sets `replaced_at`."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_name: Mapped[str | None]
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)
    replaced_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()
