import pytest

from tests.customer_import.files import (
    CUSTOMER,
    HEADER,
    ROW,
    build_csv,
    build_single_row_csv,
    parse_customers,
    parse_rejections,
)


def build_address_csv(address):
    return build_csv(["Name", "Phone", "Address"], ["نورة", "55550142", address])


@pytest.mark.parametrize(
    "phone",
    [
        "٥٥٥٥٠١٤٢",
        "５５５５０１４２",
        "96555550142",
        "55550142.0",
        "55,550,142",
        "55,550,142.00",
        "9.6555550142E+10",
        "'+965 5555 0142",
        '="55550142"',
    ],
)
async def test_phone_formats_are_normalized(phone):
    assert await parse_customers(build_single_row_csv(Phone=phone)) == [CUSTOMER]


@pytest.mark.parametrize("marker", ["-", "N/A", "NULL", "لا يوجد"])
async def test_null_marker_is_an_empty_cell(marker):
    assert await parse_customers(build_single_row_csv(Floor=marker)) == [CUSTOMER]


async def test_coordinates_accept_a_decimal_comma():
    content = build_single_row_csv(Latitude="29,33", Longitude="48.07")

    assert await parse_customers(content) == [CUSTOMER | {"lat": 29.33, "lng": 48.07}]


@pytest.mark.parametrize("notes", ["Which gate???", "أي باب ???"])
async def test_question_marks_as_punctuation_are_kept(notes):
    assert await parse_customers(build_single_row_csv(Notes=notes)) == [CUSTOMER | {"notes": notes}]


@pytest.mark.parametrize(
    ("cells", "expected_fields"),
    [
        ({"Phone": "25550142"}, {"phone": "invalid_mobile"}),
        ({"Phone": "9.66E+10"}, {"phone": "phone_rounded"}),
        ({"Phone": "9,65556E+10"}, {"phone": "phone_rounded"}),
        ({"Name": "???? ?????"}, {"name": "arabic_lost"}),
        ({"Area": "????"}, {"area": "arabic_lost"}),
        ({"Address": "???? ?4 ?2"}, {"row": "arabic_lost"}),
        ({"Address": "x" * 1001}, {"row": "too_long"}),
        ({"Name": "#REF!"}, {"name": "invalid"}),
        ({"Name": "a\0b"}, {"name": "invalid_character"}),
        ({"Name": "x" * 101}, {"name": "too_long"}),
        ({"Area": "Atlantis", "Street": " "}, {"area": "unknown_area", "street": "required"}),
    ],
)
async def test_invalid_cell_rejects_the_row_with_its_cause(cells, expected_fields):
    assert await parse_rejections(build_single_row_csv(**cells)) == {2: expected_fields}


async def test_identical_repeated_row_is_read_once():
    assert await parse_customers(build_csv(HEADER, ROW, ROW)) == [CUSTOMER]


async def test_repeated_phone_with_other_details_is_rejected():
    content = build_csv(HEADER, ROW, ["Fahad", "+965 5555 0142", "Salwa", "4", "2"])

    assert await parse_rejections(content) == {3: {"phone": "duplicate_phone"}}


@pytest.mark.parametrize(
    "address", ["السالمية ق١٠ ش٥ م١٢", "Salmiya, Block 10, Street 5, House 12"]
)
async def test_free_text_address_is_split_into_fields(address):
    assert await parse_customers(build_address_csv(address)) == [CUSTOMER | {"building": "12"}]


async def test_incomplete_address_reports_the_missing_field():
    assert await parse_rejections(build_address_csv("Salmiya, Street 5")) == {
        2: {"block": "required"}
    }


async def test_field_column_takes_precedence_over_the_address():
    content = build_single_row_csv(Address="Block 3, House 12")

    assert await parse_customers(content) == [CUSTOMER | {"building": "12"}]


async def test_second_phone_in_the_address_is_appended_to_notes():
    content = build_single_row_csv(Address="Block 10, 66551111", Notes="Ring twice")

    assert await parse_customers(content) == [CUSTOMER | {"notes": "Ring twice\n66551111"}]
