"""ASGI entry point: `uvicorn storeyline.main:app`."""

from storeyline.application import create_app
from storeyline.settings import DatabaseSettings

app = create_app(DatabaseSettings())
