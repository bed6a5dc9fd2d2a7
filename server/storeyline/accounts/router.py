"""Sign-in by email code, sign-out and account deletion."""

from functools import partial

from fastapi import APIRouter, Request
from sqlalchemy.orm import Session

from storeyline.accounts import codes, service, tokens
from storeyline.accounts.authentication import ClientAddress, CurrentToken
from storeyline.accounts.mail import MailUnavailableError, send_code
from storeyline.accounts.schemas import (
    CodeRequest,
    CodeResponse,
    TokenResponse,
    VerificationRequest,
)
from storeyline.database import DatabaseSession, run_in_transaction
from storeyline.error_handlers import describe_errors
from storeyline.errors import UnauthorizedError
from storeyline.settings import AppSettings

router = APIRouter(tags=["accounts"])


class InvalidCodeError(UnauthorizedError):
    code = "invalid_code"


@router.post("/auth/request", responses=describe_errors(429))
async def request_code(
    request: Request, body: CodeRequest, settings: AppSettings, client_address: ClientAddress
) -> CodeResponse:
    """Email a six-digit code. The response is the same for known and unknown addresses."""
    # The code is committed first, so that a slow mail server holds no database connection.
    issued_code = await run_in_transaction(
        request,
        lambda session: codes.issue_code(
            session, secret=settings.jwt_secret, email=body.email, client_address=client_address
        ),
    )
    try:
        await send_code(settings, recipient=body.email, code=issued_code.code)
    except MailUnavailableError:
        await run_in_transaction(request, partial(codes.cancel_code, code_id=issued_code.id))
        raise
    return CodeResponse(expires_in_seconds=int(codes.CODE_LIFETIME.total_seconds()))


@router.post("/auth/verify")
async def verify_code(
    request: Request, body: VerificationRequest, settings: AppSettings
) -> TokenResponse:
    """Exchange a code for a token. The first sign-in creates the account."""
    secret = settings.jwt_secret

    def exchange_code(session: Session) -> TokenResponse | None:
        if not codes.consume_code(session, secret=secret, email=body.email, code=body.code):
            return None
        user_id = service.upsert_user(session, email=body.email)
        token = tokens.issue_token(session, secret=secret, user_id=user_id)
        return TokenResponse(token=token, user_id=user_id, email=body.email)

    # Raising inside the transaction would roll the attempt count back.
    response = await run_in_transaction(request, exchange_code)
    if response is None:
        raise InvalidCodeError(
            f"The code is wrong, expired, used or over {codes.MAX_ATTEMPT_COUNT} attempts"
        )
    return response


@router.post("/auth/sign-out", status_code=204)
def sign_out(claims: CurrentToken, session: DatabaseSession) -> None:
    """Revoke the request's token. The account's other tokens stay valid."""
    tokens.revoke_token(session, claims=claims)


@router.delete("/account", status_code=204)
def delete_account(claims: CurrentToken, session: DatabaseSession) -> None:
    """Delete the account with its tokens, portfolios and filters."""
    service.delete_user(session, user_id=claims.user_id)
