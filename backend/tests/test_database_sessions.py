import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import OperationalError

from app.database.engine import use_custom_plans
from tests.fixtures.database import POOL_SIZE


async def count_transactions(session_factory):
    """Return the number of transactions in which one session runs two statements."""
    async with session_factory.begin() as session:
        return len({await session.scalar(select(func.txid_current())) for _ in range(2)})


async def test_autocommit_session_opens_no_transaction(context):
    assert await count_transactions(context.autocommit_session_factory) == 2


async def test_autocommit_does_not_outlast_its_session(context):
    for _ in range(POOL_SIZE):
        await count_transactions(context.autocommit_session_factory)

    assert await count_transactions(context.session_factory) == 1


async def test_connection_left_in_autocommit_is_not_reused(context):
    async with context.engine.connect() as connection:
        await (await connection.get_raw_connection()).driver_connection.set_autocommit(True)

    counts = {await count_transactions(context.session_factory) for _ in range(POOL_SIZE)}

    assert counts == {1}


async def test_lost_autocommit_connection_raises_operational_error(context):
    with pytest.raises(OperationalError):
        async with context.autocommit_session_factory.begin() as session, use_custom_plans(session):
            await session.execute(select(func.pg_terminate_backend(func.pg_backend_pid())))


async def test_repeated_statement_is_not_prepared_under_custom_plans(context):
    async with context.session_factory.begin() as session, use_custom_plans(session):
        for _ in range(20):
            await session.execute(text("SELECT 42"))

        statements = await session.scalars(text("SELECT statement FROM pg_prepared_statements"))

    assert "SELECT 42" not in statements.all()


@pytest.mark.parametrize(
    ("search_text", "expected_substrings"),
    [("", []), ("a", ["a"]), ("نور", ["ن", "و", "ر", "نو", "ور"])],
)
async def test_short_substrings_have_one_or_two_characters(
    engine, search_text, expected_substrings
):
    async with engine.connect() as connection:
        substrings = await connection.scalar(select(func.list_short_substrings(search_text)))

    assert substrings == expected_substrings
