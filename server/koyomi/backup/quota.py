"""The per-account storage quota, over records and photo files."""

from uuid import UUID

from sqlalchemy import bindparam, func, select, union_all

from koyomi.backup.models import Backup, PhotoFile
from koyomi.database import db
from koyomi.errors import ApiError, ErrorCode
from koyomi.settings import get_settings

USAGE_QUERY = union_all(
    *(
        select(func.coalesce(func.sum(model.byte_count), 0)).where(
            model.user_id == bindparam("user_id"), model.deleted_at.is_(None)
        )
        for model in (Backup, PhotoFile)
    )
)


def enforce_quota(user_id: UUID, added_byte_count: int) -> None:
    """Raise 413 if `added_byte_count` does not fit. A write that adds nothing always fits."""
    if added_byte_count <= 0:
        return
    used_byte_count = sum(db.session.scalars(USAGE_QUERY, {"user_id": user_id}))
    if used_byte_count + added_byte_count > get_settings().account_quota_bytes:
        raise ApiError(ErrorCode.QUOTA_EXCEEDED)
