import re
from uuid import UUID

from pydantic import Field, field_validator

from app.core.enums import MemberRole
from app.core.text import convert_to_western_digits
from app.schemas.base import RequestBody, ResponseBody
from app.schemas.businesses import BusinessResponse
from app.schemas.fields import Email, KwdInput, Name, NewPassword, Password


class SignUpInput(RequestBody):
    email: Email
    password: NewPassword


class SignInInput(RequestBody):
    email: Email
    password: Password


class EmailInput(RequestBody):
    email: Email


class CodeRedemptionInput(SignUpInput):
    code: str = Field(max_length=40, description="The 8 digits from the email.")

    @field_validator("code")
    @classmethod
    def extract_digits(cls, code: str) -> str:
        return re.sub("[^0-9]", "", convert_to_western_digits(code))


class PasswordChangeInput(RequestBody):
    current_password: Password
    new_password: NewPassword


class AccountDeletionInput(RequestBody):
    current_password: Password
    forfeited_balance_kwd: KwdInput | None = Field(
        default=None, description="An owner confirms a remaining balance by repeating it here."
    )


class PushRegistrationInput(RequestBody):
    token: Name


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
