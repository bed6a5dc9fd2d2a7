import pytest
from pydantic import ValidationError

from storeyline.settings import ApiSettings, WorkerSettings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://storeyline:database-password@localhost/storeyline",
    "JWT_SECRET": "s" * 32,
    "SMTP_URL": "smtps://user:smtp-password@mail.example.com",
    "MAIL_FROM": "sign-in@example.com",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    monkeypatch.delenv("OPERATOR_KEY", raising=False)
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_api_names_a_missing_setting(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        ApiSettings()


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("JWT_SECRET", "s" * 31, "at least 32 bytes"),
        ("OPERATOR_KEY", "s" * 31, "at least 32 bytes"),
        ("SMTP_URL", "https://mail.example.com", "smtps"),
        ("SMTP_URL", "smtps://user@mail.example.com", "both a user and a password"),
        ("MAIL_FROM", "Storeyline", "mail_from"),
    ],
)
def test_api_refuses_an_invalid_setting(monkeypatch, name, value, expected_message):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=expected_message):
        ApiSettings()


def test_error_does_not_print_secrets(monkeypatch):
    monkeypatch.delenv("MAIL_FROM")

    with pytest.raises(ValidationError) as error:
        ApiSettings()

    assert "input_value" not in str(error.value)


def test_worker_needs_only_the_database_url(monkeypatch):
    for name in ENVIRONMENT.keys() - {"DATABASE_URL"}:
        monkeypatch.delenv(name)

    assert WorkerSettings().database_url == ENVIRONMENT["DATABASE_URL"]


def test_empty_operator_key_is_unset(monkeypatch):
    monkeypatch.setenv("OPERATOR_KEY", "")

    assert ApiSettings().operator_key is None
