"""Reads CSV in the encodings and with the separators that Excel saves."""

import codecs
import csv
import io
import re
from collections.abc import Iterator
from itertools import islice

from app.core.error_codes import FieldErrorCode
from app.services.customer_import.columns import find_header_field
from app.services.customer_import.sheets import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    SheetRow,
    build_file_error,
)

SEPARATORS = ",;\t|؛"
# Excel does not show this line, so it has no row number.
SEPARATOR_DECLARATION = re.compile(r'"?sep=([^"\r\n])[^\r\n]*(\r\n|\r|\n)', re.IGNORECASE)


def read_csv_rows(content: bytes) -> Iterator[SheetRow]:
    text = decode_text(content)
    if declaration := SEPARATOR_DECLARATION.match(text):
        return split_rows(text[declaration.end() :], separator=declaration[1])
    return split_rows(text, detect_separator(text))


def decode_text(content: bytes) -> str:
    is_utf_16 = content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE))
    try:
        return content.decode("utf-16" if is_utf_16 else "utf-8-sig")
    except UnicodeDecodeError:
        return content.decode("windows-1256")


def detect_separator(text: str) -> str:
    """Return the separator that splits the leading lines into the most known headers."""
    lines = (line for line in io.StringIO(text, newline="") if line.strip())
    leading_lines = list(islice(lines, HEADER_SEARCH_ROW_COUNT))

    def count_known_headers(separator: str) -> int:
        cells = (cell for line in leading_lines for cell in line.split(separator, MAX_COLUMN_COUNT))
        return sum(find_header_field(cell) is not None for cell in cells)

    return max(SEPARATORS, key=count_known_headers)


def split_rows(text: str, separator: str) -> Iterator[SheetRow]:
    # Without strict=True, an unclosed quote silently joins all later rows into one cell.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=separator, skipinitialspace=True, strict=True
    )
    try:
        for number, cells in enumerate(reader, start=1):
            if "".join(cells).strip():
                yield SheetRow(number, cells)
    except csv.Error as error:
        raise build_file_error(
            FieldErrorCode.UNREADABLE_SPREADSHEET, f"invalid CSV at line={reader.line_num}: {error}"
        ) from error
