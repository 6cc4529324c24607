"""Seeded property tests: no input produces a 5xx or an error of another shape."""

import json
from itertools import count
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st

from koyomi.holidays.service import COUNTRY_CODES
from tests.support.device import build_item, get_error

seeded = settings(
    derandomize=True, database=None, deadline=None, suppress_health_check=list(HealthCheck)
)

VALID_BODIES = {
    "POST /auth/request-code": {"email": "taro@example.com", "language": "en"},
    "POST /auth/verify": {"email": "taro@example.com", "code": "123456", "deviceName": "Phone"},
    "POST /subscription/receipts": {"store": "fake", "receipt": "{}"},
    "POST /backup/items": {"items": [build_item()], "pendingChangeCount": 0},
    "PUT /backup/items/settings": build_item(),
    "POST /backup/claim": {"mode": "continue", "backupId": build_item()["id"], "cursor": 0},
}
parametrize_routes = pytest.mark.parametrize("route", VALID_BODIES)

texts = st.lists(st.characters() | st.sampled_from("\x00\ud800\udfff\r\n\"'\\%")).map("".join)
header_values = st.text(st.characters(min_codepoint=32, max_codepoint=255))
finite_scalars = st.one_of(
    st.none(), st.booleans(), st.integers(), st.floats(allow_nan=False, allow_infinity=False), texts
)


def build_json_strategy(scalars):
    return st.recursive(
        scalars, lambda values: st.lists(values) | st.dictionaries(texts, values), max_leaves=6
    )


json_values = build_json_strategy(finite_scalars | st.floats())


def send_body(device, route, body):
    return device.send_request(*route.split(), data=body, content_type="application/json")


def assert_handled(response):
    assert response.status_code < 500
    if response.status_code >= 400:
        assert set(response.json) == {"code", "message"}


@parametrize_routes
@settings(seeded, max_examples=50)
@given(body=st.binary() | json_values.map(json.dumps))
@example(body="9" * 5000)
@example(body="{}".encode("utf-16"))
def test_arbitrary_body(device, route, body):
    assert_handled(send_body(device, route, body))


@parametrize_routes
@seeded
@given(data=st.data(), value=texts | json_values)
def test_arbitrary_value_in_one_field(device, route, data, value):
    field = data.draw(st.sampled_from(list(VALID_BODIES[route])))

    assert_handled(send_body(device, route, json.dumps(VALID_BODIES[route] | {field: value})))


@seeded
@given(field=st.sampled_from(list(build_item())), value=json_values)
def test_arbitrary_value_in_a_batch_item(device, field, value):
    assert_handled(device.upload_items(build_item(**{field: value})))


@pytest.fixture
def revisions():
    return count(1)


@seeded
@given(field=st.sampled_from(["remoteKey", "deletedAt"]), value=texts | json_values)
def test_arbitrary_value_in_a_data_field_that_the_server_reads(device, revisions, field, value):
    assert_handled(device.upload_items(build_item(revision=next(revisions), data={field: value})))


@seeded
@given(value=build_json_strategy(finite_scalars))
def test_any_json_data_reads_back_unchanged(device, revisions, value):
    item = build_item(revision=next(revisions), data={"value": value})

    device.upload_items(item)

    assert json.dumps(device.list_items()) == json.dumps([item])


@settings(seeded, max_examples=50)
@given(device_name=texts)
def test_arbitrary_device_name_with_a_valid_code(client, mailbox, clock, device_name):
    clock.shift(3600)
    client.post("/auth/request-code", json={"email": "taro@example.com"})
    body = {"email": "taro@example.com", "code": mailbox.read_code(), "deviceName": device_name}

    assert_handled(client.post("/auth/verify", json=body))


@seeded
@given(email=st.from_regex(r"[!-~]{1,4}@[a0-]{1,2}\.example", fullmatch=True))
@example(email=".@a.example")
def test_arbitrary_email_address(client, clock, email):
    clock.shift(3600)

    assert_handled(client.post("/auth/request-code", json={"email": email}))


@seeded
@given(
    name=st.sampled_from(["Authorization", "X-Backup-Id", "X-Backup-Cursor", "Content-Type"]),
    value=header_values | header_values.map("Bearer {}".format) | st.integers().map(str),
)
def test_arbitrary_header(device, name, value):
    body = json.dumps(build_item())

    assert_handled(device.send_request("PUT", "/backup/items/settings", {name: value}, data=body))


@seeded
@given(
    method=st.sampled_from(["GET", "PUT", "DELETE"]),
    prefix=st.sampled_from(["/backup/items", "/backup/photos", "/static"]),
    segment=st.binary(),
)
def test_arbitrary_path(device, method, prefix, segment):
    path = f"{prefix}/{quote(segment, safe='')}"

    assert_handled(device.send_request(method, path, json=build_item()))


@seeded
@given(
    path=st.sampled_from(["/holidays", "/backup/items"]),
    name=st.sampled_from(["country", "year", "language", "since", "backupId"]),
    value=st.binary() | st.text() | st.integers(),
)
def test_arbitrary_query(device, path, name, value):
    device.upload_items()
    query = {"country": "JP", "year": 2026, name: value}

    assert_handled(device.send_request("GET", path, query_string=query))


@pytest.mark.filterwarnings("ignore:Requested Holidays are available only")
@seeded
@given(country=st.sampled_from(sorted(COUNTRY_CODES)), year=st.integers(1800, 2200))
def test_any_country_and_year_has_a_holiday_list(client, country, year):
    assert client.get(f"/holidays?country={country}&year={year}").status_code == 200


@parametrize_routes
@pytest.mark.parametrize("prefix", ["[", '{"a":'])
def test_deeply_nested_body(device, route, prefix):
    assert get_error(send_body(device, route, prefix * 200_000)) == (400, "malformed_request")


@seeded
@given(depth=st.integers(1, 1200) | st.integers(1, 100_000))
def test_nested_data_is_refused_or_reads_back(device, revisions, depth):
    nested_json = "[" * depth + "]" * depth
    item = build_item(revision=next(revisions), data={"value": None})
    body = json.dumps(item).replace("null", nested_json)

    response = send_body(device, "PUT /backup/items/settings", body)

    assert_handled(response)
    assert response.status_code != 200 or nested_json in device.get_page().text


@parametrize_routes
@settings(seeded, max_examples=3)
@given(excess_bytes=st.integers(1, 1_000_000))
def test_oversized_body(device, route, excess_bytes):
    body = json.dumps(VALID_BODIES[route]).ljust(8 * 1024**2 + excess_bytes)

    assert get_error(send_body(device, route, body)) == (413, "payload_too_large")
