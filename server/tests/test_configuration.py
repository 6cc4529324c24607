import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from koyomi import create_app
from koyomi.database import db
from koyomi.settings import load_settings
from tests.support.openapi import DOCUMENT


@pytest.mark.parametrize(
    "name",
    ["DATABASE_URL", "REDIS_URL", "SECRET_KEY", "PHOTO_DIRECTORY", "SMTP_HOST", "MAIL_SENDER"],
)
def test_startup_names_a_missing_variable(environment, name):
    del environment[name]

    with pytest.raises(SystemExit, match=name):
        create_app(environment)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SMTP_SECURITY", "ssl"),
        ("SMTP_PORT", "mail"),
        ("PHOTO_DIRECTORY", "/dev/null/photos"),
        ("MAIL_SENDER", "Koyomi"),
        ("TRUSTED_PROXY_COUNT", "-1"),
        ("DATABASE_URL", "sqlite:///koyomi.db"),
    ],
)
def test_startup_names_an_invalid_variable(environment, name, value):
    with pytest.raises(SystemExit, match=name):
        create_app(environment | {name: value})


def test_smtp_security_defaults_to_starttls(environment):
    del environment["SMTP_SECURITY"]

    assert load_settings(environment).smtp_security == "starttls"


def test_production_app_sends_no_cors_headers(client):
    response = client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_openapi_file_is_current(app):
    assert app.spec == DOCUMENT, "Run `.venv/bin/python -m dev write-openapi`."


def test_migrations_build_the_schema_of_the_models(app):
    with app.app_context():
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, db.metadata) == []


def test_migrations_are_reversible(app):
    with app.app_context():
        flask_migrate.downgrade(revision="base")
        table_names = inspect(db.engine).get_table_names()
        flask_migrate.upgrade()

    assert table_names == ["alembic_version"]
