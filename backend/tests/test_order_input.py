import json

import pytest

from tests.helpers import ORDER_BODY, create_order, get_error

JSON_HEADER = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("field", "value", "expected_value"),
    [
        ("customer_phone", "٥٥٥٥٠١٤٢", "+96555550142"),
        ("customer_phone", "+965 5555 0142", "+96555550142"),
        ("customer_phone", "00965-55550142", "+96555550142"),
        ("customer_phone", "96555550142", "+96555550142"),
        ("customer_phone", "\u202d+965 5555 0142\u202c", "+96555550142"),
        ("customer_phone", "96550142", "+96596550142"),
        ("block", "٤", "4"),
        ("block", 4, "4"),
        ("block", " 04 ", "4"),
        ("cod_kwd", "١٢٫٥٠٠", "12.500"),
        ("cod_kwd", "1.005", "1.005"),
        ("cod_kwd", 1.005, "1.005"),
        ("cod_kwd", "12,5", "12.500"),
        ("cod_kwd", "0,750", "0.750"),
        ("cod_kwd", None, "0.000"),
        ("area", "السالميه", "salmiya"),
        ("area", "salmiyah", "salmiya"),
        ("area", "الاحمدي", "ahmadi"),
        ("customer_name", " <b>x</b> ", "<b>x</b>"),
        ("notes", "  ", None),
    ],
)
async def test_input_is_normalized(owner_client, field, value, expected_value):
    order = await create_order(owner_client, **{field: value})

    assert order[field] == expected_value


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("customer_phone", "25550142", "invalid_mobile"),
        ("customer_phone", "5555014", "invalid_mobile"),
        ("cod_kwd", "1.0005", "invalid_amount"),
        ("cod_kwd", "-1", "invalid_amount"),
        ("cod_kwd", "NaN", "invalid_amount"),
        ("cod_kwd", float("nan"), "invalid_amount"),
        ("cod_kwd", "1e9", "invalid_amount"),
        ("cod_kwd", "12,500", "ambiguous_amount"),
        ("cod_kwd", "10000.001", "cod_too_large"),
        ("block", "1234", "invalid_block"),
        ("block", "1A", "invalid_block"),
        ("street", " ", "required"),
        ("area", "Atlantis", "unknown_area"),
        ("governorate", "Jahra", "invalid"),
        ("customer_name", "a\x00b", "invalid_character"),
        ("customer_name", "\ud800", "invalid_character"),
        ("customer_name", "x" * 101, "too_long"),
        ("notes", "x" * 501, "too_long"),
        ("drop_lng", 48.0, "invalid"),
        ("drop_lat", float("inf"), "invalid"),
        ("cod", "5", "unknown_field"),
    ],
)
async def test_bad_input_names_its_field(owner_client, field, value, expected_code):
    content = json.dumps(ORDER_BODY | {field: value})

    response = await owner_client.post("/orders", content=content, headers=JSON_HEADER)

    assert (response.status_code, response.json()["fields"]) == (422, {field: expected_code})


async def test_governorate_follows_from_the_area_name(owner_client):
    assert (await create_order(owner_client, area="Salmiya"))["governorate"] == "hawalli"


async def test_large_package_on_bike_is_refused(owner_client):
    body = ORDER_BODY | {"size": "large", "vehicle": "bike"}

    response = await owner_client.post("/orders", json=body)

    assert response.json()["fields"] == {"vehicle": "large_needs_car"}


async def test_malformed_json_is_a_validation_error(owner_client):
    response = await owner_client.post("/orders", content="{", headers=JSON_HEADER)

    assert get_error(response) == (422, "validation_failed")
