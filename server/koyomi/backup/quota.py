"""The per-account storage quota, over records and photo files."""

from uuid import UUID

from sqlalchemy import func, select, union_all

from koyomi.backup.models import Backup, PhotoFile
from koyomi.database import db
from koyomi.errors import ApiError, ErrorCode
from koyomi.settings import get_settings


def enforce_quota(user_id: UUID, added_byte_count: int) -> None:
    """Raise 413 if `added_byte_count` does not fit. A write that adds nothing always fits."""
    if added_byte_count <= 0:
        return
    sizes = union_all(
        select(Backup.byte_count).filter_by(user_id=user_id, deleted_at=None),
        select(PhotoFile.byte_count).filter_by(user_id=user_id, deleted_at=None),
    ).subquery()
    used_byte_count = db.session.scalar(select(func.sum(sizes.c.byte_count))) or 0
    if used_byte_count + added_byte_count > get_settings().account_quota_bytes:
        raise ApiError(ErrorCode.QUOTA_EXCEEDED)
