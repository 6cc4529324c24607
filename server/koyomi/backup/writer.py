"""The single-writer protocol: which session may upload, and how a claim changes that."""

from koyomi.auth.models import DeviceSession
from koyomi.auth.sessions import lock_account, replace_other_sessions
from koyomi.backup.lookup import find_current_backup, require_backup
from koyomi.backup.models import Backup
from koyomi.backup.schemas import Claim, UploadHeaders
from koyomi.clock import get_current_time
from koyomi.database import db
from koyomi.errors import ApiError, ErrorCode
from koyomi.live_updates import commit_and_publish
from koyomi.subscriptions.service import require_read_access, require_upload_access


def authorize_upload(session: DeviceSession, headers: UploadHeaders) -> Backup | None:
    """Return the current backup, if there is one, or raise 402 or 409."""
    require_upload_access(session.user_id)
    backup = find_current_backup(session.user_id)
    if backup and backup.writer_session_id != session.id:
        raise ApiError(ErrorCode.NOT_BACKUP_WRITER)
    backup_id, cursor = (backup.id, backup.cursor) if backup else (None, 0)
    if headers.x_backup_id not in (None, backup_id):
        message = f"X-Backup-Id {headers.x_backup_id} is not the current backup."
        raise ApiError(ErrorCode.BACKUP_DIVERGED, message)
    if headers.x_backup_cursor > cursor:
        message = f"X-Backup-Cursor {headers.x_backup_cursor} is ahead of the server's {cursor}."
        raise ApiError(ErrorCode.BACKUP_DIVERGED, message)
    return backup


def begin_upload(session: DeviceSession, headers: UploadHeaders) -> Backup:
    """Lock the account and return the backup that `session` writes, creating the first one."""
    lock_account(session)
    return authorize_upload(session, headers) or _create_backup(session)


def claim_backup(session: DeviceSession, claim: Claim) -> Backup:
    """Make `session` the writer and revoke the account's other sessions."""
    lock_account(session)
    if claim.mode == "continue":
        backup = _continue_backup(session, claim)
    else:
        backup = _start_empty_backup(session)
    replace_other_sessions(session)
    commit_and_publish(session.user_id, "backup_updated")
    return backup


def _continue_backup(session: DeviceSession, claim: Claim) -> Backup:
    # This claim is the last step of a restore, so it works throughout the restore window.
    require_read_access(session.user_id)
    backup = require_backup(session.user_id, claim.backup_id)
    if claim.cursor != backup.cursor:
        message = f"cursor {claim.cursor} is not the backup's latest, {backup.cursor}."
        raise ApiError(ErrorCode.BACKUP_DIVERGED, message)
    if backup.replaced_at is not None:
        _displace_current_backup(session)
        backup.replaced_at = None
    backup.writer_session_id = session.id
    backup.device_name = session.device_name
    backup.is_id_confirmed = True
    return backup


def _start_empty_backup(session: DeviceSession) -> Backup:
    require_upload_access(session.user_id)
    current = find_current_backup(session.user_id)
    # A retry after a lost response finds the backup that the first attempt created.
    if current and current.writer_session_id == session.id and current.cursor == 0:
        return current
    _displace_current_backup(session)
    return _create_backup(session)


def _displace_current_backup(session: DeviceSession) -> None:
    current = find_current_backup(session.user_id)
    if current:
        current.replaced_at = get_current_time()
        # The unique index admits the next current backup only after this update.
        db.session.flush()


def _create_backup(session: DeviceSession) -> Backup:
    backup = Backup(
        user_id=session.user_id, writer_session_id=session.id, device_name=session.device_name
    )
    db.session.add(backup)
    db.session.flush()
    return backup
