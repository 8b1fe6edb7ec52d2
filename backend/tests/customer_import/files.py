"""Builds the files that the import tests read."""

import csv
import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from app.core.errors import InvalidFieldsError
from app.services.customer_import.file_parser import parse_customer_file

HEADER = ["Name", "Phone", "Area", "Block", "Street"]
ROW = ["نورة", "55550142", "السالمية", "10", "5"]
OTHER_ROW = ["Fahad", "66551111", "Salwa", "4", "2"]
CUSTOMER = {
    "name": "نورة",
    "phone": "+96555550142",
    "area": "salmiya",
    "block": "10",
    "street": "5",
}
SHEET_PATH = "xl/worksheets/sheet1.xml"


def build_csv(*rows, separator=",", encoding="utf-8"):
    buffer = io.StringIO()
    csv.writer(buffer, delimiter=separator).writerows(rows)
    return buffer.getvalue().encode(encoding, errors="replace")


def build_single_row_csv(**cells_by_header):
    """Build HEADER and ROW with some cells replaced or added."""
    cells = dict(zip(HEADER, ROW, strict=True)) | cells_by_header
    return build_csv(cells.keys(), cells.values())


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_xlsx(*rows):
    return save_workbook(build_workbook(*rows))


def replace_sheet_xml(content, old, new):
    buffer = io.BytesIO()
    with ZipFile(io.BytesIO(content)) as source, ZipFile(buffer, "w", ZIP_DEFLATED) as target:
        assert old in source.read(SHEET_PATH)
        for path in source.namelist():
            data = source.read(path)
            target.writestr(path, data.replace(old, new) if path == SHEET_PATH else data)
    return buffer.getvalue()


def parse_customers(content):
    customer_file = parse_customer_file(content)
    assert customer_file.rejected_rows == []
    customers = customer_file.customers_by_phone.values()
    return [customer.model_dump(exclude_none=True) for customer in customers]


def parse_rejections(content):
    return {row.row_number: row.fields for row in parse_customer_file(content).rejected_rows}


def get_refusal_code(content):
    with pytest.raises(InvalidFieldsError) as raised:
        parse_customer_file(content)
    return raised.value.fields["file"]
