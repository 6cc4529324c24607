"""`flask holidays`: corrections for a law that changes before the `holidays` package does."""

from datetime import date

import click
from flask.cli import AppGroup
from sqlalchemy import select

from koyomi.database import db
from koyomi.holidays.models import HolidayCorrection
from koyomi.holidays.service import list_holidays, parse_country

holiday_commands = AppGroup("holidays", help="Correct the holiday lists.")

country_argument = click.argument("country", type=parse_country)
date_argument = click.argument("holiday_date", metavar="DATE", type=date.fromisoformat)


@holiday_commands.command("add")
@country_argument
@date_argument
@click.argument("name")
@click.option("--english-name", help="The name for English requests. Defaults to NAME.")
def add_holiday(country: str, holiday_date: date, name: str, english_name: str | None) -> None:
    """Add or rename the holiday of COUNTRY on DATE (YYYY-MM-DD)."""
    if not name.strip():
        raise click.BadParameter("must not be empty", param_hint="NAME")
    _save_correction(country, holiday_date, name, english_name)


@holiday_commands.command("remove")
@country_argument
@date_argument
def remove_holiday(country: str, holiday_date: date) -> None:
    """Remove the holiday of COUNTRY on DATE (YYYY-MM-DD)."""
    if holiday_date not in dict(list_holidays(country, holiday_date.year, language=None)):
        raise click.ClickException(f"{country} has no holiday on {holiday_date}.")
    _save_correction(country, holiday_date, name=None, english_name=None)


@holiday_commands.command("list")
def list_corrections() -> None:
    """Print every correction."""
    query = select(HolidayCorrection).order_by(HolidayCorrection.country, HolidayCorrection.date)
    for correction in db.session.scalars(query):
        _print_correction(correction)


def _save_correction(
    country: str, holiday_date: date, name: str | None, english_name: str | None
) -> None:
    correction = db.session.merge(
        HolidayCorrection(country=country, date=holiday_date, name=name, english_name=english_name)
    )
    db.session.commit()
    _print_correction(correction)


def _print_correction(correction: HolidayCorrection) -> None:
    click.echo(f"{correction.country} {correction.date} {correction.name or '(removed)'}")
