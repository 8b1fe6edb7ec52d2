"""Reads the cell values of an XLSX workbook as text."""

import io
import zlib
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

from openpyxl import load_workbook

from app.core.error_codes import FieldErrorCode
from app.services.customer_import.sheets import (
    MAX_COLUMN_COUNT,
    MAX_DATA_ROW_COUNT,
    SheetRow,
    build_file_error,
)

ZIP_SIGNATURE = b"PK\x03\x04"
# Enough for MAX_DATA_ROW_COUNT rows of about 20 filled columns.
MAX_UNCOMPRESSED_BYTE_COUNT = 60_000_000
MAX_EXCEL_ROW_NUMBER = 1_048_576
# openpyxl has no error type for a corrupt workbook; the errors of its parsers propagate.
CORRUPT_WORKBOOK_ERRORS = (
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    ParseError,
    RuntimeError,
    TypeError,
    ValueError,
    zlib.error,
)


def read_xlsx_sheets(content: bytes) -> Iterator[Iterator[SheetRow]]:
    """Yield the rows of each visible sheet. A formula is read as its saved result."""
    with convert_workbook_errors():
        check_workbook_size(content)
        workbook = load_workbook(
            io.BytesIO(content), read_only=True, data_only=True, keep_links=False
        )
    for sheet in workbook.worksheets:
        if sheet.sheet_state == "visible":
            # Explicit bounds replace the declared dimensions, which some exporters write wrongly.
            value_rows = sheet.iter_rows(
                max_row=MAX_EXCEL_ROW_NUMBER, max_col=MAX_COLUMN_COUNT, values_only=True
            )
            yield convert_value_rows(value_rows)


def check_workbook_size(content: bytes) -> None:
    """Refuse an oversized workbook without parsing its XML, which takes seconds."""
    with ZipFile(io.BytesIO(content)) as archive:
        byte_count = sum(entry.file_size for entry in archive.infolist())
        if byte_count > MAX_UNCOMPRESSED_BYTE_COUNT:
            raise build_file_error(
                FieldErrorCode.TOO_MANY_ROWS,
                f"uncompressed byte_count={byte_count} exceeds {MAX_UNCOMPRESSED_BYTE_COUNT}",
            )
        row_count = max(count_filled_rows(archive.read(entry)) for entry in archive.infolist())
    if row_count > MAX_DATA_ROW_COUNT + 1:
        raise build_file_error(
            FieldErrorCode.TOO_MANY_ROWS,
            f"row_count={row_count} exceeds a header and {MAX_DATA_ROW_COUNT} rows",
        )


def count_filled_rows(sheet_xml: bytes) -> int:
    """Count the rows that have a value (<v>) or an inline string (<is>), not only formatting."""
    return sum(b"</v>" in row or b"</is>" in row for row in sheet_xml.split(b"</row>"))


def convert_value_rows(value_rows: Iterable[Sequence[object]]) -> Iterator[SheetRow]:
    with convert_workbook_errors():
        for number, values in enumerate(value_rows, start=1):
            if not any(values):
                continue
            cells = ["" if value is None else str(value) for value in values]
            if "".join(cells).strip():
                yield SheetRow(number, cells)


@contextmanager
def convert_workbook_errors() -> Iterator[None]:
    try:
        yield
    except CORRUPT_WORKBOOK_ERRORS as error:
        raise build_file_error(
            FieldErrorCode.UNREADABLE_SPREADSHEET, f"invalid XLSX workbook ({type(error).__name__})"
        ) from error
