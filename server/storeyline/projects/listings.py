"""A project's asking prices, each against its estimate."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from storeyline.metrics.statistics import compute_change_pct
from storeyline.projects.models import Listing, Project
from storeyline.projects.schemas import ListingResponse
from storeyline.valuation.service import estimate_prices


def list_listings(session: Session, *, project: Project) -> list[ListingResponse]:
    listings = session.scalars(
        select(Listing)
        .where(Listing.project_id == project.id)
        .order_by(Listing.posted_at.desc(), Listing.id)
    ).all()
    if not listings:
        return []
    estimated_prices = estimate_prices(
        session, project=project, areas_sqft=[listing.area_sqft for listing in listings]
    )
    return [
        ListingResponse(
            id=str(listing.id),
            project_id=project.id,
            asking_price=listing.asking_price,
            area_sqft=listing.area_sqft,
            psf=round(listing.asking_price / listing.area_sqft, 2),
            bedrooms=listing.bedrooms,
            posted_at=listing.posted_at,
            estimated_price=estimated_price,
            vs_estimate_pct=compute_change_pct(listing.asking_price, base=estimated_price),
        )
        for listing, estimated_price in zip(listings, estimated_prices, strict=True)
    ]
