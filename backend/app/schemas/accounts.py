from uuid import UUID

from pydantic import Field

from app.core.enums import MemberRole
from app.schemas.base import RequestBody, ResponseBody
from app.schemas.businesses import BusinessResponse
from app.schemas.fields import Email, NewPassword, Password


class SignUpInput(RequestBody):
    email: Email
    password: NewPassword


class SignInInput(RequestBody):
    email: Email
    password: Password


class Membership(ResponseBody):
    member_id: UUID
    role: MemberRole
    business: BusinessResponse
    latest_sequence: int = Field(description="Where a new sign-in starts its event cursor.")


class AccountResponse(ResponseBody):
    email: str
    membership: Membership | None = Field(description="Null until the account has a business.")


class SignInResponse(ResponseBody):
    access_token: str
    account: AccountResponse
