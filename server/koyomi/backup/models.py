from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from koyomi.clock import get_current_time
from koyomi.database import Model


class Backup(Model):
    """One copy of a library. The current one is neither replaced nor deleted."""

    __tablename__ = "backups"
    __table_args__ = (
        Index(
            "uq_backups_current",
            "user_id",
            unique=True,
            postgresql_where=text("replaced_at IS NULL AND deleted_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Not a foreign key: a backup outlives the session that wrote it.
    writer_session_id: Mapped[UUID]
    device_name: Mapped[str | None]
    # True once the writer has sent `id` back, which proves that it received it.
    is_id_confirmed: Mapped[bool] = mapped_column(default=False)
    # The highest `sequence` among the records.
    cursor: Mapped[int] = mapped_column(default=0)
    # The sum of `byte_count` over the records.
    byte_count: Mapped[int] = mapped_column(default=0)
    pending_change_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    replaced_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]


class BackupRecord(Model):
    """The latest revision of one record. Each write gives it the backup's next `sequence`."""

    __tablename__ = "backup_records"
    __table_args__ = (
        UniqueConstraint("backup_id", "sequence"),
        Index(None, "remote_key", postgresql_where=text("remote_key IS NOT NULL")),
    )

    backup_id: Mapped[UUID] = mapped_column(
        ForeignKey("backups.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    sequence: Mapped[int]
    type: Mapped[str]
    revision: Mapped[int]
    schema_version: Mapped[int]
    # False for a tombstone and for a record in the trash.
    is_live: Mapped[bool]
    remote_key: Mapped[str | None]
    byte_count: Mapped[int]
    # JSON text that is returned verbatim, or null for a tombstone. The jsonb type would reject
    # NUL characters and unpaired surrogates.
    data: Mapped[str | None]


class PhotoFile(Model):
    """A stored file, shared by all backups of its user."""

    __tablename__ = "photo_files"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    remote_key: Mapped[str] = mapped_column(primary_key=True)
    byte_count: Mapped[int]
    unreferenced_since: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
