"""Locates the customer table in an uploaded file: its sheet, header row and data rows."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace
from itertools import islice
from typing import Self

from app.core.error_codes import FieldErrorCode
from app.core.errors import InvalidFieldsError
from app.schemas.fields import CONTROL_CHARACTERS
from app.services.customer_import.cells import has_lost_arabic
from app.services.customer_import.columns import ColumnLayout, find_column_layout
from app.services.customer_import.csv_reader import read_csv_rows
from app.services.customer_import.sheets import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_DATA_ROW_COUNT,
    SheetRow,
    build_file_error,
)
from app.services.customer_import.xlsx_reader import ZIP_SIGNATURE, read_xlsx_sheets

# Many cells of a workbook can refer to one long string, so its size does not bound its text.
MAX_CHARACTER_COUNT = 60_000_000


@dataclass(frozen=True)
class CustomerTable:
    layout: ColumnLayout
    rows: list[SheetRow]
    header_cell_count: int
    # Exceeds header_cell_count when every data row ends with a separator.
    column_count: int

    def split_rows(self, row_count: int) -> Iterator[Self]:
        for start in range(0, len(self.rows), row_count):
            yield replace(self, rows=self.rows[start : start + row_count])

    def is_misaligned(self, row: SheetRow) -> bool:
        """Detect extra cells: an unquoted separator shifts later values into the wrong columns."""
        extra_text = "".join(row.cells[self.header_cell_count :]).strip()
        return bool(extra_text) or len(row.cells) > self.column_count


def read_customer_table(content: bytes) -> CustomerTable:
    """Return the table of the first sheet that has a header row."""
    searched_rows = []
    for rows in read_sheets(content):
        for row in islice(rows, HEADER_SEARCH_ROW_COUNT):
            if layout := find_column_layout(row.cells):
                return build_table(row, layout, read_data_rows(rows))
            searched_rows.append(row)
    raise build_missing_header_error(searched_rows)


def read_sheets(content: bytes) -> Iterable[Iterator[SheetRow]]:
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx_sheets(content)
    return [read_csv_rows(content)]


def read_data_rows(rows: Iterator[SheetRow]) -> list[SheetRow]:
    data_rows = list(islice(rows, MAX_DATA_ROW_COUNT + 1))
    if len(data_rows) > MAX_DATA_ROW_COUNT:
        raise build_file_error(
            FieldErrorCode.TOO_MANY_ROWS, f"expected at most {MAX_DATA_ROW_COUNT} data rows"
        )
    character_count = sum(len(cell) for row in data_rows for cell in row.cells)
    if character_count > MAX_CHARACTER_COUNT:
        raise build_file_error(
            FieldErrorCode.TOO_MANY_CELLS,
            f"character_count={character_count} exceeds {MAX_CHARACTER_COUNT}",
        )
    return data_rows


def build_table(header: SheetRow, layout: ColumnLayout, rows: list[SheetRow]) -> CustomerTable:
    # Concatenated lists repeat the header.
    data_rows = [row for row in rows if row.cells != header.cells]
    min_cell_count = min((len(row.cells) for row in data_rows), default=0)
    return CustomerTable(
        layout, data_rows, len(header.cells), max(len(header.cells), min_cell_count)
    )


def build_missing_header_error(searched_rows: Iterable[SheetRow]) -> InvalidFieldsError:
    text = " ".join(cell for row in searched_rows for cell in row.cells)
    if CONTROL_CHARACTERS.search(text):
        return build_file_error(
            FieldErrorCode.UNREADABLE_SPREADSHEET, "expected CSV or XLSX, found other binary data"
        )
    if has_lost_arabic(text):
        return build_file_error(
            FieldErrorCode.ARABIC_LOST, "the file's encoding replaced letters with question marks"
        )
    return build_file_error(
        FieldErrorCode.MISSING_COLUMNS,
        "expected a header row with name, phone, and either address or area, block and street",
    )
