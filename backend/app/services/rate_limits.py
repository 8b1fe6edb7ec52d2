"""Attempt limits that hold across server processes."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from math import ceil

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.credentials import compute_sha256
from app.core.errors import RateLimitedError
from app.repositories.rate_limits import increment_counter
from app.services.context import ServerContext


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    def build_key(self, subject: str) -> str:
        return f"{self.name}:{compute_sha256(subject)}"


async def enforce_rate_limit(context: ServerContext, limit: RateLimit, subject: str) -> None:
    """Count an attempt in its own transaction, so that it also counts if the request fails."""
    async with context.session_factory.begin() as session:
        await count_attempt(session, limit, subject, context.clock())


async def count_attempt(
    session: AsyncSession, limit: RateLimit, subject: str, now: datetime
) -> int:
    """Return the attempt's number within the window, or raise if it is over the limit."""
    key = limit.build_key(subject)
    attempt_count, resets_at = await increment_counter(session, key, limit.window, now)
    if attempt_count > limit.max_attempts:
        raise RateLimitedError(
            f"limit={limit.name} allows {limit.max_attempts} attempts per {limit.window}",
            headers={"Retry-After": str(ceil((resets_at - now).total_seconds()))},
        )
    return attempt_count
