"""The interface that a store adapter implements."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class Purchase:
    """A store subscription. `transaction_id` is constant across renewals; times are zone-aware."""

    transaction_id: str
    expires_at: datetime
    grace_ends_at: datetime | None


class ReceiptVerifier(Protocol):
    def verify_receipt(self, store: str, receipt: str) -> Purchase | None:
        """Return the store's current state of the purchase, or None if `receipt` is invalid.

        Raise OSError if the store cannot be reached.
        """


class RejectingReceiptVerifier:
    """The default verifier: without a store adapter, no receipt can be trusted."""

    def verify_receipt(self, store: str, receipt: str) -> Purchase | None:
        return None
