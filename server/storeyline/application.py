"""Builds the FastAPI application."""

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy.orm import sessionmaker

from storeyline.database import create_database_engine
from storeyline.error_handlers import register_error_handlers
from storeyline.imports.router import router as imports_router
from storeyline.market import router as market_router
from storeyline.settings import ApiSettings


def create_unconfigured_app() -> FastAPI:
    app = FastAPI(title="Storeyline", version="1.0.0")
    app.add_middleware(GZipMiddleware, compresslevel=5)
    register_error_handlers(app)
    app.include_router(market_router)
    app.include_router(imports_router)
    return app


def create_app(settings: ApiSettings) -> FastAPI:
    app = create_unconfigured_app()
    app.state.settings = settings
    app.state.session_factory = sessionmaker(create_database_engine(settings.database_url))
    return app
