import json

from sqlalchemy import text
from websockets.sync.client import connect

from tests.support import request_code, run_api_process, sign_in, verify_code


def test_logs_are_json_and_hold_no_private_value(
    isolated_settings, isolated_connection, mailbox, tmp_path
):
    log_path = tmp_path / "api.log"
    with run_api_process(isolated_settings, log_path) as client:
        headers = sign_in(client, mailbox, "private-one@example.com")
        client.get("/scan?lat=1.3012345&lng=103.8&radiusKm=1", headers=headers)
        client.get("/projects/private-path")
        with connect(f"ws://127.0.0.1:{client.base_url.port}/events?private-query", proxy=None):
            pass

        # PostgreSQL's error message quotes the failing row.
        isolated_connection.execute(text("ALTER TABLE users ADD CHECK (false) NOT VALID"))
        code = request_code(client, mailbox, "private-two@example.com")
        verify_code(client, "private-two@example.com", code)

        # The SMTP server's refusal quotes the recipient.
        mailbox.is_refusing = True
        client.post("/auth/request", json={"email": "private-three@example.com"})

    records = [json.loads(line) for line in log_path.read_text().splitlines()]
    log_text = json.dumps([record | {"timestamp": None} for record in records])
    assert {200, 500, 503} <= {record.get("status") for record in records}
    assert "psycopg.errors.CheckViolation" in log_text
    for private_value in ("private-", "1.3012345", code, headers["Authorization"].split()[1]):
        assert private_value not in log_text
