"""The address fields of pickup locations, customers and orders."""

import re
from typing import Annotated

from pydantic import AfterValidator, Field, ValidationInfo, computed_field, field_validator

from app.core.error_codes import FieldErrorCode
from app.core.errors import FieldValueError
from app.core.kuwait_areas import AREAS_BY_ID, find_area, find_governorate
from app.core.text import convert_to_western_digits, strip_invisible_characters
from app.schemas.base import RequestBody, ResponseBody
from app.schemas.fields import (
    Latitude,
    Longitude,
    OptionalNote,
    normalize_optional_text,
    normalize_required_text,
)


def resolve_area_id(id_or_name: str) -> str:
    area = find_area(id_or_name)
    if area is None:
        raise FieldValueError(
            FieldErrorCode.UNKNOWN_AREA, "expected an id, name or alias from GET /areas"
        )
    return area.id


def resolve_governorate_id(id_or_name: str) -> str:
    governorate = find_governorate(id_or_name)
    if governorate is None:
        raise FieldValueError(FieldErrorCode.INVALID, "expected a governorate from GET /areas")
    return governorate.id


def normalize_block(text: str) -> str:
    block = strip_invisible_characters(text)
    if not re.fullmatch("[0-9]{1,3}", block):
        raise FieldValueError(FieldErrorCode.INVALID_BLOCK, "expected 1 to 3 digits")
    return str(int(block))


def require_paired_field(other_field: str) -> AfterValidator:
    """Require that a coordinate and the earlier `other_field` are both set or both null."""

    def check_pair(value: float | None, info: ValidationInfo) -> float | None:
        if other_field in info.data and (info.data[other_field] is None) != (value is None):
            raise FieldValueError(FieldErrorCode.INVALID, f"must be set with {other_field}")
        return value

    return AfterValidator(check_pair)


AddressPart = Annotated[
    str,
    Field(max_length=100, coerce_numbers_to_str=True),
    AfterValidator(convert_to_western_digits),
]
OptionalAddressPart = Annotated[AddressPart, AfterValidator(normalize_optional_text)] | None
AreaId = Annotated[str, Field(max_length=100), AfterValidator(resolve_area_id)]
GovernorateId = Annotated[str, Field(max_length=100), AfterValidator(resolve_governorate_id)]


class AddressInput(RequestBody):
    area: AreaId = Field(description="An area's id, or its name or alias in either language.")
    governorate: GovernorateId | None = Field(
        default=None, exclude=True, description="Follows from `area`. If sent, it must agree."
    )
    block: Annotated[AddressPart, AfterValidator(normalize_block)]
    street: Annotated[AddressPart, AfterValidator(normalize_required_text)]
    avenue: OptionalAddressPart = None
    building: OptionalAddressPart = None
    floor: OptionalAddressPart = None
    apartment: OptionalAddressPart = None
    notes: OptionalNote = None

    @field_validator("governorate")
    @classmethod
    def check_governorate(cls, governorate_id: str | None, info: ValidationInfo) -> str | None:
        area = AREAS_BY_ID.get(info.data.get("area", ""))
        if area and governorate_id and governorate_id != area.governorate_id:
            raise FieldValueError(
                FieldErrorCode.INVALID, f"area={area.id} is in governorate={area.governorate_id}"
            )
        return governorate_id


class OptionalPointInput(RequestBody):
    lat: Latitude | None = None
    lng: Annotated[Longitude | None, require_paired_field("lat")] = Field(
        default=None, validate_default=True
    )


class Address(ResponseBody):
    area: str
    block: str
    street: str
    avenue: str | None
    building: str | None
    floor: str | None
    apartment: str | None
    notes: str | None

    @computed_field
    def governorate(self) -> str:
        return AREAS_BY_ID[self.area].governorate_id
