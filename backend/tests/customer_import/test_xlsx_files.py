from datetime import date

import pytest

from tests.customer_import.files import (
    CUSTOMER,
    HEADER,
    OTHER_ROW,
    ROW,
    build_workbook,
    build_xlsx,
    get_refusal_code,
    parse_customers,
    parse_rejections,
    replace_sheet_xml,
    save_workbook,
)


def build_xlsx_with_xml(rows_xml):
    return replace_sheet_xml(build_xlsx(HEADER, ROW), b"</sheetData>", rows_xml + b"</sheetData>")


@pytest.mark.parametrize("phone", [55550142, 96555550142])
def test_numeric_cells_are_read_as_digits(phone):
    content = build_xlsx(HEADER, ["نورة", phone, "Salmiya", 10, 5.0])

    assert parse_customers(content) == [CUSTOMER]


def test_row_numbers_count_title_and_empty_rows():
    content = build_xlsx(["Customers"], [], HEADER, [], [None, *ROW[1:]])

    assert parse_rejections(content) == {5: {"name": "required"}}


def test_cell_converted_to_a_date_rejects_the_row():
    content = build_xlsx([*HEADER, "Building"], [*ROW, date(2027, 2, 5)])

    assert parse_rejections(content) == {2: {"building": "invalid"}}


def test_cell_without_a_header_is_ignored():
    assert parse_customers(build_xlsx(HEADER, [*ROW, "VIP"])) == [CUSTOMER]


def test_sheet_without_a_header_row_is_skipped():
    workbook = build_workbook(HEADER, ROW)
    workbook.create_sheet("Cover", 0).append(["Customer list"])

    assert parse_customers(save_workbook(workbook)) == [CUSTOMER]


def test_hidden_sheet_is_skipped():
    workbook = build_workbook(HEADER, ROW)
    hidden_sheet = workbook.create_sheet("Archive", 0)
    hidden_sheet.append(HEADER)
    hidden_sheet.append(OTHER_ROW)
    hidden_sheet.sheet_state = "hidden"

    assert parse_customers(save_workbook(workbook)) == [CUSTOMER]


def test_wrong_declared_dimensions_lose_no_cells():
    content = replace_sheet_xml(build_xlsx(HEADER, ROW), b'ref="A1:E2"', b'ref="A1:A1"')

    assert parse_customers(content) == [CUSTOMER]


def test_formatted_empty_rows_do_not_count_toward_the_limit():
    content = build_xlsx_with_xml(b'<row><c s="0"/></row>' * 50_001)

    assert parse_customers(content) == [CUSTOMER]


def test_50001_rows_are_refused():
    content = build_xlsx_with_xml(b"<row><c><v>1</v></c></row>" * 50_000)

    assert get_refusal_code(content) == "too_many_rows"


def test_excessive_uncompressed_size_is_refused():
    assert get_refusal_code(build_xlsx_with_xml(b" " * 60_000_000)) == "too_many_rows"


def test_truncated_workbook_is_refused():
    assert get_refusal_code(build_xlsx(HEADER, ROW)[:-100]) == "unreadable_spreadsheet"


def test_malformed_sheet_is_refused():
    assert get_refusal_code(build_xlsx_with_xml(b"<row>")) == "unreadable_spreadsheet"
