"""Photo files on disk, at PHOTO_DIRECTORY/<user id>/<remote key>.jpg.

An upload is written to PHOTO_DIRECTORY/tmp and renamed when it is complete.
"""

import hashlib
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import IO
from uuid import UUID, uuid4

from werkzeug.utils import secure_filename

from koyomi.backup.limits import MAX_PHOTO_BYTES, TEMPORARY_FILE_RETENTION
from koyomi.clock import get_current_time
from koyomi.errors import ApiError, ErrorCode
from koyomi.settings import Settings, get_settings

CHUNK_BYTES = 64 * 1024
DIRECTORY_MODE = 0o700


def create_photo_directory(settings: Settings) -> None:
    """Create PHOTO_DIRECTORY, or exit with its name."""
    try:
        settings.photo_directory.mkdir(DIRECTORY_MODE, parents=True, exist_ok=True)
    except OSError as error:
        raise SystemExit(f"Invalid configuration. PHOTO_DIRECTORY: {error}") from None


def get_photo_path(user_id: UUID, remote_key: str) -> Path:
    return _get_user_directory(user_id) / secure_filename(f"{remote_key}.jpg")


@contextmanager
def receive_file(stream: IO[bytes], remote_key: str) -> Iterator[Path]:
    """Yield a durable temporary copy of `stream`, whose SHA-256 must be `remote_key`."""
    path = _get_temporary_directory() / uuid4().hex
    path.parent.mkdir(DIRECTORY_MODE, exist_ok=True)
    try:
        with path.open("xb") as file:
            digest = hashlib.sha256()
            while chunk := stream.read(CHUNK_BYTES):
                digest.update(chunk)
                file.write(chunk)
                if file.tell() > MAX_PHOTO_BYTES:
                    raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE)
            if digest.hexdigest() != remote_key:
                raise ApiError(ErrorCode.PHOTO_HASH_MISMATCH)
            file.flush()
            os.fsync(file.fileno())
        yield path
    finally:
        path.unlink(missing_ok=True)


def persist_file(temporary_path: Path, user_id: UUID, remote_key: str) -> None:
    """Rename `temporary_path` to its final path, and make the rename durable."""
    path = get_photo_path(user_id, remote_key)
    path.parent.mkdir(DIRECTORY_MODE, exist_ok=True)
    _sync_directory(path.parent.parent)
    temporary_path.replace(path)
    _sync_directory(path.parent)


def remove_files_except(user_id: UUID, retained_keys: list[str]) -> None:
    retained_paths = {get_photo_path(user_id, remote_key) for remote_key in retained_keys}
    for path in set(_get_user_directory(user_id).glob("*.jpg")) - retained_paths:
        path.unlink(missing_ok=True)


def remove_user_directory(user_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(_get_user_directory(user_id))


def purge_temporary_files() -> None:
    """Remove the temporary files of processes that were killed during an upload."""
    cutoff = (get_current_time() - TEMPORARY_FILE_RETENTION).timestamp()
    for path in _get_temporary_directory().glob("*"):
        # A running upload can rename its file at any moment.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime <= cutoff:
                path.unlink()


def _get_user_directory(user_id: UUID) -> Path:
    return get_settings().photo_directory / str(user_id)


def _get_temporary_directory() -> Path:
    return get_settings().photo_directory / "tmp"


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
