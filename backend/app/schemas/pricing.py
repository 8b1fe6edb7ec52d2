from app.core.enums import PackageSize, Vehicle
from app.schemas.base import ResponseBody
from app.schemas.fields import Kwd


class FeeQuote(ResponseBody):
    vehicle: Vehicle
    size: PackageSize
    fee_kwd: Kwd
    size_surcharge_kwd: Kwd
