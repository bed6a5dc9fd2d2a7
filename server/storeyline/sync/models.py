"""Storage for every kind of record that devices sync."""

from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from storeyline.database import Base

CollectionName = Literal["portfolios", "filters"]


class SyncedRecord(Base):
    """The winning write to one record. A row without content is a tombstone."""

    __tablename__ = "synced_records"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    collection: Mapped[CollectionName] = mapped_column(Text, primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    content: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    updated_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    # Breaks ties in updated_at. The C collation orders as the app does; "" stands for none.
    mutation_id: Mapped[str] = mapped_column(Text(collation="C"))
