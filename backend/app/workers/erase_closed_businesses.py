from app.repositories.businesses import lock_open_or_closed_business, read_business
from app.repositories.personal_data import erase_order_batch, find_unerased_business_id
from app.services.context import ServerContext

# Bounds one run, so that it ends before the next is due and does not delay a shutdown.
MAX_BATCHES_PER_RUN = 20


async def erase_closed_businesses(context: ServerContext) -> None:
    for _ in range(MAX_BATCHES_PER_RUN):
        async with context.session_factory.begin() as session:
            business_id = await find_unerased_business_id(session)
            if business_id is None:
                return
            await lock_open_or_closed_business(session, business_id)
            await erase_order_batch(session, await read_business(session, business_id))
