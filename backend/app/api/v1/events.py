import asyncio
from contextlib import aclosing
from typing import Annotated

from fastapi import APIRouter, Query, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from app.api.dependencies import Context, MemberCaller, Transaction
from app.core.errors import BusinessRequiredError, UnauthenticatedError
from app.database.engine import DATABASE_UNAVAILABLE_ERRORS
from app.schemas.events import EventBatch, SequenceNumber, StreamSubscription
from app.services.context import ServerContext
from app.services.event_stream import read_event_batch, stream_event_batches

SUBSCRIPTION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter(prefix="/events")


@router.get("")
async def list_events(
    session: Transaction,
    member: MemberCaller,
    after_sequence: Annotated[SequenceNumber | None, Query()] = None,
) -> EventBatch:
    """Lists up to 100 status changes after `after_sequence`, oldest first.

    The WebSocket at `/api/v1/events/stream` sends the same batches. Its first message is
    `{"access_token": ..., "after_sequence": ...}`; a refused token closes it with code 4401.
    """
    return await read_event_batch(session, member.business_id, after_sequence)


@router.websocket("/stream")
async def stream_events(context: Context, websocket: WebSocket) -> None:
    # Accept first: a phone reports a refused handshake as 1006, without the close code.
    await websocket.accept()
    try:
        async with asyncio.timeout(SUBSCRIPTION_TIMEOUT_SECONDS):
            subscription = StreamSubscription.model_validate_json(await receive_text(websocket))
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_batches(context, websocket, subscription))
            tasks.create_task(wait_for_disconnect(websocket))
    except* (UnauthenticatedError, BusinessRequiredError):
        await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
    except* (TimeoutError, ValidationError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* DATABASE_UNAVAILABLE_ERRORS:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
    except* WebSocketDisconnect:
        pass


async def send_batches(
    context: ServerContext, websocket: WebSocket, subscription: StreamSubscription
) -> None:
    async with aclosing(stream_event_batches(context, subscription)) as batches:
        async for batch in batches:
            await websocket.send_text(batch.model_dump_json())


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while True:
        await receive_text(websocket)


async def receive_text(websocket: WebSocket) -> str:
    """Return the next message, or "" for a binary one, on which WebSocket.receive_text fails."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
