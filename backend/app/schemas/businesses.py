from datetime import datetime
from uuid import UUID

from app.core.enums import BusinessType
from app.schemas.base import RequestBody, ResponseBody
from app.schemas.fields import BusinessPhone, Name


class BusinessInput(RequestBody):
    name: Name
    phone: BusinessPhone
    type: BusinessType


class BusinessResponse(ResponseBody):
    id: UUID
    name: str
    phone: str
    type: BusinessType
    created_at: datetime
