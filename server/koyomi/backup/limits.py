"""Size limits and retention periods."""

from datetime import timedelta

MEBIBYTE = 1024**2

MAX_RECORD_BYTES = 4 * MEBIBYTE
MAX_BATCH_RECORDS = 500
MAX_BATCH_BYTES = 8 * MEBIBYTE
MAX_PHOTO_BYTES = 10 * MEBIBYTE

REPLACED_BACKUP_RETENTION = timedelta(days=30)
UNREFERENCED_PHOTO_RETENTION = timedelta(days=7)
TEMPORARY_FILE_RETENTION = timedelta(days=1)
