import pytest
from sqlalchemy import text

from app.services import event_stream
from tests.helpers import advance_order, get_json, list_field
from tests.loopback import receive_batch, receive_close_code

TERMINATE_LISTENER = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
)


async def receive_next(websocket, field):
    """Skip batches in which `field` is empty."""
    while not (values := (await receive_batch(websocket))[field]):
        pass
    return values


async def test_polling_returns_the_events_after_the_cursor(owner_client, company_client, order):
    await advance_order(company_client, order, "picked_up")

    statuses = await list_field(owner_client, "/events", "status", after_sequence=1)

    assert statuses == ["accepted", "picked_up"]


async def test_polling_without_a_cursor_returns_only_the_latest_sequence(owner_client, order):
    batch = await get_json(owner_client, "/events")

    assert (batch["items"], batch["latest_sequence"]) == ([], 1)


async def test_another_business_gets_no_events(other_owner_client, order):
    assert await list_field(other_owner_client, "/events", "status", after_sequence=0) == []


async def test_socket_gets_an_event_from_another_server(
    open_stream, owner_client, company_client, order
):
    websocket = await open_stream(owner_client)
    await receive_batch(websocket)

    await advance_order(company_client, order, "accepted")

    [event] = await receive_next(websocket, "items")
    assert (event["sequence"], event["status"], event["order"]["id"]) == (
        2,
        "accepted",
        order["id"],
    )


async def test_socket_catches_up_in_batches(
    monkeypatch, open_stream, owner_client, company_client, order
):
    monkeypatch.setattr(event_stream, "MAX_BATCH_SIZE", 3)
    await advance_order(company_client, order, "delivered")

    websocket = await open_stream(owner_client, after_sequence=1)

    batches = [await receive_next(websocket, "items") for _ in range(2)]
    assert [[event["sequence"] for event in batch] for batch in batches] == [[2, 3, 4], [5]]


async def test_socket_gets_a_position(open_stream, owner_client, company_client, order):
    await advance_order(company_client, order, "in_transit")
    websocket = await open_stream(owner_client)
    await receive_batch(websocket)

    path = f"/delivery-company/orders/{order['id']}/position"
    await company_client.put(path, json={"lat": 29.3, "lng": 48.0})

    assert await receive_next(websocket, "positions") == [
        {"order_id": order["id"], "lat": 29.3, "lng": 48.0, "at": "2027-01-15T09:00:00Z"}
    ]


async def test_event_survives_a_lost_listen_connection(
    engine, open_stream, owner_client, company_client, order
):
    websocket = await open_stream(owner_client)
    await receive_batch(websocket)
    await advance_order(company_client, order, "accepted")
    await receive_next(websocket, "items")
    async with engine.begin() as connection:
        (await connection.execute(TERMINATE_LISTENER)).one()

    await advance_order(company_client, order, "picked_up")

    [event] = await receive_next(websocket, "items")
    assert event["status"] == "picked_up"


async def test_sign_out_closes_the_socket(open_stream, owner_client):
    websocket = await open_stream(owner_client)
    await receive_batch(websocket)

    await owner_client.post("/auth/sign-out")

    assert await receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    ("subscription", "expected_code"),
    [({"access_token": "invalid"}, 4401), ({"after_sequence": -1}, 1008)],
)
async def test_bad_subscription_closes_the_socket(
    open_stream, owner_client, subscription, expected_code
):
    websocket = await open_stream(owner_client, **subscription)

    assert await receive_close_code(websocket) == expected_code
