"""Prints the OpenAPI document: `python -m storeyline.openapi`. Needs no settings."""

import json

from storeyline.application import create_unconfigured_app


def render_openapi_document() -> str:
    return json.dumps(create_unconfigured_app().openapi(), indent=2) + "\n"


if __name__ == "__main__":
    print(render_openapi_document(), end="")
