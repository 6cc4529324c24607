from datetime import datetime
from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import BaseModel, Field, model_validator

from koyomi.backup.limits import MAX_BATCH_RECORDS
from koyomi.schemas import Schema

# JavaScript's Number.MAX_SAFE_INTEGER.
MAX_SAFE_INTEGER = 2**53 - 1
REMOTE_KEY_PATTERN = r"^[0-9a-f]{64}$"

Counter = Annotated[int, Field(strict=True, ge=0, le=MAX_SAFE_INTEGER)]
RecordId = Annotated[
    str,
    Field(
        pattern=r"^(settings|[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12})$",
        description="A UUID, or `settings` for the settings record.",
    ),
]
RecordType = Literal[
    "entry", "drawing", "photo", "note", "folder", "reminder", "childProfile", "settings"
]


class UploadHeaders(BaseModel):
    x_backup_id: UUID | None = Field(
        default=None,
        description=(
            "The backup that the outbox is relative to. Omit it until a response has named one. "
            "Once the writer has sent it with records, a record upload without it is 409."
        ),
    )
    x_backup_cursor: int = Field(
        default=0,
        ge=0,
        le=MAX_SAFE_INTEGER,
        description="The last cursor that the client received. It may be behind, never ahead.",
    )


class ItemPath(BaseModel):
    id: RecordId


class PhotoPath(Schema):
    remote_key: str = Field(pattern=REMOTE_KEY_PATTERN, description="The file's SHA-256 in hex.")


class ItemContent(Schema):
    type: RecordType
    revision: Counter
    schema_version: Counter
    data: dict[Any, Any] | None = Field(description="Null is the tombstone of a purged record.")


class Item(ItemContent):
    id: RecordId


class ItemBatch(Schema):
    items: list[Item] = Field(max_length=MAX_BATCH_RECORDS)
    pending_change_count: Counter = Field(
        description="How many changes stay in the outbox after this batch."
    )

    @model_validator(mode="after")
    def check_unique_ids(self) -> Self:
        if len({item.id for item in self.items}) < len(self.items):
            raise ValueError("items contains a duplicate id")
        return self


class BackupPosition(Schema):
    backup_id: UUID
    cursor: int


class RejectedItem(Schema):
    id: str
    code: Literal["photo_missing", "record_too_large"]


class BatchResult(BackupPosition):
    rejected_items: list[RejectedItem]


class PageQuery(Schema):
    since: int = Field(
        default=0, ge=0, le=MAX_SAFE_INTEGER, description="The cursor of the previous page."
    )
    backup_id: UUID | None = Field(default=None, description="Defaults to the current backup.")


class ItemPage(Schema):
    items: list[Item]
    cursor: int
    has_more: bool


class RecordCounts(Schema):
    """Records that are neither purged nor in the trash."""

    entries: int
    notes: int
    photos: int
    folders: int


class BackupSummary(BackupPosition):
    created_at: datetime
    updated_at: datetime
    device_name: str | None
    record_counts: RecordCounts
    pending_change_count: int


class ReplacedBackup(BackupSummary):
    replaced_at: datetime
    expires_at: datetime


class Snapshot(BackupSummary):
    is_writer: bool
    replaced_backups: list[ReplacedBackup] = Field(description="Most recently replaced first.")


class Claim(Schema):
    mode: Literal["continue", "replace"]
    backup_id: UUID | None = Field(default=None, description="Required for `continue`.")
    cursor: Counter | None = Field(default=None, description="Required for `continue`.")

    @model_validator(mode="after")
    def check_position(self) -> Self:
        if self.mode == "continue" and (self.backup_id is None or self.cursor is None):
            raise ValueError("backupId and cursor are required when mode is continue")
        return self
