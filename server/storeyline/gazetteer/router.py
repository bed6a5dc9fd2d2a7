"""Project and place search."""

from fastapi import APIRouter, Request, Response

from storeyline.dataset.reads import open_market
from storeyline.gazetteer import service
from storeyline.gazetteer.matching import SearchText
from storeyline.gazetteer.schemas import PlaceResponse
from storeyline.projects.schemas import ProjectResponse
from storeyline.schemas import ItemList

router = APIRouter(tags=["search"])


@router.get("/search", response_model=ItemList[ProjectResponse])
def search_projects(request: Request, text: SearchText) -> Response:
    """Find projects by name, street, postal sector or postal code, best match first."""
    with open_market(request) as market:
        return market.build_response(service.search_projects(market.session, text=text))


@router.get("/places", response_model=ItemList[PlaceResponse])
def search_places(request: Request, text: SearchText) -> Response:
    """Find a point to scan around, by name, postal sector or postal code."""
    with open_market(request) as market:
        return market.build_response(service.search_places(market.session, text=text))
