"""What all commands share: their transaction, argument parsing and output."""

import asyncio
import csv
import sys
from collections.abc import Awaitable, Callable, Iterable, Sequence
from typing import NoReturn, TypeVar

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import CodedError
from app.core.settings import DatabaseSettings
from app.database.engine import create_database_engine, create_session_factory
from app.schemas.fields import Name

ResultT = TypeVar("ResultT")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    try:
        engine = create_database_engine(DatabaseSettings())
    except ValidationError:
        exit_with_error("DATABASE_URL must be set to a postgresql:// URL")

    async def run_operation() -> ResultT:
        try:
            async with create_session_factory(engine).begin() as session:
                return await operation(session)
        finally:
            await engine.dispose()

    try:
        return asyncio.run(run_operation())
    except CodedError as error:
        exit_with_error(str(error))
    except (OperationalError, ProgrammingError) as error:
        cause = str(error.orig).splitlines()[0]
        exit_with_error(f"the database at DATABASE_URL is unavailable or not migrated: {cause}")


def parse_name(text: str) -> str:
    try:
        return TypeAdapter(Name).validate_python(text)
    except ValidationError as error:
        raise typer.BadParameter(error.errors()[0]["msg"]) from error


def print_table(column_names: Sequence[str], records: Iterable[object]) -> None:
    """Print those attributes of each record, separated by tabs, under a header line."""
    writer = csv.writer(sys.stdout, delimiter="\t", lineterminator="\n")
    writer.writerow(column_names)
    writer.writerows([getattr(record, name) for name in column_names] for record in records)
