"""Makes one HTTP call to a webhook's URL."""

import asyncio
import socket
from contextlib import suppress

import httpx

from app.core.enums import WebhookFailure
from app.core.error_codes import FieldErrorCode
from app.core.errors import InvalidFieldsError
from app.schemas.webhooks import AttemptResult
from app.services.webhook_destinations import (
    DestinationPolicy,
    HostResolver,
    IpAddress,
    is_public_https,
    parse_literal_address,
    resolve_host,
)

ATTEMPT_TIMEOUT_SECONDS = 10


class WebhookSender:
    def __init__(
        self,
        is_allowed: DestinationPolicy = is_public_https,
        resolver: HostResolver = resolve_host,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        self._is_allowed = is_allowed
        self._resolver = resolver
        # Not an httpx client, which would store cookies, parse redirects and use a proxy.
        self._transport = transport or httpx.AsyncHTTPTransport(
            # A reused connection to an address would skip the next host name's certificate check.
            limits=httpx.Limits(max_connections=None, max_keepalive_connections=0),
        )

    def check_url(self, url_text: str) -> None:
        """Refuse what can be refused without DNS. Each attempt checks the resolved addresses."""
        with suppress(httpx.InvalidURL, UnicodeError):
            url = httpx.URL(url_text)
            if self._is_allowed(url.scheme, parse_literal_address(url.host)):
                return
        raise InvalidFieldsError(
            "url: expected https:// and a public host", fields={"url": FieldErrorCode.INVALID_URL}
        )

    async def send_payload(self, url: str, headers: dict[str, str], payload: str) -> AttemptResult:
        try:
            async with asyncio.timeout(ATTEMPT_TIMEOUT_SECONDS):
                return await self._post_to_host(httpx.URL(url), headers, payload)
        except TimeoutError:
            return AttemptResult(failure=WebhookFailure.TIMEOUT)
        # getaddrinfo raises UnicodeError for an empty or overlong label.
        except (socket.gaierror, UnicodeError):
            return AttemptResult(failure=WebhookFailure.HOST_NOT_FOUND)
        # httpx does not wrap an ssl.SSLError that follows the handshake.
        except (httpx.HTTPError, OSError):
            return AttemptResult(failure=WebhookFailure.CONNECTION_FAILED)

    async def close_connections(self) -> None:
        await self._transport.aclose()

    async def _post_to_host(
        self, url: httpx.URL, headers: dict[str, str], payload: str
    ) -> AttemptResult:
        addresses = await self._resolver(url.raw_host.decode())
        if not all(self._is_allowed(url.scheme, address) for address in addresses):
            return AttemptResult(failure=WebhookFailure.DESTINATION_BLOCKED)
        for address in addresses:
            # Nothing was sent, so the host's next address can be tried.
            with suppress(httpx.ConnectError):
                return await self._post_to_address(url, address, headers, payload)
        return AttemptResult(failure=WebhookFailure.CONNECTION_FAILED)

    async def _post_to_address(
        self, url: httpx.URL, address: IpAddress, headers: dict[str, str], payload: str
    ) -> AttemptResult:
        """Connect to the checked address, so that a second DNS answer cannot redirect the call."""
        request = httpx.Request(
            "POST",
            url.copy_with(host=str(address)),
            content=payload,
            headers={
                **headers,
                "Host": url.netloc.decode(),
                "Content-Type": "application/json",
                "User-Agent": "Tarish-Webhooks",
            },
            extensions={"sni_hostname": url.raw_host.decode()},
        )
        # The body is never read, because its size is unbounded.
        response = await self._transport.handle_async_request(request)
        await response.aclose()
        failure = None if response.is_success else WebhookFailure.ERROR_STATUS
        return AttemptResult(status_code=response.status_code, failure=failure)
