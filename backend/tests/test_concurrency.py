"""Each request here runs on its own PostgreSQL connection, from a pool of 5."""

import asyncio

import pytest

from app.workers.expire_orders import expire_orders
from tests.helpers import (
    ORDER_BODY,
    advance_order,
    count_status_codes,
    get_json,
    list_field,
    post_event,
)


async def post_orders(client, request_count, headers=None):
    requests = [
        client.post("/orders", json=ORDER_BODY, headers=headers) for _ in range(request_count)
    ]
    return await asyncio.gather(*requests)


async def test_simultaneous_orders_never_overdraw(owner_client):
    responses = await post_orders(owner_client, 20)

    assert count_status_codes(responses) == {201: 5, 409: 15}
    assert (await get_json(owner_client, "/wallet"))["available_kwd"] == "1.250"


async def test_one_of_many_accepts_wins(create_company_client, order):
    clients = [await create_company_client(f"Company {index}") for index in range(8)]

    responses = await asyncio.gather(*(post_event(client, order, "accepted") for client in clients))

    assert count_status_codes(responses) == {200: 1, 409: 7}


async def test_repeated_key_makes_one_order(owner_client):
    responses = await post_orders(owner_client, 8, {"Idempotency-Key": "key-1"})

    assert [response.json()["number"] for response in responses] == [1] * 8


@pytest.mark.parametrize("step", [1, -1], ids=["cancel first", "pickup first"])
async def test_cancel_racing_pickup_settles_once(owner_client, company_client, order, step):
    await advance_order(company_client, order, "accepted")
    requests = [
        owner_client.post(f"/orders/{order['id']}/cancel"),
        post_event(company_client, order, "picked_up"),
    ]

    responses = await asyncio.gather(*requests[::step])

    [status] = await list_field(owner_client, "/orders", "status")
    held_kwd = (await get_json(owner_client, "/wallet"))["held_kwd"]
    assert count_status_codes(responses) == {200: 1, 409: 1}
    assert (status, held_kwd) in [("cancelled", "0.000"), ("picked_up", "1.750")]


async def test_more_requests_than_pooled_connections_all_complete(create_owner):
    client = await create_owner("busy@example.com", "1000")

    responses = await post_orders(client, 100)

    assert sorted(response.json()["number"] for response in responses) == list(range(1, 101))


async def test_simultaneous_expiry_jobs_expire_once(context, clock, owner_client, order):
    clock.advance_time(minutes=30)

    await asyncio.gather(expire_orders(context), expire_orders(context))

    statuses = await list_field(owner_client, "/events", "status", after_sequence=0)
    assert statuses == ["broadcast", "expired"]
