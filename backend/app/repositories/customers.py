from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import RecordNotFoundError
from app.database.text_search import match_search_text
from app.models.customers import Customer
from app.repositories.time_pages import read_time_page
from app.schemas.base import Page
from app.schemas.customers import CustomerQuery, CustomerResponse


def select_customers(business_id: UUID) -> Select[Customer]:
    return select(Customer).where(Customer.business_id == business_id)


async def read_customer_page(
    session: AsyncSession, business_id: UUID, query: CustomerQuery
) -> Page[CustomerResponse]:
    """Return the most recently used customers first."""
    columns = Customer.get_columns([*CustomerResponse.model_fields, "last_used_at"])
    statement = select_customers(business_id).with_only_columns(*columns)
    if query.search:
        statement = statement.where(match_search_text(Customer.search_text, query.search))
    sort_columns = (Customer.last_used_at, Customer.id)
    page = await read_time_page(session, statement, sort_columns, query, is_descending=True)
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
