"""Describes the calls that Tarish makes. These functions are never run."""

from typing import Annotated

from fastapi import APIRouter, Depends, Header, Response

from app.schemas.webhooks import OrderEventPayload, WebhookTestPayload


def declare_signature_headers(
    webhook_id: Annotated[str, Header(description="The same on every attempt of a message.")],
    webhook_timestamp: Annotated[int, Header(description="The attempt's Unix time in seconds.")],
    webhook_signature: Annotated[str, Header(description="A Standard Webhooks v1 signature.")],
) -> None:
    """The headers of every call."""


router = APIRouter(
    dependencies=[Depends(declare_signature_headers)],
    default_response_class=Response,
    responses={"default": {"description": "Any status outside 2xx is a failed attempt."}},
)


@router.post("order-status")
def receive_order_event(body: OrderEventPayload) -> None:
    """Sent on each subscribed status change, and retried after 1, 5 and 30 minutes."""


@router.post("webhook-test")
def receive_test_event(body: WebhookTestPayload) -> None:
    """Sent when the owner taps "Send test"."""
