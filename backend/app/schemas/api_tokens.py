from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.schemas.base import RequestBody, ResponseBody
from app.schemas.fields import Name


class ApiTokenInput(RequestBody):
    name: Name


class ApiTokenResponse(ResponseBody):
    id: UUID
    name: str
    prefix: str
    created_at: datetime
    last_used_at: datetime | None = Field(description="Accurate to one minute.")
    revoked_at: datetime | None


class NewApiToken(ApiTokenResponse):
    token: str = Field(description="Shown only in this response.")
