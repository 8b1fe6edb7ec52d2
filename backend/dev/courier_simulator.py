"""A delivery company that takes every offer and delivers it, through the public API."""

import asyncio
import random

import httpx
import structlog

from app.core.enums import OrderStatus
from app.schemas.delivery_companies import AssignedOrder, CourierEventResult
from dev.proof_photo import draw_proof_photo
from dev.sample_data import DRIVERS, Point, get_area_center

POLL_INTERVAL_SECONDS = 2
ACCEPT_DELAY_SECONDS = 19
PICKUP_DELAY_SECONDS = 20
DEPARTURE_DELAY_SECONDS = 10
POSITION_INTERVAL_SECONDS = 3
POSITION_COUNT = 23
UNFINISHED_STATUSES = (OrderStatus.ACCEPTED, OrderStatus.PICKED_UP, OrderStatus.IN_TRANSIT)

logger = structlog.get_logger()


def resolve_point(lat: float | None, lng: float | None, area_id: str) -> Point:
    return get_area_center(area_id) if lat is None or lng is None else Point(lat=lat, lng=lng)


def interpolate_point(start: Point, end: Point, fraction: float) -> Point:
    return Point(
        lat=start["lat"] + (end["lat"] - start["lat"]) * fraction,
        lng=start["lng"] + (end["lng"] - start["lng"]) * fraction,
    )


class CourierSimulator:
    def __init__(self, company_client: httpx.AsyncClient) -> None:
        """`company_client` has the company's key, and /api/v1/delivery-company as its base URL."""
        self._client = company_client
        self._started_order_ids: set[str] = set()

    async def poll_offers(self) -> None:
        """Run until cancelled."""
        async with asyncio.TaskGroup() as tasks:
            while True:
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
                for order_id in await self._fetch_order_ids() - self._started_order_ids:
                    self._started_order_ids.add(order_id)
                    tasks.create_task(self._run_delivery(order_id))

    async def _fetch_order_ids(self) -> set[str]:
        """Return the offers, and the deliveries that are unfinished, such as after a restart."""
        try:
            offers = (await self._client.get("/offers?limit=100")).raise_for_status().json()
            orders = (await self._client.get("/orders?limit=100")).raise_for_status().json()
        except httpx.HTTPError as error:
            logger.warning("simulator_poll_failed", cause=type(error).__name__)
            return set()
        unfinished = [order for order in orders["items"] if order["status"] in UNFINISHED_STATUSES]
        return {item["id"] for item in offers["items"] + unfinished}

    async def _run_delivery(self, order_id: str) -> None:
        try:
            await self._deliver_order(order_id)
        except httpx.HTTPError as error:
            # Usually a 409: the merchant cancelled, or another company accepted first.
            logger.info("simulated_delivery_stopped", order_id=order_id, cause=type(error).__name__)
        self._started_order_ids.remove(order_id)

    async def _deliver_order(self, order_id: str) -> None:
        await asyncio.sleep(ACCEPT_DELAY_SECONDS)
        order = await self._post_event(order_id, OrderStatus.ACCEPTED, **random.choice(DRIVERS))
        start = resolve_point(order.pickup.lat, order.pickup.lng, order.pickup.area)
        end = resolve_point(order.drop_lat, order.drop_lng, order.area)

        await asyncio.sleep(PICKUP_DELAY_SECONDS)
        await self._post_event(order_id, OrderStatus.PICKED_UP, **start)
        await asyncio.sleep(DEPARTURE_DELAY_SECONDS)
        await self._post_event(order_id, OrderStatus.IN_TRANSIT, **start)

        for index in range(1, POSITION_COUNT + 1):
            await asyncio.sleep(POSITION_INTERVAL_SECONDS)
            position = interpolate_point(start, end, index / POSITION_COUNT)
            response = await self._client.put(f"/orders/{order_id}/position", json=position)
            response.raise_for_status()

        files = {"file": draw_proof_photo()}
        (await self._client.put(f"/orders/{order_id}/proof-photo", files=files)).raise_for_status()
        await self._post_event(order_id, OrderStatus.DELIVERED, **end)

    async def _post_event(
        self, order_id: str, status: OrderStatus, **fields: object
    ) -> AssignedOrder:
        body = {"status": status, **fields}
        response = await self._client.post(f"/orders/{order_id}/events", json=body)
        return CourierEventResult.model_validate(response.raise_for_status().json()).order
