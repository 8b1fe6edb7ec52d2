from fastapi import APIRouter

from app.api.v1 import (
    account,
    api_tokens,
    areas,
    attachments,
    auth,
    business,
    customer_imports,
    customers,
    delivery_company,
    events,
    members,
    order_parsing,
    orders,
    pickup_locations,
    pricing,
    push_registrations,
    reports,
    wallet,
    webhooks,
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
router.include_router(order_parsing.router)
router.include_router(customer_imports.router)
router.include_router(reports.router)
router.include_router(attachments.router)
router.include_router(members.router)
router.include_router(push_registrations.router)
router.include_router(api_tokens.router)
router.include_router(webhooks.router)
