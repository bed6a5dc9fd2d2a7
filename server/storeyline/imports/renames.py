"""Recognizes a renamed project by its sales, so that it keeps its id."""

from collections import Counter, defaultdict
from collections.abc import Sequence

from storeyline.imports.context import ImportContext
from storeyline.imports.models import ProjectIdentity
from storeyline.imports.names import format_project_name, split_generic_name
from storeyline.imports.records import Sale
from storeyline.imports.registry import ProjectRegistry
from storeyline.imports.sale_rows import get_sale_terms
from storeyline.imports.schemas import FileSummary

MIN_SHARED_SALE_COUNT = 2


def resolve_renames(
    context: ImportContext,
    stored: Sequence[Sale],
    sales: list[Sale],
    summary: FileSummary,
    *,
    adopts_names: bool,
) -> list[Sale]:
    """Return `sales` with each renamed project's stored id, and record the names as aliases."""
    registry = context.registry
    stored_ids = _find_renamed_projects(registry, stored, sales)
    for new_id, stored_id in stored_ids.items():
        new, existing = registry.identities[new_id], registry.identities[stored_id]
        registry.remove_project(new)
        old_name, name = (existing.name, new.name) if adopts_names else (new.name, existing.name)
        registry.add_alias(old_name, name)
        registry.rename_project(existing, name)
        inherit_position(existing, new)
        summary.notes.append(
            f"{format_project_name(old_name)} has the same sales as {format_project_name(name)} "
            "and is now an alias of it."
        )
    return [
        sale._replace(project_id=stored_ids[sale.project_id])
        if sale.project_id in stored_ids
        else sale
        for sale in sales
    ]


def inherit_position(identity: ProjectIdentity, absorbed: ProjectIdentity) -> None:
    if identity.lat is None:
        identity.lat, identity.lng = absorbed.lat, absorbed.lng


def _find_renamed_projects(
    registry: ProjectRegistry, stored: Sequence[Sale], sales: Sequence[Sale]
) -> dict[str, str]:
    """Map new projects to stored ones that the file omits and whose sales they mostly repeat."""
    file_ids = {sale.project_id for sale in sales}
    omitted = [sale for sale in stored if sale.project_id not in file_ids]
    if not omitted:
        return {}
    omitted_counts = Counter(sale.project_id for sale in omitted)
    owners = defaultdict(list)
    for sale in omitted:
        owners[sale.street, get_sale_terms(sale)].append(sale.project_id)

    shared_counts: Counter[tuple[str, str]] = Counter()
    for sale in sales:
        is_new = registry.is_unsaved(sale.project_id)
        if is_new and (candidates := owners.get((sale.street, get_sale_terms(sale)))):
            shared_counts[sale.project_id, candidates.pop()] += 1

    stored_ids: dict[str, str] = {}
    for (new_id, stored_id), shared_count in shared_counts.most_common():
        names = (registry.identities[id_].name for id_ in (new_id, stored_id))
        if (
            shared_count >= MIN_SHARED_SALE_COUNT
            and shared_count * 2 > omitted_counts[stored_id]
            and new_id not in stored_ids
            and not any(map(split_generic_name, names))
        ):
            stored_ids[new_id] = stored_id
    return stored_ids
