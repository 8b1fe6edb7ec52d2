"""A pasted message as order fields, completed from the business's saved customers."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.models.customers import Customer
from app.repositories.customers import find_customer_by_phone
from app.schemas.parsed_orders import ParsedOrder
from app.services.message_parser import parse_message

SAVED_ADDRESS_FIELDS = ("area", "block", "street", "avenue", "building", "floor", "apartment")


async def parse_order_message(
    session: AsyncSession, business_id: UUID, message_text: str
) -> ParsedOrder:
    message = parse_message(message_text)
    order = ParsedOrder.model_validate(message)
    if message.customer_phone is None:
        return order
    customer = await find_customer_by_phone(session, business_id, message.customer_phone)
    if customer is None:
        return order
    order.customer_id = customer.id
    order.customer_name = message.customer_name or customer.name
    if not message.has_address:
        copy_saved_address(customer, order)
    return order


def copy_saved_address(customer: Customer, order: ParsedOrder) -> None:
    for field in SAVED_ADDRESS_FIELDS:
        setattr(order, field, getattr(customer, field))
    order.drop_lat, order.drop_lng = customer.lat, customer.lng
    if customer.notes != order.notes:
        order.notes = "\n".join(filter(None, (customer.notes, order.notes)))
