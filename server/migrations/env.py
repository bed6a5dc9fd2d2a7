"""Alembic environment: migrates the database at DATABASE_URL."""

from importlib import import_module
from pathlib import Path

from alembic import context

import storeyline
from storeyline.database import Base, create_database_engine
from storeyline.settings import DatabaseSettings

for models_path in Path(storeyline.__file__).parent.glob("*/models.py"):
    import_module(f"storeyline.{models_path.parent.name}.models")


def is_migrated_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's default broker creates in the same database."""
    return not (object_type == "table" and name in ("kombu_queue", "kombu_message"))


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_migrated_object
    )
    context.run_migrations()
engine.dispose()
