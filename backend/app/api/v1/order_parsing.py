from fastapi import APIRouter

from app.api.dependencies import MerchantCaller, Transaction
from app.schemas.parsed_orders import OrderMessageInput, ParsedOrder
from app.services.order_parsing import parse_order_message

router = APIRouter(prefix="/orders")


@router.post("/parse")
async def parse_order(
    session: Transaction, actor: MerchantCaller, body: OrderMessageInput
) -> ParsedOrder:
    """Reads order fields from a chat message. Saves nothing and fetches no link."""
    return await parse_order_message(session, actor.business_id, body.message_text)
