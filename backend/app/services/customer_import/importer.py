"""Compares a file with the saved customers, and saves the new ones."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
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
from app.services.customer_import.file_parser import CustomerFile, parse_customer_file
from app.services.customers import build_customer_columns

# A batch holds the business's lock, so its size bounds the delay of that business's orders.
INSERT_BATCH_SIZE = 1000
# Bounds the memory and CPU time that simultaneous imports take from other routes.
PARSING_EXECUTOR = ThreadPoolExecutor(max_workers=2)


async def preview_customer_file(
    context: ServerContext, business_id: UUID, content: bytes
) -> CustomerImportResult:
    customer_file = await parse_in_thread(content)
    customers = list(customer_file.customers_by_phone.values())
    async with context.session_factory.begin() as session:
        new_customers = await find_new_customers(session, business_id, customers)
    return build_import_result(customer_file, new_customers)


async def import_customer_file(
    context: ServerContext, business_id: UUID, content: bytes
) -> CustomerImportResult:
    customer_file = await parse_in_thread(content)
    customers = list(customer_file.customers_by_phone.values())
    new_customers = []
    for start in range(0, len(customers), INSERT_BATCH_SIZE):
        batch = customers[start : start + INSERT_BATCH_SIZE]
        new_customers += await save_new_customers(context, business_id, batch)
    return build_import_result(customer_file, new_customers)


async def save_new_customers(
    context: ServerContext, business_id: UUID, customers: list[CustomerInput]
) -> list[CustomerInput]:
    async with context.session_factory.begin() as session:
        await lock_business(session, business_id)
        new_customers = await find_new_customers(session, business_id, customers)
        if new_customers:
            rows = [build_customer_columns(customer) for customer in new_customers]
            await insert_customers(session, business_id, rows, context.clock())
    return new_customers


async def parse_in_thread(content: bytes) -> CustomerFile:
    return await asyncio.wrap_future(PARSING_EXECUTOR.submit(parse_customer_file, content))


async def find_new_customers(
    session: AsyncSession, business_id: UUID, customers: list[CustomerInput]
) -> list[CustomerInput]:
    phones = [customer.phone for customer in customers]
    saved_phones = await read_saved_phones(session, business_id, phones)
    return [customer for customer in customers if customer.phone not in saved_phones]


def build_import_result(
    customer_file: CustomerFile, new_customers: list[CustomerInput]
) -> CustomerImportResult:
    listed_customers = new_customers[:MAX_LISTED_CUSTOMERS]
    return CustomerImportResult(
        new_count=len(new_customers),
        existing_count=len(customer_file.customers_by_phone) - len(new_customers),
        rejected_count=len(customer_file.rejected_rows),
        new_customers=[ImportedCustomer.model_validate(customer) for customer in listed_customers],
        rejected_rows=customer_file.rejected_rows[:MAX_LISTED_REJECTIONS],
        ignored_columns=customer_file.ignored_columns,
    )
