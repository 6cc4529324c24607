from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from koyomi.database import Model


class Subscription(Model):
    """`purchase_key` identifies the store purchase that set the dates; it is null for a grant."""

    __tablename__ = "subscriptions"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    expires_at: Mapped[datetime]
    grace_ends_at: Mapped[datetime | None]
    purchase_key: Mapped[str | None] = mapped_column(unique=True)
