"""Reads the cell values of an XLSX workbook as text.

Calamine allocates every cell between a sheet's first and last value, so a file of a few kilobytes
can need gigabytes. Call this module only in a worker process, which has a memory limit.
"""

import io
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import date
from zipfile import BadZipFile, ZipFile

from python_calamine import (
    CalamineError,
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from app.core.error_codes import FieldErrorCode
from app.services.customer_import.sheets import MAX_COLUMN_COUNT, SheetRow, build_file_error

ZIP_SIGNATURE = b"PK\x03\x04"
# Enough for MAX_DATA_ROW_COUNT rows of about 20 filled columns.
MAX_UNCOMPRESSED_BYTE_COUNT = 60_000_000
MAX_CELL_COUNT = 20_000_000
MAX_SHEET_COUNT = 20
CORRUPT_WORKBOOK_ERRORS = (
    BadZipFile,
    CalamineError,
    NotImplementedError,
    OverflowError,
    ValueError,
)


def read_xlsx_sheets(content: bytes) -> list[Iterator[SheetRow]]:
    """Return the rows of each visible sheet. A formula is read as its saved result."""
    with convert_workbook_errors():
        check_workbook_size(content)
        workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
    sheet_names = [
        sheet.name
        for sheet in workbook.sheets_metadata
        if sheet.visible == SheetVisibleEnum.Visible and sheet.typ == SheetTypeEnum.WorkSheet
    ]
    return [read_sheet_rows(workbook, name) for name in sheet_names[:MAX_SHEET_COUNT]]


def check_workbook_size(content: bytes) -> None:
    with ZipFile(io.BytesIO(content)) as archive:
        byte_count = sum(entry.file_size for entry in archive.infolist())
    if byte_count > MAX_UNCOMPRESSED_BYTE_COUNT:
        raise build_file_error(
            FieldErrorCode.TOO_MANY_ROWS,
            f"uncompressed byte_count={byte_count} exceeds {MAX_UNCOMPRESSED_BYTE_COUNT}",
        )


def read_sheet_rows(workbook: CalamineWorkbook, sheet_name: str) -> Iterator[SheetRow]:
    with convert_workbook_errors():
        sheet = workbook.get_sheet_by_name(sheet_name, load_merged_cells=False)
        check_sheet_size(sheet)
        value_rows: Iterator[Sequence[object]] = sheet.iter_rows(preserve_errors=True)
        for number, values in enumerate(value_rows, start=1):
            cells = [format_cell(value) for value in values[:MAX_COLUMN_COUNT]]
            if any(map(str.strip, cells)):
                yield SheetRow(number, cells)


def check_sheet_size(sheet: CalamineSheet) -> None:
    cell_count = sheet.height * sheet.width
    if cell_count > MAX_CELL_COUNT:
        raise build_file_error(
            FieldErrorCode.TOO_MANY_CELLS, f"cell_count={cell_count} exceeds {MAX_CELL_COUNT}"
        )


def format_cell(value: object) -> str:
    match value:
        case float() if value.is_integer():
            return str(int(value))
        case date():
            return f"{value:%Y-%m-%d %H:%M:%S}"
        case CellError():
            return value.value
        case _:
            return str(value)


@contextmanager
def convert_workbook_errors() -> Iterator[None]:
    try:
        yield
    except BaseException as error:
        if code := find_error_code(error):
            raise build_file_error(code, f"invalid workbook ({type(error).__name__})") from error
        raise


def find_error_code(error: BaseException) -> FieldErrorCode | None:
    # Calamine has no importable type for its own, higher cell limit, or for a Rust panic.
    if isinstance(error, CalamineError) and str(error).startswith("Cell limit exceeded"):
        return FieldErrorCode.TOO_MANY_CELLS
    if isinstance(error, CORRUPT_WORKBOOK_ERRORS) or type(error).__name__ == "PanicException":
        return FieldErrorCode.UNREADABLE_SPREADSHEET
    return None
