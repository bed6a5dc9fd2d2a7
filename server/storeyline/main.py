"""ASGI entry point: `uvicorn storeyline.main:app`."""

import gc

from storeyline.application import create_app
from storeyline.logs import configure_logging
from storeyline.settings import ApiSettings

configure_logging()
app = create_app(ApiSettings())
# Exempts the imported modules' objects from full collections, which otherwise stall requests.
gc.freeze()
# A large response allocates thousands of short-lived rows. At the default threshold, they are
# promoted while still in use, and trigger a full collection every few requests.
gc.set_threshold(50_000)
