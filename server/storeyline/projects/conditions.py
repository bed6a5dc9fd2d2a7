"""SQL conditions for the segment, type and tenure filters."""

from typing import Any, Literal

from sqlalchemy import ARRAY, ColumnElement, Text, and_, any_, bindparam

from storeyline.metrics.models import ProjectMetrics
from storeyline.projects.models import Project, PropertyType, Segment, TenureClass

TypeFilter = Literal["condo", "apartment", "ec", "landed", "nonLanded"]

NON_LANDED_TYPES: tuple[PropertyType, ...] = ("condo", "apartment")


def list_property_types(type_filter: TypeFilter) -> tuple[PropertyType, ...]:
    return NON_LANDED_TYPES if type_filter == "nonLanded" else (type_filter,)


def get_type_group(property_type: PropertyType) -> TypeFilter:
    """Return the filter for the types that a buyer compares with `property_type`."""
    return "nonLanded" if property_type in NON_LANDED_TYPES else property_type


def build_optional_condition(
    parameter: ColumnElement[Any], condition: ColumnElement[bool]
) -> ColumnElement[bool]:
    """Apply `condition` unless `parameter` is None.

    One statement then serves every combination of filters, and is compiled once.
    """
    return parameter.is_(None) | condition


def build_slice_condition(model: type[Project | ProjectMetrics]) -> ColumnElement[bool]:
    """Filter `model` by the values that `build_slice_parameters` returns."""
    segment, tenure = bindparam("segment", type_=Text), bindparam("tenure", type_=Text)
    types = bindparam("types", type_=ARRAY(Text))
    return and_(
        build_optional_condition(segment, model.segment == segment),
        build_optional_condition(types, model.type == any_(types)),
        build_optional_condition(tenure, model.tenure_class == tenure),
    )


def build_slice_parameters(
    *, segment: Segment | None, type_filter: TypeFilter | None, tenure: TenureClass | None
) -> dict[str, object]:
    """A filter that is None matches every project."""
    types = list(list_property_types(type_filter)) if type_filter else None
    return {"segment": segment, "types": types, "tenure": tenure}
