"""The public, read-only market endpoints under one router."""

from fastapi import APIRouter

from storeyline.dataset.router import router as dataset_router
from storeyline.gazetteer.router import router as gazetteer_router
from storeyline.projects.router import router as projects_router
from storeyline.rankings.router import router as rankings_router
from storeyline.trends.router import router as trends_router
from storeyline.valuation.router import router as valuation_router

router = APIRouter(responses={304: {"description": "If-None-Match holds the current ETag"}})
router.include_router(dataset_router)
router.include_router(gazetteer_router)
router.include_router(projects_router)
router.include_router(rankings_router)
router.include_router(trends_router)
router.include_router(valuation_router)
