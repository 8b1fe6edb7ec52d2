"""What a customer may see of an order."""

from datetime import datetime, timedelta

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import OrderTab
from app.models.businesses import Business
from app.models.orders import Order
from app.repositories.order_detail import SELECT_TIMELINE
from app.schemas.tracking import TrackedOrder

LINK_LIFETIME_AFTER_END = timedelta(days=7)


async def find_tracked_order(
    session: AsyncSession, token: str, now: datetime
) -> TrackedOrder | None:
    statement = (
        select(
            *Order.get_columns(TrackedOrder.model_fields),
            Business.name.label("business_name"),
            SELECT_TIMELINE.label("events"),
        )
        .join_from(Order, Business)
        .where(
            Order.tracking_token == token,
            or_(
                Order.tab == OrderTab.ACTIVE,
                Order.status_changed_at > now - LINK_LIFETIME_AFTER_END,
            ),
        )
    )
    row = (await session.execute(statement)).one_or_none()
    return TrackedOrder.model_validate(row) if row else None
