"""Readiness check for load balancers."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from storeyline.database import DatabaseSession
from storeyline.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(session: DatabaseSession) -> HealthResponse:
    """200 when the database answers, otherwise 503."""
    session.execute(select(1))
    return HealthResponse(status="ok")
