from apiflask import APIBlueprint, FileSchema
from flask import Response, request, send_file

from koyomi.auth.bearer import bearer_auth, get_current_session
from koyomi.backup.deletion import mark_backups_deleted
from koyomi.backup.downloads import build_snapshot, render_page
from koyomi.backup.limits import MAX_PHOTO_BYTES
from koyomi.backup.photos import locate_photo, store_photo
from koyomi.backup.schemas import (
    BackupPosition,
    BatchResult,
    Claim,
    ItemBatch,
    ItemContent,
    ItemPage,
    ItemPath,
    PageQuery,
    PhotoPath,
    Snapshot,
    UploadHeaders,
)
from koyomi.backup.uploads import store_batch, store_item
from koyomi.backup.writer import claim_backup
from koyomi.errors import ErrorCode
from koyomi.openapi import declare_errors

blueprint = APIBlueprint("backup", __name__)

READ_ERRORS = (ErrorCode.SUBSCRIPTION_REQUIRED, ErrorCode.BACKUP_NOT_FOUND)
UPLOAD_ERRORS = (
    ErrorCode.SUBSCRIPTION_REQUIRED,
    ErrorCode.NOT_BACKUP_WRITER,
    ErrorCode.BACKUP_DIVERGED,
    ErrorCode.QUOTA_EXCEEDED,
)
JPEG_BODY = {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}


@blueprint.put("/backup/items/<id>")
@blueprint.auth_required(bearer_auth)
@blueprint.input(ItemPath, location="path", arg_name="path")
@blueprint.input(UploadHeaders, location="headers", arg_name="headers")
@blueprint.input(ItemContent, arg_name="body")
@blueprint.output(BackupPosition)
@blueprint.doc(
    extensions=declare_errors(*UPLOAD_ERRORS, ErrorCode.RECORD_TOO_LARGE, ErrorCode.PHOTO_MISSING)
)
def upload_item(
    path: ItemPath, headers: UploadHeaders, body: ItemContent, **_raw_path: str
) -> BackupPosition:
    """Store one record. A revision equal to the stored one is ignored."""
    return store_item(get_current_session(), headers, path.id, body)


@blueprint.post("/backup/items")
@blueprint.auth_required(bearer_auth)
@blueprint.input(UploadHeaders, location="headers", arg_name="headers")
@blueprint.input(ItemBatch, arg_name="body")
@blueprint.output(BatchResult)
@blueprint.doc(extensions=declare_errors(*UPLOAD_ERRORS))
def upload_batch(headers: UploadHeaders, body: ItemBatch) -> BatchResult:
    """Store up to 500 records in one transaction.

    Records listed in `rejectedItems` are skipped and the rest are stored. An error stores nothing.
    An empty batch updates only `pendingChangeCount`.
    """
    return store_batch(get_current_session(), headers, body)


@blueprint.get("/backup/items")
@blueprint.auth_required(bearer_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ItemPage)
@blueprint.doc(extensions=declare_errors(*READ_ERRORS, ErrorCode.BACKUP_DIVERGED))
def download_items(query: PageQuery) -> Response:
    """Return up to 500 records or 8 MiB after `since`, tombstones included, in sequence order."""
    return Response(render_page(get_current_session().user_id, query), mimetype="application/json")


@blueprint.put("/backup/photos/<remoteKey>")
@blueprint.auth_required(bearer_auth)
@blueprint.input(PhotoPath, location="path", arg_name="path")
@blueprint.input(UploadHeaders, location="headers", arg_name="headers")
@blueprint.output({}, status_code=204)
@blueprint.doc(
    extensions={"requestBody": JPEG_BODY}
    | declare_errors(*UPLOAD_ERRORS, ErrorCode.PHOTO_HASH_MISMATCH, ErrorCode.STORAGE_UNAVAILABLE)
)
def upload_photo(path: PhotoPath, headers: UploadHeaders, **_raw_path: str) -> str:
    """Store a photo file. Upload it before the record that names it."""
    # Werkzeug raises 413 on reaching its limit, even if the stream ends there.
    request.max_content_length = MAX_PHOTO_BYTES + 1
    store_photo(get_current_session(), headers, path.remote_key, request.stream)
    return ""


@blueprint.get("/backup/photos/<remoteKey>")
@blueprint.auth_required(bearer_auth)
@blueprint.input(PhotoPath, location="path", arg_name="path")
@blueprint.output(FileSchema(), content_type="image/jpeg")
@blueprint.doc(
    extensions=declare_errors(ErrorCode.SUBSCRIPTION_REQUIRED, ErrorCode.PHOTO_NOT_FOUND)
)
def download_photo(path: PhotoPath, **_raw_path: str) -> Response:
    """Return a photo file."""
    photo_path = locate_photo(get_current_session().user_id, path.remote_key)
    return send_file(photo_path, mimetype="image/jpeg", conditional=False, etag=False)


@blueprint.get("/backup/snapshot")
@blueprint.auth_required(bearer_auth)
@blueprint.output(Snapshot)
@blueprint.doc(extensions=declare_errors(*READ_ERRORS))
def get_snapshot() -> Snapshot:
    """Describe the current backup and the replaced backups that can still be restored."""
    return build_snapshot(get_current_session())


@blueprint.post("/backup/claim")
@blueprint.auth_required(bearer_auth)
@blueprint.input(Claim, arg_name="body")
@blueprint.output(BackupPosition)
@blueprint.doc(extensions=declare_errors(*READ_ERRORS, ErrorCode.BACKUP_DIVERGED))
def submit_claim(body: Claim) -> BackupPosition:
    """Make this session the writer and revoke the account's other sessions.

    `continue` works during the restore window, and answers `backup_diverged` unless `cursor` is
    the backup's latest. `replace` needs status `active` or `grace`. Both are safe to retry.
    """
    backup = claim_backup(get_current_session(), body)
    return BackupPosition(backup_id=backup.id, cursor=backup.cursor)


@blueprint.delete("/backup")
@blueprint.auth_required(bearer_auth)
@blueprint.output({}, status_code=204)
def delete_backup() -> str:
    """Delete the cloud copy and the replaced backups, whatever the subscription status."""
    mark_backups_deleted(get_current_session())
    return ""
