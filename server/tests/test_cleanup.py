import os
import time
from datetime import timedelta
from queue import Queue

import pytest
from celery.contrib.testing.worker import start_worker
from celery.signals import task_postrun
from redis import Redis

from koyomi.cleanup import CLEANUP_JOBS
from koyomi.jobs import create_celery
from tests.support.concurrency import run_in_parallel
from tests.support.device import JPEG, build_item, build_photo_item, get_error

BACKUP_TABLES = ["backups", "backup_records", "photo_files"]
ACCOUNT_TABLES = ["users", "sessions", "subscriptions", *BACKUP_TABLES]


@pytest.fixture
def writer(clock, device):
    device.upload_photo()
    device.upload_items(build_photo_item(1))
    return device


@pytest.fixture
def run_cleanup_after(clock, run_command):
    def run_cleanup_after(**duration):
        clock.shift(timedelta(**duration))
        run_command("cleanup")

    return run_cleanup_after


def test_deleted_backup_is_unreadable_before_any_job(writer):
    replaced_id = writer.backup_id
    writer.replace_backup()

    writer.send_request("DELETE", "/backup")

    responses = [writer.get_snapshot(), writer.get_page(backupId=replaced_id), writer.get_photo()]
    assert {response.status_code for response in responses} == {404}


def test_account_deletion_revokes_every_session(writer, sign_in):
    sign_in().send_request("DELETE", "/account")

    assert get_error(writer.get_account()) == (401, "invalid_token")


def test_signing_in_after_deletion_creates_an_empty_account(writer, sign_in):
    writer.send_request("DELETE", "/account")

    new_device = sign_in()

    assert new_device.get_account().json["subscription"]["status"] == "none"
    assert (new_device.get_snapshot().status_code, new_device.get_photo().status_code) == (404, 404)


@pytest.mark.parametrize(
    ("path", "table_names"), [("/backup", BACKUP_TABLES), ("/account", ACCOUNT_TABLES)]
)
@pytest.mark.parametrize("worker_count", [1, 3])
def test_jobs_remove_deleted_rows_and_files_even_when_repeated(
    app, writer, count_rows, list_files, path, table_names, worker_count
):
    def run_jobs(jobs):
        for job in jobs:
            with app.app_context():
                job()

    writer.send_request("DELETE", path)

    run_in_parallel(run_jobs, [CLEANUP_JOBS * worker_count] * worker_count)

    assert sum(map(count_rows, table_names)) == 0
    assert list_files() == []


def test_job_keeps_a_backup_made_after_the_deletion(writer, run_command):
    writer.send_request("DELETE", "/backup")
    writer.backup_id = None
    writer.upload_photo()
    writer.upload_items(build_photo_item(1))

    run_command("cleanup")

    assert writer.list_items() == [build_photo_item(1)]
    assert writer.get_photo().data == JPEG


def test_current_backup_outlives_its_subscription_and_session(
    writer, run_cleanup_after, run_command, sign_in
):
    run_cleanup_after(days=3650)
    run_cleanup_after(days=8)

    run_command("subscriptions grant hana@example.com --days 1")

    assert sign_in().get_photo().data == JPEG


@pytest.mark.parametrize(("offset_seconds", "expected_count"), [(-1, 1), (0, 0)])
def test_replaced_backup_is_removed_after_thirty_days(
    writer, run_cleanup_after, count_rows, offset_seconds, expected_count
):
    writer.replace_backup()

    run_cleanup_after(days=30, seconds=offset_seconds)

    assert count_rows("backup_records") == expected_count


def test_replaced_backup_keeps_its_photos(writer, run_cleanup_after):
    writer.replace_backup()

    run_cleanup_after(days=1)
    run_cleanup_after(days=28)

    assert writer.get_photo().data == JPEG


@pytest.mark.parametrize(("offset_seconds", "expected_count"), [(-1, 1), (0, 0)])
def test_file_without_a_record_is_kept_for_seven_days(
    run_cleanup_after, device, list_files, offset_seconds, expected_count
):
    device.upload_photo()

    run_cleanup_after(days=7, seconds=offset_seconds)

    assert len(list_files()) == expected_count


@pytest.mark.parametrize(("day_count", "expected_count"), [(6, 1), (7, 0)])
def test_seven_days_start_when_the_last_record_is_purged(
    writer, run_cleanup_after, list_files, day_count, expected_count
):
    run_cleanup_after(days=20)
    writer.upload_items(build_item(1, type="photo", revision=2, data=None))
    run_cleanup_after(minutes=15)

    run_cleanup_after(days=day_count)

    assert len(list_files()) == expected_count


def test_trashed_photo_keeps_its_file(writer, run_cleanup_after):
    data = build_photo_item()["data"] | {"deletedAt": "2030-01-01T00:00:00Z"}
    writer.upload_items(build_item(1, type="photo", revision=2, data=data))

    run_cleanup_after(days=1)
    run_cleanup_after(days=8)

    assert writer.get_photo().data == JPEG


@pytest.mark.parametrize(("hour_count", "is_kept"), [(23, True), (24, False)])
def test_abandoned_temporary_file_is_removed_after_a_day(
    writer, run_cleanup_after, photo_directory, hour_count, is_kept
):
    path = photo_directory / "tmp" / "upload"
    path.write_bytes(b"partial")
    os.utime(path, (time.time(), time.time()))

    run_cleanup_after(hours=hour_count)

    assert path.exists() is is_kept


@pytest.mark.parametrize(
    ("table_name", "lifetime"),
    [
        ("sign_in_codes", {"minutes": 10}),
        ("rate_limit_events", {"hours": 1}),
        ("sessions", {"days": 180}),
    ],
)
def test_sign_in_rows_are_removed_once_expired(
    writer, client, run_cleanup_after, count_rows, table_name, lifetime
):
    client.post("/auth/request-code", json={"email": "hana@example.com"})

    run_cleanup_after(**lifetime, seconds=-1)
    assert count_rows(table_name) > 0

    run_cleanup_after(seconds=1)
    assert count_rows(table_name) == 0


@pytest.fixture
def celery(app):
    yield create_celery(app)
    settings = app.extensions["settings"]
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_prefix}*"):
            redis.delete(key)


def test_celery_worker_runs_every_scheduled_job(celery, device, count_rows):
    device.send_request("DELETE", "/account")
    states = Queue()

    @task_postrun.connect
    def record_state(state, **details):
        states.put(state)

    with start_worker(celery, perform_ping_check=False, shutdown_timeout=120):
        for entry in celery.conf.beat_schedule.values():
            celery.send_task(entry["task"], entry["args"], **entry["options"])
        final_states = [states.get(timeout=120) for _ in CLEANUP_JOBS]

    assert set(final_states) == {"SUCCESS"}
    assert count_rows("users") == 0
