from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.core.enums import MemberRole, MemberStatus
from app.schemas.base import ResponseBody


class MemberResponse(ResponseBody):
    id: UUID
    email: str
    role: MemberRole
    status: MemberStatus
    invite_expires_at: datetime | None = Field(
        description="Null for an active member, and for an invitation whose email was not sent."
    )
