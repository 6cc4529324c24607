"""Backup deletion: access ends at once, and jobs remove the rows and files."""

from uuid import UUID

from sqlalchemy import delete, exists, select, update

from koyomi.accounts.users import lock_user
from koyomi.auth.models import DeviceSession
from koyomi.auth.sessions import lock_account
from koyomi.backup.limits import REPLACED_BACKUP_RETENTION, UNREFERENCED_PHOTO_RETENTION
from koyomi.backup.models import Backup, BackupRecord, PhotoFile
from koyomi.backup.photo_storage import remove_files_except
from koyomi.clock import get_current_time
from koyomi.database import db
from koyomi.live_updates import commit_and_publish

IS_PHOTO_UNREFERENCED = ~exists().where(
    BackupRecord.remote_key == PhotoFile.remote_key,
    BackupRecord.backup_id == Backup.id,
    Backup.user_id == PhotoFile.user_id,
)
IS_PHOTO_DELETED = PhotoFile.deleted_at.is_not(None)


def mark_backups_deleted(session: DeviceSession) -> None:
    """Make the current backup, the replaced backups and every photo file unreadable."""
    lock_account(session)
    for model in (Backup, PhotoFile):
        db.session.execute(
            update(model).filter_by(user_id=session.user_id).values(deleted_at=get_current_time())
        )
    commit_and_publish(session.user_id, "backup_updated")


def purge_backups() -> None:
    """Remove deleted backups, and replaced backups past their retention, with their records."""
    cutoff = get_current_time() - REPLACED_BACKUP_RETENTION
    query = (
        select(Backup)
        .where(Backup.deleted_at.is_not(None) | (Backup.replaced_at <= cutoff))
        .with_for_update(skip_locked=True)
    )
    while backup := db.session.scalar(query.limit(1)):
        db.session.delete(backup)
        db.session.commit()


def purge_photos() -> None:
    """Remove deleted photo files, and unreferenced ones past their retention."""
    query = select(PhotoFile.user_id)
    user_ids = db.session.scalars(
        query.where(IS_PHOTO_DELETED).union(query.where(IS_PHOTO_UNREFERENCED))
    ).all()
    for user_id in user_ids:
        # Two transactions, so that a crash never leaves a readable row without its file.
        _expire_unreferenced_photos(user_id)
        _remove_deleted_photos(user_id)


def _expire_unreferenced_photos(user_id: UUID) -> None:
    lock_user(user_id)
    now = get_current_time()
    is_expired = PhotoFile.unreferenced_since <= now - UNREFERENCED_PHOTO_RETENTION
    statement = update(PhotoFile).filter_by(user_id=user_id).where(IS_PHOTO_UNREFERENCED)
    db.session.execute(statement.filter_by(unreferenced_since=None).values(unreferenced_since=now))
    db.session.execute(statement.where(is_expired).values(deleted_at=now))
    db.session.commit()


def _remove_deleted_photos(user_id: UUID) -> None:
    lock_user(user_id)
    deleted_keys = db.session.scalars(
        delete(PhotoFile)
        .filter_by(user_id=user_id)
        .where(IS_PHOTO_DELETED)
        .returning(PhotoFile.remote_key)
    ).all()
    if deleted_keys:
        # Also removes any file whose upload crashed between the rename and the commit.
        retained_keys = db.session.scalars(select(PhotoFile.remote_key).filter_by(user_id=user_id))
        remove_files_except(user_id, list(retained_keys))
    db.session.commit()
