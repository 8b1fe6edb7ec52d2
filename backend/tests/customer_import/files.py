"""Builds the files that the import tests read."""

import csv
import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from app.core.errors import InvalidFieldsError
from app.services.customer_import.file_parser import parse_customer_batches, read_table_in_worker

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


def build_xlsx_with_shared_string(name, row_count):
    """Store `name` once, as Excel does. openpyxl writes each cell's text inline."""
    content = build_xlsx(HEADER, *[[0, *ROW[1:]]] * row_count)
    buffer = io.BytesIO(replace_sheet_xml(content, b't="n"', b't="s"'))
    with ZipFile(buffer, "a") as archive:
        archive.writestr("xl/sharedStrings.xml", f"<sst><si><t>{name}</t></si></sst>")
    return buffer.getvalue()


async def parse_batches(content):
    table = await read_table_in_worker(content)
    return [batch async for batch in parse_customer_batches(table)]


async def parse_customers(content):
    batches = await parse_batches(content)
    assert [row for batch in batches for row in batch.rejected_rows] == []
    customers = [customer for batch in batches for customer in batch.customers]
    return [customer.model_dump(exclude_none=True) for customer in customers]


async def parse_rejections(content):
    batches = await parse_batches(content)
    return {row.row_number: row.fields for batch in batches for row in batch.rejected_rows}


async def get_refusal_code(content):
    with pytest.raises(InvalidFieldsError) as raised:
        await read_table_in_worker(content)
    return raised.value.fields["file"]
