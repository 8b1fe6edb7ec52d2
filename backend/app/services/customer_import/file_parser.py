"""Converts an uploaded file to customers with distinct phones, and rejected rows."""

from dataclasses import dataclass

from app.core.error_codes import FieldErrorCode
from app.schemas.customer_imports import RejectedRow
from app.schemas.customers import CustomerInput
from app.services.customer_import.row_parser import build_rejection, parse_customer_row
from app.services.customer_import.table import read_customer_table


@dataclass(frozen=True)
class CustomerFile:
    customers_by_phone: dict[str, CustomerInput]
    rejected_rows: list[RejectedRow]
    ignored_columns: list[str]


def parse_customer_file(content: bytes) -> CustomerFile:
    """The first valid row of a phone is kept. A later identical row is skipped."""
    table = read_customer_table(content)
    customers_by_phone: dict[str, CustomerInput] = {}
    rejected_rows = []
    for row in table.rows:
        result = parse_customer_row(table, row)
        if isinstance(result, RejectedRow):
            rejected_rows.append(result)
        elif result.phone not in customers_by_phone:
            customers_by_phone[result.phone] = result
        elif result != customers_by_phone[result.phone]:
            fields = {"phone": FieldErrorCode.DUPLICATE_PHONE}
            rejected_rows.append(build_rejection(table, row, fields))
    return CustomerFile(customers_by_phone, rejected_rows, table.layout.ignored_headers)
