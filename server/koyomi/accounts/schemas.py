from uuid import UUID

from koyomi.schemas import Schema
from koyomi.subscriptions.schemas import SubscriptionState


class Account(Schema):
    id: UUID
    email: str
    subscription: SubscriptionState
