"""Reads a project and its records."""

from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import Session

from storeyline.errors import NotFoundError
from storeyline.projects.models import Project, ProjectRedirect


def resolve_project_ids(session: Session, *, project_ids: Collection[str]) -> dict[str, str]:
    """Map each id to itself or, when its project was merged, to the absorbing project's id."""
    redirects = session.execute(
        select(ProjectRedirect.id, ProjectRedirect.project_id).where(
            ProjectRedirect.id.in_(project_ids)
        )
    )
    return {project_id: project_id for project_id in project_ids} | dict(redirects.all())


def get_project(session: Session, *, project_id: str) -> Project:
    """Return the project with `project_id`, or the one that it was merged into."""
    project = None
    # PostgreSQL text cannot hold NUL, so no stored id contains one.
    if "\0" not in project_id:
        project = session.get(Project, project_id)
        if project is None:
            resolved_ids = resolve_project_ids(session, project_ids=[project_id])
            project = session.get(Project, resolved_ids[project_id])
    if project is None:
        raise NotFoundError(f"No project has the id {project_id[:100]!r}")
    return project
