from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import RecordNotFoundError
from app.database.rows import find_row
from app.database.text_search import build_search
from app.models.customers import Customer
from app.repositories.time_pages import read_time_page
from app.schemas.base import Page
from app.schemas.customers import CustomerQuery, CustomerResponse

# Among 100,000 customers, a term that fills no page from these rows has fewer matches than this.
SEARCH_SCAN_ROW_COUNT = 1500

MARK_USED = (
    update(Customer)
    .where(Customer.business_id == bindparam("customer_business_id"))
    .values(last_used_at=bindparam("now"))
    .returning(Customer.id)
)
MARK_USED_BY_ID = MARK_USED.where(Customer.id == bindparam("customer_id"))
MARK_USED_BY_PHONE = MARK_USED.where(Customer.phone == bindparam("customer_phone"))


def select_customers(business_id: UUID) -> Select[Customer]:
    return select(Customer).where(Customer.business_id == business_id)


async def read_customer_page(
    session: AsyncSession, business_id: UUID, query: CustomerQuery
) -> Page[CustomerResponse]:
    """Return the most recently used customers first."""
    columns = Customer.get_columns([*CustomerResponse.model_fields, "last_used_at"])
    statement = select_customers(business_id).with_only_columns(*columns)
    search = None
    if query.search:
        search = build_search(
            Customer.search_text, query.search, scan_row_count=SEARCH_SCAN_ROW_COUNT
        )
    sort_columns = (Customer.last_used_at, Customer.id)
    page = await read_time_page(
        session, statement, sort_columns, query, is_descending=True, search=search
    )
    return Page[CustomerResponse].model_validate(page)


async def read_customer(session: AsyncSession, business_id: UUID, customer_id: UUID) -> Customer:
    customer = await session.scalar(select_customers(business_id).where(Customer.id == customer_id))
    if customer is None:
        raise RecordNotFoundError(f"customer_id={customer_id} does not exist")
    return customer


async def find_customer_by_phone(
    session: AsyncSession, business_id: UUID, phone: str
) -> Customer | None:
    return await session.scalar(select_customers(business_id).where(Customer.phone == phone))


async def mark_customer_used(
    session: AsyncSession, business_id: UUID, customer_id: UUID, now: datetime
) -> None:
    parameters = {"customer_business_id": business_id, "customer_id": customer_id, "now": now}
    if await find_row(session, MARK_USED_BY_ID, parameters) is None:
        raise RecordNotFoundError(f"customer_id={customer_id} does not exist")


async def mark_customer_used_by_phone(
    session: AsyncSession, business_id: UUID, phone: str, now: datetime
) -> UUID | None:
    """Return the id of the customer who has `phone`, if any."""
    parameters = {"customer_business_id": business_id, "customer_phone": phone, "now": now}
    row = await find_row(session, MARK_USED_BY_PHONE, parameters)
    return row["id"] if row else None
