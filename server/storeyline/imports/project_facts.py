"""Derives each project's row from its identity, its sales and its attributes."""

from collections import Counter, defaultdict
from typing import Any

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from storeyline.imports.models import ProjectAttributes, ProjectIdentity
from storeyline.imports.names import format_project_name, format_title
from storeyline.imports.positions import Coordinates, Site, locate_sites
from storeyline.imports.records import copy_rows
from storeyline.imports.registry import ProjectRegistry
from storeyline.imports.tenure import parse_tenure
from storeyline.projects.models import Project, Transaction

_SALE_FACTS = (
    "street",
    "district",
    "segment",
    "property_type",
    "area_basis",
    "tenure",
    "completion_year",
)


def refresh_projects(session: Session, registry: ProjectRegistry) -> bool:
    """Bring the projects table up to date, and return whether any row changed."""
    sale_facts = _compute_sale_facts(session)
    attributes = _load_attributes(session, registry)
    stacks = _list_stacks(session)
    rows, sites = {}, []
    for project_id, identity in registry.identities.items():
        facts = sale_facts.get(project_id, {})
        project_attributes = attributes.get(project_id) or ProjectAttributes()
        rows[project_id] = _build_project_row(identity, facts, project_attributes)
        rows[project_id]["stacks"] = stacks.get(project_id, [])
        coordinates = _get_coordinates(identity) or _get_coordinates(project_attributes)
        sites.append(Site(identity.name, facts.get("street", identity.street), coordinates))
    for row, position in zip(rows.values(), locate_sites(session, sites), strict=True):
        row.update(position._asdict())

    session.flush()
    for project in session.scalars(select(Project)).all():
        if project.id not in rows:
            session.delete(project)
        for name, value in rows.pop(project.id, {}).items():
            if getattr(project, name) != value:
                setattr(project, name, value)
    has_changes = bool(rows or session.dirty or session.deleted)
    session.flush()
    if rows:
        column_names = ["id", *next(iter(rows.values()))]
        new_rows = ((project_id, *row.values()) for project_id, row in rows.items())
        copy_rows(session, Project, column_names, new_rows)
    return has_changes


def _build_project_row(
    identity: ProjectIdentity, facts: dict[str, Any], attributes: ProjectAttributes
) -> dict[str, Any]:
    property_type = facts.get("property_type", identity.property_type)
    completion_year = attributes.completion_year
    is_estimated = bool(completion_year and attributes.is_year_estimated)
    if "completion_year" in facts and (is_estimated or not completion_year):
        completion_year, is_estimated = facts["completion_year"], False
    return {
        "name": format_project_name(identity.name),
        "street": format_title(facts.get("street", identity.street)),
        "district": facts.get("district", identity.district),
        "segment": facts.get("segment"),
        "type": property_type,
        "area_basis": facts.get("area_basis", "land" if property_type == "landed" else "strata"),
        "tenure": facts.get("tenure"),
        **parse_tenure(facts.get("tenure"))._asdict(),
        "completion_year": completion_year,
        "is_completion_year_estimated": is_estimated,
        "units": attributes.units,
        "floors": attributes.floors,
    }


def _get_coordinates(source: ProjectIdentity | ProjectAttributes) -> Coordinates | None:
    return None if source.lat is None or source.lng is None else (source.lat, source.lng)


def _compute_sale_facts(session: Session) -> dict[str, dict[str, Any]]:
    """Return each project's most frequent known value of each fact. The lowest wins a tie."""
    columns = [Transaction.project_id, *(getattr(Transaction, name) for name in _SALE_FACTS)]
    counts: defaultdict[tuple[str, str], Counter[Any]] = defaultdict(Counter)
    for project_id, *values, sale_count in session.execute(
        select(*columns, func.count()).group_by(*columns)
    ):
        for name, value in zip(_SALE_FACTS, values, strict=True):
            if value is not None:
                counts[project_id, name][value] += sale_count
    facts: defaultdict[str, dict[str, Any]] = defaultdict(dict)
    for (project_id, name), value_counts in counts.items():
        facts[project_id][name] = max(sorted(value_counts), key=value_counts.__getitem__)
    return facts


def _load_attributes(session: Session, registry: ProjectRegistry) -> dict[str, ProjectAttributes]:
    """Match attribute rows to projects. A row under the current name beats one under an alias."""
    attributes = {}
    for row in session.scalars(select(ProjectAttributes).order_by(ProjectAttributes.name)):
        identity = registry.find_project(row.name)
        if identity and (row.name == identity.name or identity.project_id not in attributes):
            attributes[identity.project_id] = row
    return attributes


def _list_stacks(session: Session) -> dict[str, list[str]]:
    query = (
        select(Transaction.project_id, func.array_agg(Transaction.stack.distinct()))
        .where(Transaction.stack.is_not(None))
        .group_by(Transaction.project_id)
    )
    return {
        project_id: sorted(map(str, stacks), key=_get_stack_order)
        for project_id, stacks in session.execute(query)
    }


def _get_stack_order(stack: str) -> tuple[int, str]:
    return sum(map(str.isdigit, stack)), stack
