import pytest

from app.services.customer_import.table import read_customer_table
from tests.customer_import.files import (
    CUSTOMER,
    HEADER,
    ROW,
    build_csv,
    build_single_row_csv,
    get_refusal_code,
    parse_customers,
)

ARABIC_HEADER = ["الاسم", "الهاتف", "المنطقة", "القطعة", "الشارع"]


@pytest.mark.parametrize(
    "header",
    [
        ARABIC_HEADER,
        ["إسم العميل", "رقم التلفون", "منطقه", "رقم القطعة", "شارع"],
        ["اسم_العميل", "رقم_الهاتف", "المنطقة", "ق", "ش"],
        ["customer_name", "PhoneNumber", " AREA* ", "Block No.", "Street (required)"],
        ["Name / الاسم", "الهاتف\nPhone", "Area (المنطقة)", "Block", "Street"],
        ["Customer", "WhatsApp", "City", "Blk", "St"],
    ],
)
async def test_header_spellings_are_recognized(header):
    assert await parse_customers(build_csv(header, ROW)) == [CUSTOMER]


async def test_columns_are_read_in_any_order():
    assert await parse_customers(build_csv(HEADER[::-1], ROW[::-1])) == [CUSTOMER]


@pytest.mark.parametrize("first_header", ["First name", "Name"])
async def test_last_name_is_appended(first_header):
    content = build_csv([first_header, "Last name", *HEADER[1:]], ["نورة", "العلي", *ROW[1:]])

    assert await parse_customers(content) == [CUSTOMER | {"name": "نورة العلي"}]


async def test_full_name_takes_precedence_over_its_parts():
    content = build_single_row_csv(FirstName="Noura", LastName="Al-Ali")

    assert await parse_customers(content) == [CUSTOMER]


@pytest.mark.parametrize("header", ["Email", "Phone 2", "Customer number", "City"])
def test_unused_column_is_reported(header):
    content = build_csv([header, *HEADER], ["x", *ROW])

    assert read_customer_table(content).layout.ignored_headers == [header]


async def test_two_columns_for_one_field_refuse_the_file():
    assert await get_refusal_code(build_single_row_csv(Mobile="66551111")) == "duplicate_column"


@pytest.mark.parametrize("rows", [[], [ROW], [HEADER[1:], ROW[1:]], [HEADER[:-1], ROW[:-1]]])
async def test_missing_required_column_refuses_the_file(rows):
    assert await get_refusal_code(build_csv(*rows)) == "missing_columns"


async def test_headers_saved_as_question_marks_refuse_the_file():
    assert (
        await get_refusal_code(build_csv(ARABIC_HEADER, ROW, encoding="windows-1252"))
        == "arabic_lost"
    )


def test_ignored_header_is_truncated_to_100_characters():
    content = build_csv([*HEADER, "x" * 101])

    assert read_customer_table(content).layout.ignored_headers == ["x" * 100]
