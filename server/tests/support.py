"""Settings for an application under test."""

import secrets

from storeyline.settings import ApiSettings


def build_settings(database_url, **overrides):
    defaults = {
        "jwt_secret": secrets.token_hex(32),
        "smtp_url": "smtp://127.0.0.1:1",
        "mail_from": "Storeyline <sign-in@example.com>",
        "operator_key": None,
        "celery_broker_url": None,
    }
    return ApiSettings(database_url=database_url, **(defaults | overrides))
