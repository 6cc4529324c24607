"""Derives the subscription status from its two dates, and writes those dates."""

from datetime import datetime, timedelta
from uuid import UUID

from flask import current_app
from sqlalchemy import select

from koyomi.accounts.users import lock_user
from koyomi.clock import get_current_time
from koyomi.database import acquire_advisory_lock, db
from koyomi.errors import ApiError, ErrorCode
from koyomi.live_updates import commit_and_publish
from koyomi.subscriptions.models import Subscription
from koyomi.subscriptions.receipts import Purchase, ReceiptVerifier
from koyomi.subscriptions.schemas import SubscriptionState, SubscriptionStatus

RESTORE_WINDOW = timedelta(days=30)


def get_subscription_state(user_id: UUID) -> SubscriptionState:
    subscription = db.session.get(Subscription, user_id)
    if subscription is None:
        return SubscriptionState(
            status="none", expires_at=None, grace_ends_at=None, restore_ends_at=None
        )
    return SubscriptionState(
        status=_derive_status(subscription),
        expires_at=subscription.expires_at,
        grace_ends_at=subscription.grace_ends_at,
        restore_ends_at=_get_end_time(subscription) + RESTORE_WINDOW,
    )


def require_upload_access(user_id: UUID) -> None:
    status = get_subscription_state(user_id).status
    if status not in ("active", "grace"):
        message = f"Uploads need subscription status active or grace; it is {status}."
        raise ApiError(ErrorCode.SUBSCRIPTION_REQUIRED, message)


def require_read_access(user_id: UUID) -> None:
    restore_ends_at = get_subscription_state(user_id).restore_ends_at
    if restore_ends_at is not None and restore_ends_at <= get_current_time():
        message = f"The restore window ended at {restore_ends_at.isoformat()}."
        raise ApiError(ErrorCode.SUBSCRIPTION_REQUIRED, message)


def redeem_receipt(user_id: UUID, store: str, receipt: str) -> None:
    """Apply the purchase that `receipt` proves, unless another purchase or a grant ends later.

    A purchase pays for one account, so redeeming it expires its previous account's subscription.
    """
    purchase = _verify_receipt(store, receipt)
    purchase_key = f"{store}:{purchase.transaction_id}"
    acquire_advisory_lock(purchase_key)
    current = _lock_subscription(user_id)
    if (
        current
        and current.purchase_key != purchase_key
        and _get_end_time(current) > _get_end_time(purchase)
    ):
        return

    previous = db.session.scalar(
        select(Subscription)
        .where(Subscription.purchase_key == purchase_key, Subscription.user_id != user_id)
        .with_for_update()
    )
    if previous:
        _expire_subscription(previous)
    _save_subscription(user_id, purchase.expires_at, purchase.grace_ends_at, purchase_key)
    if previous:
        commit_and_publish(previous.user_id, "subscription_updated")


def extend_subscription(user_id: UUID, duration: timedelta) -> None:
    """Add `duration` to the paid period, which starts now if it has ended."""
    current = _lock_subscription(user_id)
    now = get_current_time()
    start_time = max(now, current.expires_at) if current else now
    grace_ends_at = current.grace_ends_at if current else None
    _save_subscription(user_id, start_time + duration, grace_ends_at, purchase_key=None)


def end_subscription(user_id: UUID) -> None:
    """Expire the subscription now, which starts the restore window."""
    current = _lock_subscription(user_id)
    if current:
        _expire_subscription(current)
        commit_and_publish(user_id, "subscription_updated")


def _get_end_time(period: Subscription | Purchase) -> datetime:
    return max(period.expires_at, period.grace_ends_at or period.expires_at)


def _derive_status(subscription: Subscription) -> SubscriptionStatus:
    now = get_current_time()
    if now < subscription.expires_at:
        return "active"
    return "grace" if now < _get_end_time(subscription) else "expired"


def _verify_receipt(store: str, receipt: str) -> Purchase:
    verifier: ReceiptVerifier = current_app.extensions["receipt_verifier"]
    try:
        purchase = verifier.verify_receipt(store, receipt)
    except OSError as error:
        current_app.logger.error("Receipt verification failed: %s", type(error).__name__)
        raise ApiError(ErrorCode.STORE_UNAVAILABLE) from None
    if purchase is None:
        raise ApiError(ErrorCode.INVALID_RECEIPT)
    return purchase


def _lock_subscription(user_id: UUID) -> Subscription | None:
    lock_user(user_id)
    return db.session.get(Subscription, user_id, with_for_update=True)


def _expire_subscription(subscription: Subscription) -> None:
    subscription.expires_at = min(_get_end_time(subscription), get_current_time())
    subscription.grace_ends_at = None
    subscription.purchase_key = None
    db.session.flush()


def _save_subscription(
    user_id: UUID, expires_at: datetime, grace_ends_at: datetime | None, purchase_key: str | None
) -> None:
    subscription = db.session.merge(
        Subscription(
            user_id=user_id,
            expires_at=expires_at,
            grace_ends_at=grace_ends_at,
            purchase_key=purchase_key,
        )
    )
    # The app resubmits its receipt at every launch, which usually changes nothing.
    if db.session.is_modified(subscription):
        commit_and_publish(user_id, "subscription_updated")
