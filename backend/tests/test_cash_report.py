from datetime import UTC, datetime

import pytest

from tests.helpers import advance_order, create_order, get_error, get_json

PATH = "/reports/cash"
EMPTY_REPORT = {"cod_kwd": "0.000", "order_count": 0, "companies": []}


async def deliver_order(owner_client, company_client, cod_kwd):
    order = await create_order(owner_client, cod_kwd=cod_kwd)
    await advance_order(company_client, order, "delivered")


async def test_companies_are_listed_by_descending_amount(
    owner_client, company_client, other_company_client
):
    await deliver_order(owner_client, company_client, "1.005")
    await deliver_order(owner_client, company_client, "2")
    await deliver_order(owner_client, other_company_client, "12.5")

    assert await get_json(owner_client, PATH) == {
        "cod_kwd": "15.505",
        "order_count": 3,
        "companies": [
            {"company_name": "Gulf Couriers", "order_count": 1, "cod_kwd": "12.500"},
            {"company_name": "Falcon Express", "order_count": 2, "cod_kwd": "3.005"},
        ],
    }


async def test_order_without_cod_is_excluded(owner_client, company_client):
    await deliver_order(owner_client, company_client, None)

    assert await get_json(owner_client, PATH) == EMPTY_REPORT


async def test_undelivered_order_is_excluded(owner_client, company_client):
    await advance_order(company_client, await create_order(owner_client, cod_kwd="5"), "in_transit")

    assert await get_json(owner_client, PATH) == EMPTY_REPORT


async def test_other_business_is_excluded(owner_client, other_owner_client, company_client):
    await deliver_order(other_owner_client, company_client, "5")

    assert await get_json(owner_client, PATH) == EMPTY_REPORT


async def test_default_period_excludes_yesterday(owner_client, company_client, clock):
    await deliver_order(owner_client, company_client, "5")
    clock.advance_time(days=1)

    assert await get_json(owner_client, PATH) == EMPTY_REPORT


@pytest.mark.parametrize(
    ("period", "expected_count"),
    [("2027-01-31", 0), ("2027-01", 0), ("2027-02-01", 1), ("2027-02", 1), ("2027-02-02", 0)],
)
async def test_period_follows_the_delivery_time_in_kuwait(
    owner_client, company_client, clock, period, expected_count
):
    order = await create_order(owner_client, cod_kwd="5")
    await advance_order(company_client, order, "in_transit")
    clock.now = datetime(2027, 1, 31, 21, 0, tzinfo=UTC)
    await advance_order(company_client, order, "delivered")

    report = await get_json(owner_client, PATH, period=period)

    assert report["order_count"] == expected_count


@pytest.mark.parametrize("period", ["2027-02-30", "2027-13", "9999-12-31", "20270115", "today"])
async def test_invalid_period_is_a_field_error(owner_client, period):
    response = await owner_client.get(PATH, params={"period": period})

    assert response.json()["fields"] == {"period": "invalid"}


async def test_staff_cannot_read_the_report(staff_client):
    assert get_error(await staff_client.get(PATH)) == (403, "owner_required")
