"""What the loaders of one import share."""

from dataclasses import dataclass, field

from sqlalchemy.orm import Session

from storeyline.imports.reader import TableReader
from storeyline.imports.registry import ProjectRegistry
from storeyline.imports.schemas import ImportOptions


@dataclass
class ImportContext:
    session: Session
    options: ImportOptions
    registry: ProjectRegistry
    reader: TableReader
    unmatched_names: set[str] = field(default_factory=set)
