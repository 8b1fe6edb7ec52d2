"""The connection pool and its sessions."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import event, exc
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from app.core.settings import DatabaseSettings

SessionFactory = async_sessionmaker[AsyncSession]
# A lost connection, and an exhausted pool.
DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.TimeoutError)


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    engine = create_async_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Bound values include customer details, which must stay out of logged errors.
        hide_parameters=True,
        # Responses give times in UTC, whatever time zone the database server is set to.
        connect_args={"options": "-c timezone=UTC"},
    )
    event.listen(engine.sync_engine.pool, "checkout", discard_autocommit_connection)
    return engine


def discard_autocommit_connection(connection: DBAPIConnection, *_pool_state: object) -> None:
    """A task cancelled while it enables autocommit returns its connection without a reset."""
    if connection.autocommit:
        raise exc.DisconnectionError("a pooled connection has autocommit=True")


def create_session_factory(engine: AsyncEngine, **execution_options: str) -> SessionFactory:
    # With close_resets_only=False, use of a closed session raises instead of leaking a connection.
    return async_sessionmaker(
        engine, expire_on_commit=False, close_resets_only=False, execution_options=execution_options
    )


@asynccontextmanager
async def use_custom_plans(session: AsyncSession) -> AsyncIterator[None]:
    """Send statements unprepared, so that PostgreSQL plans each for its parameter values.

    A prepared statement can switch to one generic plan, which suits a common search term or a
    rare one but never both.
    """
    connection = await session.connection()
    driver_connection = (await connection.get_raw_connection()).driver_connection
    assert driver_connection is not None
    prepare_threshold = driver_connection.prepare_threshold
    driver_connection.prepare_threshold = None
    try:
        yield
    finally:
        driver_connection.prepare_threshold = prepare_threshold
