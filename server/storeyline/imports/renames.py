"""Recognizes a renamed project by its sales, so that it keeps its id."""

from collections import Counter, defaultdict
from collections.abc import Sequence

from storeyline.imports.context import ImportContext
from storeyline.imports.merges import merge_projects
from storeyline.imports.names import format_project_name, split_generic_name
from storeyline.imports.records import Sale
from storeyline.imports.registry import ProjectRegistry
from storeyline.imports.sale_rows import get_sale_key, get_sale_terms
from storeyline.imports.schemas import FileSummary

MIN_SHARED_SALE_COUNT = 2


def resolve_renames(
    context: ImportContext,
    stored: Sequence[Sale],
    sales: Sequence[Sale],
    summary: FileSummary,
    *,
    adopts_names: bool,
) -> dict[str, str]:
    """Merge each renamed project into its stored one, and map the ids in `sales` to theirs."""
    registry = context.registry
    stored_ids = _find_renamed_projects(registry, stored, sales)
    for new_id, stored_id in stored_ids.items():
        new, existing = registry.identities[new_id], registry.identities[stored_id]
        summary.removed_count += merge_projects(context, new, existing)
        old_name, name = (existing.name, new.name) if adopts_names else (new.name, existing.name)
        registry.add_alias(old_name, name)
        registry.rename_project(existing, name)
        summary.notes.append(
            f"{format_project_name(old_name)} has the same sales as {format_project_name(name)} "
            "and is now an alias of it."
        )
    return stored_ids


def _find_renamed_projects(
    registry: ProjectRegistry, stored: Sequence[Sale], sales: Sequence[Sale]
) -> dict[str, str]:
    """Map projects to stored ones that the file omits and most of whose sales they take over."""
    file_ids = {sale.project_id for sale in sales}
    omitted = [sale for sale in stored if sale.project_id not in file_ids]
    if not omitted:
        return {}
    omitted_counts = Counter(sale.project_id for sale in omitted)
    owners = defaultdict(list)
    for sale in omitted:
        owners[sale.street, get_sale_terms(sale)].append(sale.project_id)

    streets = {sale.street for sale in omitted}
    stored_keys = {get_sale_key(sale) for sale in stored if sale.street in streets}
    shared_counts: Counter[tuple[str, str]] = Counter()
    for sale in sales:
        is_new = sale.street in streets and get_sale_key(sale) not in stored_keys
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
