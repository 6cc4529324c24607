import pytest

from tests.support.device import get_error


@pytest.fixture
def get_names(client):
    def get_names(country="JP", year=2026, **query):
        response = client.get("/holidays", query_string={"country": country, "year": year} | query)
        return {holiday["date"]: holiday["name"] for holiday in response.json}

    return get_names


def test_lists_holidays_in_date_order(get_names):
    dates = list(get_names())

    assert len(dates) == 18
    assert dates == sorted(dates)


@pytest.mark.parametrize(
    ("date", "name"),
    [("2026-05-06", "振替休日"), ("2026-09-22", "国民の休日"), ("2021-07-23", "スポーツの日")],
)
def test_includes_substitute_in_between_and_moved_holidays(get_names, date, name):
    assert get_names(year=date[:4])[date] == name


@pytest.mark.parametrize("language", [None, "xx"])
def test_defaults_to_the_countrys_language_whatever_lang_is(get_names, monkeypatch, language):
    monkeypatch.setenv("LANG", "en_US.UTF-8")

    assert get_names(language=language)["2026-01-01"] == "元日"


def test_translates_to_the_requested_language(get_names):
    assert get_names(language="en")["2026-01-01"] == "New Year's Day"


@pytest.mark.parametrize("year", [1, 1948, 2100, 9999])
def test_year_without_data_has_no_holidays(get_names, year):
    assert get_names(year=year) == {}


@pytest.mark.parametrize(
    ("query", "field"),
    [("country=ZZ&year=2026", "country"), ("country=JP&year=x", "year"), ("country=JP", "year")],
)
def test_invalid_query_names_the_field(client, query, field):
    response = client.get(f"/holidays?{query}")

    assert get_error(response) == (422, "invalid_request")
    assert field in response.json["message"]


def test_operator_adds_a_holiday(run_command, get_names):
    run_command("holidays add JP 2026-06-01 記念日 --english-name Anniversary")

    assert get_names()["2026-06-01"] == "記念日"
    assert get_names(language="en")["2026-06-01"] == "Anniversary"


def test_correction_applies_only_to_its_country_and_year(run_command, get_names):
    run_command("holidays add JP 2026-06-01 記念日")

    assert "2026-06-01" not in get_names(country="US") | get_names(year=2027)


def test_operator_removes_a_holiday(run_command, get_names):
    run_command("holidays remove JP 2026-01-01")

    assert "2026-01-01" not in get_names()


def test_operator_restores_a_removed_holiday(run_command, get_names):
    run_command("holidays remove JP 2026-01-01")

    run_command("holidays add JP 2026-01-01 元日")

    assert get_names()["2026-01-01"] == "元日"


def test_operator_lists_corrections(run_command):
    run_command("holidays add JP 2026-06-01 記念日")
    run_command("holidays remove JP 2026-01-01")

    assert run_command("holidays list").output == "JP 2026-01-01 (removed)\nJP 2026-06-01 記念日\n"


@pytest.mark.parametrize(
    "arguments",
    [
        "add ZZ 2026-06-01 Day",
        "add JP 2026-02-30 Day",
        "add JP 2026-06-01 ' '",
        "remove JP 2026-06-01",
    ],
)
def test_invalid_correction_is_refused(run_command, count_rows, arguments):
    result = run_command(f"holidays {arguments}")

    assert result.exit_code != 0
    assert count_rows("holiday_corrections") == 0
