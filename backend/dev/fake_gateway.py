"""A payment gateway that serves the hosted-checkout contract and accepts test cards."""

import hmac
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated

import httpx
from fastapi import Depends, FastAPI, Form, Header, HTTPException
from fastapi.responses import HTMLResponse
from jinja2 import FileSystemLoader

from app.core.templates import TEMPLATE_DIRECTORY, TEMPLATES
from app.services.payment_gateway import (
    GatewayCallback,
    GatewayPayment,
    GatewayPaymentRequest,
    GatewayPaymentStatus,
    sign_callback_body,
)

SUCCEEDING_CARD = "4242 4242 4242 4242"
DECLINING_CARD = "4000 0000 0000 0002"

PAGE_TEMPLATES = TEMPLATES.overlay(
    loader=FileSystemLoader([Path(__file__).with_name("templates"), TEMPLATE_DIRECTORY])
)


@dataclass
class StoredPayment:
    request: GatewayPaymentRequest
    status: GatewayPaymentStatus = GatewayPaymentStatus.PENDING


class FakeGateway:
    """Keeps its payments in memory. `public_url` is where a browser reaches `app`."""

    def __init__(self, secret: str, public_url: str, callback_client: httpx.AsyncClient) -> None:
        self.payments: dict[str, StoredPayment] = {}
        self._secret = secret
        self._public_url = public_url
        self._callback_client = callback_client

        merchant_only = [Depends(self.check_authorization)]
        self.app = FastAPI(openapi_url=None)
        self.app.post("/payments", dependencies=merchant_only)(self.register_payment)
        self.app.get("/payments/{reference}", dependencies=merchant_only)(self.describe_payment)
        self.app.get("/pay/{reference}")(self.render_page)
        self.app.post("/pay/{reference}")(self.charge_card)

    async def check_authorization(self, authorization: Annotated[str, Header()]) -> None:
        if not hmac.compare_digest(authorization.encode(), f"Bearer {self._secret}".encode()):
            raise HTTPException(401, "Authorization does not hold the gateway secret")

    async def register_payment(self, request: GatewayPaymentRequest) -> GatewayPayment:
        self.payments.setdefault(request.reference, StoredPayment(request))
        return await self.describe_payment(request.reference)

    async def describe_payment(self, reference: str) -> GatewayPayment:
        payment = self.get_payment(reference)
        return GatewayPayment(
            reference=reference,
            amount=payment.request.amount,
            currency=payment.request.currency,
            status=payment.status,
            payment_url=f"{self._public_url}/pay/{reference}",
        )

    async def render_page(self, reference: str) -> HTMLResponse:
        payment = self.get_payment(reference)
        page = PAGE_TEMPLATES.get_template("payment.html").render(
            payment=payment,
            language=payment.request.language,
            succeeding_card=SUCCEEDING_CARD,
            declining_card=DECLINING_CARD,
        )
        return HTMLResponse(page)

    async def charge_card(self, reference: str, card: Annotated[str, Form()]) -> HTMLResponse:
        payment = self.get_payment(reference)
        if payment.status is not GatewayPaymentStatus.PAID:
            is_paid = card == SUCCEEDING_CARD
            payment.status = GatewayPaymentStatus.PAID if is_paid else GatewayPaymentStatus.FAILED
            # As at a real gateway, a lost callback does not undo the payment.
            with suppress(httpx.TransportError):
                await self.send_callback(reference)
        return await self.render_page(reference)

    async def send_callback(self, reference: str) -> httpx.Response:
        body = GatewayCallback(reference=reference).model_dump_json().encode()
        headers = {
            "Content-Type": "application/json",
            "X-Signature": sign_callback_body(self._secret, body),
        }
        path = httpx.URL(self.get_payment(reference).request.callback_url).path
        return await self._callback_client.post(path, content=body, headers=headers)

    def get_payment(self, reference: str) -> StoredPayment:
        if reference not in self.payments:
            raise HTTPException(404, f"reference={reference} does not exist")
        return self.payments[reference]
