from datetime import date

import pytest

from tests.customer_import.files import (
    CUSTOMER,
    HEADER,
    OTHER_ROW,
    ROW,
    build_workbook,
    build_xlsx,
    build_xlsx_with_shared_string,
    get_refusal_code,
    parse_customers,
    parse_rejections,
    replace_sheet_xml,
    save_workbook,
)


def build_xlsx_with_xml(rows_xml):
    return replace_sheet_xml(build_xlsx(HEADER, ROW), b"</sheetData>", rows_xml + b"</sheetData>")


@pytest.mark.parametrize("phone", [55550142, 96555550142])
async def test_numeric_cells_are_read_as_digits(phone):
    content = build_xlsx(HEADER, ["نورة", phone, "Salmiya", 10, 5.0])

    assert await parse_customers(content) == [CUSTOMER]


@pytest.mark.parametrize(
    "number_format", ["0.00E+00", r"0000\ 0000", r"[<=9999999]###\-####;\(###\)\ ###\-####"]
)
async def test_number_format_does_not_change_a_phone(number_format):
    workbook = build_workbook(HEADER, ["نورة", 55550142, "Salmiya", 10, 5])
    workbook.active["B2"].number_format = number_format

    assert await parse_customers(save_workbook(workbook)) == [CUSTOMER]


async def test_row_numbers_count_title_and_empty_rows():
    content = build_xlsx(["Customers"], [], HEADER, [], [None, *ROW[1:]])

    assert await parse_rejections(content) == {5: {"name": "required"}}


async def test_cell_converted_to_a_date_rejects_the_row():
    content = build_xlsx([*HEADER, "Building"], [*ROW, date(2027, 2, 5)])

    assert await parse_rejections(content) == {2: {"building": "invalid"}}


async def test_formula_error_rejects_the_row():
    content = build_xlsx([*HEADER, "Building"], [*ROW, "#N/A"])

    assert await parse_rejections(content) == {2: {"building": "invalid"}}


async def test_row_numbers_count_leading_empty_rows():
    content = build_xlsx([], [], [None, *HEADER], [None, None, *ROW[1:]])

    assert await parse_rejections(content) == {4: {"name": "required"}}


async def test_cell_without_a_header_is_ignored():
    assert await parse_customers(build_xlsx(HEADER, [*ROW, "VIP"])) == [CUSTOMER]


async def test_sheet_without_a_header_row_is_skipped():
    workbook = build_workbook(HEADER, ROW)
    workbook.create_sheet("Cover", 0).append(["Customer list"])

    assert await parse_customers(save_workbook(workbook)) == [CUSTOMER]


async def test_21st_sheet_is_not_searched():
    workbook = build_workbook(HEADER, ROW)
    for _ in range(20):
        workbook.create_sheet(index=0)

    assert await get_refusal_code(save_workbook(workbook)) == "missing_columns"


async def test_hidden_sheet_is_skipped():
    workbook = build_workbook(HEADER, ROW)
    hidden_sheet = workbook.create_sheet("Archive", 0)
    hidden_sheet.append(HEADER)
    hidden_sheet.append(OTHER_ROW)
    hidden_sheet.sheet_state = "hidden"

    assert await parse_customers(save_workbook(workbook)) == [CUSTOMER]


async def test_wrong_declared_dimensions_lose_no_cells():
    content = replace_sheet_xml(build_xlsx(HEADER, ROW), b'ref="A1:E2"', b'ref="A1:A1"')

    assert await parse_customers(content) == [CUSTOMER]


async def test_formatted_empty_rows_do_not_count_toward_the_limit():
    content = build_xlsx_with_xml(b'<row><c s="0"/></row>' * 50_001)

    assert await parse_customers(content) == [CUSTOMER]


async def test_50001_rows_are_refused():
    content = build_xlsx_with_xml(b"<row><c><v>1</v></c></row>" * 50_000)

    assert await get_refusal_code(content) == "too_many_rows"


async def test_excessive_uncompressed_size_is_refused():
    assert await get_refusal_code(build_xlsx_with_xml(b" " * 60_000_000)) == "too_many_rows"


async def test_value_in_the_last_column_is_ignored():
    workbook = build_workbook(HEADER, ROW)
    workbook.active["XFD3"] = "x"

    assert await parse_customers(save_workbook(workbook)) == [CUSTOMER]


@pytest.mark.parametrize("last_cell", ["XFD1221", "XFD2000", "XFD1048576"])
async def test_sheet_that_spans_over_20_million_cells_is_refused(last_cell):
    workbook = build_workbook(HEADER, ROW)
    workbook.active[last_cell] = "x"

    assert await get_refusal_code(save_workbook(workbook)) == "too_many_cells"


async def test_truncated_workbook_is_refused():
    assert await get_refusal_code(build_xlsx(HEADER, ROW)[:-100]) == "unreadable_spreadsheet"


async def test_truncated_sheet_is_refused():
    content = replace_sheet_xml(build_xlsx(HEADER, ROW), b"</sheetData>", b"")

    assert await get_refusal_code(content) == "unreadable_spreadsheet"


@pytest.mark.parametrize("day_count", [96555550142, -1e300])
async def test_duration_out_of_range_is_refused(day_count):
    workbook = build_workbook(HEADER, [*ROW, day_count])
    workbook.active["F2"].number_format = "[h]:mm:ss"

    assert await get_refusal_code(save_workbook(workbook)) == "unreadable_spreadsheet"


async def test_shared_string_is_read():
    content = build_xlsx_with_shared_string("نورة", row_count=1)

    assert await parse_customers(content) == [CUSTOMER]


async def test_shared_string_repeated_past_60_million_characters_is_refused():
    content = build_xlsx_with_shared_string("x" * 30_000, row_count=2001)

    assert await get_refusal_code(content) == "too_many_cells"
