"""Photo uploads and downloads. A file is readable while it has an undeleted `photo_files` row."""

import re
from pathlib import Path
from typing import IO
from uuid import UUID

from flask import current_app
from sqlalchemy import select

from koyomi.auth.models import DeviceSession
from koyomi.backup.models import PhotoFile
from koyomi.backup.photo_storage import get_photo_path, persist_file, receive_file
from koyomi.backup.quota import enforce_quota
from koyomi.backup.schemas import REMOTE_KEY_PATTERN, UploadHeaders
from koyomi.backup.writer import authorize_upload, begin_upload
from koyomi.clock import get_current_time
from koyomi.database import db
from koyomi.errors import ApiError, ErrorCode
from koyomi.subscriptions.service import require_read_access


def store_photo(
    session: DeviceSession, headers: UploadHeaders, remote_key: str, stream: IO[bytes]
) -> None:
    """Return only when the file and its row are both durable."""
    # Refuses before anything is written. The transfer holds no lock and no database connection,
    # so begin_upload repeats the check afterwards.
    authorize_upload(session, headers)
    db.session.commit()
    try:
        with receive_file(stream, remote_key) as temporary_path:
            begin_upload(session, headers)
            _save_photo_row(session.user_id, remote_key, temporary_path.stat().st_size)
            persist_file(temporary_path, session.user_id, remote_key)
    except OSError as error:
        current_app.logger.error("Cannot write to PHOTO_DIRECTORY: %s", error.strerror)
        raise ApiError(ErrorCode.STORAGE_UNAVAILABLE) from None
    db.session.commit()


def locate_photo(user_id: UUID, remote_key: str) -> Path:
    require_read_access(user_id)
    if not _list_stored_photos(user_id, [remote_key]):
        raise ApiError(ErrorCode.PHOTO_NOT_FOUND)
    return get_photo_path(user_id, remote_key)


def reference_photos(user_id: UUID, remote_keys: set[str]) -> set[str]:
    """Mark the stored files among `remote_keys` as referenced, and return their keys."""
    valid_keys = [key for key in remote_keys if re.fullmatch(REMOTE_KEY_PATTERN, key)]
    photos = _list_stored_photos(user_id, valid_keys) if valid_keys else []
    for photo in photos:
        photo.unreferenced_since = None
    return {photo.remote_key for photo in photos}


def _list_stored_photos(user_id: UUID, remote_keys: list[str]) -> list[PhotoFile]:
    photos = db.session.scalars(
        select(PhotoFile)
        .filter_by(user_id=user_id, deleted_at=None)
        .where(PhotoFile.remote_key.in_(remote_keys))
    )
    # A row can lack its file after the operator restores an older copy of PHOTO_DIRECTORY.
    return [photo for photo in photos if get_photo_path(user_id, photo.remote_key).is_file()]


def _save_photo_row(user_id: UUID, remote_key: str, byte_count: int) -> None:
    existing = db.session.get(PhotoFile, (user_id, remote_key))
    if existing is None or existing.deleted_at is not None:
        enforce_quota(user_id, byte_count)
    db.session.merge(
        PhotoFile(
            user_id=user_id,
            remote_key=remote_key,
            byte_count=byte_count,
            unreferenced_since=get_current_time(),
            deleted_at=None,
        )
    )
