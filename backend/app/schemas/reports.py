import re
from datetime import date, datetime

from pydantic import BaseModel, Field, field_validator

from app.core.clock import TimeRange, get_day_range, get_kuwait_date, get_month_range
from app.core.enums import Language
from app.schemas.base import ResponseBody
from app.schemas.fields import MONTH_PATTERN, Kwd, parse_month
from app.schemas.wallet import MonthQuery

PERIOD_PATTERN = MONTH_PATTERN.removesuffix("$") + r"(-(0[1-9]|[12][0-9]|3[01]))?$"


def parse_period(period: str) -> TimeRange:
    if re.fullmatch(MONTH_PATTERN, period):
        return get_month_range(parse_month(period))
    return get_day_range(date.fromisoformat(period))


class CashReportQuery(BaseModel):
    period: str | None = Field(
        default=None,
        pattern=PERIOD_PATTERN,
        description="A day as YYYY-MM-DD or a month as YYYY-MM. Defaults to today.",
    )

    @field_validator("period")
    @classmethod
    def check_day_exists(cls, period: str | None) -> str | None:
        if period:
            parse_period(period)
        return period

    def get_range(self, now: datetime) -> TimeRange:
        return parse_period(self.period) if self.period else get_day_range(get_kuwait_date(now))


class CompanyCash(ResponseBody):
    company_name: str
    order_count: int
    cod_kwd: Kwd


class CashReport(ResponseBody):
    cod_kwd: Kwd
    order_count: int
    companies: list[CompanyCash] = Field(description="The largest amount first.")


class ExportQuery(MonthQuery):
    language: Language = Field(
        default=Language.EN, description="The language of headers, area names and statuses."
    )
