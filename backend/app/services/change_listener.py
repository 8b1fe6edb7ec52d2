"""Fans PostgreSQL notifications out to this process's open sockets."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
import structlog

from app.repositories.events import CHANGE_CHANNEL

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30

logger = structlog.get_logger()


class ChangeListener:
    """A notification carries no data. It only signals subscribers to read the tables again."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._signals_by_business: defaultdict[str, set[asyncio.Event]] = defaultdict(set)

    @contextmanager
    def subscribe_to_business(self, business_id: UUID) -> Iterator[asyncio.Event]:
        change_signal = asyncio.Event()
        signals = self._signals_by_business[str(business_id)]
        signals.add(change_signal)
        try:
            yield change_signal
        finally:
            signals.remove(change_signal)
            if not signals:
                del self._signals_by_business[str(business_id)]

    async def listen_for_changes(self) -> None:
        """Run until cancelled, and reconnect whenever the connection is lost."""
        while True:
            try:
                await self._forward_notifications()
            except psycopg.Error as error:
                logger.warning("change_listener_disconnected", cause=type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, keepalives_idle=KEEPALIVE_IDLE_SECONDS
        ) as connection:
            await connection.execute(f"LISTEN {CHANGE_CHANNEL}")
            # Notifications sent while disconnected are lost, so every subscriber reads once.
            for business_id in self._signals_by_business:
                self._signal_subscribers(business_id)
            async for notification in connection.notifies():
                self._signal_subscribers(notification.payload)

    def _signal_subscribers(self, business_id: str) -> None:
        for change_signal in self._signals_by_business.get(business_id, ()):
            change_signal.set()
