"""Sockets connect to a gunicorn process and this process publishes, so events cross Redis.

The tests read Socket.IO frames directly, because client libraries can reorder events.
"""

import json
import time
from contextlib import ExitStack, closing

import pytest
from redis import Redis
from websocket import create_connection

from dev.databases import generate_temporary_url
from koyomi import create_app
from tests.support.device import build_item

PING, PONG, CONNECT, EVENT, CONNECT_ERROR = "2", "3", "40", "42", "44"


def receive_packet(connection):
    frame = connection.recv()
    if frame == PING:
        connection.send(PONG)
        frame = connection.recv()
    return frame[:2], json.loads(frame[2:])


@pytest.fixture
def open_socket(gunicorn_port):
    def open_socket(auth):
        url = f"ws://127.0.0.1:{gunicorn_port}/socket.io/?EIO=4&transport=websocket"
        connection = stack.enter_context(closing(create_connection(url, timeout=120)))
        connection.recv()
        connection.send(CONNECT + json.dumps(auth))
        return connection

    with ExitStack() as stack:
        yield open_socket


@pytest.fixture
def connect_device(open_socket):
    def connect_device(device):
        connection = open_socket({"token": device.token})
        assert receive_packet(connection)[0] == CONNECT
        wait_until_subscribed(device.app)
        return connection

    return connect_device


def wait_until_subscribed(app):
    settings = app.extensions["settings"]
    with Redis.from_url(settings.redis_url) as redis:
        for _ in range(1200):
            if redis.pubsub_channels(f"{settings.redis_prefix}*"):
                return
            time.sleep(0.1)
    raise TimeoutError("gunicorn did not subscribe to the events channel")


def collect_events(app, connection):
    """Return the events published so far, by reading up to a sentinel published after them."""
    app.extensions["socketio"].emit("sentinel")
    packets = iter(lambda: receive_packet(connection), (EVENT, ["sentinel"]))
    return [payload for _, payload in packets]


def test_each_backup_change_notifies_the_users_devices(app, device, sign_in, connect_device):
    connection = connect_device(sign_in())

    device.upload_items(build_item(1))
    device.put_item(build_item(2))
    device.send_request("DELETE", "/backup")

    assert collect_events(app, connection) == [["backup_updated"]] * 3


def test_each_subscription_change_notifies_the_user(app, sign_in, connect_device, run_command):
    connection = connect_device(sign_in())

    run_command("subscriptions grant hana@example.com --days 1")
    run_command("subscriptions revoke hana@example.com")

    assert collect_events(app, connection) == [["subscription_updated"]] * 2


def test_another_user_gets_no_event(app, device, sign_in, connect_device):
    connection = connect_device(sign_in("taro@example.com"))

    device.upload_items(build_item())

    assert collect_events(app, connection) == []


def test_replaced_session_gets_no_event(app, device, sign_in, connect_device):
    connection = connect_device(sign_in())

    device.replace_backup()
    device.upload_items(build_item())

    assert collect_events(app, connection) == []


def test_logged_out_session_gets_no_event(app, device, connect_device, run_command):
    connection = connect_device(device)
    device.send_request("POST", "/auth/logout")

    run_command("subscriptions revoke hana@example.com")

    assert collect_events(app, connection) == []


def test_deployments_on_one_redis_are_isolated(app, device, connect_device, environment):
    connection = connect_device(device)
    other_app = create_app(environment | {"DATABASE_URL": generate_temporary_url()})

    other_app.extensions["socketio"].emit("backup_updated")

    assert collect_events(app, connection) == []


def test_connection_needs_a_live_token(device, open_socket):
    device.send_request("POST", "/auth/logout")
    payloads = [{}, {"token": 1}, {"token": "\ud800"}, {"token": device.token}]

    packets = [receive_packet(open_socket(auth)) for auth in payloads]

    assert packets == [(CONNECT_ERROR, {"message": "invalid_token"})] * len(payloads)
