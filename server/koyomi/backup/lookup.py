"""Finds a user's readable backups. Every query here is scoped by `user_id`."""

from uuid import UUID

from sqlalchemy import select

from koyomi.backup.limits import REPLACED_BACKUP_RETENTION
from koyomi.backup.models import Backup
from koyomi.clock import get_current_time
from koyomi.database import db
from koyomi.errors import ApiError, ErrorCode


def list_backups(user_id: UUID) -> list[Backup]:
    """Return the current backup, then the restorable replaced ones, most recent first."""
    cutoff = get_current_time() - REPLACED_BACKUP_RETENTION
    query = (
        select(Backup)
        .filter_by(user_id=user_id, deleted_at=None)
        .where(Backup.replaced_at.is_(None) | (Backup.replaced_at > cutoff))
        .order_by(Backup.replaced_at.desc().nulls_first())
    )
    return list(db.session.scalars(query))


def find_current_backup(user_id: UUID) -> Backup | None:
    query = select(Backup).filter_by(user_id=user_id, replaced_at=None, deleted_at=None)
    return db.session.scalar(query.execution_options(populate_existing=True))


def require_backup(user_id: UUID, backup_id: UUID | None) -> Backup:
    """Return the backup `backup_id`, or the current one if it is None, or raise 404."""
    for backup in list_backups(user_id):
        if backup_id in (None, backup.id):
            return backup
    raise ApiError(ErrorCode.BACKUP_NOT_FOUND)
