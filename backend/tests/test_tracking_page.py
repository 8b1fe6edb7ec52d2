import re

import pytest

from tests.helpers import BUSINESS_BODY, advance_order, create_order

PRIVATE_FIELDS = {
    "customer_name": "Noura",
    "customer_phone": "55550142",
    "street": "Amman",
    "package_desc": "Insulin",
    "notes": "Red door",
}


@pytest.fixture
async def order(owner_client, company_client):
    order = await create_order(owner_client, cod_kwd="12.5", **PRIVATE_FIELDS)
    await advance_order(company_client, order, "in_transit")
    return order


@pytest.fixture
async def page(anonymous_client, order):
    return await anonymous_client.get(order["tracking_url"], headers={"Accept-Language": "en-GB"})


def test_page_shows_the_delivery(page):
    expected_texts = [
        "Saffron Bakery",
        "on its way",
        "12:00 PM",
        "Salmiya",
        "Falcon Express",
        "12.500",
    ]

    assert [text for text in expected_texts if text not in page.text] == []


def test_page_shows_no_private_detail(page):
    assert [value for value in PRIVATE_FIELDS.values() if value in page.text] == []


def test_page_is_not_indexed(page):
    assert page.headers["X-Robots-Tag"] == "noindex"


async def test_page_and_its_own_resources_are_under_30_kb(anonymous_client, page):
    urls = [page.url.join(path) for path in re.findall(r'(?:href|src)="([^?"]+)"', page.text)]

    resources = [(await anonymous_client.get(url)).raise_for_status() for url in urls]

    assert {url.host for url in urls} == {page.url.host}
    assert sum(len(response.content) for response in [page, *resources]) < 30_000


async def test_arabic_browser_gets_an_arabic_page(anonymous_client, order):
    page = await anonymous_client.get(order["tracking_url"], headers={"Accept-Language": "ar-KW"})

    assert 'dir="rtl"' in page.text
    assert "السالمية" in page.text


async def test_business_name_stays_text(anonymous_client, owner_client, order):
    await owner_client.put("/business", json=BUSINESS_BODY | {"name": "<b>x</b>"})

    assert "&lt;b&gt;x&lt;/b&gt;" in (await anonymous_client.get(order["tracking_url"])).text


@pytest.mark.parametrize(
    ("suffix", "expected_status_code"), [(".", 200), ("%E2%81%A9", 200), ("0", 404)]
)
async def test_only_punctuation_may_follow_the_token(
    anonymous_client, order, suffix, expected_status_code
):
    page = await anonymous_client.get(order["tracking_url"] + suffix)

    assert page.status_code == expected_status_code


@pytest.mark.parametrize(("hours", "expected_status_code"), [(167, 200), (168, 404)])
async def test_link_ends_7_days_after_the_order(
    anonymous_client, company_client, order, clock, hours, expected_status_code
):
    await advance_order(company_client, order, "delivered")
    clock.advance_time(hours=hours)

    assert (await anonymous_client.get(order["tracking_url"])).status_code == expected_status_code
