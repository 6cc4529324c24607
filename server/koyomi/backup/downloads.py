"""What a restore reads: the snapshot and the pages of records."""

import json
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from koyomi.auth.models import DeviceSession
from koyomi.backup.limits import MAX_BATCH_BYTES, MAX_BATCH_RECORDS, REPLACED_BACKUP_RETENTION
from koyomi.backup.lookup import list_backups, require_backup
from koyomi.backup.models import Backup, BackupRecord
from koyomi.backup.schemas import BackupSummary, PageQuery, RecordCounts, ReplacedBackup, Snapshot
from koyomi.database import db
from koyomi.errors import ApiError, ErrorCode
from koyomi.subscriptions.service import require_read_access

# An upper bound on the JSON that surrounds one record's data, the page's own keys included.
ITEM_ENVELOPE_BYTES = 256


def build_snapshot(session: DeviceSession) -> Snapshot:
    require_read_access(session.user_id)
    backups = list_backups(session.user_id)
    if not backups:
        raise ApiError(ErrorCode.BACKUP_NOT_FOUND)
    current = backups[0]
    replaced_backups = [
        ReplacedBackup(
            **dict(_summarize_backup(backup)),
            replaced_at=backup.replaced_at,
            expires_at=backup.replaced_at + REPLACED_BACKUP_RETENTION,
        )
        for backup in backups
        if backup.replaced_at is not None
    ]
    return Snapshot(
        **dict(_summarize_backup(current)),
        is_writer=current.writer_session_id == session.id,
        replaced_backups=replaced_backups,
    )


def render_page(user_id: UUID, query: PageQuery) -> str:
    """Return an ItemPage as JSON text. Stored data is inserted verbatim, without being parsed."""
    require_read_access(user_id)
    backup = require_backup(user_id, query.backup_id)
    if query.since > backup.cursor:
        message = f"since {query.since} is ahead of the server's cursor {backup.cursor}."
        raise ApiError(ErrorCode.BACKUP_DIVERGED, message)

    records = _load_page(backup, query.since)
    cursor = records[-1].sequence if records else query.since
    # Read after the page, so that hasMore covers records that an upload moved past it.
    has_more = db.session.scalar(select(Backup.cursor > cursor).where(Backup.id == backup.id))
    if has_more is None:
        raise ApiError(ErrorCode.BACKUP_NOT_FOUND)
    items = ",".join(_render_item(record) for record in records)
    return f'{{"items":[{items}],"cursor":{cursor},"hasMore":{json.dumps(has_more)}}}'


def _load_page(backup: Backup, since: int) -> list[BackupRecord]:
    item_size = BackupRecord.byte_count + ITEM_ENVELOPE_BYTES
    page_size = func.sum(item_size).over(order_by=BackupRecord.sequence).label("page_size")
    candidates = (
        select(BackupRecord, page_size)
        .where(BackupRecord.backup_id == backup.id, BackupRecord.sequence > since)
        .order_by(BackupRecord.sequence)
        .limit(MAX_BATCH_RECORDS)
        .subquery()
    )
    query = (
        select(aliased(BackupRecord, candidates))
        .where(candidates.c.page_size <= MAX_BATCH_BYTES)
        .order_by(candidates.c.sequence)
    )
    return list(db.session.scalars(query))


def _render_item(record: BackupRecord) -> str:
    return (
        f'{{"id":{json.dumps(record.id)},"type":{json.dumps(record.type)},'
        f'"revision":{record.revision},"schemaVersion":{record.schema_version},'
        f'"data":{record.data or "null"}}}'
    )


def _summarize_backup(backup: Backup) -> BackupSummary:
    return BackupSummary(
        backup_id=backup.id,
        cursor=backup.cursor,
        created_at=backup.created_at,
        updated_at=backup.updated_at,
        device_name=backup.device_name,
        record_counts=_count_live_records(backup),
        pending_change_count=backup.pending_change_count,
    )


def _count_live_records(backup: Backup) -> RecordCounts:
    query = (
        select(BackupRecord.type, func.count().label("record_count"))
        .filter_by(backup_id=backup.id, is_live=True)
        .group_by(BackupRecord.type)
    )
    counts_by_type = {row.type: row.record_count for row in db.session.execute(query)}
    return RecordCounts(
        entries=counts_by_type.get("entry", 0),
        notes=counts_by_type.get("note", 0),
        photos=counts_by_type.get("photo", 0),
        folders=counts_by_type.get("folder", 0),
    )
