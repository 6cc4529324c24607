"""Accepts the receipts of the app's billing fake."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AwareDatetime, Field, ValidationError

from koyomi.schemas import Schema
from koyomi.subscriptions.receipts import Purchase

ReceiptTime = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC))
]


class FakeReceipt(Schema):
    transaction_id: str = Field(pattern=r"^[ -~]{1,300}$")
    expires_at: ReceiptTime
    grace_ends_at: ReceiptTime | None = None


class FakeReceiptVerifier:
    """Trusts any FakeReceipt, as JSON text, from the store named "fake"."""

    def verify_receipt(self, store: str, receipt: str) -> Purchase | None:
        if store != "fake":
            return None
        try:
            return Purchase(**dict(FakeReceipt.model_validate_json(receipt)))
        except ValidationError:
            return None
