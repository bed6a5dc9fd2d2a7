"""Project and place search."""

from fastapi import APIRouter

from storeyline.database import DatabaseSession
from storeyline.gazetteer import service
from storeyline.gazetteer.matching import SearchText
from storeyline.gazetteer.schemas import PlaceResponse
from storeyline.projects.schemas import ProjectResponse
from storeyline.schemas import ItemList

router = APIRouter(tags=["search"])


@router.get("/search")
def search_projects(session: DatabaseSession, text: SearchText) -> ItemList[ProjectResponse]:
    """Find projects by name, street, postal sector or postal code, best match first."""
    return service.search_projects(session, text=text)


@router.get("/places")
def search_places(session: DatabaseSession, text: SearchText) -> ItemList[PlaceResponse]:
    """Find a point to scan around, by name, postal sector or postal code."""
    return service.search_places(session, text=text)
