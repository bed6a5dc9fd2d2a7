"""The transaction and the ETag of a market request.

An endpoint calls `open_market` itself. As dependencies, the same steps would each be dispatched to
the thread pool, which costs more than most of the queries do.
"""

import hashlib
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date

import orjson
from fastapi import HTTPException, Request, Response, status
from pydantic import BaseModel
from sqlalchemy.orm import Session

from storeyline.dataset.build import BUILD_DIGEST
from storeyline.dataset.models import Dataset
from storeyline.dataset.service import get_dataset

# A response body with its camelCase keys, for lists too long to build as models.
JsonObject = dict[str, object]


@dataclass(frozen=True)
class Market:
    """One snapshot of the market data: every query of `session` sees the same import."""

    session: Session
    dataset: Dataset | None
    cache_headers: dict[str, str]

    @property
    def as_of_month(self) -> date | None:
        return self.dataset.as_of_month if self.dataset else None

    def build_response(self, body: BaseModel | JsonObject) -> Response:
        content = (
            body.model_dump_json(by_alias=True)
            if isinstance(body, BaseModel)
            else orjson.dumps(body)
        )
        return Response(content, media_type="application/json", headers=self.cache_headers)


def compute_entity_tag(dataset: Dataset | None) -> str:
    """A market response depends only on its URL, the data and the code."""
    version = dataset.version if dataset else ""
    digest = hashlib.sha256(f"{BUILD_DIGEST}:{version}".encode()).hexdigest()
    return f'"{digest[:24]}"'


@contextmanager
def open_market(request: Request) -> Iterator[Market]:
    """Yield the market data, or answer 304 when If-None-Match holds the current ETag."""
    with request.app.state.snapshot_session_factory.begin() as session:
        dataset = get_dataset(session)
        entity_tag = compute_entity_tag(dataset)
        # Weak, because the gzip and identity encodings share it.
        cache_headers = {"ETag": f"W/{entity_tag}", "Cache-Control": "no-cache"}
        if entity_tag not in request.headers.get("If-None-Match", ""):
            yield Market(session, dataset, cache_headers)
            return
    # Raised after the commit, since psycopg discards its prepared statements on a rollback.
    raise HTTPException(status.HTTP_304_NOT_MODIFIED, headers=cache_headers)
