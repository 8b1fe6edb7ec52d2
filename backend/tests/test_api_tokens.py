import pytest
from sqlalchemy import update

from app.models.rate_limits import RateLimitCounter
from tests.helpers import (
    ORDER_BODY,
    advance_order,
    create_order,
    dump_tables,
    get_error,
    get_json,
    list_field,
)


@pytest.fixture
async def client_at_599_requests(engine, storefront_client):
    await storefront_client.get("/pricing")
    async with engine.begin() as connection:
        await connection.execute(update(RateLimitCounter).values(attempt_count=599))
    return storefront_client


async def test_token_itself_is_not_stored(engine, api_token):
    assert api_token["token"] not in await dump_tables(engine)


async def test_list_shows_the_prefix_and_last_use(owner_client, api_token, storefront_client):
    await storefront_client.get("/pricing")

    [item] = (await get_json(owner_client, "/api-tokens"))["items"]

    assert (item["prefix"], item["last_used_at"]) == (
        api_token["token"][:14],
        "2027-01-15T09:00:00Z",
    )


async def test_order_from_a_token_has_source_api(storefront_client):
    order = await create_order(storefront_client)

    assert (order["source"], order["created_by_name"]) == ("api", "Web shop")


async def test_revoked_token_is_refused(owner_client, api_token, storefront_client):
    await owner_client.delete(f"/api-tokens/{api_token['id']}")

    assert get_error(await storefront_client.post("/orders", json=ORDER_BODY)) == (
        401,
        "unauthenticated",
    )


async def test_request_601_of_a_minute_is_refused(client_at_599_requests, clock):
    clock.advance_time(seconds=15)

    responses = [await client_at_599_requests.get("/pricing") for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 429]
    assert responses[1].headers["Retry-After"] == "45"


async def test_limit_resets_after_a_minute(client_at_599_requests, clock):
    await client_at_599_requests.get("/pricing")
    clock.advance_time(minutes=1)

    assert (await client_at_599_requests.get("/pricing")).status_code == 200


async def test_updated_since_lists_changes_in_order(storefront_client, company_client, clock):
    orders = [await create_order(storefront_client) for _ in range(3)]
    for order in (orders[2], orders[0]):
        clock.advance_time(minutes=1)
        await advance_order(company_client, order, "accepted")

    numbers = await list_field(
        storefront_client, "/orders", "number", updated_since="2027-01-15T12:01:00+03:00"
    )

    assert numbers == [3, 1]
