"""`python -m dev`: the commands that the Node scripts call."""

import json

import click
import psycopg
import redis
from babel import Locale
from sqlalchemy import make_url

from dev import databases
from dev.app import create_app
from dev.environment import SERVER_DIRECTORY, get_dev_environment
from koyomi.holidays.service import COUNTRY_CODES

commands = click.Group()


@commands.command("check-services")
def check_services() -> None:
    """Exit with a one-line message if PostgreSQL or Redis is unreachable."""
    environment = get_dev_environment()
    try:
        databases.connect_to_server(environment["DATABASE_URL"]).close()
    except psycopg.OperationalError as error:
        raise SystemExit(_describe_outage("PostgreSQL", "DATABASE_URL", error)) from None
    try:
        redis.Redis.from_url(environment["REDIS_URL"], socket_connect_timeout=5).ping()
    except redis.RedisError as error:
        raise SystemExit(_describe_outage("Redis", "REDIS_URL", error)) from None


@commands.command("prepare-database")
def prepare_database() -> None:
    """Create the development database if it is missing, and migrate it."""
    url = get_dev_environment()["DATABASE_URL"]
    databases.create_database(url)
    databases.migrate_database(url)


@commands.command("create-temporary-database")
def create_temporary_database() -> None:
    """Create and migrate a database with a unique name, and print its address."""
    url = databases.generate_temporary_url()
    databases.create_database(url)
    databases.migrate_database(url)
    click.echo(url)


@commands.command("drop-database")
@click.argument("url")
def drop_database(url: str) -> None:
    """Drop the database at URL."""
    databases.drop_database(url)


@commands.command("write-openapi")
def write_openapi() -> None:
    """Regenerate openapi.json from the route schemas."""
    content = json.dumps(create_app().spec, indent=2)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{content}\n")


@commands.command("list-countries")
def list_countries() -> None:
    """Print the countries of GET /holidays as JSON, with their Japanese and English names."""
    japanese_names, english_names = Locale("ja").territories, Locale("en").territories
    countries = [
        {"code": code, "ja": japanese_names[code], "en": english_names[code]}
        for code in sorted(COUNTRY_CODES)
    ]
    click.echo(json.dumps(countries))


def _describe_outage(service: str, variable: str, error: Exception) -> str:
    # The string form of a URL object masks its password.
    url = make_url(get_dev_environment()[variable])
    reason = str(error).splitlines()[0]
    return f"{service} is not reachable at {url}. Start it or set {variable}. ({reason})"


commands()
