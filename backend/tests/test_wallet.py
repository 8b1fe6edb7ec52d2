from datetime import UTC, datetime

import pytest

from tests.helpers import advance_order, create_order, get_json, list_field, post_json

PATH = "/wallet/transactions"


async def get_order_transactions(client):
    items = (await get_json(client, PATH))["items"]
    return {(item["type"], item["state"], item["amount_kwd"]) for item in items if item["order_id"]}


async def test_open_hold_is_a_pending_transaction(owner_client, order):
    assert await get_order_transactions(owner_client) == {("hold", "pending", "-1.750")}


async def test_delivery_turns_the_hold_into_a_charge(owner_client, company_client, order):
    await advance_order(company_client, order, "delivered")

    assert await get_order_transactions(owner_client) == {("charge", "done", "-1.750")}
    assert (await get_json(owner_client, "/wallet"))["balance_kwd"] == "8.250"


async def test_release_offsets_the_hold(owner_client, order):
    await post_json(owner_client, f"/orders/{order['id']}/cancel")

    assert await get_order_transactions(owner_client) == {
        ("hold", "done", "-1.750"),
        ("release", "done", "1.750"),
    }


async def test_spend_counts_charges_and_not_holds(owner_client, company_client, order):
    await create_order(owner_client)
    await advance_order(company_client, order, "delivered")

    assert await get_json(owner_client, "/wallet/spend") == {
        "spend_kwd": "1.750",
        "delivery_count": 1,
        "days": [{"day": "2027-01-15", "spend_kwd": "1.750", "delivery_count": 1}],
    }


@pytest.mark.parametrize(("month", "expected_spend"), [("2027-01", "0.000"), ("2027-02", "1.750")])
async def test_months_end_in_kuwait_time(
    owner_client, company_client, order, clock, month, expected_spend
):
    await advance_order(company_client, order, "in_transit")
    clock.now = datetime(2027, 1, 31, 22, 0, tzinfo=UTC)
    await advance_order(company_client, order, "delivered")

    spend = await get_json(owner_client, "/wallet/spend", month=month)

    assert spend["spend_kwd"] == expected_spend


async def test_transactions_are_filtered_by_month(owner_client):
    assert await list_field(owner_client, PATH, "type", month="2026-12") == []


async def test_next_page_has_the_older_transactions(owner_client, clock):
    clock.advance_time(minutes=1)
    await create_order(owner_client)

    cursor = (await get_json(owner_client, PATH, limit=1))["next_cursor"]

    assert await list_field(owner_client, PATH, "type", cursor=cursor) == ["topup"]


async def test_invalid_month_is_a_field_error(owner_client):
    response = await owner_client.get(PATH, params={"month": "2027-13"})

    assert response.json()["fields"] == {"month": "invalid"}
