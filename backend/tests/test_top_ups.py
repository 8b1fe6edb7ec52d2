import asyncio
from dataclasses import replace
from decimal import Decimal

import httpx
import pytest

from app.services.payment_gateway import GatewayPaymentStatus, PaymentGatewayClient
from app.workers.reconcile_top_ups import reconcile_top_ups
from dev.fake_gateway import DECLINING_CARD, SUCCEEDING_CARD
from tests.helpers import get_error, get_json, list_field, post_json

PATH = "/wallet/top-ups"
KEY_HEADER = {"Idempotency-Key": "key-1"}


@pytest.fixture
def client(new_owner_client):
    return new_owner_client


@pytest.fixture
async def reference(client):
    """The payment reference of a pending top-up of 18.600."""
    return (await post_json(client, PATH, {"amount_kwd": "18.6"}))["id"]


@pytest.fixture
def paid_payment(gateway, reference):
    """A payment that succeeded at the gateway, whose callback has not been sent."""
    gateway.payments[reference].status = GatewayPaymentStatus.PAID
    return gateway.payments[reference]


async def get_outcome(client):
    [state] = await list_field(client, "/wallet/transactions", "state")
    return state, (await get_json(client, "/wallet"))["balance_kwd"]


async def test_pending_top_up_is_not_in_the_balance(client, reference):
    assert await get_outcome(client) == ("pending", "0.000")


@pytest.mark.parametrize(
    ("card", "expected_outcome"),
    [(SUCCEEDING_CARD, ("done", "18.600")), (DECLINING_CARD, ("failed", "0.000"))],
)
async def test_callback_settles_the_top_up(client, gateway, reference, card, expected_outcome):
    await gateway.charge_card(reference, card)

    assert await get_outcome(client) == expected_outcome


async def test_success_after_failure_is_credited(client, gateway, reference):
    await gateway.charge_card(reference, DECLINING_CARD)
    await gateway.charge_card(reference, SUCCEEDING_CARD)

    assert await get_outcome(client) == ("done", "18.600")


async def test_simultaneous_callbacks_credit_once(client, gateway, reference, paid_payment):
    await asyncio.gather(*(gateway.send_callback(reference) for _ in range(8)))

    assert await get_outcome(client) == ("done", "18.600")


async def test_callback_for_an_unpaid_payment_credits_nothing(client, gateway, reference):
    await gateway.send_callback(reference)

    assert await get_outcome(client) == ("pending", "0.000")


@pytest.mark.parametrize("change", [{"amount": Decimal(1)}, {"currency": "USD"}])
async def test_payment_on_other_terms_credits_nothing(
    client, gateway, reference, paid_payment, change
):
    paid_payment.request = paid_payment.request.model_copy(update=change)

    await gateway.send_callback(reference)

    assert await get_outcome(client) == ("pending", "0.000")


async def test_callback_with_a_wrong_signature_is_refused(
    anonymous_client, reference, paid_payment
):
    response = await anonymous_client.post(
        paid_payment.request.callback_url,
        json={"reference": reference},
        headers={"X-Signature": "0"},
    )

    assert get_error(response) == (401, "unauthenticated")


async def test_reading_a_top_up_settles_it(client, reference, paid_payment):
    assert (await get_json(client, f"{PATH}/{reference}"))["state"] == "done"


async def test_reconciliation_credits_a_lost_callback(context, client, paid_payment):
    await reconcile_top_ups(context)

    assert await get_outcome(client) == ("done", "18.600")


async def test_reconciliation_fails_an_abandoned_top_up(context, clock, client, reference):
    clock.advance_time(minutes=30)

    await reconcile_top_ups(context)

    assert await get_outcome(client) == ("failed", "0.000")


@pytest.mark.parametrize("amount_kwd", ["4.999", "1000.001"])
async def test_amount_outside_the_limits_is_refused(client, amount_kwd):
    response = await client.post(PATH, json={"amount_kwd": amount_kwd})

    assert response.json()["fields"] == {"amount_kwd": "top_up_out_of_range"}


async def test_retry_with_the_same_key_returns_the_same_payment(client):
    first = await client.post(PATH, json={"amount_kwd": "5"}, headers=KEY_HEADER)
    retry = await client.post(PATH, json={"amount_kwd": "5"}, headers=KEY_HEADER)

    assert retry.json()["payment_url"] == first.json()["payment_url"]


async def test_same_key_with_another_amount_is_refused(client):
    await client.post(PATH, json={"amount_kwd": "5"}, headers=KEY_HEADER)

    response = await client.post(PATH, json={"amount_kwd": "1000"}, headers=KEY_HEADER)

    assert get_error(response) == (409, "idempotency_key_reused")


async def test_top_up_without_a_gateway_stores_nothing(api, context, settings, client):
    unconfigured_settings = settings.model_copy(update={"payment_gateway_secret": None})
    api.state.context = replace(
        context, payment_gateway=PaymentGatewayClient(unconfigured_settings)
    )

    response = await client.post(PATH, json={"amount_kwd": "5"})

    assert get_error(response) == (503, "payments_unavailable")
    assert await list_field(client, "/wallet/transactions", "id") == []


async def test_gateway_error_is_reported(api, context, settings, client):
    transport = httpx.MockTransport(lambda _request: httpx.Response(500))
    api.state.context = replace(context, payment_gateway=PaymentGatewayClient(settings, transport))

    response = await client.post(PATH, json={"amount_kwd": "5"})

    assert get_error(response) == (503, "payments_unavailable")
