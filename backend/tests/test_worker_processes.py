import os
import sys

import pytest
from anyio import BrokenWorkerProcess

from app.core.worker_processes import map_in_workers, run_in_worker


async def test_results_keep_the_order_of_the_arguments():
    results = [result async for result in map_in_workers(str.upper, "abcdefg")]

    assert results == ["A", "B", "C", "D", "E", "F", "G"]


@pytest.mark.skipif(sys.platform != "linux", reason="the memory limit is set on Linux only")
async def test_allocation_past_the_memory_limit_raises_memory_error():
    with pytest.raises(MemoryError):
        await run_in_worker(bytes, 1_000_000_000)


async def test_worker_that_exits_is_replaced():
    with pytest.raises(BrokenWorkerProcess):
        await run_in_worker(os._exit, 1)

    assert await run_in_worker(abs, -1) == 1
