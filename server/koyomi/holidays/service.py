"""Holiday lists from the `holidays` package, with the operator's corrections applied."""

from datetime import date

from holidays import country_holidays
from holidays.registry import COUNTRIES
from sqlalchemy import select

from koyomi.database import db
from koyomi.holidays.models import HolidayCorrection

COUNTRY_CODES = frozenset(alpha_2_code for _, alpha_2_code, *_ in COUNTRIES.values())


def parse_country(value: str) -> str:
    country = value.upper()
    if country not in COUNTRY_CODES:
        raise ValueError("expected a supported ISO 3166-1 alpha-2 country code")
    return country


def list_holidays(country: str, year: int, language: str | None) -> list[tuple[date, str]]:
    """Return `(date, name)` pairs in date order."""
    locale = _select_locale(country, language)
    names_by_date = dict(country_holidays(country, years=year, language=locale))
    corrections = db.session.scalars(
        select(HolidayCorrection).where(
            HolidayCorrection.country == country,
            HolidayCorrection.date.between(date(year, 1, 1), date(year, 12, 31)),
        )
    )
    for correction in corrections:
        if correction.name is None:
            names_by_date.pop(correction.date, None)
        elif correction.english_name and locale.startswith("en"):
            names_by_date[correction.date] = correction.english_name
        else:
            names_by_date[correction.date] = correction.name
    return sorted(names_by_date.items())


def _select_locale(country: str, language: str | None) -> str:
    """Return the package's locale for `language`, or else the country's own.

    Given any other value, the package would translate according to the process's LANG.
    """
    calendar = country_holidays(country)
    default_locale = calendar.default_language or "en_US"
    for locale in (default_locale, *calendar.supported_languages):
        if language in (locale, locale.partition("_")[0]):
            return locale
    return default_locale
