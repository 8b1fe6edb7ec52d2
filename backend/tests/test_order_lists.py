from datetime import UTC, datetime

import pytest

from tests.helpers import advance_order, create_order, get_json, list_field, post_json


@pytest.fixture(autouse=True)
async def orders(owner_client, company_client):
    """Order 1 is delivered, 2 is cancelled, 3 is in transit and 4 is broadcast."""
    fields = {"customer_phone": "55556666", "cod_kwd": "12.500"}
    await advance_order(company_client, await create_order(owner_client, **fields), "delivered")
    cancelled_order = await create_order(owner_client, **fields, customer_name="أحمد")
    await post_json(owner_client, f"/orders/{cancelled_order['id']}/cancel")
    await advance_order(company_client, await create_order(owner_client, **fields), "in_transit")
    await create_order(owner_client, customer_phone="99887766", external_reference="WEB-905")


@pytest.mark.parametrize(
    ("tab", "expected_numbers"), [("active", [4, 3]), ("delivered", [1]), ("cancelled", [2])]
)
async def test_tab_lists_its_orders_newest_first(owner_client, tab, expected_numbers):
    assert await list_field(owner_client, "/orders", "number", tab=tab) == expected_numbers


@pytest.mark.parametrize(
    ("search", "expected_numbers"),
    [("#3", [3]), ("٣", [3]), ("احمد", [2]), ("8877", [4]), ("web-905", [4]), ("9" * 20, [])],
)
async def test_search_matches_number_name_phone_and_reference(
    owner_client, search, expected_numbers
):
    assert await list_field(owner_client, "/orders", "number", search=search) == expected_numbers


@pytest.mark.parametrize(
    ("search", "expected_numbers"), [("ح", [2]), ("حم", [2]), ("حمد", [2]), ("#1", [1]), ("مح", [])]
)
async def test_search_finds_orders_beyond_the_scanned_rows(
    owner_client, monkeypatch, search, expected_numbers
):
    monkeypatch.setattr("app.repositories.order_lists.SEARCH_SCAN_ROW_COUNT", 1)

    assert await list_field(owner_client, "/orders", "number", search=search) == expected_numbers


async def test_search_continues_from_its_cursor(owner_client):
    cursor = (await get_json(owner_client, "/orders", search="5", limit=1))["next_cursor"]

    assert await list_field(owner_client, "/orders", "number", search="5", cursor=cursor) == [
        3,
        2,
        1,
    ]


async def test_new_order_does_not_shift_the_next_page(owner_client):
    cursor = (await get_json(owner_client, "/orders", limit=2))["next_cursor"]
    await create_order(owner_client)

    assert await list_field(owner_client, "/orders", "number", cursor=cursor) == [2, 1]


async def test_last_page_has_no_cursor(owner_client):
    assert (await get_json(owner_client, "/orders", limit=4))["next_cursor"] is None


async def test_malformed_cursor_is_a_field_error(owner_client):
    response = await owner_client.get("/orders", params={"cursor": "؟"})

    assert response.json()["fields"] == {"cursor": "invalid"}


async def test_another_business_sees_none_of_the_orders(other_owner_client):
    assert await list_field(other_owner_client, "/orders", "number") == []


async def test_summary_counts_active_orders_and_todays_deliveries(owner_client):
    assert await get_json(owner_client, "/orders/summary") == {
        "active_count": 2,
        "delivered_today_count": 1,
        "cash_today_kwd": "12.500",
        "total_count": 4,
    }


async def test_summary_resets_at_midnight_in_kuwait(owner_client, clock):
    clock.now = datetime(2027, 1, 15, 21, 0, tzinfo=UTC)

    assert (await get_json(owner_client, "/orders/summary"))["delivered_today_count"] == 0
