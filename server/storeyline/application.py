"""Builds the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware import Middleware
from sqlalchemy.orm import sessionmaker

from storeyline.accounts.authentication import AuthenticationMiddleware
from storeyline.accounts.router import router as accounts_router
from storeyline.database import create_database_engine
from storeyline.error_handlers import describe_errors, register_error_handlers
from storeyline.events.hub import EventHub
from storeyline.events.router import router as events_router
from storeyline.filters.router import router as filters_router
from storeyline.health import router as health_router
from storeyline.imports.router import router as imports_router
from storeyline.market import router as market_router
from storeyline.middleware.compression import CompressionMiddleware
from storeyline.middleware.error_responses import ErrorResponseMiddleware
from storeyline.middleware.input_limits import InputLimitsMiddleware
from storeyline.middleware.request_log import RequestLogMiddleware
from storeyline.middleware.response_headers import ResponseHeadersMiddleware
from storeyline.portfolios.router import router as portfolios_router
from storeyline.settings import ApiSettings


@asynccontextmanager
async def manage_connections(app: FastAPI) -> AsyncIterator[None]:
    async with app.state.event_hub.run_listener():
        yield
    app.state.engine.dispose()


def create_unconfigured_app() -> FastAPI:
    """Assemble the routes and middleware, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Storeyline",
        version="1.0.0",
        lifespan=manage_connections,
        # The middleware can answer any request with these.
        responses=describe_errors(400, 401, 404, 413, 422, 500, 503),
        generate_unique_id_function=lambda route: route.name,
        redirect_slashes=False,
        # The documentation pages load scripts from a CDN.
        docs=None,
        # Outermost first.
        middleware=[
            Middleware(RequestLogMiddleware),
            Middleware(ResponseHeadersMiddleware),
            Middleware(ErrorResponseMiddleware),
            Middleware(CompressionMiddleware),
            Middleware(InputLimitsMiddleware),
            Middleware(AuthenticationMiddleware),
        ],
    )
    register_error_handlers(app)
    for router in (
        market_router,
        health_router,
        accounts_router,
        portfolios_router,
        filters_router,
        events_router,
        imports_router,
    ):
        app.include_router(router)
    return app


def create_app(settings: ApiSettings) -> FastAPI:
    app = create_unconfigured_app()
    engine = create_database_engine(settings.database_url)
    app.state.settings = settings
    app.state.engine = engine
    app.state.session_factory = sessionmaker(engine)
    app.state.snapshot_session_factory = sessionmaker(
        engine.execution_options(isolation_level="REPEATABLE READ")
    )
    app.state.event_hub = EventHub(settings.database_url)
    return app
