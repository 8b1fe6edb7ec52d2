import pytest

from tests.helpers import CUSTOMER_BODY, create_order, get_json, list_field, post_json

PATH = "/customers"
NAMES_BY_PHONE = {
    "55550142": "أحمد",
    "66551111": "عبد الله",
    "99552222": "100% Juice",
    "99553333": "cake_shop",
    "99554444": "نورة",
}


@pytest.fixture
async def customer(owner_client):
    return await post_json(owner_client, PATH, CUSTOMER_BODY)


@pytest.fixture
async def customers(owner_client):
    for phone, name in NAMES_BY_PHONE.items():
        await post_json(owner_client, PATH, CUSTOMER_BODY | {"name": name, "phone": phone})


@pytest.mark.parametrize(
    ("search", "expected_name"),
    [
        ("احمد", "أحمد"),
        ("نوره", "نورة"),
        ("عبدالله", "عبد الله"),
        ("0142", "أحمد"),
        ("٠١٤٢", "أحمد"),
        ("+965 5555 0142", "أحمد"),
        ("JUICE", "100% Juice"),
        ("%", "100% Juice"),
        ("_", "cake_shop"),
    ],
)
async def test_search_finds_only_the_match(owner_client, customers, search, expected_name):
    assert await list_field(owner_client, PATH, "name", search=search) == [expected_name]


async def test_pages_hold_each_customer_once(owner_client, customers):
    first_page = await get_json(owner_client, PATH, limit=3)
    last_page = await get_json(owner_client, PATH, limit=3, cursor=first_page["next_cursor"])

    names = [item["name"] for item in first_page["items"] + last_page["items"]]
    assert sorted(names) == sorted(NAMES_BY_PHONE.values())


async def test_customer_of_the_latest_order_is_listed_first(owner_client, customers, clock):
    clock.advance_time(minutes=1)
    await create_order(owner_client, customer_phone="99553333")

    assert await list_field(owner_client, PATH, "name", limit=1) == ["cake_shop"]


async def test_second_customer_with_the_same_phone_is_refused(owner_client, customer):
    response = await owner_client.post(PATH, json=CUSTOMER_BODY | {"phone": "+965 5555 0142"})

    assert response.json()["fields"] == {"phone": "phone_taken"}


async def test_edited_customer_is_found_by_the_new_name(owner_client, customer):
    await owner_client.put(f"{PATH}/{customer['id']}", json=CUSTOMER_BODY | {"name": "Dana"})

    assert await list_field(owner_client, PATH, "id", search="dana") == [customer["id"]]


@pytest.mark.parametrize(("save_customer", "expected_names"), [(True, ["Dana"]), (False, [])])
async def test_order_saves_its_customer_on_request(owner_client, save_customer, expected_names):
    await create_order(owner_client, customer_name="Dana", save_customer=save_customer)

    assert await list_field(owner_client, PATH, "name") == expected_names


async def test_order_to_another_address_keeps_the_saved_one(owner_client, customer):
    await create_order(owner_client, area="salwa", save_customer=True)

    assert await list_field(owner_client, PATH, "area") == ["salmiya"]


async def test_order_keeps_its_copy_of_a_deleted_customer(owner_client, customer):
    order = await create_order(owner_client, customer_id=customer["id"])

    await owner_client.delete(f"{PATH}/{customer['id']}")

    assert await get_json(owner_client, f"/orders/{order['id']}") == order | {"customer_id": None}
