import asyncio
import json
from uuid import uuid4

import httpx2
import pytest

from storeyline.middleware.input_limits import MAX_BODY_BYTES
from tests.support import build_filter, build_portfolio

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_body_limit_is_64_kb(client, excess_bytes, expected_status):
    body = '{"email": "buyer@example.com"}'.ljust(65_536 + excess_bytes)

    response = client.post("/auth/request", content=body, headers=JSON_HEADERS)

    assert response.status_code == expected_status


def test_chunked_body_is_refused_without_being_read_to_its_end(app):
    chunks = iter([b" " * 1024] * 1000)

    async def stream_chunks():
        for chunk in chunks:
            yield chunk

    async def post_body():
        async with httpx2.AsyncClient(transport=httpx2.ASGITransport(app)) as client:
            return await client.post("http://testserver/auth/request", content=stream_chunks())

    response = asyncio.run(post_body())

    assert response.json() == {
        "code": "payload_too_large",
        "detail": "The request body exceeds 64 KB",
    }
    assert 1000 - len(list(chunks)) == MAX_BODY_BYTES // 1024 + 1


@pytest.mark.parametrize(
    "url", ["/search?q=a%00b", "/projects/a%00b", "/search?q=a%ED%A0%80", "/projects/%FF"]
)
def test_unstorable_url_text_is_refused(client, url):
    response = client.get(url)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_parameter")


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/auth/request", {"email": "a\ud800@example.com"}),
        ("POST", "/auth/verify", {"email": "a@example.com", "code": "\ud800"}),
        ("PUT", f"/portfolios/{uuid4()}", build_portfolio(name="a\ud800")),
        ("PUT", f"/portfolios/{uuid4()}", build_portfolio(projectIds=["\udfff"])),
        ("PUT", f"/portfolios/{uuid4()}", build_portfolio(updatedAt="\udfff")),
        ("PUT", f"/filters/{uuid4()}", build_filter(criteria={"\ud800": 1})),
        ("PUT", f"/filters/{uuid4()}", build_filter(preset="\ud800")),
    ],
)
def test_lone_surrogate_in_a_body_is_refused(client, auth_headers, method, path, body):
    headers = auth_headers | JSON_HEADERS

    response = client.request(method, path, content=json.dumps(body), headers=headers)

    assert response.status_code == 422
