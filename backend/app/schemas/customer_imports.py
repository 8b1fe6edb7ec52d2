from pydantic import Field

from app.core.error_codes import FieldErrorCode
from app.schemas.base import ResponseBody

MAX_LISTED_CUSTOMERS = 5
MAX_LISTED_REJECTIONS = 1000


class ImportedCustomer(ResponseBody):
    name: str
    phone: str
    area: str
    block: str


class RejectedRow(ResponseBody):
    row_number: int = Field(description="As a spreadsheet program shows it.")
    name: str | None
    fields: dict[str, FieldErrorCode] = Field(
        description="The cause for each rejected customer field, or under `row` for the whole row."
    )


class CustomerImportResult(ResponseBody):
    new_count: int
    existing_count: int = Field(description="Customers whose phone is already saved.")
    rejected_count: int
    new_customers: list[ImportedCustomer] = Field(description=f"The first {MAX_LISTED_CUSTOMERS}.")
    rejected_rows: list[RejectedRow] = Field(description=f"The first {MAX_LISTED_REJECTIONS}.")
    ignored_columns: list[str] = Field(description="The headers of the columns that are not read.")
