from collections import Counter
from copy import copy
from datetime import timedelta

import pytest

from koyomi.backup.models import Backup, BackupRecord
from koyomi.database import db
from tests.support.concurrency import run_in_parallel
from tests.support.device import Device, build_item, get_error

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def writer(device):
    """The writer of a backup that holds build_item(1)."""
    device.upload_items(build_item(1))
    return device


@pytest.fixture
def new_device(sign_in):
    return sign_in(device_name="New phone")


def dump_backup_tables(app):
    with app.app_context():
        tables = (Backup.__table__, BackupRecord.__table__)
        return {table: db.session.execute(table.select()).mappings().all() for table in tables}


def restore_backup_tables(app, rows_by_table):
    with app.app_context():
        for table, rows in rows_by_table.items():
            db.session.execute(table.delete())
            db.session.execute(table.insert(), rows)
        db.session.commit()


def test_first_upload_makes_the_session_the_writer(writer):
    assert writer.get_snapshot().json["isWriter"] is True


@pytest.mark.parametrize("has_position", [False, True])
def test_other_session_cannot_upload(writer, new_device, has_position):
    if has_position:
        new_device.backup_id, new_device.cursor = writer.backup_id, writer.cursor

    responses = [
        new_device.upload_items(build_item(2)),
        new_device.put_item(build_item(2)),
        new_device.upload_photo(),
    ]

    assert set(map(get_error, responses)) == {(409, "not_backup_writer")}
    assert writer.list_items() == [build_item(1)]


def test_parallel_first_uploads_elect_one_writer(device, sign_in):
    devices = [device, sign_in(), sign_in(), sign_in()]

    responses = run_in_parallel(lambda sender: sender.upload_items(build_item()), devices)

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 3}


def test_first_upload_can_be_retried_after_a_lost_response(device):
    lost_response = copy(device).upload_items(build_item())

    assert device.upload_items(build_item()).json == lost_response.json


def test_upload_continues_after_a_lost_response(writer):
    copy(writer).upload_items(build_item(2))

    writer.upload_items(build_item(2), build_item(3))

    assert writer.list_items() == [build_item(1), build_item(2), build_item(3)]


def test_replayed_upload_changes_nothing(writer, clock):
    replaying_device = copy(writer)
    writer.upload_items(build_item(2), pending_change_count=1)
    writer.upload_items(build_item(3), pending_change_count=0)
    snapshot = writer.get_snapshot().json
    clock.shift(60)

    response = replaying_device.upload_items(build_item(2), pending_change_count=1)

    assert response.status_code == 200
    assert writer.get_snapshot().json == snapshot


def test_equal_revision_is_ignored(writer):
    response = writer.put_item(build_item(1, data={"text": "other"}))

    assert response.json["cursor"] == 1
    assert writer.list_items() == [build_item(1)]


def test_late_upload_does_not_overwrite_a_tombstone(writer):
    tombstone = build_item(1, revision=3, data=None)
    writer.put_item(tombstone)

    response = writer.put_item(build_item(1, revision=2))

    assert get_error(response) == (409, "backup_diverged")
    assert writer.list_items() == [tombstone]


def test_phone_rollback_is_detected_and_stores_nothing(writer):
    rolled_back_device = copy(writer)
    writer.upload_items(build_item(1, revision=9))

    response = rolled_back_device.upload_items(build_item(2), build_item(1, revision=3))

    assert get_error(response) == (409, "backup_diverged")
    assert writer.list_items() == [build_item(1, revision=9)]


def test_server_rollback_is_detected_and_stores_nothing(app, writer):
    dump = dump_backup_tables(app)
    writer.upload_items(build_item(2))
    restore_backup_tables(app, dump)

    response = writer.upload_items(build_item(3))

    assert get_error(response) == (409, "backup_diverged")
    assert writer.list_items() == [build_item(1)]


def test_page_cursor_ahead_of_the_server_is_divergence(writer):
    assert get_error(writer.get_page(since=2)) == (409, "backup_diverged")


def test_upload_to_a_replaced_backup_is_divergence(writer):
    copy(writer).replace_backup()

    assert get_error(writer.upload_items(build_item(2))) == (409, "backup_diverged")


