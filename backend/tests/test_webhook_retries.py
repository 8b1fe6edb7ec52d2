import asyncio
import json

import httpx
import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr

from app.workers.delete_expired_rows import delete_expired_rows
from app.workers.deliver_webhooks import WebhookDispatcher
from tests.helpers import (
    WEBHOOK_BODY,
    advance_order,
    create_order,
    dump_tables,
    get_error,
    list_field,
    post_json,
)


@pytest.fixture
def read_log(owner_client, webhook):
    return lambda field: list_field(owner_client, f"/webhooks/{webhook['id']}/deliveries", field)


@pytest.fixture
async def failed_attempt(webhook, order, endpoint, deliver_webhooks):
    endpoint.status_code = 500
    await deliver_webhooks()


@pytest.fixture
async def blocked_dispatcher(context, webhook, order, endpoint):
    """A dispatcher whose first call has reached the endpoint, which never answers that call."""
    has_arrived = asyncio.Event()

    async def block_first_request(_request):
        if not has_arrived.is_set():
            has_arrived.set()
            await asyncio.Future()
        return httpx.Response(200)

    endpoint.build_response = block_first_request
    dispatcher = WebhookDispatcher(context)
    await dispatcher.deliver_webhooks()
    await has_arrived.wait()
    yield dispatcher
    await dispatcher.cancel_tasks()


async def resend_first_message(client, webhook, endpoint):
    message_id = endpoint.requests[0].headers["webhook-id"]
    return await client.post(f"/webhooks/{webhook['id']}/messages/{message_id}/resend")


async def test_retries_follow_after_1_5_and_30_minutes_and_then_stop(
    failed_attempt, clock, deliver_webhooks, read_log
):
    for _ in range(90):
        clock.advance_time(minutes=1)
        await deliver_webhooks()

    assert [timestamp[11:16] for timestamp in await read_log("at")] == [
        "09:36",
        "09:06",
        "09:01",
        "09:00",
    ]
    assert await read_log("next_attempt_at") == [None] * 4


async def test_log_shows_the_next_retry(failed_attempt, read_log):
    assert await read_log("next_attempt_at") == ["2027-01-15T09:01:00Z"]


async def test_successful_resend_cancels_the_retry(
    failed_attempt, owner_client, webhook, endpoint, read_log
):
    endpoint.status_code = 200

    await resend_first_message(owner_client, webhook, endpoint)

    assert await read_log("next_attempt_at") == [None, None]


async def test_failed_resend_keeps_the_schedule(
    failed_attempt, clock, owner_client, webhook, endpoint, read_log
):
    clock.advance_time(seconds=1)

    await resend_first_message(owner_client, webhook, endpoint)

    assert await read_log("next_attempt_at") == ["2027-01-15T09:01:00Z", None]


async def test_late_retry_keeps_its_id_status_and_sequence(
    order, webhook, company_client, clock, endpoint, deliver_webhooks
):
    endpoint.status_code = 500
    for status in ("accepted", "picked_up"):
        await advance_order(company_client, order, status)
        await deliver_webhooks()
    clock.advance_time(minutes=1)

    await deliver_webhooks()

    message_id = endpoint.requests[0].headers["webhook-id"]
    payloads = [
        json.loads(request.content)
        for request in endpoint.requests
        if request.headers["webhook-id"] == message_id
    ]
    assert [(payload["data"]["status"], payload["sequence"]) for payload in payloads] == [
        ("accepted", 2)
    ] * 2


async def test_simultaneous_workers_send_each_message_once(
    webhook, owner_client, deliver_webhooks, endpoint
):
    for _ in range(5):
        await create_order(owner_client)

    await asyncio.gather(*(deliver_webhooks() for _ in range(3)))

    assert sorted(json.loads(request.content)["sequence"] for request in endpoint.requests) == [
        1,
        2,
        3,
        4,
        5,
    ]


async def test_message_in_flight_is_not_sent_by_another_worker(
    blocked_dispatcher, deliver_webhooks, endpoint
):
    await deliver_webhooks()

    assert len(endpoint.requests) == 1


async def test_message_in_flight_cannot_be_resent(
    blocked_dispatcher, owner_client, webhook, endpoint
):
    response = await resend_first_message(owner_client, webhook, endpoint)

    assert get_error(response) == (409, "delivery_in_progress")


async def test_restart_during_a_call_loses_no_message(
    blocked_dispatcher, clock, deliver_webhooks, read_log
):
    await blocked_dispatcher.cancel_tasks()
    clock.advance_time(seconds=30)

    await deliver_webhooks()

    assert await read_log("status_code") == [200]


async def test_slow_endpoint_delays_no_other_business(blocked_dispatcher, other_owner_client):
    other_webhook = await post_json(other_owner_client, "/webhooks", WEBHOOK_BODY)
    await create_order(other_owner_client)

    await blocked_dispatcher.deliver_webhooks()
    await asyncio.wait(
        blocked_dispatcher.tasks_by_webhook.values(), return_when=asyncio.FIRST_COMPLETED
    )

    path = f"/webhooks/{other_webhook['id']}/deliveries"
    assert await list_field(other_owner_client, path, "status_code") == [200]


async def test_delivered_message_is_deleted_after_30_days(
    context, clock, engine, webhook, order, deliver_webhooks, endpoint
):
    await deliver_webhooks()
    clock.advance_time(days=31)

    await delete_expired_rows(context)

    assert endpoint.requests[0].headers["webhook-id"] not in await dump_tables(engine)


async def test_secret_of_another_encryption_key_is_logged_as_a_failure(
    context, monkeypatch, webhook, order, deliver_webhooks, read_log
):
    other_key = SecretStr(Fernet.generate_key().decode())
    monkeypatch.setattr(context.settings, "encryption_key", other_key)

    await deliver_webhooks()

    assert await read_log("failure") == ["secret_unreadable"]
