from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.device import build_item, get_error

MEBIBYTE = 1024**2


def build_sized_item(index, byte_count):
    """Build an item whose data is `byte_count` bytes of compact JSON."""
    return build_item(index, data={"text": "a" * (byte_count - len('{"text":""}'))})


def test_put_stores_one_record(device):
    response = device.put_item(build_item())

    assert response.json == {"backupId": device.get_snapshot().json["backupId"], "cursor": 1}
    assert device.list_items() == [build_item()]


def test_settings_record_has_the_id_settings(device):
    item = build_item(id="settings", type="settings")

    device.put_item(item)

    assert device.list_items() == [item]


@pytest.mark.parametrize(
    "text", ["a\x00b", "\ud83d", "\\\udc00", "👨‍👩‍👧", "'); DROP TABLE users; --", "\\.\n\t%s :id"]
)
def test_data_is_returned_unchanged(device, text):
    item = build_item(data={"text": text, text: [1.5, None, {"nested": text}]})

    device.upload_items(item)

    assert device.list_items() == [item]


def test_newer_revision_replaces_the_record_at_the_end_of_the_sequence(device):
    device.upload_items(build_item(1), build_item(2))
    edited_item = build_item(1, revision=3, data={"text": "edited"})

    device.upload_items(edited_item)

    assert device.list_items() == [build_item(2), edited_item]


def test_tombstone_replaces_only_its_record(device):
    device.upload_items(build_item(1), build_item(2))
    tombstone = build_item(2, revision=3, data=None)

    device.upload_items(tombstone)

    assert device.list_items() == [build_item(1), tombstone]


def test_missing_data_is_not_a_tombstone(device):
    item = build_item()
    del item["data"]

    assert get_error(device.put_item(item)) == (422, "invalid_request")


def test_snapshot_counts_only_live_records(device):
    types = ["entry", "entry", "note", "photo", "folder", "drawing", "reminder", "childProfile"]
    device.upload_items(
        *(build_item(index, type=record_type) for index, record_type in enumerate(types)),
        build_item(20, data={"deletedAt": "2030-01-01T00:00:00Z"}),
        build_item(21, type="note", data=None),
    )

    record_counts = device.get_snapshot().json["recordCounts"]

    assert record_counts == {"entries": 2, "notes": 1, "photos": 1, "folders": 1}


def test_snapshot_describes_the_last_upload(clock, device, sign_in):
    device.upload_items(build_item(1))
    clock.shift(60)
    device.upload_items(build_item(2), pending_change_count=7)

    assert sign_in().get_snapshot().json == {
        "backupId": device.backup_id,
        "cursor": 2,
        "createdAt": "2030-01-01T00:00:00Z",
        "updatedAt": "2030-01-01T00:01:00Z",
        "deviceName": "Old phone",
        "recordCounts": {"entries": 2, "notes": 0, "photos": 0, "folders": 0},
        "pendingChangeCount": 7,
        "isWriter": False,
        "replacedBackups": [],
    }


def test_empty_batch_updates_the_pending_change_count(device):
    device.upload_items(build_item(), pending_change_count=7)

    device.upload_items(pending_change_count=0)

    assert device.get_snapshot().json["pendingChangeCount"] == 0


def test_page_ends_at_500_records(device):
    items = [build_item(index) for index in range(501)]
    device.upload_items(*items[:500])
    device.upload_items(items[500])

    assert device.get_page(since=0).json == {"items": items[:500], "cursor": 500, "hasMore": True}
    assert device.get_page(since=500).json == {
        "items": items[500:],
        "cursor": 501,
        "hasMore": False,
    }


def test_page_at_the_latest_cursor_is_empty(device):
    device.upload_items(build_item())

    assert device.get_page(since=1).json == {"items": [], "cursor": 1, "hasMore": False}


def test_page_ends_before_eight_mebibytes(device):
    for index in range(3):
        device.put_item(build_sized_item(index, 3 * MEBIBYTE))

    page = device.get_page().json

    assert (len(page["items"]), page["cursor"], page["hasMore"]) == (2, 2, True)


def test_paging_during_concurrent_uploads_skips_nothing(device):
    device.upload_items()

    def upload_and_edit(start_index):
        indexes = range(start_index, start_index + 20)
        for revision in (1, 2):
            device.upload_items(*(build_item(index, revision=revision) for index in indexes))

    items_by_id = {}
    page = {"cursor": 0}
    with ThreadPoolExecutor(6) as executor:
        uploads = [executor.submit(upload_and_edit, index) for index in range(0, 800, 20)]
        is_uploading = True
        while is_uploading or page["hasMore"]:
            is_uploading = not all(upload.done() for upload in uploads)
            page = device.get_page(since=page["cursor"]).json
            items_by_id |= {item["id"]: item for item in page["items"]}

    expected_items = [build_item(index, revision=2) for index in range(800)]
    assert items_by_id == {item["id"]: item for item in expected_items}


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_record_is_limited_to_four_mebibytes(device, excess_bytes, expected_status):
    response = device.put_item(build_sized_item(1, 4 * MEBIBYTE + excess_bytes))

    assert response.status_code == expected_status


def test_oversized_record_does_not_block_its_batch(device):
    oversized_item = build_sized_item(1, 4 * MEBIBYTE + 1)

    result = device.upload_items(oversized_item, build_item(2)).json

    assert result["rejectedItems"] == [{"id": oversized_item["id"], "code": "record_too_large"}]
    assert device.list_items() == [build_item(2)]


def test_batch_is_limited_to_eight_mebibytes(device):
    response = device.upload_items(*(build_sized_item(index, 3 * MEBIBYTE) for index in range(3)))

    assert get_error(response) == (413, "payload_too_large")


def test_batch_is_limited_to_500_records(device):
    response = device.upload_items(*(build_item(index) for index in range(501)))

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"id": "1"}, "items.1.id"),
        ({"id": build_item(1)["id"]}, "duplicate id"),
        ({"type": "recipe"}, "items.1.type"),
        ({"revision": "2"}, "items.1.revision"),
        ({"revision": 2**63}, "items.1.revision"),
        ({"schemaVersion": -1}, "items.1.schemaVersion"),
        ({"data": []}, "items.1.data"),
        ({"data": {"remoteKey": 1}}, "data.remoteKey"),
        ({"data": {"width": float("nan")}}, "data"),
    ],
)
def test_invalid_item_is_named_and_its_batch_is_not_stored(device, count_rows, overrides, field):
    response = device.upload_items(build_item(1), build_item(2, **overrides))

    assert get_error(response) == (422, "invalid_request")
    assert field in response.json["message"]
    assert count_rows("backup_records") == 0
