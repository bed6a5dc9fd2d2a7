import pytest
from sqlalchemy import func, select

from storeyline.accounts.models import SignInCode
from tests.support import run_api_process


@pytest.mark.parametrize(
    ("forwarded_allow_ips", "expected_client_count"),
    [(None, 1), ("192.0.2.9", 1), ("127.0.0.1", 2)],
)
def test_forwarded_address_counts_only_from_a_configured_proxy(
    isolated_settings, isolated_connection, tmp_path, forwarded_allow_ips, expected_client_count
):
    settings = isolated_settings.model_copy(update={"forwarded_allow_ips": forwarded_allow_ips})
    with run_api_process(settings, tmp_path / "api.log") as client:
        for address in ("198.51.100.1", "198.51.100.2"):
            client.post(
                "/auth/request",
                json={"email": "buyer@example.com"},
                headers={"X-Forwarded-For": address},
            ).raise_for_status()

    client_count = isolated_connection.scalar(select(func.count(SignInCode.client_hash.distinct())))
    assert client_count == expected_client_count
