"""A round trip is the largest cost of the busiest routes. Each count includes authentication."""

import pytest
from sqlalchemy import event

from tests.helpers import ORDER_BODY, advance_order, get_json, parse_success, post_event


@pytest.fixture
def count_statements(engine):
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    async def count_statements(request):
        statements.clear()
        parse_success(await request)
        return len(statements)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement, named=True)
    yield count_statements
    event.remove(engine.sync_engine, "before_cursor_execute", record_statement)


async def test_order_list_takes_2_statements(owner_client, order, count_statements):
    assert await count_statements(owner_client.get("/orders")) == 2


async def test_order_detail_takes_2_statements(owner_client, order, count_statements):
    assert await count_statements(owner_client.get(f"/orders/{order['id']}")) == 2


async def test_order_creation_takes_6_statements(owner_client, count_statements):
    request = owner_client.post("/orders", json=ORDER_BODY, headers={"Idempotency-Key": "key-1"})

    assert await count_statements(request) == 6


async def test_acceptance_takes_4_statements(company_client, order, count_statements):
    assert await count_statements(post_event(company_client, order, "accepted")) == 4


@pytest.mark.parametrize(
    ("current_status", "next_status"),
    [("accepted", "picked_up"), ("picked_up", "in_transit"), ("in_transit", "delivered")],
)
async def test_status_event_with_position_takes_4_statements(
    company_client, order, count_statements, current_status, next_status
):
    await advance_order(company_client, order, current_status)

    request = post_event(company_client, order, next_status, lat=29.3, lng=48.0)

    assert await count_statements(request) == 4


async def test_order_list_with_api_token_takes_3_statements(storefront_client, count_statements):
    # The first request of each minute also writes the token's last_used_at.
    await get_json(storefront_client, "/orders")

    assert await count_statements(storefront_client.get("/orders")) == 3
