"""The searchable tables, rebuilt by each import."""

from sqlalchemy import Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from storeyline.database import Base
from storeyline.gazetteer.distance import Located
from storeyline.gazetteer.matching import Searchable
from storeyline.gazetteer.schemas import PlaceKind


def build_terms_index() -> Index:
    return Index(None, "terms", postgresql_using="gin", postgresql_ops={"terms": "gin_trgm_ops"})


class Place(Searchable, Located, Base):
    """A place of the bundled gazetteer, or a project that has a position."""

    __tablename__ = "places"
    __table_args__ = (build_terms_index(),)

    # Ascends with the kind's order in PlaceKind, then with the name's length.
    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str] = mapped_column(Text)
    kind: Mapped[PlaceKind] = mapped_column(Text, index=True)
    detail: Mapped[str | None] = mapped_column(Text)
    lat: Mapped[float]
    lng: Mapped[float]
    is_approximate: Mapped[bool]


class ProjectSearchEntry(Searchable, Located, Base):
    __tablename__ = "project_search_entries"
    __table_args__ = (build_terms_index(),)

    project_id: Mapped[str] = mapped_column(Text, primary_key=True)
    # The index in an ordering by 12-month volume, then name, then id.
    volume_rank: Mapped[int]
    district: Mapped[int]
