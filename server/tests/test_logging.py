import logging

import pytest
from flask import request_finished
from sqlalchemy import text

from koyomi.database import db
from tests.support.device import build_item, get_error
from tests.support.openapi import assert_response_is_documented

DIARY_TEXT = "private diary text"


@pytest.fixture
def _reject_every_record(app):
    """Add a constraint whose violation makes PostgreSQL quote the row in its error message."""

    def alter_table(action):
        with app.app_context():
            db.session.execute(text(f"ALTER TABLE backup_records {action}"))
            db.session.commit()

    alter_table("ADD CONSTRAINT always_fails CHECK (false)")
    yield
    alter_table("DROP CONSTRAINT always_fails")


def test_logs_hold_no_code_token_or_content(sign_in, run_command, mailbox, caplog):
    # The test's own SMTP server logs the messages that it receives.
    caplog.set_level(logging.ERROR, logger="mail.log")
    caplog.set_level(logging.DEBUG)

    device = sign_in()
    run_command("subscriptions grant hana@example.com --days 1")
    device.upload_items(build_item(data={"text": DIARY_TEXT}))
    device.upload_items(build_item(type=DIARY_TEXT))
    device.list_items()

    for secret in (mailbox.read_code(), device.token, DIARY_TEXT):
        assert secret not in caplog.text


@pytest.mark.usefixtures("_reject_every_record")
def test_unexpected_error_is_logged_without_content(app, device, caplog):
    request_finished.disconnect(assert_response_is_documented, app)

    response = device.upload_items(build_item(data={"text": DIARY_TEXT}))

    assert get_error(response) == (500, "internal_error")
    assert "CheckViolation" in caplog.text
    assert DIARY_TEXT not in caplog.text
