import pytest

from tests.helpers import advance_order, create_order, get_error, get_json, list_field, post_json

OFFERS_PATH = "/delivery-company/offers"
ORDERS_PATH = "/delivery-company/orders"


@pytest.fixture
async def offers(owner_client, clock):
    """Each offer has its own fee: 1.000, 1.250, 1.750 and 1.500."""
    for vehicle, size in [("bike", "small"), ("any", "small"), ("any", "large")]:
        await create_order(owner_client, vehicle=vehicle, size=size)
        clock.advance_time(seconds=1)
    await create_order(owner_client, vehicle="car", size="small", area="jahra")


@pytest.mark.parametrize(
    ("parameters", "expected_fees"),
    [
        ({"vehicle": "bike"}, ["1.000", "1.250"]),
        ({"vehicle": "car"}, ["1.250", "1.750", "1.500"]),
        ({"governorate": "jahra"}, []),
        ({"governorate": "حولي", "drop_governorate": "jahra"}, ["1.500"]),
    ],
)
async def test_offers_are_filtered(company_client, offers, parameters, expected_fees):
    assert await list_field(company_client, OFFERS_PATH, "fee_kwd", **parameters) == expected_fees


async def test_large_package_on_any_needs_a_car(company_client, offers):
    assert await list_field(company_client, OFFERS_PATH, "needs_car") == [False, False, True, True]


async def test_company_learns_of_a_cancellation(owner_client, company_client, order, clock):
    await advance_order(company_client, order, "accepted")
    await advance_order(company_client, await create_order(owner_client), "accepted")
    clock.advance_time(minutes=1)

    await post_json(owner_client, f"/orders/{order['id']}/cancel")

    statuses = await list_field(
        company_client, ORDERS_PATH, "status", updated_since=clock.now.isoformat()
    )
    assert statuses == ["cancelled"]


async def test_company_lists_only_its_own_orders(company_client, other_company_client, order):
    await advance_order(company_client, order, "accepted")

    assert await list_field(other_company_client, ORDERS_PATH, "id") == []


async def test_driver_can_be_changed(owner_client, company_client, order):
    await advance_order(company_client, order, "accepted")

    await company_client.put(f"{ORDERS_PATH}/{order['id']}/driver", json={"driver_name": "Ravi"})

    assert (await get_json(owner_client, f"/orders/{order['id']}"))["driver_name"] == "Ravi"


async def test_driver_of_a_delivered_order_cannot_be_changed(company_client, order):
    await advance_order(company_client, order, "delivered")

    response = await company_client.put(f"{ORDERS_PATH}/{order['id']}/driver", json={})

    assert get_error(response) == (409, "order_ended")
