"""The fee of each vehicle and package size."""

from decimal import Decimal

from app.core.enums import PackageSize, Vehicle

BASE_FEES_KWD = {
    Vehicle.BIKE: Decimal("1.000"),
    Vehicle.CAR: Decimal("1.500"),
    Vehicle.ANY: Decimal("1.250"),
}
SIZE_SURCHARGES_KWD = {
    PackageSize.SMALL: Decimal("0.000"),
    PackageSize.MEDIUM: Decimal("0.250"),
    PackageSize.LARGE: Decimal("0.500"),
}


def can_carry_size(vehicle: Vehicle, size: PackageSize) -> bool:
    return not (vehicle is Vehicle.BIKE and size is PackageSize.LARGE)


def calculate_fee(vehicle: Vehicle, size: PackageSize) -> Decimal:
    return BASE_FEES_KWD[vehicle] + SIZE_SURCHARGES_KWD[size]
