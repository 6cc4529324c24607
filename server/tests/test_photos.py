import errno
import io
import resource
import socket
import tracemalloc
from contextlib import closing, contextmanager
from http.client import HTTPConnection
from unittest.mock import Mock

import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.device import JPEG, build_item, build_photo_item, compute_key, get_error

MEBIBYTE = 1024**2


@contextmanager
def limit_file_size(byte_count):
    """Make the kernel fail writes past `byte_count`, as it does on a full disk."""
    limits = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (byte_count, limits[1]))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, limits)


def build_path(content):
    return f"/backup/photos/{compute_key(content)}"


def test_photo_reads_back_unchanged(device):
    device.upload_photo()

    response = device.get_photo()

    assert (response.data, response.content_type) == (JPEG, "image/jpeg")


def test_photo_is_not_cacheable(device):
    device.upload_photo()

    assert device.get_photo().headers["Cache-Control"] == "no-store"


def test_parallel_uploads_of_one_photo_store_one_file(device, list_files):
    responses = run_in_parallel(device.upload_photo, [JPEG] * 8)

    assert {response.status_code for response in responses} == {204}
    assert [path.read_bytes() for path in list_files()] == [JPEG]


def test_hash_mismatch_does_not_overwrite_the_file(device, list_files):
    device.upload_photo()

    response = device.send_request("PUT", build_path(JPEG), data=b"other")

    assert get_error(response) == (422, "photo_hash_mismatch")
    assert [path.read_bytes() for path in list_files()] == [JPEG]


@pytest.mark.parametrize("remote_key", ["..", "a" * 63, "A" * 64, "a" * 64 + "%0A"])
def test_remote_key_must_be_a_sha256(device, remote_key):
    response = device.send_request("PUT", f"/backup/photos/{remote_key}", data=JPEG)

    assert get_error(response) == (422, "invalid_request")
    assert "remoteKey" in response.json["message"]


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 204), (1, 413), (2, 413)])
def test_photo_is_limited_to_ten_mebibytes(device, excess_bytes, expected_status):
    assert device.upload_photo(bytes(10 * MEBIBYTE + excess_bytes)).status_code == expected_status


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 204), (1, 413)])
def test_chunked_upload_has_the_same_limit(device, gunicorn_port, excess_bytes, expected_status):
    content = bytes(10 * MEBIBYTE + excess_bytes)
    headers = {"Authorization": f"Bearer {device.token}"}

    with closing(HTTPConnection("127.0.0.1", gunicorn_port, timeout=120)) as connection:
        connection.request("PUT", build_path(content), iter([content]), headers)

        assert connection.getresponse().status == expected_status


def test_cut_off_upload_leaves_no_file_and_is_not_acknowledged(device, gunicorn_port, list_files):
    content = bytes(MEBIBYTE)
    headers = {"Authorization": f"Bearer {device.token}", "Content-Length": len(content)}

    with closing(HTTPConnection("127.0.0.1", gunicorn_port, timeout=120)) as connection:
        connection.request("PUT", build_path(content), content[: MEBIBYTE // 2], headers)
        connection.sock.shutdown(socket.SHUT_WR)

        assert 400 <= connection.getresponse().status < 500
    assert list_files() == []
    assert device.get_photo(content).status_code == 404


def test_failed_write_leaves_no_file_and_is_not_acknowledged(device, list_files, count_rows):
    with limit_file_size(MEBIBYTE):
        response = device.upload_photo(bytes(2 * MEBIBYTE))

    assert get_error(response) == (503, "storage_unavailable")
    assert (list_files(), count_rows("photo_files")) == ([], 0)


def test_full_disk_at_fsync_is_not_acknowledged(device, list_files, count_rows, monkeypatch):
    monkeypatch.setattr("os.fsync", Mock(side_effect=OSError(errno.ENOSPC, "No space left")))

    assert get_error(device.upload_photo()) == (503, "storage_unavailable")
    assert (list_files(), count_rows("photo_files")) == ([], 0)


def test_upload_memory_does_not_grow_with_the_file(device):
    content = bytes(10 * MEBIBYTE)
    stream = io.BytesIO(content)
    device.upload_photo()

    tracemalloc.start()
    response = device.send_request("PUT", build_path(content), input_stream=stream)
    _, peak_byte_count = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert response.status_code == 204
    assert peak_byte_count < MEBIBYTE


def test_record_that_names_a_missing_file_does_not_block_its_batch(device):
    result = device.upload_items(build_photo_item(1), build_item(2)).json

    assert result["rejectedItems"] == [{"id": build_photo_item(1)["id"], "code": "photo_missing"}]
    assert device.list_items() == [build_item(2)]


def test_rejected_record_is_accepted_after_its_file(device):
    device.upload_items(build_photo_item())
    device.upload_photo()

    device.upload_items(build_photo_item())

    assert device.list_items() == [build_photo_item()]


def test_file_lost_from_disk_is_reported_missing(device, list_files):
    device.upload_photo()

    list_files()[0].unlink()

    assert get_error(device.put_item(build_photo_item())) == (422, "photo_missing")
    assert get_error(device.get_photo()) == (404, "photo_not_found")
