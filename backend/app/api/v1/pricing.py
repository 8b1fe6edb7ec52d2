from fastapi import APIRouter

from app.api.dependencies import MerchantCaller
from app.core.enums import PackageSize, Vehicle
from app.core.pricing import SIZE_SURCHARGES_KWD, calculate_fee, can_carry_size
from app.schemas.base import Page
from app.schemas.pricing import FeeQuote

router = APIRouter(prefix="/pricing")


@router.get("")
async def list_fees(_actor: MerchantCaller) -> Page[FeeQuote]:
    """Lists every allowed combination of vehicle and size."""
    quotes = [
        FeeQuote(
            vehicle=vehicle,
            size=size,
            fee_kwd=calculate_fee(vehicle, size),
            size_surcharge_kwd=SIZE_SURCHARGES_KWD[size],
        )
        for vehicle in Vehicle
        for size in PackageSize
        if can_carry_size(vehicle, size)
    ]
    return Page[FeeQuote](items=quotes)