def test_upload_to_a_deleted_backup_is_divergence(writer):
    writer.send_request("DELETE", "/backup")

    assert get_error(writer.upload_items(build_item(2))) == (409, "backup_diverged")
    assert writer.get_snapshot().status_code == 404


def test_reinstalled_app_with_the_writers_token_cannot_upload(app, writer):
    writer.upload_items(build_item(2))

    response = Device(app, writer.token).upload_items(build_item(3))

    assert get_error(response) == (409, "backup_diverged")


def test_continue_transfers_the_backup(writer, new_device):
    new_device.continue_backup(writer.backup_id, writer.cursor)

    new_device.upload_items(build_item(2))

    assert new_device.list_items() == [build_item(1), build_item(2)]
    assert new_device.get_snapshot().json["deviceName"] == "New phone"


@pytest.mark.parametrize("cursor", [0, 2])
def test_continue_needs_the_latest_cursor(writer, new_device, cursor):
    response = new_device.continue_backup(writer.backup_id, cursor)

    assert get_error(response) == (409, "backup_diverged")
    assert writer.get_snapshot().json["isWriter"] is True


def test_continue_needs_a_backup_id(writer):
    assert get_error(writer.continue_backup(None, 1)) == (422, "invalid_request")


def test_continue_can_be_retried_after_a_lost_response(writer, new_device):
    copy(new_device).continue_backup(writer.backup_id, 1)

    assert new_device.continue_backup(writer.backup_id, 1).status_code == 200


@pytest.mark.parametrize("mode", ["continue", "replace"])
def test_claim_revokes_the_other_sessions(writer, new_device, mode):
    claim = {"mode": mode, "backupId": writer.backup_id, "cursor": 1}

    new_device.send_request("POST", "/backup/claim", json=claim)

    assert get_error(writer.get_page()) == (401, "session_replaced")


def test_parallel_claims_leave_one_session(writer, new_device, sign_in):
    responses = run_in_parallel(Device.replace_backup, [writer, new_device, sign_in()])

    assert Counter(response.status_code for response in responses) == {200: 1, 401: 2}


def test_replace_starts_an_empty_backup(writer, new_device):
    new_device.replace_backup()

    assert new_device.list_items() == []


def test_snapshot_lists_a_replaced_backup(writer, new_device, clock):
    clock.shift(timedelta(days=1))

    new_device.replace_backup()

    assert new_device.get_snapshot().json["replacedBackups"] == [
        {
            "backupId": writer.backup_id,
            "cursor": 1,
            "createdAt": "2030-01-01T00:00:00Z",
            "updatedAt": "2030-01-01T00:00:00Z",
            "replacedAt": "2030-01-02T00:00:00Z",
            "expiresAt": "2030-02-01T00:00:00Z",
            "deviceName": "Old phone",
            "recordCounts": {"entries": 1, "notes": 0, "photos": 0, "folders": 0},
            "pendingChangeCount": 0,
        }
    ]


def test_replace_can_be_retried_after_a_lost_response(writer, new_device):
    lost_response = copy(new_device).replace_backup()

    assert new_device.replace_backup().json == lost_response.json
    assert len(new_device.get_snapshot().json["replacedBackups"]) == 1


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 404)])
def test_replaced_backup_is_restorable_for_thirty_days(
    writer, new_device, clock, offset_seconds, expected_status
):
    new_device.replace_backup()

    clock.shift(timedelta(days=30, seconds=offset_seconds))

    assert new_device.get_page(backupId=writer.backup_id).status_code == expected_status
    assert new_device.continue_backup(writer.backup_id, 1).status_code == expected_status


def test_continuing_a_replaced_backup_displaces_the_current_one(writer, new_device):
    displaced_id = new_device.replace_backup().json["backupId"]

    new_device.continue_backup(writer.backup_id, 1)

    [replaced_backup] = new_device.get_snapshot().json["replacedBackups"]
    assert replaced_backup["backupId"] == displaced_id
    assert new_device.list_items() == [build_item(1)]
