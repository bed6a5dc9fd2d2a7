"""Identifies the caller of a request."""

from functools import partial
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPBearer
from fastapi.security.utils import get_authorization_scheme_param
from starlette.types import Receive, Scope, Send

from storeyline.accounts.tokens import TokenClaims, check_token_not_revoked, decode_token
from storeyline.database import run_in_transaction
from storeyline.errors import UnauthorizedError
from storeyline.middleware.base import HttpMiddleware
from storeyline.settings import AppSettings

LOOPBACK_ADDRESS = "127.0.0.1"


class AuthenticationMiddleware(HttpMiddleware):
    """Verifies the Authorization header on every path. A request without one is a guest's."""

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        request = Request(scope)
        authorization = request.headers.get("authorization")
        if authorization is not None:
            scheme, token = get_authorization_scheme_param(authorization)
            if scheme.lower() != "bearer":
                raise UnauthorizedError("The Authorization header must use the Bearer scheme")
            claims = decode_token(token, secret=request.app.state.settings.jwt_secret)
            await run_in_transaction(request, partial(check_token_not_revoked, claims=claims))
            scope["auth"] = claims
        await self.app(scope, receive, send)


async def require_token(
    request: Request,
    # Declares the security scheme in OpenAPI; the middleware has already verified the token.
    _credentials: Annotated[object, Depends(HTTPBearer(auto_error=False))],
) -> TokenClaims:
    claims: TokenClaims | None = request.scope.get("auth")
    if claims is None:
        raise UnauthorizedError("This endpoint needs a bearer token")
    return claims


async def get_client_address(request: Request, settings: AppSettings) -> str:
    """Return the peer's address, or the address that a trusted proxy forwarded.

    Uvicorn applies X-Forwarded-For before the application runs, and without FORWARDED_ALLOW_IPS
    it trusts any loopback peer. That implicit trust is undone here.
    """
    address = request.client.host if request.client else LOOPBACK_ADDRESS
    is_forwarded = any(address in value for value in request.headers.getlist("x-forwarded-for"))
    return LOOPBACK_ADDRESS if is_forwarded and settings.forwarded_allow_ips is None else address


CurrentToken = Annotated[TokenClaims, Depends(require_token)]
ClientAddress = Annotated[str, Depends(get_client_address)]
