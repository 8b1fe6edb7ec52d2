import json
from datetime import UTC, datetime

import pytest
from fastapi import FastAPI, Request
from standardwebhooks import Webhook

from app.services.webhook_sender import WebhookSender
from dev.settings import is_public_or_loopback
from tests.helpers import (
    WEBHOOK_BODY,
    advance_order,
    create_order,
    dump_tables,
    get_error,
    post_json,
)
from tests.loopback import serve_on_loopback


async def test_secret_is_neither_stored_in_plain_text_nor_listed(engine, owner_client, webhook):
    assert webhook["secret"] not in await dump_tables(engine)
    assert webhook["secret"] not in (await owner_client.get("/webhooks")).text


@pytest.mark.parametrize(
    "url", ["http://shop.example.com", "https://127.0.0.1", "https://[::1]", "shop"]
)
async def test_url_must_be_public_https(owner_client, url):
    response = await owner_client.post("/webhooks", json=WEBHOOK_BODY | {"url": url})

    assert response.json()["fields"] == {"url": "invalid_url"}


async def test_eleventh_webhook_is_refused(owner_client):
    responses = [await owner_client.post("/webhooks", json=WEBHOOK_BODY) for _ in range(11)]

    assert get_error(responses[-1]) == (409, "webhook_limit")


async def test_only_subscribed_events_are_sent(
    webhook, order, company_client, deliver_webhooks, endpoint
):
    await advance_order(company_client, order, "delivered")

    await deliver_webhooks()

    event_types = {json.loads(request.content)["type"] for request in endpoint.requests}
    assert event_types == {"order.broadcast", "order.accepted", "order.picked_up"}


async def test_another_businesss_order_is_not_sent(
    webhook, other_owner_client, deliver_webhooks, endpoint
):
    await create_order(other_owner_client)

    await deliver_webhooks()

    assert endpoint.requests == []


async def test_paused_webhook_is_not_called(
    webhook, order, owner_client, deliver_webhooks, endpoint
):
    await owner_client.put(f"/webhooks/{webhook['id']}", json=WEBHOOK_BODY | {"active": False})

    await deliver_webhooks()

    assert endpoint.requests == []


async def test_payload_has_the_reference_and_tracking_url(
    webhook, owner_client, deliver_webhooks, endpoint
):
    order = await create_order(owner_client, external_reference="WEB-1")

    await deliver_webhooks()

    data = json.loads(endpoint.requests[0].content)["data"]
    assert (data["external_reference"], data["tracking_url"]) == ("WEB-1", order["tracking_url"])


async def test_send_test_returns_its_result(webhook, owner_client, endpoint):
    endpoint.status_code = 404

    result = await post_json(owner_client, f"/webhooks/{webhook['id']}/test")

    assert result == {"status_code": 404, "failure": "error_status"}


class TestRealReceiver:
    @pytest.fixture
    def clock(self, clock):
        """The library compares webhook-timestamp with the real time."""
        clock.now = datetime.now(UTC)
        return clock

    @pytest.fixture
    async def webhook_sender(self):
        sender = WebhookSender(is_public_or_loopback)
        yield sender
        await sender.close_connections()

    @pytest.fixture
    def received_calls(self):
        return []

    @pytest.fixture
    async def webhook(self, owner_client, received_calls):
        receiver = FastAPI()

        @receiver.post("/")
        async def record_call(request: Request):
            received_calls.append((await request.body(), dict(request.headers)))

        async with serve_on_loopback(receiver) as address:
            yield await post_json(
                owner_client, "/webhooks", WEBHOOK_BODY | {"url": f"http://{address}"}
            )

    async def test_standardwebhooks_verifies_a_delivery(
        self, webhook, owner_client, deliver_webhooks, received_calls
    ):
        await create_order(owner_client, customer_name="نورة")

        await deliver_webhooks()

        payload = Webhook(webhook["secret"]).verify(*received_calls[0])
        assert payload["data"]["customer_name"] == "نورة"

    async def test_rotated_secret_signs_the_next_call(self, webhook, owner_client, received_calls):
        rotated_webhook = await post_json(owner_client, f"/webhooks/{webhook['id']}/secret")

        await post_json(owner_client, f"/webhooks/{webhook['id']}/test")

        assert rotated_webhook["secret"] != webhook["secret"]
        assert (
            Webhook(rotated_webhook["secret"]).verify(*received_calls[0])["type"] == "webhook.test"
        )
