"""Runs migrations against DATABASE_URL, or the URL that a caller puts in config.attributes."""

import importlib
import pkgutil

from alembic import context
from sqlalchemy import NullPool, create_engine

from app import models
from app.core.settings import DatabaseSettings
from app.database.table_base import TableBase

# Importing a model module registers its tables on TableBase.metadata.
for module in pkgutil.iter_modules(models.__path__):
    importlib.import_module(f"{models.__name__}.{module.name}")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=TableBase.metadata)
    with context.begin_transaction():
        context.run_migrations()
