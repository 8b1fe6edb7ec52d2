"""Replays two months of a bakery's orders through the real services, on a backdated clock."""

import random
from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_day_range, get_kuwait_date
from app.core.enums import PackageSize, Vehicle
from app.core.pricing import can_carry_size
from app.repositories.businesses import read_business
from app.schemas.delivery_companies import CourierEventInput
from app.schemas.orders import OrderInput
from app.services.callers import BusinessActor, CompanyActor
from app.services.context import ServerContext
from app.services.courier_events import DELIVERY_SEQUENCE, apply_courier_event
from app.services.order_cancellation import cancel_order_as_merchant, expire_order
from app.services.order_creation import submit_order
from app.services.top_ups import credit_bank_transfer
from dev import sample_data

HISTORY_DAY_COUNT = 60
BUSINESS_MINUTES = range(7 * 60, 21 * 60)
MAX_DELIVERY_DURATION = timedelta(hours=1)
TOP_UP_THRESHOLD_KWD = Decimal(20)
TOP_UP_KWD = Decimal("50.000")
OUTCOME_WEIGHTS = {"delivered": 92, "cancelled": 5, "expired": 3}


@dataclass
class OrderHistorySeeder:
    context: ServerContext
    session: AsyncSession
    company: CompanyActor
    actors: list[BusinessActor]
    generator: random.Random = field(default_factory=lambda: random.Random(1))

    async def seed_history(self) -> None:
        for created_at in self._generate_creation_times():
            await self._top_up_if_low(created_at - timedelta(minutes=5))
            await self._seed_order(created_at)

    def _generate_creation_times(self) -> list[datetime]:
        now = self.context.clock()
        today = get_day_range(get_kuwait_date(now)).start
        times = [
            today + timedelta(days=-age_days, minutes=minute)
            for age_days in range(HISTORY_DAY_COUNT)
            for minute in self.generator.sample(BUSINESS_MINUTES, self.generator.randint(3, 9))
        ]
        return sorted(time for time in times if time < now - MAX_DELIVERY_DURATION)

    async def _top_up_if_low(self, now: datetime) -> None:
        business = await read_business(self.session, self.actors[0].business_id)
        if business.available_kwd < TOP_UP_THRESHOLD_KWD:
            await credit_bank_transfer(self.session, business.id, TOP_UP_KWD, str(uuid4()), now)

    async def _seed_order(self, created_at: datetime) -> None:
        actor = self.generator.choice(self.actors)
        context = replace(self.context, clock=lambda: created_at)
        order = await submit_order(context, self.session, actor, self._generate_order(), None)
        [outcome] = self.generator.choices(list(OUTCOME_WEIGHTS), list(OUTCOME_WEIGHTS.values()))
        if outcome == "cancelled":
            cancelled_at = created_at + timedelta(minutes=3)
            await cancel_order_as_merchant(self.session, actor, order.id, cancelled_at)
        elif outcome == "expired":
            await expire_order(self.session, order.id, order.expires_at)
        else:
            await self._deliver_order(order.id, created_at)

    async def _deliver_order(self, order_id: UUID, created_at: datetime) -> None:
        driver = self.generator.choice(sample_data.DRIVERS)
        now = created_at
        for status in DELIVERY_SEQUENCE[1:]:
            now += timedelta(minutes=self.generator.randint(2, 14))
            event = CourierEventInput.model_validate({"status": status, **driver})
            await apply_courier_event(self.session, self.company, order_id, event, now)

    def _generate_order(self) -> OrderInput:
        name, phone, area, block, street, building = self.generator.choice(sample_data.CUSTOMERS)
        [size] = self.generator.choices(list(PackageSize), weights=[6, 3, 1])
        vehicles = [vehicle for vehicle in Vehicle if can_carry_size(vehicle, size)]
        point = sample_data.get_area_center(area)
        return OrderInput(
            customer_name=name,
            customer_phone=phone,
            save_customer=True,
            area=area,
            block=block,
            street=street,
            building=building,
            drop_lat=point["lat"],
            drop_lng=point["lng"],
            package_desc=self.generator.choice(sample_data.PACKAGE_DESCRIPTIONS),
            size=size,
            vehicle=self.generator.choice(vehicles),
            cod_kwd=self.generator.choice([None, None, "4.750", "8.250", "12.500", "21.000"]),
        )
