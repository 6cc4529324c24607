"""Converts uploaded items to rows of `backup_records`, and writes them in bulk."""

import json
from typing import NamedTuple, cast

import psycopg
from sqlalchemy import any_, bindparam, delete, func, select

from koyomi.backup.models import Backup, BackupRecord
from koyomi.backup.schemas import ItemContent
from koyomi.database import db
from koyomi.errors import ApiError, ErrorCode

JSON_ENCODER = json.JSONEncoder(ensure_ascii=False, allow_nan=False, separators=(",", ":"))


class RecordRow(NamedTuple):
    id: str
    type: str
    revision: int
    schema_version: int
    is_live: bool = False
    remote_key: str | None = None
    byte_count: int = 0
    data: bytes | None = None


class StoredVersion(NamedTuple):
    revision: int
    byte_count: int


COPY_STATEMENT = (
    f"COPY backup_records (backup_id, sequence, {', '.join(RecordRow._fields)}) "
    "FROM STDIN (FORMAT BINARY)"
)
# In binary format, text is its UTF-8 bytes, so the encoded data is written as bytea.
COPY_TYPES = ("uuid", "int8", "text", "text", "int8", "int8", "bool", "text", "int8", "bytea")

# The ids are bound as one string, because psycopg would escape a list element by element.
IS_SELECTED_RECORD = (BackupRecord.backup_id == bindparam("backup_id")) & (
    BackupRecord.id == any_(func.string_to_array(bindparam("ids"), ","))
)
VERSIONS_QUERY = select(BackupRecord.id, BackupRecord.revision, BackupRecord.byte_count).where(
    IS_SELECTED_RECORD
)


def build_row(record_id: str, item: ItemContent) -> RecordRow:
    if item.data is None:
        return RecordRow(record_id, item.type, item.revision, item.schema_version)
    remote_key = item.data.get("remoteKey")
    if remote_key is not None and not isinstance(remote_key, str):
        message = f"data.remoteKey of record {record_id} must be a string or null."
        raise ApiError(ErrorCode.INVALID_REQUEST, message)
    try:
        # UTF-8 cannot encode an unpaired surrogate; backslashreplace writes its JSON escape.
        encoded_data = JSON_ENCODER.encode(item.data).encode(errors="backslashreplace")
    except (ValueError, RecursionError):
        message = f"data of record {record_id} has a non-finite number or is nested too deeply."
        raise ApiError(ErrorCode.INVALID_REQUEST, message) from None
    return RecordRow(
        record_id,
        item.type,
        item.revision,
        item.schema_version,
        is_live=item.data.get("deletedAt") is None,
        remote_key=remote_key,
        byte_count=len(encoded_data),
        data=encoded_data,
    )


def load_stored_versions(backup: Backup, record_ids: list[str]) -> dict[str, StoredVersion]:
    result = db.session.execute(VERSIONS_QUERY, _bind_records(backup, record_ids))
    return {row.id: StoredVersion(row.revision, row.byte_count) for row in result}


def delete_rows(backup: Backup, record_ids: list[str]) -> None:
    if record_ids:
        statement = delete(BackupRecord).where(IS_SELECTED_RECORD)
        db.session.execute(statement, _bind_records(backup, record_ids))


def append_rows(backup: Backup, rows: list[RecordRow]) -> None:
    """Insert `rows` with the next sequence numbers, and advance `backup.cursor`."""
    # SQLAlchemy has no interface to COPY, which is several times as fast as INSERT.
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    backup_id = backup.id
    with connection.cursor() as cursor, cursor.copy(COPY_STATEMENT) as copy:
        copy.set_types(COPY_TYPES)
        for sequence, row in enumerate(rows, start=backup.cursor + 1):
            copy.write_row((backup_id, sequence, *row))
    backup.cursor += len(rows)


def _bind_records(backup: Backup, record_ids: list[str]) -> dict[str, object]:
    return {"backup_id": backup.id, "ids": ",".join(record_ids)}
