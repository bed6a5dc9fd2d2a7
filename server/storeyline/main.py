"""ASGI entry point: `uvicorn storeyline.main:app`."""

from storeyline.application import create_app
from storeyline.settings import ApiSettings

app = create_app(ApiSettings())
