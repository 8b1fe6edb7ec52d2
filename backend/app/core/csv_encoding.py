"""CSV that Excel opens with its values intact, and in which text never becomes a formula."""

import csv
import io
import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from app.core.clock import KUWAIT_TIME_ZONE
from app.core.enums import Language
from app.core.money import format_kwd

# Where the regional list separator is a semicolon, Excel also starts a cell after each one.
FORMULA_START = re.compile(r'(^|;)(?=[ "]*[=+\-@＝＋－＠])')


@dataclass(frozen=True)
class Label:
    en: str
    ar: str


CellValue = Label | str | int | Decimal | datetime | None


def encode_rows(rows: Iterable[Iterable[CellValue]], language: Language) -> bytes:
    buffer = io.StringIO()
    csv.writer(buffer).writerows([format_cell(value, language) for value in row] for row in rows)
    return buffer.getvalue().encode()


def format_cell(value: CellValue, language: Language) -> str:
    match value:
        case None:
            return ""
        case str():
            return escape_formulas(value)
        case Label():
            return value.ar if language is Language.AR else value.en
        case Decimal():
            return format_kwd(value)
        case datetime():
            return f"{value.astimezone(KUWAIT_TIME_ZONE):%Y-%m-%d %H:%M}"
        case int():
            return str(value)


def escape_formulas(text: str) -> str:
    """Put `text` on one line, with an apostrophe wherever a spreadsheet would start a formula."""
    return FORMULA_START.sub(r"\1'", " ".join(text.split()))
