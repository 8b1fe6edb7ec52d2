"""Converts each data row to a customer, or to the causes of its rejection."""

from collections.abc import Mapping
from dataclasses import dataclass

from pydantic import ValidationError

from app.core.error_codes import FieldErrorCode
from app.core.phone_numbers import extract_national_number
from app.schemas.customer_imports import RejectedRow
from app.schemas.customers import CustomerInput
from app.schemas.validation_errors import convert_validation_errors
from app.services.customer_import.cells import detect_lost_value, normalize_cell
from app.services.customer_import.sheets import SheetRow
from app.services.customer_import.table import CustomerTable
from app.services.message_parser import parse_message

MAX_ADDRESS_LENGTH = 1000
MAX_REPORTED_NAME_LENGTH = 100


@dataclass(frozen=True)
class CustomerRow:
    number: int
    customer: CustomerInput


def parse_customer_rows(table: CustomerTable) -> list[CustomerRow | RejectedRow]:
    return [parse_customer_row(table, row) for row in table.rows]


def parse_customer_row(table: CustomerTable, row: SheetRow) -> CustomerRow | RejectedRow:
    if table.is_misaligned(row):
        return build_rejection(table, row, {"row": FieldErrorCode.MISALIGNED_ROW})
    values = read_row_values(table, row)
    address = values.pop("address", "")
    if address_code := detect_address_fault(address):
        return build_rejection(table, row, {"row": address_code})
    cell_codes = {
        field: code for field, text in values.items() if (code := detect_lost_value(field, text))
    }
    try:
        customer = CustomerInput.model_validate(merge_address(values, address))
    except ValidationError as error:
        validation_codes = convert_validation_errors(error.errors()).fields
        return build_rejection(table, row, validation_codes | cell_codes)
    if cell_codes:
        return build_rejection(table, row, cell_codes)
    return CustomerRow(row.number, customer)


def build_rejection(
    table: CustomerTable, row: SheetRow, fields: dict[str, FieldErrorCode]
) -> RejectedRow:
    name = read_row_values(table, row).get("name", "")[:MAX_REPORTED_NAME_LENGTH]
    return RejectedRow(row_number=row.number, name=name or None, fields=fields)


def read_row_values(table: CustomerTable, row: SheetRow) -> dict[str, str]:
    """Return the non-empty values by field."""
    values = {
        field: normalize_cell(field, row.cells[index])
        for field, index in table.layout.indexes_by_field.items()
        if index < len(row.cells)
    }
    values["name"] = build_full_name(
        values.get("name", ""), values.pop("first_name", ""), values.pop("last_name", "")
    )
    return {field: text for field, text in values.items() if text}


def build_full_name(name: str, first_name: str, last_name: str) -> str:
    """Beside a last name alone, `name` may hold either the first name or the full name."""
    if name and (first_name or name.endswith(last_name)):
        return name
    return f"{name or first_name} {last_name}".strip()


def detect_address_fault(address: str) -> FieldErrorCode | None:
    if len(address) > MAX_ADDRESS_LENGTH:
        return FieldErrorCode.TOO_LONG
    return detect_lost_value("address", address)


def merge_address(values: Mapping[str, str], address: str) -> Mapping[str, object]:
    """Fill the fields that `values` lacks from a free-text address. Its other text joins notes."""
    if not address:
        return values
    parsed = parse_message(address)
    notes = [values.get("notes"), parsed.notes]
    if parsed.customer_name != values.get("name"):
        notes.append(parsed.customer_name)
    address_phone = extract_national_number(parsed.customer_phone or "")
    if address_phone != extract_national_number(values.get("phone", "")):
        notes.append(address_phone)
    parsed_values = {
        "area": parsed.area,
        "block": parsed.block,
        "street": parsed.street,
        "avenue": parsed.avenue,
        "building": parsed.building,
        "floor": parsed.floor,
        "apartment": parsed.apartment,
        "lat": parsed.drop_lat,
        "lng": parsed.drop_lng,
    }
    return {
        **{field: value for field, value in parsed_values.items() if value is not None},
        **values,
        "notes": "\n".join(note for note in notes if note),
    }
