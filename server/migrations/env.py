"""Alembic environment: migrates the database at DATABASE_URL and updates its derived tables."""

from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy.orm import Session

import storeyline
from storeyline.database import Base, create_database_engine
from storeyline.dataset.upgrade import upgrade_derived_tables
from storeyline.settings import DatabaseSettings

for models_path in Path(storeyline.__file__).parent.glob("*/models.py"):
    import_module(f"storeyline.{models_path.parent.name}.models")


def is_migrated_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's default broker creates in the same database."""
    return not (object_type == "table" and name in ("kombu_queue", "kombu_message"))


def has_migrated_to_head() -> bool:
    """False for the commands that only read, such as `check` and `revision`."""
    migration = context.get_context()
    is_migrating = "destination_rev" in migration.opts
    return is_migrating and migration.get_current_revision() == context.get_head_revision()


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_migrated_object
    )
    context.run_migrations()
    is_at_head = has_migrated_to_head()
# A transaction of its own, so that the migrations' locks do not block readers during a rebuild.
if is_at_head:
    with Session(engine) as session, session.begin():
        upgrade_derived_tables(session)
engine.dispose()
