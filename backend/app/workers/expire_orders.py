from app.repositories.orders import read_overdue_order_ids
from app.services.context import ServerContext
from app.services.order_cancellation import expire_order


async def expire_orders(context: ServerContext) -> None:
    """Expire every overdue order, each in its own transaction so that locks stay short."""
    async with context.session_factory.begin() as session:
        order_ids = await read_overdue_order_ids(session, context.clock())
    for order_id in order_ids:
        async with context.session_factory.begin() as session:
            await expire_order(session, order_id, context.clock())
