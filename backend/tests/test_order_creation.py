from tests.helpers import ORDER_BODY, create_order, get_error, get_json, list_field

KEY_HEADER = {"Idempotency-Key": "key-1"}


async def test_new_order_is_broadcast_for_30_minutes(order):
    assert order["events"] == [{"sequence": 1, "status": "broadcast", "at": "2027-01-15T09:00:00Z"}]
    assert order["expires_at"] == "2027-01-15T09:30:00Z"


async def test_new_order_holds_its_fee(owner_client, order):
    assert await get_json(owner_client, "/wallet") == {
        "balance_kwd": "10.000",
        "held_kwd": "1.750",
        "available_kwd": "8.250",
    }


async def test_order_names_its_creator(staff_client):
    assert (await create_order(staff_client))["created_by_name"] == "staff@example.com"


async def test_each_business_numbers_its_own_orders(owner_client, other_owner_client):
    clients = [owner_client, other_owner_client, owner_client]

    assert [(await create_order(client))["number"] for client in clients] == [1, 1, 2]


async def test_fee_equal_to_the_available_balance_is_accepted(create_owner):
    client = await create_owner("exact@example.com", "1.750")

    assert (await client.post("/orders", json=ORDER_BODY)).status_code == 201


async def test_fee_above_the_available_balance_stores_nothing(create_owner):
    client = await create_owner("short@example.com", "1.749")

    response = await client.post("/orders", json=ORDER_BODY | {"save_customer": True})

    assert get_error(response) == (409, "insufficient_balance")
    assert await list_field(client, "/orders", "id") == []
    assert await list_field(client, "/customers", "id") == []


async def test_order_needs_a_pickup_location(new_owner_client):
    response = await new_owner_client.post("/orders", json=ORDER_BODY)

    assert get_error(response) == (409, "pickup_required")


async def test_pickup_of_another_business_is_not_found(other_owner_client, order):
    body = ORDER_BODY | {"pickup_id": order["pickup_id"]}

    assert get_error(await other_owner_client.post("/orders", json=body)) == (404, "not_found")


async def test_retry_with_the_same_key_makes_one_order_and_one_hold(owner_client):
    first = await owner_client.post("/orders", json=ORDER_BODY, headers=KEY_HEADER)
    retry = await owner_client.post("/orders", json=ORDER_BODY, headers=KEY_HEADER)

    assert retry.json() == first.json()
    assert (await get_json(owner_client, "/wallet"))["held_kwd"] == "1.750"


async def test_same_key_with_another_body_names_the_existing_order(owner_client):
    first = await owner_client.post("/orders", json=ORDER_BODY, headers=KEY_HEADER)

    retry = await owner_client.post("/orders", json=ORDER_BODY | {"block": "9"}, headers=KEY_HEADER)

    assert get_error(retry) == (409, "idempotency_key_reused")
    assert retry.json()["details"] == {"existing_id": first.json()["id"]}


async def test_created_order_equals_its_detail(owner_client):
    order = await create_order(owner_client, cod_kwd="8.250", drop_lat=29.3, drop_lng=48.0)

    assert await get_json(owner_client, f"/orders/{order['id']}") == order
