from fastapi import APIRouter

from app.api.v1 import (
    account,
    areas,
    auth,
    business,
    customers,
    delivery_company,
    events,
    orders,
    pickup_locations,
    pricing,
    wallet,
)

router = APIRouter(prefix="/api/v1")
# Routes are matched in this order, so the busiest come first.
router.include_router(orders.router)
router.include_router(delivery_company.router)
router.include_router(events.router)
router.include_router(wallet.router)
router.include_router(customers.router)
router.include_router(pickup_locations.router)
router.include_router(pricing.router)
router.include_router(areas.router)
router.include_router(auth.router)
router.include_router(account.router)
router.include_router(business.router)
