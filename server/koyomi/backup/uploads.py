"""Record uploads. Each request is one transaction under the account's write lock."""

from koyomi.auth.models import DeviceSession
from koyomi.backup.limits import MAX_RECORD_BYTES
from koyomi.backup.models import Backup
from koyomi.backup.photos import reference_photos
from koyomi.backup.quota import enforce_quota
from koyomi.backup.record_rows import (
    RecordRow,
    StoredVersion,
    append_rows,
    build_row,
    delete_rows,
    load_stored_versions,
)
from koyomi.backup.schemas import (
    BackupPosition,
    BatchResult,
    ItemBatch,
    ItemContent,
    RejectedItem,
    UploadHeaders,
)
from koyomi.backup.writer import begin_upload
from koyomi.clock import get_current_time
from koyomi.errors import ApiError, ErrorCode
from koyomi.live_updates import commit_and_publish


def store_item(
    session: DeviceSession, headers: UploadHeaders, record_id: str, item: ItemContent
) -> BackupPosition:
    row = build_row(record_id, item)
    backup = _begin_record_upload(session, headers)
    rejections = _store_rows(backup, [row])
    if rejections:
        raise ApiError(rejections[record_id])
    commit_and_publish(session.user_id, "backup_updated")
    return BackupPosition(backup_id=backup.id, cursor=backup.cursor)


def store_batch(session: DeviceSession, headers: UploadHeaders, batch: ItemBatch) -> BatchResult:
    rows = [build_row(item.id, item) for item in batch.items]
    backup = _begin_record_upload(session, headers)
    previous_cursor = backup.cursor
    rejections = _store_rows(backup, rows)
    # A replayed request carries an outdated pendingChangeCount.
    is_replay = bool(rows) and not rejections and backup.cursor == previous_cursor
    if not is_replay:
        backup.pending_change_count = batch.pending_change_count
    commit_and_publish(session.user_id, "backup_updated")
    rejected_items = [
        RejectedItem(id=record_id, code=str(code)) for record_id, code in rejections.items()
    ]
    return BatchResult(backup_id=backup.id, cursor=backup.cursor, rejected_items=rejected_items)


def _begin_record_upload(session: DeviceSession, headers: UploadHeaders) -> Backup:
    backup = begin_upload(session, headers)
    # A writer that never received the id is retrying its first upload. One that sent the id
    # earlier has lost its local data but kept its token, as after a reinstall on iOS.
    if headers.x_backup_id is not None:
        backup.is_id_confirmed = True
    elif backup.is_id_confirmed:
        raise ApiError(ErrorCode.BACKUP_DIVERGED, "X-Backup-Id is required for this backup.")
    return backup


def _store_rows(backup: Backup, rows: list[RecordRow]) -> dict[str, ErrorCode]:
    """Write the new revisions among `rows`, and return the error code of each rejected id."""
    stored_versions = load_stored_versions(backup, [row.id for row in rows])
    new_rows = [row for row in rows if _is_new_revision(row, stored_versions.get(row.id))]
    rejections = _find_rejections(backup, new_rows)
    accepted_rows = [row for row in new_rows if row.id not in rejections]
    if not accepted_rows:
        return rejections

    outdated_ids = [row.id for row in accepted_rows if row.id in stored_versions]
    freed_byte_count = sum(stored_versions[record_id].byte_count for record_id in outdated_ids)
    added_byte_count = sum(row.byte_count for row in accepted_rows) - freed_byte_count
    enforce_quota(backup.user_id, added_byte_count)

    delete_rows(backup, outdated_ids)
    append_rows(backup, accepted_rows)
    backup.byte_count += added_byte_count
    backup.updated_at = get_current_time()
    return rejections


def _is_new_revision(row: RecordRow, stored: StoredVersion | None) -> bool:
    """Return whether `row` supersedes `stored`, or raise 409 if it is older."""
    if stored is None:
        return True
    if row.revision < stored.revision:
        message = f"revision {row.revision} of record {row.id} is below {stored.revision}."
        raise ApiError(ErrorCode.BACKUP_DIVERGED, message)
    return row.revision > stored.revision


def _find_rejections(backup: Backup, rows: list[RecordRow]) -> dict[str, ErrorCode]:
    remote_keys = {row.remote_key for row in rows if row.remote_key is not None}
    missing_keys = remote_keys - reference_photos(backup.user_id, remote_keys)
    rejections = {}
    for row in rows:
        if row.byte_count > MAX_RECORD_BYTES:
            rejections[row.id] = ErrorCode.RECORD_TOO_LARGE
        elif row.remote_key in missing_keys:
            rejections[row.id] = ErrorCode.PHOTO_MISSING
    return rejections
