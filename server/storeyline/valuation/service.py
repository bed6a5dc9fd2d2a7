"""Price estimates from the stored sales."""

from collections.abc import Collection, Sequence

from sqlalchemy.orm import Session

from storeyline.projects.models import Project


def rebuild_valuation(session: Session) -> None:
    """Replace the stored market model."""


def estimate_prices(
    session: Session, *, project: Project, areas_sqft: Sequence[float]
) -> list[int | None]:
    """Estimate the current price of each area on the project's typical floor."""
    return [None for _ in areas_sqft]


def estimate_past_sales(session: Session, *, transaction_ids: Collection[int]) -> dict[int, int]:
    """Estimate each sale's price in its month, from sales of earlier months only."""
    return {}
