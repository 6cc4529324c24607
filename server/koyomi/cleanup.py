"""The cleanup jobs. Each is idempotent, and no access rule depends on one having run."""

import click
from flask.cli import with_appcontext

from koyomi.accounts.deletion import purge_deleted_accounts
from koyomi.auth.codes import purge_expired_codes
from koyomi.auth.rate_limits import purge_rate_limit_events
from koyomi.auth.sessions import purge_expired_sessions
from koyomi.backup.deletion import purge_backups, purge_photos
from koyomi.backup.photo_storage import purge_temporary_files

CLEANUP_JOBS = (
    purge_expired_codes,
    purge_rate_limit_events,
    purge_expired_sessions,
    purge_deleted_accounts,
    purge_backups,
    purge_photos,
    purge_temporary_files,
)


@click.command("cleanup")
@with_appcontext
def run_cleanup_jobs() -> None:
    """Run every cleanup job once, without the worker."""
    for job in CLEANUP_JOBS:
        job()
        click.echo(f"{job.__name__}: done")
