"""Loads project aliases, which rename projects and merge those stored under two names."""

from storeyline.imports.context import ImportContext
from storeyline.imports.merges import merge_projects
from storeyline.imports.names import format_project_name, normalize_name
from storeyline.imports.schemas import FileSummary
from storeyline.imports.tables import Table


def load_aliases(context: ImportContext, table: Table, summary: FileSummary) -> None:
    registry = context.registry
    for alias_name, stated_name in table.list_rows("alias", "name"):
        name = registry.resolve_alias(stated_name)
        if normalize_name(name) == normalize_name(alias_name):
            # The row corrects a spelling or reverses an earlier alias.
            name = stated_name
        previous_name = registry.resolve_alias(alias_name)
        if previous_name == name:
            summary.already_stored_count += 1
            continue
        # An alias that points elsewhere is redirected; the project it pointed to is left alone.
        is_redirected = normalize_name(previous_name) != normalize_name(alias_name)
        source = None if is_redirected else registry.find_project(alias_name)
        target = registry.find_project(name)
        if source and target and source is not target:
            duplicate_count = merge_projects(context, source, target)
            summary.removed_count += duplicate_count
            summary.notes.append(
                f"Merged {format_project_name(alias_name)} into {format_project_name(name)}, "
                f"and removed {duplicate_count:,} records that both had."
            )
        elif source:
            registry.rename_project(source, name)
        elif target:
            registry.improve_spelling(target, name, wins_tie=False)
        registry.add_alias(alias_name, name)
        summary.replaced_count += is_redirected
        summary.added_count += not is_redirected
