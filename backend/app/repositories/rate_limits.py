from datetime import datetime, timedelta

from sqlalchemy import Row, case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.rate_limits import RateLimitCounter


async def increment_counter(
    session: AsyncSession, key: str, window: timedelta, now: datetime
) -> Row[int, datetime]:
    """Count one attempt, in a new window if the last one ended. Return the count and its reset."""
    has_ended = RateLimitCounter.resets_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key=key, attempt_count=1, resets_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((has_ended, 1), else_=RateLimitCounter.attempt_count + 1),
                "resets_at": case((has_ended, now + window), else_=RateLimitCounter.resets_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.resets_at)
    )
    return (await session.execute(statement)).one()


async def delete_counter(session: AsyncSession, key: str) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))


async def delete_expired_counters(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.resets_at <= now))
