"""The application factory."""

import os
from collections.abc import Mapping

from apiflask import APIFlask
from flask import Response
from werkzeug.middleware.proxy_fix import ProxyFix

from koyomi import health
from koyomi.accounts import routes as account_routes
from koyomi.auth import routes as auth_routes
from koyomi.backup import routes as backup_routes
from koyomi.backup.limits import MAX_BATCH_BYTES
from koyomi.backup.photo_storage import create_photo_directory
from koyomi.cleanup import run_cleanup_jobs
from koyomi.database import init_database
from koyomi.error_handlers import register_error_handlers
from koyomi.holidays import routes as holiday_routes
from koyomi.holidays.commands import holiday_commands
from koyomi.json_provider import StrictJSONProvider
from koyomi.live_updates import init_live_updates
from koyomi.openapi import configure_openapi
from koyomi.settings import load_settings
from koyomi.subscriptions import routes as subscription_routes
from koyomi.subscriptions.commands import subscription_commands
from koyomi.subscriptions.receipts import ReceiptVerifier, RejectingReceiptVerifier


def create_app(
    environment: Mapping[str, str] = os.environ,
    receipt_verifier: ReceiptVerifier | None = None,
    socket_origins: list[str] | None = None,
) -> APIFlask:
    """Build the app from the variables in `environment`.

    Without `receipt_verifier`, every receipt is rejected. Without `socket_origins`, Socket.IO
    accepts only the server's own origin.
    """
    settings = load_settings(environment)
    app = APIFlask(
        "koyomi",
        title="Koyomi Diary API",
        version="1.0.0",
        spec_path=None,
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.json = StrictJSONProvider(app)
    app.config["MAX_CONTENT_LENGTH"] = MAX_BATCH_BYTES
    app.extensions["settings"] = settings
    app.extensions["receipt_verifier"] = receipt_verifier or RejectingReceiptVerifier()

    init_database(app, settings)
    create_photo_directory(settings)
    init_live_updates(app, settings, socket_origins)
    configure_openapi(app)
    register_error_handlers(app)
    app.after_request(_add_security_headers)

    app.register_blueprint(health.blueprint)
    app.register_blueprint(holiday_routes.blueprint)
    app.register_blueprint(auth_routes.blueprint)
    app.register_blueprint(account_routes.blueprint)
    app.register_blueprint(subscription_routes.blueprint)
    app.register_blueprint(backup_routes.blueprint)

    app.cli.add_command(holiday_commands)
    app.cli.add_command(subscription_commands)
    app.cli.add_command(run_cleanup_jobs)

    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app,
        x_for=settings.trusted_proxy_count,
        x_proto=min(settings.trusted_proxy_count, 1),
    )
    return app


def _add_security_headers(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
