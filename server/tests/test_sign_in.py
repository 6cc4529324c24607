from collections import Counter
from datetime import timedelta
from itertools import count

import pytest

from koyomi.auth.models import SignInCode
from koyomi.database import db
from tests.support.concurrency import run_in_parallel
from tests.support.device import get_error

EMAIL = "hana@example.com"
WRONG_CODE = "000000"


@pytest.fixture(autouse=True)
def _use_sequential_codes(monkeypatch, clock):
    """Random codes could equal each other or WRONG_CODE."""
    numbers = count(123456)
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(numbers))


def request_code(client, email=EMAIL, **options):
    return client.post("/auth/request-code", json={"email": email}, **options)


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def submit_wrong_codes(client, attempt_count):
    request_code(client)
    for _ in range(attempt_count):
        verify_code(client, WRONG_CODE)


def exhaust_address_limit(client, **options):
    for index in range(60):
        assert request_code(client, f"user{index}@example.com", **options).status_code == 204


def test_emailed_code_signs_in(sign_in):
    assert sign_in(EMAIL).get_account().json["email"] == EMAIL


def test_email_is_trimmed_and_lowercased(sign_in):
    assert sign_in(" Hana@Example.COM ").get_account().json == sign_in(EMAIL).get_account().json


def test_accepts_a_carrier_address_with_consecutive_dots(client):
    assert request_code(client, "hana..k.@example.com").status_code == 204


@pytest.mark.parametrize(
    "email", ["", "hana", "a@example.com\r\nBcc: b@example.com", "a@example.com,b@example.com"]
)
def test_invalid_email_gets_no_message(client, mailbox, email):
    assert get_error(request_code(client, email)) == (422, "invalid_request")
    assert mailbox.messages == []


def test_code_is_not_stored_in_plain_text(app, client, mailbox):
    request_code(client)

    with app.app_context():
        assert mailbox.read_code() not in db.session.get(SignInCode, EMAIL).code_hash


def test_code_hash_depends_on_the_secret_key(client, build_app, mailbox):
    request_code(client)
    other_client = build_app(SECRET_KEY="k" * 32).test_client()

    assert get_error(verify_code(other_client, mailbox.read_code())) == (401, "invalid_code")


def test_code_works_once_even_in_parallel(client, mailbox):
    request_code(client)

    responses = run_in_parallel(lambda code: verify_code(client, code), [mailbox.read_code()] * 10)

    assert Counter(response.status_code for response in responses) == {200: 1, 401: 9}


def test_code_works_only_for_its_email(client, mailbox):
    request_code(client)
    request_code(client, "taro@example.com")

    assert get_error(verify_code(client, mailbox.read_code())) == (401, "invalid_code")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(client, mailbox, clock, age_seconds, expected_status):
    request_code(client)

    clock.shift(age_seconds)

    assert verify_code(client, mailbox.read_code()).status_code == expected_status


def test_newer_code_voids_the_previous_one(client, mailbox):
    request_code(client)
    previous_code = mailbox.read_code()

    request_code(client)

    assert get_error(verify_code(client, previous_code)) == (401, "invalid_code")


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_is_void_after_five_wrong_attempts(client, mailbox, attempt_count, expected_status):
    submit_wrong_codes(client, attempt_count)

    assert verify_code(client, mailbox.read_code()).status_code == expected_status


def test_fifty_parallel_guesses_on_two_instances_get_five_attempts(client, build_app):
    clients = [client, build_app().test_client(use_cookies=False)]
    request_code(client)

    responses = run_in_parallel(
        lambda index: verify_code(clients[index % 2], f"{index:06d}"), range(50)
    )

    assert Counter(map(get_error, responses)) == {
        (401, "invalid_code"): 5,
        (401, "too_many_attempts"): 45,
    }


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(23, 429), (24, 200)])
def test_email_gets_ten_wrong_attempts_a_day(
    client, mailbox, clock, elapsed_hours, expected_status
):
    for attempt_count in (4, 4, 2):
        submit_wrong_codes(client, attempt_count)

    clock.shift(timedelta(hours=elapsed_hours))
    request_code(client)

    assert verify_code(client, mailbox.read_code()).status_code == expected_status


def test_email_gets_five_codes_an_hour_across_instances(client, build_app):
    clients = [client, build_app().test_client(use_cookies=False)]

    responses = run_in_parallel(request_code, clients * 6)

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 7}


def test_request_succeeds_after_retry_after(client, clock):
    for _ in range(5):
        request_code(client)
        clock.shift(60)
    retry_seconds = int(request_code(client).headers["Retry-After"])

    clock.shift(retry_seconds)

    assert retry_seconds == 55 * 60
    assert request_code(client).status_code == 204


def test_address_limit_ignores_x_forwarded_for_by_default(client):
    exhaust_address_limit(client)

    response = request_code(client, headers={"X-Forwarded-For": "192.0.2.1"})

    assert get_error(response) == (429, "rate_limited")


@pytest.mark.app_options(TRUSTED_PROXY_COUNT="1")
@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"), [("192.0.2.2", 204), ("192.0.2.2, 192.0.2.1", 429)]
)
def test_address_limit_uses_the_trusted_proxys_value(client, forwarded_for, expected_status):
    exhaust_address_limit(client, headers={"X-Forwarded-For": "192.0.2.1"})

    response = request_code(client, headers={"X-Forwarded-For": forwarded_for})

    assert response.status_code == expected_status


def test_smtp_failure_keeps_the_previous_code_valid(client, mailbox):
    request_code(client)
    mailbox.is_accepting = False

    assert get_error(request_code(client)) == (503, "mail_unavailable")
    assert verify_code(client, mailbox.read_code()).status_code == 200


def test_smtp_failures_do_not_count_against_the_email(client, mailbox):
    mailbox.is_accepting = False
    for _ in range(5):
        request_code(client)

    mailbox.is_accepting = True

    assert request_code(client).status_code == 204
