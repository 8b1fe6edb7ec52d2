"""The client of the hosted-checkout contract in docs/deployment.md."""

import asyncio
import hmac
from enum import StrEnum, auto
from http import HTTPStatus

import httpx
from pydantic import BaseModel, Field, ValidationError

from app.core.enums import Language
from app.core.errors import PaymentsUnavailableError, UnauthenticatedError
from app.core.settings import ServerSettings
from app.schemas.fields import Kwd

CURRENCY = "KWD"
REQUEST_TIMEOUT_SECONDS = 10


class GatewayPaymentStatus(StrEnum):
    PENDING = auto()
    PAID = auto()
    FAILED = auto()


class GatewayPaymentRequest(BaseModel):
    reference: str
    amount: Kwd
    currency: str = CURRENCY
    language: Language
    return_url: str
    callback_url: str


class GatewayPayment(BaseModel):
    reference: str
    amount: Kwd
    currency: str
    status: GatewayPaymentStatus
    payment_url: str


class GatewayCallback(BaseModel):
    reference: str = Field(pattern=r"^[\w-]{1,100}$")


def sign_callback_body(secret: str, body: bytes) -> str:
    return hmac.new(secret.encode(), body, "sha256").hexdigest()


class PaymentGatewayClient:
    def __init__(
        self, settings: ServerSettings, transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        self._settings = settings
        self._http_client = httpx.AsyncClient(transport=transport, timeout=None)

    async def create_checkout(self, request: GatewayPaymentRequest) -> GatewayPayment:
        """Create the payment, or return the existing one that has request.reference."""
        response = await self._send_request("POST", "/payments", request.model_dump(mode="json"))
        return parse_payment(response)

    async def find_payment(self, reference: str) -> GatewayPayment | None:
        response = await self._send_request("GET", f"/payments/{reference}")
        return None if response.status_code == HTTPStatus.NOT_FOUND else parse_payment(response)

    def verify_callback(self, body: bytes, signature: str) -> None:
        expected_signature = sign_callback_body(self.require_secret(), body)
        if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
            raise UnauthenticatedError("X-Signature does not match the request body")

    def require_secret(self) -> str:
        if self._settings.payment_gateway_secret is None:
            raise PaymentsUnavailableError("PAYMENT_GATEWAY_URL is not set")
        return self._settings.payment_gateway_secret.get_secret_value()

    async def close_connections(self) -> None:
        await self._http_client.aclose()

    async def _send_request(self, method: str, path: str, body: object = None) -> httpx.Response:
        headers = {"Authorization": f"Bearer {self.require_secret()}"}
        url = f"{self._settings.payment_gateway_url}{path}"
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                return await self._http_client.request(method, url, json=body, headers=headers)
        except (httpx.HTTPError, TimeoutError) as error:
            raise PaymentsUnavailableError(
                f"payment gateway request failed: {type(error).__name__}"
            ) from error


def parse_payment(response: httpx.Response) -> GatewayPayment:
    try:
        return GatewayPayment.model_validate_json(response.raise_for_status().content)
    except (httpx.HTTPStatusError, ValidationError) as error:
        raise PaymentsUnavailableError(
            f"payment gateway returned status_code={response.status_code} and no valid payment"
        ) from error
