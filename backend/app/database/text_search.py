"""Substring search over a table's `search_text` column."""

from sqlalchemy import ColumnElement, Index
from sqlalchemy.orm import InstrumentedAttribute

from app.core.phone_numbers import extract_national_number
from app.core.text import fold_search_text


def create_search_index() -> Index:
    return Index(
        None,
        "business_id",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )


def normalize_search_term(text: str) -> str:
    """Reduce a number to its national digits, and any other text to its folded form."""
    national_number = extract_national_number(text)
    if national_number.isdecimal():
        return national_number
    # Compound names are written with and without a space: عبد الله, عبدالله.
    return fold_search_text(text).replace(" ", "").replace("-", "")


def build_search_text(*values: str | None) -> str:
    return " ".join(normalize_search_term(value) for value in values if value)


def match_search_text(column: InstrumentedAttribute[str], query: str) -> ColumnElement[bool]:
    return column.contains(normalize_search_term(query), autoescape=True)
