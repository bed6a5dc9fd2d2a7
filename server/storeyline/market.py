"""The public, read-only market endpoints under one router."""

from fastapi import APIRouter

from storeyline.trends.router import router as trends_router
from storeyline.valuation.router import router as valuation_router

router = APIRouter()
router.include_router(trends_router)
router.include_router(valuation_router)
