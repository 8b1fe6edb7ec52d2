from app.repositories.accounts import delete_expired_sign_ins
from app.repositories.rate_limits import delete_expired_counters
from app.services.context import ServerContext


async def delete_expired_rows(context: ServerContext) -> None:
    now = context.clock()
    async with context.session_factory.begin() as session:
        await delete_expired_sign_ins(session, now)
        await delete_expired_counters(session, now)
