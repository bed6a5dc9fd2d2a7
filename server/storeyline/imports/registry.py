"""Resolves the names in source files to stable project ids."""

import re
from collections import defaultdict
from collections.abc import Callable
from itertools import count

from sqlalchemy import select, union
from sqlalchemy.orm import Session

from storeyline.imports.models import ProjectAlias, ProjectIdentity
from storeyline.imports.names import (
    DAMAGED_CHARACTER,
    build_slug,
    normalize_name,
    normalize_portal_name,
    rank_spelling,
)
from storeyline.imports.records import match_any
from storeyline.projects.models import ProjectRedirect, PropertyType, RentalContract, Transaction


class ProjectRegistry:
    """Every project's identity and every alias, held in memory for the length of an import."""

    def __init__(self, session: Session) -> None:
        self._session = session
        self._aliases = {alias.key: alias for alias in session.scalars(select(ProjectAlias))}
        self._identities_by_key: dict[str, ProjectIdentity] = {}
        self._damaged_keys: set[str] = set()
        self._unsaved_ids: set[str] = set()
        self.identities: dict[str, ProjectIdentity] = {}
        for identity in session.scalars(select(ProjectIdentity)):
            self._index_identity(identity)
        self._used_ids = {*self.identities, *session.scalars(select(ProjectRedirect.id))}

    def resolve_alias(self, name: str) -> str:
        """Return the current name of a project that may have been renamed."""
        alias = self._aliases.get(normalize_name(name))
        return alias.name if alias else name

    def find_project(self, name: str) -> ProjectIdentity | None:
        """Find a project by name or alias. A damaged character matches any one letter."""
        key = normalize_name(self.resolve_alias(name))
        if identity := self._identities_by_key.get(key):
            return identity
        if DAMAGED_CHARACTER in key:
            pattern = _compile_damaged_key(key)
            keys = [other for other in self._identities_by_key if pattern.fullmatch(other)]
        else:
            keys = [
                other for other in self._damaged_keys if _compile_damaged_key(other).fullmatch(key)
            ]
        return self._identities_by_key[keys[0]] if len(keys) == 1 else None

    def build_portal_matcher(self) -> Callable[[str], ProjectIdentity | None]:
        """Return a lookup that also accepts a portal's spelling when only one project fits it."""
        candidates = defaultdict(list)
        for identity in self.identities.values():
            candidates[normalize_portal_name(identity.name)].append(identity)

        def find_portal_project(name: str) -> ProjectIdentity | None:
            matches = candidates.get(normalize_portal_name(name), [])
            return self.find_project(name) or (matches[0] if len(matches) == 1 else None)

        return find_portal_project

    def create_project(
        self, name: str, street: str, district: int, property_type: PropertyType
    ) -> ProjectIdentity:
        name = self.resolve_alias(name)
        slug = build_slug(name)
        candidate_ids = (slug if number == 1 else f"{slug}-{number}" for number in count(1))
        identity = ProjectIdentity(
            project_id=next(id_ for id_ in candidate_ids if id_ not in self._used_ids),
            name=name,
            street=street,
            district=district,
            property_type=property_type,
            snapshot_sale_count=0,
        )
        self._used_ids.add(identity.project_id)
        self._unsaved_ids.add(identity.project_id)
        self._index_identity(identity)
        return identity

    def is_unsaved(self, project_id: str) -> bool:
        """Whether the current file created the project."""
        return project_id in self._unsaved_ids

    def save_new_projects(self) -> None:
        """Store the new projects that received records, and discard the others."""
        if not self._unsaved_ids:
            return
        queries = [
            select(model.project_id).where(match_any(model.project_id, self._unsaved_ids))
            for model in (Transaction, RentalContract)
        ]
        used_ids = set(self._session.scalars(union(*queries)))
        for project_id in sorted(self._unsaved_ids - used_ids):
            self.remove_project(self.identities[project_id])
        self._session.add_all(self.identities[project_id] for project_id in sorted(used_ids))
        self._unsaved_ids.clear()

    def remove_project(self, identity: ProjectIdentity) -> None:
        self._unindex_identity(identity)
        if identity.project_id in self._unsaved_ids:
            self._unsaved_ids.remove(identity.project_id)
            self._used_ids.remove(identity.project_id)
        else:
            self._session.flush()
            self._session.delete(identity)

    def rename_project(self, identity: ProjectIdentity, name: str) -> None:
        self._unindex_identity(identity)
        identity.name = name
        self._index_identity(identity)

    def improve_spelling(self, identity: ProjectIdentity, name: str, *, wins_tie: bool) -> None:
        """Adopt `name`, another spelling of the project's name, if its accents are more intact."""
        rank_difference = rank_spelling(name) - rank_spelling(identity.name)
        is_better = rank_difference > 0 or (rank_difference == 0 and wins_tie)
        if is_better and name != identity.name and self.resolve_alias(name) == name:
            self.rename_project(identity, name)

    def add_alias(self, alias_name: str, name: str) -> None:
        """Map `alias_name`, and the aliases of it, to `name`. Aliases never form a chain."""
        key = normalize_name(alias_name)
        for alias in self._aliases.values():
            if normalize_name(alias.name) == key:
                alias.name = name
        if key not in self._aliases:
            self._aliases[key] = ProjectAlias(key=key)
            self._session.add(self._aliases[key])
        self._aliases[key].name = name

    def _index_identity(self, identity: ProjectIdentity) -> None:
        key = normalize_name(identity.name)
        self.identities[identity.project_id] = identity
        self._identities_by_key[key] = identity
        if DAMAGED_CHARACTER in key:
            self._damaged_keys.add(key)

    def _unindex_identity(self, identity: ProjectIdentity) -> None:
        key = normalize_name(identity.name)
        del self.identities[identity.project_id]
        del self._identities_by_key[key]
        self._damaged_keys.discard(key)


def _compile_damaged_key(key: str) -> re.Pattern[str]:
    return re.compile(re.escape(key).replace(DAMAGED_CHARACTER, "[A-Z]"))
