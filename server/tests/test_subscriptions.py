import json
from datetime import timedelta

import pytest

from tests.support.device import build_item, get_error

pytestmark = pytest.mark.usefixtures("clock")

# The clock fixture starts at 2030-01-01T00:00:00Z.
PURCHASE = {
    "transactionId": "purchase-1",
    "expiresAt": "2030-01-11T00:00:00Z",
    "graceEndsAt": "2030-01-16T00:00:00Z",
}


class UnreachableVerifier:
    def verify_receipt(self, store, receipt):
        raise TimeoutError


def submit_receipt(device, store="fake", **overrides):
    body = {"store": store, "receipt": json.dumps(PURCHASE | overrides)}
    return device.send_request("POST", "/subscription/receipts", json=body)


def get_subscription(device):
    return device.get_account().json["subscription"]


def test_new_account_has_no_subscription(sign_in):
    assert get_subscription(sign_in()) == {
        "status": "none",
        "expiresAt": None,
        "graceEndsAt": None,
        "restoreEndsAt": None,
    }


def test_free_account_cannot_upload(sign_in):
    assert get_error(sign_in().upload_items(build_item())) == (402, "subscription_required")


def test_free_account_has_no_backup(sign_in):
    assert get_error(sign_in().get_snapshot()) == (404, "backup_not_found")


def test_receipt_sets_the_subscription_dates(sign_in):
    assert submit_receipt(sign_in()).json == {
        "status": "active",
        "expiresAt": "2030-01-11T00:00:00Z",
        "graceEndsAt": "2030-01-16T00:00:00Z",
        "restoreEndsAt": "2030-02-15T00:00:00Z",
    }


@pytest.mark.app_options(receipt_verifier=None)
def test_default_verifier_rejects_the_fakes_receipt(sign_in):
    assert get_error(submit_receipt(sign_in())) == (422, "invalid_receipt")


@pytest.mark.app_options(receipt_verifier=UnreachableVerifier())
def test_unreachable_store_is_503(sign_in):
    assert get_error(submit_receipt(sign_in())) == (503, "store_unavailable")


def test_invalid_receipt_changes_nothing(sign_in):
    device = sign_in()

    submit_receipt(device, store="apple")

    assert get_subscription(device)["status"] == "none"


@pytest.mark.parametrize(
    ("time", "expected_status"),
    [
        ("2030-01-10T23:59:59Z", "active"),
        ("2030-01-11T00:00:00Z", "grace"),
        ("2030-01-15T23:59:59Z", "grace"),
        ("2030-01-16T00:00:00Z", "expired"),
    ],
)
def test_status_follows_the_two_dates(sign_in, clock, time, expected_status):
    device = sign_in()
    submit_receipt(device)

    clock.move_to(time)

    assert get_subscription(device)["status"] == expected_status


@pytest.mark.parametrize(
    ("time", "expected_statuses"),
    [("2030-01-15T23:59:59Z", {200, 204}), ("2030-01-16T00:00:00Z", {402})],
)
def test_uploads_stop_when_grace_ends(sign_in, clock, time, expected_statuses):
    device = sign_in()
    submit_receipt(device)
    clock.move_to(time)

    responses = [
        device.upload_items(build_item(1)),
        device.put_item(build_item(2)),
        device.upload_photo(),
        device.replace_backup(),
    ]

    assert {response.status_code for response in responses} == expected_statuses


@pytest.mark.parametrize(
    ("time", "expected_status"), [("2030-02-14T23:59:59Z", 200), ("2030-02-15T00:00:00Z", 402)]
)
def test_restore_works_for_thirty_days_after_expiry(sign_in, clock, time, expected_status):
    device = sign_in()
    submit_receipt(device)
    device.upload_photo()
    device.upload_items(build_item())
    clock.move_to(time)

    responses = [
        device.get_snapshot(),
        device.get_page(),
        device.get_photo(),
        device.continue_backup(device.backup_id, device.cursor),
    ]

    assert {response.status_code for response in responses} == {expected_status}


def test_subscribing_again_reopens_the_backup(device, clock, run_command):
    device.upload_items(build_item())
    clock.shift(timedelta(days=170))
    run_command("cleanup")

    run_command("subscriptions grant hana@example.com --days 30")

    assert device.list_items() == [build_item()]


@pytest.mark.parametrize("path", ["/backup", "/account"])
def test_deletion_works_after_the_restore_window(device, clock, path):
    device.upload_items(build_item())

    clock.shift(timedelta(days=100))

    assert device.send_request("DELETE", path).status_code == 204


@pytest.mark.parametrize("expires_at", ["2030-02-11T00:00:00Z", "2029-12-31T00:00:00Z"])
def test_store_can_renew_or_refund_its_purchase(sign_in, expires_at):
    device = sign_in()
    submit_receipt(device)

    submit_receipt(device, expiresAt=expires_at, graceEndsAt=None)

    assert get_subscription(device)["expiresAt"] == expires_at


def test_receipt_does_not_shorten_a_grant(device):
    assert submit_receipt(device).json["expiresAt"] == "2030-01-31T00:00:00Z"


def test_purchase_pays_for_the_last_account_that_submitted_it(sign_in):
    devices = [sign_in("hana@example.com"), sign_in("taro@example.com")]

    for device in devices:
        submit_receipt(device)

    assert [get_subscription(device)["status"] for device in devices] == ["expired", "active"]


def test_grant_adds_to_the_paid_period(device, run_command):
    run_command("subscriptions grant Hana@Example.com --days 5")

    assert get_subscription(device)["expiresAt"] == "2030-02-05T00:00:00Z"


def test_revoke_starts_the_restore_window(device, run_command):
    run_command("subscriptions revoke hana@example.com")

    subscription = get_subscription(device)
    assert subscription["status"] == "expired"
    assert subscription["restoreEndsAt"] == "2030-01-31T00:00:00Z"


def test_grant_names_an_unknown_email(run_command):
    result = run_command("subscriptions grant nobody@example.com --days 5")

    assert result.exit_code == 1
    assert "nobody@example.com" in result.output
