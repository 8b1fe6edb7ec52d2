from uuid import UUID

from sqlalchemy import Select, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import RecordNotFoundError
from app.database.text_search import match_search_text
from app.models.customers import Customer
from app.schemas.base import Page
from app.schemas.customers import CustomerQuery, CustomerResponse
from app.schemas.pagination import TIME_CURSOR


def select_customers(business_id: UUID) -> Select[Customer]:
    return select(Customer).where(Customer.business_id == business_id)


async def read_customer_page(
    session: AsyncSession, business_id: UUID, query: CustomerQuery
) -> Page[CustomerResponse]:
    """Return the most recently used customers first."""
    statement = (
        select_customers(business_id)
        .order_by(Customer.last_used_at.desc(), Customer.id.desc())
        .limit(query.limit + 1)
    )
    if query.search:
        statement = statement.where(match_search_text(Customer.search_text, query.search))
    if query.cursor:
        last_key = TIME_CURSOR.decode_cursor(query.cursor)
        statement = statement.where(tuple_(Customer.last_used_at, Customer.id) < last_key)
    rows = (await session.scalars(statement)).all()
    return Page[CustomerResponse].model_validate(
        TIME_CURSOR.split_page(rows, query.limit, lambda row: (row.last_used_at, row.id))
    )


async def read_customer(session: AsyncSession, business_id: UUID, customer_id: UUID) -> Customer:
    customer = await session.scalar(select_customers(business_id).where(Customer.id == customer_id))
    if customer is None:
        raise RecordNotFoundError(f"customer_id={customer_id} does not exist")
    return customer


async def find_customer_by_phone(
    session: AsyncSession, business_id: UUID, phone: str
) -> Customer | None:
    return await session.scalar(select_customers(business_id).where(Customer.phone == phone))
