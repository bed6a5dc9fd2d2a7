"""Alembic environment: migrates the database at DATABASE_URL."""

from importlib import import_module
from pathlib import Path

from alembic import context

import storeyline
from storeyline.database import Base, create_database_engine
from storeyline.settings import DatabaseSettings

for models_path in Path(storeyline.__file__).parent.glob("*/models.py"):
    import_module(f"storeyline.{models_path.parent.name}.models")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
