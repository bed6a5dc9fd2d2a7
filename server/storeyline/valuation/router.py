"""The price estimate endpoint."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Query, Request, Response

from storeyline.dataset.reads import open_market
from storeyline.error_handlers import describe_errors
from storeyline.projects.service import get_project
from storeyline.trends.blas import limit_blas_threads
from storeyline.valuation import service
from storeyline.valuation.schemas import EstimateResponse

MIN_AREA_SQFT = 100
MAX_AREA_SQFT = 100_000
MIN_FLOOR = -5
MAX_FLOOR = 100


@asynccontextmanager
async def limit_blas_threads_while_serving(_app: FastAPI) -> AsyncIterator[None]:
    with limit_blas_threads():
        yield


router = APIRouter(tags=["valuation"], lifespan=limit_blas_threads_while_serving)


@router.get(
    "/projects/{project_id}/estimate",
    response_model=EstimateResponse,
    responses=describe_errors(404),
)
def get_estimate(
    request: Request,
    project_id: str,
    area_sqft: Annotated[float, Query(alias="areaSqft", ge=MIN_AREA_SQFT, le=MAX_AREA_SQFT)],
    floor: Annotated[int | None, Query(ge=MIN_FLOOR, le=MAX_FLOOR)] = None,
) -> Response:
    """A unit's estimated price and 80% range. With no floor, the project's typical floor."""
    with open_market(request) as market:
        estimate = service.get_estimate(
            market.session,
            project=get_project(market.session, project_id=project_id),
            area_sqft=area_sqft,
            floor=floor,
            as_of_month=market.as_of_month,
        )
        return market.build_response(estimate)
