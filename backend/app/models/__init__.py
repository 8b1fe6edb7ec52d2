"""Importing one model registers them all, because a foreign key names its table as a string."""

from app.models import (  # noqa: F401
    accounts,
    addresses,
    api_tokens,
    attachments,
    businesses,
    customers,
    delivery_companies,
    events,
    orders,
    pickup_locations,
    rate_limits,
    wallet,
    webhooks,
)
