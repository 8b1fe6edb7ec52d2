"""The resolver and the transport are injected, so no address here is ever contacted."""

import asyncio

import httpx
import pytest


@pytest.fixture
def send_payload(webhook_sender):
    return lambda: webhook_sender.send_payload("https://shop.example.com/hook", {}, "{}")


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1",
        "10.0.0.5",
        "169.254.0.1",
        "100.64.0.1",
        "224.0.0.1",
        "::1",
        "::ffff:10.0.0.5",
        "64:ff9b::a00:5",
        "::a00:5",
    ],
)
async def test_host_with_any_internal_address_is_not_called(send_payload, endpoint, address):
    endpoint.addresses.append(address)

    result = await send_payload()

    assert (result.failure, endpoint.requests) == ("destination_blocked", [])


async def test_call_goes_to_the_checked_address_under_the_host_name(send_payload, endpoint):
    await send_payload()

    [request] = endpoint.requests
    assert request.url.host == endpoint.addresses[0]
    assert request.headers["Host"] == request.extensions["sni_hostname"] == "shop.example.com"


async def test_redirect_is_a_failure(send_payload, endpoint):
    endpoint.status_code = 307

    assert (await send_payload()).failure == "error_status"


async def test_redirect_with_a_malformed_location_is_a_failure(send_payload, endpoint):
    async def build_redirect(_request):
        return httpx.Response(302, headers={"Location": "https:path"})

    endpoint.build_response = build_redirect

    assert (await send_payload()).failure == "error_status"


async def test_unknown_host_is_named(send_payload, endpoint):
    endpoint.addresses = []

    assert (await send_payload()).failure == "host_not_found"


async def test_every_address_is_tried_before_the_connection_fails(send_payload, endpoint):
    async def refuse_connection(_request):
        raise httpx.ConnectError("refused")

    endpoint.build_response = refuse_connection
    endpoint.addresses *= 2

    result = await send_payload()

    assert (result.failure, len(endpoint.requests)) == ("connection_failed", 2)


async def test_silent_endpoint_times_out(monkeypatch, send_payload, endpoint):
    monkeypatch.setattr("app.services.webhook_sender.ATTEMPT_TIMEOUT_SECONDS", 0)
    endpoint.build_response = lambda _request: asyncio.Future()

    assert (await send_payload()).failure == "timeout"
