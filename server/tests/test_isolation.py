"""No route lets one user read, overwrite or detect another's records or photos."""

from uuid import UUID

import pytest

from tests.support.device import JPEG, build_item, build_photo_item, get_error

UNKNOWN_BACKUP_ID = str(UUID(int=0))
UNKNOWN_PHOTO = b"a photo that nobody uploaded"


@pytest.fixture
def owner(device):
    device.upload_photo()
    device.upload_items(build_photo_item(5))
    return device


@pytest.fixture
def other_user(owner, sign_in, run_command):
    device = sign_in("taro@example.com")
    run_command("subscriptions grant taro@example.com --days 30")
    return device


def test_snapshot_and_pages_omit_another_users_backup(other_user):
    assert get_error(other_user.get_snapshot()) == (404, "backup_not_found")
    assert get_error(other_user.get_page()) == (404, "backup_not_found")


def test_snapshot_omits_another_users_replaced_backups(owner, other_user):
    owner.replace_backup()
    other_user.upload_items()

    assert other_user.get_snapshot().json["replacedBackups"] == []


def test_paging_another_users_backup_looks_like_an_unknown_id(owner, other_user):
    response = other_user.get_page(backupId=owner.backup_id)

    assert response.status_code == 404
    assert response.json == other_user.get_page(backupId=UNKNOWN_BACKUP_ID).json


def test_claiming_another_users_backup_looks_like_an_unknown_id(owner, other_user):
    response = other_user.continue_backup(owner.backup_id, owner.cursor)

    assert response.status_code == 404
    assert response.json == other_user.continue_backup(UNKNOWN_BACKUP_ID, owner.cursor).json


def test_uploading_to_another_users_backup_looks_like_an_unknown_id(owner, other_user):
    responses = []
    for backup_id in (owner.backup_id, UNKNOWN_BACKUP_ID):
        other_user.backup_id, other_user.cursor = backup_id, 0
        responses += [
            other_user.put_item(build_item()),
            other_user.upload_items(build_item()),
            other_user.upload_photo(),
        ]

    assert set(map(get_error, responses)) == {(409, "backup_diverged")}


def test_another_users_photo_looks_like_an_unknown_key(other_user):
    response = other_user.get_photo(JPEG)

    assert response.status_code == 404
    assert response.json == other_user.get_photo(UNKNOWN_PHOTO).json


def test_record_cannot_name_another_users_photo(other_user):
    assert get_error(other_user.put_item(build_photo_item())) == (422, "photo_missing")


@pytest.mark.parametrize("revision", [4, 5, 6])
def test_same_record_id_is_independent_between_users(owner, other_user, revision):
    item = build_item(5, revision=revision)

    other_user.put_item(item)

    assert other_user.list_items() == [item]
    assert owner.list_items() == [build_photo_item(5)]


def test_claim_does_not_revoke_another_users_session(owner, other_user):
    other_user.replace_backup()

    assert owner.upload_items(build_item()).status_code == 200


@pytest.mark.parametrize("path", ["/backup", "/account"])
def test_deletion_keeps_another_users_identical_data(owner, other_user, run_command, path):
    other_user.upload_photo()
    other_user.upload_items(build_photo_item(5))

    other_user.send_request("DELETE", path)
    run_command("cleanup")

    assert owner.list_items() == [build_photo_item(5)]
    assert owner.get_photo().data == JPEG
