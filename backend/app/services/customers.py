"""Writes to saved customers."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.error_codes import FieldErrorCode
from app.core.errors import InvalidFieldsError
from app.database.text_search import build_search_text
from app.models.customers import Customer
from app.repositories.businesses import lock_business
from app.repositories.customers import (
    find_customer_by_phone,
    mark_customer_used,
    mark_customer_used_by_phone,
    read_customer,
)
from app.schemas.addresses import AddressInput
from app.schemas.customers import CustomerInput
from app.schemas.orders import OrderInput


def build_customer_columns(body: CustomerInput) -> dict[str, object]:
    return {**body.model_dump(), "search_text": build_search_text(body.name, body.phone)}


async def add_customer(
    session: AsyncSession, business_id: UUID, body: CustomerInput, now: datetime
) -> Customer:
    await lock_business(session, business_id)
    await check_phone_is_unused(session, business_id, body.phone)
    return await insert_customer(session, business_id, body, now)


async def edit_customer(
    session: AsyncSession, business_id: UUID, customer_id: UUID, body: CustomerInput
) -> Customer:
    await lock_business(session, business_id)
    customer = await read_customer(session, business_id, customer_id)
    if body.phone != customer.phone:
        await check_phone_is_unused(session, business_id, body.phone)
    customer.assign_columns(build_customer_columns(body))
    return customer


async def remove_customer(session: AsyncSession, business_id: UUID, customer_id: UUID) -> None:
    """Delete a customer. Its orders keep their copied details, with a null customer_id."""
    await lock_business(session, business_id)
    await session.delete(await read_customer(session, business_id, customer_id))


async def link_order_customer(
    session: AsyncSession, business_id: UUID, body: OrderInput, now: datetime
) -> UUID | None:
    """Return the id of a new order's saved customer, if any. The business must be locked."""
    if body.customer_id:
        await mark_customer_used(session, business_id, body.customer_id, now)
        return body.customer_id
    customer_id = await mark_customer_used_by_phone(session, business_id, body.customer_phone, now)
    if customer_id or not body.save_customer:
        return customer_id
    customer_input = CustomerInput(
        **body.model_dump(include=set(AddressInput.model_fields)),
        name=body.customer_name,
        phone=body.customer_phone,
        lat=body.drop_lat,
        lng=body.drop_lng,
    )
    return (await insert_customer(session, business_id, customer_input, now)).id


async def insert_customer(
    session: AsyncSession, business_id: UUID, body: CustomerInput, now: datetime
) -> Customer:
    columns = build_customer_columns(body)
    customer = Customer(**columns, id=uuid4(), business_id=business_id, last_used_at=now)
    session.add(customer)
    await session.flush()
    return customer


async def check_phone_is_unused(session: AsyncSession, business_id: UUID, phone: str) -> None:
    existing_customer = await find_customer_by_phone(session, business_id, phone)
    if existing_customer:
        raise InvalidFieldsError(
            f"phone: already belongs to customer_id={existing_customer.id}",
            fields={"phone": FieldErrorCode.PHONE_TAKEN},
        )
