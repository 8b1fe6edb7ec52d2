"""Attempt limits that hold across server processes."""

from dataclasses import dataclass
from datetime import timedelta
from math import ceil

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
    """Count one attempt by `subject`, in its own transaction so that a refused request counts.

    Call this before the request's session has run a statement. A request that holds one pooled
    connection while it waits for a second can exhaust the pool.
    """
    now = context.clock()
    async with context.session_factory.begin() as session:
        attempt_count, resets_at = await increment_counter(
            session, limit.build_key(subject), limit.window, now
        )
    if attempt_count > limit.max_attempts:
        raise RateLimitedError(
            f"limit={limit.name} allows {limit.max_attempts} attempts per {limit.window}",
            headers={"Retry-After": str(ceil((resets_at - now).total_seconds()))},
        )
