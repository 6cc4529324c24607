from apiflask import APIBlueprint

from koyomi.holidays.schemas import Holiday, HolidayQuery
from koyomi.holidays.service import list_holidays

blueprint = APIBlueprint("holidays", __name__)


@blueprint.get("/holidays")
@blueprint.input(HolidayQuery, location="query", arg_name="query")
@blueprint.output(list[Holiday])  # type: ignore[arg-type]
def get_holidays(query: HolidayQuery) -> list[Holiday]:
    """List a country's public holidays in date order. A year with no data has none."""
    holidays = list_holidays(query.country, query.year, query.language)
    return [Holiday(date=date, name=name) for date, name in holidays]
