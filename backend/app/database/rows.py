"""Runs the statements of the busiest routes on Core, without the cost of the ORM's loading."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import ColumnElement, Executable, Numeric, Text, cast, func, literal_column
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session
from sqlalchemy.sql.elements import KeyedColumnElement

# Pydantic validates a dict faster than it reads the attributes of a Row.
RowValues = dict[str, Any]


async def read_rows(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object] | None = None
) -> list[RowValues]:
    """Execute a statement that returns columns, after flushing the session's pending changes."""

    def execute_statement(sync_session: Session) -> list[RowValues]:
        sync_session.flush()
        result = sync_session.connection().execute(statement, parameters)
        names = tuple(result.keys())
        return [dict(zip(names, row, strict=True)) for row in result.all()]

    return await session.run_sync(execute_statement)


async def find_row(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object]
) -> RowValues | None:
    rows = await read_rows(session, statement, parameters)
    return rows[0] if rows else None


def build_json_text(*columns: KeyedColumnElement[Any]) -> ColumnElement[str]:
    """Pack `columns` into one JSON object, for model_validate_json.

    psycopg describes each result column in Python on every execution, which for one wide row
    costs more than the query does.
    """
    arguments: list[ColumnElement[Any]] = []
    for column in columns:
        # An amount becomes a string, so that it never passes through a float.
        is_amount = isinstance(column.type, Numeric) and column.type.asdecimal
        arguments += [
            literal_column(f"'{column.key}'"),
            cast(column, Text) if is_amount else column,
        ]
    return cast(func.json_build_object(*arguments), Text)
