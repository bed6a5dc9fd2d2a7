"""Recomputes every table that is derived from the imported records."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from storeyline.dataset.models import Dataset
from storeyline.gazetteer.rebuild import rebuild_search_tables
from storeyline.metrics.rebuild import rebuild_metrics
from storeyline.projects.models import Project
from storeyline.trends.service import rebuild_trends
from storeyline.valuation.service import rebuild_valuation


def rebuild_derived_tables(session: Session) -> None:
    """Run in the import's transaction, after the records and the dataset row are written."""
    # The import writes with bulk statements, which leave loaded objects stale.
    session.flush()
    session.expire_all()
    as_of_month = session.scalar(select(Dataset.as_of_month))
    projects = session.scalars(select(Project).order_by(Project.id)).all()
    rebuild_trends(session)
    rebuild_valuation(session)
    rebuild_metrics(session, projects=projects, as_of_month=as_of_month)
    rebuild_search_tables(session, projects=projects)
