from datetime import datetime
from typing import Literal

from pydantic import Field

from koyomi.schemas import Schema

SubscriptionStatus = Literal["none", "active", "grace", "expired"]


class SubscriptionState(Schema):
    status: SubscriptionStatus
    expires_at: datetime | None = Field(description="The end of the paid period.")
    grace_ends_at: datetime | None = Field(description="The end of the store's grace period.")
    restore_ends_at: datetime | None = Field(
        description="30 days after the status becomes `expired`. Reads answer 402 from then on."
    )


class ReceiptSubmission(Schema):
    store: str = Field(pattern=r"^[A-Za-z0-9_.-]{1,64}$")
    receipt: str = Field(min_length=1, max_length=1_000_000)
