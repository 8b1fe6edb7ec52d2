"""Maps a header row's Arabic or English texts to fields."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from app.core.error_codes import FieldErrorCode
from app.core.kuwait_areas import build_name_key
from app.services.customer_import.sheets import MAX_COLUMN_COUNT, build_file_error

# The keys are CustomerInput's fields, plus first_name, last_name and address.
HEADERS_BY_FIELD = {
    "name": ["name", "full name", "contact name", "الاسم", "الاسم الكامل", "الاسم بالكامل"],
    "first_name": ["first name", "given name", "الاسم الأول"],
    "last_name": ["last name", "family name", "surname", "اسم العائلة", "الاسم الأخير"],
    "phone": [
        *["phone", "mobile", "mobile phone", "telephone", "tel", "mob", "cell", "cell phone"],
        *["الهاتف", "التلفون", "التليفون", "الموبايل", "النقال", "الجوال", "الهاتف النقال"],
    ],
    "address": ["address", "full address", "العنوان", "العنوان الكامل", "عنوان التوصيل"],
    "area": ["area", "area name", "المنطقة", "اسم المنطقة"],
    "block": ["block", "blk", "القطعة", "ق"],
    "street": ["street", "street name", "st", "الشارع", "اسم الشارع", "ش"],
    "avenue": ["avenue", "ave", "jadda", "الجادة", "ج"],
    "building": ["building", "bldg", "house", "المبنى", "المنزل", "البيت", "العمارة", "البناية"],
    "floor": ["floor", "الدور", "الطابق"],
    "apartment": ["apartment", "apt", "flat", "الشقة"],
    "notes": ["notes", "note", "notes for the driver", "ملاحظات", "ملاحظة", "ملاحظات للسائق"],
    "lat": ["lat", "latitude", "خط العرض"],
    "lng": ["lng", "lon", "long", "longitude", "خط الطول"],
}
# Less specific headers. One is read only if no other column has its field.
FALLBACK_HEADERS_BY_FIELD = {
    "name": ["customer", "client", "recipient", "العميل", "الزبون", "المستلم"],
    "phone": ["whatsapp", "contact", "واتساب", "التواصل"],
    "address": ["location", "street address", "الموقع"],
    "area": ["city", "district", "region", "المدينة"],
    "notes": ["comments", "comment", "remarks", "directions"],
}
MAX_HEADER_LENGTH = 100
# Words that leave a header's meaning unchanged, as in "Customer name" and "رقم الهاتف".
QUALIFIERS = re.compile(
    "^(customer|client|recipient|delivery|shipping|رقم)|(number|no|عميل|زبون|مستلم)$"
)
PARENTHESIZED_TEXT = re.compile(r"\(.*?\)")
SINGLE_SCRIPT_TEXT = re.compile("[a-z][a-z0-9]*|[^a-z]+")


@dataclass(frozen=True)
class ColumnLayout:
    indexes_by_field: dict[str, int]
    ignored_headers: list[str]


def index_headers(headers_by_field: Mapping[str, Sequence[str]]) -> dict[str, str]:
    return {
        build_name_key(header): field
        for field, headers in headers_by_field.items()
        for header in headers
    }


FIELDS_BY_KEY = index_headers(HEADERS_BY_FIELD)
FALLBACK_FIELDS_BY_KEY = index_headers(FALLBACK_HEADERS_BY_FIELD)


def find_header_field(header: str, fields_by_key: Mapping[str, str] = FIELDS_BY_KEY) -> str | None:
    """Look up each language of `header` separately, since it may have both: "Name / الاسم"."""
    if len(header) > MAX_HEADER_LENGTH:
        return None
    words = PARENTHESIZED_TEXT.sub("", header).replace("_", " ")
    for key in SINGLE_SCRIPT_TEXT.findall(build_name_key(words)):
        if field := fields_by_key.get(key) or fields_by_key.get(QUALIFIERS.sub("", key)):
            return field
    return None


def find_column_layout(cells: Sequence[str]) -> ColumnLayout | None:
    """Return None unless `cells` is a header row with all the required columns."""
    headers = {
        index: cell.strip() for index, cell in enumerate(cells[:MAX_COLUMN_COUNT]) if cell.strip()
    }
    indexes_by_field: dict[str, int] = {}
    for fields_by_key in (FIELDS_BY_KEY, FALLBACK_FIELDS_BY_KEY):
        for index, header in headers.items():
            if field := find_header_field(header, fields_by_key):
                indexes_by_field.setdefault(field, index)
    if not has_required_fields(set(indexes_by_field)):
        return None
    ignored_headers = [
        header for index, header in headers.items() if index not in indexes_by_field.values()
    ]
    check_duplicate_columns(ignored_headers)
    return ColumnLayout(indexes_by_field, [text[:MAX_HEADER_LENGTH] for text in ignored_headers])


def has_required_fields(fields: set[str]) -> bool:
    has_name = "name" in fields or "first_name" in fields
    has_address = "address" in fields or {"area", "block", "street"} <= fields
    return has_name and "phone" in fields and has_address


def check_duplicate_columns(ignored_headers: Sequence[str]) -> None:
    for header in ignored_headers:
        if field := find_header_field(header):
            raise build_file_error(
                FieldErrorCode.DUPLICATE_COLUMN,
                f"header={header!r} is a second column for field={field}",
            )
