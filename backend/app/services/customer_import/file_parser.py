"""Converts an uploaded file to customers with distinct phones, and rejected rows."""

from collections.abc import AsyncIterator
from dataclasses import dataclass, field

from anyio import BrokenWorkerProcess

from app.core.error_codes import FieldErrorCode
from app.core.worker_processes import MAX_WORKER_MEMORY_BYTES, map_in_workers, run_in_worker
from app.schemas.customer_imports import RejectedRow
from app.schemas.customers import CustomerInput
from app.services.customer_import.row_parser import CustomerRow, parse_customer_rows
from app.services.customer_import.sheets import build_file_error
from app.services.customer_import.table import CustomerTable, read_customer_table

# Saving a batch holds the business's lock, so its size bounds the delay of that business's orders.
BATCH_ROW_COUNT = 1000


@dataclass(frozen=True)
class CustomerBatch:
    customers: list[CustomerInput] = field(default_factory=list)
    rejected_rows: list[RejectedRow] = field(default_factory=list)


async def read_table_in_worker(content: bytes) -> CustomerTable:
    try:
        return await run_in_worker(read_customer_table, content)
    except (BrokenWorkerProcess, MemoryError) as error:
        raise build_file_error(
            FieldErrorCode.TOO_MANY_CELLS,
            f"reading needs more than {MAX_WORKER_MEMORY_BYTES} bytes of memory",
        ) from error


async def parse_customer_batches(table: CustomerTable) -> AsyncIterator[CustomerBatch]:
    """The first valid row of a phone is kept. A later identical row is skipped."""
    customers_by_phone: dict[str, CustomerInput] = {}
    async for rows in map_in_workers(parse_customer_rows, table.split_rows(BATCH_ROW_COUNT)):
        batch = CustomerBatch()
        for row in rows:
            if isinstance(row, RejectedRow):
                batch.rejected_rows.append(row)
            elif row.customer.phone not in customers_by_phone:
                customers_by_phone[row.customer.phone] = row.customer
                batch.customers.append(row.customer)
            elif row.customer != customers_by_phone[row.customer.phone]:
                batch.rejected_rows.append(build_duplicate_rejection(row))
        yield batch


def build_duplicate_rejection(row: CustomerRow) -> RejectedRow:
    fields = {"phone": FieldErrorCode.DUPLICATE_PHONE}
    return RejectedRow(row_number=row.number, name=row.customer.name, fields=fields)
