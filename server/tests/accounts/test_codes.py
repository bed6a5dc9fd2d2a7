from collections import Counter
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select, update

from storeyline.accounts.models import SignInCode
from storeyline.accounts.service import delete_expired_credentials
from tests.support import request_code, run_concurrently, sign_in, verify_code

EMAIL = "buyer@example.com"


def post_code_request(client, email=EMAIL):
    return client.post("/auth/request", json={"email": email})


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"


def age_codes(session, **duration):
    session.execute(
        update(SignInCode).values(created_at=SignInCode.created_at - timedelta(**duration))
    )


def test_mailed_code_signs_in(client, mailbox):
    response = verify_code(client, EMAIL, request_code(client, mailbox, EMAIL))

    assert mailbox.messages[0]["To"] == EMAIL
    assert response.json().keys() == {"token", "userId", "email"}


def test_email_is_trimmed_and_case_insensitive(client, mailbox):
    first = verify_code(client, EMAIL, request_code(client, mailbox, " Buyer@Example.COM "))
    second = verify_code(client, "BUYER@example.com", request_code(client, mailbox, EMAIL))

    assert first.json()["userId"] == second.json()["userId"]


def test_request_answers_alike_for_known_and_unknown_addresses(client, mailbox):
    sign_in(client, mailbox, EMAIL)

    known, unknown = post_code_request(client), post_code_request(client, "agent@example.com")

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ann",
        "buyer@example.com\r\nBcc: agent@example.com",
        "buyer@example.com, agent@example.com",
        "=?utf-8?q?bob?=@example.com",
        f"{'a' * 300}@example.com",
    ],
)
def test_invalid_address_is_refused(client, mailbox, email):
    assert post_code_request(client, email).status_code == 422
    assert mailbox.messages == []


def test_wrong_code_is_refused(client, mailbox):
    response = verify_code(client, EMAIL, get_wrong_code(request_code(client, mailbox, EMAIL)))

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


def test_code_is_refused_for_another_address(client, mailbox):
    code = request_code(client, mailbox, EMAIL)

    assert verify_code(client, "agent@example.com", code).status_code == 401


def test_code_works_once(client, mailbox):
    code = request_code(client, mailbox, EMAIL)

    assert [verify_code(client, EMAIL, code).status_code for _ in range(2)] == [200, 401]


def test_code_works_once_under_concurrent_requests(isolated_client, mailbox):
    code = request_code(isolated_client, mailbox, EMAIL)

    responses = run_concurrently(lambda _: verify_code(isolated_client, EMAIL, code), range(10))

    assert Counter(response.status_code for response in responses) == {200: 1, 401: 9}


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
def test_code_expires_after_ten_minutes(client, mailbox, session, age_minutes, expected_status):
    code = request_code(client, mailbox, EMAIL)
    age_codes(session, minutes=age_minutes)

    assert verify_code(client, EMAIL, code).status_code == expected_status


def test_new_code_invalidates_the_previous_one(client, mailbox):
    previous_code = request_code(client, mailbox, EMAIL)
    request_code(client, mailbox, EMAIL)

    assert verify_code(client, EMAIL, previous_code).status_code == 401


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_right_code_works_on_the_fifth_attempt_but_not_the_sixth(
    client, mailbox, failure_count, expected_status
):
    code = request_code(client, mailbox, EMAIL)
    for _ in range(failure_count):
        verify_code(client, EMAIL, get_wrong_code(code))

    assert verify_code(client, EMAIL, code).status_code == expected_status


def test_sixth_code_for_an_address_is_rate_limited(client):
    responses = [post_code_request(client) for _ in range(6)]

    assert [response.status_code for response in responses] == [200] * 5 + [429]
    assert "5 codes per email address" in responses[-1].json()["detail"]


def test_rate_limit_says_when_to_retry(client, session):
    for _ in range(5):
        post_code_request(client)
    age_codes(session, minutes=10)

    response = post_code_request(client)

    assert 0 < response.json()["retryAfterSeconds"] <= 300
    assert response.headers["Retry-After"] == str(response.json()["retryAfterSeconds"])


def test_address_limit_lifts_after_fifteen_minutes(client, session):
    for _ in range(5):
        post_code_request(client)
    age_codes(session, minutes=15)

    assert post_code_request(client).status_code == 200


def test_address_limit_holds_under_concurrent_requests(isolated_client):
    responses = run_concurrently(lambda _: post_code_request(isolated_client), range(12))

    assert Counter(response.status_code for response in responses) == {200: 5, 429: 7}


def test_client_limit_refuses_only_that_clients_101st_code(app, client):
    for index in range(100):
        post_code_request(client, f"user{index}@example.com").raise_for_status()

    assert "100 codes per client address" in post_code_request(client).json()["detail"]
    assert post_code_request(TestClient(app, client=("192.0.2.1", 1))).status_code == 200


def test_cleanup_deletes_only_codes_that_no_limit_counts(client, session):
    post_code_request(client)
    age_codes(session, minutes=30)
    post_code_request(client)
    age_codes(session, minutes=31)

    delete_expired_credentials(session)

    assert session.scalar(select(func.count(SignInCode.id))) == 1
