"""Compares a file with the saved customers, and saves the new ones."""

from collections.abc import Awaitable, Callable
from functools import partial
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.repositories.businesses import lock_business
from app.repositories.customer_imports import insert_customers, read_saved_phones
from app.schemas.customer_imports import (
    MAX_LISTED_CUSTOMERS,
    MAX_LISTED_REJECTIONS,
    CustomerImportResult,
    ImportedCustomer,
)
from app.schemas.customers import CustomerInput
from app.services.context import ServerContext
from app.services.customer_import.file_parser import parse_customer_batches, read_table_in_worker
from app.services.customers import build_customer_columns

# Takes the customers of a batch, and returns those that were not saved before.
BatchHandler = Callable[[list[CustomerInput]], Awaitable[list[CustomerInput]]]


async def preview_customer_file(
    context: ServerContext, business_id: UUID, content: bytes
) -> CustomerImportResult:
    return await process_customer_file(content, partial(preview_batch, context, business_id))


async def import_customer_file(
    context: ServerContext, business_id: UUID, content: bytes
) -> CustomerImportResult:
    return await process_customer_file(content, partial(import_batch, context, business_id))


async def process_customer_file(content: bytes, handle_batch: BatchHandler) -> CustomerImportResult:
    """A file is refused before any batch is handled. Parsing continues during `handle_batch`."""
    table = await read_table_in_worker(content)
    customer_count, new_customers, rejected_rows = 0, [], []
    async for batch in parse_customer_batches(table):
        customer_count += len(batch.customers)
        rejected_rows += batch.rejected_rows
        new_customers += await handle_batch(batch.customers)
    listed_customers = new_customers[:MAX_LISTED_CUSTOMERS]
    return CustomerImportResult(
        new_count=len(new_customers),
        existing_count=customer_count - len(new_customers),
        rejected_count=len(rejected_rows),
        new_customers=[ImportedCustomer.model_validate(customer) for customer in listed_customers],
        rejected_rows=rejected_rows[:MAX_LISTED_REJECTIONS],
        ignored_columns=table.layout.ignored_headers,
    )


async def preview_batch(
    context: ServerContext, business_id: UUID, customers: list[CustomerInput]
) -> list[CustomerInput]:
    async with context.autocommit_session_factory() as session:
        return await find_new_customers(session, business_id, customers)


async def import_batch(
    context: ServerContext, business_id: UUID, customers: list[CustomerInput]
) -> list[CustomerInput]:
    async with context.session_factory.begin() as session:
        await lock_business(session, business_id)
        new_customers = await find_new_customers(session, business_id, customers)
        if new_customers:
            rows = [build_customer_columns(customer) for customer in new_customers]
            await insert_customers(session, business_id, rows, context.clock())
    return new_customers


async def find_new_customers(
    session: AsyncSession, business_id: UUID, customers: list[CustomerInput]
) -> list[CustomerInput]:
    phones = [customer.phone for customer in customers]
    saved_phones = await read_saved_phones(session, business_id, phones)
    return [customer for customer in customers if customer.phone not in saved_phones]
