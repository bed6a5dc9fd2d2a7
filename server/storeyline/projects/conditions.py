"""SQL conditions for the segment, type and tenure filters."""

from typing import Literal

from sqlalchemy import ColumnElement

from storeyline.projects.models import Project, PropertyType, Segment, TenureClass

TypeFilter = Literal["condo", "apartment", "ec", "landed", "nonLanded"]

NON_LANDED_TYPES: tuple[PropertyType, ...] = ("condo", "apartment")


def list_property_types(type_filter: TypeFilter) -> tuple[PropertyType, ...]:
    return NON_LANDED_TYPES if type_filter == "nonLanded" else (type_filter,)


def get_type_group(property_type: PropertyType) -> TypeFilter:
    """Return the filter for the types that a buyer compares with `property_type`."""
    return "nonLanded" if property_type in NON_LANDED_TYPES else property_type


def build_project_conditions(
    *,
    segment: Segment | None = None,
    type_filter: TypeFilter | None = None,
    tenure: TenureClass | None = None,
) -> list[ColumnElement[bool]]:
    """Return conditions on Project; a filter that is None matches every project."""
    conditions = []
    if segment is not None:
        conditions.append(Project.segment == segment)
    if type_filter is not None:
        conditions.append(Project.type.in_(list_property_types(type_filter)))
    if tenure is not None:
        conditions.append(Project.tenure_class == tenure)
    return conditions
