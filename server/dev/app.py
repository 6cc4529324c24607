"""The development app: `flask --app dev.app`."""

from apiflask import APIFlask
from flask_cors import CORS

import koyomi
from dev.environment import get_dev_environment
from dev.receipts import FakeReceiptVerifier


def create_app() -> APIFlask:
    app = koyomi.create_app(get_dev_environment(), FakeReceiptVerifier(), socket_origins=["*"])
    # The browser preview is served from another port.
    CORS(app, expose_headers=["Retry-After"], max_age=600)
    return app
