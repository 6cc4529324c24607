from collections import Counter

import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.device import build_item, get_error

pytestmark = pytest.mark.app_options(ACCOUNT_QUOTA_BYTES="1000")

LARGE_DATA = {"text": "a" * 600}


def test_photo_past_the_quota_is_not_stored(device, list_files):
    assert get_error(device.upload_photo(bytes(1001))) == (413, "quota_exceeded")
    assert list_files() == []


def test_records_and_photos_share_the_quota(device):
    device.upload_photo(bytes(600))

    assert get_error(device.upload_items(build_item(data=LARGE_DATA))) == (413, "quota_exceeded")


def test_parallel_uploads_cannot_exceed_the_quota(device):
    responses = run_in_parallel(device.upload_photo, [bytes([index]) * 300 for index in range(8)])

    assert Counter(response.status_code for response in responses) == {204: 3, 413: 5}


def test_photo_retry_succeeds_with_a_full_quota(device):
    device.upload_photo(bytes(1000))

    assert device.upload_photo(bytes(1000)).status_code == 204


def test_tombstone_frees_its_records_bytes(device):
    device.upload_items(build_item(1, data=LARGE_DATA))

    device.upload_items(build_item(1, revision=2, data=None))

    assert device.upload_photo(bytes(1000)).status_code == 204


def test_deleting_the_backup_frees_the_quota_at_once(device):
    device.upload_photo(bytes(300))
    device.upload_items(build_item(data=LARGE_DATA))

    device.send_request("DELETE", "/backup")
    device.replace_backup()

    assert device.upload_photo(bytes(1000)).status_code == 204
