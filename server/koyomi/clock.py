"""The time source of every expiry rule. SQL statements receive it as a parameter."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)
