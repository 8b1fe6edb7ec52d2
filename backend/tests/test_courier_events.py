import pytest

from tests.helpers import advance_order, get_error, get_json, list_field, post_event, post_json

OFFERS_PATH = "/delivery-company/offers"
POSITION = {"lat": 29.3, "lng": 48.0}


async def put_position(company_client, order):
    path = f"/delivery-company/orders/{order['id']}/position"
    return await company_client.put(path, json=POSITION)


async def test_offer_has_no_personal_details(company_client, order):
    assert (await get_json(company_client, OFFERS_PATH))["items"] == [
        {
            "id": order["id"],
            "pickup_area": "jabriya",
            "drop_area": "salmiya",
            "needs_car": True,
            "size": "medium",
            "vehicle": "car",
            "fee_kwd": "1.750",
            "cod_kwd": "0.000",
            "expires_at": "2027-01-15T09:30:00Z",
        }
    ]


async def test_accepted_order_is_no_longer_offered(company_client, order):
    await advance_order(company_client, order, "accepted")

    assert await list_field(company_client, OFFERS_PATH, "id") == []


async def test_accept_shows_the_company_and_driver(owner_client, company_client, order):
    await post_event(company_client, order, "accepted", driver_name="Yousef")

    detail = await get_json(owner_client, f"/orders/{order['id']}")

    assert (detail["company_name"], detail["driver_name"]) == ("Falcon Express", "Yousef")


@pytest.mark.parametrize(
    ("driver_name", "expected_phone"),
    [(None, "+96555550201"), ("Yousef", "+96555550201"), ("Ravi", None)],
)
async def test_driver_phone_is_kept_only_for_the_same_driver(
    company_client, order, driver_name, expected_phone
):
    await post_event(
        company_client, order, "accepted", driver_name="Yousef", driver_phone="55550201"
    )

    response = await post_event(company_client, order, "picked_up", driver_name=driver_name)

    assert response.json()["order"]["driver_phone"] == expected_phone


@pytest.mark.parametrize("status", ["accepted", "picked_up"])
async def test_only_the_first_company_may_report(
    company_client, other_company_client, order, status
):
    await advance_order(company_client, order, "accepted")

    assert get_error(await post_event(other_company_client, order, status)) == (409, "order_taken")


@pytest.mark.parametrize("status", ["accepted", "picked_up"])
async def test_repeated_or_earlier_event_is_ignored(company_client, order, status):
    await advance_order(company_client, order, "picked_up")

    result = (await post_event(company_client, order, status)).json()

    assert (result["is_applied"], result["order"]["status"]) == (False, "picked_up")


async def test_skipped_status_names_the_expected_one(company_client, order):
    await advance_order(company_client, order, "accepted")

    response = await post_event(company_client, order, "delivered")

    assert get_error(response) == (409, "status_skipped")
    assert response.json()["details"] == {
        "current_status": "accepted",
        "expected_status": "picked_up",
    }


async def test_cancelled_order_cannot_be_picked_up(owner_client, company_client, order):
    await advance_order(company_client, order, "accepted")
    await post_json(owner_client, f"/orders/{order['id']}/cancel")

    assert get_error(await post_event(company_client, order, "picked_up")) == (409, "order_ended")


@pytest.mark.parametrize(
    ("status", "is_shown"),
    [("accepted", False), ("picked_up", True), ("in_transit", True), ("delivered", False)],
)
async def test_position_is_shown_only_with_the_package(
    owner_client, company_client, order, status, is_shown
):
    await advance_order(company_client, order, status)

    await put_position(company_client, order)

    detail = await get_json(owner_client, f"/orders/{order['id']}")
    assert (detail["courier_position"] is not None) == is_shown


async def test_delivery_removes_the_position(owner_client, company_client, order):
    await advance_order(company_client, order, "in_transit")
    await put_position(company_client, order)

    await post_event(company_client, order, "delivered", **POSITION)

    assert (await get_json(owner_client, f"/orders/{order['id']}"))["courier_position"] is None


async def test_another_company_cannot_set_the_position(company_client, other_company_client, order):
    await advance_order(company_client, order, "in_transit")

    assert get_error(await put_position(other_company_client, order)) == (409, "order_taken")
