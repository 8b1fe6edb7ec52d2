import pytest

from app.workers.expire_orders import expire_orders
from tests.helpers import advance_order, get_error, get_json, list_field, post_event, post_json

UNTOUCHED_WALLET = {"balance_kwd": "10.000", "held_kwd": "0.000", "available_kwd": "10.000"}


async def test_cancel_releases_the_hold(owner_client, order):
    await post_json(owner_client, f"/orders/{order['id']}/cancel")

    assert await get_json(owner_client, "/wallet") == UNTOUCHED_WALLET


async def test_accepted_order_can_be_cancelled(owner_client, company_client, order):
    await advance_order(company_client, order, "accepted")

    cancelled_order = await post_json(owner_client, f"/orders/{order['id']}/cancel")

    assert cancelled_order["status"] == "cancelled"


async def test_repeated_cancel_changes_nothing(owner_client, order):
    first = await post_json(owner_client, f"/orders/{order['id']}/cancel")

    assert await post_json(owner_client, f"/orders/{order['id']}/cancel") == first


async def test_cancel_after_pickup_is_refused_and_keeps_the_hold(
    owner_client, company_client, order
):
    await advance_order(company_client, order, "picked_up")

    response = await owner_client.post(f"/orders/{order['id']}/cancel")

    assert get_error(response) == (409, "order_not_cancellable")
    assert (await get_json(owner_client, "/wallet"))["held_kwd"] == "1.750"


@pytest.mark.parametrize(("seconds", "expected_status"), [(1799, "broadcast"), (1800, "expired")])
async def test_order_expires_at_30_minutes(
    context, clock, owner_client, order, seconds, expected_status
):
    clock.advance_time(seconds=seconds)

    await expire_orders(context)

    assert await list_field(owner_client, "/orders", "status") == [expected_status]


async def test_expiry_releases_the_hold(context, clock, owner_client, order):
    clock.advance_time(minutes=30)

    await expire_orders(context)

    assert await get_json(owner_client, "/wallet") == UNTOUCHED_WALLET


async def test_accepted_order_does_not_expire(context, clock, owner_client, company_client, order):
    await advance_order(company_client, order, "accepted")
    clock.advance_time(hours=1)

    await expire_orders(context)

    assert await list_field(owner_client, "/orders", "status") == ["accepted"]


async def test_overdue_order_cannot_be_accepted_before_the_job_runs(clock, company_client, order):
    clock.advance_time(minutes=30)

    assert get_error(await post_event(company_client, order, "accepted")) == (409, "order_ended")
