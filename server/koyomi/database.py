"""The SQLAlchemy session and the base class of the models."""

from datetime import datetime
from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import BigInteger, DateTime, MetaData, Text, func, make_url, select
from sqlalchemy.orm import DeclarativeBase, registry

from koyomi.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
}


class Model(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={datetime: DateTime(timezone=True), int: BigInteger, str: Text},
    )


db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


def init_database(app: Flask, settings: Settings) -> None:
    url = make_url(settings.database_url).set(drivername="postgresql+psycopg")
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": 10,
        "max_overflow": 0,
        # Replaces the connections that a PostgreSQL restart closed.
        "pool_pre_ping": True,
        # Parameters hold diary content, and exception messages reach the log.
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": 5,
            "client_encoding": "utf8",
            "options": "-c timezone=UTC",
        },
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def acquire_advisory_lock(key: str) -> None:
    """Block other holders of `key`, in any process, until the transaction ends."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
