from app.core.enums import OrderStatus, OrderTab
from app.schemas.base import ResponseBody
from app.schemas.fields import Kwd
from app.schemas.orders import TimelineEntry


class TrackedOrder(ResponseBody):
    """All that the public tracking page is given. It has no name, phone, street or package."""

    business_name: str
    number: int
    status: OrderStatus
    tab: OrderTab
    area: str
    company_name: str | None
    cod_kwd: Kwd
    events: list[TimelineEntry]
