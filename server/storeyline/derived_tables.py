"""Recomputes every table that is derived from the imported records."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from storeyline.dataset.build import BUILD_DIGEST
from storeyline.dataset.models import Dataset
from storeyline.gazetteer.rebuild import rebuild_search_tables
from storeyline.metrics.models import DerivedBuild
from storeyline.metrics.rebuild import rebuild_metrics
from storeyline.metrics.storage import replace_rows
from storeyline.projects.models import Project
from storeyline.trends.blas import limit_blas_threads
from storeyline.trends.rebuild import rebuild_trends
from storeyline.trends.sales import load_priced_sales
from storeyline.valuation.rebuild import rebuild_valuation, select_valuation_sales


def are_derived_tables_current(session: Session) -> bool:
    """Whether this release's code built the derived tables."""
    return session.scalar(select(DerivedBuild.digest)) == BUILD_DIGEST


@limit_blas_threads()
def rebuild_derived_tables(session: Session) -> None:
    """Run in the import's transaction, after the records and the dataset row are written."""
    # The import writes with bulk statements, which leave loaded objects stale.
    session.flush()
    session.expire_all()
    as_of_month = session.scalar(select(Dataset.as_of_month))
    projects = session.scalars(select(Project).order_by(Project.id)).all()
    priced_sales = load_priced_sales(session)
    valuation_sales = select_valuation_sales(priced_sales)
    rebuild_trends(session, priced_sales=priced_sales)
    rebuild_valuation(session, valuation_sales=valuation_sales, as_of_month=as_of_month)
    rebuild_metrics(
        session, projects=projects, valuation_sales=valuation_sales, as_of_month=as_of_month
    )
    rebuild_search_tables(session, projects=projects)
    replace_rows(session, DerivedBuild, [{"digest": BUILD_DIGEST}])
