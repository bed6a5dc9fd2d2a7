"""Assigns each row of a sales or rentals table to a project."""

from collections import Counter
from datetime import date
from functools import cache
from itertools import repeat

from pyproj import Transformer

from storeyline.imports.models import ProjectIdentity
from storeyline.imports.names import qualify_name
from storeyline.imports.registry import ProjectRegistry
from storeyline.imports.tables import Table


def assign_projects(
    registry: ProjectRegistry, table: Table, *, snapshot_month: date | None = None
) -> list[str]:
    """Return the project id of each row, creating projects and updating names and positions.

    `snapshot_month` is the last month of a sales snapshot. Other files only fill gaps.
    """
    fields = ("name", "street", "district", "property_type", "x", "y")
    columns = [table.columns.get(name, repeat(None)) for name in fields]
    descriptions = list(zip(*columns, strict=False))
    project_ids = {}
    # The description with the most rows comes first, so it names and locates the project.
    for description, row_count in sorted(
        Counter(descriptions).items(), key=lambda item: (-item[1], item[0][:4])
    ):
        name, street, district, property_type, x, y = description
        name = qualify_name(name, street, property_type)
        identity = registry.find_project(name) or registry.create_project(
            name, street, district, property_type
        )
        is_newest = snapshot_month is not None and (snapshot_month, row_count) >= (
            identity.snapshot_month or date.min,
            identity.snapshot_sale_count,
        )
        if is_newest:
            identity.snapshot_month, identity.snapshot_sale_count = snapshot_month, row_count
        registry.improve_spelling(identity, name, wins_tie=is_newest)
        if x and y and (is_newest or identity.lat is None):
            _set_position(identity, x, y)
        project_ids[description] = identity.project_id
    return [project_ids[description] for description in descriptions]


def find_incomplete_projects(registry: ProjectRegistry, table: Table) -> set[str]:
    """Return the projects with a skipped row, whose missing records may not be withdrawn."""
    identities = (
        registry.find_project(qualify_name(name, street, property_type))
        for name, street in table.invalid_row_projects
        for property_type in ("landed", "apartment")
    )
    return {identity.project_id for identity in identities if identity}


@cache
def _get_svy21_transformer() -> Transformer:
    return Transformer.from_crs("EPSG:3414", "EPSG:4326", always_xy=True)


def _set_position(identity: ProjectIdentity, x: float, y: float) -> None:
    lng, lat = _get_svy21_transformer().transform(x, y)
    identity.lat, identity.lng = round(lat, 6), round(lng, 6)
