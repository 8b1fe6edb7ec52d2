"""Creates, migrates and drops the databases of development and tests."""

import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from dotenv import dotenv_values
from psycopg import sql
from sqlalchemy import make_url

from app.core.settings import BACKEND_DIRECTORY

DEFAULT_DATABASE_URL = "postgresql:///tarish_dev"


def get_dev_database_url() -> str:
    variables = {**dotenv_values(BACKEND_DIRECTORY / ".env"), **os.environ}
    return variables.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def build_scratch_database_url(purpose: str) -> str:
    """Name a disposable database on the server at DATABASE_URL, which is never that database."""
    url = make_url(get_dev_database_url()).set(database=f"tarish_scratch_{purpose}")
    # SQLAlchemy leaves a password's spaces unescaped, which libpq refuses.
    return url.render_as_string(hide_password=False).replace(" ", "%20")


def execute_on_server(database_url: str, statement: sql.SQL) -> None:
    """Run `statement` from the maintenance database, with {} as the database's quoted name."""
    database_name = sql.Identifier(str(make_url(database_url).database))
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(statement.format(database_name))


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    with suppress(psycopg.errors.DuplicateDatabase):
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        execute_on_server(database_url, statement)


def delete_database(database_url: str) -> None:
    execute_on_server(database_url, sql.SQL("DROP DATABASE IF EXISTS {}"))


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=BACKEND_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: str, revision: str = "head") -> None:
    create_database(database_url)
    command.upgrade(build_alembic_config(database_url), revision)


@contextmanager
def open_scratch_database(purpose: str, revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop the database afterwards."""
    database_url = build_scratch_database_url(f"{purpose}_{uuid4().hex[:8]}")
    prepare_database(database_url, revision)
    try:
        yield database_url
    finally:
        delete_database(database_url)
