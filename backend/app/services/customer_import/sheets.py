"""What the CSV and XLSX readers share: the row type, the row limits and the file-level error."""

from dataclasses import dataclass

from app.core.error_codes import FieldErrorCode
from app.core.errors import InvalidFieldsError

MAX_DATA_ROW_COUNT = 50_000
HEADER_SEARCH_ROW_COUNT = 30
MAX_COLUMN_COUNT = 100


@dataclass(frozen=True)
class SheetRow:
    """A non-empty row. `number` starts at 1 and counts empty rows, as a spreadsheet does."""

    number: int
    cells: list[str]


def build_file_error(code: FieldErrorCode, message: str) -> InvalidFieldsError:
    return InvalidFieldsError(f"file: {message}", fields={"file": code})
