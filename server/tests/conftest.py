"""Fixtures on a temporary PostgreSQL database, real Redis and a real SMTP server."""

import os
import socket
import subprocess
import sys
from datetime import UTC, datetime

import pytest
import time_machine
from flask import request_finished
from sqlalchemy import func, select

from dev import databases
from dev.environment import DEFAULTS, SERVER_DIRECTORY, get_dev_environment
from dev.receipts import FakeReceiptVerifier
from koyomi import create_app
from koyomi.database import db
from tests.support.device import Device
from tests.support.mail import run_smtp_server
from tests.support.openapi import assert_response_is_documented

FAKE_VERIFIER = FakeReceiptVerifier()


@pytest.fixture(scope="session")
def database_url():
    url = databases.generate_temporary_url()
    databases.create_database(url)
    databases.migrate_database(url)
    yield url
    databases.drop_database(url)


@pytest.fixture
def clock():
    with time_machine.travel(datetime(2030, 1, 1, tzinfo=UTC), tick=False) as frozen_clock:
        yield frozen_clock


@pytest.fixture
def mailbox():
    with run_smtp_server() as mailbox:
        yield mailbox


@pytest.fixture
def closed_port():
    """A loopback port that is reserved for the test and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def photo_directory(tmp_path):
    return tmp_path / "photos"


@pytest.fixture
def list_files(photo_directory):
    return lambda: [path for path in photo_directory.rglob("*") if path.is_file()]


@pytest.fixture
def environment(database_url, photo_directory, mailbox):
    return DEFAULTS | {
        "DATABASE_URL": database_url,
        "REDIS_URL": get_dev_environment()["REDIS_URL"],
        "PHOTO_DIRECTORY": str(photo_directory),
        "SMTP_PORT": str(mailbox.port),
    }


@pytest.fixture
def build_app(environment):
    """Build apps that share one database. Each response must be documented in openapi.json."""
    apps = []

    def build_app(receipt_verifier=FAKE_VERIFIER, **overrides):
        app = create_app(environment | overrides, receipt_verifier)
        app.testing = True
        request_finished.connect(assert_response_is_documented, app)
        apps.append(app)
        return app

    yield build_app
    for app in apps:
        with app.app_context():
            for table in db.metadata.sorted_tables:
                db.session.execute(table.delete())
            db.session.commit()
            db.engine.dispose()


@pytest.fixture
def app(request, build_app):
    marker = request.node.get_closest_marker("app_options")
    return build_app(**(marker.kwargs if marker else {}))


@pytest.fixture
def client(app):
    return app.test_client(use_cookies=False)


@pytest.fixture
def run_command(app):
    return lambda command: app.test_cli_runner().invoke(args=command, catch_exceptions=False)


@pytest.fixture
def count_rows(app):
    def count_rows(table_name):
        with app.app_context():
            return db.session.scalar(
                select(func.count()).select_from(db.metadata.tables[table_name])
            )

    return count_rows


@pytest.fixture
def sign_in(app, client, mailbox):
    def sign_in(email="hana@example.com", device_name=None):
        client.post("/auth/request-code", json={"email": email})
        body = {"email": email, "code": mailbox.read_code(), "deviceName": device_name}
        return Device(app, client.post("/auth/verify", json=body).json["token"])

    return sign_in


@pytest.fixture
def device(sign_in, run_command):
    """A device of hana@example.com, whose subscription has 30 days left."""
    device = sign_in(device_name="Old phone")
    run_command("subscriptions grant hana@example.com --days 30")
    return device


@pytest.fixture
def gunicorn_port(environment):
    """Serve the production app from another process, on the same database as `app`."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        descriptor = listener.fileno()
        with subprocess.Popen(
            [sys.executable, "-m", "gunicorn", f"--bind=fd://{descriptor}", "koyomi:create_app()"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment | {"GUNICORN_CMD_ARGS": "--graceful-timeout=0"},
            pass_fds=[descriptor],
        ) as process:
            yield listener.getsockname()[1]
            process.terminate()
