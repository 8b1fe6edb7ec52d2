from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from pydantic import BaseModel, Field, field_validator

from app.core.clock import TimeRange, get_kuwait_date, get_month_range
from app.core.enums import Language, OrderStatus, TransactionState, TransactionType
from app.core.error_codes import FieldErrorCode
from app.core.errors import FieldValueError
from app.schemas.base import RequestBody, ResponseBody
from app.schemas.fields import Kwd, KwdInput, Month
from app.schemas.pagination import CursorQuery

MIN_TOP_UP_KWD = Decimal(5)
MAX_TOP_UP_KWD = Decimal(1000)


class WalletResponse(ResponseBody):
    balance_kwd: Kwd
    held_kwd: Kwd
    available_kwd: Kwd


class MonthQuery(BaseModel):
    month: Month | None = Field(default=None, description="Defaults to the current month.")

    def get_range(self, now: datetime) -> TimeRange:
        return get_month_range(self.month or get_kuwait_date(now))


class TransactionQuery(CursorQuery, MonthQuery):
    pass


class TransactionResponse(ResponseBody):
    id: UUID
    type: TransactionType
    state: TransactionState
    amount_kwd: Kwd = Field(description="Negative for a hold and a charge.")
    order_id: UUID | None
    order_number: int | None
    order_status: OrderStatus | None
    payment_ref: str | None
    at: datetime


class DailySpend(ResponseBody):
    day: date
    spend_kwd: Kwd
    delivery_count: int


class MonthlySpend(ResponseBody):
    spend_kwd: Kwd = Field(description="Charges minus refunds.")
    delivery_count: int
    days: list[DailySpend] = Field(description="Only the days that have a charge or a refund.")


class TopUpInput(RequestBody):
    amount_kwd: KwdInput
    language: Language = Field(default=Language.EN, description="The payment page's language.")

    @field_validator("amount_kwd")
    @classmethod
    def check_amount_range(cls, amount_kwd: Decimal) -> Decimal:
        if not MIN_TOP_UP_KWD <= amount_kwd <= MAX_TOP_UP_KWD:
            raise FieldValueError(
                FieldErrorCode.TOP_UP_OUT_OF_RANGE,
                f"expected between {MIN_TOP_UP_KWD} and {MAX_TOP_UP_KWD}",
            )
        return amount_kwd


class TopUpResponse(ResponseBody):
    id: UUID
    state: TransactionState
    amount_kwd: Kwd


class TopUpCheckout(TopUpResponse):
    payment_url: str
