import pytest

from tests.helpers import BUSINESS_BODY, get_error, get_json


async def test_set_up_makes_the_account_the_owner(new_owner_client):
    account = await get_json(new_owner_client, "/account")

    assert account["membership"]["role"] == "owner"


async def test_account_without_business_cannot_list_orders(create_account):
    client = await create_account("new@example.com")

    assert get_error(await client.get("/orders")) == (403, "business_required")


async def test_second_business_is_refused(owner_client):
    response = await owner_client.post("/business", json=BUSINESS_BODY)

    assert get_error(response) == (409, "business_exists")


@pytest.mark.parametrize(
    ("phone", "expected_phone"), [("2222 0100", "+96522220100"), ("1800100", "+9651800100")]
)
async def test_business_phone_may_be_a_landline_or_hotline(owner_client, phone, expected_phone):
    await owner_client.put("/business", json=BUSINESS_BODY | {"phone": phone})

    assert (await get_json(owner_client, "/business"))["phone"] == expected_phone
