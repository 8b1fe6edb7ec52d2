"""Real sockets on loopback, for what an in-process transport cannot carry."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager

import uvicorn

from dev.settings import LOOPBACK_ADDRESS

# Shorter than the stream's heartbeat, so that only a notification can deliver in time.
RECEIVE_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def serve_on_loopback(app, lifespan="on"):
    """Run an ASGI app on uvicorn and yield its host:port."""
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(app, lifespan=lifespan, log_config=None))
        server_task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"{LOOPBACK_ADDRESS}:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await server_task


async def receive_batch(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def receive_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
    return websocket.close_code
