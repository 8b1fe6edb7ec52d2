"""Runs migrations against DATABASE_URL, or the URL that a caller puts in config.attributes."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import app.models  # noqa: F401 - registers every table on TableBase.metadata
from app.core.settings import DatabaseSettings
from app.database.table_base import TableBase

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=TableBase.metadata)
    with context.begin_transaction():
        context.run_migrations()
