"""Runs CPU-bound work on untrusted input outside the server's process, so it delays no request."""

import asyncio
import sys
from collections import deque
from collections.abc import AsyncIterator, Callable, Iterable
from typing import TypeVar

from anyio import CapacityLimiter, to_process

WORKER_COUNT = 2
WORKER_LIMITER = CapacityLimiter(WORKER_COUNT)
MAX_WORKER_MEMORY_BYTES = 1_000_000_000

ArgumentT = TypeVar("ArgumentT")
ResultT = TypeVar("ResultT")


async def run_in_worker(function: Callable[[ArgumentT], ResultT], argument: ArgumentT) -> ResultT:
    """Past the memory limit, raises MemoryError, or BrokenWorkerProcess if native code aborts."""
    return await to_process.run_sync(
        call_with_memory_limit, function, argument, limiter=WORKER_LIMITER
    )


async def map_in_workers(
    function: Callable[[ArgumentT], ResultT], arguments: Iterable[ArgumentT]
) -> AsyncIterator[ResultT]:
    """Yield the results in order. Few calls are queued at once, so concurrent callers alternate."""
    tasks: deque[asyncio.Task[ResultT]] = deque()
    try:
        for argument in arguments:
            tasks.append(asyncio.create_task(run_in_worker(function, argument)))
            if len(tasks) > WORKER_COUNT:
                yield await tasks.popleft()
        while tasks:
            yield await tasks.popleft()
    finally:
        for task in tasks:
            task.cancel()


def call_with_memory_limit(
    function: Callable[[ArgumentT], ResultT], argument: ArgumentT
) -> ResultT:
    if sys.platform == "linux":
        import resource

        resource.setrlimit(resource.RLIMIT_AS, (MAX_WORKER_MEMORY_BYTES, MAX_WORKER_MEMORY_BYTES))
    return function(argument)
