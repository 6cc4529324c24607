"""Account deletion: access ends at once, and a job removes the rows and files."""

from sqlalchemy import delete, select

from koyomi.accounts.models import User
from koyomi.auth.models import DeviceSession
from koyomi.auth.sessions import lock_account
from koyomi.backup.photo_storage import remove_user_directory
from koyomi.clock import get_current_time
from koyomi.database import db


def mark_account_deleted(session: DeviceSession) -> None:
    lock_account(session)
    session.user.email = None
    session.user.deleted_at = get_current_time()
    db.session.execute(delete(DeviceSession).where(DeviceSession.user_id == session.user_id))
    db.session.commit()


def purge_deleted_accounts() -> None:
    query = select(User).where(User.deleted_at.is_not(None)).with_for_update(skip_locked=True)
    while user := db.session.scalar(query.limit(1)):
        # Files go first: after a crash, the remaining row makes the next run finish the purge.
        remove_user_directory(user.id)
        db.session.delete(user)
        db.session.commit()
