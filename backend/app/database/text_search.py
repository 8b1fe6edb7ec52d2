"""Substring search over a table's `search_text` column."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import (
    ColumnElement,
    Index,
    Select,
    Text,
    UnaryExpression,
    func,
    literal_column,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from app.core.phone_numbers import extract_national_number
from app.core.text import fold_search_text
from app.database.engine import use_custom_plans
from app.database.rows import RowValues, read_rows

TRIGRAM_LENGTH = 3
# Every search scans the entries that are not merged into the index yet. The default is 4096 kB.
PENDING_LIST_LIMIT_KB = 256


def create_search_indexes(table_name: str) -> tuple[Index, Index]:
    """Index the trigrams, and the substrings that are too short to contain a trigram."""
    storage_parameters = {"gin_pending_list_limit": PENDING_LIST_LIMIT_KB}
    trigram_index = Index(
        None,
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with=storage_parameters,
    )
    short_substring_index = Index(
        f"{table_name}_short_substrings_index",
        # A migration creates this function.
        func.list_short_substrings(literal_column("search_text")),
        postgresql_using="gin",
        postgresql_with=storage_parameters,
    )
    return trigram_index, short_substring_index


def normalize_search_term(text: str) -> str:
    """Reduce a number to its national digits, and any other text to its folded form."""
    national_number = extract_national_number(text)
    if national_number.isdecimal():
        return national_number
    # Compound names are written with and without a space: عبد الله, عبدالله.
    return fold_search_text(text).replace(" ", "").replace("-", "")


def build_search_text(*values: str | None) -> str:
    return " ".join(normalize_search_term(value) for value in values if value)


@dataclass(frozen=True)
class TextSearch:
    """Two conditions that match the same rows: one is cheap per row, and one has an index."""

    scan_condition: ColumnElement[bool]
    index_condition: ColumnElement[bool]
    scan_row_count: int


def build_search(
    column: InstrumentedAttribute[str],
    query: str,
    *other_matches: ColumnElement[bool],
    scan_row_count: int,
) -> TextSearch:
    term = normalize_search_term(query)
    scan_condition = index_condition = column.contains(term, autoescape=True)
    if 0 < len(term) < TRIGRAM_LENGTH:
        index_condition &= func.list_short_substrings(column, type_=ARRAY(Text)).contains([term])
    return TextSearch(
        or_(scan_condition, *other_matches), or_(index_condition, *other_matches), scan_row_count
    )


async def search_rows(
    session: AsyncSession,
    statement: Select[*tuple[object, ...]],
    search: TextSearch,
    ordering: Sequence[UnaryExpression[object]],
    row_count: int,
) -> list[RowValues]:
    """Return the first `row_count` matches. `ordering` refers to the selected columns by name.

    A common term fills the page from the first rows, and for any other term the index returns
    few rows. Left to choose, the planner sometimes scans a whole business for an absent term.
    """
    first_rows = (
        statement.add_columns(search.scan_condition.label("is_match"))
        .order_by(*ordering)
        .limit(search.scan_row_count)
        .subquery()
    )
    scan = select(first_rows).where(first_rows.c.is_match)
    async with use_custom_plans(session):
        rows = await read_rows(session, scan.order_by(*ordering).limit(row_count))
        if len(rows) == row_count:
            return rows
        # MATERIALIZED hides the LIMIT, which is what makes a scan look cheap to the planner.
        matches = statement.where(search.index_condition).cte().prefix_with("MATERIALIZED")
        return await read_rows(session, select(matches).order_by(*ordering).limit(row_count))
