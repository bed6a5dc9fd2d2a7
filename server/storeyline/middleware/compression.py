"""Compresses responses with ISA-L, which writes gzip about five times faster than zlib."""

from functools import cached_property

from isal import isal_zlib
from starlette.datastructures import Headers
from starlette.middleware.gzip import IdentityResponder
from starlette.types import Receive, Scope, Send

from storeyline.middleware.base import HttpMiddleware

MIN_BODY_BYTES = 500
GZIP_WINDOW_BITS = 16 + isal_zlib.MAX_WBITS


class GzipResponder(IdentityResponder):
    content_encoding = "gzip"

    @cached_property
    def compressor(self) -> isal_zlib.Compress:
        return isal_zlib.compressobj(wbits=GZIP_WINDOW_BITS)

    async def apply_compression(self, body: bytes, *, more_body: bool) -> bytes:
        flush_mode = isal_zlib.Z_SYNC_FLUSH if more_body else isal_zlib.Z_FINISH
        return self.compressor.compress(body) + self.compressor.flush(flush_mode)


class CompressionMiddleware(HttpMiddleware):
    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        accepts_gzip = "gzip" in Headers(scope=scope).get("Accept-Encoding", "")
        responder_class = GzipResponder if accepts_gzip else IdentityResponder
        await responder_class(self.app, MIN_BODY_BYTES)(scope, receive, send)
