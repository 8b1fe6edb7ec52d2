import pytest

from tests.helpers import advance_order, get_error, get_json

OFFERS_PATH = "/delivery-company/offers"


async def test_suspended_company_is_refused_at_once(run_command, company_client):
    await run_command("suspend-delivery-company", "Falcon Express")

    assert get_error(await company_client.get(OFFERS_PATH)) == (403, "company_suspended")


async def test_reinstated_company_is_accepted(run_command, company_client):
    await run_command("suspend-delivery-company", "Falcon Express")

    await run_command("reinstate-delivery-company", "Falcon Express")

    assert (await company_client.get(OFFERS_PATH)).status_code == 200


async def test_rotation_replaces_the_key(run_command, create_client, company_client):
    result = await run_command("rotate-delivery-company-key", "Falcon Express")

    clients = [company_client, create_client(result.stdout.splitlines()[-1])]
    assert [(await client.get(OFFERS_PATH)).status_code for client in clients] == [401, 200]


async def test_unknown_company_is_named(run_command):
    result = await run_command("suspend-delivery-company", "Falcon")

    assert result.stderr == "Error: no delivery company has the id or name Falcon\n"


async def test_companies_are_listed(run_command, company_client):
    assert "\tFalcon Express\tFalse\n" in (await run_command("list-delivery-companies")).stdout


@pytest.mark.parametrize("search", ["saffron", "Owner@example.com"])
async def test_business_is_found_by_name_or_email(run_command, business_id, search):
    assert str(business_id) in (await run_command("find-business", search)).stdout


async def test_order_is_found_by_number(run_command, business_id, order):
    assert order["id"] in (await run_command("find-order", business_id, "#1")).stdout


@pytest.mark.parametrize(("minutes", "is_listed"), [(119, False), (121, True)])
async def test_order_is_stale_after_two_hours(
    monkeypatch, run_command, company_client, order, clock, minutes, is_listed
):
    monkeypatch.setattr("app.commands.orders.read_system_clock", clock)
    await advance_order(company_client, order, "picked_up")
    clock.advance_time(minutes=minutes)

    result = await run_command("list-stale-orders")

    assert (order["id"] in result.stdout) == is_listed


async def test_failed_delivery_ends_with_its_reason_and_no_charge(
    run_command, owner_client, company_client, order
):
    await advance_order(company_client, order, "in_transit")

    await run_command("cancel-order", order["id"], "--reason", "parcel_refused")

    assert (await get_json(owner_client, f"/orders/{order['id']}"))[
        "cancel_reason"
    ] == "parcel_refused"
    assert (await get_json(owner_client, "/wallet"))["available_kwd"] == "10.000"


async def test_delivered_order_cannot_be_cancelled(run_command, company_client, order):
    await advance_order(company_client, order, "delivered")

    result = await run_command("cancel-order", order["id"], "--reason", "parcel_refused")

    assert "has already ended with status=delivered" in result.stderr


async def test_order_is_refunded_once(run_command, owner_client, company_client, order):
    await advance_order(company_client, order, "delivered")

    results = [await run_command("refund-order", order["id"]) for _ in range(2)]

    assert [result.exit_code for result in results] == [0, 1]
    assert (await get_json(owner_client, "/wallet"))["balance_kwd"] == "10.000"


async def test_refund_reduces_the_spend(
    monkeypatch, run_command, owner_client, company_client, order, clock
):
    monkeypatch.setattr("app.commands.orders.read_system_clock", clock)
    await advance_order(company_client, order, "delivered")

    await run_command("refund-order", order["id"])

    assert (await get_json(owner_client, "/wallet/spend"))["spend_kwd"] == "0.000"


async def test_undelivered_order_cannot_be_refunded(run_command, order):
    assert "expected delivered" in (await run_command("refund-order", order["id"])).stderr
