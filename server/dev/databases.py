"""Creates, migrates and drops databases on the development PostgreSQL server."""

from urllib.parse import urlsplit
from uuid import uuid4

import flask_migrate
import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dev.environment import get_dev_environment
from koyomi import create_app
from koyomi.database import db


def generate_temporary_url() -> str:
    """Return an unused database address on the server that DATABASE_URL names."""
    return _replace_database(get_dev_environment()["DATABASE_URL"], f"koyomi_tmp_{uuid4().hex}")


def create_database(url: str) -> None:
    """Create the database of `url` unless it exists."""
    name = _get_database_name(url)
    with connect_to_server(url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def migrate_database(url: str) -> None:
    with create_app(get_dev_environment() | {"DATABASE_URL": url}).app_context():
        flask_migrate.upgrade()
        db.engine.dispose()


def drop_database(url: str) -> None:
    with connect_to_server(url) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(_get_database_name(url))))


def connect_to_server(url: str) -> psycopg.Connection:
    """Connect to the maintenance database of the server that `url` names."""
    return psycopg.connect(_replace_database(url, "postgres"), autocommit=True, connect_timeout=10)


def _get_database_name(url: str) -> str:
    return urlsplit(url).path.removeprefix("/")


def _replace_database(url: str, name: str) -> str:
    new_url = make_url(url).set(drivername="postgresql", database=name)
    return new_url.render_as_string(hide_password=False)
