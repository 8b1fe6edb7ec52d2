import pytest

from tests.helpers import CUSTOMER_BODY, post_json

MESSAGE_TEXT = "سلوى ق٤ ش٢ ج٣ م١٥ نورة ٥٥٥٥٠١٤٢ كاش ١٢٫٥"


async def parse_order(client, message_text):
    return await post_json(client, "/orders/parse", {"message_text": message_text})


@pytest.fixture
async def customer(owner_client):
    body = CUSTOMER_BODY | {"notes": "Blue door", "lat": 29.33, "lng": 48.07}
    return await post_json(owner_client, "/customers", body)


async def test_message_becomes_order_fields(staff_client):
    parsed_order = await parse_order(staff_client, MESSAGE_TEXT)

    assert parsed_order == {
        "customer_id": None,
        "customer_name": "نورة",
        "customer_phone": "+96555550142",
        "area": "salwa",
        "block": "4",
        "street": "2",
        "avenue": "3",
        "building": "15",
        "floor": None,
        "apartment": None,
        "notes": None,
        "cod_kwd": "12.500",
        "drop_lat": None,
        "drop_lng": None,
    }


async def test_parsed_fields_create_an_order(owner_client):
    body = await parse_order(owner_client, MESSAGE_TEXT) | {"size": "medium", "vehicle": "car"}

    response = await owner_client.post("/orders", json=body)

    assert response.status_code == 201


async def test_blank_message_has_only_null_fields(owner_client):
    parsed_order = await parse_order(owner_client, " ")

    assert set(parsed_order.values()) == {None}


async def test_known_phone_fills_saved_details(owner_client, customer):
    expected_fields = {
        "customer_id": customer["id"],
        "customer_name": "Noura Al-Ali",
        "area": "salmiya",
        "block": "10",
        "street": "5",
        "building": "12",
        "notes": "Blue door",
        "drop_lat": 29.33,
        "drop_lng": 48.07,
    }

    parsed_order = await parse_order(owner_client, "55550142")

    assert {field: parsed_order[field] for field in expected_fields} == expected_fields


async def test_name_in_message_has_precedence_over_saved_name(owner_client, customer):
    parsed_order = await parse_order(owner_client, "Sara 55550142")

    assert parsed_order["customer_name"] == "Sara"


async def test_unparsed_text_follows_saved_notes(owner_client, customer):
    parsed_order = await parse_order(owner_client, "55550142 call before")

    assert parsed_order["notes"] == "Blue door\ncall before"


@pytest.mark.parametrize(
    "address_text",
    [
        "Jabriya",
        "flat 3",
        "geo:29.1,48.1",
        "https://maps.app.goo.gl/AbC12",
        "Jabriya or Mangaf",
        "block 4 or block 5",
    ],
)
async def test_address_in_message_is_not_mixed_with_saved_address(
    owner_client, customer, address_text
):
    parsed_order = await parse_order(owner_client, f"55550142 {address_text}")

    assert (parsed_order["customer_id"], parsed_order["street"]) == (customer["id"], None)


async def test_customer_of_another_business_is_not_selected(other_owner_client, customer):
    parsed_order = await parse_order(other_owner_client, "55550142")

    assert (parsed_order["customer_id"], parsed_order["customer_name"]) == (None, None)


@pytest.mark.parametrize(
    ("message_text", "expected_code"),
    [
        pytest.param("Salwa\x00", "invalid_character", id="nul"),
        pytest.param("x" * 5001, "too_long", id="over_length"),
    ],
)
async def test_invalid_message_is_refused(owner_client, message_text, expected_code):
    response = await owner_client.post("/orders/parse", json={"message_text": message_text})

    assert response.status_code == 422
    assert response.json()["fields"] == {"message_text": expected_code}


async def test_anonymous_caller_is_refused(anonymous_client):
    response = await anonymous_client.post("/orders/parse", json={"message_text": MESSAGE_TEXT})

    assert response.status_code == 401
