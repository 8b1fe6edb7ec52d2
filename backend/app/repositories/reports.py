"""The cash that each delivery company collected."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import TimeRange
from app.core.enums import OrderStatus
from app.core.money import ZERO_KWD
from app.models.orders import Order
from app.repositories.orders import match_status
from app.schemas.reports import CashReport, CompanyCash


async def read_cash_report(
    session: AsyncSession, business_id: UUID, period: TimeRange
) -> CashReport:
    cod_kwd = func.sum(Order.cod_kwd).label("cod_kwd")
    statement = (
        select(Order.company_name, func.count().label("order_count"), cod_kwd)
        .where(
            Order.business_id == business_id,
            match_status(OrderStatus.DELIVERED),
            Order.status_changed_at >= period.start,
            Order.status_changed_at < period.end,
            Order.cod_kwd > 0,
        )
        .group_by(Order.company_name)
        .order_by(cod_kwd.desc(), Order.company_name)
    )
    companies = [CompanyCash.model_validate(row) for row in await session.execute(statement)]
    return CashReport(
        cod_kwd=sum((company.cod_kwd for company in companies), ZERO_KWD),
        order_count=sum(company.order_count for company in companies),
        companies=companies,
    )
