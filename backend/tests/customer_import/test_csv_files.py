import pytest

from tests.customer_import.files import (
    CUSTOMER,
    HEADER,
    OTHER_ROW,
    ROW,
    build_csv,
    get_refusal_code,
    parse_customers,
    parse_rejections,
)

NAMELESS_ROW = ["", "66551111", "Salwa", "4", "2"]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "windows-1256"])
@pytest.mark.parametrize("separator", [",", ";", "\t", "|", "؛"])
async def test_encoding_and_separator_are_detected(encoding, separator):
    content = build_csv(HEADER, ROW, separator=separator, encoding=encoding)

    assert await parse_customers(content) == [CUSTOMER]


async def test_title_empty_and_repeated_header_rows_are_skipped():
    content = build_csv(["Customers, 2027"], [], HEADER, ["", " "], ROW, HEADER, separator=";")

    assert await parse_customers(content) == [CUSTOMER]


async def test_row_numbers_count_title_and_empty_rows():
    content = build_csv(["Two\nlines"], [], HEADER, [], NAMELESS_ROW)

    assert await parse_rejections(content) == {5: {"name": "required"}}


async def test_separator_declaration_has_no_row_number():
    content = b"sep=;\r\n" + build_csv(HEADER, NAMELESS_ROW, separator=";")

    assert await parse_rejections(content) == {2: {"name": "required"}}


@pytest.mark.parametrize("building", ["12", ""])
async def test_unquoted_separator_rejects_the_row(building):
    content = build_csv([*HEADER, "Building"], [*ROW, "7"], [*OTHER_ROW, "lane 3", building])

    assert await parse_rejections(content) == {3: {"row": "misaligned_row"}}


async def test_trailing_separator_on_every_row_is_accepted():
    assert await parse_customers(build_csv(HEADER, [*ROW, ""])) == [CUSTOMER]


async def test_omitted_trailing_cells_are_empty():
    assert await parse_customers(build_csv([*HEADER, "Notes"], ROW)) == [CUSTOMER]


async def test_unclosed_quote_refuses_the_file():
    content = build_csv(HEADER) + b'"' + build_csv(ROW, OTHER_ROW)

    assert await get_refusal_code(content) == "unreadable_spreadsheet"


@pytest.mark.parametrize("content", [b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\0", b"\x89PNG\r\n\x1a\n\0"])
async def test_other_binary_format_is_refused(content):
    assert await get_refusal_code(content) == "unreadable_spreadsheet"


async def test_50001_rows_are_refused():
    assert await get_refusal_code(build_csv(HEADER, *[ROW] * 50_001)) == "too_many_rows"
