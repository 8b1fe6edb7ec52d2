from datetime import datetime, timedelta

from sqlalchemy import bindparam, case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.database.rows import read_rows
from app.models.rate_limits import RateLimitCounter

HAS_ENDED = RateLimitCounter.resets_at <= bindparam("now")
NEW_RESETS_AT = bindparam("new_resets_at", type_=RateLimitCounter.resets_at.type)
INCREMENT_COUNTER = (
    insert(RateLimitCounter)
    .values(key=bindparam("key"), attempt_count=1, resets_at=NEW_RESETS_AT)
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key],
        set_={
            "attempt_count": case((HAS_ENDED, 1), else_=RateLimitCounter.attempt_count + 1),
            "resets_at": case((HAS_ENDED, NEW_RESETS_AT), else_=RateLimitCounter.resets_at),
        },
    )
    .returning(RateLimitCounter.attempt_count, RateLimitCounter.resets_at)
)


async def increment_counter(
    session: AsyncSession, key: str, window: timedelta, now: datetime
) -> tuple[int, datetime]:
    """Count one attempt, in a new window if the last one ended. Return the count and its reset."""
    parameters = {"key": key, "now": now, "new_resets_at": now + window}
    [row] = await read_rows(session, INCREMENT_COUNTER, parameters)
    return row["attempt_count"], row["resets_at"]


async def delete_counter(session: AsyncSession, key: str) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))


async def delete_expired_counters(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.resets_at <= now))
