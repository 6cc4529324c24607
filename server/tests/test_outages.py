import socket

import pytest
from sqlalchemy import make_url

from dev.databases import connect_to_server
from koyomi import create_app
from tests.support.device import JPEG, build_item, build_photo_item, get_error


def test_health_is_200_when_the_database_answers(client):
    assert client.get("/health").json == {"status": "ok"}


def test_health_is_503_when_the_database_is_down(environment, closed_port):
    app = create_app(environment | {"DATABASE_URL": f"postgresql://127.0.0.1:{closed_port}/koyomi"})

    assert get_error(app.test_client().get("/health")) == (503, "database_unavailable")


def test_recovers_after_postgresql_closes_every_connection(device, database_url):
    with connect_to_server(database_url) as connection:
        terminated_count = connection.execute(
            "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity"
            " WHERE datname = %s AND backend_type = 'client backend'",
            [make_url(database_url).database],
        ).rowcount

    assert terminated_count > 0
    assert device.upload_items(build_item()).status_code == 200


class TestWithRedisDown:
    @pytest.fixture(params=["refusing", "unresponsive"])
    def app(self, request, build_app, closed_port):
        with socket.create_server(("127.0.0.1", 0)) as listener:
            port = closed_port if request.param == "refusing" else listener.getsockname()[1]
            yield build_app(REDIS_URL=f"redis://127.0.0.1:{port}/0")

    def test_sign_in_backup_and_restore_work(self, device, sign_in):
        device.upload_photo()
        device.upload_items(build_photo_item())

        new_device = sign_in()

        assert new_device.list_items() == [build_photo_item()]
        assert new_device.get_photo().data == JPEG
        assert new_device.continue_backup(device.backup_id, device.cursor).status_code == 200

    def test_rate_limits_hold(self, client):
        body = {"email": "hana@example.com"}

        statuses = [client.post("/auth/request-code", json=body).status_code for _ in range(6)]

        assert statuses == [204] * 5 + [429]
