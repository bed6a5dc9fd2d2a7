"""Typed errors that services raise and one handler maps to responses."""


class ApiError(Exception):
    status_code = 500
    code = "internal_error"

    def __init__(self, detail: str) -> None:
        super().__init__(detail)
        self.detail = detail
        self.extra_fields: dict[str, str | int] = {}
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def __init__(self, detail: str) -> None:
        super().__init__(detail)
        self.headers["WWW-Authenticate"] = "Bearer"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidParameterError(ApiError):
    status_code = 422
    code = "invalid_parameter"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, detail: str, *, retry_after_seconds: int) -> None:
        super().__init__(detail)
        self.extra_fields["retryAfterSeconds"] = retry_after_seconds
        self.headers["Retry-After"] = str(retry_after_seconds)


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"
