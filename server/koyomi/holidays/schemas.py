import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from koyomi.holidays.service import parse_country
from koyomi.schemas import Schema


class HolidayQuery(Schema):
    country: Annotated[str, AfterValidator(parse_country)] = Field(
        description="An ISO 3166-1 alpha-2 code."
    )
    year: int = Field(ge=datetime.MINYEAR, le=datetime.MAXYEAR)
    language: str | None = Field(
        default=None,
        max_length=16,
        description="Such as `ja` or `en`. Without a translation, the country's own is used.",
    )


class Holiday(Schema):
    date: datetime.date
    name: str
